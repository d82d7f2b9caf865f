import { UserError } from '@rtd/core/base/errors';
import type { Channel } from '@rtd/core/channels/channel';
import type { Span } from '@rtd/core/channels/sample';
import { decodeBlock } from '@rtd/core/sessions/packing/blockCodec';
import { batchOnWire, type Batch } from '@rtd/core/wall/wire/batch';
import type { Report, Run, WallEvent } from '@rtd/core/wall/wire/downlink';
import { digestedPage, PAGED } from '@rtd/core/wall/wire/record';
import { carStatusSchema, type CarStatus } from '@rtd/core/wall/wire/status';
import { differenceFrom, digestOf } from '@rtd/core/wall/wire/summary';
import { momentSchema, type ReplyTo, type SessionOnWire, type UplinkMessage } from '@rtd/core/wall/wire/uplink';
import type { z } from 'zod';
import type { Access } from './access.ts';
import { addPosition } from './addPosition.ts';
import type { Wall } from './context.ts';
import { entryShelf } from './entryShelf.ts';
import { keepLinksThroughRaces } from './links.ts';
import { noteReceipt } from './orders.ts';
import { NoRoom, type Quota } from './quota.ts';
import { fillTopic } from './relay.ts';
import { channelListIdOf, sessionShelf } from './sessionShelf.ts';

const NO_CHANNELS = 'Samples came before their channel list.';
const OUTSIDE_SPAN = 'Samples lie outside their span.';
/** What reading one counts for in the car's rate. */
const BYTES_FOR_A_DIGEST = 50;

type Handlers = {
  [Message in UplinkMessage as Message['type']]: (message: Message, payload: Uint8Array) => Promise<ReplyTo<Message>>;
};

/** Checks, stores and relays what one car sends on one socket. */
export function createIntake(
  wall: Wall,
  car: Access & { carId: string },
  quota: Quota,
  charge: (bytes: number) => void,
) {
  const { database, relay, limits } = wall;
  const { teamId, carId } = car;
  const shelfOf = (sessionId: string) => sessionShelf(database, { teamId, sessionId });
  const entriesOf = (sessionId: string) => entryShelf(wall, { teamId, sessionId });
  const keepLinks = keepLinksThroughRaces(wall, teamId);
  let status: CarStatus | undefined;
  let named: Channel[] = [];
  let run: Run | undefined;
  let unshelved: { session: SessionOnWire; channels: Channel[] } | undefined;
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
  function unpack(payload: Uint8Array, channels: Channel[], fromMs: number) {
    const block = decodeBlock(payload, channels);
    charge(block.tMs.length * (channels.length + 1));
    if (!(block.tMs[0] >= fromMs)) throw new UserError('Samples are out of order.');
    return block;
  }

  function unpackWithin({ fromMs, toMs }: Required<Span>, payload: Uint8Array, channels: Channel[]) {
    const block = unpack(payload, channels, fromMs);
    if (block.tMs.at(-1)! > toMs) throw new UserError(OUTSIDE_SPAN);
    return block;
  }

  async function open(session: SessionOnWire, toStore: unknown) {
    await quota.claim('record', Buffer.byteLength(JSON.stringify(toStore)));
    const shelf = shelfOf(session.id);
    await shelf.open(session, carId);
    return shelf;
  }

  /** Tried again with each batch, since the team may have had no room for it. */
  async function shelveRun() {
    if (!unshelved) return;
    const shelf = await open(unshelved.session, unshelved.channels);
    await shelf.moveTo(carId);
    await shelf.addChannelList(unshelved.channels);
    unshelved = undefined;
  }

  async function store(sessionId: string, batch: Batch, lacksPosition: boolean) {
    await quota.claim('samples', batch.data.length);
    await shelfOf(sessionId).addBatch(batch, lacksPosition);
  }

  const handlers: Handlers = {
    async run({ session, channels = named, fromMs }) {
      named = channels;
      nextMs = fromMs;
      run = { sessionId: session?.id ?? null, channels, channelListId: channelListIdOf(channels) };
      const json = withinLimit(run);
      unshelved = session ? { session, channels } : undefined;
      await shelveRun().catch(passOverNoRoom);
      await database.query('UPDATE cars SET run = $2 WHERE id = $1', [carId, json]);
      await publish({ type: 'run', carId, run });
    },

    async batch({ deltaMs, lateS, lacksPosition }, data) {
      if (!run) throw new UserError(NO_CHANNELS);
      const { sessionId, channelListId, channels } = run;
      const batch = { fromMs: nextMs, toMs: unpack(data, channels, nextMs).tMs.at(-1)!, channelListId, data };
      nextMs = checked(momentSchema, batch.toMs) + 1;
      await publish({ type: 'batch', carId, deltaMs, lateS, ...batchOnWire(batch) });
      if (!sessionId) return;
      await shelveRun()
        .then(() => store(sessionId, batch, lacksPosition))
        .catch(passOverNoRoom);
    },

    async backfill({ session, channels = named }) {
      named = channels;
      const next = { sessionId: session.id, channels, channelListId: channelListIdOf(channels) };
      backfill = undefined;
      await (await open(session, withinLimit(next))).addChannelList(channels);
      backfill = next;
    },

    async fill({ fromMs, toMs, lacksPosition }, data) {
      if (!backfill) throw new UserError(NO_CHANNELS);
      const { sessionId, channelListId, channels } = backfill;
      if (fromMs > toMs) throw new UserError(OUTSIDE_SPAN);
      if (data.length > 0) unpackWithin({ fromMs, toMs }, data, channels);
      await store(sessionId, { fromMs, toMs, channelListId, data }, lacksPosition);
      if (data.length > 0) await relay.publish(fillTopic(teamId, sessionId), { fromMs, toMs });
    },

    async position({ sessionId, channels, fromMs, toMs, lacksPosition }, data) {
      const span = { fromMs, toMs };
      const position = unpackWithin(span, data, channels);
      await quota.claim('samples', Float64Array.BYTES_PER_ELEMENT * position.tMs.length * channels.length);
      await addPosition(shelfOf(sessionId), span, position, charge);
      if (!lacksPosition) await shelfOf(sessionId).notePositionWhole(span);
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
      await (await open(session, page)).putPage(page);
      await publish({ type: 'pages', sessionId: session.id, pages: [page] });
    },

    async entries({ session, entries }) {
      await open(session, entries);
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
      await keepLinks(report);
      await quota.refresh();
    },

    receipt: (receipt) => noteReceipt(wall, car, receipt),
  };

  return (message: UplinkMessage, payload: Uint8Array) => handlers[message.type](message as never, payload);
}

/** The present still reaches the wall. The car fills in what was not stored once there is room. */
function passOverNoRoom(error: unknown) {
  if (!(error instanceof NoRoom)) throw error;
}

function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new UserError(`The server cannot read "${result.error.issues[0].path.join('.')}".`);
  return result.data;
}
