import { deltaOf } from '@rtd/core/analysis/alignment';
import { trendOf } from '@rtd/core/analysis/chart/drivenLine';
import { shownSeriesOf } from '@rtd/core/analysis/chart/strips';
import type { Comparison, Overlay } from '@rtd/core/analysis/comparison';
import { extentOf, valueAt } from '@rtd/core/analysis/series';
import { displayOf, type UnitChoice } from '@rtd/core/channels/display';
import { formatNumber } from '@rtd/core/channels/numbers';
import { clamp, range } from 'es-toolkit';
import { heatColour, mix } from '../../ui/colour';
import type { Theme } from '../../ui/theme';

const STEPS = 16;
/** Losing or gaining this share of each second gets the full colour. */
const FULL_TREND = 0.06;

/** How the chosen lap's line is coloured. */
export interface Colouring {
  colours: string[];
  colourAt(elapsedMs: number): string | undefined;
  /** For the ends of the legend. */
  low: string;
  high: string;
}

/** Both functions speak in shades from 0 to 1. */
function shaded(ramp: (shade: number) => string, shadeAt: (elapsedMs: number) => number) {
  const colours = range(STEPS + 1).map((step) => ramp(step / STEPS));
  return { colours, colourAt: (elapsedMs: number) => colours[Math.round(clamp(shadeAt(elapsedMs), 0, 1) * STEPS)] };
}

export function byChannel(overlay: Overlay, choice: UnitChoice): Colouring | undefined {
  const [series] = shownSeriesOf(overlay, choice);
  if (!series) return undefined;
  const { from, to } = extentOf(series.y);
  const { units, precision } = displayOf(overlay.channel, choice);
  const decimals = to - from > 20 ? 0 : precision;
  return {
    ...shaded(heatColour, (elapsedMs) => (valueAt(series, elapsedMs) - from) / (to - from || 1)),
    low: formatNumber(from, decimals),
    high: `${formatNumber(to, decimals)} ${units}`,
  };
}

export function byTimeLost({ aligned: [lap, reference] }: Comparison, theme: Theme): Colouring {
  const trend = trendOf(deltaOf(lap, reference));
  const ramp = (shade: number) => mix(theme.outline, shade < 0.5 ? theme.good : theme.bad, Math.abs(2 * shade - 1));
  return {
    ...shaded(ramp, (elapsedMs) => 0.5 + valueAt(trend, elapsedMs) / (2 * FULL_TREND)),
    low: 'Gaining',
    high: 'Losing',
  };
}
