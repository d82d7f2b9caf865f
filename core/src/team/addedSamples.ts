import { addedLogs, logsLacking } from '../sessions/addedLogs.ts';
import { sessionGaps } from '../sessions/gaps.ts';
import { encodeBlock } from '../sessions/packing/blockCodec.ts';
import { piecesOf } from '../wall/uplink/backfill.ts';
import type { Asking } from '../wall/uplink/serverLink.ts';
import type { ListedSession } from '../wall/wire/listing.ts';
import { notIn, type Spans } from '../wall/wire/spans.ts';
import type { CopyNeeds } from './ourCopy.ts';

// A file that was added to a session brings samples for spans that the server already holds.

/** Those in our copy that the server has yet to get. A copy with holes cannot speak for them. */
export async function logsOwed({ documents }: CopyNeeds, id: string, listed: ListedSession | null) {
  const owed = logsLacking(listed?.addedLogs ?? [], await documents.of(addedLogs, id).all());
  const gaps = owed.length > 0 ? await documents.of(sessionGaps, id).all() : [];
  return gaps.some(({ cause }) => cause === 'leftOut' || cause === 'unsent') ? [] : owed;
}

export const logsToFetch = async ({ documents }: CopyNeeds, listed: ListedSession) =>
  logsLacking(await documents.of(addedLogs, listed.id).all(), listed.addedLogs);

/** The server lists a file only once it has all its samples. `justSent` went whole a moment ago. */
export async function sendAddedLogs(
  needs: CopyNeeds,
  link: Asking,
  listed: ListedSession | null,
  id: string,
  justSent: Spans,
) {
  for (const log of await logsOwed(needs, id, listed)) {
    for (const [fromMs, toMs] of notIn(log.spans, justSent)) {
      for await (const { block, ...piece } of piecesOf(needs, id, { fromMs, toMs }, 'everything')) {
        await link.ask(
          { type: 'addSamples', sessionId: id, channels: [...block.channels], ...piece },
          encodeBlock(block),
        );
      }
    }
    await link.ask({ type: 'logAdded', sessionId: id, log });
  }
}
