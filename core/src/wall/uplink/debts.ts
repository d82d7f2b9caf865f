import { z } from 'zod';
import { createTurns } from '../../base/turns.ts';
import { defineCollection, type Documents } from '../../database/documents.ts';

const debtSchema = z.object({
  sessionId: z.string(),
  carId: z.string(),
  /** `edits`: the server once had it whole. If it has deleted it since, nothing is sent. */
  of: z.enum(['everything', 'edits']).default('everything'),
});

export type Debt = z.infer<typeof debtSchema>;

/** Sessions that ran while this car was on the pit wall, and that the server may not have whole. No other is ever sent. */
export const owedSessions = defineCollection('pitWallOwed', debtSchema, ({ sessionId }) => sessionId);

/** Per session: the team's cars under which it was sent whole. */
export const sentUnder = defineCollection('pitWallSent', z.object({ carId: z.string() }), ({ carId }) => carId);

/** How far each of the team's cars that this phone has been has read the server's changes. */
const editsSeen = defineCollection(
  'pitWallSeen',
  z.object({ carId: z.string(), lastEdit: z.int() }),
  ({ carId }) => carId,
);

/** What one of the team's cars owes the server. It outlasts a restart. */
export function openDebts(documents: Documents, carId: string) {
  const owed = documents.of(owedSessions);
  const inTurn = createTurns();
  const edited = new Set<string>();

  return {
    /** Newest first. */
    list: () => inTurn(async () => (await owed.all()).filter((debt) => debt.carId === carId).reverse()),
    oweEverything: (sessionId: string) => inTurn(() => owed.put({ sessionId, carId, of: 'everything' })),
    oweEdits(sessionId: string) {
      edited.add(sessionId);
      return inTurn(async () => {
        if (await documents.of(sentUnder, sessionId).get(carId)) await owed.put({ sessionId, carId, of: 'edits' });
      });
    },
    /** The debt stands if the session is edited while it is being paid. */
    async pay(sessionId: string, send: () => Promise<void>) {
      edited.delete(sessionId);
      await send();
      await inTurn(async () => {
        await documents.of(sentUnder, sessionId).put({ carId });
        if (!edited.has(sessionId)) await owed.remove(sessionId);
      });
    },
    lastEditSeen: async () => (await documents.of(editsSeen).get(carId))?.lastEdit ?? 0,
    noteSeen: (lastEdit: number) => documents.of(editsSeen).put({ carId, lastEdit }),
    writeOff: (sessionId: string) => inTurn(() => owed.remove(sessionId)),
    writeOffAll: () => inTurn(async () => owed.replaceAll((await owed.all()).filter((debt) => debt.carId !== carId))),
  };
}
