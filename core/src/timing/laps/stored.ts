import { defineCollection, type Documents } from '../../database/documents.ts';
import { timedTrackSchema, type TimedTrack } from '../../tracks/timedTrack.ts';
import { lapSchema, type Lap } from './lap.ts';

/** Per session, in order, with the user's edits applied. */
export const sessionLaps = defineCollection('laps', lapSchema, ({ number }) => String(number));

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
