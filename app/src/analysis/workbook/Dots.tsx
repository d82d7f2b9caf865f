import { dotsOf } from '@rtd/core/analysis/chart/dots';
import type { Frame } from '@rtd/core/analysis/chart/thinning';
import type { Series } from '@rtd/core/analysis/series';
import { Filled } from '../../charts/marks';
import { useTheme } from '../../ui/theme';
import { useSlotTones } from '../chart/slots';

/** For each lap compared: what goes across, and what goes up. */
export type Pairs = (readonly [Series, Series] | null)[];

export function Dots({ pairs, frame }: { pairs: Pairs; frame: Frame }) {
  const theme = useTheme();
  const tones = useSlotTones();
  return pairs
    .map(
      (pair, slot) =>
        pair && (
          <Filled key={slot} path={dotsOf(...pair, frame)} colour={theme[tones[slot]]} opacity={slot ? 0.45 : 0.85} />
        ),
    )
    .reverse();
}
