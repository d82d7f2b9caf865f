import { UserError } from '@rtd/core/base/errors';
import type { Channel } from '@rtd/core/channels/channel';
import { decodeBlock } from '@rtd/core/sessions/packing/blockCodec';
import { batchOnWire } from '@rtd/core/wall/wire/batch';
import type { Report, Run, WallEvent } from '@rtd/core/wall/wire/downlink';
import { digestedPage, PAGED } from '@rtd/core/wall/wire/record';
import { carStatusSchema, type CarStatus } from '@rtd/core/wall/wire/status';
import { differenceFrom, digestOf } from '@rtd/core/wall/wire/summary';
import type { ReplyTo, SessionOnWire, UplinkMessage } from '@rtd/core/wall/wire/uplink';
import type { z } from 'zod';
import type { Access } from './access.ts';
import type { Wall } from './context.ts';
import { entryShelf } from './entryShelf.ts';
import { noteReceipt } from './orders.ts';
import { channelListIdOf, sessionShelf } from './sessionShelf.ts';

const NO_CHANNELS = 'Samples came before their channel list.';
/** What reading one counts for in the car's rate. */
const BYTES_FOR_A_DIGEST = 50;

type Handlers = {
  [Message in UplinkMessage as Message['type']]: (message: Message, payload: Uint8Array) => Promise<ReplyTo<Message>>;
};

/** Checks, stores and relays what one car sends on one socket. */
export function createIntake(wall: Wall, car: Access & { carId: string }, charge: (bytes: number) => void) {
  const { database, relay, limits } = wall;
  const { teamId, carId } = car;
  const shelfOf = (sessionId: string) => sessionShelf(database, { teamId, sessionId });
  const entriesOf = (sessionId: string) => entryShelf(wall, { teamId, sessionId });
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

  async function open(session: SessionOnWire) {
    const shelf = shelfOf(session.id);
    await shelf.open(session, carId);
    return shelf;
  }

  const handlers: Handlers = {
    async run({ session, channels = named, fromMs }) {
      named = channels;
      nextMs = fromMs;
      run = { sessionId: session?.id ?? null, channels, channelListId: channelListIdOf(channels) };
      const json = withinLimit(run);
      if (session) {
        const shelf = await open(session);
        await shelf.moveTo(carId);
        await shelf.addChannelList(channels);
      }
      await database.query('UPDATE cars SET run = $2 WHERE id = $1', [carId, json]);
      await publish({ type: 'run', carId, run });
    },

    async batch({ deltaMs, lateS }, data) {
      if (!run) throw new UserError(NO_CHANNELS);
      const { sessionId, channelListId, channels } = run;
      const batch = { fromMs: nextMs, toMs: lastMomentOf(data, channels, nextMs), channelListId, data };
      nextMs = batch.toMs + 1;
      await publish({ type: 'batch', carId, deltaMs, lateS, ...batchOnWire(batch) });
      if (sessionId) await shelfOf(sessionId).addBatch(batch);
    },

    async backfill({ session, channels = named }) {
      named = channels;
      backfill = { sessionId: session.id, channels, channelListId: channelListIdOf(channels) };
      withinLimit(backfill);
      await (await open(session)).addChannelList(channels);
    },

    async fill({ fromMs, toMs }, data) {
      if (!backfill) throw new UserError(NO_CHANNELS);
      const { sessionId, channelListId, channels } = backfill;
      const lastMs = data.length > 0 ? lastMomentOf(data, channels, fromMs) : fromMs;
      if (lastMs > toMs) throw new UserError('Samples lie outside their span.');
      await shelfOf(sessionId).addBatch({ fromMs, toMs, channelListId, data });
      if (data.length > 0) await publish({ type: 'filled', sessionId, toMs });
    },

    holdings: ({ sessionId }) => shelfOf(sessionId).holdings(),

    async compare({ sessionId, pages, entries }) {
      const heads = (await shelfOf(sessionId).pageHeads()).filter(({ digest }) => digest !== digestOf([]));
      const digests = await entriesOf(sessionId).digests();
      charge(BYTES_FOR_A_DIGEST * (heads.length + digests.length));
      const { buckets, held } = differenceFrom(entries, digests, (digested) => digested);
      return {
        isKnown: await shelfOf(sessionId).exists(),
        pages: differenceFrom(pages, heads, digestedPage),
        entries: { buckets, held: held.map(({ digest }) => digest) },
      };
    },

    async page({ session, page: sent }) {
      const page = { ...sent, items: sent.items.map((item) => checked<unknown>(PAGED[sent.name].schema, item)) };
      await (await open(session)).putPage(page);
      await publish({ type: 'page', sessionId: session.id, page });
    },

    async entries({ session, entries }) {
      await open(session);
      await entriesOf(session.id).merge(entries);
    },

    fetchEntries: ({ sessionId, digests }) => entriesOf(sessionId).withDigests(digests),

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

  return (message: UplinkMessage, payload: Uint8Array) => handlers[message.type](message as never, payload);
}

function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new UserError(`The server cannot read "${result.error.issues[0].path.join('.')}".`);
  return result.data;
}
