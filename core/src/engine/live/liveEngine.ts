import { compact, difference } from 'es-toolkit';
import type { Job } from '../../base/errors.ts';
import { createListeners } from '../../base/listeners.ts';
import { atOnce } from '../../base/steps.ts';
import type { Sample } from '../../channels/sample.ts';
import { entering } from '../../database/entry.ts';
import { seatedDriver, seatedDriverPreference } from '../../garage/drivers.ts';
import { enteringRules, followingRules, todaysRules } from '../../race/sessionRules.ts';
import { learnedLanes, type LearnedLane } from '../../race/tracker/pitLane.ts';
import type { Recorder, SessionEvent } from '../../recording/recorder.ts';
import { wetPreference } from '../../sessions/conditions.ts';
import { DETAILS_KIND } from '../../sessions/details.ts';
import type { SessionStart } from '../../sessions/session.ts';
import type { Feed } from '../../sources/feed.ts';
import type { Storage } from '../../storage/storage.ts';
import { NO_PREDICTION } from '../../timing/delta/predictor.ts';
import { chosenTrack, driverChanges } from '../../timing/laps/edits.ts';
import { pinnedLapPreference, referenceScopePreference } from '../../timing/preferences.ts';
import { createHistory } from '../../timing/reference/history.ts';
import type { FinishedLap } from '../../timing/timingState.ts';
import { isAtVenue, ownTracks } from '../../tracks/library.ts';
import type { Track } from '../../tracks/track.ts';
import { choosingTrack } from '../editing/corrections.ts';
import type { SessionRecord } from '../results.ts';
import { sessionEntriesOf } from '../sessionEntries.ts';
import { loadRecord } from '../storedRecord.ts';
import { openLiveSession, type LiveSession } from './liveSession.ts';
import { createLiveState } from './liveState.ts';
import { createTrackFinder } from './trackFinder.ts';
import { followWhereabouts, type Locate } from './whereabouts.ts';

interface Needs {
  storage: Storage;
  feed: Pick<Feed, 'state' | 'nowMs' | 'markMs' | 'guessed'>;
  recorder: Pick<Recorder, 'state' | 'flush' | 'end'>;
  locate?: Locate;
}

const CHOOSE_THE_REFERENCE = [pinnedLapPreference.key, referenceScopePreference.key, wetPreference.key];
const SAVE_AGAIN_AFTER_MS = 5000;
/** A quarter of an hour at 10 Hz. */
const MOST_TRAILED_FIXES = 9000;

