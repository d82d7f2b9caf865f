import { Cancelled } from '../../base/errors.ts';
import type { Stop } from '../../base/listeners.ts';
import type { Recorder } from '../../recording/recorder.ts';
import { TIMING_VERSION, type Session } from '../../sessions/session.ts';
import type { Storage } from '../../storage/storage.ts';
import { loadTiming } from '../../timing/laps/stored.ts';
import { summaryOf } from '../storedRecord.ts';
import type { Editor } from './editor.ts';

/** Gives the sessions that an earlier version timed, having first listed their courses if that version did not. */
export async function findOlderSessions({ database, documents, sessions, faults }: Storage): Promise<Session[]> {
  const older = (await sessions.list()).filter(
    ({ timingVersion, lapCount }) => timingVersion < TIMING_VERSION && lapCount > 0,
  );
  try {
    const summaries = new Map<string, Partial<Session>>();
    for (const { id, courses } of older) {
      if (courses.length === 0) summaries.set(id, summaryOf(await loadTiming(documents, id)));
    }
    await database.transaction(async (within) => {
      for (const [id, { courses }] of summaries) await sessions.update(id, { courses }, within);
    });
  } catch (error) {
    faults.in('listing older bests')(error);
  }
  return older;
}

interface Needs extends Pick<Storage, 'faults'> {
  editor: Pick<Editor, 'measureAgain'>;
  recorder: Pick<Recorder, 'state'>;
}

/** Has the laps of each measured again in turn. It stands aside whenever a session is being recorded. */
export function bringUpToDate(older: readonly Session[], { faults, editor, recorder }: Needs): Stop {
  const waiting = new Set(older.filter(({ status }) => status === 'complete').map(({ id }) => id));
  let working: AbortController | undefined;

  async function work(signal: AbortSignal) {
    for (const id of waiting) {
      try {
        await editor.measureAgain(id, { signal });
      } catch (error) {
        if (error instanceof Cancelled) return;
        faults.in('timing an older session')(error);
      }
      waiting.delete(id);
    }
  }

  function follow() {
    working?.abort();
    working = recorder.state.get().session ? undefined : new AbortController();
    if (working) void work(working.signal);
  }

  follow();
  const unsubscribe = recorder.state.subscribe(follow);
  return () => {
    unsubscribe();
    working?.abort();
  };
}
