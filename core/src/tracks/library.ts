import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { defineCollection, type Documents } from '../storage/documents.ts';
import { bundledIndex, bundledOutline } from './bundledLibrary.ts';
import { distanceM, type LatLon } from './geo.ts';
import { isOwnTrack, trackLibrarySchema, trackSchema, type LibraryEdition, type Track } from './track.ts';

/** The user's own tracks. Library updates never touch them. */
export const ownTracks = defineCollection('ownTracks', trackSchema, ({ id }) => id);

const downloadedIndex = defineCollection('libraryIndex', trackLibrarySchema, () => 'index');
const downloadedOutlines = defineCollection(
  'libraryOutlines',
  z.object({ id: z.string(), outline: trackSchema.shape.outline }),
  ({ id }) => id,
);

/** Part of a long circuit is kilometres from its line. */
export const isAtVenue = (track: Track, place: LatLon) =>
  distanceM(track.startFinish, place) <= 3000 + (track.lengthM ?? 0) / (track.finish ? 1 : 3);

/** The bundled library or a newer download, and the user's own tracks. Nothing is read until it is asked for. */
export function openTrackLibrary(documents: Documents) {
  let loading: Promise<LibraryEdition & { isDownloaded: boolean }> | undefined;

  async function load() {
    const [bundled, [downloaded]] = await Promise.all([bundledIndex(), documents.of(downloadedIndex).all()]);
    const isDownloaded = downloaded?.version > bundled.version;
    const { version, tracks } = isDownloaded ? downloaded : bundled;
    return { version, tracks, isDownloaded };
  }

  const edition = () =>
    (loading ??= load().catch((error) => {
      loading = undefined;
      throw error;
    }));

  /** The user's own first. Those of the library come without outlines. */
  const list = async () => [...(await documents.of(ownTracks).all()), ...(await edition()).tracks];

  async function withOutline(track: Track): Promise<Track> {
    if (isOwnTrack(track) || track.outline.length > 0) return track;
    if (!(await edition()).isDownloaded) return { ...track, outline: await bundledOutline(track.id) };
    return { ...track, ...(await documents.of(downloadedOutlines).get(track.id)) };
  }

  return {
    edition,
    list,
    withOutline,

    /** With outlines: every track at a venue that one of these places is at. */
    async near(places: readonly LatLon[]): Promise<Track[]> {
      if (places.length === 0) return [];
      const apart = uniqBy(places, ({ lat, lon }) => Math.round(lat * 100) * 1e5 + Math.round(lon * 100));
      const found = (await list()).filter((track) => apart.some((place) => isAtVenue(track, place)));
      return Promise.all(found.map(withOutline));
    },

    /** The index goes last, so that an update cut short leaves the version as it was. */
    async install({ version, tracks }: LibraryEdition) {
      await documents.of(downloadedOutlines).replaceAll(tracks.map(({ id, outline }) => ({ id, outline })));
      await documents.of(downloadedIndex).put({ version, tracks: tracks.map((track) => ({ ...track, outline: [] })) });
      loading = undefined;
    },
  };
}

export type TrackLibrary = ReturnType<typeof openTrackLibrary>;
