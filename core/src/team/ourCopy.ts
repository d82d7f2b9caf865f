import { groupBy, omit } from 'es-toolkit';
import { z } from 'zod';
import { giveWay } from '../base/giveWay.ts';
import type { Sql } from '../database/database.ts';
import { defineCollection, isCached, selectDocumentRows } from '../database/documents.ts';
import type { Entry } from '../database/entry.ts';
import { outdatedResults } from '../engine/copies/sessionCopy.ts';
import type { Editor } from '../engine/editing/editor.ts';
import { searchedUnder } from '../engine/editing/mergeRecord.ts';
import { sessionEntriesOf } from '../engine/sessionEntries.ts';
import type { PositionRule } from '../privacy/positionRule.ts';
import { addedLogs } from '../sessions/addedLogs.ts';
import { DETAILS } from '../sessions/details.ts';
import { isHeldElsewhere, sessionGaps } from '../sessions/gaps.ts';
import type { Session, SessionStart } from '../sessions/session.ts';
import { parsedOrNot } from '../sessions/store/mending.ts';
import type { Storage } from '../storage/storage.ts';
import { sentUnder } from '../wall/uplink/debts.ts';
import { pagesOf, wallPagesOf } from '../wall/uplink/sendPages.ts';
import type { Card } from '../wall/wire/listing.ts';
import { OTHER_PAGES, PAGED, pageSchema } from '../wall/wire/record.ts';
import { inEither, notIn, spansSchema, type Holdings, type Spans } from '../wall/wire/spans.ts';
import { digestOf } from '../wall/wire/summary.ts';

// What this device's copy of a session has to offer the team.

export type CopyNeeds = Storage & { positionRule: PositionRule; editor: Editor };

/** Four fit in a message. */
const LONGEST_DOCUMENT = 200_000;

const fetchedSchema = z.object({
  spans: spansSchema,
  withoutPosition: spansSchema,
  positionsAdded: z.number(),
  logCount: z.number().default(0),
});
export type Fetched = z.infer<typeof fetchedSchema>;

/** Per session: what has come from a team's server. An original has none. */
export const fetchedPart = defineCollection('teamFetched', fetchedSchema, () => 'samples');

const KEPT_APART = [...Object.values(PAGED), fetchedPart, addedLogs, sentUnder, outdatedResults].map(
  ({ name }) => name,
);

/** Every collection of a session does, but for the pit wall's own pages and what is true only of one device. */
export const goesInOtherPages = (collection: string) =>
  !KEPT_APART.includes(collection) &&
  !isCached({ collection, id: '', json: '' }) &&
  pageSchema.shape.name.safeParse(OTHER_PAGES + collection).success;

export const onWire = ({ id, startMs, startedUtcMs }: SessionStart) => ({
  id,
  startMs: Math.round(startMs),
  startedUtcMs: Math.max(0, startedUtcMs),
});

/** The spans that our copy can vouch for. It never claims one whose samples another copy may have. */
export async function holdingsOf({ documents }: Storage, session: Session): Promise<Holdings | Fetched> {
  const [fetched] = await documents.of(fetchedPart, session.id).all();
  const holes = (await documents.of(sessionGaps, session.id).all())
    .filter(isHeldElsewhere)
    .map(({ fromMs, toMs }): Spans[number] => [Math.round(fromMs), Math.round(toMs)]);
  const whole: Holdings = { spans: [[Math.round(session.startMs), Math.round(session.endMs)]], withoutPosition: [] };
  return fetched ?? { ...whole, spans: notIn(whole.spans, inEither(holes, [])) };
}

/** Its results, its gaps and whatever else the app has noticed in it. */
export async function allPagesOf(needs: CopyNeeds, sessionId: string) {
  const rows = (await selectDocumentRows(needs.database, sessionId)).filter(
    ({ json }) => json.length < LONGEST_DOCUMENT,
  );
  const pages = await wallPagesOf(needs, sessionId);
  for (const [collection, some] of Object.entries(groupBy(rows, (row) => row.collection))) {
    if (!goesInOtherPages(collection)) continue;
    await giveWay({ clock: needs.clock });
    const items = some.map(({ id, json }) => ({ id, item: parsedOrNot(z.unknown(), json) ?? null }));
    pages.push(...(await pagesOf(needs, sessionId, `${OTHER_PAGES}${collection}`, items)));
  }
  return pages;
}

export const searchDigestOf = (entries: readonly Entry[]) => digestOf(searchedUnder(sessionEntriesOf(entries)));

/** The end of a running session moves all the time, and the server knows it from the samples. */
const fieldsOf = (session: Session) =>
  omit(session, ['id', ...DETAILS, ...(session.status === 'recording' ? (['endMs', 'updatedUtcMs'] as const) : [])]);

export async function cardOf({ entries, positionRule }: CopyNeeds, session: Session) {
  const all = Object.entries(fieldsOf(session));
  const free = await positionRule.forResults(session.id, all);
  const card: Card = { fields: Object.fromEntries(free), searchedUnder: searchDigestOf(await entries.all(session.id)) };
  return { card, isHeldBack: digestOf(free) !== digestOf(all) };
}

/**
 * Gives a way to stamp sessions: all of them, or the one named. A stamp changes with any entry or result, so nothing
 * needs to be noted as an edit is made, and no kill can hide one.
 */
export async function readStamps(sql: Sql, ...only: [sessionId: string] | []) {
  const rows = await sql.all<{ owner: string; sums: string }>(
    `SELECT owner, json_array(count(*), sum(revision % 1000000007), total(length(json))) AS sums FROM entries
     ${only.length > 0 ? 'WHERE owner = ?' : ''} GROUP BY owner`,
    ...only,
  );
  const sumsOf = new Map(rows.map(({ owner, sums }) => [owner, sums]));
  return (session: Session) => digestOf([sumsOf.get(session.id), fieldsOf(session)]);
}
