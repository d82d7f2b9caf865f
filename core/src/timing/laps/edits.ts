import { z } from 'zod';
import { defineOpenEntries, entering } from '../../database/entry.ts';
import { driverSchema } from '../../garage/drivers.ts';
import { bareTrack, trackSchema, type Lines } from '../../tracks/track.ts';

// A session's entries on its laps. Edits are tied to a moment and not to a lap's number, so they survive re-timing.

export const MOST_CONES = 99;

const lapEditSchema = z.object({
  atMs: z.number(),
  excluded: z.boolean().optional(),
  cones: z.number().int().min(0).max(MOST_CONES).optional(),
  didNotFinish: z.boolean().optional(),
  driver: driverSchema.nullable().optional(),
});

/** One field of the lap that holds this moment. */
export type LapEdit = z.infer<typeof lapEditSchema>;

export const lapEdits = defineOpenEntries(
  'lapEdits',
  lapEditSchema,
  ({ atMs, ...field }) => `${atMs} ${Object.keys(field)}`,
);

const driverChangeSchema = z.object({ atMs: z.number(), driver: driverSchema.nullable() });

/** Who drove from this moment until the next change. */
export type DriverChange = z.infer<typeof driverChangeSchema>;

export const driverChanges = defineOpenEntries('driverChanges', driverChangeSchema, ({ atMs }) => String(atMs));

/** The track whose lines were chosen for the session. Without one, it is detected. */
export const chosenTrack = defineOpenEntries('chosenTrack', trackSchema, () => 'track');

export const choosingLines = (lines: Lines | undefined) =>
  lines ? [entering(chosenTrack, bareTrack('line', lines))] : [];
