import { loadRecord } from '@rtd/core/engine/storedRecord';
import { createFuelLog } from '@rtd/core/race/fuel/fuelLog';
import { raceReport } from '@rtd/core/race/report';
import type { Session } from '@rtd/core/sessions/session';
import { keepPreviousData } from '@tanstack/react-query';
import { useCockpit } from '../../state/contexts';
import { useStored } from '../../state/stored';
import { useStoredJob } from '../../state/storedJob';

/** A session that is being recorded has its fuel channels read again this often at most. */
const FUEL_FRESH_MS = 300_000;

export function useRaceReport({ id, startMs, endMs: storedEndMs, status }: Session) {
  const { sessions, feed } = useCockpit();
  const fuel = useStoredJob({
    queryKey: ['fuelLog', id, status],
    staleTime: FUEL_FRESH_MS,
    gcTime: FUEL_FRESH_MS,
    refetchInterval: status === 'recording' && FUEL_FRESH_MS,
    async read(job) {
      const log = createFuelLog(startMs);
      await log.read(sessions, id, { fromMs: startMs, toMs: storedEndMs }, job);
      return log;
    },
  });

  const query = useStored({
    queryKey: ['raceReport', id, status, fuel.dataUpdatedAt],
    follows: ({ to, owner }) => to === 'shelf' && owner === id,
    enabled: fuel.isFetched,
    placeholderData: keepPreviousData,
    async read(storage) {
      const log = fuel.data ?? (await fuel.refetch({ cancelRefetch: false, throwOnError: true })).data!;
      const record = await loadRecord(storage, id);
      const endMs = status === 'recording' ? feed.nowMs() : storedEndMs;
      return { record, endMs, report: raceReport({ startMs, endMs }, record, log) };
    },
  });
  return { query, progress: fuel.progress };
}
