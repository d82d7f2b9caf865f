import { chunk, clamp, compact, difference, groupBy, maxBy, omitBy, uniq } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import { giveWay } from '../../base/giveWay.ts';
import type { Database, Sql, SqlValue } from '../../database/database.ts';
import { putDocumentRows } from '../../database/documents.ts';
import { DEVICE, GARAGE } from '../../database/entries.ts';
import { itemsOf, jsonOf } from '../../database/shelf.ts';
import { cars, FIRST_CARS_NAME } from '../../garage/cars.ts';
import { sessionSchema } from '../../sessions/session.ts';
import { fieldsLeft, sessionFrom } from '../../sessions/store/mending.ts';
import { KEPT } from '../../sessions/store/sessionRows.ts';
import { HAS_BAD_JSON } from '../checks.ts';
import type { DatabaseFiles } from '../disk.ts';
import { migrate } from '../migrate.ts';
import { MIGRATIONS } from '../migrations/index.ts';
import { findRecords, type FoundRecords } from './foundRecords.ts';
import { PLACEHOLDER_JSON, rescueOutcomes, type Loss, type Outcome } from './outcome.ts';
import { openPages, statedVersion } from './pages.ts';

/** How many migrations the first release had. */
const BEFORE_ENTRIES = 2;
const ROWS_AT_ONCE = 200;

/**
 * The quick half of a rescue: fills an empty database with everything but the chunks, in one transaction, and notes
 * that each session awaits its samples. Rows go into the tables of their own version, and are upgraded there.
 */
export async function copyRecords(damaged: DatabaseFiles, empty: Database, clock: Clock) {
  const pages = await openPages(damaged, () => giveWay({ clock }));
  const found = await findRecords(pages);
  const version = versionOf(found, await statedVersion(pages));
  const sessions = sessionsOf(found);
  const byId = new Map(sessions.map((session) => [session.id, session]));
  const entries = version > BEFORE_ENTRIES ? [...found.entries, ...lostCarsOf(found, byId)] : [];

  await empty.transaction(async (sql) => {
    await migrate(sql, 0, MIGRATIONS.slice(0, version));
    if (version > BEFORE_ENTRIES) await sql.run('DELETE FROM entries');
    const tables = {
      entries: entries.map(({ owner, kind, id, json, revision }) => [owner, kind, id, json, revision]),
      documents: found.documents.map(({ sessionId, collection, id, json }) => [sessionId, collection, id, json]),
      sessions: sessions.map(({ id, removal, json }) => [id, removal, json]),
      [version > BEFORE_ENTRIES ? 'channel_lists' : 'layouts']: found.channelLists.map(Object.values),
    };
    for (const [table, rows] of Object.entries(tables)) {
      for (const some of chunk(rows, ROWS_AT_ONCE)) await insertRows(sql, table, some).then(() => giveWay({ clock }));
    }
    for (const { sessionId, fromMs, toMs, endRow, channelList, bytes, writtenUtcMs, isListed } of found.tail) {
      if (!isListed && toMs < (byId.get(sessionId)?.foldedToMs ?? Infinity)) continue;
      const values = [sessionId, fromMs, toMs, endRow, channelList, bytes, writtenUtcMs];
      await sql.run('INSERT INTO tail_chunks VALUES (?, ?, ?, ?, ?, ?, ?)', ...values);
    }
    await migrate(sql, version);

    // An upgrade drops the placeholders.
    const placeholders = tables.documents.filter(([, , , json]) => json === PLACEHOLDER_JSON);
    if (version === BEFORE_ENTRIES && placeholders.length > 0) await insertRows(sql, 'documents', placeholders);
    for (const table of ['entries', 'documents']) await sql.run(`DELETE FROM ${table} WHERE ${HAS_BAD_JSON}`);
    await sql.run('DELETE FROM documents WHERE collection = ?', rescueOutcomes.name);
    const outcomes = outcomesOf(found, sessions, version).map((outcome) => ({
      ...{ collection: rescueOutcomes.name, id: outcome.id },
      json: jsonOf(rescueOutcomes, outcome),
    }));
    await putDocumentRows(sql, DEVICE, outcomes);
  });
}

function insertRows(sql: Sql, table: string, rows: SqlValue[][]) {
  const columns = rows[0].map((_, index) => `value ->> ${index}`);
  return sql.run(`REPLACE INTO ${table} SELECT ${columns} FROM json_each(?)`, JSON.stringify(rows));
}

/** The rows are believed before the header. */
function versionOf({ entries, documents, sessions }: FoundRecords, stated: number) {
  const showsFirstRelease =
    documents.some(({ collection }) => collection === 'preferences') ||
    sessions.some(({ json }) => json.includes('"notes":'));
  if (entries.length === 0 && showsFirstRelease) return BEFORE_ENTRIES;
  return clamp(stated || Infinity, BEFORE_ENTRIES + 1, MIGRATIONS.length);
}

