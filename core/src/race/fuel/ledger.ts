import { sortBy, sumBy, windowed } from 'es-toolkit';
import type { Pace } from '../pace.ts';
import type { RaceRecords } from '../records.ts';
import type { PitStop } from '../stops/stop.ts';
import type { Consumption } from './consumption.ts';

/** A car that stood for less took no fuel. */
const FUELLING_MS = 10_000;
const FEWEST_LAPS = 2;
const SPELLS_AVERAGED = 3;
/** Laps under yellow count too, and use less. */
const LEAST_DOUBT = 0.05;
/** No two fills reach quite the same level. */
const FILL_DOUBT_L = 0.5;

/** NaN where fuel may have gone in, and nobody said how much. */
const addedAt = ({ fuel, stationaryMs }: PitStop) => fuel?.addedL ?? (fuel || stationaryMs >= FUELLING_MS ? NaN : 0);

/** The crew's entries. The car is taken to start full, unless they have said what it holds. `tankL` may be NaN. */
export function ledgerOf({ stops, dips, race }: RaceRecords, sessionStartMs: number, tankL: number) {
  const confirmed = stops.filter((stop) => stop.confirmed);
  const stated = [
    ...dips.map((dip) => ({ ...dip, isFull: false })),
    ...confirmed.flatMap(({ fuel, startMs }) => (fuel?.isFull ? { atMs: startMs, litres: tankL, isFull: true } : [])),
  ];
  const start = { atMs: race?.startMs ?? sessionStartMs, litres: tankL, isFull: true };
  const levels = sortBy(stated.some(({ atMs }) => atMs <= start.atMs) ? stated : [start, ...stated], ['atMs']);
  const stopsIn = (fromMs: number, toMs: number) =>
    confirmed.filter(({ startMs }) => fromMs < startMs && startMs <= toMs);
  const last = levels[levels.length - 1];

  return {
    /** The last level known, with all that has gone in since. */
    stock: {
      sinceMs: last.atMs,
      litres: last.litres + sumBy(stopsIn(last.atMs, Infinity), (stop) => addedAt(stop) || 0),
    },

    consumption({ lapsAt }: Pace): Consumption | undefined {
      const spells = windowed(levels, 2)
        // The first dip may say no more than that the car did not start full.
        .filter(([from, to]) => from !== start || to.isFull)
        .map(([from, to]) => ({
          laps: lapsAt(to.atMs) - lapsAt(from.atMs),
          usedL: (from.isFull && to.isFull ? 0 : from.litres - to.litres) + sumBy(stopsIn(from.atMs, to.atMs), addedAt),
        }))
        .filter(({ laps, usedL }) => laps >= FEWEST_LAPS - 0.2 && usedL > 2 * FILL_DOUBT_L)
        .slice(-SPELLS_AVERAGED);
      const laps = sumBy(spells, (spell) => spell.laps);
      const perLap = sumBy(spells, ({ usedL }) => usedL) / laps;
      return laps > 0 ? { perLap, doubt: LEAST_DOUBT * perLap + FILL_DOUBT_L / laps } : undefined;
    },
  };
}
