import { keyOfLimit, limitedTo, problemWith, type Limit } from '@rtd/core/math/limit';
import { useMemo, type ReactNode } from 'react';
import { useStored } from '../../state/stored';
import { OF_SAMPLES } from '../../state/storedJob';
import { Stack } from '../../ui/stacks';
import { LimitNote } from '../chart/LimitNote';
import { SceneContext, useScene } from '../chart/scene';

/** Gives a panel a scene in which only the limit's moments have values, and says so beneath it. */
export function Limited({ limit: stored, children }: { limit: Limit; children: ReactNode }) {
  const whole = useScene();
  const { channels, comparison } = whole;
  const spelled = JSON.stringify(stored);
  const limit = useMemo((): Limit => JSON.parse(spelled), [spelled]);
  const reader = useMemo(() => limitedTo(limit, whole.reader), [limit, whole.reader]);
  const readerKey = keyOfLimit(limit, channels);
  const scene = useMemo(() => ({ ...whole, reader, readerKey }), [whole, reader, readerKey]);
  const holds = useStored({
    ...OF_SAMPLES,
    queryKey: ['limitHolds', readerKey, comparison.stretches],
    async read(_storage, { signal }) {
      for (const { sessionId, startMs, endMs } of comparison.stretches) {
        if (await reader.everHolds(sessionId, { fromMs: startMs, toMs: endMs }, signal)) return true;
      }
      return false;
    },
  });
  const never = comparison.stretches[0].isWhole ? 'Never so in this session.' : 'Never so in the laps compared.';
  return (
    <Stack fill gap={0}>
      <SceneContext value={scene}>{children}</SceneContext>
      <LimitNote limit={limit} problem={problemWith(limit, channels) ?? (holds.data === false ? never : undefined)} />
    </Stack>
  );
}
