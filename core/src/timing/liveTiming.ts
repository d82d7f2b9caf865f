import type { Job } from '../base/errors.ts';
import { createListeners } from '../base/listeners.ts';
import { createTrackHandover, type HandoverNeeds } from '../logger/trackHandover.ts';
import type { Recorder, RunningSession } from '../recording/recorder.ts';
import type { Feed } from '../sources/feed.ts';
import { isAtVenue, openTrackLibrary, ownTracks } from '../tracks/library.ts';
import type { Track } from '../tracks/track.ts';
import type { Fix } from './fixes/fix.ts';
import { createFixReader } from './fixes/fixReader.ts';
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
import { surveyAt } from './survey/survey.ts';
import type { TimedSession } from './survey/wholeDrive.ts';
import { createTimingBoard, type BoardNeeds } from './timingBoard.ts';
import { createTrackFinder } from './trackFinder.ts';
import { followWhereabouts, type Locate } from './whereabouts.ts';

export interface TimingPorts {
  locate?: Locate;
}

type Needs = TimingPorts & BoardNeeds & HandoverNeeds & { feed: Feed; recorder: Recorder };

const SETTINGS = [conePenaltyPreference, driverPreference, pinnedLapPreference, referenceScopePreference];

/** Finds the track and times the session being recorded. */
export async function createLiveTiming(needs: Needs) {
  const { faults, feed, recorder, sessions, documents, preferences } = needs;
  const tracks = openTrackLibrary(documents);
  const finder = createTrackFinder({ ...needs, tracks });
  const shown: { session?: LiveSession; expectedTrack: TimedTrack | null } = { expectedTrack: null };
  const board = createTimingBoard(needs, shown);
  const sessionWith = (id: string) => (shown.session?.id === id ? shown.session : undefined);
  const { retimeStored, ...editor } = createLapEditor({ ...needs, tracks }, { sessionWith, refresh: board.refresh });
  const handover = createTrackHandover(needs, board.state.get);
  const fixes = createListeners<Fix>(faults.in('handling a fix'));
  const betweenSessions = createFixReader();
  const whereabouts = followWhereabouts({ ...needs, finder, state: board.state, onOtherTrack });
  const lookAgain = () => finder.look().catch(faults.in('finding the track'));

  function open(running: RunningSession, stored?: TimedSession) {
    const session = (shown.session = createLiveSession({ ...needs, options: finder.options }, running, stored));
    session.judge({ conePenaltyMs: 1000 * preferences.get(conePenaltyPreference) });
    return session;
  }

  function putAway() {
    shown.session = undefined;
    board.refresh();
  }

  function onOtherTrack() {
    void recorder.end('otherTrack');
    putAway();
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
    whereabouts.moveTo(fix);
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
  documents.onChange(({ collection }) => collection === ownTracks.name && lookAgain());

  const interrupted = recorder.state.get().session;
  if (interrupted) {
    const stored = await loadTiming(documents, interrupted.id);
    const session = open(interrupted, stored);
    session.judge({ marks: await documents.of(sessionMarks, interrupted.id).all() });
    const lappedAt = stored.laps.length > 0 && stored.timedTrack?.track.startFinish;
    const looking = (lappedAt && finder.moveTo(lappedAt)) || finder.look();
    looking.then(session.resume).then(board.refresh, faults.in('resuming the laps'));
  } else void lookAgain();
  board.refresh();
  board.goStale();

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
      whereabouts.stop();
      return shown.session?.saved();
    },
  };
}

export type LiveTiming = Awaited<ReturnType<typeof createLiveTiming>>;
