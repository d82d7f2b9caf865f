import { UserError } from '@rtd/core/base/errors';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { isStanding } from '@rtd/core/timing/fix';
import { readFixes } from '@rtd/core/timing/gpsLog';
import { loadTiming } from '@rtd/core/timing/saveTiming';
import { BLANK_DRAFT, type TrackDraft } from '@rtd/core/tracks/draft';
import type { LatLon } from '@rtd/core/tracks/geo';
import { isBareTrack, type Track } from '@rtd/core/tracks/track';
import type { Routes } from '../../shell/routes';

export interface Subject {
  draft: TrackDraft;
  /** Where the car went, to place lines on. */
  path: LatLon[];
}

/** Enough of a long race to show every part of the track. */
const MOST_PATH_MS = 45 * 60_000;
const MOST_LAPS = 6;

export async function loadSubject(cockpit: Cockpit, { sessionId, trackId }: Routes['TrackEditor']): Promise<Subject> {
  const live = cockpit.timing.state.get();
  const stored = sessionId ? await loadTiming(cockpit.documents, sessionId) : undefined;
  const timed = stored ? stored.timedTrack?.track : live.track;
  const source = (await cockpit.timing.tracks.list()).find(({ id }) => id === (trackId ?? timed?.id));
  if (source && source.id !== timed?.id) return { draft: source, path: [] };

  const session = await cockpit.sessions.get(sessionId ?? live.sessionId ?? '');
  if (sessionId && !session) throw new UserError('That session is no longer here.');
  const laps = (stored ?? live).laps.slice(0, MOST_LAPS + 1);
  const toMs = laps.at(MOST_LAPS)?.startMs ?? session?.endMs ?? 0;
  const trail = session
    ? (await readFixes(cockpit.sessions, session.id, { fromMs: toMs - MOST_PATH_MS, toMs })).trail()
    : [];
  const path = trail.filter((fix, index) => !isStanding(fix) || (trail[index + 1] && !isStanding(trail[index + 1])));
  return { draft: timed && trackId !== 'new' ? draftOf(timed) : BLANK_DRAFT, path };
}

/** Keeps the shape that the laps supplied, but not the automatic sectors, which are no lines of the user's. */
const draftOf = ({ hasAutoSectors, ...timed }: Track): TrackDraft => ({
  ...timed,
  name: isBareTrack(timed) ? '' : timed.name,
  sectors: hasAutoSectors ? [] : timed.sectors,
});
