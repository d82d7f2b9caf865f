import { compareLaps, readOverlays, wholeSession, type Comparison } from '@rtd/core/analysis/comparison';
import { cornerMapsPreference, namedBendsIn, withCornerMap } from '@rtd/core/analysis/debrief/corners';
import { debriefOf } from '@rtd/core/analysis/debrief/debrief';
import { readPoints } from '@rtd/core/analysis/debrief/points';
import { readGrip } from '@rtd/core/analysis/grip';
import type { SessionLap, Stretch } from '@rtd/core/analysis/stretch';
import type { Pacing } from '@rtd/core/base/giveWay';
import type { Channel } from '@rtd/core/channels/channel';
import { mathChannelsPreference } from '@rtd/core/math/mathChannel';
import type { SampleReader } from '@rtd/core/sessions/session';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { usePreference } from '../../state/preferences';
import { useStored, writesToSession } from '../../state/stored';
import { OF_SAMPLES, useStoredJob } from '../../state/storedJob';
import { useScene } from './scene';

export function useSessionChannels(reader: SampleReader, sessionId: string) {
  const [math] = usePreference(mathChannelsPreference);
  return useStored({
    queryKey: ['channels', sessionId, math],
    follows: writesToSession(sessionId),
    read: () => reader.channels(sessionId),
    placeholderData: keepPreviousData,
  });
}

/**
 * The picked laps, or with none, the whole session. A layout met for the first time is remembered. `prepare` reads other
 * picks before they are shown, and rejects where they cannot be compared.
 */
export function useComparison(reader: SampleReader, whole: Stretch, picks: SessionLap[], laps: readonly SessionLap[]) {
  const client = useQueryClient();
  const [cornerMaps, setCornerMaps] = usePreference(cornerMapsPreference, 'suggest');
  const keyOf = (some: SessionLap[]) => ['comparison', some.length ? some : whole, namedBendsIn(cornerMaps)];

  async function read(some: SessionLap[], pacing: Pacing) {
    if (some.length === 0) return wholeSession(reader, whole, pacing);
    const comparison = await compareLaps(reader, some, laps, cornerMaps, pacing);
    const { cornerMap } = comparison;
    const isNew = cornerMap && !cornerMaps.includes(cornerMap) && laps.some(({ isBest }) => isBest);
    if (isNew) void setCornerMaps(withCornerMap(cornerMaps, cornerMap));
    return comparison;
  }

  async function prepare(some: SessionLap[], pacing: Pacing) {
    if (some.length < 2 || client.getQueryData(keyOf(some))) return;
    client.setQueryData(keyOf(some), await read(some, pacing));
  }

  const query = useStoredJob({
    ...OF_SAMPLES,
    queryKey: keyOf(picks),
    placeholderData: keepPreviousData,
    read: (pacing) => read(picks, pacing),
  });
  return [query, prepare] as const;
}

export function useDebrief(reader: SampleReader, comparison: Comparison, bestPassesAmong?: readonly SessionLap[]) {
  const rivals = bestPassesAmong?.map(({ timeMs, driver, cones, ...lap }) => [
    timeMs,
    driver,
    cones,
    lap.excluded,
    lap.tags,
  ]);
  return useStoredJob({
    ...OF_SAMPLES,
    queryKey: [
      'debrief',
      rivals ? comparison.stretches[0] : comparison.stretches.slice(0, 2),
      comparison.cornerMap,
      rivals,
    ],
    read: (pacing) => debriefOf(reader, comparison, bestPassesAmong, pacing),
    enabled: comparison.stretches.length > 1,
  });
}

/** Each corner's brake, apex and throttle points, on every lap compared. */
export const usePoints = (reader: SampleReader, comparison: Comparison, enabled: boolean) =>
  useStored({
    ...OF_SAMPLES,
    queryKey: ['points', comparison.stretches, comparison.cornerMap?.lengthM],
    read: () => readPoints(reader, comparison),
    enabled,
  });

/** These channels of every lap compared. While others load, it gives the last ones, with their own comparison. */
export function useOverlays(wanted: Channel[]) {
  const { reader, readerKey, comparison } = useScene();
  return useStored({
    ...OF_SAMPLES,
    queryKey: ['overlays', readerKey, comparison.stretches, wanted],
    read: async (_storage, { signal }) => ({
      comparison,
      overlays: await readOverlays(reader, comparison.stretches, wanted, signal),
    }),
    placeholderData: keepPreviousData,
  });
}

/** Each compared lap's lateral and longitudinal g, where they are known. */
export function useGrip() {
  const { reader, readerKey, comparison, channels } = useScene();
  const { stretches, aligned } = comparison;
  return useStored({
    ...OF_SAMPLES,
    queryKey: ['grip', readerKey, stretches, channels],
    read: () => Promise.all(stretches.map((stretch, slot) => readGrip(reader, stretch, aligned[slot]?.fixes))),
    placeholderData: keepPreviousData,
  });
}
