import type { Job } from '../base/errors.ts';
import { createListeners } from '../base/listeners.ts';
import type { Feed } from '../recording/feed.ts';
import type { Recorder, RunningSession } from '../recording/recorder.ts';
import { stepM, type LatLon } from '../tracks/geo.ts';
import { isAtVenue, openTrackLibrary, ownTracks } from '../tracks/library.ts';
import type { Track } from '../tracks/track.ts';
import { createTrackHandover, type HandoverNeeds } from '../tracks/trackHandover.ts';
import type { Fix } from './fix.ts';
import { createFixReader } from './gpsLog.ts';
import { createLapEditor } from './lapEditor.ts';
import { createLiveSession, type LiveSession } from './liveSession.ts';
import {
  conePenaltyPreference,
  driverPreference,
  pinnedLapPreference,
  referenceScopePreference,
} from './preferences.ts';
import { loadTiming } from './saveTiming.ts';
import { sessionMarks, type TimedTrack } from './stored.ts';
import { DETECTED_WITHIN_M, surveyAt } from './survey.ts';
import { createTimingBoard, type BoardNeeds } from './timingBoard.ts';
import { createTrackFinder } from './trackFinder.ts';
import type { TimedSession } from './wholeSession.ts';

export interface TimingPorts {
  /** Where the phone is. Null unless the user has allowed it; it never asks. */
  locate?(): Promise<LatLon | null>;
}

type Needs = TimingPorts & BoardNeeds & HandoverNeeds & { feed: Feed; recorder: Recorder };

const LOCATE_EVERY_MS = 30_000;
const SETTINGS = [conePenaltyPreference, driverPreference, pinnedLapPreference, referenceScopePreference];

