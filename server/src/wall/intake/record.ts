import { UserError } from '@rtd/core/base/errors';
import type { Channel } from '@rtd/core/channels/channel';
import type { Span } from '@rtd/core/channels/sample';
import type { Run } from '@rtd/core/wall/wire/downlink';
import { SHELVES } from '@rtd/core/wall/wire/listing';
import { digestedPage, isWallPage, PAGED } from '@rtd/core/wall/wire/record';
import { differenceFrom, digestOf } from '@rtd/core/wall/wire/summary';
import type { OwnerOnWire } from '@rtd/core/wall/wire/uplink';
import { WALL_ENTRY_KINDS } from '@rtd/core/wall/wire/wallEntries';
import { changesFor } from '../changes.ts';
import { entryShelf, type EntryOwner } from '../entryShelf.ts';
import { fillTopic } from '../relay.ts';
import { addPosition } from './addPosition.ts';
import { bytesOf, checked, NO_CHANNELS, OUTSIDE_SPAN, type Desk, type Handlers } from './desk.ts';

/** What reading one counts for in the socket's rate. */
const BYTES_FOR_A_DIGEST = 50;

/**
 * What is stored, which cars and the library's devices send alike. A crew link can put a car on the wall, so a car
 * reaches no more than that link does.
 */
export function recordHandlers(desk: Desk): Handlers {
  const { wall, teamId, carId, quota, charge, shelfOf } = desk;
  const isInReach = (sessionId: string) => (carId ? shelfOf(sessionId).hasCar() : shelfOf(sessionId).exists());
  let backfill: (Run & { sessionId: string }) | undefined;

  function ownerOf(named: OwnerOnWire): EntryOwner {
    if (typeof named !== 'string') return { teamId, sessionId: named.id };
    if ((named === SHELVES.wall) !== Boolean(carId)) throw new UserError('Those entries are out of reach.');
    return carId ? { teamId, carId } : { teamId, shelf: named };
  }
  const entriesOf = (owner: OwnerOnWire) =>
    entryShelf(wall, ownerOf(owner), carId && typeof owner !== 'string' ? WALL_ENTRY_KINDS : null);
  const isKnown = async (owner: OwnerOnWire) => typeof owner === 'string' || isInReach(owner.id);

  function unpackWithin({ fromMs, toMs }: Required<Span>, payload: Uint8Array, channels: Channel[]) {
    const block = desk.unpack(payload, channels, fromMs);
    if (block.tMs.at(-1)! > toMs) throw new UserError(OUTSIDE_SPAN);
    return block;
  }

  return {
    async backfill({ session, channels }) {
      const next = { sessionId: session.id, ...desk.name(channels) };
      backfill = undefined;
      await (await desk.open(session, desk.withinLimit(next))).addChannelList(next.channels);
      backfill = next;
    },

    async fill({ fromMs, toMs, lacksPosition }, data) {
      if (!backfill) throw new UserError(NO_CHANNELS);
      const { sessionId, channelListId, channels } = backfill;
      if (fromMs > toMs) throw new UserError(OUTSIDE_SPAN);
      if (data.length > 0) unpackWithin({ fromMs, toMs }, data, channels);
      await desk.store(sessionId, { fromMs, toMs, channelListId, data }, lacksPosition);
      if (data.length > 0) await wall.relay.publish(fillTopic(teamId, sessionId), { fromMs, toMs });
    },

    async position({ sessionId, channels, fromMs, toMs, lacksPosition }, data) {
      const span = { fromMs, toMs };
      const position = unpackWithin(span, data, channels);
      if (!(await isInReach(sessionId))) return;
      await quota.claim('samples', Float64Array.BYTES_PER_ELEMENT * position.tMs.length * channels.length);
      await addPosition(shelfOf(sessionId), span, position, charge);
      await shelfOf(sessionId).notePosition(span, lacksPosition);
    },

    /** A back-fill ends by asking this, so the library hears of its samples once, and not with each piece. */
    async holdings({ sessionId }) {
      if (!(await isInReach(sessionId))) return { spans: [], withoutPosition: [] };
      await shelfOf(sessionId).announceGrowth();
      return shelfOf(sessionId).holdings();
    },

    async comparePages({ sessionId, summary }) {
      const all = (await isInReach(sessionId)) ? await shelfOf(sessionId).everyPageHead() : [];
      charge(BYTES_FOR_A_DIGEST * all.length);
      const heads = all.filter((head) => head.digest !== digestOf([]) && (!carId || isWallPage(head)));
      return differenceFrom(summary, heads, digestedPage);
    },

    async page({ session, page: sent }) {
      if (!isWallPage(sent)) {
        if (carId) throw new UserError('That page is out of reach.');
        return (await desk.open(session, sent)).putPage(sent);
      }
      const page = { ...sent, items: sent.items.map((item) => checked<unknown>(PAGED[sent.name].schema, item)) };
      const shelf = await desk.open(session, page);
      await shelf.putPage(page);
      if (carId || (await shelf.isOnWall()))
        await desk.publish({ type: 'pages', sessionId: session.id, pages: [page] });
      if (carId) await shelf.announceGrowth();
    },

    async compareEntries({ owner, summary }) {
      const digests = (await isKnown(owner)) ? await entriesOf(owner).digests() : undefined;
      charge(BYTES_FOR_A_DIGEST * (digests?.length ?? 0));
      const { buckets, held } = differenceFrom(summary, digests ?? [], (digested) => digested);
      return { isKnown: Boolean(digests), buckets, held: held.map(({ digest }) => digest) };
    },

    async entries({ owner, entries }) {
      const shelf = entriesOf(owner);
      if (typeof owner !== 'string') await desk.open(owner, entries);
      // Deleting is how room is made.
      else if (owner !== SHELVES.deletions) await quota.claim('record', bytesOf(entries));
      await shelf.merge(entries, carId);
    },

    fetchEntries: async ({ owner, digests }) => ((await isKnown(owner)) ? entriesOf(owner).withDigests(digests) : []),

    async changes({ editedAfter }) {
      await quota.refresh();
      return changesFor(wall.database, desk, editedAfter);
    },
  };
}
