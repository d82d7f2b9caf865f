import { UserError } from '@rtd/core/base/errors';
import { inSteps } from '@rtd/core/base/giveWay';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { dateOf } from '@rtd/core/sessions/dating';
import { isStanding } from '@rtd/core/timing/fixes/fix';
import { readFixes } from '@rtd/core/timing/fixes/fixReader';
import { loadTiming } from '@rtd/core/timing/laps/stored';
import { findCourse } from '@rtd/core/timing/survey/findCourse';
import { BLANK_DRAFT, type TrackDraft } from '@rtd/core/tracks/draft';
import { stepM, type LatLon } from '@rtd/core/tracks/geo';
import { isBareTrack, type Track } from '@rtd/core/tracks/track';
import { dropWhile } from 'es-toolkit';
import type { Routes } from '../../navigation/routes';

export interface Subject {
  draft: TrackDraft;
  /** Where the car went, to place lines on. */
  path: LatLon[];
  /** When that was. */
  utcMs: number | null;
}

/** Enough of a long race to show every part of the track. */
const MOST_PATH_MS = 45 * 60_000;
const MOST_LAPS = 6;
/** The road to the site would shrink a course to a dot. */
const ARRIVED_WITHIN_M = 300;

export async function loadSubject(cockpit: Cockpit, { sessionId, trackId }: Routes['TrackEditor']): Promise<Subject> {
  const live = cockpit.timing.state.get();
  const stored = sessionId ? await loadTiming(cockpit.documents, sessionId) : undefined;
  const timed = stored ? stored.timedTrack?.track : live.track;
  const source = (await cockpit.tracks.list()).find(({ id }) => id === (trackId ?? timed?.id));
  if (source && source.id !== timed?.id) return { draft: source, path: [], utcMs: cockpit.clock.utcMs() };

  if (!sessionId) await cockpit.recorder.flush();
  const session = await cockpit.sessions.get(sessionId ?? live.sessionId ?? '');
  if (sessionId && !session) throw new UserError('That session is no longer here.');
  const laps = (stored ?? live).laps.slice(0, MOST_LAPS + 1);
  const toMs = laps.at(MOST_LAPS)?.startMs ?? session?.endMs ?? 0;
  const fixes = session && (await readFixes(cockpit.sessions, session.id, { fromMs: toMs - MOST_PATH_MS, toMs }));
  const pacing = { clock: cockpit.clock };
  const trail = fixes ? await inSteps(fixes.trail(), pacing) : [];
  const path = trail.filter((fix, index) => !isStanding(fix) || (trail[index + 1] && !isStanding(trail[index + 1])));
  const utcMs = session ? dateOf(session) : cockpit.clock.utcMs();
  const draft = timed && trackId !== 'new' ? draftOf(timed) : BLANK_DRAFT;
  const foundBy = stored?.timedTrack?.source;
  // Cones are often laid out beside a known circuit, which is then detected but never lapped.
  const isUntimed =
    draft === BLANK_DRAFT || (laps.length === 0 && (foundBy === 'detected' || foundBy === 'recognised'));
  const course = isUntimed && (await inSteps(findCourse(trail), pacing));
  if (!course) return { draft, path, utcMs };
  const onSite = dropWhile(path, (fix) => stepM(fix, course.startFinish) > ARRIVED_WITHIN_M);
  return { draft: { ...BLANK_DRAFT, ...course }, path: onSite, utcMs };
}

/** Keeps the shape that the laps supplied, but not the automatic sectors, which are no lines of the user's. */
const draftOf = ({ hasAutoSectors, ...timed }: Track): TrackDraft => ({
  ...timed,
  name: isBareTrack(timed) ? '' : timed.name,
  sectors: hasAutoSectors ? [] : timed.sectors,
});
