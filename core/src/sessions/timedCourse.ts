import { groupBy, minBy } from 'es-toolkit';
import { z } from 'zod';
import { courseName, directionSchema } from '../tracks/direction.ts';
import { turnedRound } from '../tracks/draft.ts';
import { isSameWay, stepM } from '../tracks/geo.ts';
import { routeOf } from '../tracks/route.ts';
import { coursesOf, isUnlisted, type TimedTrack } from '../tracks/timedTrack.ts';
import { clockStartSchema, lineSchema, type Line, type Track } from '../tracks/track.ts';

/** A stored format: new fields need defaults. */
export const timedCourseSchema = z.object({
  /** As on its laps. */
  trackId: z.string(),
  direction: directionSchema,
  /** "Clockwise", or a point-to-point course's own. */
  name: z.string(),
  isUnlisted: z.boolean(),
  /** Facing the way that was driven. Absent without GPS. */
  start: lineSchema.optional(),
  finish: lineSchema.optional(),
  clockStart: clockStartSchema.optional(),
  lengthM: z.number().optional(),
  /** Each driver's fastest clean lap, penalties counted. */
  bests: z.array(
    z.object({ driverId: z.string().nullable(), timeMs: z.number(), isInTenths: z.literal(true).optional() }),
  ),
});

/** One way round one track, as a session timed it. It holds all that is needed to tell which times may be compared. */
export type TimedCourse = z.infer<typeof timedCourseSchema>;

type OnCourse = Pick<TimedCourse, 'trackId' | 'direction'>;
type LapResult = OnCourse & TimedCourse['bests'][number] & { isClean: boolean };

const SAME_LINE_M = 3;
const SAME_LENGTH = 0.08;
const ON_TRACK_M = 30;

export function timedCourseOf(timed: TimedTrack | null, { trackId, direction }: OnCourse): TimedCourse {
  const track = coursesOf(timed).find(({ id }) => id === trackId);
  const course = { trackId, direction, name: '', isUnlisted: isUnlisted(timed), bests: [] };
  if (!track) return course;
  return {
    ...course,
    name: courseName(track, direction),
    start: direction === 'forward' ? track.startFinish : turnedRound(track.startFinish),
    finish: track.finish,
    clockStart: track.clockStart,
    lengthM: track.lengthM ?? undefined,
  };
}

/** Those that have laps, in the order first driven. */
export function timedCoursesOf(timed: TimedTrack | null, laps: readonly LapResult[]): TimedCourse[] {
  return Object.values(groupBy(laps, ({ trackId, direction }) => `${trackId} ${direction}`)).map((onCourse) => {
    const clean = onCourse.filter(({ isClean }) => isClean);
    const bests = Object.values(groupBy(clean, ({ driverId }) => JSON.stringify(driverId)))
      .map((driven) => minBy(driven, ({ timeMs }) => timeMs)!)
      .map(({ driverId, timeMs, isInTenths }) => ({ driverId, timeMs, ...(isInTenths && { isInTenths }) }));
    return { ...timedCourseOf(timed, onCourse[0]), bests };
  });
}

/** By any driver. */
export const bestMsOn = ({ bests }: TimedCourse) => minBy(bests, ({ timeMs }) => timeMs)?.timeMs;

export const isSameLine = (one?: Line, other?: Line) =>
  one && other ? stepM(one, other) <= SAME_LINE_M : one === other;

const isSameLength = (oneM?: number, otherM?: number | null) =>
  !oneM || !otherM || Math.abs(oneM / otherM - 1) <= SAME_LENGTH;

/** Whether a time set on one stands against a time set on the other. */
export function isTimedAlike(one: TimedCourse, other: TimedCourse) {
  return (
    (one.trackId === other.trackId || (one.isUnlisted && other.isUnlisted)) &&
    isSameLine(one.start, other.start) &&
    isSameLine(one.finish, other.finish) &&
    isSameWay(one.start?.headingDeg ?? 0, other.start?.headingDeg ?? 0) &&
    one.clockStart === other.clockStart &&
    isSameLength(one.lengthM, other.lengthM)
  );
}

/** It seems to be this track, but with the clock started elsewhere or in another way. */
export function differsOnlyInStart({ start, clockStart, lengthM }: TimedCourse, track: Track) {
  if (!start || track.outline.length < 2 || !isSameLength(lengthM, track.lengthM)) return false;
  const isSameStart = isSameLine(start, track.startFinish) && clockStart === track.clockStart;
  return !isSameStart && routeOf(track.outline).nearest(start).awayM <= ON_TRACK_M;
}
