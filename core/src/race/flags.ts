/** What is known of flags: from official timing, from the crew, or as a slow spell on the circuit. */
import { sortBy, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { defineOpenEntries } from '../database/entry.ts';
import type { Lap, MeasuredLap } from '../timing/laps/lap.ts';
import { isDuring, overlapMs, type PitStop } from './stops/stop.ts';

/** A field under a flag speeds up and slows again. */
const STILL_YELLOW_MS = 30_000;
/** A flag's moment is known to about this, and the green often comes as the field reaches the line. */
const FLAG_DOUBT_MS = 3000;

/** "none" is both no flag and no word of one. */
export const FLAGS = ['none', 'green', 'yellow', 'red', 'finish'] as const;
export type Flag = (typeof FLAGS)[number];

export const FLAG_NAMES: Record<Flag, string> = {
  none: 'No flag',
  green: 'Green flag',
  yellow: 'Yellow flag',
  red: 'Red flag',
  finish: 'Chequered flag',
};

export const isCaution = (flag: Flag) => flag === 'yellow' || flag === 'red';

const flagChangeSchema = z.object({
  atMs: z.number(),
  flag: z.enum(FLAGS),
  by: z.enum(['feed', 'crew']),
  /** Names one whose moment may be worked out again. */
  key: z.string().max(40).optional(),
});

/** What the feed or the crew said of the flag, from this moment until their next word. */
export type FlagChange = z.infer<typeof flagChangeSchema>;

export const flagChanges = defineOpenEntries(
  'flagChanges',
  flagChangeSchema,
  ({ by, key, atMs }) => `${by} ${key ?? atMs}`,
);

export interface FlagSpell extends Pick<FlagChange, 'flag' | 'by'> {
  startMs: number;
  /** Null for the one that is flying. */
  endMs: number | null;
}

/** In time order, with gaps where no flag is known. The crew's word counts only while the feed has none. */
export function flagSpellsOf(changes: readonly FlagChange[]): FlagSpell[] {
  const spells: FlagSpell[] = [];
  let official: Flag = 'none';
  for (const { atMs, flag, by } of sortBy(changes, ['atMs'])) {
    if (by === 'crew' ? official !== 'none' : flag === official) continue;
    if (by === 'feed') official = flag;
    const last = spells.at(-1);
    if (last?.endMs === null) {
      if (last.flag === flag && last.by === by) continue;
      last.endMs = atMs;
    }
    if (flag !== 'none') spells.push({ flag, by, startMs: atMs, endMs: null });
  }
  return spells.filter(({ startMs, endMs }) => startMs !== endMs);
}

export const flagSpellAt = (flags: readonly FlagSpell[], atMs: number) =>
  flags.findLast((spell) => isDuring(spell, atMs));

export const cautionsOf = (flags: readonly FlagSpell[]) => flags.filter(({ flag }) => isCaution(flag));

type Spell = Pick<MeasuredLap, 'startMs' | 'endMs'>;

/** Such a lap is tagged, which keeps it out of bests, pace and fuel figures. */
export const isFlaggedLap = (lap: Spell, cautions: readonly FlagSpell[]) =>
  sumBy(cautions, (caution) => overlapMs(caution, lap)) > FLAG_DOUBT_MS;

export interface FlagFacts {
  stops: readonly PitStop[];
  flags: readonly FlagSpell[];
}

const wasSlowDuring = (spell: Spell, stops: readonly PitStop[]) =>
  stops.some((stop) => !stop.confirmed && overlapMs(stop, spell) > 0);

export const wasUnderFlag = (lap: Lap, { stops }: Pick<FlagFacts, 'stops'>) =>
  lap.tags.includes('flag') || wasSlowDuring(lap, stops);

export function isYellowNow(nowMs: number, { stops, flags }: FlagFacts) {
  const lately = { startMs: nowMs - STILL_YELLOW_MS, endMs: nowMs };
  return cautionsOf(flags).some((caution) => overlapMs(caution, lately) > 0) || wasSlowDuring(lately, stops);
}
