import { chunk, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { UserError, type Job } from '../base/errors.ts';
import { giveWay, inSteps, stageOf, type Pacing } from '../base/giveWay.ts';
import { joinBlocks } from '../channels/blocks.ts';
import type { SampleBlock } from '../channels/sample.ts';
import { selectDocumentRows, type Collection, type DocumentRow } from '../database/documents.ts';
import type { Entry } from '../database/entry.ts';
import { jsonOf } from '../database/shelf.ts';
import type { CopiedRecord } from '../engine/copies/sessionCopy.ts';
import { NoPositions } from '../engine/finishedDrive.ts';
import { addedLogs } from '../sessions/addedLogs.ts';
import { batchesOf, runsOf } from '../sessions/copies/runs.ts';
import { isLeftOut, sessionGaps } from '../sessions/gaps.ts';
import { packInChunks } from '../sessions/packing/packedBlock.ts';
import { TIMING_VERSION } from '../sessions/session.ts';
import type { Storage } from '../storage/storage.ts';
import { exchangeEntries } from '../wall/uplink/exchangeEntries.ts';
import type { Asking } from '../wall/uplink/serverLink.ts';
import { decodeBatch, type StoredBatches } from '../wall/wire/batch.ts';
import type { ListedSession } from '../wall/wire/listing.ts';
import { isWallPage, OTHER_PAGES, PAGED, PAGES_AT_A_TIME, type AnyPage } from '../wall/wire/record.ts';
import { inEither, lengthMsOf, notIn, type Holdings, type Spans } from '../wall/wire/spans.ts';
import { summaryOf } from '../wall/wire/summary.ts';
import { logsToFetch } from './addedSamples.ts';
import { sessionOf } from './listing.ts';
import { fetchedPart, goesInOtherPages, holdingsOf, onWire, searchDigestOf } from './ourCopy.ts';
import type { CopyNeeds, Fetched } from './ourCopy.ts';

const NOTHING: Fetched = { spans: [], withoutPosition: [], positionsAdded: 0, logCount: 0 };
const otherItemSchema = z.object({ id: z.string(), item: z.unknown() });

/** Samples wait in a session that is set aside, which outlasts Cancel, a lost link and a restart. */
const waitingIdOf = (sessionId: string) => `fetching ${sessionId}`;

export const dropPartFetched = ({ sessions }: Storage, sessionId: string) => sessions.purge(waitingIdOf(sessionId));

/** What came before a file was added to the session is fetched again. */
async function openWaiting(storage: Storage, sessionId: string, { logCount }: Fetched) {
  const { documents, sessions } = storage;
  const id = waitingIdOf(sessionId);
  const progress = documents.of(fetchedPart, id);
  const sofar = (await progress.all()).find((held) => held.logCount === logCount);
  if (!sofar) {
    await dropPartFetched(storage, sessionId);
    await sessions.create({ id, source: 'imported', status: 'importing', startedUtcMs: 0, startMs: 0, carId: '' });
    await sessions.setAside(id);
  }
  return { id, progress, sofar: sofar ?? NOTHING };
}

/** Spans that lack position are fetched again once the server has gained some. */
const settledIn = (held: Holdings | Fetched, { positionsAdded }: Fetched) =>
  'positionsAdded' in held && held.positionsAdded !== positionsAdded
    ? notIn(held.spans, held.withoutPosition)
    : held.spans;

/** A car's batches are a few rows each, and are packed again as the recorder would have. */
async function* chunksOf({ batches, channelLists }: StoredBatches, pacing: Pacing) {
  let parts: SampleBlock[] = [];
  for (const [index, batch] of batches.entries()) {
    await giveWay(pacing);
    parts.push(decodeBatch(batch, channelLists[batch.channelListId]));
    if (batches[index + 1]?.channelListId === batch.channelListId) continue;
    yield* await inSteps(packInChunks(joinBlocks(parts)), pacing);
    parts = [];
  }
}

async function fetchSamples(
  storage: Storage,
  link: Asking,
  sessionId: string,
  wanted: Spans,
  theirs: Fetched,
  job: Job,
) {
  const pacing = { ...job, clock: storage.clock };
  const { id, progress, sofar } = await openWaiting(storage, sessionId, theirs);
  let spans = settledIn(sofar, theirs);
  for (let rest = notIn(wanted, spans); rest.length > 0; rest = notIn(wanted, spans)) {
    await giveWay(pacing, 1 - lengthMsOf(rest) / lengthMsOf(wanted));
    const [[fromMs, toMs]] = rest;
    const stored = await link.ask({ type: 'fetchSamples', sessionId, fromMs, toMs });
    for await (const runs of batchesOf(runsOf(chunksOf(stored, pacing)))) await storage.sessions.fill(id, runs);
    spans = inEither(spans, [[fromMs, Math.max(fromMs, stored.nextMs === null ? toMs : stored.nextMs - 1)]]);
    await progress.put({ ...theirs, spans });
  }
  return storage.sessions.asSent.packed(id);
}

const rowOf = <T>(collection: Collection<T>, item: T): DocumentRow => ({
  collection: collection.name,
  id: collection.idOf(collection.schema.parse(item)),
  json: jsonOf(collection, item),
});

function rowsIn(page: AnyPage): DocumentRow[] {
  if (isWallPage(page)) return page.items.map((item) => rowOf<unknown>(PAGED[page.name], item));
  const collection = page.name.slice(OTHER_PAGES.length);
  const items = goesInOtherPages(collection) ? otherItemSchema.array().parse(page.items) : [];
  return items.map(({ id, item }) => ({ collection, id, json: JSON.stringify(item) }));
}

async function fetchDocuments(link: Asking, sessionId: string) {
  const { held } = await link.ask({ type: 'comparePages', sessionId, summary: summaryOf([]) });
  const rows: DocumentRow[] = [];
  for (const heads of chunk(sortBy(held, ['index']), PAGES_AT_A_TIME)) {
    rows.push(...sortBy(await link.ask({ type: 'fetchPages', sessionId, heads }), ['index']).flatMap(rowsIn));
  }
  return rows;
}

/** The server's copy, with a gap wherever it has no samples yet. */
async function fetchRecord(link: Asking, listed: ListedSession, spans: Spans): Promise<CopiedRecord> {
  const listedSession = sessionOf(listed);
  const session = { ...listedSession, endMs: Math.max(listedSession.endMs, spans[spans.length - 1][1]) };
  let entries: Entry[] = [];
  await exchangeEntries(link, onWire(listed), { ours: [], takeIn: async (all) => (entries = all) });
  const holes = notIn([[onWire(session).startMs, Math.round(session.endMs)]], spans).map(([fromMs, toMs]) =>
    rowOf(sessionGaps, { fromMs, toMs, cause: 'unsent' }),
  );
  return { session, entries, documents: [...(await fetchDocuments(link, listed.id)), ...holes] };
}

/** Brings a session from the team's server, or what our copy lacks of it. It carries on from where it last stopped. */
export async function fetchSession(needs: CopyNeeds, link: Asking, listed: ListedSession, job: Job) {
  const { database, documents, editor, sessions } = needs;
  const { id } = listed;
  const theirs = {
    ...(await link.ask({ type: 'holdings', sessionId: id })),
    positionsAdded: listed.positionsAdded,
    logCount: listed.addedLogs.length,
  };
  if (theirs.spans.length === 0) throw new UserError('The server has none of its samples. Try again later.');

  const here = await sessions.get(id);
  const ours = here ? await holdingsOf(needs, here) : NOTHING;
  const isOriginal = !('positionsAdded' in ours) && !(await documents.of(sessionGaps, id).all()).some(isLeftOut);
  const logs = await logsToFetch(needs, listed);
  const added = inEither(
    logs.flatMap(({ spans }) => spans),
    [],
  );
  const wanted = notIn(theirs.spans, notIn(settledIn(ours, theirs), added));
  const samples = await fetchSamples(needs, link, id, wanted, theirs, stageOf(job, 0, 0.9));

  const record = await fetchRecord(link, listed, theirs.spans);
  const fetched: Fetched = {
    ...theirs,
    spans: inEither(ours.spans, theirs.spans),
    withoutPosition: inEither(notIn(ours.withoutPosition, theirs.spans), theirs.withoutPosition),
  };
  // The server's results have been through the position rule, so an original keeps its own.
  const isGap = ({ collection }: DocumentRow) => collection === sessionGaps.name;
  const rows = isOriginal
    ? [...record.documents.filter(isGap), ...(await selectDocumentRows(database, id)).filter((row) => !isGap(row))]
    : [...record.documents, rowOf(fetchedPart, fetched)];
  rows.push(...logs.map((log) => rowOf(addedLogs, log)));
  const entries = isOriginal ? await needs.entries.all(id) : record.entries;
  await giveWay({ ...job, clock: needs.clock }, 0.95);

  async function* copies() {
    yield { id, samples, record: async () => ({ ...record, entries, documents: rows }) };
  }
  await editor.takeInCopies(copies());
  if (!isOriginal) await documents.of(fetchedPart, id).put(fetched);
  await documents.of(addedLogs, id).put(...logs);
  await dropPartFetched(needs, id);
  if (!isOriginal) await followEntries(needs, listed, record.entries);
}

/** The server's results may be older than its entries, since only some devices send them. */
async function followEntries({ editor, sessions }: CopyNeeds, { id, card }: ListedSession, entries: readonly Entry[]) {
  await editor.mergeEntries(id, []);
  if (card?.fields.status === 'complete' && card.searchedUnder !== searchDigestOf(entries)) {
    await editor.searchAgain(id, { of: 'everything' }).catch((error) => {
      if (!(error instanceof NoPositions)) throw error;
    });
  }
  if (((await sessions.get(id))?.timingVersion ?? Infinity) < TIMING_VERSION) await editor.measureAgain(id);
}
