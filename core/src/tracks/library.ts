import { chunk, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { Clock } from '../base/clock.ts';
import { giveWay } from '../base/giveWay.ts';
import { defineCollection, type Documents } from '../database/documents.ts';
import type { Entries } from '../database/entries.ts';
import { defineEntries } from '../database/entry.ts';
import { bundledIndex, bundledOutline } from './bundledLibrary.ts';
import { distanceM, type LatLon } from './geo.ts';
import { isOwnTrack, trackLibrarySchema, trackSchema, type LibraryEdition, type Track } from './track.ts';

/** The user's own tracks. Library updates never touch them. */
export const ownTracks = defineEntries('ownTracks', trackSchema, ({ id }) => id);

/** An update fills the slot that is not in use, so that one cut short leaves the stored edition whole. */
const slotSchema = z.enum(['A', 'B']);
type Slot = z.infer<typeof slotSchema>;

/** Its tracks are too many to check in one turn: see `soundTracks`. */
export const downloadedIndex = defineCollection(
  'libraryIndex',
  trackLibrarySchema.extend({ slot: slotSchema, tracks: z.array(z.unknown()).min(1) }),
  () => 'index',
);
const outlineSchema = trackSchema.pick({ id: true, outline: true });
const downloadedOutlines = (slot: Slot) => defineCollection(`libraryOutlines${slot}`, outlineSchema, ({ id }) => id);

export const TRACKS_PER_STEP = 25;

type Venue = Pick<Track, 'startFinish' | 'finish' | 'lengthM'>;

/** Part of a long circuit is kilometres from its line. */
export const isAtVenue = (track: Venue, place: LatLon) =>
  distanceM(track.startFinish, place) <= 3000 + (track.lengthM ?? 0) / (track.finish ? 1 : 3);

/** Gives a test for the tracks at a venue that one of these places is at. */
export function nearAnyOf(places: readonly LatLon[]) {
  const apart = uniqBy(places, ({ lat, lon }) => Math.round(lat * 100) * 1e5 + Math.round(lon * 100));
  return (track: Venue) => apart.some((place) => isAtVenue(track, place));
}

/** Undefined if any is damaged. */
async function soundTracks(stored: unknown[], clock: Clock) {
  const tracks: Track[] = [];
  for (const some of chunk(stored, TRACKS_PER_STEP)) {
    await giveWay({ clock });
    tracks.push(...some.flatMap((track) => trackSchema.safeParse(track).data ?? []));
  }
  return tracks.length === stored.length ? tracks : undefined;
}

interface Needs {
  clock: Clock;
  documents: Documents;
  entries: Entries;
}

/** The bundled library or a newer download, and the user's own tracks. Nothing is read until it is asked for. */
export function openTrackLibrary({ clock, documents, entries }: Needs) {
  let loading: ReturnType<typeof load> | undefined;

  async function load(): Promise<LibraryEdition & { slot?: Slot }> {
    const [bundled, [downloaded]] = await Promise.all([bundledIndex(), documents.of(downloadedIndex).all()]);
    const tracks = downloaded?.version > bundled.version && (await soundTracks(downloaded.tracks, clock));
    return tracks ? { ...downloaded, tracks } : bundled;
  }

  const edition = () =>
    (loading ??= load().catch((error) => {
      loading = undefined;
      throw error;
    }));

  /** The user's own first. Those of the library come without outlines. */
  const list = async () => [...(await entries.of(ownTracks).all()), ...(await edition()).tracks];

  async function withOutline(track: Track): Promise<Track> {
    if (isOwnTrack(track) || track.outline.length > 0) return track;
    const { slot } = await edition();
    if (!slot) return { ...track, outline: await bundledOutline(track.id) };
    return { ...track, ...(await documents.of(downloadedOutlines(slot)).get(track.id)) };
  }

  return {
    edition,
    list,
    withOutline,

    /** With outlines: every track at a venue that one of these places is at. */
    async near(places: readonly LatLon[]): Promise<Track[]> {
      if (places.length === 0) return [];
      return Promise.all((await list()).filter(nearAnyOf(places)).map(withOutline));
    },

    async install(version: number, batches: AsyncIterable<Track[]>) {
      const slot = (await edition()).slot === 'A' ? 'B' : 'A';
      const outlines = documents.of(downloadedOutlines(slot));
      const tracks: Track[] = [];
      await outlines.replaceAll([]);
      for await (const batch of batches) {
        await outlines.put(...batch);
        tracks.push(...batch.map((track) => ({ ...track, outline: [] })));
      }
      await documents.of(downloadedIndex).put({ version, slot, tracks });
      loading = undefined;
    },
  };
}

export type TrackLibrary = ReturnType<typeof openTrackLibrary>;
