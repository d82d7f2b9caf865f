import { compact, uniq, uniqBy, without } from 'es-toolkit';
import { MB } from '../../base/files.ts';
import type { Channel } from '../../channels/channel.ts';
import { channelThatMeans } from '../../channels/meanings.ts';
import type { Database, Sql } from '../../database/database.ts';
import { sessionGaps, type Gap } from '../../sessions/gaps.ts';
import { decodeBlock, extentOf } from '../../sessions/packing/blockCodec.ts';
import type { Session } from '../../sessions/session.ts';
import { channelListSchema, readChannelLists } from '../../sessions/store/chunkReader.ts';
import { channelListFrom, parsedOrNot, sampledSpan } from '../../sessions/store/mending.ts';
import { soundSession } from '../../sessions/store/sessionRows.ts';
import type { Storage } from '../storage.ts';
import { bytesOf, type FoundChunk } from './foundChunks.ts';
import { damagedMs, type Loss, type Outcome } from './outcome.ts';

/** A recording waits for no more than this to be written. */
const BYTES_AT_ONCE = MB;
/** Any date before this is a clock that was never set. */
const EARLIEST_UTC_MS = Date.UTC(2000, 0);

type Piece = Omit<FoundChunk, 'pages' | 'place' | 'sizeBytes'>;
type Row = Omit<Session, 'id'>;

async function rowOf(sql: Sql, id: string) {
  const [row] = await sql.all<{ json: string }>('SELECT json FROM sessions WHERE id = ?', id);
  return soundSession(row?.json);
}

/** Takes the next few off the queue. Those that are there already, or whose session has been deleted, are skipped. */
export async function copySome(sql: Sql, id: string, queue: readonly FoundChunk[]) {
  if (!(await rowOf(sql, id))) return [];
  let [count, bytes] = [0, 0];
  for (; count < queue.length && bytes < BYTES_AT_ONCE; bytes += queue[count++].sizeBytes) {
    const { fromMs, toMs, endRow, channelList } = queue[count];
    const values = [id, fromMs, toMs, endRow, channelList, await bytesOf(queue[count])];
    await sql.run('INSERT OR IGNORE INTO chunks VALUES (?, ?, ?, ?, ?, ?)', ...values);
  }
  return queue.slice(count);
}

/** Once its chunks are copied: marks what is missing, and makes again what they can tell. */
export async function settleSession(storage: Storage, within: Database, outcome: Outcome, chunks: FoundChunk[]) {
  const { id, isRebuilt } = outcome;
  const row = await rowOf(within, id);
  if (!row) return { lost: [], missingMs: 0 };
  const endRow = chunks.at(-1)?.endRow ?? 0;
  await within.run('DELETE FROM tail_chunks WHERE session_id = ? AND end_row <= ?', id, endRow);
  const later = await piecesAfter(within, id, endRow);
  const pieces = [...chunks, ...later];

  let lost = outcome.lost;
  for (const piece of uniqBy(pieces, ({ channelList }) => channelList)) {
    lost = compact([...lost, await nameChannels(within, id, row, piece)]);
  }
  const fields: Partial<Session> = {};
  if (isRebuilt && pieces.length > 0) {
    const stated = lost.includes('date') && chunks.length > 0 && (await dateInSamples(within, id, chunks[0]));
    const guessed = row.startedUtcMs
      ? row.startedUtcMs + pieces[0].fromMs - row.startMs
      : await firstEntered(within, id);
    fields.startMs = pieces[0].fromMs;
    fields.endMs = (await sampledSpan(within, id)).toMs!;
    if (lost.includes('date')) fields.startedUtcMs = stated || guessed;
    if (stated) lost = without(lost, 'date');
  }
  await storage.sessions.update(id, fields, within);

  const missing = holesIn({ ...row, ...fields }, pieces, later.length > 0);
  const shelf = storage.documents.of(sessionGaps, id, within);
  const [marked, accounted] = [await shelf.all(), [...missing, ...pieces]];
  const standing = marked.filter((gap) => gap.cause !== 'damaged' || !accounted.some((span) => overlap(gap, span)));
  if (missing.length > 0 || standing.length < marked.length) {
    await shelf.replaceAll([...standing, ...missing].sort((one, other) => one.fromMs - other.fromMs));
  }
  if (pieces.length === 0 && missing.length > 0) lost = [...lost, 'allSamples'];
  return { lost: uniq(lost), missingMs: damagedMs(missing) };
}

