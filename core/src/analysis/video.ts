import { z } from 'zod';
import { defineEntries } from '../database/entry.ts';
import type { Stretch } from './stretch.ts';

const videoSchema = z.object({
  name: z.string(),
  /** Where the file was when it was picked. It is never copied. */
  uri: z.string(),
  /** One moment, on the session clock and in the video. Null until they are lined up. */
  mark: z.object({ sessionMs: z.number(), videoMs: z.number() }).nullable(),
});

export type Video = z.infer<typeof videoSchema>;

/** Per session: one item, or none. */
export const sessionVideo = defineEntries('video', videoSchema, () => 'video');

/** Where in the video a stretch begins. A camera keeps true time, which the laps between tell from the logger's. */
export function videoStartMs(mark: NonNullable<Video['mark']>, { startMs }: Stretch, laps: readonly Stretch[]) {
  const trueMs = (sessionMs: number) =>
    laps.reduce((ms, lap) => (lap.endMs <= sessionMs ? ms + lap.timeMs - (lap.endMs - lap.startMs) : ms), sessionMs);
  return mark.videoMs + trueMs(startMs) - trueMs(mark.sessionMs);
}
