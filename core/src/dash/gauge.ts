import { newId } from '../base/ids.ts';
import type { Channel } from '../channels/channel.ts';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { convert } from '../channels/units.ts';
import { gaugeSchema, type Gauge } from './screens.ts';

/** Stands in for a channel that has not been heard yet, or has gone. */
export const unheardChannel = (name: string, units = ''): Channel => ({
  name,
  units,
  min: 0,
  max: 0,
  precision: 0,
  rateHz: 0,
});

/** The channel's own range, widened to round numbers in the units it is shown in: 0 to 150 psi is 0 to 11 bar. */
export function rangeOf(channel: Channel, choice: UnitChoice): Pick<Gauge, 'units' | 'min' | 'max'> {
  const { toShown, fromShown } = displayOf(channel, choice);
  const ends = [channel.min, channel.max].map(toShown);
  const [low, high] = Math.abs(ends[0] - ends[1]) > 1e-6 ? [Math.min(...ends), Math.max(...ends)] : [0, 100];
  const step = 10 ** (Math.floor(Math.log10(high - low)) - 1);
  const steps = (value: number) => Number((value / step).toFixed(6));
  return {
    units: channel.units,
    min: fromShown(Math.floor(steps(low)) * step),
    max: fromShown(Math.ceil(steps(high)) * step),
  };
}

export const newGauge = (channel: Channel, choice: UnitChoice, more?: Partial<Gauge>): Gauge =>
  gaugeSchema.parse({ id: newId(), type: 'digital', channel: channel.name, ...rangeOf(channel, choice), ...more });

/** The same gauge, with its range in the units that its channel now comes in. */
export function inUnits(gauge: Gauge, units: string): Gauge {
  const converted = (value: number) => convert(value, gauge.units, units);
  const redline = gauge.redline === null ? null : converted(gauge.redline);
  return { ...gauge, units, min: converted(gauge.min), max: converted(gauge.max), redline };
}

/** Loggers come set to 10,000 rpm, which says nothing of the engine, so a guess at the redline stops at 7,000. */
export function tachoRange(rpm: Channel) {
  const max = rpm.max >= 2000 ? rpm.max : 8000;
  const redline = Math.round((max * 7) / 8 / 500) * 500;
  return { min: 0, max, redline: max > 10_000 ? redline : Math.min(redline, 7000) };
}

/** From the first light to the last. */
export function shiftRange(rpm: Channel) {
  const { redline } = tachoRange(rpm);
  return { min: Math.round((redline * 0.65) / 100) * 100, max: redline };
}

export const G_RANGE = { min: -1.5, max: 1.5 };
