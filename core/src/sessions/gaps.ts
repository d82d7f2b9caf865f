import { z } from 'zod';
import { defineCollection } from '../database/documents.ts';

const gapSchema = z.object({
  fromMs: z.number(),
  toMs: z.number(),
  cause: z.enum(['link', 'loggerRestart', 'appRestart', 'storage', 'damaged', 'betweenFiles', 'leftOut', 'unsent']),
});

/** A stretch of a session with no samples. */
export type Gap = z.infer<typeof gapSchema>;

export const sessionGaps = defineCollection('gaps', gapSchema, ({ fromMs }) => String(fromMs));

export const GAP_CAUSES: Record<Gap['cause'], string> = {
  link: 'Link dropped',
  loggerRestart: 'Device restarted',
  appRestart: 'App restarted',
  storage: 'Storage full',
  damaged: 'Stored data damaged',
  betweenFiles: 'Between files',
  leftOut: 'Not shared',
  unsent: 'Not yet sent to the team',
};

/** Only a session that came as chosen laps has such gaps. They reach to the ends of the whole one. */
export const isLeftOut = ({ cause }: Gap) => cause === 'leftOut';

/** Samples were taken in it, and another copy may have them. */
export const isHeldElsewhere = ({ cause }: Gap) => cause === 'damaged' || cause === 'leftOut' || cause === 'unsent';

const guessedSpellSchema = gapSchema.omit({ cause: true });

/** A stretch in which the app was closed or asleep, and whose length only the phone's date could give. */
export type GuessedSpell = z.infer<typeof guessedSpellSchema>;

export const guessedSpells = defineCollection('guessedSpells', guessedSpellSchema, ({ fromMs }) => String(fromMs));

/** Whether the date had a part in the length of this. With no end, it is still running. */
export const isGuessed = (timed: { startMs: number; endMs: number | null }, spells: readonly GuessedSpell[]) =>
  spells.some(({ fromMs, toMs }) => timed.startMs < toMs && fromMs < (timed.endMs ?? Infinity));
