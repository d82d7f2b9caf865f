import { formatMeasure, type UnitChoice } from '../../channels/display.ts';
import { MEANING_TITLES } from '../../channels/labels.ts';
import type { Outing } from '../../outings/outing.ts';
import { VITAL_UNITS, type Vital, type VitalName } from '../../outings/vitals.ts';

interface Watch {
  name: VitalName;
  figure: 'high' | 'mean' | 'low';
  side: 'high' | 'low';
  /** Less than this beyond every earlier outing is weather, traffic or pace. */
  margin(usual: number): number;
  precision: number;
}

/** Of two for one vital, only the first to be met is told. */
const WATCHES: Watch[] = [
  { name: 'coolant', figure: 'high', side: 'high', margin: () => 6, precision: 0 },
  { name: 'oilTemp', figure: 'high', side: 'high', margin: () => 10, precision: 0 },
  { name: 'gearboxTemp', figure: 'high', side: 'high', margin: () => 12, precision: 0 },
  { name: 'oilPressure', figure: 'low', side: 'low', margin: (kPa) => Math.max(30, 0.25 * kPa), precision: -1 },
  { name: 'fuelPressure', figure: 'low', side: 'low', margin: (kPa) => Math.max(10, 0.15 * kPa), precision: -1 },
  { name: 'battery', figure: 'mean', side: 'low', margin: () => 0.5, precision: 1 },
  { name: 'battery', figure: 'high', side: 'high', margin: () => 0.6, precision: 1 },
];

export const OUTINGS_COMPARED = { fewest: 3, most: 10 };
/** At speed. In a shorter outing the car does not get fully warm, so it shows nothing of what is usual. */
const FEWEST_READINGS = { ofEarlier: 240, ofThis: 30 };

export interface UnusualVital extends Omit<Watch, 'margin'> {
  value: number;
  /** The furthest that any of the earlier outings went that way. */
  usual: number;
  outingCount: number;
}

/** Beyond all of the car's last outings, by more than they differ among themselves. `earlier` has the latest last. */
export function unusualVitals({ vitals }: Pick<Outing, 'vitals'>, earlier: readonly Pick<Outing, 'vitals'>[]) {
  const found: UnusualVital[] = [];
  for (const { margin, ...watch } of WATCHES) {
    const { name, figure, side } = watch;
    const now: Vital | undefined = vitals[name];
    if (!now || now.readings < FEWEST_READINGS.ofThis || found.some((other) => other.name === name)) continue;
    const before = earlier
      .flatMap((outing) => outing.vitals[name] ?? [])
      .filter(({ sensor, readings }) => sensor === now.sensor && readings >= FEWEST_READINGS.ofEarlier)
      // A sensor that never moved was not connected.
      .filter(({ low, high }) => high > low)
      .slice(-OUTINGS_COMPARED.most)
      .map((vital) => vital[figure]);
    if (before.length < OUTINGS_COMPARED.fewest) continue;
    const [least, most, value] = [Math.min(...before), Math.max(...before), now[figure]];
    const [usual, beyond] = side === 'high' ? [most, value - most] : [least, least - value];
    if (beyond > Math.max(margin(usual), most - least))
      found.push({ ...watch, value, usual, outingCount: before.length });
  }
  return found;
}

const VERBS = { high: 'reached', mean: 'averaged', low: 'fell to' };

/** "Coolant reached 108 °C", and "At most 97 °C in the 5 outings before". */
export function describeVital({ name, figure, side, precision, ...found }: UnusualVital, choice: UnitChoice) {
  const measure = (value: number) => formatMeasure(value, VITAL_UNITS[name], precision, choice);
  return {
    title: `${MEANING_TITLES[name]} ${VERBS[figure]} ${measure(found.value)}`,
    detail: `At ${side === 'high' ? 'most' : 'least'} ${measure(found.usual)} in the ${found.outingCount} outings before`,
  };
}
