/** What the crew asks of a plan. Each is answered by making another. */
import { median, sumBy } from 'es-toolkit';
import type { Lap } from '../../timing/laps/lap.ts';
import { wasUnderFlag } from '../flags.ts';
import { lengthMs, overlapMs, stopsMade, type PitStop } from '../stops/stop.ts';
import type { Brief } from './brief.ts';
import { isBrokenRule, planOf, type Plan } from './plan.ts';

/** Nobody saves more and still races. */
export const MOST_SAVING = 0.25;
const SAVING_STEP = 0.001;
/** The lap after pit exit is still slow. */
const UP_TO_SPEED_MS = 10_000;
/** Laps that lose more than this beyond the time in the lane had other trouble. */
const MOST_IN_AND_OUT_MS = 30_000;

const missedByMs = ({ problems }: Plan) => sumBy(problems.filter(isBrokenRule), ({ byMs }) => byMs);
const breaksMore = (other: Plan, plan: Plan) => missedByMs(other) > missedByMs(plan) + 1000;

export type Saving =
  /** `share` is of each lap's fuel, from now to the flag. */
  { verdict: 'save'; share: number } | { verdict: 'noStop' | 'tooMuch' | 'notFuel' };

/** The least saving of fuel that does away with a stop. */
export function savingToSkipStop(brief: Brief, plan: Plan): Saving {
  function isEnough(share: number) {
    const stretched = (ms: number) => (share === 1 ? Infinity : ms / (1 - share));
    const other = planOf({ ...brief, fuelMs: stretched(brief.fuelMs), tankMs: stretched(brief.tankMs) });
    return other !== undefined && other.stops < plan.stops && !breaksMore(other, plan);
  }
  if (plan.stops === 0) return { verdict: 'noStop' };
  if (!isEnough(MOST_SAVING)) return { verdict: isEnough(1) ? 'tooMuch' : 'notFuel' };
  let [tooLittle, enough] = [0, MOST_SAVING / SAVING_STEP];
  while (enough - tooLittle > 1) {
    const steps = Math.round((tooLittle + enough) / 2);
    if (isEnough(steps * SAVING_STEP)) enough = steps;
    else tooLittle = steps;
  }
  return { verdict: 'save', share: enough * SAVING_STEP };
}

/**
 * What it does to the plan if the car comes in for a full stop this soon. Lengths that were fixed around the stop as
 * planned would only stand in the way, so they are left out of both. Undefined if there is then no plan.
 */
export function stoppingEarly(brief: Brief, afterMs: number) {
  const free = { ...brief, wishes: brief.wishes.map((wish) => ({ ...wish, lengthMs: undefined })) };
  const [later, early] = [planOf(free), planOf({ ...free, fuelMs: Math.min(brief.fuelMs, afterMs) })];
  if (!later || !early) return undefined;
  const [first, second] = early.stints;
  return {
    addsStop: early.stops > later.stops,
    breaksRule: breaksMore(early, later),
    opensMs: later.window.opensMs,
    goesOut: (first.fuelStopsMs.length > 0 ? first : (second ?? first)).driver,
  };
}

/**
 * The time that a stop of this length loses against staying out. The pit lane stands in for part of a lap, and the car's
 * own stops under green tell how much. Until it has made one, the whole of the stop is taken as lost.
 */
export function costOfStop(stopMs: number, lapMs: number, laps: readonly Lap[], stops: readonly PitStop[]) {
  const extrasMs = stopsMade(stops).flatMap((stop) => {
    const slowed = laps.filter((lap) => overlapMs(lap, { ...stop, endMs: stop.endMs + UP_TO_SPEED_MS }) > 0);
    const isCovered = sumBy(slowed, (lap) => overlapMs(lap, stop)) >= lengthMs(stop) - 1;
    if (!isCovered || stop.accuracy !== 'exact' || slowed.some((lap) => wasUnderFlag(lap, { stops }))) return [];
    const extraMs = sumBy(slowed, (lap) => lengthMs(lap) - lapMs) - lengthMs(stop);
    return extraMs <= MOST_IN_AND_OUT_MS ? extraMs : [];
  });
  return { lossMs: Math.max(0, stopMs + (median(extrasMs) || 0)), stopsMeasured: extrasMs.length };
}

export type StopCost = ReturnType<typeof costOfStop>;
