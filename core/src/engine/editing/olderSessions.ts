import { Cancelled } from '../../base/errors.ts';
import type { Stop } from '../../base/listeners.ts';
import type { Recorder } from '../../recording/recorder.ts';
import { TIMING_VERSION, type Session } from '../../sessions/session.ts';
import type { Storage } from '../../storage/storage.ts';
import { loadResults, summaryOf } from '../storedRecord.ts';
import type { Editor } from './editor.ts';

const listOlder = async (sessions: Storage['sessions']) =>
  (await sessions.list()).filter(({ timingVersion }) => timingVersion < TIMING_VERSION);

/** Gives the sessions that an earlier version timed, having first listed their courses if that version did not. */
export async function findOlderSessions({ database, documents, sessions, faults }: Storage): Promise<Session[]> {
  const older = await listOlder(sessions);
  try {
    const summaries = new Map<string, Partial<Session>>();
    for (const { id, courses, lapCount } of older) {
      if (lapCount > 0 && courses.length === 0) summaries.set(id, summaryOf(await loadResults({ documents }, id)));
    }
    await database.transaction(async (within) => {
      for (const [id, { courses, drivers }] of summaries) await sessions.update(id, { courses, drivers }, within);
    });
  } catch (error) {
    faults.in('listing older bests')(error);
  }
  return older;
}

interface Needs extends Pick<Storage, 'faults' | 'sessions'> {
  editor: Pick<Editor, 'measureAgain' | 'onCopiesTakenIn'>;
  recorder: Pick<Recorder, 'state'>;
}

/** Has the laps of each measured again in turn, and of any that arrive later. It stands aside for a recording. */
export function bringUpToDate(older: readonly Session[], { faults, sessions, editor, recorder }: Needs): Stop {
  const waiting = new Set<string>();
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

  function add(found: readonly Session[]) {
    for (const { id, status } of found) if (status === 'complete') waiting.add(id);
    follow();
  }

  add(older);
  const subscriptions = [
    recorder.state.subscribe(follow),
    editor.onCopiesTakenIn(() => void listOlder(sessions).then(add, faults.in('listing older sessions'))),
  ];
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    working?.abort();
  };
}
