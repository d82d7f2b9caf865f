import { blockWithin } from '@rtd/core/channels/blocks';
import type { Channel } from '@rtd/core/channels/channel';
import type { Span } from '@rtd/core/channels/sample';
import { decodeBlock, encodeBlock } from '@rtd/core/sessions/packing/blockCodec';
import { batchOnWire, type BatchOnWire } from '@rtd/core/wall/wire/batch';
import { TREND } from '@rtd/core/wall/wire/downlink';
import { inBoth, notIn, type Spans } from '@rtd/core/wall/wire/spans';
import { createThinner } from '@rtd/core/wall/wire/thinning';
import { range, uniq } from 'es-toolkit';
import type { Wall } from './context.ts';
import { OF_SESSION, queriesOn, sessionShelf, type SessionKey, type SessionShelf } from './sessionShelf.ts';

const PIECE_MS = 15 * TREND.stepMs;
/** So little is unpacked at a time that live batches hardly wait. */
const READ_BYTES = 50_000;
/** In one piece. A car that names more has its later ones left out of the trend. */
const MOST_LISTS = 50;

/** The thinned samples of a span, but for what a wall already has, newest first. Each piece is worked out once. */
export async function* trendsOf(wall: Wall, key: SessionKey, { fromMs, toMs }: Required<Span>, except: Spans) {
  const [shelf, query] = [sessionShelf(wall.database, key), queriesOn(wall.database, key)];
  const { spans: held, withoutPosition } = await shelf.holdings();
  const lacking = notIn(inBoth(held, [[fromMs, toMs]]), except);
  const pieces = lacking.flatMap(([from, to]) => range(Math.floor(from / PIECE_MS), Math.floor(to / PIECE_MS) + 1));

  async function batchesOf(span: Required<Span>, stamp: string) {
    const read = () =>
      query<{ batches: BatchOnWire[] }>(
        `SELECT batches FROM trends WHERE ${OF_SESSION} AND from_ms = $3 AND held = $4`,
        [span.fromMs, stamp],
      );
    async function make() {
      const batches = await thinned(shelf, span);
      await query(
        `INSERT INTO trends SELECT team_id, id, $3, $4, $5 FROM sessions WHERE team_id = $1 AND id = $2
         ON CONFLICT (team_id, session_id, from_ms) DO UPDATE SET held = excluded.held, batches = excluded.batches`,
        [span.fromMs, stamp, JSON.stringify(batches)],
      );
      return batches;
    }
    // Another wall may have had it made while this one waited for its turn.
    return (await read())[0]?.batches ?? wall.inThinningTurn(async () => (await read())[0]?.batches ?? make());
  }

  for (const piece of uniq(pieces).reverse()) {
    const whole: Spans = [[piece * PIECE_MS, (piece + 1) * PIECE_MS - 1]];
    const stamp = JSON.stringify([inBoth(held, whole), inBoth(withoutPosition, whole)]);
    const batches = await batchesOf({ fromMs: whole[0][0], toMs: whole[0][1] }, stamp);
    const lists = await shelf.channelLists(batches.map(({ channelListId }) => channelListId));
    const channelLists = Object.fromEntries(lists.map(({ id, channels }) => [id, channels]));
    yield { spans: inBoth(lacking, whole), batches, channelLists };
  }
}

/** A batch for each channel list, those of math included. */
async function thinned(shelf: SessionShelf, span: Required<Span>) {
  const thinners = new Map<string, ReturnType<typeof createThinner>>();
  function take(id: string, data: Uint8Array, channels: Channel[]) {
    const block = blockWithin(decodeBlock(data, channels), span);
    if (!thinners.has(id) && block.tMs.length > 0 && thinners.size < MOST_LISTS)
      thinners.set(id, createThinner(channels));
    thinners.get(id)?.take(block);
  }

  for (let fromMs: number | null = span.fromMs; fromMs !== null;) {
    const stored = await shelf.batches({ ...span, fromMs }, { mostBytes: READ_BYTES, withMath: true });
    for (const { channelListId, data, math } of stored.batches) {
      take(channelListId, data, stored.channelLists[channelListId]);
      if (math) take(math.channelListId, Buffer.from(math.data, 'base64'), stored.channelLists[math.channelListId]);
    }
    fromMs = stored.nextMs;
  }
  return [...thinners].map(([channelListId, { block }]) =>
    batchOnWire({ ...span, channelListId, data: encodeBlock(block()) }),
  );
}
