import { loadRecord } from '@rtd/core/engine/storedRecord';
import { raceEventsOf } from '@rtd/core/race/events';
import { createFuelLog } from '@rtd/core/race/fuel/fuelLog';
import { raceReport } from '@rtd/core/race/report';
import type { Session } from '@rtd/core/sessions/session';
import { useQueryClient } from '@tanstack/react-query';
import { useCockpit } from '../../state/contexts';
import { useStored } from '../../state/stored';

/** A session that is being recorded has its fuel channels read again this often at most. */
const FUEL_FRESH_MS = 300_000;

export function useRaceReport({ id, startMs, endMs: storedEndMs, status }: Session) {
  const { sessions, feed } = useCockpit();
  const client = useQueryClient();

  async function readFuel() {
    const log = createFuelLog(startMs);
    await log.read(sessions, id);
    return log;
  }

  return useStored({
    queryKey: ['raceReport', id, status],
    follows: ({ to, owner }) => to === 'shelf' && owner === id,
    async read(storage) {
      const fuel = {
        queryKey: ['fuelLog', id, status],
        queryFn: readFuel,
        staleTime: FUEL_FRESH_MS,
        gcTime: FUEL_FRESH_MS,
      };
      const [log, record] = [await client.fetchQuery(fuel), await loadRecord(storage, id)];
      const endMs = status === 'recording' ? feed.nowMs() : storedEndMs;
      return { events: raceEventsOf(record), endMs, report: raceReport({ startMs, endMs }, record, log) };
    },
  });
}