/** Finds the track and times the session being recorded. */
export async function createLiveTiming(needs: Needs) {
  const { clock, faults, feed, recorder, sessions, documents, preferences, locate } = needs;
  const tracks = openTrackLibrary(documents);
  const finder = createTrackFinder({ ...needs, tracks });
  const shown: { session?: LiveSession; expectedTrack: TimedTrack | null } = { expectedTrack: null };
  const board = createTimingBoard(needs, shown);
  const sessionWith = (id: string) => (shown.session?.id === id ? shown.session : undefined);
  const { retimeStored, ...editor } = createLapEditor({ ...needs, tracks }, { sessionWith, refresh: board.refresh });
  const handover = createTrackHandover(needs, board.state.get);
  const fixes = createListeners<Fix>(faults.in('handling a fix'));
  const betweenSessions = createFixReader();
  const onFault = faults.in('finding the track');

  function open(running: RunningSession, stored?: TimedSession) {
    const session = (shown.session = createLiveSession({ ...needs, options: finder.options }, running, stored));
    session.judge({ conePenaltyMs: 1000 * preferences.get(conePenaltyPreference) });
    return session;
  }

  function putAway() {
    shown.session = undefined;
    board.refresh();
  }

  /** A chosen track may be far away and never driven: only one that was driven or detected can be left. */
  function isAtAnotherTrack(place: LatLon) {
    const { track, trackSource, laps } = board.state.get();
    const hasLeft = track && (laps.length > 0 || trackSource === 'detected') && !isAtVenue(track, place);
    return (
      hasLeft && finder.options.get().candidates.some((other) => stepM(other.startFinish, place) <= DETECTED_WITHIN_M)
    );
  }

  function moveTo(place: LatLon) {
    finder.moveTo(place)?.then(() => moveTo(finder.place()!), onFault);
    if (!shown.session || !isAtAnotherTrack(place)) return;
    void recorder.end('otherTrack');
    putAway();
  }

  async function askPhone() {
    const place = feed.state.get().gps === 'none' && (await locate?.());
    if (place && feed.state.get().gps === 'none' && !shown.session?.isRunning) moveTo(place);
  }

  /** With null, detection takes over again. The session on show is timed again, unless it ended somewhere else. */
  async function chooseTrack(track: Track | null, job?: Job) {
    const place = shown.session?.engine().latestFix;
    if (!shown.session?.isRunning && track && place && !isAtVenue(track, place)) shown.session = undefined;
    const { chosen = null } = finder.options.get();
    await finder.choose(track);
    await shown.session?.retime(job).catch(async (error) => {
      await finder.choose(chosen);
      throw error;
    });
    board.refresh();
    handover.userChangedTrack();
  }

  finder.options.subscribe((options) => {
    shown.expectedTrack = surveyAt(finder.place(), options);
    if (shown.session?.isRunning) shown.session.consider(options);
    board.refresh();
  });
  recorder.onSession((event) => {
    const { driver } = board.state.get();
    if (event.type === 'started') {
      event.leadIn.forEach(open(event.session).take);
      if (driver) editor.setDriverFrom(event.session.id, event.session.startMs, driver).catch(faults.in('saving laps'));
    } else if (shown.session) {
      preferences.set(driverPreference, driver).catch(faults.in('saving laps'));
      shown.session.isRunning = false;
    }
    board.refresh();
    board.goStale();
  });
  feed.onSample((sample) => {
    const session = shown.session?.isRunning ? shown.session : undefined;
    const fix = (session ?? betweenSessions).take(sample);
    if (session) board.follow(session, sample.tMs, feed.state.get().gps === '3d');
    if (!fix) return;
    fixes.emit(fix);
    moveTo(fix);
  });
  feed.state.subscribe(({ isFresh }) => isFresh || board.goStale());
  preferences.onChange((key) => {
    if (!SETTINGS.some((setting) => setting.key === key)) return;
    shown.session?.judge({ conePenaltyMs: 1000 * preferences.get(conePenaltyPreference) });
    board.refresh();
  });
  sessions.onChange(async (id) => {
    if (!sessionWith(id)) board.forgetEarlierSessions();
    else if (!shown.session?.isRunning && !(await sessions.get(id)) && sessionWith(id)) putAway();
  });
  documents.onChange(({ collection }) => collection === ownTracks.name && finder.look().catch(onFault));

  const interrupted = recorder.state.get().session;
  if (interrupted) {
    const stored = await loadTiming(documents, interrupted.id);
    const session = open(interrupted, stored);
    session.judge({ marks: await documents.of(sessionMarks, interrupted.id).all() });
    const isThere = stored.timedTrack && stored.laps.length > 0;
    const looking = (isThere && finder.moveTo(stored.timedTrack!.track.startFinish)) || finder.look();
    looking.then(session.resume).then(board.refresh, faults.in('resuming the laps'));
  } else finder.look().then(askPhone).catch(onFault);
  board.refresh();
  board.goStale();
  const stopAsking = clock.every(LOCATE_EVERY_MS, () => askPhone().catch(onFault));

  return {
    ...editor,
    state: board.state,
    /** A lap has just been completed, and `state` holds it. Re-timing changes `state` without this. */
    onLap: board.onLap,
    /** Each cleaned fix, after it has been timed. */
    onFix: fixes.subscribe,
    tracks,
    /** Where the car, or else the phone, was last. */
    place: finder.place,
    /** The path driven lately, for a track that has no outline yet. */
    trail: () => shown.session?.engine().fixes.trail() ?? [],
    chooseTrack,

    /** Times any session again on this track, or with null on the one detected. */
    retime(sessionId: string, track: Track | null, job?: Job) {
      if (sessionWith(sessionId)?.isRunning) return chooseTrack(track, job);
      if (sessionWith(sessionId)) putAway();
      return retimeStored(sessionId, track, job);
    },

    /** Who is in the car from now on. */
    async setDriver(driver: string | null) {
      if (shown.session?.isRunning) await editor.setDriverFrom(shown.session.id, feed.nowMs(), driver);
      await preferences.set(driverPreference, driver);
      await editor.rememberName(driver);
    },

    stop() {
      stopAsking();
      return shown.session?.saved();
    },
  };
}

export type LiveTiming = Awaited<ReturnType<typeof createLiveTiming>>;
