import { maxBy, mean } from 'es-toolkit';
import { channelThatMeans } from '../../channels/meanings.ts';
import { sizeOf, type Range } from '../../channels/scale.ts';
import type { SampleReader } from '../../sessions/session.ts';
import type { AlignedLap } from '../alignment.ts';
import { valueAt, type Series } from '../series.ts';
import { readSignals } from '../stretch.ts';

const CLEAR_CHANGE_MPS2 = 0.7;
const LEAST_EFFECT = 0.1;
/** This share of the readings at each end may be spikes, and says nothing of a pedal's travel. */
const SPIKES = 0.005;
const BRAKE = { on: 0.1, firm: 0.2, heldMs: 400, easedMs: 300 };
const THROTTLE = {
  full: 0.85,
  heldMs: 1000,
  committedMs: 2000,
  gearChangeMs: 800,
  liftMs: 1300,
  liftsBeforeExitMs: 500,
};

/** A time for which a pedal was down, in milliseconds into the lap. */
interface Press extends Range {
  /** The furthest that it went, where 1 is the most that the lap saw. */
  travel: number;
}

/** Only what was held. A dab of the brake or a stab of the throttle is not here. */
export interface Pedals {
  brake?: Press[];
  fullThrottle?: Press[];
}

export async function readPedals(reader: SampleReader, aligned: AlignedLap): Promise<Pedals> {
  const channels = await reader.channels(aligned.lap.sessionId);
  const names = (['brake', 'throttle'] as const).map((meaning) => channelThatMeans(channels, meaning)?.name ?? '');
  const signals = await readSignals(reader, aligned.lap, names);
  const [brake, throttle] = [travelOf(signals[0], aligned, -1), travelOf(signals[1], aligned, 1)];
  const isBraking = (press: Press) => sizeOf(press) >= BRAKE.heldMs && press.travel >= BRAKE.firm;
  const isHeld = (press: Press) => sizeOf(press) >= THROTTLE.heldMs;
  return {
    brake: brake && joined(pressesOf(brake, BRAKE.on), BRAKE.easedMs).filter(isBraking),
    fullThrottle: throttle && joined(pressesOf(throttle, THROTTLE.full).filter(isHeld), THROTTLE.gearChangeMs),
  };
}

/** When the braking began that did most to slow the car in this time. */
export function brakingFromMs(presses: Press[], { from, to }: Range): number {
  const within = presses.filter((press) => press.from < to && (press.from + press.to) / 2 > from);
  return maxBy(within, (press) => press.travel * sizeOf(press))?.from || NaN;
}

/** When the full throttle began that was long held or carried the car out of a bend, if that was in this time. */
export function fullThrottleFromMs(presses: Press[], { from, to }: Range, apexMs: number, exitMs: number): number {
  const press = presses.find(
    (each) =>
      each.to >= exitMs - THROTTLE.liftsBeforeExitMs ||
      (each.from > from && each.to > apexMs && sizeOf(each) >= THROTTLE.committedMs),
  );
  return press && press.from > from && press.from < to ? press.from : NaN;
}

/** The breaks in full throttle that lie within this time, and are too long for a gear change. */
export const liftsIn = (presses: Press[], { from, to }: Range): Range[] =>
  presses
    .slice(1)
    .map((press, before) => ({ from: presses[before].to, to: press.from }))
    .filter((lift) => lift.from > from && lift.to < to && sizeOf(lift) >= THROTTLE.liftMs);

/** An unplugged sensor still logs noise, so a pedal counts only if the car's speed answers it. */
function travelOf(pedal: Series | null, aligned: AlignedLap, effect: 1 | -1): Series | undefined {
  if (!pedal) return undefined;
  const sorted = pedal.y.filter(Number.isFinite).sort();
  const spikes = Math.floor(SPIKES * sorted.length);
  const [from, to] = [sorted[spikes], sorted[sorted.length - 1 - spikes]];
  const travel = { x: pedal.x, y: pedal.y.map((value) => (value - from) / (to - from)) };
  const speed = { x: aligned.distance.x, y: aligned.speed.y };
  const helping: number[] = [];
  const hindering: number[] = [];
  for (const atMs of speed.x) {
    const changeMps2 = effect * (valueAt(speed, atMs + 500) - valueAt(speed, atMs - 500));
    const pressed = valueAt(travel, atMs);
    if (Math.abs(changeMps2) > CLEAR_CHANGE_MPS2 && Number.isFinite(pressed))
      (changeMps2 > 0 ? helping : hindering).push(pressed);
  }
  return mean(helping) - mean(hindering) > LEAST_EFFECT ? travel : undefined;
}

function pressesOf({ x, y }: Series, level: number): Press[] {
  const presses: Press[] = [];
  y.forEach((travel, at) => {
    if (!(travel >= level)) return;
    if (!(y[at - 1] >= level)) {
      const earlierMs = ((x[at] - x[at - 1]) * (travel - level)) / (travel - y[at - 1]) || 0;
      presses.push({ from: x[at] - earlierMs, to: x[at], travel });
    }
    const press = presses[presses.length - 1];
    press.to = x[at];
    press.travel = Math.max(press.travel, travel);
  });
  return presses;
}

function joined(presses: Press[], longestBreakMs: number): Press[] {
  const whole: Press[] = [];
  for (const press of presses) {
    const before = press.from - (whole.at(-1)?.to ?? -Infinity) <= longestBreakMs ? whole.pop()! : press;
    whole.push({ from: before.from, to: press.to, travel: Math.max(before.travel, press.travel) });
  }
  return whole;
}
