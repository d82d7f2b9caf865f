import { mean, median, range, sum } from 'es-toolkit';
import type { Steps } from '../../base/steps.ts';
import { valueAt, type Series } from './outline.ts';

// Stretches of the shorter series, the probes, are each slid along the whole of the longer. Changes over a second are
// compared, at any scale, so neither units nor a sensor's zero matter.

const GRID_MS = 200;
/** In step with no logger. Otherwise a shift halfway between samples would win by smoothing their noise. */
const FINE_MS = 47;
const CHANGE_OVER_MS = 1000;
const PROBE_MS = { least: 8000, most: 40_000 };
const PROBES = { least: 3, most: 12 };
/** Two quartz clocks part by less. */
const MOST_DRIFT = 300e-6;
const LEAST_DRIFT_MS = 40;
const LEAST_LIKENESS = 0.9;
/** Laps resemble each other, so the best shift must miss by this much less than any other. */
const LEAD_OVER_RIVALS = 3;
const LEAST_MISS = 1e-4;
const RIVALS_BEYOND_MS = 3000;
/** One lap against another wanders by more. */
const STEADY_WITHIN_MS = 100;
const SHIFTS_PER_STEP = 500;

/** A moment on the first series' clock, and what to add to it for the second's. */
export interface Anchor {
  atMs: number;
  shiftMs: number;
}

export interface ChannelFit {
  anchors: Anchor[];
  /** The correlation of the two's changes. */
  likeness: number;
  withinMs: number;
}

const changeAt = (series: Series, atMs: number) => valueAt(series, atMs + CHANGE_OVER_MS) - valueAt(series, atMs);
const lengthOf = ({ tMs }: Series) => tMs[tMs.length - 1] - tMs[0];

/** NaN where over a quarter is missing. With either side flat, 0. */
function likenessOf(probe: ArrayLike<number>, other: ArrayLike<number>, from = 0) {
  let [count, a, b, aa, bb, ab] = [0, 0, 0, 0, 0, 0];
  for (let at = 0; at < probe.length; at++) {
    const x = probe[at];
    const y = other[from + at];
    if (Number.isNaN(x + y)) continue;
    count++;
    a += x;
    b += y;
    aa += x * x;
    bb += y * y;
    ab += x * y;
  }
  if (count < 0.75 * probe.length) return NaN;
  const [spreadA, spreadB] = [aa - (a * a) / count, bb - (b * b) / count];
  return spreadA > 1e-6 * aa && spreadB > 1e-6 * bb ? (ab - (a * b) / count) / Math.sqrt(spreadA * spreadB) : 0;
}

function* gridOf(series: Series): Steps<Float64Array> {
  const grid = new Float64Array(Math.floor(lengthOf(series) / GRID_MS));
  for (let at = 0; at < grid.length; at++) {
    grid[at] = changeAt(series, series.tMs[0] + at * GRID_MS);
    if (at % 5000 === 0) yield;
  }
  return grid;
}

/** Spread over the drive, and never of a car that stands. Each is where it starts in the grid. */
function probesIn(grid: Float64Array, size: number) {
  const starts = range(0, grid.length - size + 1, size);
  const energies = starts.map((from) => {
    const probe = grid.subarray(from, from + size);
    return likenessOf(probe, probe) > 0 ? probe.reduce((total, change) => total + (change ** 2 || 0), 0) : 0;
  });
  const least = Math.max(...energies) / 25;
  const lively = starts.filter((_, index) => energies[index] > least);
  const count = Math.min(PROBES.most, lively.length);
  return range(count).map((index) => lively[Math.round((index * (lively.length - 1)) / Math.max(1, count - 1))]);
}

/** A peak's true top, which lies between the grid's points. */
const topBetween = (before: number, own: number, after: number) =>
  own > before && own >= after ? Math.min(1, own + (after - before) ** 2 / (8 * (2 * own - before - after))) : own;

/** The probes' mean likeness at each shift of the grids, counted from `-short.length`. */
function* likenessByShift(short: Float64Array, long: Float64Array, probes: number[], size: number, reach: number) {
  const [totals, counts] = range(2).map(() => new Float64Array(short.length + long.length));
  for (const from of probes) {
    const probe = short.subarray(from, from + size);
    const found = new Float64Array(Math.max(0, long.length - size + 1));
    for (let at = 0; at < found.length; at++) {
      found[at] = likenessOf(probe, long, at);
      if (at % SHIFTS_PER_STEP === 0) yield;
    }
    const peaks = found.map((_, at) => topBetween(found[at - 1], found[at], found[at + 1]));
    peaks.forEach((own, at) => {
      if (Number.isNaN(own)) return;
      let best = own;
      for (let near = at - reach; near <= at + reach; near++) if (peaks[near] > best) best = peaks[near];
      totals[at - from + short.length] += best;
      counts[at - from + short.length]++;
    });
  }
  const least = Math.max(PROBES.least, probes.length / 3);
  return totals.map((total, at) => (counts[at] >= least ? total / counts[at] : -1));
}

