import { countOf, formatClock, formatSplit, NO_VALUE } from '@rtd/core/channels/numbers';
import type { Entrant } from '@rtd/core/official/run';
import type { RaceGap } from '@rtd/core/official/standings';
import type { RivalStop } from '@rtd/core/official/stops';

export const MARSHALS_FIRST =
  'Official timing lags, and misses local yellows. It does not replace the marshals’ flags.';

export const ageText = (seconds: number) => `${seconds < 100 ? `${seconds} s` : formatClock(1000 * seconds)} old`;

export const gapText = (gap: RaceGap | undefined, decimals = 1) =>
  gap ? (gap.laps > 0 ? countOf(gap.laps, 'lap') : formatSplit(gap.ms, decimals)) : NO_VALUE;

export const entrantTitle = ({ number, name }: Entrant) => `#${number} ${name}`.trim();

export const areInferred = (stops: readonly RivalStop[]) => stops.some(({ isByLoops }) => !isByLoops);

export const stopsText = (stops: readonly RivalStop[]) =>
  stops.length === 0 ? 'No stop seen' : countOf(stops.length, areInferred(stops) ? 'inferred stop' : 'stop');
