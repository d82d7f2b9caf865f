import { z } from 'zod';
import type { Collection } from '../../database/documents.ts';
import { sessionStops } from '../../race/stops/stop.ts';
import { sessionLaps, sessionTrack } from '../../timing/laps/stored.ts';

/** What a session shares with the pit wall, besides its samples. The wall times nothing itself. */
export const SHARED = { laps: sessionLaps, track: sessionTrack, stops: sessionStops };

export type SharedName = keyof typeof SHARED;
export const SHARED_NAMES = Object.keys(SHARED) as SharedName[];

export type SessionRecords = { [Name in SharedName]: (typeof SHARED)[Name] extends Collection<infer T> ? T[] : never };

/** Records travel in pages, so that a new lap sends one page and not the whole race. */
export const PAGE_ITEMS = 4;
export const MOST_PAGES = 2500;

export const pageSchema = z.object({
  name: z.enum(SHARED_NAMES),
  index: z.int().min(0).lt(MOST_PAGES),
  /** None removes the page. */
  items: z.array(z.unknown()).max(PAGE_ITEMS),
});

export type Page = z.infer<typeof pageSchema>;
