import { batchOnWire } from '@rtd/core/wall/wire/batch';
import { LONGEST_CARD } from '@rtd/core/wall/wire/listing';
import { Declined } from '@rtd/core/wall/wire/uplink';
import { lastEditsOf } from '../changes.ts';
import type { Desk, Handlers } from './desk.ts';

/** So that a weak signal brings each piece well before the link is taken for dead. */
const PIECE_BYTES = 60_000;

/** What only a device of the team's library may do. */
export function libraryHandlers({ wall, teamId, shelfOf, open }: Desk): Handlers {
  return {
    async card({ session, card }) {
      if (JSON.stringify(card).length > LONGEST_CARD) throw new Declined('Its summary is too long for the server.');
      await (await open(session, card)).putCard(card);
    },

    sentWhole: ({ sessionId }) => shelfOf(sessionId).noteWhole(),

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
