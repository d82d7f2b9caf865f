import { chunk, difference, differenceBy } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import { giveWay } from '../../base/giveWay.ts';
import type { Documents } from '../../database/documents.ts';
import type { Entries } from '../../database/entries.ts';
import { newerEntries, type Entry } from '../../database/entry.ts';
import { ENGINE_ENTRIES } from '../../engine/sessionEntries.ts';
import type { PositionRule } from '../../privacy/positionRule.ts';
import {
  digestedEntry,
  digestedPage,
  ENTRIES_AT_A_TIME,
  entryOnWireSchema,
  MOST_ENTRIES,
  MOST_PAGES,
  PAGE_ITEMS,
  PAGED,
  PAGED_NAMES,
  type Page,
} from '../wire/record.ts';
import { digestOf, inBuckets, summaryOf } from '../wire/summary.ts';
import type { Comparison, SessionOnWire } from '../wire/uplink.ts';
import type { CarLink } from './carLink.ts';

/** Those that decide laps and stops. A session's name, notes and video are not among them. */
export const WALL_ENTRY_KINDS = Object.values(ENGINE_ENTRIES).map(({ name }) => name);

/** As for samples, so that the present never waits for long. */
const PIECE_LENGTH = 15_000;

interface Needs {
  clock: Clock;
  link: CarLink;
  documents: Documents;
  entries: Entries;
  positionRule: PositionRule;
}

/** Finds how the server's results, gaps and entries of a session differ from the phone's. `send` makes that good. */
export async function compareRecord(needs: Needs, session: SessionOnWire) {
  const { link } = needs;
  const [pages, entries] = await Promise.all([pagesOf(needs, session.id), entriesOf(needs, session.id)]);
  const comparison = await link.ask({
    type: 'compare',
    sessionId: session.id,
    pages: summaryOf(pages.map(digestedPage)),
    entries: summaryOf(entries.map(digestedEntry)),
  });
  return {
    isOnServer: comparison.isKnown,
    async send() {
      await sendPages(link, session, pages, comparison.pages);
      await exchangeEntries(link, session, entries, comparison.entries);
    },
  };
}

/** Of each list, the newest first. */
async function pagesOf({ clock, documents, positionRule }: Needs, sessionId: string): Promise<Page[]> {
  const lists = PAGED_NAMES.map(async (name) => {
    const all = await positionRule.forResults(sessionId, await documents.of<unknown>(PAGED[name], sessionId).all());
    const pages: Page[] = [];
    for (const items of chunk(all, PAGE_ITEMS).slice(0, MOST_PAGES)) {
      await giveWay({ clock });
      pages.unshift({ name, index: pages.length, items, digest: digestOf(items) });
    }
    return pages;
  });
  return (await Promise.all(lists)).flat();
}

async function entriesOf({ entries, positionRule }: Needs, sessionId: string) {
  const all = await entries.all(sessionId);
  const forWall = all.filter(
    (entry) => WALL_ENTRY_KINDS.includes(entry.kind) && entryOnWireSchema.safeParse(entry).success,
  );
  return (await positionRule.forEntries(forWall)).slice(0, MOST_ENTRIES);
}

async function sendPages(link: CarLink, session: SessionOnWire, all: Page[], { buckets, held }: Comparison['pages']) {
  const ours = inBuckets(buckets, all, digestedPage);
  const changed = differenceBy(ours, held, (page) => JSON.stringify(digestedPage(page)));
  const gone = differenceBy(held, ours, (page) => digestedPage(page).key);
  for (const page of [...changed, ...gone.map((head) => ({ ...head, items: [], digest: digestOf([]) }))]) {
    await link.ask({ type: 'page', session, page });
  }
}

/** Sends those of our entries that the server lacks, and gives those of its own that we lack. */
export async function exchangeEntries(
  link: CarLink,
  session: SessionOnWire,
  all: readonly Entry[],
  { buckets, held }: Comparison['entries'],
) {
  const ours = inBuckets(buckets, all, digestedEntry);
  const digests = ours.map((entry) => digestedEntry(entry).digest);
  const theirs: Entry[] = [];
  for (const wanted of chunk(difference(held, digests), ENTRIES_AT_A_TIME)) {
    theirs.push(...(await link.ask({ type: 'fetchEntries', sessionId: session.id, digests: wanted })));
  }
  const unheld = ours.filter((_, index) => !held.includes(digests[index]));
  for (const entries of piecesOf(newerEntries(theirs, unheld))) await link.ask({ type: 'entries', session, entries });
  return newerEntries(ours, theirs);
}

function* piecesOf(entries: readonly Entry[]) {
  let piece: Entry[] = [];
  for (const entry of entries) {
    const isFull = piece.length === ENTRIES_AT_A_TIME || JSON.stringify([...piece, entry]).length > PIECE_LENGTH;
    if (isFull && piece.length > 0) yield piece;
    piece = isFull ? [entry] : [...piece, entry];
  }
  if (piece.length > 0) yield piece;
}
