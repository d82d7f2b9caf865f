import { groupBy, mapValues } from 'es-toolkit';
import { UserError } from '../base/errors.ts';
import { deleting, entering } from '../database/entry.ts';
import { itemsOf } from '../database/shelf.ts';
import { historyOfCar, sessionsBefore, utcMsAt } from '../outings/history.ts';
import { outingAt, sessionOutings } from '../outings/outing.ts';
import type { Session } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import type { Field } from './fields.ts';
import {
  carriedTo,
  entriesByOuting,
  fillSheets,
  sheetEntries,
  withSensors,
  type Said,
  type Standing,
} from './sheet.ts';

type Needs = Pick<Storage, 'database' | 'documents' | 'entries' | 'sessions'>;

const LAST_TO_SAY = `
  SELECT DISTINCT max(listed.key) AS place FROM json_each(?) AS listed
  CROSS JOIN entries ON owner = listed.value AND kind = '${sheetEntries.name}' AND json_valid(entries.json)
  GROUP BY entries.json ->> 'field', entries.json ->> 'carriedFromUtcMs' IS NULL ORDER BY place`;

/** Reads only those of the sessions, which come oldest first, that have the last word on some field. */
async function standingAfter({ database, entries }: Needs, sessions: readonly Session[]) {
  const driven = sessions.filter(({ outings }) => outings.length > 0);
  let standing: Standing = new Map();
  for (const { place } of await database.all<{ place: number }>(
    LAST_TO_SAY,
    JSON.stringify(driven.map(({ id }) => id)),
  )) {
    standing = fillSheets(standing, driven[place], await entries.of(sheetEntries, driven[place].id).all()).standing;
  }
  return standing;
}

async function open(needs: Needs, sessionId: string, all: readonly Session[]) {
  const session = all.find(({ id }) => id === sessionId);
  if (!session) throw new UserError('That session has been deleted.');
  const before = await standingAfter(needs, sessionsBefore(session, all));
  return { session, before, entries: await needs.entries.of(sheetEntries, sessionId).all() };
}

/** A sheet for each outing, and what stands after the last. */
export async function readSheets(needs: Needs, sessionId: string, all?: readonly Session[]) {
  const { session, before, entries } = await open(needs, sessionId, all ?? (await needs.sessions.list()));
  const { sheets, standing } = fillSheets(before, session, entries);
  const outings = await needs.documents.of(sessionOutings, sessionId).all();
  return {
    session,
    standing,
    sheets: sheets.map((sheet, at) => (outings[at] ? withSensors(sheet, outings[at]) : sheet)),
  };
}

/** Those of the car's latest session with an outing, if it has one. */
export async function readLatestSheets(needs: Needs, carId: string) {
  const all = await needs.sessions.list();
  const latest = historyOfCar(carId, all).findLast(({ outings }) => outings.length > 0);
  return latest ? readSheets(needs, latest.id, all) : null;
}

/** By session: all that any sheet says of one field. */
export async function readField({ database }: Pick<Storage, 'database'>, field: Exclude<Field, `own ${string}`>) {
  const query =
    'SELECT owner, json FROM entries WHERE owner IN (SELECT id FROM sessions) AND kind = ? AND id > ? AND id < ?';
  const rows = await database.all<{ owner: string; json: string }>(query, sheetEntries.name, `${field} `, `${field}!`);
  return mapValues(
    groupBy(rows, ({ owner }) => owner),
    (ofSession) => itemsOf(sheetEntries, ofSession),
  );
}

/**
 * Writes on the sheet of the outing at this moment. The session also takes a copy of what was carried into it, so that it
 * reads the same on another device, or once earlier sessions have been deleted.
 */
export async function enterOnSheet(needs: Needs, sessionId: string, atMs: number, said: readonly Said[]) {
  const { session, before, entries } = await open(needs, sessionId, await needs.sessions.list());
  const outing = outingAt(session.outings, atMs);
  if (!outing) throw new UserError('That session has no outing.');
  const [held, [{ startMs: firstMs }]] = [entriesByOuting(session, entries), session.outings];
  const copies = [...carriedTo(utcMsAt(session, firstMs), before)]
    .filter(
      ([field, { utcMs }]) =>
        !held[0].some((entry) => entry.field === field && (entry.carriedFromUtcMs ?? Infinity) > utcMs),
    )
    .map(([field, { value, utcMs }]) => ({
      ...entering(sheetEntries, { field, value, atMs: firstMs, carriedFromUtcMs: utcMs }),
      isSuggested: true,
    }));
  const replaced = held[session.outings.indexOf(outing)];
  const entered = said.map((each) =>
    entering(sheetEntries, {
      ...each,
      atMs: replaced.find(({ field }) => field === each.field)?.atMs ?? outing.startMs,
    }),
  );
  await needs.entries.change(sessionId, [...copies, ...entered]);
}

/** Once a session has changed car or owner, what was carried into it from another's is not true of it. */
export async function dropCarriedCopies({ entries, sessions }: Needs, sessionId: string) {
  const copies = (await entries.of(sheetEntries, sessionId).all()).filter(
    (each) => each.carriedFromUtcMs !== undefined,
  );
  const moved = copies.length > 0 && (await sessions.get(sessionId));
  if (!moved) return;
  const foreignUtcMs = (await sessions.list())
    .filter(({ carId, whose }) => carId !== moved.carId || whose !== moved.whose)
    .flatMap((other) => other.outings.map(({ startMs }) => utcMsAt(other, startMs)));
  const untrue = copies.filter(({ carriedFromUtcMs }) => foreignUtcMs.includes(carriedFromUtcMs!));
  await entries.change(
    sessionId,
    untrue.map((copy) => deleting(sheetEntries, copy)),
  );
}