/** One whose row is gone is known by its channel list or its tail. Its samples will say when it began. */
function sessionsOf({ sessions, channelLists, tail }: FoundRecords) {
  const rows = new Map(sessions.map((row) => [row.id, row]));
  const ids = uniq([
    ...sessions.filter(({ isListed }) => isListed).map(({ id }) => id),
    ...[...channelLists, ...tail].map(({ sessionId }) => sessionId),
    ...sessions.filter(({ removal }) => removal === KEPT).map(({ id }) => id),
  ]);
  return compact(ids).map((id) => {
    const { json = '', sound, removal = KEPT, isListed } = rows.get(id) ?? {};
    // An old copy of a row must not have a finished import swept away.
    if (sound) {
      const kept = isListed ? json : json.replace('"status":"importing"', '"status":"complete"');
      return { id, removal, json: kept, status: sound.status, foldedToMs: sound.endMs, lapCount: sound.lapCount };
    }
    const last = maxBy(
      tail.filter(({ sessionId }) => sessionId === id),
      ({ toMs }) => toMs,
    );
    const made = sessionFrom(id, json, {
      fromMs: null,
      toMs: last?.toMs ?? null,
      tailUtcMs: last?.writtenUtcMs ?? null,
    });
    const rebuiltFrom = fieldsLeft(sessionSchema, json);
    return {
      id,
      removal,
      json: JSON.stringify(omitBy(made, (value, field) => field === 'id' || value === '')),
      status: made.status,
      foldedToMs: -Infinity,
      rebuiltFrom,
    };
  });
}

const ownsSettings = ({ owner, kind }: FoundRecords['entries'][0]) =>
  owner !== GARAGE && owner !== DEVICE && (kind === 'preferences' || kind === 'listOrders');

/** Without a car itself, all of its screens and alarms would be out of reach. */
function lostCarsOf({ entries }: FoundRecords, sessions: ReadonlyMap<string, unknown>) {
  const listed = entries.flatMap(({ kind, id, json }) => (kind === cars.name && json ? id : []));
  const owners = uniq(entries.filter(ownsSettings).map(({ owner }) => owner)).filter((id) => !sessions.has(id));
  const named: unknown = JSON.parse(entries.findLast(({ id, json }) => id === 'carId' && json)?.json ?? 'null');
  if (listed.length + owners.length === 0 && typeof named === 'string') owners.push(named);
  return difference(owners, listed).map((id, index) => {
    const name = listed.length + index === 0 ? FIRST_CARS_NAME : `Car ${listed.length + index + 1}`;
    return { owner: GARAGE, kind: cars.name, id, json: jsonOf(cars, { id, name }), revision: 0 };
  });
}

function outcomesOf(found: FoundRecords, sessions: ReturnType<typeof sessionsOf>, version: number): Outcome[] {
  const documents = new Map(Object.entries(groupBy(found.documents, ({ sessionId }) => sessionId)));
  const owners = new Set(found.entries.map(({ owner }) => owner));
  const withTail = new Set(found.tail.filter(({ isListed }) => isListed).map(({ sessionId }) => sessionId));
  const told = found.documents.filter(({ collection }) => collection === rescueOutcomes.name);
  const earlier = new Map(itemsOf(rescueOutcomes, told).map((outcome) => [outcome.id, outcome]));

  const lacksDocuments = (id: string, mustHaveSome: boolean) =>
    documents.get(id)?.some(({ json }) => json === PLACEHOLDER_JSON) ?? mustHaveSome;
  function outcome(id: string, hadDocuments: boolean, isRebuilt: boolean, ...more: (Loss | false)[]): Outcome {
    const isShort = found.anyMayLackDocuments || lacksDocuments(id, hadDocuments);
    const lacksEntries =
      version > BEFORE_ENTRIES ? !owners.has(id) || found.mayLackEntries.has(id) : isShort || isRebuilt;
    const lost = [
      lacksEntries && 'entries',
      isShort && 'documents',
      ...more,
      ...(earlier.get(id)?.lost ?? []),
    ] as const;
    return { id, awaits: 'samples', lost: uniq(compact(lost)), missingMs: 0, isRebuilt };
  }

  const settingsOwners = uniq([DEVICE, ...found.entries.filter(ownsSettings).map(({ owner }) => owner)]);
  return [
    outcome(
      GARAGE,
      version === BEFORE_ENTRIES,
      false,
      settingsOwners.some((owner) => found.mayLackEntries.has(owner)) && 'entries',
    ),
    ...sessions.map(({ id, status, lapCount = 0, rebuiltFrom }) =>
      outcome(
        id,
        lapCount > 0,
        rebuiltFrom !== undefined,
        rebuiltFrom !== undefined && !rebuiltFrom.startedUtcMs && 'date',
        rebuiltFrom !== undefined && !['status', 'startMs', 'endMs'].every((field) => field in rebuiltFrom) && 'ends',
        status === 'recording' && (!withTail.has(id) || found.mayLackTail.has(id)) && 'lastSeconds',
      ),
    ),
  ];
}
