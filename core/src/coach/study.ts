import { median, minBy, range } from 'es-toolkit';
import { alignLap, elapsedAt, readDrivenLap, type AlignedLap } from '../analysis/alignment.ts';
import { layoutOf, lineOfLap, shapingLap, type Comparison } from '../analysis/comparison.ts';
import { around } from '../analysis/debrief/apex.ts';
import { cornersOn, type Corner, type CornerMap } from '../analysis/debrief/corners.ts';
import { levelled, stationsOf } from '../analysis/debrief/lasting.ts';
import { reachesOf, type Reach } from '../analysis/debrief/links.ts';
import { isSeenThrough, passesOf, timeThrough, type CornerPass } from '../analysis/debrief/pass.ts';
import { readPedals, type Pedals } from '../analysis/debrief/pedals.ts';
import {
  errorBetween,
  middleValueOf,
  NEAR_STRAY_S,
  SPEED_ERROR_PER_M,
  straysFromM,
} from '../analysis/debrief/resolution.ts';
import { cut, highestOf, usualStep, valueAt, type Series } from '../analysis/series.ts';
import type { SessionLap } from '../analysis/stretch.ts';
import { UserError } from '../base/errors.ts';
import { giveWay, inSteps, type Pacing } from '../base/giveWay.ts';
import { mapInSteps, type Steps } from '../base/steps.ts';
import type { Range } from '../channels/scale.ts';
import type { SampleReader } from '../sessions/session.ts';

const STATIONS_PER_STEP = 25;
/** Giving up one corner for the next looks like a small stray. Those are left in, since other laps outvote a false one. */
const GROSS_STRAY = 2;

export interface StudiedLap {
  lap: SessionLap;
  /** Milliseconds behind the usual lap, against metres along the reference, with whatever came and went taken out. */
  behind: Series;
  odometer: Series;
  /** One for each corner, and none where the lap was not seen. What was read during a stray is NaN. */
  passes: (CornerPass | undefined)[];
}

/** One standard deviation of what is measured on one lap. */
export interface Errors {
  placeM: number;
  speedMps: number;
  /** Between fixes. */
  periodS: number;
}

/** Groups of laps, all measured at the same places. */
export interface Study {
  /** The best lap of the first group. */
  reference: AlignedLap;
  cornerMap: CornerMap;
  corners: Corner[];
  reaches: Reach[];
  /** The first group's median at each place. */
  usualSpeed: Series;
  usualElapsed: Series;
  errors: Errors;
  hasBrakePedal: boolean;
  groups: StudiedLap[][];
}

export interface StudyNeeds {
  reader: SampleReader;
  /** Their best gives the corners, unless those are in `cornerMaps`. */
  sessionLaps?: readonly SessionLap[];
  cornerMaps?: readonly CornerMap[];
  pacing?: Pacing;
}

interface ReadLap {
  aligned: AlignedLap;
  pedals: Pedals;
  errorM: number;
}

export const lostThrough = ({ behind }: StudiedLap, { from, to }: Range) => valueAt(behind, to) - valueAt(behind, from);

/** The first group has at least one lap. Throws a UserError where another is not of its layout. */
export async function studyLaps(needs: StudyNeeds, ...groups: SessionLap[][]): Promise<Study> {
  const { reader, sessionLaps = [], cornerMaps, pacing } = needs;
  const best = await readDrivenLap(
    reader,
    minBy(groups[0], ({ timeMs }) => timeMs)!,
    pacing,
  );
  if (best.fixes.length === 0)
    throw new UserError('These laps have no GPS positions, so their corners cannot be found.');
  const reference = await inSteps(alignLap(best, best), pacing);
  const read = new Map<SessionLap, ReadLap>();
  for (const [done, lap] of groups.flat().entries()) {
    const driven = await readDrivenLap(reader, lap, pacing);
    if (driven.fixes.length === 0) continue;
    const aligned = await inSteps(alignLap(driven, best), pacing);
    const pedals = await readPedals(reader, aligned);
    if (pacing) await giveWay(pacing, done / groups.flat().length);
    // Fixes are most of a lap's memory, and have done their work.
    read.set(lap, { aligned: { ...aligned, fixes: [] }, pedals, errorM: errorBetween(aligned, reference) });
  }
  const { cornerMap, circuitCorners } = await layoutOf(
    await shapingLap(reader, best, [best], sessionLaps, pacing),
    cornerMaps,
    pacing,
  );
  const readGroups = groups.map((laps) => laps.flatMap((lap) => read.get(lap) ?? []));
  const usual = await inSteps(usualLapOf(readGroups[0], reference), pacing);
  const corners = cornersOn({ ...reference, speed: usual.usualSpeed }, cornerMap, circuitCorners);
  const frame = {
    ...{ reference, cornerMap, corners, ...usual },
    reaches: reachesOf(corners, usual.usualSpeed),
    errors: errorsOf([...read.values()]),
    hasBrakePedal: readGroups.every((laps) => 2 * laps.filter(({ pedals }) => pedals.brake).length >= laps.length),
  };
  const measuring = mapInSteps(readGroups, (laps) => mapInSteps(laps, (lap) => measure(lap, frame)));
  return { ...frame, groups: await inSteps(measuring, pacing) };
}

