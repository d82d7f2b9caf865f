import { sortBy, sumBy, union } from 'es-toolkit';
import { pause, type Clock } from '../../base/clock.ts';
import { throwIfCancelled, UserError } from '../../base/errors.ts';
import type { Faults } from '../../base/faults.ts';
import { MB } from '../../base/files.ts';
import { giveWay } from '../../base/giveWay.ts';
import { watched } from '../../base/watched.ts';
import type { Database } from '../../database/database.ts';
import { createDocuments } from '../../database/documents.ts';
import { DEVICE, GARAGE } from '../../database/entries.ts';
import { sessionFrom } from '../../sessions/store/mending.ts';
import { insertSession } from '../../sessions/store/sessionRows.ts';
import { listDatabases, removeDatabases, type Disk } from '../disk.ts';
import { PAGE_BYTES } from '../migrate.ts';
import { plainError, problemOf, StorageError, type StorageProblem } from '../problems.ts';
import type { Storage } from '../storage.ts';
import { copySome, settleSession } from './copySamples.ts';
import { findChunks, type FoundChunk } from './foundChunks.ts';
import { describeLosses, PLACEHOLDER_JSON, rescueOutcomes, type Loss, type Outcome } from './outcome.ts';

export const RETRY_AFTER_MS = 10_000;
/** Where not everything will fit, this much is left for recording. */
const LEFT_FREE_BYTES = 200 * MB;

export type RescueProgress =
  | { phase: 'running'; fraction: number }
  | { phase: 'stalled'; problem: StorageProblem }
  | { phase: 'paused' }
  | { phase: 'done' };

export type RescueState = RescueProgress & {
  /** Sessions whose samples are not here yet. */
  awaited: ReadonlySet<string>;
  sessionCount: number;
  /** Only of those that lost something. */
  losses: readonly Outcome[];
  damagedBytes: number;
  wasSeen: boolean;
};

export class StillBeingRescued extends UserError {
  constructor() {
    super('A session is still being rescued. See Settings, Your data.');
  }
}

/** Handed in, as the engine lies above storage. Rejects if some results stay lost. */
export type DeriveResults<App> = (app: App, sessionId: string) => Promise<'timedAgain' | 'kept'>;

export interface RescueNeeds {
  storage: Storage;
  deriveResults(sessionId: string): ReturnType<DeriveResults<unknown>>;
}

interface Ports {
  disk: Disk;
  /** One that holds no query back. */
  database: Database;
  clock: Clock;
  faults: Faults;
}

const sessionIds = async (on: Database, condition = 'true') =>
  new Set((await on.all<{ id: string }>(`SELECT id FROM sessions WHERE ${condition}`)).map(({ id }) => id));

const sizeOf = (chunks: readonly FoundChunk[] = []) => sumBy(chunks, ({ sizeBytes }) => sizeBytes);

