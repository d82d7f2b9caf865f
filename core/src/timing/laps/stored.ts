import { z } from 'zod';
import { defineCollection, type Documents } from '../../database/documents.ts';
import { isBareTrack, trackSchema } from '../../tracks/track.ts';
import { lapSchema, type Lap } from './lap.ts';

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

export interface TimedSession {
  timedTrack: TimedTrack | null;
  laps: readonly Lap[];
}

export async function loadTiming(documents: Documents, sessionId: string): Promise<TimedSession> {
  const [timedTrack = null] = await documents.of(sessionTrack, sessionId).all();
  return { timedTrack, laps: await documents.of(sessionLaps, sessionId).all() };
}
