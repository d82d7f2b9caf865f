import { median, sumBy } from 'es-toolkit';
import type { Entrant, Run } from './run.ts';
import { paceOf, stopsOf, wasSeenFromStart, type RivalStop } from './stops.ts';

const MINUTE_MS = 60_000;
const RECENT_LAPS = 5;
/** A car this much later than its pace has stopped. */
const OVERDUE_MS = 20_000;
/** Where the pit lane begins before the line, a lap this slow is usually the way in. */
const IN_LAP = { losesMs: 10_000, chance: 0.9 };
/** A shorter stint ended in trouble or a penalty, and says nothing of a tank. */
const SHORTEST_STINT_MS = 15 * MINUTE_MS;
/** Stints of one tank differ by about this share of their length. */
const STINT_SPREAD = 0.05;
const FEWEST_CLASS_STINTS = 3;
/** How much a stop says of the next one, by whose it was. */
const WEIGHT = { own: 10, sameClass: 1, other: 0.2 };
/** Until cars have stopped: tanks last from one hour, and most series let a driver stay in for two. */
const USUAL_STINTS_MS = [60, 75, 90, 105, 117, 117, 117, 117, 117, 180].map((minutes) => minutes * MINUTE_MS);

/** What a car has done in this run, from which to tell what it will do next. */
export interface Outlook {
  entrant: Entrant;
  stops: RivalStop[];
  /** The median of its last five green laps. */
  paceMs?: number;
  /** How long ago that pace would have brought it to the line. */
  lateMs: number;
  /** From its last stop, or the start, to its last passing. Unknown after a late start. */
  stintMs?: number;
}

/** Of each car that is listed. */
export function outlooksOf(run: Run): Outlook[] {
  const nowMs = run.heartbeat?.raceMs ?? 0;
  return run.entrants
    .filter(({ standing }) => standing)
    .map((entrant) => {
      const [first, last] = [entrant.passings.at(0), entrant.passings.at(-1)];
      const stops = stopsOf(run, entrant);
      const paceMs = paceOf(run, entrant, RECENT_LAPS);
      const fromMs = stops.at(-1)?.endMs ?? (wasSeenFromStart(run) ? first?.atMs : undefined);
      return {
        entrant,
        stops,
        paceMs,
        lateMs: last && paceMs ? nowMs - last.atMs - paceMs : 0,
        stintMs: last && fromMs !== undefined ? last.atMs - fromMs : undefined,
      };
    });
}

/** It means nothing under a flag, when every car is late. */
export const isOverdue = ({ lateMs }: Outlook) => lateMs >= OVERDUE_MS;

/** A length of time that has been seen, and how much it says of the car in question. */
interface Example {
  ms: number;
  weight: number;
}

export function examplesFor(car: Outlook, field: readonly Outlook[], seenIn: (other: Outlook) => number[]) {
  return field.flatMap((other): Example[] => {
    const isSameClass = other.entrant.classId === car.entrant.classId;
    const weight = other === car ? WEIGHT.own : isSameClass ? WEIGHT.sameClass : WEIGHT.other;
    return seenIn(other).map((ms) => ({ ms, weight }));
  });
}

/** The weight of the examples over `ms`, each blurred by a share of itself. A logistic curve stands in for the normal. */
export const weightOver = (examples: readonly Example[], ms: number, spread: number) =>
  sumBy(examples, (example) => example.weight / (1 + Math.exp((1.7 * (ms / example.ms - 1)) / spread)));

/** A stop under a flag came early, so its stint is left out. */
const fullStintsMs = ({ stops }: Outlook) =>
  stops.flatMap(({ stint, wasGreen }) => (wasGreen && stint && stint.timeMs >= SHORTEST_STINT_MS ? stint.timeMs : []));

const endedStintMs = (car: Outlook) =>
  isOverdue(car) && (car.stintMs ?? 0) >= SHORTEST_STINT_MS ? [car.stintMs!] : [];

/** That a car is in a stop, or starts one within this long of its last passing. */
export function chanceOfStopping(car: Outlook, field: readonly Outlook[], withinMs: number) {
  if (isOverdue(car)) return 1;
  const [before, last] = [car.entrant.passings.at(-2), car.entrant.passings.at(-1)];
  const isInLap = last?.kind === 'green' && last.lostMs! > IN_LAP.losesMs && before?.kind !== 'stop';
  const least = isInLap ? IN_LAP.chance : 0;
  if (car.stintMs === undefined) return least;

  const stints = examplesFor(car, field, (other) => [...fullStintsMs(other), ...endedStintMs(other)]);
  // Cars that have lasted as long and are still out count too, as stints of the usual lengths yet to come.
  const { stintMs } = car;
  const hasLasted = (other: Outlook) =>
    other !== car && !isOverdue(other) && other.stintMs! > (1 - STINT_SPREAD) * stintMs;
  const stillOut = sumBy(
    examplesFor(car, field.filter(hasLasted), () => [stintMs]),
    ({ weight }) => weight,
  );
  const toCome = USUAL_STINTS_MS.filter((ms) => ms > (1 - STINT_SPREAD) * stintMs);
  stints.push(...toCome.map((ms) => ({ ms, weight: (WEIGHT.sameClass + stillOut) / toCome.length })));
  const lasting = (ms: number) => weightOver(stints, ms, STINT_SPREAD);
  return Math.max(least, 1 - lasting(car.stintMs + withinMs) / lasting(car.stintMs) || 0);
}

/** When a car stops, on the official clock, if this stint is as long as its last or, before that, as its class's. */
export function dueToStop(car: Outlook, field: readonly Outlook[]) {
  const ownMs = fullStintsMs(car).at(-1);
  const ofClassMs = field.filter((other) => other.entrant.classId === car.entrant.classId).flatMap(fullStintsMs);
  if (car.stintMs === undefined || (!ownMs && ofClassMs.length < FEWEST_CLASS_STINTS)) return undefined;
  const stintMs = ownMs ?? median(ofClassMs);
  const atMs = car.entrant.passings.at(-1)!.atMs - car.stintMs + stintMs;
  return { atMs, stintMs, by: ownMs ? ('lastStint' as const) : ('class' as const) };
}
