import base64 from 'base64-js';
import type { Clock } from '../../base/clock.ts';
import type { Channel } from '../../channels/channel.ts';
import { blockOf } from '../../channels/sample.ts';
import type { OutgoingSample } from '../../privacy/positionRule.ts';
import type { Recorder } from '../../recording/recorder.ts';
import { encodeBlock } from '../../sessions/packing/blockCodec.ts';
import type { SessionStart } from '../../sessions/session.ts';
import type { Feed } from '../../sources/feed.ts';
import type { MathOnWire } from '../wire/uplink.ts';
import type { MathSample } from './outgoingMath.ts';
import type { ServerLink } from './serverLink.ts';

/** Longer batches pack smaller, and reach the pit later. Those of a slow source need longer to be worth their heads. */
const BATCH = { leastMs: 290, leastSamples: 6, mostMs: 550 };
/** For a burst of frames after a stall. It keeps a batch well under the server's limit. */
const MOST_CELLS = 60_000;

interface Needs {
  clock: Clock;
  feed: Pick<Feed, 'nowMs'>;
  recorder: Pick<Recorder, 'state'>;
  link(): ServerLink | undefined;
  deltaMs(): number;
  /** Samples before `settledMs` may have gone unsent, or without their position, and are left to the back-fill. */
  onBreak(): void;
}

/** Sends the present. It queues nothing: a batch that cannot go at once is skipped. */
export function createBatcher(needs: Needs) {
  const { clock, feed, recorder } = needs;
  let waiting: OutgoingSample[] = [];
  let waitingMath: MathSample[] = [];
  let session: SessionStart | null = null;
  let run:
    { link: ServerLink; session: SessionStart | null; channels: readonly Channel[]; math?: MathOnWire } | undefined;
  let settledMs = feed.nowMs() - 1;
  let lackedPosition = false;
  let [begunMs, heardMs] = [NaN, NaN];

  function flush() {
    const block = blockOf(waiting);
    const [{ channels }, math] = [block, waitingMath[0]?.math];
    const lacksPosition = waiting.some((sample) => sample.lacksPosition);
    if (lackedPosition && !lacksPosition) needs.onBreak();
    lackedPosition = lacksPosition;
    const link = needs.link();
    if (link && !link.isCongested()) {
      if (run?.link !== link || run.session !== session || run.channels !== channels || run.math !== math) {
        const fromMs = run?.session === session ? settledMs + 1 : block.tMs[0];
        link.tell({ type: 'run', session, channels: link.unlessNamed(channels), math, fromMs });
        run = { link, session, channels, math };
        needs.onBreak();
      }
      const lateS = Math.round((link.lagMs() + clock.monotonicMs() - heardMs) / 1000);
      const head = { deltaMs: Math.round(needs.deltaMs()), lateS, lacksPosition };
      const packedMath = math && base64.fromByteArray(encodeBlock(blockOf(waitingMath)));
      link.tell({ type: 'batch', ...head, math: packedMath }, encodeBlock(block));
    } else {
      run = undefined;
      needs.onBreak();
    }
    settledMs = waiting[waiting.length - 1].tMs;
    [waiting, waitingMath] = [[], []];
  }

  return {
    take(sample: OutgoingSample, math?: MathSample) {
      // Others may have shared the first sample's moment before we listened, so that moment is left to the back-fill.
      if (Number.isNaN(heardMs)) settledMs = sample.tMs;
      heardMs = clock.monotonicMs();

      // A batch is cut only once a later sample has come, so samples that share a moment travel together.
      const recording = recorder.state.get().session;
      const last = waiting.at(-1);
      const dueMs = waiting.length >= BATCH.leastSamples ? BATCH.leastMs : BATCH.mostMs;
      const isDue = heardMs - begunMs >= dueMs || waiting.length * sample.channels.length >= MOST_CELLS;
      const isCut = (isDue || math?.math !== waitingMath[0]?.math) && last && sample.tMs > last.tMs;
      if (last && (isCut || sample.channels !== last.channels || recording !== session)) flush();
      session = recording;
      if (sample.tMs <= settledMs) return;
      if (waiting.push(sample) === 1) begunMs = heardMs;
      if (math && (waiting.length === 1 || math.math === waitingMath[0]?.math)) waitingMath.push(math);
    },
    step() {
      if (waiting.length > 0 && clock.monotonicMs() - heardMs >= BATCH.mostMs) flush();
    },
    /** Every sample up to this moment has been sent or skipped. */
    settledMs: () => settledMs,
  };
}