/** One probe's best shift near this one, to the millisecond. */
function* refine(short: Series, long: Series, fromMs: number, forMs: number, nearMs: number, reachMs: number) {
  const timesMs = range(fromMs, fromMs + forMs, FINE_MS);
  const probe = timesMs.map((atMs) => changeAt(short, atMs));
  let best = { atMs: fromMs + forMs / 2, shiftMs: nearMs, likeness: -Infinity };
  for (const [stepMs, withinMs] of [
    [100, reachMs],
    [20, 100],
    [4, 20],
    [1, 4],
  ]) {
    for (const shiftMs of range(best.shiftMs - withinMs, best.shiftMs + withinMs + 1, stepMs)) {
      const likeness = likenessOf(
        probe,
        timesMs.map((atMs) => changeAt(long, atMs + shiftMs)),
      );
      if (likeness > best.likeness) best = { ...best, shiftMs, likeness };
      yield;
    }
  }
  return best;
}

/** Level, unless the probes show a drift beyond doubt. */
function lineThrough(found: Anchor[]) {
  const [midMs, meanMs] = [mean(found.map(({ atMs }) => atMs)), mean(found.map(({ shiftMs }) => shiftMs))];
  const spread = sum(found.map(({ atMs }) => (atMs - midMs) ** 2));
  const drift = sum(found.map(({ atMs, shiftMs }) => (atMs - midMs) * (shiftMs - meanMs))) / spread;
  const sloping = (atMs: number) => meanMs + drift * (atMs - midMs);
  const doubt = Math.sqrt(
    sum(found.map(({ atMs, shiftMs }) => (shiftMs - sloping(atMs)) ** 2)) / (found.length - 2) / spread,
  );
  const levelMs = median(found.map(({ shiftMs }) => shiftMs));
  const isFelt = Math.abs(drift) * (found[found.length - 1].atMs - found[0].atMs) > LEAST_DRIFT_MS;
  return isFelt && Math.abs(drift) > 4 * doubt && Math.abs(drift) <= MOST_DRIFT ? sloping : () => levelMs;
}

function* fitShorter(short: Series, long: Series): Steps<ChannelFit | undefined> {
  const probeMs = Math.min(PROBE_MS.most, (lengthOf(short) - CHANGE_OVER_MS) / (2 * PROBES.least));
  if (!(probeMs >= PROBE_MS.least)) return undefined;
  const [shortGrid, longGrid, size] = [yield* gridOf(short), yield* gridOf(long), Math.floor(probeMs / GRID_MS)];
  const probes = probesIn(shortGrid, size);
  const reach = Math.ceil((MOST_DRIFT * lengthOf(short)) / 2 / GRID_MS);
  const byShift = yield* likenessByShift(shortGrid, longGrid, probes, size, reach);
  const best = byShift.reduce((top, each, at) => (each > byShift[top] ? at : top), 0);
  if (byShift[best] < LEAST_LIKENESS) return undefined;

  const beyond = RIVALS_BEYOND_MS / GRID_MS + 2 * reach;
  const rival = byShift.reduce((top, each, at) => (Math.abs(at - best) > beyond ? Math.max(top, each) : top), -1);
  if (1 - rival < LEAD_OVER_RIVALS * Math.max(LEAST_MISS, 1 - byShift[best])) return undefined;

  const nearMs = long.tMs[0] - short.tMs[0] + (best - shortGrid.length) * GRID_MS;
  const found = [];
  for (const from of probes) {
    const each = yield* refine(short, long, short.tMs[0] + from * GRID_MS, probeMs, nearMs, (2 * reach + 1) * GRID_MS);
    if (each.likeness > -Infinity) found.push(each);
  }
  if (found.length < PROBES.least) return undefined;
  const shiftAt = lineThrough(found);
  const withinMs = Math.max(...found.map(({ atMs, shiftMs }) => Math.abs(shiftMs - shiftAt(atMs))));
  if (withinMs > STEADY_WITHIN_MS) return undefined;
  const anchors = [short.tMs[0], short.tMs[short.tMs.length - 1]].map((atMs) => ({ atMs, shiftMs: shiftAt(atMs) }));
  return { anchors, withinMs, likeness: mean(found.map(({ likeness }) => likeness)) };
}

/** Undefined unless one shift, and no other, makes the two alike from end to end. */
export function* fitByChannel(own: Series, other: Series): Steps<ChannelFit | undefined> {
  if (own.tMs.length < 2 || other.tMs.length < 2) return undefined;
  if (lengthOf(own) <= lengthOf(other)) return yield* fitShorter(own, other);
  const fit = yield* fitShorter(other, own);
  return (
    fit && { ...fit, anchors: fit.anchors.map(({ atMs, shiftMs }) => ({ atMs: atMs + shiftMs, shiftMs: -shiftMs })) }
  );
}
