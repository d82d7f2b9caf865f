import { median } from 'es-toolkit';
import type { Range } from '../../channels/scale.ts';
import type { AlignedLap } from '../alignment.ts';
import { usualStep, valueAt, type Series } from '../series.ts';
import { around } from './apex.ts';
import type { Corner } from './corners.ts';
import { lastingGapOf, stationsOf, STRAY_STATIONS } from './lasting.ts';
import { isSeenThrough, timeThrough } from './pass.ts';

/** Racing lines differ in length by less. More in one corner is a detour; in most of them, GPS wandering. */
const LINES_DIFFER_M = 3;
const SLOWEST_MPS = 10;
/** Half of a normal scatter lies within this many standard deviations. */
export const MEDIAN_DEVIATIONS = 0.6745;
/** Of the error between two laps' positions, this share outlasts the matcher and the search for strays. */
const LASTING_SHARE = 0.4;
export const NEAR_STRAY_S = 1.5;
/** A receiver whose positions are a metre out has speeds about this far out. */
export const SPEED_ERROR_PER_M = 0.17;
const CHANCE_OF_ANY = 0.05;

export const middleValueOf = ({ y }: Series) => y.slice().sort()[y.length >> 1];

/** In so many tries, noise seldom reaches this many standard deviations even once. */
export const deviationsFor = (tries: number) => Math.sqrt(2 * Math.log(tries / CHANCE_OF_ANY));

/** What a metre of error at each end of a stretch does to the time through it. */
export const msPerMetre = (speed: Series, { from, to }: Range) =>
  Math.hypot(...[from, to].map((atM) => 1000 / Math.max(valueAt(speed, atM), SLOWEST_MPS)));

/** A lead or a lag that comes and goes, and is longer than this, was the receiver's doing. */
export const straysFromM = (errorM: number) => Math.max(4, 2.5 * errorM);

/** How much further a lap went through the corner than its rival, going by their speeds. */
function longerBy(lap: AlignedLap, rival: AlignedLap, { startM, endM }: Corner): number {
  const [own, other] = [lap, rival].map(({ odometer }) => valueAt(odometer, endM) - valueAt(odometer, startM));
  return own - other;
}

/** One standard deviation between two laps' positions: their stated doubt, or more if their speeds disagree with them. */
export function errorBetween(lap: AlignedLap, rival: AlignedLap): number {
  const furtherM = stationsOf(rival).map((atM) => valueAt(lap.odometer, atM) - valueAt(rival.odometer, atM));
  const changesM = Array.from(furtherM.subarray(STRAY_STATIONS), (metres, at) => Math.abs(metres - furtherM[at]));
  const statedM = Math.hypot(middleValueOf(lap.doubt), middleValueOf(rival.doubt));
  return Math.max(statedM, median(changesM) / MEDIAN_DEVIATIONS || 0);
}

/** The smallest differences between two laps that their GPS would not give by chance, in this many pairs of laps. */
export function resolutionOf(lap: AlignedLap, rival: AlignedLap, corners: Corner[], pairs = 1) {
  const both = [lap, rival];
  const periodS = Math.max(usualStep(lap.elapsed.y), usualStep(rival.elapsed.y)) / 1000;
  const seen = corners.filter((corner) => both.every((each) => isSeenThrough(each, corner)));
  const wanders = median(seen.map((corner) => Math.abs(longerBy(lap, rival, corner)))) > LINES_DIFFER_M;
  const errorM = errorBetween(lap, rival);
  const lasting = lastingGapOf(lap, rival);
  const doubtAt = (of: 'doubt' | 'speedDoubt', atM: number) =>
    Math.hypot(...both.map((each) => valueAt(each[of], atM)));
  const isDoubtful = (atM: number) =>
    both.some(({ doubtful }) => doubtful.some(({ from, to }) => from <= atM && atM <= to));

  /** In a way that the car's own sensors have not put right. */
  const hasStrayed = (atM: number) => lasting.passingM(around(rival.speed, atM, NEAR_STRAY_S)) >= straysFromM(errorM);

  function leastMs({ startM, endM }: Corner) {
    const edgeM = Math.max(errorM, doubtAt('doubt', startM), doubtAt('doubt', endM));
    const deviationMs = LASTING_SHARE * edgeM * msPerMetre(rival.speed, { from: startM, to: endM });
    return deviationsFor(corners.length * pairs) * deviationMs;
  }

  /** The part of the loss, or below zero the gain, that is beyond doubt. */
  function sureMs(corner: Corner) {
    const { startM, endM } = corner;
    const lostMs = lasting.lostMs(startM, endM);
    const byDistanceMs = (longerBy(lap, rival, corner) * timeThrough(rival, startM, endM)) / (endM - startM);
    // Where positions wander, speed must account for at least half of the time.
    return Math.abs(lostMs) >= leastMs(corner) && !(wanders && byDistanceMs / lostMs > 0.5) ? lostMs : 0;
  }

  return {
    leastMs,
    sureMs,
    lineM: wanders ? Infinity : LINES_DIFFER_M + 3 * errorM,
    placeM: (atM: number) =>
      hasStrayed(atM)
        ? Infinity
        : Math.max(3 * Math.max(errorM, doubtAt('doubt', atM)), 1.5 * periodS * valueAt(rival.speed, atM)),
    speedMps: (atM: number) =>
      isDoubtful(atM) || hasStrayed(atM)
        ? Infinity
        : 2.5 * Math.max(doubtAt('speedDoubt', atM), SPEED_ERROR_PER_M * errorM),
  };
}

export type Resolution = ReturnType<typeof resolutionOf>;
