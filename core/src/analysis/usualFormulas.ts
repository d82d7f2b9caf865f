import { compact, groupBy, maxBy, round } from 'es-toolkit';
import { UserError } from '../base/errors.ts';
import type { Channel } from '../channels/channel.ts';
import { formatMeasure, type UnitChoice } from '../channels/display.ts';
import { channelThatMeans, plainName, quantityOf, type Meaning } from '../channels/meanings.ts';
import type { Quantity } from '../channels/units.ts';
import { CORNERS } from '../channels/wheels.ts';
import { spellChannel } from '../math/formula.ts';
import type { MathChannel } from '../math/mathChannel.ts';
import { findInput } from '../math/plan.ts';
import type { SampleReader } from '../sessions/session.ts';
import { peaksIn } from '../timing/motion/gearing.ts';
import { extentOf, valueAt } from './series.ts';
import { readSignals, type Stretch } from './stretch.ts';

/** Recorded data to fit a formula to. */
export interface Recorded {
  reader: SampleReader;
  stretch: Stretch;
}

/** `note` is what the user should check. */
export type Fitted = Pick<MathChannel, 'name' | 'formula' | 'inputUnits' | 'units' | 'precision'> & { note?: string };

export interface UsualFormula {
  name: string;
  /** What it gives, or where it has no `fit`, what it needs. */
  detail: string;
  fit?(recorded: Recorded | undefined, choice: UnitChoice): Promise<Fitted>;
}

const MOVING_KPH = 20;
const LEARNT_FROM_MS = 30 * 60_000;
const GEAR_READINGS = 3000;
/** Few circuits need first gear, so the lowest that was used is taken for it only if it is as short as this. */
const FIRST_GEAR = { atRpm: 5000, underKph: 58 };

const spelled = ({ name }: Channel) => spellChannel(name);
const readIn = ({ name }: Channel, units: string) => ({ name, units });

async function signalsOf(recorded: Recorded | undefined, channels: Channel[]) {
  if (!recorded) throw new UserError('This is fitted to a session. Record or import one first.');
  const { stretch } = recorded;
  // One lap may not show every gear, so its neighbours are read too.
  const timeMs = LEARNT_FROM_MS;
  const startMs = Math.floor((stretch.startMs + stretch.endMs - timeMs) / 2);
  const names = channels.map(({ name }) => name);
  const signals = compact(
    await readSignals(recorded.reader, { ...stretch, startMs, endMs: startMs + timeMs, timeMs }, names),
  );
  if (signals.length < channels.length) throw new UserError(`The session lacks ${names.join(' or ')}.`);
  return signals;
}

async function fitGear(rpm: Channel, speed: Channel, recorded: Recorded | undefined, choice: UnitChoice) {
  const [revs, speeds] = await signalsOf(recorded, [rpm, speed]);
  const toKph = findInput([speeds.channel], readIn(speed, 'km/h'), [])?.toWanted;
  if (!toKph) throw new UserError(`Say which units ${speed.name} is in, under Channels.`);
  const every = Math.ceil(speeds.x.length / GEAR_READINGS);
  const ratios = speeds.x
    .filter((_, index) => index % every === 0)
    .map((atMs) => {
      const kph = toKph(valueAt(speeds, atMs));
      // While the car gains speed, its clutch is in.
      const isPulling = toKph(valueAt(speeds, atMs + 500)) > kph + 0.5;
      return kph > MOVING_KPH && isPulling ? Math.log(valueAt(revs, atMs) / kph) : NaN;
    })
    .filter(Number.isFinite);
  const gears = peaksIn(ratios)
    .map(({ ratio }) => ratio)
    .sort((a, b) => b - a);
  if (gears.length < 2) throw new UserError('The session shows fewer than two gears. Try one with more driving.');
  const ratio = `${spelled(rpm)} / ${spelled(speed)}`;
  const changes = gears
    .slice(1)
    .map((lower, index) => `(${ratio} < ${round(Math.exp((lower + gears[index]) / 2), 1)})`);
  const lowestKph = FIRST_GEAR.atRpm / Math.exp(gears[0]);
  const lowest = lowestKph < FIRST_GEAR.underKph ? 1 : 2;
  return {
    formula: `if(${spelled(speed)} < ${MOVING_KPH}, 0, ${lowest} + ${changes.join(' + ')})`,
    inputUnits: [readIn(speed, 'km/h')],
    note: `${gears.length} gears were found. The lowest does ${formatMeasure(lowestKph, 'km/h', 0, choice)} at ${FIRST_GEAR.atRpm} RPM, and is taken to be gear ${lowest}. If it is another, change that ${lowest} in the formula.`,
  };
}

/**
 * Pedals rest above zero, and a brake may be in any units, so "off" is a twentieth of the way up from rest. A sensor
 * jitters as far above its rest as below, and "off" must clear that too.
 */
function offBelow(readings: Float64Array) {
  const inOrder = readings.filter(Number.isFinite).sort();
  const [low, high] = [0.05, 0.999].map((share) => inOrder[Math.floor(share * (inOrder.length - 1))]);
  const travel = (high > low ? high : inOrder.at(-1)!) - low;
  const nearRest = [...inOrder.filter((value) => value >= low && value <= low + travel / 10)];
  const steps = Object.values(groupBy(nearRest, (value) => Math.round((100 * (value - low)) / travel)));
  const [rest] = maxBy(steps, ({ length }) => length) ?? [low];
  return rest + Math.max(travel / 20, Math.min(2 * (rest - low), travel / 10));
}

