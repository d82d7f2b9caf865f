import type { Clock } from '../../base/clock.ts';
import { UserError } from '../../base/errors.ts';
import { newId } from '../../base/ids.ts';
import { createListeners } from '../../base/listeners.ts';
import { createTurns } from '../../base/turns.ts';
import type { Database } from '../../database/database.ts';
import { sessionSchema, type SessionStore } from '../session.ts';
import { createChunkReader, type ChunkNeeds } from './chunkReader.ts';
import { openChunkWriter, type ChunkWriter } from './chunkWriter.ts';
import { insertSession, patchSession, selectSessions } from './sessionRows.ts';

const IS_IMPORTING = `json ->> 'status' = 'importing'`;
/** A long session goes in many short steps, so that a recording can write between them. */
const CHUNKS_PER_DELETE = 200;

export async function openSessionStore(needs: ChunkNeeds & { clock: Clock }): Promise<SessionStore> {
  const { database, clock, faults } = needs;
  const changes = createListeners<string>(faults.in('following a session'));
  const writers = new Map<string, ChunkWriter>();
  const inTurn = createTurns();

  async function setRemoved(id: string, isRemoved: boolean) {
    await database.run('UPDATE sessions SET is_removed = ? WHERE id = ?', Number(isRemoved), id);
    changes.emit(id);
  }

  async function writerOf(id: string) {
    if (!writers.has(id)) {
      const [exists] = await database.all('SELECT 1 FROM sessions WHERE id = ?', id);
      if (!exists) throw new UserError('That session has been deleted.');
      writers.set(id, await openChunkWriter(needs, id));
    }
    return writers.get(id)!;
  }

  const store: SessionStore = {
    ...createChunkReader(needs),
    list: () => selectSessions(database, `NOT ${IS_IMPORTING}`),
    get: async (id) => (await selectSessions(database, 'id = ?', id))[0],
    async create(fields) {
      const session = sessionSchema.parse({
        id: newId(),
        endMs: fields.startMs,
        updatedUtcMs: clock.utcMs(),
        ...fields,
      });
      await insertSession(database, session);
      changes.emit(session.id);
      return session;
    },
    async update(id, fields) {
      if (fields.status === 'complete') {
        // On a full disk the tail stays as it is, and reads just as well.
        await inTurn(async () => (await writerOf(id)).foldTail()).catch(faults.in('packing a session'));
        writers.delete(id);
      }
      await patchSession(database, id, fields);
      changes.emit(id);
    },
    append: (id, block) => inTurn(async () => (await writerOf(id)).append(block)),
    remove: (id) => setRemoved(id, true),
    restore: (id) => setRemoved(id, false),
    async purge(id) {
      await setRemoved(id, true);
      await deleteChunks(database, id);
      await inTurn(async () => {
        await deleteRest(database, id);
        writers.delete(id);
      });
    },
    onChange: changes.subscribe,
  };

  const leftovers = await database.all<{ id: string }>(`SELECT id FROM sessions WHERE is_removed OR ${IS_IMPORTING}`);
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
    for (const table of ['chunks', 'tail_chunks', 'layouts', 'documents']) {
      await sql.run(`DELETE FROM ${table} WHERE session_id = ?`, id);
    }
    await sql.run('DELETE FROM sessions WHERE id = ?', id);
  });
}
