/** What the crew's entries say of fuel: their dips, and what they put in at each stop. */
import { isNotNil, sortBy, sum, sumBy, windowed } from 'es-toolkit';
import type { Lap } from '../../timing/laps/lap.ts';
import { stopsMade, type PitStop } from '../stops/stop.ts';
import type { Consumption } from './consumption.ts';
import type { FuelFacts } from './facts.ts';

/** A car that stood for less took no fuel. */
const FUELLING_MS = 10_000;
/** Two, counted roughly. */
const FEWEST_LAPS = 1.8;
const SPELLS_AVERAGED = 3;
/** Slow laps that no flag is known for count in full, and use less. */
const LEAST_DOUBT = 0.05;
/** What a lap under a flag uses, as a share of a racing lap's. A tank cannot tell the two apart. */
const UNDER_FLAG = { share: 0.5, doubt: 0.25 };
/** No two fills reach quite the same level. */
const FILL_DOUBT_L = 0.5;

/** A moment at which the level is known. The tank is full at the `start` and after a `fill`. */
type KnownLevel = { by: 'start' | 'fill'; atMs: number } | { by: 'dip'; atMs: number; litres: number };

/** In time order, and never none: the car is taken to start full, unless the crew has said what it holds. */
function knownLevels({ events: { stops, dips, race }, sessionStartMs }: FuelFacts): KnownLevel[] {
  const fills = stops.filter(({ confirmed, fuel }) => confirmed && fuel?.isFull);
  const stated = [
    ...dips.map(({ atMs, litres }): KnownLevel => ({ by: 'dip', atMs, litres })),
    ...fills.map(({ startMs }): KnownLevel => ({ by: 'fill', atMs: startMs })),
  ];
  const start: KnownLevel = { by: 'start', atMs: race?.startMs ?? sessionStartMs };
  return sortBy(stated.some(({ atMs }) => atMs <= start.atMs) ? stated : [start, ...stated], ['atMs']);
}

/** Null for a full tank of unknown size. */
const litresAt = (level: KnownLevel, { settings }: FuelFacts) => (level.by === 'dip' ? level.litres : settings.tankL);

/** Null where fuel may have gone in, and nobody said how much. */
function addedAt({ fuel, stationaryMs, accuracy }: PitStop): number | null {
  if (fuel) return fuel.addedL;
  return stationaryMs >= FUELLING_MS || accuracy !== 'exact' ? null : 0;
}

const stopsBetween = (fromMs: number, toMs: number, { events }: FuelFacts) =>
  events.stops.filter(({ confirmed, startMs }) => confirmed && fromMs < startMs && startMs <= toMs);

interface Stock {
  sinceMs: number;
  litres: number;
  /** The latest stop since then that the car has left with nobody saying what went in. `litres` is without it. */
  unaccounted?: PitStop;
}

/** The last level known, with all that is known to have gone in since. */
export function stockOf(facts: FuelFacts): Stock | undefined {
  const last = knownLevels(facts).at(-1)!;
  const litres = litresAt(last, facts);
  if (litres === null) return undefined;
  const stops = stopsBetween(last.atMs, Infinity, facts);
  return {
    sinceMs: last.atMs,
    litres: litres + sum(stops.map(addedAt).filter(isNotNil)),
    unaccounted: stopsMade(stops).findLast((stop) => addedAt(stop) === null),
  };
}

/** From brim to brim it is none, whatever the tank holds. */
function fallBetween(from: KnownLevel, to: KnownLevel, facts: FuelFacts): number | null {
  if (from.by !== 'dip' && to.by !== 'dip') return 0;
  // The first dip may say no more than that the car did not start full.
  if (from.by === 'start') return null;
  const [fromL, toL] = [litresAt(from, facts), litresAt(to, facts)];
  return fromL === null || toL === null ? null : fromL - toL;
}

function usedBetween(from: KnownLevel, to: KnownLevel, facts: FuelFacts): number | null {
  const fallL = fallBetween(from, to, facts);
  const added = stopsBetween(from.atMs, to.atMs, facts).map(addedAt);
  return fallL !== null && added.every(isNotNil) ? fallL + sum(added) : null;
}

/** Over the latest spells from one known level to the next in which every litre is accounted for. */
export function byLedger(facts: FuelFacts): Consumption | undefined {
  const spells = windowed(knownLevels(facts), 2).flatMap(([from, to]) => {
    const isWithin = ({ halfwayMs }: Lap) => from.atMs < halfwayMs && halfwayMs <= to.atMs;
    const flagged = facts.laps.filter((lap) => isWithin(lap) && lap.tags.includes('flag')).length;
    const laps = facts.pace.lapsAt(to.atMs) - facts.pace.lapsAt(from.atMs) - (1 - UNDER_FLAG.share) * flagged;
    const usedL = usedBetween(from, to, facts);
    return laps >= FEWEST_LAPS && usedL !== null && usedL > 2 * FILL_DOUBT_L ? { laps, flagged, usedL } : [];
  });
  if (spells.length === 0) return undefined;
  const green = spells.filter(({ flagged }) => flagged === 0);
  const latest = (green.length > 0 ? green : spells).slice(-SPELLS_AVERAGED);
  const laps = sumBy(latest, (spell) => spell.laps);
  const perLap = sumBy(latest, ({ usedL }) => usedL) / laps;
  const flagsDoubtL = UNDER_FLAG.doubt * perLap * sumBy(latest, ({ flagged }) => flagged);
  return { perLap, doubt: LEAST_DOUBT * perLap + (FILL_DOUBT_L + flagsDoubtL) / laps };
}
