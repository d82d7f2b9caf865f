import { MB } from '../base/files.ts';
import type { Sql } from '../database/database.ts';
import type { Disk } from './disk.ts';
import { openDatabase } from './migrate.ts';
import { StorageError, withPlainErrors } from './problems.ts';

// SQLite notices most damage when it reads it. These find the rest, which would only make rows go missing.

/** In a larger database, the samples themselves are checked only as they are read. */
const CHECKED_WHOLE_UP_TO_BYTES = 64 * MB;

const COLUMNS = `
  SELECT concat_ws(' ', part.name, field.name, field.type, field."notnull", field.dflt_value, field.pk) AS line
  FROM sqlite_schema AS part, pragma_table_info(part.name) AS field`;

const faultsIn = (table: string) => `SELECT * FROM pragma_integrity_check('${table}') WHERE integrity_check != 'ok'`;
export const HAS_BAD_JSON = `NOT json_valid(ifnull(json, 'null'))`;
const badJsonIn = (table: string) => `SELECT '${table}' AS badJsonIn FROM ${table} WHERE ${HAS_BAD_JSON}`;

/** Reads only the index. */
const MISFILED_CHUNKS = `
  SELECT to_ms AS misfiledChunk FROM (
    SELECT session_id, to_ms, end_row, lag(end_row) OVER (PARTITION BY session_id ORDER BY to_ms, end_row) AS before
    FROM chunks
  ) WHERE typeof(session_id) != 'text' OR NOT ifnull(end_row > ifnull(before, 0), false)`;

async function expectNoRows(sql: Sql, queries: string[]) {
  for (const query of queries) {
    const [finding] = await sql.all(`${query} LIMIT 1`);
    if (finding) throw new StorageError('damaged', JSON.stringify(finding));
  }
}

async function checkColumns(sql: Sql, disk: Disk) {
  const linesOf = async (of: Sql) => (await of.all<{ line: string }>(COLUMNS)).map(({ line }) => line);
  const [found, pattern] = [await linesOf(sql), await disk.open(':memory:')];
  const expected = await openDatabase(withPlainErrors(pattern))
    .then(linesOf)
    .finally(() => pattern.close());
  const missing = expected.find((line) => !found.includes(line));
  if (missing) throw new StorageError('damaged', `No column ${missing}`);
}

/** The few rows that the app starts from. */
export async function checkBeforeStart(sql: Sql, disk: Disk) {
  await checkColumns(sql, disk);
  await expectNoRows(sql, [...['entries', 'sessions', 'tail_chunks'].map(faultsIn), badJsonIn('entries')]);
}

/** An upgrade rewrites every document, and would pass over a damaged one without a word. */
export const checkBeforeUpgrade = (sql: Sql) =>
  expectNoRows(sql, [faultsIn('documents'), faultsIn('sessions'), badJsonIn('documents')]);

async function checkWhole(sql: Sql) {
  const [{ integrity_check: finding }] = await sql.all<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (finding !== 'ok') throw new StorageError('damaged', finding);
}

/** In steps, so that a recording can write between them. */
export function checksAfterStart(sizeBytes: number) {
  const tables = ['documents', 'channel_lists'];
  const stepsOf = (queries: string[]) => queries.map((query) => (sql: Sql) => expectNoRows(sql, [query]));
  return [
    ...(sizeBytes > CHECKED_WHOLE_UP_TO_BYTES ? stepsOf([...tables.map(faultsIn), MISFILED_CHUNKS]) : [checkWhole]),
    ...stepsOf(tables.map(badJsonIn)),
  ];
}
