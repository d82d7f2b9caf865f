import { chunk, isEqual } from 'es-toolkit';
import type { Channel } from '../channels/channel.ts';
import { isCached, selectDocumentRows, type DocumentRow } from '../database/documents.ts';
import type { Entry } from '../database/entry.ts';
import type { CopiedRecord } from '../engine/copies/sessionCopy.ts';
import { sessionGaps } from '../sessions/gaps.ts';
import { spanOf, type PackedBlock } from '../sessions/packing/packedBlock.ts';
import type { Storage } from '../storage/storage.ts';
import type { Part } from './parts.ts';

const ROWS_PER_PART = 100;

/** A session on its way into a file. Its documents hold no gaps. */
export interface Outgoing extends CopiedRecord {
  samples: AsyncIterable<PackedBlock>;
  /** Asked for after the samples, since reading those may find damage. */
  gaps(): Promise<DocumentRow[]>;
}

const isGap = ({ collection }: DocumentRow) => collection === sessionGaps.name;

export const documentParts = (all: readonly DocumentRow[]) =>
  chunk(all, ROWS_PER_PART).map((rows): Part => ({ kind: 'documents', rows }));

export const entryParts = (owner: string, all: readonly Entry[]) =>
  chunk(all, ROWS_PER_PART).map((rows): Part => ({ kind: 'entries', owner, rows }));

/** A running session is taken as far as it has got. */
export async function wholeSession(
  { database, entries, sessions }: Storage,
  id: string,
): Promise<Outgoing | undefined> {
  // Read before the session's end is, so that a running one holds no lap beyond its samples.
  const documents = await selectDocumentRows(database, id);
  const session = await sessions.get(id);
  return (
    session && {
      session,
      entries: await entries.all(id),
      documents: documents.filter((row) => !isGap(row) && !isCached(row)),
      samples: sessions.asSent.packed(id, { toMs: session.endMs }),
      gaps: async () => (await selectDocumentRows(database, id)).filter(isGap),
    }
  );
}

/** The same in a backup and in a session file. `onReach` is told how far into the session it has got. */
export async function* sessionParts(outgoing: Outgoing, onReach: (elapsedMs: number) => void): AsyncIterable<Part> {
  const { session, entries, documents, samples } = outgoing;
  yield { kind: 'session', session };
  yield* entryParts(session.id, entries);
  yield* documentParts(documents);
  let channels: readonly Channel[] | undefined;
  for await (const block of samples) {
    if (!isEqual(channels, block.channels)) yield { kind: 'channels', channels: [...(channels = block.channels)] };
    yield { kind: 'samples', bytes: block.bytes };
    onReach(spanOf(block).toMs - session.startMs);
  }
  yield* documentParts(await outgoing.gaps());
}
