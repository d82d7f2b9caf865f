import { z } from 'zod';
import type { Collection } from '../../database/documents.ts';
import { entryKey, entrySchema, type Entry } from '../../database/entry.ts';
import { sessionSightings, sessionStops } from '../../race/stops/stop.ts';
import { sessionGaps } from '../../sessions/gaps.ts';
import { sessionLaps, sessionTrack } from '../../timing/laps/stored.ts';
import { digestOf, type Digested } from './summary.ts';

// A session, but for its samples: its results and gaps in pages, and its entries.

/** The id that it has on the phone. It means something only within a team. */
export const sessionIdSchema = z.string().regex(/^[\w-]{1,64}$/);

/** The wall times nothing itself. */
export const PAGED = {
  laps: sessionLaps,
  track: sessionTrack,
  stops: sessionStops,
  sightings: sessionSightings,
  gaps: sessionGaps,
};

type PagedName = keyof typeof PAGED;
export const PAGED_NAMES = Object.keys(PAGED) as PagedName[];

export type PagedRecord = { [Name in PagedName]: (typeof PAGED)[Name] extends Collection<infer T> ? T[] : never };

/** A new lap sends one page, and not the whole race. */
export const PAGE_ITEMS = 4;
export const MOST_PAGES = 2500;

/** Begins the name of a page of any other collection. Only the team's library has those. */
export const OTHER_PAGES = 'documents:';

export const pageSchema = z.object({
  name: z.union([z.enum(PAGED_NAMES), z.templateLiteral([OTHER_PAGES, z.string().regex(/^\w{1,60}$/)])]),
  index: z.int().min(0).lt(MOST_PAGES),
  /** None marks a page that is gone. */
  items: z.array(z.unknown()).max(PAGE_ITEMS),
  /** Of the items, as the car has them. */
  digest: z.int32(),
});

export type AnyPage = z.infer<typeof pageSchema>;
export type AnyPageHead = Omit<AnyPage, 'items'>;
export type Page = AnyPage & { name: PagedName };
export type PageHead = Omit<Page, 'items'>;

export const isWallPage = <Each extends AnyPageHead>(page: Each): page is Each & { name: PagedName } =>
  !page.name.startsWith(OTHER_PAGES);

/** In one answer. */
export const PAGES_AT_A_TIME = 30;

export const digestedPage = ({ name, index, digest }: AnyPageHead): Digested => ({ key: `${name} ${index}`, digest });

export const MOST_ENTRIES = 5000;
/** In one message. */
export const ENTRIES_AT_A_TIME = 100;

/** PostgreSQL's text holds neither NUL nor half of a surrogate pair. */
const storable = (longest: number) =>
  z
    .string()
    .max(longest)
    .refine((text) => !/[\0\ud800-\udfff]/u.test(text));

/** The longest is a chosen track, with its outline. */
export const entryOnWireSchema = entrySchema.extend({
  kind: storable(60),
  id: storable(200),
  json: storable(400_000).nullable(),
});

export const digestedEntry = (entry: Entry): Digested => ({
  key: entryKey(entry),
  digest: digestOf([entry.kind, entry.id, entry.json, entry.revision]),
});
