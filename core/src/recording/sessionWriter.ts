import { asSent, blocksOf, type Sample } from '../channels/sample.ts';
import type { Documents } from '../database/documents.ts';
import { guessedSpells, sessionGaps, type Gap, type GuessedSpell } from '../sessions/gaps.ts';
import type { NewSession, SessionStore } from '../sessions/session.ts';

/** While the disk refuses, this much waits in memory. */
const MOST_WAITING_MS = 120_000;

interface Needs {
  sessions: SessionStore;
  documents: Documents;
  onOutcome(error?: unknown): void;
}

/** Puts one session on disk. Whatever a write fails to store waits for the next. */
export function createSessionWriter({ sessions, documents, onOutcome }: Needs, session: NewSession & { id: string }) {
  let exists = false;
  let waiting: Sample[] = [];
  const gaps: Gap[] = [];
  const guessed: { latest?: readonly GuessedSpell[]; stored?: readonly GuessedSpell[] } = {};
  let writing: Promise<void> | undefined;

  async function write() {
    exists ||= Boolean((await sessions.get(session.id)) ?? (await sessions.create(session)));
    // Ahead of the samples, so that no kill leaves them without their doubt.
    const { latest } = guessed;
    if (latest && latest !== guessed.stored) await documents.of(guessedSpells, session.id).replaceAll(latest);
    guessed.stored = latest;
    for (const block of blocksOf(waiting)) {
      await sessions.append(session.id, block);
      waiting = waiting.slice(block.tMs.length);
    }
    for (; gaps.length > 0; gaps.shift()) await documents.of(sessionGaps, session.id).put(gaps[0]);
  }

  function dropOldest() {
    const kept = waiting.findIndex(({ tMs }) => waiting[waiting.length - 1].tMs - tMs <= MOST_WAITING_MS);
    if (kept <= 0) return;
    const growing = gaps.find(({ cause, toMs }) => cause === 'storage' && toMs === waiting[0].tMs);
    if (growing) growing.toMs = waiting[kept].tMs;
    else gaps.push({ fromMs: waiting[0].tMs, toMs: waiting[kept].tMs, cause: 'storage' });
    waiting = waiting.slice(kept);
  }

  function flush() {
    return (writing ??= write()
      .then(
        () => onOutcome(),
        (error) => {
          dropOldest();
          onOutcome(error);
        },
      )
      .finally(() => (writing = undefined)));
  }

  return {
    add: (sample: Sample) => void waiting.push(asSent(sample)),
    markGap: (gap: Gap) => void gaps.push(gap),
    markGuessed(spells: readonly GuessedSpell[]) {
      guessed.latest = spells.filter(({ toMs }) => toMs > session.startMs);
    },
    isWriting: () => writing !== undefined,
    /** Starts a write unless one is under way. Never rejects. */
    flush,
    /** Tells whether everything added so far is now on disk. */
    async drain() {
      await writing;
      await flush();
      return exists && waiting.length === 0;
    },
  };
}

export type SessionWriter = ReturnType<typeof createSessionWriter>;