/** Some of a study's laps side by side, on its own metres and with its own corners. */
export async function compareInStudy(
  reader: SampleReader,
  study: Study,
  laps: SessionLap[],
  pacing?: Pacing,
): Promise<Comparison> {
  const { reference, corners, cornerMap } = study;
  const driven = await Promise.all(laps.map((lap) => readDrivenLap(reader, lap, pacing)));
  const aligned = await inSteps(
    mapInSteps(driven, (lap) => alignLap(lap, reference)),
    pacing,
  );
  return { stretches: laps, aligned, corners, cornerMap, lines: driven.map(lineOfLap) };
}

function* usualLapOf(laps: ReadLap[], reference: AlignedLap): Steps<Pick<Study, 'usualSpeed' | 'usualElapsed'>> {
  const x = stationsOf(reference);
  const [mps, elapsedMs] = range(2).map(() => new Float64Array(x.length));
  for (let at = 0; at < x.length; at++) {
    if (at % STATIONS_PER_STEP === 0) yield;
    mps[at] = median(laps.map(({ aligned }) => valueAt(aligned.speed, x[at])));
    if (at > 0)
      elapsedMs[at] = elapsedMs[at - 1] + median(laps.map(({ aligned }) => timeThrough(aligned, x[at - 1], x[at])));
  }
  return { usualSpeed: { x, y: mps }, usualElapsed: { x, y: elapsedMs } };
}

function errorsOf(laps: ReadLap[]): Errors {
  const placeM = median(laps.map(({ errorM }) => errorM)) / Math.SQRT2;
  const statedMps = median(laps.map(({ aligned }) => middleValueOf(aligned.speedDoubt)));
  return {
    placeM,
    speedMps: Math.max(statedMps, SPEED_ERROR_PER_M * placeM),
    periodS: Math.max(...laps.map(({ aligned }) => usualStep(aligned.elapsed.y))) / 1000,
  };
}

function* measure({ aligned, pedals }: ReadLap, study: Omit<Study, 'groups'>): Steps<StudiedLap> {
  const { corners, usualSpeed, usualElapsed, errors, hasBrakePedal } = study;
  const { x } = usualElapsed;
  yield;
  const shownMs = x.map((atM, at) => elapsedAt(aligned, atM) - usualElapsed.y[at]);
  const lowMs = levelled(levelled(shownMs, 1), -1);
  yield;
  const behindMs = levelled(levelled(shownMs, -1), 1).map((highMs, at) => (lowMs[at] + highMs) / 2);
  yield;
  const passingM = { x, y: shownMs.map((ms, at) => (Math.abs(ms - behindMs[at]) * usualSpeed.y[at]) / 1000) };
  const strayM = GROSS_STRAY * straysFromM(Math.SQRT2 * errors.placeM);
  const unlessStrayed = (atM: number, reading = atM) =>
    highestOf(cut(passingM, around(usualSpeed, atM, NEAR_STRAY_S))).y < strayM ? reading : NaN;
  const passes = passesOf(aligned, { ...pedals, brake: hasBrakePedal ? (pedals.brake ?? []) : undefined }, corners);
  return {
    lap: aligned.lap,
    behind: { x, y: behindMs },
    odometer: aligned.odometer,
    passes: passes.map((pass, at) => {
      const corner = corners[at];
      if (!isSeenThrough(aligned, corner)) return undefined;
      return {
        ...pass,
        arrivalMps: unlessStrayed(corner.startM, pass.arrivalMps),
        brakeM: unlessStrayed(pass.brakeM),
        wayInMps: unlessStrayed(corner.wayInM, pass.wayInMps),
        apexMps: unlessStrayed(pass.apexM, pass.apexMps),
        fullThrottleM: unlessStrayed(pass.fullThrottleM),
        exitMps: unlessStrayed(corner.exitM, pass.exitMps),
        drivenM: unlessStrayed(corner.startM, unlessStrayed(corner.endM, pass.drivenM)),
      };
    }),
  };
}
