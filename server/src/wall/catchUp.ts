import type { Stop } from '@rtd/core/base/listeners';
import type { Span } from '@rtd/core/channels/sample';
import { batchOnWire } from '@rtd/core/wall/wire/batch';
import { TRACED_MS, TREND, type CatchUp, type WallEvent } from '@rtd/core/wall/wire/downlink';
import { digestedPage, PAGES_AT_A_TIME } from '@rtd/core/wall/wire/record';
import type { Spans } from '@rtd/core/wall/wire/spans';
import { differenceFrom } from '@rtd/core/wall/wire/summary';
import { chunk } from 'es-toolkit';
import { Refusal } from '../refusal.ts';
import type { Wall } from './context.ts';
import type { Guest } from './gate.ts';
import { createPace } from './pace.ts';
import { raceNewsFor } from './race/raceEdits.ts';
import { fillTopic } from './relay.ts';
import { sessionShelf } from './sessionShelf.ts';
import { trendsOf } from './trends.ts';

// One piece is under way at a time, so on a weak signal the present waits for no more than this.
const PIECE_BYTES = 50_000;

type Traces = NonNullable<CatchUp['traces']>;

/** Reads an event in turn with the live ones, and resolves with its size once the wall has it. */
export type Deliver = (read: () => Promise<WallEvent>) => Promise<number>;

/** Sends a wall what it says that it lacks, and each later back-fill of the traces that it shows. */
export function createCatchUp(wall: Wall, guest: Guest, deliver: Deliver) {
  const { database, relay, limits } = wall;
  const { socket, teamId, fail } = guest;
  const shelfOf = (sessionId: string) => sessionShelf(database, { teamId, sessionId });
  const pace = createPace(limits.viewerAsksPerSecond, limits.viewerBytesPerSecond);
  let turn = Promise.resolve();
  let waiting = 0;
  let untrended: Traces | undefined;
  const traced = new Map<string, Stop>();
  socket.once('close', () => traceOnly([]));

  function queue(work: () => Promise<void>) {
    if (++waiting > limits.viewerAsksWaiting) return fail(new Refusal(429, 'This page is asking too fast.'));
    turn = turn
      .then(pace.waitForTurn)
      .then(() => (socket.readyState === socket.OPEN ? work() : undefined))
      .then(() => void waiting--, fail);
  }

  async function send(read: Parameters<Deliver>[0]) {
    pace.charge(await deliver(read));
    await pace.waitForTurn();
  }

  async function sendPages({ sessionId, summary }: CatchUp['pages'][number]) {
    const shelf = shelfOf(sessionId);
    const all = (await shelf.isOnWall()) ? await shelf.pageHeads() : [];
    for (const heads of chunk(differenceFrom(summary, all, digestedPage).held, PAGES_AT_A_TIME)) {
      await send(async () => ({ type: 'pages', sessionId, pages: await shelf.pagesAt(heads) }));
    }
    await pace.waitForTurn();
  }

  async function sendTraces(sessionId: string, { fromMs = -Infinity, toMs = Infinity }: Span, except: Spans = []) {
    const shelf = shelfOf(sessionId);
    if (!(await shelf.isOnWall())) return;
    const endMs = await shelf.endMs();
    let nextMs: number | null = Math.max(fromMs, endMs - TRACED_MS);
    while (nextMs !== null && nextMs <= toMs && traced.has(sessionId)) {
      const stored = await shelf.batches(
        { fromMs: nextMs, toMs: Math.min(toMs, endMs) },
        { except, mostBytes: PIECE_BYTES, withMath: true },
      );
      const [batches, { channelLists }] = [stored.batches.map(batchOnWire), stored];
      if (batches.length > 0) await send(async () => ({ type: 'traces', sessionId, channelLists, batches }));
      nextMs = stored.nextMs;
    }
  }

  /** They are given up where the wall turns away. */
  async function sendTrends(sessionId: string, { fromMs = -Infinity, toMs = Infinity }: Span, except: Spans = []) {
    const shelf = shelfOf(sessionId);
    if (!(await shelf.isOnWall())) return;
    const endMs = await shelf.endMs();
    const span = { fromMs: Math.max(fromMs, endMs - TREND.longestMs), toMs: Math.min(toMs, endMs - TRACED_MS) };
    for await (const piece of trendsOf(wall, { teamId, sessionId }, span, except)) {
      if (!traced.has(sessionId)) return;
      await send(async () => ({ type: 'trends', sessionId, ...piece }));
    }
  }

  /** A whole race takes a while, so it goes beside whatever else the wall asks for. Only its latest word is acted on. */
  async function followWithTrends(traces: Traces) {
    const isUnderWay = untrended !== undefined;
    untrended = [...traces];
    if (isUnderWay) return;
    for (let next; (next = untrended.shift());) await sendTrends(next.sessionId, {}, next.spans).catch(fail);
    untrended = undefined;
  }

  function traceOnly(sessionIds: string[]) {
    for (const stop of traced.values()) stop();
    traced.clear();
    for (const sessionId of new Set(sessionIds)) traced.set(sessionId, trace(sessionId));
  }

  function trace(sessionId: string) {
    let unsent: Required<Span> | undefined;
    async function sendUnsent() {
      const span = unsent!;
      unsent = undefined;
      await sendTraces(sessionId, span);
      await sendTrends(sessionId, span);
    }
    return relay.subscribe(fillTopic(teamId, sessionId), (json) => {
      const filled: Required<Span> = JSON.parse(json);
      const { fromMs, toMs } = unsent ?? filled;
      if (!unsent) queue(sendUnsent);
      unsent = { fromMs: Math.min(fromMs, filled.fromMs), toMs: Math.max(toMs, filled.toMs) };
    });
  }

  return function take({ pages, races = [], traces }: CatchUp) {
    if (traces) traceOnly(traces.map(({ sessionId }) => sessionId));
    queue(async () => {
      for (const held of pages) await sendPages(held);
      for (const held of races) {
        await send(async () => ({ type: 'race', carId: held.carId, ...(await raceNewsFor(wall, teamId, held)) }));
      }
      for (const { sessionId, spans } of traces ?? []) await sendTraces(sessionId, {}, spans);
      if (traces) void followWithTrends(traces);
    });
  };
}