/** The slow half of a rescue, which runs beside the dash and carries on after a restart: samples, and then results. */
export function createRescuer({ disk, database, clock, faults }: Ports) {
  const state = watched<RescueState | null>(null);
  const shelfOn = (on: Database) => createDocuments(on, faults, clock).of(rescueOutcomes, DEVICE);
  const damagedFiles = async () => (await listDatabases(disk)).slice(1);
  let outcomes = new Map<string, Outcome>();
  let job = new AbortController();
  let wantedId: string | undefined;
  let isPaused = false;
  let wake = () => {};
  const awaiting = (what: Outcome['awaits']) =>
    [...outcomes.values()].filter(({ id, awaits }) => id !== GARAGE && awaits === what);

  /** Drops whatever was being done for another database. */
  async function takeUp(on: Database) {
    job.abort();
    job = new AbortController();
    outcomes = new Map((await shelfOn(on).all()).map((outcome) => [outcome.id, outcome]));
    const damagedBytes = sumBy(await damagedFiles(), ({ main }) => main.sizeBytes);
    const garage = outcomes.get(GARAGE);
    if (!garage && damagedBytes === 0) return state.set(null);
    const undeleted = await sessionIds(on, 'NOT is_removed');
    const told = [...outcomes.values()].filter(({ id }) => id === GARAGE || undeleted.has(id));
    state.set({
      ...(garage?.awaits ? { phase: 'running', fraction: 0 } : { phase: 'done' }),
      awaited: new Set(garage?.awaits ? awaiting('samples').map(({ id }) => id) : []),
      sessionCount: Math.max(0, told.length - 1),
      losses: told.filter(describeLosses),
      damagedBytes,
      wasSeen: garage?.wasSeen ?? !garage,
    });
  }

  async function rescue({ storage, deriveResults }: RescueNeeds, signal: AbortSignal) {
    const awaited = state.get()!.awaited as Set<string>;
    function show(progress: RescueProgress) {
      throwIfCancelled(signal);
      state.set({ ...state.get()!, ...progress });
    }
    const write = <T>(work: (within: Database) => Promise<T>) =>
      database.transaction(async (within) => {
        throwIfCancelled(signal);
        return work(within);
      });
    async function note(work: (within: Database) => Promise<Outcome>) {
      const outcome = await write(async (within) => {
        const made = await work(within);
        await shelfOn(within).put(made);
        return made;
      });
      outcomes.set(outcome.id, outcome);
    }
    async function persistently<T>(step: () => Promise<T>): Promise<T> {
      for (;;) {
        try {
          return await step();
        } catch (error) {
          show({ phase: 'stalled', problem: problemOf(plainError(error)) ?? 'failing' });
          faults.in('rescuing sessions')(error);
          await pause(clock, RETRY_AFTER_MS);
        }
      }
    }

    /** A session that is being recorded is rescued first, come what may. */
    async function advanceTo(fraction: number) {
      if (isPaused && !beingRecorded.some(({ id }) => awaited.has(id))) {
        show({ phase: 'paused' });
        await new Promise<void>((resolve) => (wake = resolve));
      }
      show({ phase: 'running', fraction });
    }

    async function search() {
      const files = await damagedFiles();
      const pageCount = sumBy(files, ({ main }) => main.sizeBytes) / PAGE_BYTES;
      let pagesRead = 0;
      return findChunks(files, async () => {
        if (++pagesRead % 256 === 0) await advanceTo(Math.min(1, pagesRead / pageCount) / 3);
        await giveWay({ clock, signal });
      });
    }

    /** For samples of which nothing else is left. */
    const adopt = (id: string) =>
      note(async (within) => {
        await insertSession(within, sessionFrom(id, '', { fromMs: null, toMs: null, tailUtcMs: null }));
        return { id, awaits: 'samples', lost: ['date'], missingMs: 0, isRebuilt: true };
      });

    const bytesIn = (ids: Iterable<string>) => sumBy([...ids], (id) => sizeOf(bySession.get(id)));

    /** Sessions that have been deleted meanwhile need none. */
    async function lacksRoomFor(id: string) {
      const [bytes, freeBytes] = [bytesIn([id]), await disk.freeBytes()];
      if (bytes === 0 || freeBytes >= bytes + LEFT_FREE_BYTES) return false;
      const stored = await sessionIds(database);
      return stored.has(id) && freeBytes < bytesIn([...awaited].filter((each) => stored.has(each)));
    }

    async function copy(id: string, chunks: FoundChunk[], onCopied: (bytes: number) => Promise<void>) {
      if (id !== wantedId && (await lacksRoomFor(id))) throw new StorageError('full');
      for (let queue = chunks; queue.length > 0; await onCopied(sizeOf(chunks) - sizeOf(queue))) {
        const some = queue;
        queue = await write((within) => copySome(within, id, some));
      }
      const outcome = outcomes.get(id)!;
      const awaits = outcome.isRebuilt || outcome.lost.includes('documents') ? 'results' : null;
      await note(async (within) => ({
        ...outcome,
        awaits,
        ...(await settleSession(storage, within, outcome, chunks)),
      }));
    }

    for (const part of [storage.preferences, storage.sessions])
      await part.storeAgain().catch(faults.in('rescuing from memory'));
    const beingRecorded = (await persistently(storage.sessions.list)).filter(({ status }) => status === 'recording');
    const { bySession, inNewest } = await persistently(search);
    for (const id of inNewest) {
      const findRow = () => database.all('SELECT 1 FROM sessions WHERE id = ?', id);
      if (outcomes.has(id) || (await persistently(findRow)).length > 0) continue;
      awaited.add(id);
      await persistently(() => adopt(id));
    }

    const listed = sortBy(await persistently(storage.sessions.list), [({ status }) => Number(status !== 'recording')]);
    const totalBytes = bytesIn(awaited);
    let doneBytes = 0;
    const showCopied = (bytes: number) => advanceTo((1 + (2 * (doneBytes + bytes)) / (totalBytes || 1)) / 3);
    for (const next of union(
      listed.map(({ id }) => id),
      [...awaited],
    )) {
      while (awaited.has(next)) {
        await persistently(async () => {
          const id = wantedId && awaited.has(wantedId) ? wantedId : next;
          await copy(id, bySession.get(id) ?? [], showCopied);
          doneBytes += bytesIn([id]);
          awaited.delete(id);
          await showCopied(0);
        });
      }
    }

    for (const outcome of awaiting('results')) {
      await persistently(async () => {
        const lost = await deriveResults(outcome.id).then(
          (how): Loss[] => (how === 'timedAgain' ? [how] : []),
          (error): Loss[] => {
            if (problemOf(error)) throw error;
            return outcome.lost.includes('documents') ? ['results'] : [];
          },
        );
        await note(async () => ({ ...outcome, awaits: null, lost: union(outcome.lost, lost) }));
      });
    }
    await persistently(() =>
      note(async (within) => {
        await within.run('DELETE FROM documents WHERE json = ?', PLACEHOLDER_JSON);
        return { ...outcomes.get(GARAGE)!, awaits: null, wasSeen: false };
      }),
    );
    await takeUp(database);
  }

  /** Never rejects. */
  async function run(needs: RescueNeeds) {
    const { signal } = job;
    if (state.get()?.phase !== 'running') return;
    await rescue(needs, signal).catch((error) => signal.aborted || faults.in('rescuing sessions')(error));
  }

  return {
    state,
    takeUp,
    run,
    stop() {
      job.abort();
      state.set(null);
    },
    /** Until `carryOn`, or the next start of the app. */
    pause: () => void (isPaused = true),
    carryOn() {
      isPaused = false;
      wake();
    },
    /** Puts the session first in line, and resolves once its samples are here. */
    waitFor: (id: string) =>
      new Promise<void>((resolve, reject) => {
        wantedId = id;
        function follow(now: RescueState | null) {
          if (now?.awaited.has(id) && now.phase === 'running') return;
          stop();
          if (!now?.awaited.has(id)) resolve();
          else reject(new StillBeingRescued());
        }
        const stop = state.subscribe(follow);
        follow(state.get());
      }),
    async markSeen() {
      state.set(state.get() && { ...state.get()!, wasSeen: true });
      const garage = outcomes.get(GARAGE);
      if (garage && !garage.awaits) await shelfOn(database).put({ ...garage, wasSeen: true });
    },
    /** Whatever has not been rescued by now is lost, and is then told as such. */
    async removeDamagedFiles(needs: RescueNeeds) {
      const [{ number: inUse }] = await listDatabases(disk);
      await removeDatabases(disk, (number) => number < inUse);
      if (state.get()?.phase === 'done') await shelfOn(database).replaceAll([]);
      await takeUp(database);
      void run(needs);
    },
  };
}
