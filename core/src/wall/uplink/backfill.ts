import { remove } from 'es-toolkit';
import { blockWithin, joinBlocks, sliceBlock } from '../../channels/blocks.ts';
import type { Channel } from '../../channels/channel.ts';
import type { SampleBlock, Span } from '../../channels/sample.ts';
import { tellsPosition } from '../../privacy/positionChannels.ts';
import type { PositionRule } from '../../privacy/positionRule.ts';
import type { Wanted } from '../../privacy/storedFilter.ts';
import { encodeBlock } from '../../sessions/packing/blockCodec.ts';
import { inBoth, notIn, type Holdings } from '../wire/spans.ts';
import type { SessionOnWire } from '../wire/uplink.ts';
import type { Asking } from './serverLink.ts';

/**
 * About 15 kB. One is sent at a time, so on a weak signal the present waits for no more than that. A piece of position
 * is smaller, since the server packs each batch that it touches again.
 */
const PIECE_CELLS: Record<Wanted, number> = { everything: 30_000, position: 3000 };

interface Needs {
  link: Asking;
  positionRule: PositionRule;
}

/**
 * Gives the server those samples of a session that it lacks and our copy holds. It goes by what the server says that it
 * has, so it needs no memory of what was sent, and also repairs a server that was restored from a backup.
 *
 * Position that was held back after `reviewedMs` is sent too, if it has since become free to leave.
 */
export async function backfill(needs: Needs, session: SessionOnWire, ours: Holdings, reviewedMs = -Infinity) {
  const ask = () => needs.link.ask({ type: 'holdings', sessionId: session.id });
  let theirs = await ask();
  const hadBefore = theirs.spans;
  for (; notIn(ours.spans, theirs.spans).length > 0; theirs = await ask()) {
    for (const [fromMs, toMs] of notIn(ours.spans, theirs.spans).reverse())
      await fill(needs, session, { fromMs, toMs }, ours);
  }
  const unreviewed = inBoth(notIn(ours.spans, ours.withoutPosition), [[reviewedMs + 1, Infinity]]);
  for (const [fromMs, toMs] of inBoth(unreviewed, theirs.withoutPosition).reverse())
    await addPosition(needs, session.id, { fromMs, toMs });
  return { lackedPosition: theirs.withoutPosition.length > 0, hadBefore };
}

async function fill(needs: Needs, session: SessionOnWire, span: Required<Span>, { withoutPosition }: Holdings) {
  const { link } = needs;
  let nextMs = span.fromMs;
  let named: readonly Channel[] | undefined;

  async function name(channels: readonly Channel[]) {
    if (channels !== named) await link.ask({ type: 'backfill', session, channels: link.unlessNamed(channels) });
    named = channels;
  }

  for await (const { block, ...piece } of piecesOf(needs, session.id, span, 'everything')) {
    await name(block.channels);
    const lacksPosition = piece.lacksPosition || inBoth([[piece.fromMs, piece.toMs]], withoutPosition).length > 0;
    await link.ask({ type: 'fill', ...piece, lacksPosition }, encodeBlock(block));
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
export async function* piecesOf(
  { positionRule }: Pick<Needs, 'positionRule'>,
  sessionId: string,
  span: Required<Span>,
  wanted: Wanted,
) {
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
