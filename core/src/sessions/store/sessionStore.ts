import { memoize } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { newId } from '../../base/ids.ts';
import { createListeners } from '../../base/listeners.ts';
import { createTurns } from '../../base/turns.ts';
import { correctionsPreference } from '../../channels/corrections.ts';
import type { Database, MakingRoom } from '../../database/database.ts';
import { dropCaches } from '../../database/documents.ts';
import type { Entries } from '../../database/entries.ts';
import type { Preferences } from '../../database/preferences.ts';
import { carWithId } from '../../garage/cars.ts';
import type { Garage } from '../../garage/garage.ts';
import { withCorrections } from '../correctedReader.ts';
import { detailChanges, DETAILS_KIND, detailsFrom, namesCar } from '../details.ts';
import { sessionSchema, TIMING_VERSION, type SessionStore } from '../session.ts';
import { fillChunks } from './chunkFiller.ts';
import { countRows, createChunkReader, type ChunkNeeds } from './chunkReader.ts';
import { openChunkWriter, type ChunkWriter } from './chunkWriter.ts';
import {
  ASIDE,
  KEPT,
  REMOVED,
  completeSessions,
  extendSession,
  insertSession,
  patchSession,
  selectSessions,
} from './sessionRows.ts';
import { settingsOf } from './sessionSettings.ts';

const IS_IMPORTING = `(iif(json_valid(json), json ->> 'status', NULL) IS 'importing')`;
const IS_OUT_OF_SIGHT = `is_removed OR ${IS_IMPORTING}`;
/** A long session goes in many short steps, so that a recording can write between them. */
const CHUNKS_PER_DELETE = 200;

interface Needs extends ChunkNeeds {
  makingRoom: MakingRoom;
  entries: Entries;
  preferences: Preferences;
  garage: Garage;
}

