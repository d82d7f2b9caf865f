import { createFuelLog } from '@rtd/core/race/fuel/fuelLog';
import { loadRecords } from '@rtd/core/race/records';
import { raceReport } from '@rtd/core/race/report';
import { racePreference } from '@rtd/core/race/rules';
import type { Session } from '@rtd/core/sessions/session';
import type { Lap } from '@rtd/core/timing/laps/lap';
import { useQueryClient } from '@tanstack/react-query';
import { useCockpit } from '../../state/contexts';
import { usePreference } from '../../state/preferences';
import { useStored } from '../../state/stored';

/** A session that is being recorded has its fuel channels read again this often at most. */
const FUEL_FRESH_MS = 300_000;

export function useRaceReport({ id, startMs, endMs: storedEndMs, status }: Session, laps: Lap[]) {
  const { documents, sessions, feed } = useCockpit();
  const client = useQueryClient();
  const [{ tankL, usesFuelSensors }] = usePreference(racePreference);

  async function readFuel() {
    const log = createFuelLog(startMs);
    if (usesFuelSensors) await log.read(sessions, id);
    return log;
  }

  return useStored({
    queryKey: ['raceReport', id, usesFuelSensors],
    follows: ({ to, owner }) => to === 'shelf' && owner === id,
    read: async () => ({
      log: await client.fetchQuery({
        queryKey: ['fuelLog', id, status, usesFuelSensors],
        queryFn: readFuel,
        staleTime: FUEL_FRESH_MS,
        gcTime: FUEL_FRESH_MS,
      }),
      records: await loadRecords(documents, id),
      endMs: status === 'recording' ? feed.nowMs() : storedEndMs,
    }),
    select: ({ log, records, endMs }) => ({
      records,
      endMs,
      report: raceReport({ session: { startMs, endMs }, laps, records, log, tankL }),
    }),
  });
}
