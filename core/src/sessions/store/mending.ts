import { attempt, omit, range, takeWhile } from 'es-toolkit';
import type { z } from 'zod';
import { channelSchema, withUniqueNames, type Channel } from '../../channels/channel.ts';
import type { Sql } from '../../database/database.ts';
import { extentOf } from '../packing/blockCodec.ts';
import { sessionSchema, type Session } from '../session.ts';

// Passing over a session's row or channel list would take its samples too, so what is left of one is used.

export const parsedOrNot = <T>(schema: z.ZodType<T>, json: unknown) =>
  schema.safeParse(attempt(() => JSON.parse(`${json}`))[1]).data;

function valueAfter(key: string, json: string) {
  const rest = json.includes(key) ? json.slice(json.indexOf(key) + key.length) : '';
  for (const { index } of rest.matchAll(/["\]}]|.(?=[,}])/g)) {
    const [error, value] = attempt(() => JSON.parse(rest.slice(0, index + 1)));
    if (!error) return value;
  }
}

/** The fields of a damaged object that can still be read, each by itself. */
export function fieldsLeft<Schema extends z.ZodObject>({ shape }: Schema, json: string) {
  const fields = Object.keys(shape).map((name) => [name, shape[name].safeParse(valueAfter(`"${name}":`, json)).data]);
  return Object.fromEntries(fields.filter(([, value]) => value !== undefined)) as Partial<z.infer<Schema>>;
}

/** What a session's samples say about it. Null where it has none, or no tail. */
export interface SampledSpan {
  fromMs: number | null;
  toMs: number | null;
  tailUtcMs: number | null;
}

const SAMPLED_SPAN = `
  SELECT min(from_ms) AS fromMs, max(to_ms) AS toMs, max(written_utc_ms) AS tailUtcMs FROM (
    SELECT from_ms, to_ms, written_utc_ms FROM tail_chunks WHERE session_id = ?1
    UNION ALL SELECT NULL, max(to_ms), NULL FROM chunks WHERE session_id = ?1
    UNION ALL SELECT * FROM (SELECT from_ms, to_ms, NULL FROM chunks WHERE session_id = ?1 ORDER BY to_ms LIMIT 1)
  )`;

export const sampledSpan = async (sql: Sql, id: string) => (await sql.all<SampledSpan>(SAMPLED_SPAN, id))[0];

export function sessionFrom(id: string, json: string, { fromMs, toMs, tailUtcMs }: SampledSpan): Session {
  const left = fieldsLeft(sessionSchema, json);
  const startMs = left.startMs ?? fromMs ?? 0;
  const endMs = toMs ?? left.endMs ?? startMs;
  const lastUtcMs = tailUtcMs ?? left.updatedUtcMs;
  const startedUtcMs = left.startedUtcMs ?? (lastUtcMs ? lastUtcMs - (endMs - startMs) : 0);
  return sessionSchema.parse({
    source: left.fileName ? 'imported' : 'live',
    status: tailUtcMs ? 'recording' : 'complete',
    ...left,
    ...{ id, startMs, endMs, startedUtcMs, updatedUtcMs: lastUtcMs ?? startedUtcMs + endMs - startMs },
  });
}

/** Writes it back too, if there is room. */
export async function mendSession(sql: Sql, id: string, json: unknown) {
  const session = sessionFrom(id, `${json}`, await sampledSpan(sql, id));
  await sql.run('UPDATE sessions SET json = ? WHERE id = ?', JSON.stringify(omit(session, ['id'])), id).catch(() => {});
  return session;
}

const unnamed = (index: number): Channel => ({
  name: `Channel ${index + 1}`,
  ...{ units: '', min: 0, max: 0, precision: 6, rateHz: 0 },
});

export const isUnnamed = ({ name }: Channel, index: number) => name === unnamed(index).name;

/** Channels are known by their place, so those before the damage count from the start and those after from the end. */
export function channelListFrom(json: string, count: number): Channel[] {
  const found = [...json.matchAll(/\{[^{}]*\}/g)].flatMap(({ 0: text, index: from }) => {
    const channel = parsedOrNot(channelSchema, text);
    return channel ? { channel, from, next: from + text.length + 1 } : [];
  });
  const backwards = [...found].reverse();
  const first = takeWhile(found, ({ from }, at) => from === (found[at - 1]?.next ?? 1));
  const last = takeWhile(backwards, ({ next }, at) => next === (backwards[at - 1]?.from ?? json.length));
  const between = count - first.length - last.length === 1 ? json.slice(first.at(-1)?.next, last.at(-1)?.from) : '';
  return withUniqueNames(
    range(count).map(
      (at) => (first[at] ?? last[count - 1 - at])?.channel ?? { ...unnamed(at), ...fieldsLeft(channelSchema, between) },
    ),
  );
}

/** The samples that were packed with the list tell how long it is. */
export async function mendChannelList(sql: Sql, sessionId: string, list: number, json: unknown) {
  for (const table of ['tail_chunks', 'chunks']) {
    const query = `SELECT bytes FROM ${table} WHERE session_id = ? AND channel_list = ? LIMIT 4`;
    const [extent] = (await sql.all<{ bytes: unknown }>(query, sessionId, list)).flatMap(
      ({ bytes }) => extentOf(bytes) ?? [],
    );
    if (extent) return channelListFrom(`${json}`, extent.channelCount);
  }
  return [];
}
