import { groupBy, maxBy, median, minBy, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { defineEntries } from '../database/entry.ts';
import type { Lap } from '../timing/laps/lap.ts';

/** Our line is not quite the timekeeper's, so a lap that ends faster than it began differs by a little. */
const SAME_LAP_TIME_MS = 300;

const officialLapSchema = z.object({
  /** Names it, since its moment may be worked out again. */
  key: z.string().max(40),
  /** The number that the car ran under, and which run it was of. */
  number: z.string().max(80),
  run: z.number(),
  /** When it ended, to about a second. */
  atMs: z.number(),
  /** The timekeeper's count, which a penalty lowers. */
  laps: z.number().nullable(),
  timeMs: z.number().nullable(),
  /** Null outside a race. */
  position: z.number().nullable(),
  classPosition: z.number().nullable(),
});

/** One of our car's laps, as the timekeeper has it. */
export type OfficialLap = z.infer<typeof officialLapSchema>;

/** Per session. */
export const officialLaps = defineEntries('officialLaps', officialLapSchema, ({ key }) => key);

type Timed = Omit<OfficialLap, 'key'>;

/** In time order. A session may hold a warm-up as well as its race. */
export const longestRunOf = (laps: readonly OfficialLap[]) =>
  sortBy(maxBy(Object.values(groupBy(laps, ({ run }) => run)), ({ length }) => length) ?? [], ['atMs']);

export interface LapCheck {
  /** The official count at the last passing that both have, and how many fewer laps it has gained than we drove. */
  count?: { official: number; shortBy: number };
  compared: number;
  /** The median size of the difference. */
  usualMs: number;
  differing: { lap: Lap; officialMs: number }[];
}

/** Of one run, and only over the time that both cover, so that a late start or a car without signal is no disagreement. */
export function checkLaps(official: readonly Timed[], ours: readonly Lap[]): LapCheck {
  let from = 0;
  const pairs = official.flatMap((theirs) => {
    while (ours[from + 1]?.endMs <= theirs.atMs) from++;
    const apartMs = ({ endMs }: Lap) => Math.abs(endMs - theirs.atMs);
    const lap = minBy(ours.slice(from, from + 2), apartMs);
    return lap && apartMs(lap) < Math.min(lap.timeMs / 3, 30_000) ? { lap, theirs } : [];
  });
  // A pit lane may cross the two lines on either side of the box.
  const timed = pairs.flatMap(({ lap, theirs: { timeMs } }) =>
    timeMs === null || lap.tags.includes('in') || lap.tags.includes('out') ? [] : { lap, officialMs: timeMs },
  );
  const apartMs = ({ lap, officialMs }: (typeof timed)[number]) => Math.abs(lap.timeMs - officialMs);
  const counted = pairs.filter(({ theirs }) => theirs.laps !== null);
  const [first, last] = [counted.at(0), counted.at(-1)];
  return {
    count: last && {
      official: last.theirs.laps!,
      shortBy: last.lap.number - first!.lap.number - (last.theirs.laps! - first!.theirs.laps!),
    },
    compared: timed.length,
    usualMs: median(timed.map(apartMs)),
    differing: timed.filter((pair) => apartMs(pair) > SAME_LAP_TIME_MS),
  };
}
