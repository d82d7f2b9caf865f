import { z } from 'zod';
import { directionSchema } from '../tracks/direction.ts';

const paceSchema = z.object({
  trackId: z.string(),
  direction: directionSchema,
  driverId: z.string().nullable(),
  count: z.number(),
  meanMs: z.number(),
  deviationMs: z.number(),
});

/** One driver's clean laps at racing pace on one course. */
export type DriversPace = z.infer<typeof paceSchema>;

const wearSchema = z.object({ distanceM: z.number().default(0), engineMs: z.number().default(0) });

/** What wears a car. */
export type Wear = z.infer<typeof wearSchema>;

/** What the engine keeps in a session's row, so that a season is read from rows alone. A stored format. */
export const figuresSchema = wearSchema.extend({
  paces: z.array(paceSchema).default([]),
  outings: z
    .array(wearSchema.extend({ startMs: z.number(), endMs: z.number(), lapCount: z.number().default(0) }))
    .default([]),
});
