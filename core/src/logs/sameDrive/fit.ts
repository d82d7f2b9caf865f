import { chunk, median, medianBy, sortBy } from 'es-toolkit';
import type { Steps } from '../../base/steps.ts';
import { distanceM } from '../../tracks/geo.ts';
import { UNKNOWN_PAUSE_MS } from '../limits.ts';
import { fitByChannel, type Anchor } from './fitByChannel.ts';
import { indexAt, valueAt, type Outline, type Series } from './outline.ts';

/** Of satellite times in common, a second or more apart. */
const LEAST_SHARED = 10;
const PER_ANCHOR = 15;
/** Two receivers in one car, where one is late by half a second. Another car is further off. */
const SAME_CAR_WITHIN_M = 30;
const SAME_CLOCK_WITHIN_MS = 100;
/** Files with the same channels come from one device, and then hold the same values. */
const LIKENESS_OF_ONE_DEVICE = 0.999;
/** A shift that changes by more between two anchors has leapt. */
const LEAP = { leastMs: 100, share: 1e-3 };

/** How a file lies against another, or against a session. */
export interface Fit {
  anchors: Anchor[];
  /** The channel that lined them up. Without one, satellite time did. */
  by?: { name: string; likeness: number };
  /** How far any stretch lies from the fit. */
  withinMs: number;
  /** Both hold one logger's samples, so that each only fills what the other lacks. */
  isSameLogger: boolean;
}

const hasSatelliteTime = ({ satellite, lat }: Outline) => satellite.tMs.length > 0 && lat.tMs.length > 0;
const placeAt = ({ lat, lon }: Outline, atMs: number) => ({ lat: valueAt(lat, atMs), lon: valueAt(lon, atMs) });
const hasUnknownPause = ({ gaps }: Outline) => gaps.some(({ fromMs, toMs }) => toMs - fromMs === UNKNOWN_PAUSE_MS);
export const signatureOf = ({ channels }: Outline) => channels.map(({ name }) => name).join();

/** Each moment whose satellite time the other has too. */
function sharedMoments(own: Series, other: Series): Anchor[] {
  const utcMs = other.tMs.map((atMs, index) => atMs + other.values[index]);
  const byUtc = [...utcMs.keys()].sort((one, next) => utcMs[one] - utcMs[next]);
  const sorted = byUtc.map((index) => utcMs[index]);
  return own.tMs.flatMap((atMs, index) => {
    const near = byUtc[indexAt(sorted, atMs + own.values[index])];
    const isShared = Math.abs(utcMs[near] - atMs - own.values[index]) <= 1500;
    return isShared ? { atMs, shiftMs: own.values[index] - other.values[near] } : [];
  });
}

function fitBySatellites(own: Outline, other: Outline, shared: Anchor[]) {
  const apartM = shared
    .map(({ atMs, shiftMs }) => distanceM(placeAt(own, atMs), placeAt(other, atMs + shiftMs)))
    .filter(Number.isFinite);
  // Two cars may stand side by side for most of the time.
  if (apartM.length < LEAST_SHARED || apartM.filter((m) => m > SAME_CAR_WITHIN_M).length > apartM.length / 10)
    return undefined;
  const groups = chunk(shared, PER_ANCHOR);
  const anchors = groups.map((group) => sortBy(group, ['shiftMs'])[group.length >> 1]);
  const missesMs = groups.map((group, index) =>
    medianBy(group, ({ shiftMs }) => Math.abs(shiftMs - anchors[index].shiftMs)),
  );
  return { anchors, withinMs: median(missesMs) };
}

/** One logger's own clock tells the shift to the millisecond. */
function byLoggersClock(own: Outline, other: Outline, anchors: Anchor[]) {
  const shiftAt = shifting(anchors, own);
  const both = own.interval.tMs.flatMap((atMs, index) => {
    const nearMs = shiftAt(atMs);
    const shiftMs = own.interval.values[index] - valueAt(other.interval, atMs + nearMs);
    return Number.isNaN(shiftMs) ? [] : { atMs, shiftMs, isNear: Math.abs(shiftMs - nearMs) <= SAME_CLOCK_WITHIN_MS };
  });
  const exact = both.filter(({ isNear }) => isNear).map(({ atMs, shiftMs }) => ({ atMs, shiftMs }));
  const names = new Set(other.channels.map(({ name }) => name));
  const sharesNames =
    2 * own.channels.filter(({ name }) => names.has(name)).length > Math.min(own.channels.length, names.size);
  return sharesNames && exact.length >= Math.max(LEAST_SHARED, 0.9 * both.length) ? exact : undefined;
}

function* roughFit(own: Outline, other: Outline): Steps<Omit<Fit, 'isSameLogger'> | undefined> {
  if (hasSatelliteTime(own) && hasSatelliteTime(other)) {
    const shared = sharedMoments(own.satellite, other.satellite);
    if (shared.length < LEAST_SHARED) return undefined;
    yield;
    const fit = fitBySatellites(own, other, shared);
    if (fit) return fit;
  }
  if (hasUnknownPause(own) || hasUnknownPause(other)) return undefined;
  const least = signatureOf(own) === signatureOf(other) ? LIKENESS_OF_ONE_DEVICE : 0;
  for (const [key, series] of own.compared) {
    const theirs = other.compared.get(key);
    const fit = theirs && (yield* fitByChannel(series, theirs));
    if (fit && fit.likeness >= least)
      return { anchors: fit.anchors, withinMs: fit.withinMs, by: { name: series.name, likeness: fit.likeness } };
  }
  return undefined;
}

/** Undefined unless the two are surely of one drive. */
export function* findFit(own: Outline, other: Outline): Steps<Fit | undefined> {
  const fit = yield* roughFit(own, other);
  if (!fit) return undefined;
  yield;
  const exact = byLoggersClock(own, other, fit.anchors);
  return exact ? { ...fit, anchors: exact, withinMs: 0, isSameLogger: true } : { ...fit, isSameLogger: false };
}

/** The shift at any moment, in whole milliseconds. It glides between anchors, and leaps where the file has a gap. */
export function shifting(anchors: readonly Anchor[], { gaps }: Pick<Outline, 'gaps'>) {
  const timesMs = anchors.map(({ atMs }) => atMs);
  return (atMs: number) => {
    const index = indexAt(timesMs, atMs);
    const [from, to] = [anchors[index - 1], anchors[index]];
    if (!from || atMs >= to.atMs) return Math.round(to.shiftMs);
    const [changeMs, forMs] = [to.shiftMs - from.shiftMs, to.atMs - from.atMs];
    if (Math.abs(changeMs) <= LEAP.leastMs + LEAP.share * forMs)
      return Math.round(from.shiftMs + (changeMs * (atMs - from.atMs)) / forMs);
    const gap = gaps.find(({ fromMs, toMs }) => toMs > from.atMs && fromMs < to.atMs);
    return Math.round((atMs > (gap?.fromMs ?? from.atMs + forMs / 2) ? to : from).shiftMs);
  };
}
