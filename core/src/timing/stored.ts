import { z } from 'zod';
import { defineCollection } from '../database/documents.ts';
import { isBareTrack, trackSchema } from '../tracks/track.ts';
import { lapSchema } from './laps/lap.ts';

/** Per session, in order, with the user's edits applied. */
export const sessionLaps = defineCollection('laps', lapSchema, ({ number }) => String(number));

export const timedTrackSchema = z.object({
  /** With the heading, outline, length and automatic sectors that the path driven supplied. */
  track: trackSchema,
  /** `file`: the line that an imported file stated or implied. `learned`: the path closed a loop. */
  source: z.enum(['detected', 'chosen', 'file', 'learned']),
  /** Point-to-point courses that start beside `track`, and are timed with it. */
  otherCourses: z.array(trackSchema),
});

/** The track as a session was timed on it, whatever has become of the library since. */
export type TimedTrack = z.infer<typeof timedTrackSchema>;

export const coursesOf = (timed: TimedTrack | null) => (timed ? [timed.track, ...timed.otherCourses] : []);

/** Null where the session was timed on a mere line or loop. */
export const namedTrack = (timed: TimedTrack | null) =>
  timed && !isBareTrack(timed.track)
    ? { id: timed.track.id, name: timed.track.name, layout: timed.track.layout }
    : null;

/** Per session: one item, or none. */
export const sessionTrack = defineCollection('timedTrack', timedTrackSchema, () => 'track');

export const MOST_CONES = 99;

const lapEditSchema = z.object({
  kind: z.literal('lap'),
  atMs: z.number(),
  excluded: z.boolean().optional(),
  cones: z.number().int().min(0).max(MOST_CONES).optional(),
  didNotFinish: z.boolean().optional(),
  driver: z.string().nullable().optional(),
});

export type LapEdit = Omit<z.infer<typeof lapEditSchema>, 'kind' | 'atMs'>;

const markSchema = z.discriminatedUnion('kind', [
  lapEditSchema,
  z.object({ kind: z.literal('driver'), atMs: z.number(), driver: z.string().nullable() }),
  z.object({ kind: z.literal('pit'), atMs: z.number(), untilMs: z.number() }),
]);

/** What the fixes cannot tell: an edit, a change of driver, a pit visit. Tied to a moment, so it survives re-timing. */
export type Mark = z.infer<typeof markSchema>;

/** Per session. */
export const sessionMarks = defineCollection('lapMarks', markSchema, ({ kind, atMs }) => `${kind} ${atMs}`);
