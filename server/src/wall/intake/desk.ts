import { UserError } from '@rtd/core/base/errors';
import type { Channel } from '@rtd/core/channels/channel';
import { decodeBlock } from '@rtd/core/sessions/packing/blockCodec';
import type { Batch } from '@rtd/core/wall/wire/batch';
import type { Report, Run, WallEvent } from '@rtd/core/wall/wire/downlink';
import type { ReplyTo, SessionOnWire, UplinkMessage } from '@rtd/core/wall/wire/uplink';
import type { z } from 'zod';
import type { Access } from '../access.ts';
import type { Wall } from '../context.ts';
import type { Quota } from '../quota.ts';
import { channelListIdOf, sessionShelf } from '../sessionShelf.ts';

export const NO_CHANNELS = 'Samples came before their channel list.';
export const OUTSIDE_SPAN = 'Samples lie outside their span.';

export type Handlers = {
  [Message in UplinkMessage as Message['type']]?: (message: Message, payload: Uint8Array) => Promise<ReplyTo<Message>>;
};

/** What all the handlers of one socket share. */
export function createDesk(wall: Wall, { teamId, carId }: Access, quota: Quota, charge: (bytes: number) => void) {
  const { database, relay, limits } = wall;
  const shelfOf = (sessionId: string) => sessionShelf(database, { teamId, sessionId });
  let named: Channel[] = [];

  return {
    ...{ wall, teamId, carId, quota, charge, shelfOf },
    publish: async (event: WallEvent) => charge(await relay.publish(teamId, event)),

    /** Without channels, those that were last named. */
    name(channels = named) {
      named = channels;
      return { channels, channelListId: channelListIdOf(channels) };
    },

    /** These are kept with the car, and go into every viewer's snapshot. */
    withinLimit(description: Run | Report) {
      const json = JSON.stringify(description);
      if (json.length > limits.descriptionBytes) throw new UserError('The channel list or status is too long.');
      return json;
    },

    /** Unpacks the whole block, so that nothing is stored or relayed that a viewer could not read. */
    unpack(payload: Uint8Array, channels: Channel[], fromMs: number) {
      const block = decodeBlock(payload, channels);
      charge(block.tMs.length * (channels.length + 1));
      if (!(block.tMs[0] >= fromMs)) throw new UserError('Samples are out of order.');
      return block;
    },

    async open(session: SessionOnWire, toStore: unknown) {
      await quota.claim('record', bytesOf(toStore));
      const shelf = shelfOf(session.id);
      await shelf.open(session, carId);
      return shelf;
    },

    async store(sessionId: string, batch: Batch, lacksPosition: boolean) {
      await quota.claim('samples', batch.data.length + (batch.math?.data.length ?? 0));
      await shelfOf(sessionId).addBatch(batch, lacksPosition);
    },
  };
}

export type Desk = ReturnType<typeof createDesk>;

export const bytesOf = (value: unknown) => Buffer.byteLength(JSON.stringify(value));

export function checked<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (!result.success) throw new UserError(`The server cannot read "${result.error.issues[0].path.join('.')}".`);
  return result.data;
}
