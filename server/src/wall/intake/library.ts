import { UserError } from '@rtd/core/base/errors';
import { batchOnWire } from '@rtd/core/wall/wire/batch';
import { LONGEST_CARD } from '@rtd/core/wall/wire/listing';
import { Declined } from '@rtd/core/wall/wire/uplink';
import { inTransaction } from '../../database.ts';
import { lastEditsOf } from '../changes.ts';
import { sessionShelf } from '../sessionShelf.ts';
import { addSamples } from './addSamples.ts';
import { bytesOf, OUTSIDE_SPAN, type Desk, type Handlers } from './desk.ts';

/** So that a weak signal brings each piece well before the link is taken for dead. */
const PIECE_BYTES = 60_000;

/** What only a device of the team's library may do. */
export function libraryHandlers({ wall, teamId, shelfOf, open, unpack, quota, charge }: Desk): Handlers {
  return {
    async card({ session, card }) {
      if (JSON.stringify(card).length > LONGEST_CARD) throw new Declined('Its summary is too long for the server.');
      await (await open(session, card)).putCard(card);
    },

    sentWhole: ({ sessionId }) => shelfOf(sessionId).noteWhole(),

    async addSamples({ sessionId, channels, fromMs, toMs, lacksPosition }, data) {
      const block = unpack(data, channels, fromMs);
      if (block.tMs.at(-1)! > toMs) throw new UserError(OUTSIDE_SPAN);
      await quota.claim('samples', data.length + bytesOf(channels));
      await inTransaction(wall.database, (within) =>
        addSamples(sessionShelf(within, { teamId, sessionId }), { fromMs, toMs }, { block, lacksPosition }, charge),
      );
    },

    async logAdded({ sessionId, log }) {
      await quota.claim('record', bytesOf(log));
      await shelfOf(sessionId).noteAdded(log);
    },

    lastEdits: () => lastEditsOf(wall.database, teamId),

    fetchPages: ({ sessionId, heads }) => shelfOf(sessionId).pagesAt(heads),

    async fetchSamples({ sessionId, fromMs, toMs }) {
      const stored = await shelfOf(sessionId).batches({ fromMs, toMs }, { mostBytes: PIECE_BYTES });
      // Otherwise an empty answer would say that the span has no samples.
      if (!(await shelfOf(sessionId).exists())) throw new Declined('The server no longer has that session.');
      return { ...stored, batches: stored.batches.map(batchOnWire) };
    },
  };
}
