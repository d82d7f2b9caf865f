import { clamp, minBy, range, round } from 'es-toolkit';
import { z } from 'zod';
import { convert } from '../../channels/units.ts';
import { SCALING } from '../sections/inputs.ts';
import { TABLE_DECIMALS, TABLE_POINTS } from '../sections/table.ts';

const SUPPLY_V = 5;
const ZERO_C_K = 273.15;

const positive = z.number('Enter a number above 0.').positive('Enter a number above 0.');

export const pressureSensorSchema = z.object({ fullScale: positive, units: z.enum(['bar', 'kPa', 'psi']) });

/** A sensor that gives 0.5 V at no pressure and 4.5 V at full scale. */
export function pressureInput({ fullScale, units }: z.infer<typeof pressureSensorSchema>) {
  const perVolt = fullScale / 4;
  const prec = { bar: 2, psi: 1, kPa: 0 }[units];
  return {
    ut: units,
    min: 0,
    max: fullScale,
    prec,
    sr: 25,
    scalMod: SCALING.linear,
    scaling: perVolt,
    offset: -perVolt / 2,
  };
}

const thermistorFacts = z.object({
  units: z.enum(['C', 'F']),
  /** From the 5 V supply to the input. The thermistor goes from there to earth. */
  pullUpOhms: positive,
  points: z.array(z.object({ temperature: z.number('Enter a number.'), ohms: positive })).length(3),
});

type Thermistor = z.infer<typeof thermistorFacts>;

const voltsAt = ({ points, pullUpOhms }: Thermistor) =>
  points.map(({ ohms }) => clamp((SUPPLY_V * ohms) / (ohms + pullUpOhms), 0.01, SUPPLY_V - 0.01));

/** The Steinhart–Hart curve through the three points: 1/T = a + b ln R + c (ln R)³. */
function curveOf({ points, pullUpOhms, units }: Thermistor) {
  const [l1, l2, l3] = points.map(({ ohms }) => Math.log(ohms));
  const [y1, y2, y3] = points.map(({ temperature }) => 1 / (convert(temperature, units, 'C') + ZERO_C_K));
  const [slope2, slope3] = [(y2 - y1) / (l2 - l1), (y3 - y1) / (l3 - l1)];
  const c = (slope3 - slope2) / (l3 - l2) / (l1 + l2 + l3);
  const b = slope2 - c * (l1 * l1 + l1 * l2 + l2 * l2);
  const a = y1 - (b + c * l1 * l1) * l1;
  return (volts: number) => {
    const lnOhms = Math.log((pullUpOhms * volts) / (SUPPLY_V - volts));
    return convert(1 / (a + b * lnOhms + c * lnOhms ** 3) - ZERO_C_K, 'C', units);
  };
}

/** The curve at every voltage that a table can hold, from the hottest point to the coldest. */
function samplesOf(thermistor: Thermistor) {
  const steps = voltsAt(thermistor).map((volts) => Math.round(volts * 10 ** TABLE_DECIMALS));
  const volts = range(Math.min(...steps), Math.max(...steps) + 1).map((step) => step / 10 ** TABLE_DECIMALS);
  return { volts, degrees: volts.map(curveOf(thermistor)) };
}

export const thermistorSchema = thermistorFacts.pipe(
  z
    .custom<Thermistor>()
    .refine((facts) => samplesOf(facts).volts.length > 50, {
      error: 'These points span under 0.5 V. Use points further apart, or a pull-up nearer their resistance.',
      abort: true,
    })
    .refine(
      (facts) => samplesOf(facts).degrees.every((value, index, all) => index === 0 || value < all[index - 1]),
      'These points fit no thermistor. Its resistance must fall steadily as the temperature rises.',
    ),
);

/** Five straight-line points cannot follow the curve exactly, so they are moved to where the worst error is least. */
export function thermistorInput(thermistor: Thermistor) {
  const { volts, degrees } = samplesOf(thermistor);
  const errorOf = (from: number, to: number) =>
    Math.max(
      ...range(from, to).map((at) =>
        Math.abs(degrees[from] + ((degrees[to] - degrees[from]) * (at - from)) / (to - from) - degrees[at]),
      ),
    );
  const knots = range(TABLE_POINTS).map((point) => Math.round((point * (volts.length - 1)) / (TABLE_POINTS - 1)));
  for (let isMoving = true; isMoving;) {
    isMoving = false;
    for (const point of range(1, TABLE_POINTS - 1)) {
      const [before, at, after] = knots.slice(point - 1);
      const places = [at, at - 1, at + 1].filter((place) => place > before && place < after);
      knots[point] = minBy(places, (place) => Math.max(errorOf(before, place), errorOf(place, after)))!;
      isMoving ||= knots[point] !== at;
    }
  }
  const map = { raw: knots.map((at) => volts[at]), scal: knots.map((at) => round(degrees[at], 1)) };
  const [max, min] = [Math.ceil(degrees[0]), Math.floor(degrees.at(-1)!)];
  return {
    input: { ut: thermistor.units, min, max, prec: 0, sr: 1, scalMod: SCALING.table, map },
    worstError: Math.max(...knots.slice(1).map((to, index) => errorOf(knots[index], to))),
  };
}