/** Finds the track, and runs the engine on the session being recorded. */
export async function createLiveEngine({ storage, feed, recorder, locate }: Needs) {
  const { clock, faults, documents, entries, preferences, sessions } = storage;
  const history = createHistory(storage);
  const finder = createTrackFinder(storage);
  const shown = createLiveState({ preferences, history, finder });
  const finishedLaps = createListeners<FinishedLap>(faults.in('announcing a lap'));
  const trackChoices = createListeners(faults.in('following a choice of track'));
  const sessionNeeds = { storage, history, feed, recorder, onChange: keepUp, onPause: carryOnSoon };
  let lanes: readonly LearnedLane[] = await documents.of(learnedLanes).all();
  let live: LiveSession | undefined;
  let lastSave: { record?: SessionRecord; atMs: number } = { atMs: 0 };
  let willCarryOn = false;
  const running = () => (live?.isRunning() ? live : undefined);
  const lookAgain = () => void finder.look().catch(faults.in('finding the track'));

  /** Shows and stores whatever has changed. */
  function keepUp() {
    shown.show(live);
    if (!live) return;
    const [record, learned] = [live.engine().record(), live.engine().lanes()];
    if (record !== lastSave.record || (live.isUnsaved() && feed.nowMs() - lastSave.atMs > SAVE_AGAIN_AFTER_MS)) {
      lastSave = { record, atMs: feed.nowMs() };
      live.save().catch(faults.in('saving laps and stops'));
    }
    if (learned !== lanes) {
      documents
        .of(learnedLanes)
        .put(...difference(learned, lanes))
        .catch(faults.in('saving a pit lane'));
      lanes = learned;
    }
  }

  function open(session: SessionStart, leadIn: readonly Sample[]) {
    const [around, driver] = [finder.options.get(), seatedDriver(preferences)];
    live = openLiveSession(sessionNeeds, { session, around, lanes, entries: sessionEntriesOf([]) });
    live.enter(
      compact([
        ...enteringRules(0, todaysRules(preferences)),
        driver && entering(driverChanges, { atMs: session.startMs, driver }),
        around.chosen && entering(chosenTrack, around.chosen),
      ]),
    );
    leadIn.forEach(live.take);
  }

  function close(ending: LiveSession) {
    ending.finish();
    const driver = ending.engine().record().results.changes.at(-1)?.driver;
    preferences.set(seatedDriverPreference, driver?.id ?? null).catch(faults.in('saving the driver'));
  }

  async function resume(session: SessionStart) {
    const record = await loadRecord(storage, session.id);
    const past = { results: record.stored, untilMs: (await sessions.get(session.id))?.endMs ?? session.startMs };
    live = openLiveSession(sessionNeeds, {
      session,
      around: finder.options.get(),
      lanes,
      entries: record.entries,
      past,
    });
    followRules();
    // A track that was chosen and never lapped may be far away.
    const { timedTrack, laps } = past.results;
    const wasAt = (laps.length > 0 || timedTrack?.source !== 'chosen') && timedTrack?.track.startFinish;
    const looking = (wasAt && finder.moveTo(wasAt)) || finder.look();
    looking.then(live.resume).catch(faults.in('resuming the laps'));
  }

  function followRules() {
    const session = running();
    session?.enter(followingRules(session.engine().record().entries.rules, preferences, feed.markMs));
  }

  async function followLanes() {
    lanes = await documents.of(learnedLanes).all();
    live?.engine().setLanes(lanes);
  }

  async function followSession(id: string) {
    const ended = live?.session.id === id && !live.isRunning() ? live : undefined;
    if (live?.session.id !== id) history.forgetEarlierLaps();
    else if (ended && !(await sessions.get(id)) && live === ended) putAway();
    // The next session is timed as the ones before it were.
    if (!running()) lookAgain();
  }

  function putAway() {
    live = undefined;
    keepUp();
  }

  /** With null, detection takes over again. The session on show is timed again, unless it ended somewhere else. */
  async function chooseTrack(track: Track | null, job?: Job) {
    const place = live?.engine().latestFix();
    if (!running() && track && place && !isAtVenue(track, place)) putAway();
    const before = finder.options.get().chosen ?? null;
    await finder.choose(track);
    try {
      const chosen = track ? await storage.tracks.withOutline(track) : undefined;
      await live?.correct(choosingTrack(chosen), { ...job, of: 'everything' });
    } catch (error) {
      await finder.choose(before);
      throw error;
    }
    trackChoices.emit();
  }

  function advance(work: (session: LiveSession) => void) {
    const before = shown.timing.get();
    const session = running();
    if (session) work(session);
    keepUp();
    const { laps } = shown.timing.get();
    if (laps.length > before.laps.length) finishedLaps.emit({ lap: laps[laps.length - 1], against: before.reference });
  }

  function take(sample: Sample) {
    advance((session) => session.take(sample));
    whereabouts.take(sample, running()?.engine());
  }

  function carryOnSoon() {
    if (willCarryOn) return;
    willCarryOn = true;
    new Promise<void>(clock.inNextTurn)
      .then(() => {
        willCarryOn = false;
        advance((session) => session.engine().work());
      })
      .catch(faults.in('finding the track'));
  }

  const interrupted = recorder.state.get().session;
  if (interrupted) await resume(interrupted);
  else lookAgain();
  keepUp();

  const whereabouts = followWhereabouts({
    ...{ clock, faults, feed, recorder, locate, finder },
    state: shown.timing,
    onOtherTrack() {
      void recorder.end('otherTrack');
      putAway();
    },
  });
  const subscriptions = [
    whereabouts.stop,
    history.version.subscribe(keepUp),
    finder.options.subscribe((around) => {
      live?.consider(around).catch(faults.in('finding the track'));
      keepUp();
    }),
    preferences.carId.subscribe(() => {
      putAway();
      history.forgetEarlierLaps();
    }),
    preferences.onChange((key) => {
      if (CHOOSE_THE_REFERENCE.includes(key)) history.forgetEarlierLaps();
      followRules();
      keepUp();
    }),
    sessions.onChange((id) => void followSession(id).catch(faults.in('following a session'))),
    entries.onChange(({ kind }) => kind === ownTracks.name && lookAgain()),
    entries.onChange(({ kind }) => kind === DETAILS_KIND && history.forgetEarlierLaps()),
    documents.onChange(
      ({ collection }) => collection === learnedLanes.name && followLanes().catch(faults.in('reading pit lanes')),
    ),
  ];

  return {
    timing: {
      state: shown.timing,
      /** Since the lap under way began. */
      drivenM: () => running()?.engine().drivenM() ?? NaN,
      prediction: () => running()?.engine().prediction() ?? NO_PREDICTION,
      /** A lap has just been completed, and `state` holds it. Re-timing changes `state` without this. */
      onLap: finishedLaps.subscribe,
      /** Where the car, or else the phone, was last. */
      place: finder.place,
      /** The path driven lately, for a track that has no outline yet. */
      trail() {
        const fixes = live?.engine().fixes;
        return fixes ? atOnce(fixes.trail(Math.max(0, fixes.length - MOST_TRAILED_FIXES))) : [];
      },
      chooseTrack,
      onTrackChosen: trackChoices.subscribe,
    },
    raceFacts: shown.raceFacts,
    running,
    onDash: (sessionId: string) => (live?.session.id === sessionId ? live : undefined),

    take,
    tick(nowMs: number) {
      running()?.engine().tick(nowMs);
      keepUp();
    },
    onSession(event: SessionEvent) {
      if (event.type === 'started') open(event.session, event.leadIn);
      else if (live) close(live);
      keepUp();
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await live?.save().catch(faults.in('saving laps and stops'));
    },
  };
}

export type LiveEngine = Awaited<ReturnType<typeof createLiveEngine>>;
