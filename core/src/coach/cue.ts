import { z } from 'zod';
import type { CornerMap } from '../analysis/debrief/corners.ts';
import { namingOf, type Naming } from '../analysis/debrief/names.ts';
import { sayingMs } from '../base/voice.ts';
import { defineCarList } from '../database/preferences.ts';
import { conditionsSchema } from '../sessions/details.ts';
import { lineSchema } from '../tracks/track.ts';

export const MOST_CUES = 60;
export const PRAISE = 'Better.';
/** Words end at least this long before the earliest that the driver has braked. */
const CLEAR_OF_BRAKING_MS = 500;
/** Words can start only at a fix, so they need this long to spare. */
export const LEAST_WAIT_S = 0.2;

/** A stretch without braking: it begins at the line, and is this long. */
const lullSchema = z.object({
  line: lineSchema,
  lengthM: z.number(),
  usualMps: z.number(),
  topMps: z.number(),
});

export type Lull = z.infer<typeof lullSchema>;

const wordsSchema = z.string().max(200);

/** A stored format: new fields need defaults. */
const cueSchema = z.object({
  /** One for each corner and driver. */
  id: z.string(),
  trackId: z.string(),
  trackName: z.string(),
  driverId: z.string().nullable(),
  driver: z.string().nullable(),
  conditions: conditionsSchema,
  /** The user's own name for it is looked up, since that may change. */
  corner: z.object({
    lat: z.number(),
    lon: z.number(),
    letter: wordsSchema,
    circuitName: z.object({ number: wordsSchema, name: wordsSchema }),
  }),
  action: wordsSchema,
  /** There was time for the corner's name before the action. */
  saysName: z.boolean(),
  before: lullSchema,
  /** The brake channel was seen to work. */
  hasBrakePedal: z.boolean(),
  /** A pass was better if it took under this long between the lines, and also over their usual distance. */
  test: z.object({ start: lineSchema, finish: lineSchema, betterUnderMs: z.number(), usualM: z.number() }),
  after: lullSchema.optional(),
});

/** A tip to be spoken, with all that the car needs to know when. */
export type Cue = z.infer<typeof cueSchema>;

export const cuesPreference = defineCarList(
  'coachCues',
  z.array(cueSchema).max(MOST_CUES, 'Remove a spoken tip first, in Settings.'),
  ({ id }) => id,
);

export function cornerOf({ corner: { lat, lon, circuitName, letter } }: Cue, cornerMaps: readonly CornerMap[]): Naming {
  const bend = cornerMaps.flatMap(({ bends }) => bends).find((each) => each.lat === lat && each.lon === lon);
  return namingOf(bend ?? {}, circuitName, letter);
}

/** Once the driver has done it, to ask again would be to ask for more. */
export const wordsOf = ({ saysName, action }: Pick<Cue, 'saysName' | 'action'>, corner: Naming, wasBetter = false) =>
  `${saysName ? `${corner.shortName.replace('–', ' to ')}. ` : ''}${wasBetter ? 'Same again' : action}.`;

/** How far the car goes while these are said and taken in. */
export const metresToSay = (words: string, mps: number) => (mps * (sayingMs(words) + CLEAR_OF_BRAKING_MS)) / 1000;

/** False where the corner has since been given a name that is too long for the straight. */
export const canBeSaid = (cue: Cue, corner: Naming) =>
  cue.before.lengthM >= metresToSay(wordsOf(cue, corner), cue.before.topMps) + LEAST_WAIT_S * cue.before.topMps;
