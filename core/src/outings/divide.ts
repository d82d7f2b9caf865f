import { sortBy, sumBy, windowed } from 'es-toolkit';
import type { RaceClock } from '../race/raceStatus.ts';
import { rulesAt, type RuleChange } from '../race/sessionRules.ts';
import { isDuring, type PitStop } from '../race/stops/stop.ts';
import type { MeasuredLap } from '../timing/laps/lap.ts';
import type { MeasuredLaps } from '../timing/survey/lapFinder.ts';
import type { Leg } from './leg.ts';
import type { Outing } from './outing.ts';
import { joinVitals } from './vitals.ts';

/** Longer than a car stands in the five-minute stop that many series require. */
export const REST_MS = 6 * 60_000;
/** Where the car seems to be racing, or stands out on the circuit. */
const LONG_REST_MS = 30 * 60_000;
/** Practice does not keep a car out for this long, nor is it ended by so short a halt. */
const RACE_STINT = { leastMs: 45 * 60_000, longestHaltMs: 2 * 60_000 };
/** Nor does it drive a car for this long without a rest. */
const RACE_DRIVEN_MS = 90 * 60_000;
/** A move about the paddock is short, or else slow and not long. */
const PADDOCK = { fastestMps: 50 / 3.6, shortM: 200, longM: 1000 };

interface Evidence {
  stops: readonly PitStop[];
  laps: readonly MeasuredLap[];
  rules: readonly RuleChange[];
  raceClock: readonly RaceClock[];
  raceChoice: readonly { isRace: boolean }[];
}

/** The legs of one outing, and those of them that were on the track. */
type Grouped = { all: Leg[]; out: Leg[] };

const wentOut = ({ startMs, endMs, distanceM, topMps }: Leg, laps: readonly MeasuredLap[]) =>
  distanceM >= (topMps > PADDOCK.fastestMps ? PADDOCK.shortM : PADDOCK.longM) ||
  laps.some(({ halfwayMs }) => startMs <= halfwayMs && halfwayMs <= endMs);

function seemsToRace(legs: readonly Leg[]) {
  if (sumBy(legs, ({ startMs, endMs }) => endMs - startMs) >= RACE_DRIVEN_MS) return true;
  let sinceMs = legs[0].startMs;
  return legs.some(({ startMs, endMs }, index) => {
    if (index > 0 && startMs - legs[index - 1].endMs > RACE_STINT.longestHaltMs) sinceMs = startMs;
    return endMs - sinceMs >= RACE_STINT.leastMs;
  });
}

/** Whether the car has rested, if it stayed in from the end of these legs until this moment. */
function hasRested({ all, out }: Grouped, untilMs: number, { stops, rules, raceClock, raceChoice }: Evidence) {
  const [last, [race], [choice]] = [out.at(-1), raceClock, raceChoice];
  if (!last || choice?.isRace) return false;
  const stoodMs = untilMs - (race && !choice && isDuring(race, last.endMs) ? race.endMs : last.endMs);
  if (stoodMs < REST_MS || stoodMs >= LONG_REST_MS) return stoodMs >= REST_MS;

  const { targetStopS, minStopS } = rulesAt(rules, last.endMs).pit;
  const isRequiredStop = stoodMs < 1000 * Math.max(targetStopS ?? 0, minStopS) + REST_MS / 2;
  if (!choice && (isRequiredStop || seemsToRace(out))) return false;
  const isInPits = stops.some((stop) => stop.confirmed && isDuring(stop, last.endMs + REST_MS / 2));
  return isInPits || all.some((leg) => leg.endMs >= last.endMs && !leg.endsOnCircuit);
}

/** Divides a session where the car rested in the pits or paddock. A race stays whole. */
export function divideIntoOutings(legs: readonly Leg[], evidence: Evidence): Outing[] {
  const groups: Grouped[] = [{ all: [], out: [] }];
  for (const leg of legs) {
    const isOut = wentOut(leg, evidence.laps);
    if (isOut && hasRested(groups[groups.length - 1], leg.startMs, evidence)) groups.push({ all: [], out: [] });
    const { all, out } = groups[groups.length - 1];
    all.push(leg);
    if (isOut) out.push(leg);
  }
  if (groups[0].out.length === 0) return [];
  return groups.map(({ all, out }, index) => ({
    number: index + 1,
    startMs: out[0].startMs,
    endMs: out[out.length - 1].endMs,
    endsInRest: index < groups.length - 1 || hasRested({ all, out }, all[all.length - 1].untilMs, evidence),
    distanceM: sumBy(all, ({ distanceM }) => distanceM),
    engineMs: sumBy(all, ({ engineMs }) => engineMs),
    vitals: joinVitals(out.map(({ vitals }) => vitals)),
    coldKpa: out[0].coldKpa,
    hotKpa: out.find(({ hotKpa }) => Object.keys(hotKpa).length > 0)?.hotKpa ?? {},
  }));
}

/** It holds a stop that would have been a rest, had it not seemed to be a race. */
export const hasLongStandstill = ({ startMs, endMs }: Pick<Outing, 'startMs' | 'endMs'>, legs: readonly Leg[]) =>
  windowed(
    legs.filter((leg) => startMs <= leg.startMs && leg.endMs <= endMs),
    2,
  ).some(([before, after]) => !before.endsOnCircuit && after.startMs - before.endMs >= REST_MS);

/** Of a lap or a stop. One that is under way has no end. */
export const holdsRest = (spell: { startMs: number; endMs?: number | null }, outings: readonly Outing[]) =>
  outings.some(({ endMs, endsInRest }) => {
    const restingMs = endMs + REST_MS / 2;
    return endsInRest && spell.startMs < restingMs && restingMs < (spell.endMs ?? Infinity);
  });

export const numberedInTurn = (laps: readonly MeasuredLap[]) =>
  laps.map((lap, index) => (lap.number === index + 1 ? lap : { ...lap, number: index + 1 }));

/** With every lap that the timer found, as it numbered them. */
export function withRestingLaps(judged: MeasuredLaps & { restingLaps?: readonly MeasuredLap[] }): MeasuredLaps {
  const { timedTrack, laps, restingLaps = [] } = judged;
  const all = restingLaps.length > 0 ? numberedInTurn(sortBy([...laps, ...restingLaps], ['startMs'])) : laps;
  return { timedTrack, laps: all };
}
