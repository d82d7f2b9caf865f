import { compact, minBy, pick } from 'es-toolkit';
import type { Driver } from '../garage/drivers.ts';
import type { SessionStart } from '../sessions/session.ts';
import { timedCourseOf } from '../sessions/timedCourse.ts';
import { coursesOf, type TimedTrack } from '../tracks/timedTrack.ts';
import type { Track } from '../tracks/track.ts';
import { scoredMs, type Lap, type OnCourse } from './laps/lap.ts';
import type { TimedSession } from './laps/stored.ts';
import type { History } from './reference/history.ts';
import { bestLapFor, foundIn, type ReferenceSearch } from './reference/storedReference.ts';
import { sectorsOf, type OpenLap } from './timer/openLap.ts';

export type LapUnderWay = Pick<Lap, 'number' | 'startMs' | 'trackId' | 'direction'> & {
  /** The sectors completed so far. */
  sectorMs: number[];
};

/** The lap that the delta is measured against. */
export type ReferenceInfo = Pick<
  Lap,
  'number' | 'startMs' | 'endMs' | 'timeMs' | 'sectorMs' | 'driver' | 'isInTenths'
> & {
  sessionId: string;
  utcMs: number | null;
  isPinned: boolean;
};

/** A new best is the reference by the time that it is announced. `against` is the one that it was driven against. */
export type FinishedLap = { lap: Lap; against: ReferenceInfo | null };

export interface TimingState {
  /** Whose laps these are. They stay after the session ends, until the next begins. */
  sessionId: string | null;
  track: Track | null;
  trackSource: TimedTrack['source'] | null;
  laps: readonly Lap[];
  currentLap: LapUnderWay | null;
  /** Standing at the start of a point-to-point course. */
  isArmed: boolean;
  driver: string | null;
  driverId: string | null;
  reference: ReferenceInfo | null;
}

interface Drive extends TimedSession {
  session?: SessionStart;
  openLap?: OpenLap;
  isArmed?: boolean;
  driver: Driver | null;
}

/** Without a history, the reference is the driver's best of this drive. */
export function timingStateOf(drive: Drive, history?: History): TimingState {
  const { session, timedTrack, laps, openLap, isArmed = false, driver } = drive;
  const usualCourse: OnCourse = { trackId: timedTrack?.track.id ?? '', direction: 'forward' };
  const course = pick(openLap?.course ?? laps.at(-1) ?? usualCourse, ['trackId', 'direction']);
  const currentLap = openLap && {
    ...course,
    number: laps.length + 1,
    startMs: Math.round(openLap.start.tMs),
    sectorMs: sectorsOf(openLap.splitsMs),
  };
  return {
    sessionId: session?.id ?? null,
    track: coursesOf(timedTrack).find(({ id }) => id === course.trackId) ?? null,
    trackSource: timedTrack?.source ?? null,
    laps,
    currentLap: currentLap ?? null,
    isArmed,
    driver: driver?.name ?? null,
    driverId: driver?.id ?? null,
    reference:
      timedTrack &&
      referenceFor({ course: timedCourseOf(timedTrack, course), driverId: driver?.id ?? null }, drive, history),
  };
}

/** A pinned lap, or else the driver's best on this course. */
function referenceFor(search: ReferenceSearch, { session, laps }: Drive, history?: History): ReferenceInfo | null {
  const earlier = history?.earlierLaps(search, session?.id);
  const own = bestLapFor(search, laps);
  const bests = compact([session && own && foundIn(session, own), earlier?.best]);
  const found = earlier?.pinned ?? minBy(bests, ({ lap }) => scoredMs(lap));
  if (!found) return null;
  return {
    ...pick(found.lap, ['number', 'startMs', 'endMs', 'timeMs', 'sectorMs', 'driver', 'isInTenths']),
    ...pick(found, ['sessionId', 'utcMs']),
    isPinned: found === earlier?.pinned,
  };
}
