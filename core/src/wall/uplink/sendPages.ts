import { chunk, differenceBy } from 'es-toolkit';
import type { Clock } from '../../base/clock.ts';
import { giveWay } from '../../base/giveWay.ts';
import type { Documents } from '../../database/documents.ts';
import type { PositionRule } from '../../privacy/positionRule.ts';
import { digestedPage, MOST_PAGES, PAGE_ITEMS, PAGED, PAGED_NAMES, type AnyPage } from '../wire/record.ts';
import { digestOf, inBuckets, summaryOf } from '../wire/summary.ts';
import type { SessionOnWire } from '../wire/uplink.ts';
import type { Asking } from './serverLink.ts';

interface Needs {
  clock: Clock;
  documents: Documents;
  positionRule: PositionRule;
}

/** Those of the items that may leave the device, the newest page first. */
export async function pagesOf(needs: Needs, sessionId: string, name: AnyPage['name'], all: readonly unknown[]) {
  const pages: AnyPage[] = [];
  for (const items of chunk(await needs.positionRule.forResults(sessionId, all), PAGE_ITEMS).slice(0, MOST_PAGES)) {
    await giveWay({ clock: needs.clock });
    pages.unshift({ name, index: pages.length, items, digest: digestOf(items) });
  }
  return pages;
}

/** A session's results and gaps. */
export async function wallPagesOf(needs: Needs, sessionId: string) {
  const lists = PAGED_NAMES.map(async (name) =>
    pagesOf(needs, sessionId, name, await needs.documents.of<unknown>(PAGED[name], sessionId).all()),
  );
  return (await Promise.all(lists)).flat();
}

/** Makes the server's pages of a session equal these, by sending those that differ. */
export async function sendPages(link: Asking, session: SessionOnWire, all: AnyPage[]) {
  const summary = summaryOf(all.map(digestedPage));
  const { buckets, held } = await link.ask({ type: 'comparePages', sessionId: session.id, summary });
  const ours = inBuckets(buckets, all, digestedPage);
  const changed = differenceBy(ours, held, (page) => JSON.stringify(digestedPage(page)));
  const gone = differenceBy(held, ours, (page) => digestedPage(page).key);
  for (const page of [...changed, ...gone.map((head) => ({ ...head, items: [], digest: digestOf([]) }))]) {
    await link.ask({ type: 'page', session, page });
  }
}
