import { UserError } from '@rtd/core/base/errors';
import type { Channel } from '@rtd/core/channels/channel';
import { decodeBlock } from '@rtd/core/sessions/packing/blockCodec';
import type { Report, Run, WallEvent } from '@rtd/core/wall/wire/downlink';
import { SHARED } from '@rtd/core/wall/wire/records';
import { carStatusSchema, type CarStatus } from '@rtd/core/wall/wire/status';
import type { Holdings, UplinkMessage } from '@rtd/core/wall/wire/uplink';
import type { z } from 'zod';
import type { Access } from './access.ts';
import type { Wall } from './context.ts';
import { noteReceipt } from './orders.ts';
import { createSessionShelf, layoutOf } from './sessionShelf.ts';

const NO_CHANNELS = 'Samples came before their channel list.';

type Handlers = {
  [Message in UplinkMessage as Message['type']]: (message: Message, payload: Uint8Array) => Promise<Holdings | void>;
};

/** Checks, stores and relays what one car sends on one socket. */
export function createIntake(wall: Wall, car: Access & { carId: string }, charge: (bytes: number) => void) {
  const { database, relay, limits } = wall;
  const { teamId, carId } = car;
  const shelf = createSessionShelf(database, carId);
  let status: CarStatus | undefined;
  let named: Channel[] = [];
  let run: Run | undefined;
  let nextMs = 0;
  let backfill: (Run & { sessionId: string }) | undefined;

  const publish = async (event: WallEvent) => charge(await relay.publish(teamId, event));

  /** These are kept with the car, and go into every viewer's snapshot. */
  function withinLimit(description: Run | Report) {
    const json = JSON.stringify(description);
    if (json.length > limits.descriptionBytes) throw new UserError('The channel list or status is too long.');
    return json;
  }

  /** Unpacks the whole block, so that nothing is stored or relayed that a viewer could not read. */
  function lastMomentOf(payload: Uint8Array, channels: Channel[], fromMs: number): number {
    const { tMs } = decodeBlock(payload, channels);
    charge(tMs.length * (channels.length + 1));
    if (!(tMs[0] >= fromMs)) throw new UserError('Samples are out of order.');
    return tMs[tMs.length - 1];
  }

  const handlers: Handlers = {
    async run({ session, channels = named, fromMs }) {
      named = channels;
      const sessionId = session && (await shelf.open(session));
      run = {
        sessionId,
        channels,
        layout: sessionId ? await shelf.addLayout(sessionId, channels) : layoutOf(channels),
      };
      nextMs = fromMs;
      await database.query('UPDATE cars SET run = $2 WHERE id = $1', [carId, withinLimit(run)]);
      await publish({ type: 'run', carId, run });
    },

    async batch({ deltaMs, lateS }, payload) {
      if (!run) throw new UserError(NO_CHANNELS);
      const { sessionId, layout, channels } = run;
      const span = { fromMs: nextMs, toMs: lastMomentOf(payload, channels, nextMs) };
      nextMs = span.toMs + 1;
      const data = Buffer.from(payload).toString('base64');
      await publish({ type: 'batch', carId, deltaMs, lateS, layout, data });
      if (sessionId) await shelf.addBatch(sessionId, span, layout, payload);
    },

    async backfill({ session, channels = named }) {
      named = channels;
      const sessionId = await shelf.open(session);
      backfill = { sessionId, channels, layout: await shelf.addLayout(sessionId, channels) };
    },

    async fill({ fromMs, toMs }, payload) {
      if (!backfill) throw new UserError(NO_CHANNELS);
      const { sessionId, layout, channels } = backfill;
      const lastMs = payload.length > 0 ? lastMomentOf(payload, channels, fromMs) : fromMs;
      if (lastMs > toMs) throw new UserError('Samples lie outside their span.');
      await shelf.addBatch(sessionId, { fromMs, toMs }, layout, payload);
      if (payload.length > 0) await publish({ type: 'filled', sessionId, toMs });
    },

    holdings: async ({ session }) => shelf.holdings(await shelf.open(session)),

    async page({ session, page: { name, index, items }, digest }) {
      const page = { name, index, items: items.map((item) => checked<unknown>(SHARED[name].schema, item)) };
      const sessionId = await shelf.open(session);
      await shelf.putPage(sessionId, page, digest);
      await publish({ type: 'page', sessionId, page });
    },

    async status({ changes, nowMs, sampleAgeMs }) {
      status = checked(carStatusSchema, { ...status, ...changes });
      const report = { status, nowMs, sampleAgeMs };
      await database.query('UPDATE cars SET report = $2, reported_at = now() WHERE id = $1', [
        carId,
        withinLimit(report),
      ]);
      await publish({ type: 'report', carId, report });
    },

    receipt: (receipt) => noteReceipt(wall, car, receipt),
  };

  return async (message: UplinkMessage, payload: Uint8Array) =>
    (await handlers[message.type](message as never, payload)) ?? undefined;
}

function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new UserError(`The server cannot read "${result.error.issues[0].path.join('.')}".`);
  return result.data;
}
