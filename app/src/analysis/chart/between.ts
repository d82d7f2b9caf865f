import { betweenOf, readBetween, type Between } from '@rtd/core/analysis/chart/between';
import type { Plotted } from '@rtd/core/analysis/chart/strips';
import { isLong } from '@rtd/core/analysis/longStretch';
import { displayOf } from '@rtd/core/channels/display';
import { NO_VALUE } from '@rtd/core/channels/numbers';
import type { Range } from '@rtd/core/channels/scale';
import { compact, mapValues } from 'es-toolkit';
import { useUnits } from '../../state/preferences';
import { useStored } from '../../state/stored';
import { OF_SAMPLES } from '../../state/storedJob';
import { useAtCursor, useScene, useSecondCursor } from './scene';

export const BETWEEN_NAMES = ['Diff', 'Least', 'Most', 'Mean'];

function wordsFor({ format }: Plotted, between?: Between): string[] {
  if (!between) return BETWEEN_NAMES.map(() => NO_VALUE);
  const { first, last, min, max, mean } = between;
  const [difference, ...rest] = [last - first, min, max, mean].map((value) =>
    Number.isFinite(value) ? format(value) : NO_VALUE,
  );
  return [last > first ? difference.replace(/^(?=[0.:]*[1-9])/, '+') : difference, ...rest];
}

/** For each, the chosen lap's figures from the earlier cursor to the later. Undefined without a second cursor. */
export function useBetween(all: readonly Plotted[]): string[][] | undefined {
  const { reader, readerKey, comparison, playhead } = useScene();
  const units = useUnits();
  const secondMs = useSecondCursor();
  const cursorMs = useAtCursor(playhead, (elapsedMs) => (secondMs === undefined ? 0 : elapsedMs));
  const [chosen] = comparison.stretches;
  const within = (elapsedMs: number) => Math.min(elapsedMs, chosen.timeMs);
  const during: Range | undefined =
    secondMs === undefined
      ? undefined
      : { from: within(Math.min(cursorMs, secondMs)), to: within(Math.max(cursorMs, secondMs)) };
  const channels = compact(all.map(({ channel }) => channel));
  const isRead = isLong(chosen, channels);
  const { data: read } = useStored({
    ...OF_SAMPLES,
    queryKey: ['between', readerKey, chosen, channels, isRead && during],
    read: (_storage, { signal }) => readBetween(reader, chosen, channels, during!, signal),
    enabled: isRead && during !== undefined,
    gcTime: 0,
  });
  if (!during) return undefined;
  return all.map((plotted, index) => {
    if (!isRead) return wordsFor(plotted, plotted.timed ? betweenOf(plotted.timed, during) : undefined);
    const { toShown } = displayOf(plotted.channel!, units);
    return wordsFor(plotted, read && mapValues(read[index], toShown));
  });
}
