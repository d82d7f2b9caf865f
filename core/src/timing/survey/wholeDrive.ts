import { minBy, pick, sumBy, without } from 'es-toolkit';
import { z } from 'zod';
import { awaitFreshTurn, inSteps, type Pacing } from '../../base/giveWay.ts';
import { mapInSteps, type Steps } from '../../base/steps.ts';
import { defineCollection } from '../../database/documents.ts';
import { bearingDeg, stepM, type LatLon } from '../../tracks/geo.ts';
import { coursesOf, type TimedTrack } from '../../tracks/timedTrack.ts';
import {
  bareTrack,
  isBareTrack,
  lineSchema,
  MOST_SPLITS,
  type Line,
  type Lines,
  type Track,
} from '../../tracks/track.ts';
import type { Fix } from '../fixes/fix.ts';
import type { FixLog } from '../fixes/fixLog.ts';
import type { MeasuredLap } from '../laps/lap.ts';
import { fitTrack, withClockStart } from './fitTrack.ts';
import type { MeasuredLaps } from './lapFinder.ts';
import { survey, surveyAt, type TrackOptions } from './survey.ts';

const timingHintsSchema = z.object({
  startFinish: lineSchema.optional().catch(undefined),
  finish: lineSchema.optional().catch(undefined),
  /** Every line that it timed at, which may include those two. */
  traps: lineSchema.array().optional().catch(undefined),
  /** Its complete laps, on the session clock. */
  laps: z.object({ startMs: z.number(), endMs: z.number() }).array().optional().catch(undefined),
  /** Every moment at which it says the line was crossed. */
  crossingsMs: z.number().array().optional().catch(undefined),
});

/** What an imported file says of its own timing. */
export type TimingHints = z.infer<typeof timingHintsSchema>;

/** Per session: one item, or none. */
export const sessionHints = defineCollection('timingHints', timingHintsSchema, () => 'hints');

interface Options {
  tracksAround(places: readonly LatLon[]): Promise<TrackOptions>;
  hints?: TimingHints;
  /** Overrides detection. */
  chosen?: Track;
}

/** A long session is surveyed a stretch at a time. One holds two whole laps of the longest circuit. */
const STRETCH_M = 80_000;
/** A file that was cut at a line has its first fix no later than this. */
const FIRST_FIX_WITHIN_MS = 500;
const SAME_LINE_M = 30;

/**
 * Settles the track of a finished drive: the library's where the path matches a listed one, else the line of earlier
 * sessions on that path, else the file's own line, else the loop that the path closes. Without GPS, the file's own laps stand.
 */
export async function surveyWholeDrive(
  fixes: FixLog,
  { tracksAround, hints = {}, chosen }: Options,
  pacing: Pacing,
): Promise<MeasuredLaps> {
  const stated = statedLines(fixes, hints);
  const given = {
    chosen,
    stated: stated && { ...bareTrack('file', stated), sectors: splitsAmong(hints.traps, stated) },
  };
  let best = { timedTrack: surveyAt(undefined, { ...given, candidates: [] }), timedM: -1 };
  let first = 0;
  do {
    const trail = await inSteps(fixes.trail(first, STRETCH_M), pacing);
    await awaitFreshTurn(pacing);
    const found = await inSteps(surveyStretch(trail, { ...(await tracksAround(trail)), ...given }), pacing);
    if (found && found.timedM > best.timedM) best = found;
    first = fixes.indexAfter(trail.at(-1)?.tMs ?? Infinity) - 1;
  } while (best.timedM <= STRETCH_M / 2 && first < fixes.length - 1);
  return { timedTrack: best.timedTrack, laps: hasPath(fixes) ? [] : statedLaps(hints) };
}

function* surveyStretch(
  trail: Fix[],
  options: TrackOptions,
): Steps<{ timedTrack: TimedTrack; timedM: number } | undefined> {
  const found = yield* survey(trail, options);
  if (!found) return undefined;
  const { timedM } = yield* fitTrack(found.track, trail);
  // Cones are moved, so an earlier session's track that was never lapped says nothing of this one.
  if (found.source === 'recognised' && timedM === 0) return yield* surveyStretch(trail, { ...options, unlisted: [] });
  return { timedTrack: yield* atVenue(found, trail, options.candidates), timedM };
}

