import { compact, mapValues, median, round, sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { Meaning } from '../channels/meanings.ts';

/** Each with the units that it is stored in. */
export const VITAL_UNITS = {
  coolant: '°C',
  oilTemp: '°C',
  gearboxTemp: '°C',
  ambientTemp: '°C',
  oilPressure: 'kPa',
  fuelPressure: 'kPa',
  battery: 'V',
  rpm: 'rpm',
} satisfies Partial<Record<Meaning, string>>;

export type VitalName = keyof typeof VITAL_UNITS;
export const VITAL_NAMES = Object.keys(VITAL_UNITS) as VitalName[];

const vitalSchema = z.object({
  /** The channel's name and units. Figures from two sensors are not held against each other. */
  sensor: z.string(),
  /** One a second at most. */
  readings: z.number(),
  low: z.number(),
  mean: z.number(),
  high: z.number(),
});

/** What one sensor read while the car was at speed. */
export type Vital = z.infer<typeof vitalSchema>;

/** By `VitalName`. One that only a later version knows is kept. */
export const vitalsSchema = z.record(z.string(), vitalSchema);
export type Vitals = z.infer<typeof vitalsSchema>;

export function joinVitals(parts: readonly Vitals[]): Vitals {
  return mapValues(Object.assign({}, ...parts) as Vitals, ({ sensor }, name) => {
    const alike = compact(parts.map((part) => part[name])).filter((vital) => vital.sensor === sensor);
    const readings = sumBy(alike, (vital) => vital.readings);
    return {
      sensor,
      readings,
      low: round(Math.min(...alike.map(({ low }) => low)), 2),
      mean: round(sumBy(alike, (vital) => vital.mean * vital.readings) / readings, 2),
      high: round(Math.max(...alike.map(({ high }) => high)), 2),
    };
  });
}

/** Counts the middle one of every three readings in a row, so that no lone spike is a high or a low. */
export function createVitalCounter() {
  const recent: Partial<Record<VitalName, number[]>> = {};
  return function count(vitals: Vitals, name: VitalName, sensor: string, reading: number) {
    const three = (recent[name] = [...(recent[name]?.slice(-2) ?? []), reading]);
    if (three.length < 3) return;
    const value = median(three);
    if (vitals[name]?.sensor !== sensor) vitals[name] = { sensor, readings: 0, low: value, mean: 0, high: value };
    const vital = vitals[name];
    vital.mean += (value - vital.mean) / ++vital.readings;
    vital.low = Math.min(vital.low, value);
    vital.high = Math.max(vital.high, value);
  };
}