async function fitCoasting(pedals: Channel[], speed: Channel, recorded: Recorded | undefined) {
  const signals = await signalsOf(recorded, pedals);
  const off = signals.map(({ channel, y }) => {
    const { from, to } = extentOf(y);
    if (!(to > from)) throw new UserError(`${channel.name} never moved in the session.`);
    return `${spelled(channel)} < ${Number(offBelow(y).toPrecision(3))}`;
  });
  return {
    formula: [...off, `${spelled(speed)} > ${MOVING_KPH}`].join(' and '),
    inputUnits: [...signals.map(({ channel }) => readIn(channel, channel.units)), readIn(speed, 'km/h')],
  };
}

/** Those that most cars want, fitted to these channels. */
export function usualFormulas(channels: readonly Channel[]): UsualFormula[] {
  const [rpm, speed, throttle, brake, lateral, longitudinal] = (
    ['rpm', 'speed', 'throttle', 'brake', 'lateralG', 'longitudinalG'] satisfies Meaning[]
  ).map((meaning) => channelThatMeans(channels, meaning));
  const called = (subject: string, place: string, ...quantities: (Quantity | undefined)[]) => {
    const pattern = new RegExp(`^(?:(?:${subject})(?:${place})|(?:${place})(?:${subject}))$`);
    return channels.find((each) => pattern.test(plainName(each.name)) && quantities.includes(quantityOf(each)));
  };
  const atCorners = (subject: string, quantity: Quantity) =>
    CORNERS.map(([end, side]) => called(subject, `${end}${side}|${side}${end}`.toLowerCase(), quantity));
  const [front, rear] = ['f|fr|front', 'r|rr|rear'].map((end) =>
    called('(?:brake|brk)(?:p|pres|press|pressure)?', end, 'pressure'),
  );
  const WHEEL = '(?:wheel|whl|w)?(?:speed|spd)|wheel|ws';
  // Some engine controllers call them left and right, undriven and driven.
  const byDrive = ['lud', 'rud', 'ld', 'rd'].map((place) => called(WHEEL, place, 'speed'));
  const isByDrive = byDrive.every(Boolean);
  const wheels = isByDrive ? byDrive : atCorners(WHEEL, 'speed');
  const dampers = atCorners('(?:damper|damp|shock|susp|suspension)(?:pos|position|travel)?', 'travel');

  type Parts = Pick<Fitted, 'formula'> & Partial<Fitted>;
  type Fit = (recorded: Recorded | undefined, choice: UnitChoice) => Parts | Promise<Parts>;
  function usual(name: string, gives: string, needs: string, fit: Fit | undefined | false): UsualFormula {
    if (!fit) return { name, detail: `Needs ${needs}` };
    const blank = { name, inputUnits: [], units: '', precision: 0 };
    return { name, detail: gives, fit: async (...given) => ({ ...blank, ...(await fit(...given)) }) };
  }
  const hasAllWheels = compact(wheels).length === CORNERS.length;
  const axle = (first: number) => `(${spelled(wheels[first]!)} + ${spelled(wheels[first + 1]!)})`;
  const damperSpeed = (name: string, damper?: Channel) =>
    usual(
      name,
      'From its travel',
      'a damper’s travel',
      damper &&
        (() => ({
          formula: `derivative(${spelled(damper)})`,
          inputUnits: [readIn(damper, 'mm')],
          units: 'mm/s',
        })),
    );

  return [
    usual(
      channels.some(({ name }) => plainName(name) === 'gear') ? 'Gear by speed' : 'Gear',
      'From RPM and speed, with the ratios found in the session',
      'RPM and speed',
      rpm && speed && ((...given) => fitGear(rpm, speed, ...given)),
    ),
    usual(
      'Combined g',
      'Cornering and braking together',
      'an accelerometer',
      lateral &&
        longitudinal &&
        (() => ({
          formula: `smooth(hypot(${spelled(lateral)}, ${spelled(longitudinal)}), 0.3)`,
          inputUnits: [readIn(lateral, 'g'), readIn(longitudinal, 'g')],
          units: 'g',
          precision: 2,
        })),
    ),
    usual(
      'Coasting',
      '1 while moving on neither pedal',
      'throttle, brake and speed',
      throttle && brake && speed && ((recorded) => fitCoasting([throttle, brake], speed, recorded)),
    ),
    usual(
      'Brake balance',
      'The front’s share of the pressure, while braking',
      'front and rear brake pressures',
      front &&
        rear &&
        (() => {
          const total = `${spelled(front)} + ${spelled(rear)}`;
          return {
            formula: `100 * ${spelled(front)} / if(${total} > 5, ${total}, 0)`,
            inputUnits: [readIn(front, 'bar'), readIn(rear, 'bar')],
            units: '%',
            precision: 1,
          };
        }),
    ),
    usual(
      'Wheel slip',
      `How much faster the ${isByDrive ? 'driven' : 'rear'} wheels turn than the others`,
      'four wheel speeds',
      hasAllWheels &&
        (() => ({
          formula: `100 * (${axle(2)} / if(${axle(0)} > ${2 * MOVING_KPH}, ${axle(0)}, 0) - 1)`,
          inputUnits: wheels.map((wheel) => readIn(wheel!, 'km/h')),
          units: '%',
          precision: 1,
          note: isByDrive ? undefined : 'It is below zero where the front wheels spin, or the rear ones lock.',
        })),
    ),
    ...(dampers.some(Boolean)
      ? CORNERS.flatMap((corner, index) =>
          dampers[index] ? damperSpeed(`Damper speed ${corner}`, dampers[index]) : [],
        )
      : [damperSpeed('Damper speed')]),
  ];
}
