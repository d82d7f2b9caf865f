import { pause, type Clock } from '../base/clock.ts';
import { asSent, blocksOf, type Sample } from '../channels/sample.ts';
import type { Documents } from '../database/documents.ts';
import { guessedSpells, sessionGaps, type Gap, type GuessedSpell } from '../sessions/gaps.ts';
import type { NewSession, SessionStore } from '../sessions/session.ts';

/** While the disk refuses, this much waits in memory. */
const MOST_WAITING_MS = 120_000;
export const RETRY_MS = 2000;

interface Needs {
  clock: Clock;
  sessions: SessionStore;
  documents: Documents;
  onOutcome(error?: unknown): void;
}

/** Puts one session on disk. Whatever a write fails to store waits for the next. */
export function createSessionWriter(needs: Needs, session: NewSession & { id: string }) {
  const { clock, sessions, documents, onOutcome } = needs;
  let phase: 'open' | 'ended' | 'closed' = 'open';
  let exists = false;
  let waiting: Sample[] = [];
  /** A frame can be late for its own source and yet ahead of the feed. It is held until the feed has passed it. */
  const ahead: Sample[] = [];
  let addedMs = -Infinity;
  /** Nothing can be put before this any more. */
  let givenMs = -Infinity;
  let mostWaitingMs = MOST_WAITING_MS;
  const gaps: Gap[] = [];
  const guessed: { latest?: readonly GuessedSpell[]; stored?: readonly GuessedSpell[] } = {};
  let writing: Promise<void> | undefined;

  async function write(untilMs: number) {
    const isLast = phase === 'ended';
    const isDeleted = isLast && exists && !(await sessions.get(session.id));
    if (isDeleted) phase = 'closed';
    if (phase === 'closed') return;
    exists ||= Boolean((await sessions.get(session.id)) ?? (await sessions.create(session)));
    // Ahead of the samples, so that no kill leaves them without their doubt.
    const { latest } = guessed;
    if (latest && latest !== guessed.stored) await documents.of(guessedSpells, session.id).replaceAll(latest);
    guessed.stored = latest;
    const due = waiting.filter(({ tMs }) => tMs <= untilMs);
    givenMs = Math.max(givenMs, due.at(-1)?.tMs ?? -Infinity);
    for (const block of blocksOf(due)) {
      await sessions.append(session.id, block);
      waiting = waiting.slice(block.tMs.length);
    }
    for (; gaps.length > 0; gaps.shift()) await documents.of(sessionGaps, session.id).put(gaps[0]);
    if (!isLast) return;
    await sessions.update(session.id, { status: 'complete' });
    phase = 'closed';
  }

  function keepLast(keptMs: number) {
    const kept = waiting.findIndex(({ tMs }) => waiting[waiting.length - 1].tMs - tMs <= keptMs);
    if (kept <= 0) return;
    const growing = gaps.find(({ cause, toMs }) => cause === 'storage' && toMs === waiting[0].tMs);
    if (growing) growing.toMs = waiting[kept].tMs;
    else gaps.push({ fromMs: waiting[0].tMs, toMs: waiting[kept].tMs, cause: 'storage' });
    waiting = waiting.slice(kept);
  }

  function onFailure(error: unknown) {
    keepLast(mostWaitingMs);
    if (mostWaitingMs === 0 && !exists) phase = 'closed';
    onOutcome(error);
  }

  function flush(untilMs = Infinity) {
    return (writing ??= write(untilMs)
      .then(() => onOutcome(), onFailure)
      .finally(() => (writing = undefined)));
  }

  async function drain() {
    await writing;
    await flush();
  }

  async function keepTrying() {
    while (phase === 'ended') await pause(clock, RETRY_MS).then(drain);
  }

  return {
    add(sample: Sample) {
      if (givenMs === -Infinity) givenMs = sample.tMs;
      addedMs = sample.tMs;
      while (ahead[0]?.tMs <= addedMs) waiting.push(ahead.shift()!);
      waiting.push(asSent(sample));
    },
    insert(sample: Sample) {
      if (givenMs === -Infinity || sample.tMs < givenMs) return;
      const among = sample.tMs > addedMs ? ahead : waiting;
      among.splice(among.findLastIndex(({ tMs }) => tMs <= sample.tMs) + 1, 0, sample);
    },
    markGap: (gap: Gap) => void gaps.push(gap),
    markGuessed(spells: readonly GuessedSpell[]) {
      guessed.latest = spells.filter(({ toMs }) => toMs > session.startMs);
    },
    isWriting: () => writing !== undefined,
    /** Starts a write of the samples up to that moment, unless one is under way. Never rejects. */
    flush,
    /** Resolves once the store has been offered everything added so far. */
    drain,
    /** Marks the session as complete. If the disk refuses, it resolves all the same, and goes on trying. */
    async end() {
      phase = 'ended';
      waiting.push(...ahead.splice(0));
      await drain();
      void keepTrying();
    },
    /** From now on, samples that the disk refuses become a gap at once. */
    keepNothingWaiting: () => void (mostWaitingMs = 0),
  };
}

export type SessionWriter = ReturnType<typeof createSessionWriter>;
