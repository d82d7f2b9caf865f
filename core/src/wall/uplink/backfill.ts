import { range } from 'es-toolkit';
import { blockWithin, joinBlocks, sliceBlock } from '../../channels/blocks.ts';
import type { Channel } from '../../channels/channel.ts';
import type { SampleBlock, Span } from '../../channels/sample.ts';
import { encodeBlock } from '../../sessions/packing/blockCodec.ts';
import type { SessionStore } from '../../sessions/session.ts';
import type { Holdings, SessionOnWire } from '../wire/uplink.ts';
import type { CarLink } from './carLink.ts';

/** About 15 kB. One is sent at a time, so on a weak signal the present waits for no more than that. */
const PIECE_CELLS = 30_000;

interface Needs {
  link: CarLink;
  sessions: SessionStore;
}

/**
 * Makes the server's samples of a session equal the phone's, as far as `untilMs`. It goes by what the server says that it
 * holds, so it needs no memory of what was sent, and also repairs a server that was restored from a backup.
 */
export async function backfill(needs: Needs, session: SessionOnWire, untilMs: number) {
  for (;;) {
    const holdings = await needs.link.ask({ type: 'holdings', sessionId: session.id });
    const missing = missingSpans(holdings, session.startMs, untilMs);
    if (missing.length === 0) return;
    for (const span of missing.reverse()) await fill(needs, session, span);
  }
}

function missingSpans({ spans }: Holdings, startMs: number, untilMs: number) {
  return range(spans.length + 1)
    .map((index) => ({
      fromMs: Math.max(startMs, (spans[index - 1]?.[1] ?? -Infinity) + 1),
      toMs: Math.min(untilMs, (spans[index]?.[0] ?? Infinity) - 1),
    }))
    .filter(({ fromMs, toMs }) => fromMs <= toMs);
}

async function fill({ link, sessions }: Needs, session: SessionOnWire, span: Required<Span>) {
  let fromMs = span.fromMs;
  let named: readonly Channel[] | undefined;

  async function send(channels: readonly Channel[], toMs: number, payload?: Uint8Array) {
    if (channels !== named) link.tell({ type: 'backfill', session, channels: link.unlessNamed(channels) });
    named = channels;
    await link.ask({ type: 'fill', fromMs, toMs }, payload);
    fromMs = toMs + 1;
  }

  for await (const whole of piecesOf(sessions.asSent.blocks(session.id, span))) {
    const piece = blockWithin(whole, { fromMs });
    if (piece.tMs.length > 0) await send(piece.channels, piece.tMs[piece.tMs.length - 1], encodeBlock(piece));
  }
  if (fromMs <= span.toMs) await send(named ?? [], span.toMs);
}

/** Cuts blocks to one size, and never between samples that share a moment. */
async function* piecesOf(blocks: AsyncIterable<SampleBlock>) {
  let rest: SampleBlock | undefined;
  for await (const block of blocks) {
    if (rest && rest.channels !== block.channels) yield rest;
    rest = rest?.channels === block.channels ? joinBlocks([rest, block]) : block;
    const rows = Math.ceil(PIECE_CELLS / (block.channels.length + 1));
    for (let cut = rows; cut < rest.tMs.length; cut++) {
      if (rest.tMs[cut] === rest.tMs[cut - 1]) continue;
      yield sliceBlock(rest, 0, cut);
      rest = sliceBlock(rest, cut);
      cut = rows - 1;
    }
  }
  if (rest) yield rest;
}