export async function openSessionStore(needs: Needs): Promise<SessionStore> {
  const { database, makingRoom, entries, preferences, clock, faults, garage } = needs;
  const changes = createListeners<string>(faults.in('following a session'));
  const moves = createListeners<string>(faults.in('following a session'));
  const writers = new Map<string, ChunkWriter>();
  const [turnsOf, betweenPurges] = [memoize((_sessionId: string) => createTurns()), createTurns()];
  const asSent = createChunkReader(needs);

  /** Tells whether the session met the condition. */
  async function setRemoved(id: string, to: number, condition: string) {
    const update = `UPDATE sessions SET is_removed = ? WHERE id = ? AND (${condition}) RETURNING id`;
    return (await makingRoom((on) => on.all(update, to, id))).length > 0;
  }

  async function writerOf(id: string) {
    if (!writers.has(id)) {
      const [exists] = await database.all('SELECT 1 FROM sessions WHERE id = ?', id);
      if (!exists) throw new UserError('That session has been deleted.');
      writers.set(id, await openChunkWriter(needs, id));
    }
    return writers.get(id)!;
  }

  async function closeWriter(id: string) {
    await (await writerOf(id)).foldTail().finally(() => writers.delete(id));
  }

  /** A car goes by its id on this device. A session that has lost its car's goes to the first. */
  async function select(condition: string, ...values: string[]) {
    const found = await selectSessions(database, condition, ...values);
    const { all } = await garage.settled();
    return found.map((each) => ({
      ...each,
      carId: carWithId(all, each.carId)?.id ?? (each.carId || garage.firstCarId()),
    }));
  }

  const store: SessionStore = {
    ...withCorrections(asSent, async (id) => (await store.settingsOf(id)).get(correctionsPreference)),
    asSent,
    list: () => select(`NOT ${IS_IMPORTING}`),
    get: async (id) => (await select('id = ?', id))[0],
    settingsOf: async (id) => settingsOf(await store.get(id), preferences, garage.state.get().all),
    rowCount: (id) => countRows(database, id),
    async create(fields) {
      const said = { carId: garage.carId(), ...fields };
      const session = sessionSchema.parse({
        id: newId(),
        timingVersion: TIMING_VERSION,
        endMs: fields.startMs,
        updatedUtcMs: clock.utcMs(),
        ...fields,
        ...detailsFrom(said, fields),
      });
      await database.transaction(async (within) => {
        await insertSession(within, session);
        await entries.change(session.id, detailChanges(said), within);
        if (session.status !== 'importing') within.afterCommit(() => changes.emit(session.id));
      });
      return session;
    },
    async reveal(ids) {
      if (ids.length === 0) return;
      await completeSessions(database, ids);
      // Nothing follows a hidden session by its id, and one change has every list read again.
      changes.emit(ids[0]);
    },
    async update(id, fields, on = database) {
      // On a full disk the tail stays as it is, and reads just as well.
      if (fields.status === 'complete') await turnsOf(id)(() => closeWriter(id)).catch(faults.in('packing a session'));
      await on.transaction(async (within) => {
        await patchSession(within, id, fields);
        await entries.change(id, detailChanges(fields), within);
        within.afterCommit(() => changes.emit(id));
        if (detailChanges(fields).some(namesCar)) within.afterCommit(() => moves.emit(id));
      });
    },
    append: (id, block) => turnsOf(id)(async () => (await writerOf(id)).append(block)),
    fill: (id, runs) =>
      turnsOf(id)(async () => {
        await closeWriter(id);
        await database.transaction(async (within) => {
          await fillChunks(within, id, runs, { clock });
          await dropCaches(within, id);
          await extendSession(within, id, runs[runs.length - 1].toMs);
        });
      }),
    async remove(id) {
      if (await setRemoved(id, REMOVED, 'NOT is_removed')) changes.emit(id);
    },
    async setAside(id) {
      if (await setRemoved(id, ASIDE, 'NOT is_removed')) changes.emit(id);
    },
    async restore(id) {
      const isBack = await betweenPurges(() => setRemoved(id, KEPT, 'is_removed'));
      if (isBack) changes.emit(id);
      return isBack;
    },
    purge: (id) =>
      betweenPurges(async () => {
        if (!(await setRemoved(id, REMOVED, IS_OUT_OF_SIGHT))) return;
        await makingRoom((on) => deleteChunks(on, id));
        await turnsOf(id)(async () => {
          await makingRoom((on) => deleteRest(on, id));
          writers.delete(id);
          preferences.forget(id);
        });
      }),
    async storeAgain() {
      for (const id of [...writers.keys()]) await turnsOf(id)(() => writers.get(id)?.storeAgain());
    },
    onChange: changes.subscribe,
    onMoved: moves.subscribe,
  };

  entries.onMerge(({ owner, taken }) => {
    if (taken.some(({ kind }) => kind === DETAILS_KIND)) changes.emit(owner);
    if (taken.some(namesCar)) moves.emit(owner);
  });

  const leftovers = await database.all<{ id: string }>(
    `SELECT id FROM sessions WHERE (${IS_OUT_OF_SIGHT}) AND is_removed IS NOT ${ASIDE}`,
  );
  for (const { id } of leftovers) await store.purge(id).catch(faults.in('deleting a session'));
  return store;
}

async function deleteChunks(database: Database, id: string) {
  const some = `SELECT rowid FROM chunks WHERE session_id = ? LIMIT ${CHUNKS_PER_DELETE}`;
  while ((await database.all(some, id)).length > 0) {
    await database.run(`DELETE FROM chunks WHERE rowid IN (${some})`, id);
    await database.exec('PRAGMA incremental_vacuum');
  }
}

function deleteRest(database: Database, id: string) {
  return database.transaction(async (sql) => {
    for (const table of ['chunks', 'tail_chunks', 'channel_lists', 'documents']) {
      await sql.run(`DELETE FROM ${table} WHERE session_id = ?`, id);
    }
    await sql.run('DELETE FROM entries WHERE owner = ?', id);
    await sql.run('DELETE FROM sessions WHERE id = ?', id);
  });
}
