import { chunk, difference, partition } from 'es-toolkit';
import { newerEntries, type Entry } from '../../database/entry.ts';
import type { PositionRule } from '../../privacy/positionRule.ts';
import { digestedEntry, ENTRIES_AT_A_TIME, entryOnWireSchema, MOST_ENTRIES } from '../wire/record.ts';
import { inBuckets, summaryOf } from '../wire/summary.ts';
import type { OwnerOnWire } from '../wire/uplink.ts';
import type { Asking } from './serverLink.ts';

/** As for samples, so that the present never waits for long. */
const PIECE_LENGTH = 15_000;

/** Those that may leave the device, and that the server would take. */
export async function fitToSend(positionRule: PositionRule, entries: readonly Entry[]) {
  const storable = entries.filter((entry) => entryOnWireSchema.safeParse(entry).success);
  return (await positionRule.forEntries(storable)).slice(0, MOST_ENTRIES);
}

interface Trade {
  ours: readonly Entry[];
  /** Is given those of the server's that are newer than ours, if any, and all that it holds. */
  takeIn(newer: Entry[], held: Entry[]): Promise<unknown>;
  /** The server once had this session. If it has deleted it since, nothing is sent. */
  wasSent?: boolean;
}

/**
 * Takes in the server's entries that we lack, and then sends those that it lacks, so that a full quota holds up only
 * the second. Tells whether it did so.
 */
export async function exchangeEntries(link: Asking, owner: OwnerOnWire, { ours, takeIn, wasSent }: Trade) {
  const summary = summaryOf(ours.map(digestedEntry));
  const { isKnown, buckets, held } = await link.ask({ type: 'compareEntries', owner, summary });
  if (wasSent && !isKnown) return false;

  const digestOf = (entry: Entry) => digestedEntry(entry).digest;
  const onServer = new Set(held);
  const [same, unheld] = partition(inBuckets(buckets, ours, digestedEntry), (entry) => onServer.has(digestOf(entry)));
  const theirs: Entry[] = [];
  for (const digests of chunk(difference(held, same.map(digestOf)), ENTRIES_AT_A_TIME)) {
    theirs.push(...(await link.ask({ type: 'fetchEntries', owner, digests })));
  }
  const newer = newerEntries(ours, entryOnWireSchema.array().parse(theirs));
  if (newer.length > 0) await takeIn(newer, [...difference(ours, unheld), ...theirs]);
  for (const entries of piecesOf(newerEntries(theirs, unheld))) await link.ask({ type: 'entries', owner, entries });
  return true;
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
