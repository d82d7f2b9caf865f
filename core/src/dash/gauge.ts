import { round } from 'es-toolkit';
import { newId } from '../base/ids.ts';
import type { Channel } from '../channels/channel.ts';
import { displayOf, type UnitChoice } from '../channels/display.ts';
import { roundStep } from '../channels/scale.ts';
import { gaugeSchema, type Gauge } from './screens.ts';
import { zonesOf } from './thermal.ts';

/** Stands in for a channel that has not been heard yet, or has gone. */
export const unheardChannel = (name: string, units = ''): Channel => ({
  name,
  units,
  min: 0,
  max: 0,
  precision: 0,
  rateHz: 0,
});

/** The channel's own range, widened to round numbers if it is shown in other units: 0 to 100 psi is 0 to 7 bar. */
export function rangeOf(channel: Channel, choice: UnitChoice): Pick<Gauge, 'units' | 'min' | 'max'> {
  const { toShown, fromShown, isTime } = displayOf(channel, choice);
  const { units } = channel;
  const guessedMax = channel.shownAs === 'clock' ? 7200 : isTime ? 300 : 100;
  const ends = [channel.min, channel.max].map(toShown);
  const [low, high] = Math.abs(ends[0] - ends[1]) > 1e-6 ? [Math.min(...ends), Math.max(...ends)] : [0, guessedMax];
  if (toShown(1) === 1) return { units, min: low, max: high };
  const step = roundStep((high - low) / 30);
  const steps = (value: number) => round(value / step, 6);
  return { units, min: fromShown(Math.floor(steps(low)) * step), max: fromShown(Math.ceil(steps(high)) * step) };
}

/** The fields that tie a gauge to its channels. */
export type Binding = Pick<Gauge, 'channel' | 'units' | 'min' | 'max'> & Partial<Gauge>;

export const newGauge = (fields: Binding): Gauge => gaugeSchema.parse({ id: newId(), type: 'digital', ...fields });

/** The `saved` label goes with its channel, or an oil gauge would be called "Water". One typed in this edit stays. */
export function editedGauge(gauge: Gauge, fields: Partial<Gauge>, saved: Gauge): Gauge {
  const edited = { ...gauge, ...fields };
  const isRebound = edited.channel !== gauge.channel && zonesOf(edited.corners).length === 0;
  return isRebound && edited.label === saved.label ? { ...edited, label: '' } : edited;
}

/** The channels that a gauge's warnings and alarms belong to. */
export function watchedBy({ channel, corners }: Gauge): string[] {
  const zones = zonesOf(corners);
  return zones.length ? zones : [channel];
}