const overlap = (one: Omit<Gap, 'cause'>, other: Omit<Gap, 'cause'>) =>
  one.fromMs < other.toMs && other.fromMs < one.toMs;

/** The tail, and the start of whatever has been recorded since. */
async function piecesAfter(sql: Sql, id: string, afterRow: number): Promise<Piece[]> {
  const after = (table: string) =>
    `SELECT end_row AS endRow, channel_list AS channelList, bytes FROM ${table} WHERE session_id = ?1 AND end_row > ?2`;
  const query = `SELECT * FROM (${after('chunks')} ORDER BY to_ms LIMIT 4) UNION ALL ${after('tail_chunks')} ORDER BY 1`;
  const rows = await sql.all<{ endRow: number; channelList: number; bytes: unknown }>(query, id, afterRow);
  return rows.flatMap(({ bytes, ...numbers }) =>
    compact([extentOf(bytes)]).map((extent) => ({ ...extent, ...numbers })),
  );
}

/** Each piece counts the session's rows up to its end, so one that is missing shows in the next. */
function holesIn({ startMs, endMs }: Row, pieces: Piece[], endsInTail: boolean): Gap[] {
  const holes = pieces.flatMap(({ fromMs, endRow, rowCount }, index) => {
    const before = pieces[index - 1] ?? { toMs: startMs, endRow: 0 };
    // Where a backup has filled a hole, its rows are still counted a second time.
    const missingRows = endRow - rowCount - before.endRow;
    return missingRows > 0 && missingRows <= fromMs - before.toMs ? { fromMs: before.toMs, toMs: fromMs } : [];
  });
  if (!endsInTail) holes.push({ fromMs: pieces.at(-1)?.toMs ?? startMs, toMs: endMs });
  return holes.filter(({ fromMs, toMs }) => toMs - fromMs >= 1).map((hole) => ({ ...hole, cause: 'damaged' }));
}

const LIST_AROUND = `
  SELECT list.json FROM channel_lists AS list JOIN sessions ON id = session_id
  WHERE sessions.json ->> 'source' = 'live' AND iif(json_valid(list.json), json_array_length(list.json), -1) = ?1
  GROUP BY list.json HAVING ?2 > min(sessions.json ->> 'startedUtcMs') AND ?2 < max(sessions.json ->> 'startedUtcMs')`;

/** Names are taken from elsewhere only where the car sent one and the same list both before and after. */
async function nameChannels(sql: Sql, id: string, row: Row, piece: Piece): Promise<Loss | undefined> {
  const query = 'SELECT json FROM channel_lists WHERE session_id = ? AND channel_list = ?';
  const [{ json = '' } = {}] = await sql.all<{ json?: string }>(query, id, piece.channelList);
  if (parsedOrNot(channelListSchema, json)) return undefined;
  const around =
    row.source === 'live' ? await sql.all<{ json: string }>(LIST_AROUND, piece.channelCount, row.startedUtcMs) : [];
  const mended = channelListFrom(json, piece.channelCount);
  const isNamed = mended.every(({ name }) => json.includes(JSON.stringify(name)));
  const borrowed = !isNamed && around.length === 1 && around[0].json;
  await sql.run(
    'REPLACE INTO channel_lists VALUES (?, ?, ?)',
    id,
    piece.channelList,
    borrowed || JSON.stringify(mended),
  );
  return isNamed ? undefined : borrowed ? 'borrowedNames' : 'channelNames';
}

async function dateInSamples(database: Database, id: string, first: FoundChunk) {
  const channels: Channel[] = (await readChannelLists(database, id))[first.channelList] ?? [];
  const utc = channels.length === first.channelCount && channelThatMeans(channels, 'utc');
  if (!utc) return undefined;
  const { tMs, columns } = decodeBlock((await bytesOf(first)) as Uint8Array, channels, [utc.name]);
  const row = columns[0].findIndex((utcMs) => utcMs > EARLIEST_UTC_MS);
  return row < 0 ? undefined : columns[0][row] - (tMs[row] - tMs[0]);
}

/** A session's first entries are made as it begins, and a revision is a date. */
async function firstEntered(sql: Sql, id: string) {
  const query = 'SELECT ifnull(min(revision), 0) AS utcMs FROM entries WHERE owner = ? AND revision > ?';
  return (await sql.all<{ utcMs: number }>(query, id, EARLIEST_UTC_MS))[0].utcMs;
}