/** For timing a drive again on the same lines. An earlier version left a course's way of starting unsettled. */
export function* keepingTrack({ timedTrack, laps }: MeasuredLaps, fixes: FixLog): Steps<MeasuredLaps> {
  const courses = coursesOf(timedTrack);
  const [track, ...otherCourses] = yield* mapInSteps(courses, function* (course): Steps<Track> {
    if (!course.finish || course.clockStart) return course;
    if (timedTrack?.source === 'file') return { ...course, clockStart: 'beam' };
    return yield* withClockStart(course, yield* fixes.trail(), without(courses, course));
  });
  return { timedTrack: timedTrack && { ...timedTrack, track, otherCourses }, laps: hasPath(fixes) ? [] : laps };
}

const hasPath = (fixes: FixLog) => fixes.length > 0 && fixes.at(fixes.length - 1).odometerM > 0;

/** A line that is not the library's does not change where the car was. */
function* atVenue(timed: TimedTrack, trail: Fix[], candidates: readonly Track[]): Steps<TimedTrack> {
  if (!isBareTrack(timed.track) || candidates.length === 0) return timed;
  const detected = yield* survey(trail, { candidates });
  const layout = detected?.source === 'detected' ? detected.track : undefined;
  const venue = layout ?? surveyAt(timed.track.startFinish, { candidates })?.track;
  if (!venue) return timed;
  const known = { id: venue.id, name: venue.name, ...(layout && pick(layout, ['layout', 'pitEntry', 'pitExit'])) };
  return { ...timed, track: { ...timed.track, ...known } };
}

function statedLines(
  fixes: FixLog,
  { startFinish, finish, laps = [], crossingsMs = [] }: TimingHints,
): Lines | undefined {
  if (startFinish) return { startFinish, ...(finish && { finish, clockStart: 'beam' }) };
  const [start, end] = [laps.map(({ startMs }) => startMs), laps.map(({ endMs }) => endMs)].map((moments) =>
    usualPlace(fixes, moments),
  );
  const isChain = laps.some((lap, index) => index > 0 && Math.abs(lap.startMs - laps[index - 1].endMs) < 2000);
  if (start && end && !isChain && stepM(start, end) > SAME_LINE_M)
    return { startFinish: start, finish: end, clockStart: 'beam' };
  const line = usualPlace(fixes, crossingsMs) ?? end;
  return line && { startFinish: line };
}

function splitsAmong(traps: Line[] = [], { startFinish, finish = startFinish }: Lines) {
  const isSplit = (trap: Line) => [startFinish, finish].every((line) => stepM(trap, line) > SAME_LINE_M);
  return traps.filter(isSplit).slice(0, MOST_SPLITS);
}

/** Where the car was at the most typical of these moments. */
function usualPlace(fixes: FixLog, momentsMs: number[]): Line | undefined {
  const lines = momentsMs.slice(0, 50).flatMap((startMs) => {
    const onward = fixes.ofLap({ startMs, endMs: startMs + 5000 });
    const further = onward.find((fix) => stepM(onward[0], fix) >= 5);
    const wasSeen = further && onward[0].follows !== 'gap' && onward[0].tMs - startMs <= FIRST_FIX_WITHIN_MS;
    return wasSeen ? [{ lat: onward[0].lat, lon: onward[0].lon, headingDeg: bearingDeg(onward[0], further) }] : [];
  });
  return minBy(lines, (line) => sumBy(lines, (other) => stepM(line, other)));
}

const statedLaps = ({ laps = [] }: TimingHints): MeasuredLap[] =>
  laps.map(({ startMs, endMs }, index) => ({
    number: index + 1,
    startMs,
    endMs,
    halfwayMs: Math.round((startMs + endMs) / 2),
    timeMs: Math.round(endMs - startMs),
    sectorMs: [],
    trackId: '',
    direction: 'forward',
    distanceM: 0,
    hasGap: false,
    didNotFinish: false,
  }));
