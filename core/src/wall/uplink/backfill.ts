import { range, remove } from 'es-toolkit';
import { blockWithin, joinBlocks, sliceBlock } from '../../channels/blocks.ts';
import type { Channel } from '../../channels/channel.ts';
import type { SampleBlock, Span } from '../../channels/sample.ts';
import { tellsPosition } from '../../privacy/positionChannels.ts';
import type { PositionRule } from '../../privacy/positionRule.ts';
import type { Wanted } from '../../privacy/storedFilter.ts';
import { encodeBlock } from '../../sessions/packing/blockCodec.ts';
import type { SessionOnWire, Spans } from '../wire/uplink.ts';
import type { CarLink } from './carLink.ts';

/**
 * About 15 kB. One is sent at a time, so on a weak signal the present waits for no more than that. A piece of position
 * is smaller, since the server packs each batch that it touches again.
 */
const PIECE_CELLS: Record<Wanted, number> = { everything: 30_000, position: 3000 };

interface Needs {
  link: CarLink;
  positionRule: PositionRule;
}

/**
 * Makes the server's samples of a session equal the phone's, as far as `untilMs`. It goes by what the server says that it
 * holds, so it needs no memory of what was sent, and also repairs a server that was restored from a backup.
 *
 * Position that was held back after `reviewedMs` is sent too, if it has since become free to leave.
 */
export async function backfill(needs: Needs, session: SessionOnWire, untilMs: number, reviewedMs = -Infinity) {
  for (;;) {
    const { spans, withoutPosition } = await needs.link.ask({ type: 'holdings', sessionId: session.id });
    const missing = within(between(spans), session.startMs, untilMs);
    for (const span of missing.reverse()) await fill(needs, session, span);
    if (missing.length > 0) continue;
    for (const span of within(withoutPosition, reviewedMs + 1, untilMs).reverse())
      await addPosition(needs, session.id, span);
    return;
  }
}

const between = (spans: Spans): Spans =>
  range(spans.length + 1).map((index) => [
    (spans[index - 1]?.[1] ?? -Infinity) + 1,
    (spans[index]?.[0] ?? Infinity) - 1,
  ]);

const within = (spans: Spans, startMs: number, endMs: number) =>
  spans
    .map(([fromMs, toMs]) => ({ fromMs: Math.max(fromMs, startMs), toMs: Math.min(toMs, endMs) }))
    .filter(({ fromMs, toMs }) => fromMs <= toMs);

async function fill(needs: Needs, session: SessionOnWire, span: Required<Span>) {
  const { link } = needs;
  let nextMs = span.fromMs;
  let named: readonly Channel[] | undefined;

  async function name(channels: readonly Channel[]) {
    if (channels !== named) await link.ask({ type: 'backfill', session, channels: link.unlessNamed(channels) });
    named = channels;
  }

  for await (const { block, ...piece } of piecesOf(needs, session.id, span, 'everything')) {
    await name(block.channels);
    await link.ask({ type: 'fill', ...piece }, encodeBlock(block));
    nextMs = piece.toMs + 1;
  }
  if (nextMs > span.toMs) return;
  await name(named ?? []);
  await link.ask({ type: 'fill', fromMs: nextMs, toMs: span.toMs, lacksPosition: false });
}

async function addPosition(needs: Needs, sessionId: string, span: Required<Span>) {
  for await (const { block, ...piece } of piecesOf(needs, sessionId, span, 'position')) {
    const channels = [...block.channels];
    const hasPosition = channels.some(
      (channel, column) => tellsPosition(channel) && block.columns[column].some(Boolean),
    );
    if (hasPosition) await needs.link.ask({ type: 'position', sessionId, channels, ...piece }, encodeBlock(block));
  }
}

/** Their spans follow on from each other. */
async function* piecesOf({ positionRule }: Needs, sessionId: string, span: Required<Span>, wanted: Wanted) {
  const heldBackMs: number[] = [];
  async function* blocks() {
    for await (const block of positionRule.forStored(sessionId, span, wanted)) {
      heldBackMs.push(...block.heldBackMs);
      yield block;
    }
  }

  let { fromMs } = span;
  for await (const whole of evenlyCut(blocks(), PIECE_CELLS[wanted])) {
    const block = blockWithin(whole, { fromMs });
    if (block.tMs.length === 0) continue;
    const toMs = block.tMs[block.tMs.length - 1];
    yield { block, fromMs, toMs, lacksPosition: remove(heldBackMs, (tMs) => tMs <= toMs).length > 0 };
    fromMs = toMs + 1;
  }
}

/** Cuts blocks to one size, and never between samples that share a moment. */
async function* evenlyCut(blocks: AsyncIterable<SampleBlock>, cells: number) {
  let rest: SampleBlock | undefined;
  for await (const block of blocks) {
    if (rest && rest.channels !== block.channels) yield rest;
    rest = rest?.channels === block.channels ? joinBlocks([rest, block]) : block;
    const rows = Math.ceil(cells / (block.channels.length + 1));
    for (let cut = rows; cut < rest.tMs.length; cut++) {
      if (rest.tMs[cut] === rest.tMs[cut - 1]) continue;
      yield sliceBlock(rest, 0, cut);
      rest = sliceBlock(rest, cut);
      cut = rows - 1;
    }
  }
  if (rest) yield rest;
}
