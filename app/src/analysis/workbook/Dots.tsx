import { dotsOf } from '@rtd/core/analysis/chart/dots';
import { leftOf, topOf, type Frame } from '@rtd/core/analysis/chart/thinning';
import type { Overlay } from '@rtd/core/analysis/comparison';
import { valueAt, type Series } from '@rtd/core/analysis/series';
import { identity } from 'es-toolkit';
import { useMemo } from 'react';
import { Circle } from 'react-native-svg';
import { filled, Shapes } from '../../charts/marks';
import { useUnits } from '../../state/preferences';
import { useTheme } from '../../ui/theme';
import { useAtCursor, useScene } from '../chart/scene';
import { useSlotTones } from '../chart/slots';
import { heatOf, type Heat } from '../map/colouring';

/** For each lap compared: what goes across, and what goes up. */
export type Pairs = (readonly [Series, Series] | null)[];

/** Colours for the dots, where a channel gives them. */
export function useHeat(overlay: Overlay | undefined) {
  const units = useUnits();
  return useMemo(() => overlay && heatOf(overlay, units), [overlay, units]);
}

/** In their laps' colours, or by `heat`. A ring marks the chosen lap at the cursor. */
export function Dots({ pairs, heat, frame }: { pairs: Pairs; heat?: Heat; frame: Frame }) {
  const theme = useTheme();
  const tones = useSlotTones();
  const laps = pairs.map((pair, slot) => {
    const paths = pair ? dotsOf(...pair, frame, heat && ((elapsedMs) => heat.stepAt(slot, elapsedMs))) : [];
    return [...paths].map(([step, path]) =>
      filled(path, heat?.colours[step] ?? theme[tones[slot]], slot ? 0.45 : 0.85),
    );
  });
  return (
    <>
      <Shapes shapes={laps.reverse().flat()} />
      {pairs[0] && <AtCursor pair={pairs[0]} frame={frame} />}
    </>
  );
}

function AtCursor({ pair, frame }: { pair: readonly [Series, Series]; frame: Frame }) {
  const elapsedMs = useAtCursor(useScene().playhead, identity);
  const { text } = useTheme();
  const [cx, cy] = [leftOf(valueAt(pair[0], elapsedMs), frame), topOf(valueAt(pair[1], elapsedMs), frame)];
  return Number.isNaN(cx + cy) ? null : <Circle {...{ cx, cy }} r={6} fill="none" stroke={text} strokeWidth={2} />;
}

export const hasDots = (pairs: Pairs) => pairs.some((pair) => pair?.every(({ y }) => y.some(Number.isFinite)));
