import { deltaOf } from '@rtd/core/analysis/alignment';
import { trendOf } from '@rtd/core/analysis/chart/drivenLine';
import { shownSeriesOf } from '@rtd/core/analysis/chart/strips';
import type { Comparison, Overlay } from '@rtd/core/analysis/comparison';
import { extentOf, valueAt } from '@rtd/core/analysis/series';
import { displayOf, type UnitChoice } from '@rtd/core/channels/display';
import { channelLabel } from '@rtd/core/channels/labels';
import { formatNumber } from '@rtd/core/channels/numbers';
import { clamp, compact, range } from 'es-toolkit';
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

/** One channel as colours, on one scale for every lap compared. */
export interface Heat extends Omit<Colouring, 'colourAt'> {
  label: string;
  /** Which of the colours. NaN where the lap has no value. */
  stepAt(slot: number, elapsedMs: number): number;
}

const coloursOf = (ramp: (shade: number) => string) => range(STEPS + 1).map((step) => ramp(step / STEPS));
const stepOf = (shade: number) => Math.round(clamp(shade, 0, 1) * STEPS);

export function heatOf(overlay: Overlay, choice: UnitChoice): Heat | undefined {
  const laps = shownSeriesOf(overlay, choice);
  const { from, to } = extentOf(...compact(laps).map(({ y }) => y));
  if (from > to) return undefined;
  const { units, precision } = displayOf(overlay.channel, choice);
  const decimals = to - from > 20 ? 0 : precision;
  return {
    label: channelLabel(overlay.channel),
    colours: coloursOf(heatColour),
    stepAt: (slot, elapsedMs) =>
      laps[slot] ? stepOf((valueAt(laps[slot], elapsedMs) - from) / (to - from || 1)) : NaN,
    low: formatNumber(from, decimals),
    high: `${formatNumber(to, decimals)} ${units}`,
  };
}

export function byChannel({ channel, signals }: Overlay, choice: UnitChoice): Colouring | undefined {
  const heat = heatOf({ channel, signals: signals.slice(0, 1) }, choice);
  return heat && { ...heat, colourAt: (elapsedMs) => heat.colours[heat.stepAt(0, elapsedMs)] };
}

export function byTimeLost({ aligned: [lap, reference] }: Comparison, theme: Theme): Colouring {
  const trend = trendOf(deltaOf(lap, reference));
  const ramp = (shade: number) => mix(theme.outline, shade < 0.5 ? theme.good : theme.bad, Math.abs(2 * shade - 1));
  const colours = coloursOf(ramp);
  return {
    colours,
    colourAt: (elapsedMs) => colours[stepOf(0.5 + valueAt(trend, elapsedMs) / (2 * FULL_TREND))],
    low: 'Gaining',
    high: 'Losing',
  };
}
