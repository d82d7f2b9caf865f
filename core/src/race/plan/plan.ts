import { range, sumBy } from 'es-toolkit';
import { askedOf, wishFor, type Brief } from './brief.ts';
import { GRIPS, lineUpFor } from './lineUp.ts';
import { leewayOf, lengthsOf, type Slot } from './share.ts';

export interface PlannedStint {
  number: number;
  driver: string | null;
  startMs: number;
  endMs: number;
  /** When the car comes in for fuel alone. */
  fuelStopsMs: number[];
}

/** A rule that the plan breaks, or a wish that it does not keep. */
export type Problem =
  | { kind: 'underLeast' | 'overMost'; driver: string; byMs: number }
  | { kind: 'overLimit'; byMs: number }
  | { kind: 'otherLength'; number: number; lengthMs: number; cause: 'fuel' | 'limit' | 'rest' }
  | { kind: 'otherDriver'; number: number; wished: string };

export interface Plan {
  /** The one under way comes first. */
  stints: PlannedStint[];
  stops: number;
  /** The next stop may come from the first of these with no other change to the plan, and is planned for the second. */
  window: { opensMs: number; closesMs: number };
  problems: Problem[];
}

const NOTICED_MS = 1000;
/** Where drivers' times cannot be kept, they are missed by as little of these as will do. */
const EASED_BY_MS = [1, 5, 15, 30, 60, 120, 240, Infinity].map((minutes) => 60_000 * minutes);

const eased = (brief: Brief, leastByMs: number, mostByMs: number): Brief => ({
  ...brief,
  drivers: brief.drivers.map((each) => ({
    ...each,
    leastMs: each.leastMs - leastByMs,
    mostMs: each.mostMs + mostByMs,
  })),
});

function* easings(brief: Brief) {
  yield brief;
  for (const ms of EASED_BY_MS) yield* [eased(brief, ms, 0), eased(brief, 0, ms), eased(brief, ms, ms)];
}

/**
 * The fewest stops to the flag. Fuel, the stint limit and the stop's length always hold. Drivers' times come next, and
 * then the crew's wishes. Undefined where the first three alone cannot be kept.
 */
export function planOf(brief: Brief): Plan | undefined {
  for (const kept of easings(brief)) {
    let slots = lineUpFor(kept, 'none');
    if (!slots) continue;
    for (const grip of brief.wishes.length > 0 ? GRIPS : []) {
      const asWished = lineUpFor(kept, grip);
      slots = asWished ?? slots;
      if (asWished) break;
    }
    const planned = laidOut(kept, slots);
    return { ...planned, problems: [...brokenRules(brief, planned.stints), ...unmetWishes(brief, planned.stints)] };
  }
  return undefined;
}

function laidOut(brief: Brief, slots: readonly Slot[]): Omit<Plan, 'problems'> {
  const { seat, fromMs, fuelMs, tankMs, stopMs } = brief;
  let atMs = fromMs;
  const stints = lengthsOf(brief, slots).map((lengthMs, index): PlannedStint => {
    const [{ driver, fuelStops }, startMs, endMs] = [slots[index], atMs, atMs + lengthMs];
    const dryMs = (stop: number) => startMs + (index === 0 ? fuelMs : tankMs) + stop * (stopMs + tankMs);
    const fuelStopsMs = range(fuelStops).map((stop) => Math.min(dryMs(stop), endMs - (fuelStops - stop) * stopMs));
    atMs = endMs + stopMs;
    return {
      number: seat.number + index,
      driver,
      startMs: startMs - (index === 0 ? seat.goneMs : 0),
      endMs,
      fuelStopsMs,
    };
  });

  const [first, { fuelStops, wantedMs }] = [stints[0], slots[0]];
  const closesMs = first.fuelStopsMs[0] ?? first.endMs;
  const soonestEndMs = wantedMs === undefined ? fromMs + leewayOf(brief, slots, 0).leastMs : first.endMs;
  const refuelledMs = fuelStops && fuelStops * (stopMs + tankMs) - (slots.length === 1 ? brief.lastLapMs : 0);
  return {
    stints,
    stops: slots.length - 1 + sumBy(slots, (slot) => slot.fuelStops),
    window: { opensMs: Math.min(closesMs, soonestEndMs - refuelledMs), closesMs },
  };
}

/** With what they have driven already. */
export const plannedTotalMs = (
  { fromMs }: Brief,
  stints: readonly PlannedStint[],
  { name, drivenMs }: Brief['drivers'][number],
) =>
  drivenMs + sumBy(stints, ({ driver, startMs, endMs }) => (driver === name ? endMs - Math.max(fromMs, startMs) : 0));

export const isBrokenRule = (problem: Problem) => 'byMs' in problem;

function brokenRules(brief: Brief, stints: readonly PlannedStint[]): Problem[] {
  const ofDrivers = brief.drivers.flatMap((each) => {
    const totalMs = plannedTotalMs(brief, stints, each);
    return [
      { kind: 'underLeast' as const, driver: each.name, byMs: each.leastMs - totalMs },
      { kind: 'overMost' as const, driver: each.name, byMs: totalMs - each.mostMs },
    ];
  });
  const ofStint = { kind: 'overLimit' as const, byMs: brief.seat.goneMs - brief.limitMs };
  return [ofStint, ...ofDrivers].filter(({ byMs }) => byMs >= NOTICED_MS);
}

function unmetWishes(brief: Brief, stints: readonly PlannedStint[]): Problem[] {
  return stints.flatMap(({ number, driver, startMs, endMs }, index) => {
    const problems: Problem[] = [];
    const [wished, asked] = [wishFor(brief, index)?.driver, askedOf(brief, index)];
    const isSeated = index === 0 && !brief.seat.isOpen;
    if (wished !== undefined && wished !== driver && !isSeated) problems.push({ kind: 'otherDriver', number, wished });
    if (!asked) return problems;
    const leftMs = endMs - Math.max(brief.fromMs, startMs);
    const isCutByFlag = index === stints.length - 1 && leftMs < asked.wishedMs;
    if (isCutByFlag || Math.abs(leftMs - asked.wishedMs) < NOTICED_MS) return problems;
    const cause = Math.abs(leftMs - asked.ms) < NOTICED_MS ? asked.cutBy : 'rest';
    return [...problems, { kind: 'otherLength', number, lengthMs: endMs - startMs, cause }];
  });
}
