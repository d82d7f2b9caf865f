import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import { newId } from '../base/ids.ts';
import { createListeners, type Subscribe } from '../base/listeners.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { Sample } from '../channels/sample.ts';
import type { Documents } from '../database/documents.ts';
import type { Preferences } from '../database/preferences.ts';
import { todaysConditions } from '../sessions/conditions.ts';
import type { Gap } from '../sessions/gaps.ts';
import type { Session, SessionStart, SessionStore } from '../sessions/session.ts';
import type { Feed } from '../sources/feed.ts';
import { keptOpenPreference, restEndsMs } from './rest.ts';
import { createSessionWriter, RETRY_MS, type SessionWriter } from './sessionWriter.ts';

const LEAD_IN_MS = 10_000;
/** Also the most that a kill can lose, besides what waits for a late source. */
const WRITE_EVERY_MS = 400;

export interface RecorderState {
  /** Already set when the other parts are created, if the app was killed in mid-session. */
  session: SessionStart | null;
  /** The disk refuses writes. Recording resumes by itself. */
  isBlocked: boolean;
}

export type SessionEvent =
  /** `leadIn` is the first seconds of the session, which the feed has already handed out. */
  | { type: 'started'; session: SessionStart; leadIn: readonly Sample[]; isByHand?: true }
  | { type: 'ended'; session: SessionStart };

export interface Recorder {
  state: Watched<RecorderState>;
  onSession: Subscribe<SessionEvent>;
  /** Every sample of the feed. It may start a session, so the parts that follow sessions take the sample after this. */
  take(sample: Sample): void;
  /** One that belongs before the latest. Writing waits for these. */
  takeLate(sample: Sample): void;
  /** Just before the sample that ends the gap. */
  markGap(gap: Gap): void;
  /** Writes what is waiting, and ends a session that has rested for long enough. */
  tick(nowMs: number): void;
  begin(): void;
  /** After an end by hand, nothing starts by itself until the car has parked. */
  end(reason?: 'byHand' | 'rest' | 'otherTrack' | 'otherCar' | 'otherConditions'): Promise<void>;
  /** The running session will not end for rest before this moment on the session clock. Null lifts that. */
  keepUntil(untilMs: number | null): Promise<void>;
  /** Resolves once the store has been given every sample so far. */
  flush(): Promise<unknown>;
  /** Leaves the session open, to be taken up at the next start. */
  stop(): Promise<unknown>;
}

interface Needs {
  clock: Clock;
  faults: Faults;
  feed: Pick<Feed, 'state' | 'markMs' | 'mayStepBack' | 'guessed' | 'settledMs'>;
  sessions: SessionStore;
  documents: Documents;
  preferences: Preferences;
}

export function createRecorder(needs: Needs, interrupted?: Session): Recorder {
  const { clock, faults, feed, preferences } = needs;
  const state = watched<RecorderState>({ session: null, isBlocked: false });
  const events = createListeners<SessionEvent>(faults.in('changing session'));
  let writer: SessionWriter | undefined;
  /** Of the sessions that have ended, only the last may hold samples in memory. */
  let lastEnded: SessionWriter | undefined;
  let leadIn: Sample[] = [];
  let activeMs = interrupted?.endMs ?? 0;
  let interruptedAtMs = interrupted?.endMs;
  let writtenMs = -Infinity;
  let waitsForRest = false;

  function onOutcome(error?: unknown) {
    if (error) faults.in('recording')(error);
    state.patch({ isBlocked: Boolean(error) });
  }

  function open({ id, startMs, startedUtcMs }: SessionStart) {
    const session = { id, startMs, startedUtcMs };
    const details = { carId: preferences.carId.get(), conditions: todaysConditions(needs) };
    writer = createSessionWriter(
      { ...needs, onOutcome },
      { ...session, ...details, source: 'live', status: 'recording' },
    );
    leadIn.forEach(writer.add);
    writer.markGuessed(feed.guessed.get());
    void writer.flush();
    state.patch({ session });
    return session;
  }

  function begin(nowMs: number, isByHand?: true) {
    if (writer) return;
    leadIn = leadIn.filter(({ tMs }) => nowMs - tMs <= LEAD_IN_MS);
    const startMs = leadIn[0]?.tMs ?? nowMs;
    activeMs = nowMs;
    const session = open({ id: newId(), startMs, startedUtcMs: clock.utcMs() - (nowMs - startMs) });
    events.emit({ type: 'started', session, leadIn, isByHand });
    leadIn = [];
  }

  async function end(reason = 'byHand') {
    if (reason === 'otherCar') [leadIn, waitsForRest] = [[], false];
    const [ending, { session }] = [writer, state.get()];
    if (!ending || !session) return;
    writer = interruptedAtMs = undefined;
    waitsForRest = reason === 'byHand';
    state.patch({ session: null });
    events.emit({ type: 'ended', session });
    lastEnded?.keepNothingWaiting();
    lastEnded = ending;
    await ending.end();
  }

  function endIfRested(nowMs: number) {
    const { session } = state.get();
    if (session && nowMs > restEndsMs(preferences, session.id, activeMs)) void end('rest');
  }

  function beginByHand() {
    const nowMs = feed.markMs();
    endIfRested(nowMs);
    begin(nowMs, true);
  }

  // Samples drive this as well as ticks, since a phone may stop timers in the background.
  function writeIfDue() {
    if (!writer || writer.isWriting()) return;
    if (clock.monotonicMs() - writtenMs < (state.get().isBlocked ? RETRY_MS : WRITE_EVERY_MS)) return;
    writtenMs = clock.monotonicMs();
    void writer.flush(feed.settledMs());
  }

  function tick(nowMs: number) {
    if (!feed.mayStepBack()) endIfRested(nowMs);
    writeIfDue();
  }

  function take(sample: Sample) {
    endIfRested(sample.tMs);
    const { isMoving, isLogging } = feed.state.get();
    const isActive = isMoving || isLogging;
    if (!isActive) waitsForRest = false;
    else if (!waitsForRest) begin((activeMs = sample.tMs));

    if (writer) {
      if (interruptedAtMs !== undefined)
        writer.markGap({ fromMs: interruptedAtMs, toMs: sample.tMs, cause: 'appRestart' });
      interruptedAtMs = undefined;
      writer.add(sample);
      writeIfDue();
    } else {
      leadIn.push(sample);
      while (sample.tMs - leadIn[0].tMs > LEAD_IN_MS) leadIn.shift();
    }
  }

  function markGap(gap: Gap) {
    endIfRested(gap.toMs);
    writer?.markGap(gap);
  }

  if (interrupted) open(interrupted);
  feed.guessed.subscribe((spells) => writer?.markGuessed(spells));

  function keepUntil(untilMs: number | null) {
    const { session } = state.get();
    return preferences.set(keptOpenPreference, session && untilMs !== null ? { sessionId: session.id, untilMs } : null);
  }

  const flush = async () => writer?.drain();
  return {
    state,
    onSession: events.subscribe,
    take,
    takeLate: (sample) => writer?.insert(sample),
    markGap,
    tick,
    begin: beginByHand,
    end,
    keepUntil,
    flush,
    stop: flush,
  };
}
