import { z } from 'zod';

export const MOST_SPLITS = 10;
export const MOST_LIBRARY_TRACKS = 20_000;
export const MOST_OUTLINE_POINTS = 5000;

const latLonSchema = z.object({ lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) });

/** The middle of a line across the road. The heading is the direction of travel, clockwise from north. */
export const lineSchema = latLonSchema.extend({ headingDeg: z.number().min(0).max(360).optional() });

export type Line = z.infer<typeof lineSchema>;

export const clockStartSchema = z.enum(['beam', 'launch']);
/** A run is timed from when the car crosses the start line, or from when it moves off. */
export type ClockStart = z.infer<typeof clockStartSchema>;

/** A stored, served and exported format: new fields need defaults. */
export const trackSchema = z.object({
  id: z.string().min(1).max(200),
  name: z.string().trim().min(1, 'Give the track a name.').max(200),
  layout: z.string().max(200).optional(),
  /** The default among a venue's layouts. */
  primary: z.boolean().optional(),
  /** ISO 3166-1 alpha-2. */
  country: z.string().max(2).optional(),
  lengthM: z.number().positive().nullable().default(null),
  startFinish: lineSchema,
  /** Makes it a point-to-point course, which starts at `startFinish`. */
  finish: lineSchema.optional(),
  /** Of a point-to-point course. Where it does not say, its first runs decide. */
  clockStart: clockStartSchema.optional(),
  /** Splits in driving order: two make three sectors. */
  sectors: z.array(lineSchema).max(MOST_SPLITS).default([]),
  /** Only as timed: the splits are equal thirds that nobody placed. */
  hasAutoSectors: z.boolean().optional(),
  pitEntry: lineSchema.optional(),
  pitExit: lineSchema.optional(),
  /** It has one source, and no map to check that against. */
  unconfirmed: z.boolean().optional(),
  /** From `startFinish` back to it, or to `finish`. Empty when unknown, and in the library's index. */
  outline: z.array(latLonSchema).max(MOST_OUTLINE_POINTS).default([]),
  /** Where the library got it. An outline with sources is drawn with `OUTLINE_CREDIT`. */
  sources: z.array(z.string().max(50)).max(20).optional(),
});

export type Track = z.infer<typeof trackSchema>;

/** The body of `GET /tracks`, outlines included. A higher version replaces a lower. */
export const trackLibrarySchema = z.object({
  version: z.number().int().min(1),
  credit: z.string().optional(),
  tracks: z.array(trackSchema).min(1).max(MOST_LIBRARY_TRACKS),
});

export type LibraryEdition = z.infer<typeof trackLibrarySchema>;

export type Lines = Pick<Track, 'startFinish' | 'finish' | 'clockStart'>;

const BARE_NAMES = { loop: 'Unlisted track', line: 'Custom line', file: 'Unlisted track' };

/** A track that is only its lines: a loop that the path closed, a line given by hand, or the one in a file. */
export function bareTrack(kind: keyof typeof BARE_NAMES, lines: Lines): Track {
  const id = `${kind}:${lines.startFinish.lat.toFixed(5)},${lines.startFinish.lon.toFixed(5)}`;
  return { id, name: BARE_NAMES[kind], lengthM: null, sectors: [], outline: [], ...lines };
}

export const OWN_ID_PREFIX = 'own:';

/** Made or imported by the user. No library id can look like this. */
export const isOwnTrack = ({ id }: Pick<Track, 'id'>) => id.startsWith(OWN_ID_PREFIX);
export const isLearnedTrack = ({ id }: Pick<Track, 'id'>) => id.startsWith('loop:');
export const isBareTrack = ({ id }: Pick<Track, 'id'>) => Object.keys(BARE_NAMES).includes(id.split(':')[0]);

/** "Sonoma Raceway · Indy" */
export const trackTitle = ({ name, layout }: Pick<Track, 'name' | 'layout'>) => (layout ? `${name} · ${layout}` : name);

export const lapWordOn = (track: Pick<Track, 'finish'> | null | undefined) => (track?.finish ? 'Run' : 'Lap');

export const OUTLINE_CREDIT = '© OpenStreetMap contributors';

export const LIBRARY_CREDIT =
  'Track data © OpenStreetMap contributors (openstreetmap.org/copyright) and the Open Racetrack Database, ODbL 1.0. ' +
  'Circuit data based on LapViz.com (https://lapviz.com), modified, CC BY 4.0 ' +
  '(https://creativecommons.org/licenses/by/4.0/). Further positions from Autosport Labs and Lemon-Pi; some outlines ' +
  'from USGS/USDA NAIP imagery.';
