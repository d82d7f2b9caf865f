import type { Clock } from '../../base/clock.ts';
import { entering } from '../../database/entry.ts';
import type { Settings } from '../../database/preferences.ts';
import { namingDriverAt } from '../../engine/editing/corrections.ts';
import type { Editor } from '../../engine/editing/editor.ts';
import { settingClock, type Crew } from '../../engine/live/crew.ts';
import { fuelDips } from '../../race/events.ts';
import type { Recorder } from '../../recording/recorder.ts';
import type { SessionStart, SessionStore } from '../../sessions/session.ts';
import type { Feed } from '../../sources/feed.ts';
import { earlyWordPreference, type EarlyWord } from '../wire/earlyWord.ts';

export interface EarlyWordNeeds {
  clock: Clock;
  preferences: Settings & { carId: { get(): string } };
  feed: Pick<Feed, 'nowMs'>;
  recorder: Pick<Recorder, 'state' | 'begin'>;
  sessions: Pick<SessionStore, 'list'>;
  editor: Pick<Editor, 'correct'>;
  race: Pick<Crew, 'setDriver'>;
}

/** A fuel level that no session has claimed in this long says nothing of the next. */
const LEVEL_STANDS_MS = 24 * 3_600_000;

/** Moves the crew's early word into a session, each part at its own moment. `serverUtcMs` is the server's present date. */
export async function takeEarlyWord(needs: EarlyWordNeeds, serverUtcMs: number) {
  const { clock, preferences, feed, recorder, sessions, editor, race } = needs;
  const word = preferences.get(earlyWordPreference);
  const [nowMs, phoneAheadMs] = [feed.nowMs(), clock.utcMs() - serverUtcMs];

  /** As a suggestion, so that whatever the crew has said since stands. */
  async function clear(part: keyof EarlyWord) {
    const held = preferences.get(earlyWordPreference);
    if (held[part]?.utcMs === word[part]?.utcMs)
      await preferences.suggest(earlyWordPreference, { ...held, [part]: null });
  }

  async function moveInto({ id, startMs }: SessionStart, momentOf: (utcMs: number) => number) {
    const within = (utcMs: number) => Math.max(startMs, momentOf(utcMs));
    const { seat, fuel, clock: started } = word;
    if (seat) await editor.correct(id, namingDriverAt(within(seat.utcMs), seat.driver));
    if (fuel) await editor.correct(id, () => [entering(fuelDips, { atMs: within(fuel.utcMs), litres: fuel.litres })]);
    if (started) {
      const greenMs = momentOf(started.utcMs);
      await editor.correct(id, settingClock({ startMs: greenMs, endMs: greenMs + started.lengthMs }));
    }
    for (const part of ['seat', 'fuel', 'clock'] as const) await clear(part);
  }

  /** The car may have had no signal from before the start until after its session ended. */
  async function endedSessionOf({ utcMs, lengthMs }: NonNullable<EarlyWord['clock']>) {
    const middleUtcMs = utcMs + phoneAheadMs + lengthMs / 2;
    return (await sessions.list()).find(
      ({ source, status, carId, startedUtcMs, startMs, endMs }) =>
        source === 'live' &&
        status !== 'recording' &&
        carId === preferences.carId.get() &&
        startedUtcMs <= middleUtcMs &&
        middleUtcMs <= startedUtcMs + endMs - startMs,
    );
  }

  if (word.clock) {
    const [ended, flagUtcMs] = [await endedSessionOf(word.clock), word.clock.utcMs + word.clock.lengthMs];
    if (ended) return moveInto(ended, (utcMs) => Math.round(ended.startMs + utcMs + phoneAheadMs - ended.startedUtcMs));
    const sinceStartMs = nowMs - (recorder.state.get().session?.startMs ?? nowMs);
    if (flagUtcMs <= serverUtcMs - sinceStartMs) return clear('clock');
    recorder.begin();
  }
  if (word.fuel && serverUtcMs - word.fuel.utcMs > LEVEL_STANDS_MS && !word.clock) return clear('fuel');
  const { session } = recorder.state.get();
  if (session) return moveInto(session, (utcMs) => Math.round(nowMs + utcMs - serverUtcMs));
  if (!word.seat) return;
  await race.setDriver(word.seat.driver?.name ?? null);
  await clear('seat');
}
