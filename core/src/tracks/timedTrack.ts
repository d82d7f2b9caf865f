import { z } from 'zod';
import { isBareTrack, trackSchema } from './track.ts';

export const timedTrackSchema = z.object({
  /** With the heading, outline, length, automatic sectors and way of starting that the path driven supplied. */
  track: trackSchema,
  /**
   * `file`: the line that an imported file stated or implied. `learned`: the path closed a loop. `recognised`: an earlier
   * session came by its line in one of those two ways.
   */
  source: z.enum(['detected', 'chosen', 'file', 'learned', 'recognised']),
  /** Point-to-point courses that start beside `track`, and are timed with it. */
  otherCourses: z.array(trackSchema),
});

/** The track as a session was timed on it, whatever has become of the library since. */
export type TimedTrack = z.infer<typeof timedTrackSchema>;

export const coursesOf = (timed: TimedTrack | null) => (timed ? [timed.track, ...timed.otherCourses] : []);

/** Its line is neither the library's nor that of one of the user's own tracks. */
export const isUnlisted = (timed: TimedTrack | null) =>
  timed !== null && (timed.source === 'chosen' ? isBareTrack(timed.track) : timed.source !== 'detected');

/** Null where the session was timed on a mere line or loop. */
export const namedTrack = (timed: TimedTrack | null) =>
  timed && !isBareTrack(timed.track)
    ? { id: timed.track.id, name: timed.track.name, layout: timed.track.layout }
    : null;
