import { z } from 'zod';
import { createTurns } from '../../base/turns.ts';
import { watched } from '../../base/watched.ts';
import { defineDeviceSetting } from '../../database/preferences.ts';
import type { Storage } from '../../storage/storage.ts';
import type { TrackOptions } from '../../timing/survey/survey.ts';
import { stepM, type LatLon } from '../../tracks/geo.ts';
import { isAtVenue, ownTracks } from '../../tracks/library.ts';
import { lineSchema, type Track } from '../../tracks/track.ts';
import { findTracksAround } from '../tracksAround.ts';

/** Tracks are fetched for 3 km around, so none can come within reach of detection sooner than this. */
const LOOK_AGAIN_AFTER_M = 1800;
const SAME_PLACE_M = 5000;
const RETRY_AFTER_MS = 5000;

export const choicePreference = defineDeviceSetting(
  'trackChoice',
  z.object({ trackId: z.string(), madeAt: lineSchema.nullable() }).nullable(),
  null,
);

export interface TracksAround extends TrackOptions {
  /** Of all the user's own tracks, near or far. */
  ownIds: readonly string[];
}

/** Keeps the tracks around the car at hand, and the user's choice, which holds at that track and where it was made. */
export function createTrackFinder(storage: Storage) {
  const { clock, faults, tracks, entries, preferences } = storage;
  const options = watched<TracksAround>({ candidates: [], ownIds: [] });
  const inTurn = createTurns();
  let place: LatLon | undefined;
  let lookedFrom: LatLon | undefined;
  let isChoiceUnplaced = false;
  let latestLook = 0;
  let retryAtMs = Infinity;

  async function chosenTrack() {
    const choice = preferences.get(choicePreference);
    const track = choice && (await tracks.list()).find(({ id }) => id === choice.trackId);
    if (!track) return undefined;
    const holds = !place || isAtVenue(track, place) || (choice.madeAt && stepM(choice.madeAt, place) < SAME_PLACE_M);
    if (holds) return tracks.withOutline(track);
    await remember(undefined);
  }

  async function look() {
    [lookedFrom, retryAtMs] = [place, Infinity];
    const thisLook = ++latestLook;
    try {
      const found = await inTurn(async () => thisLook === latestLook && readOptions());
      if (found && thisLook === latestLook) options.set(found);
    } catch (error) {
      retryAtMs = clock.monotonicMs() + RETRY_AFTER_MS;
      throw error;
    }
  }

  async function readOptions(): Promise<TracksAround> {
    const choice = preferences.get(choicePreference);
    if (choice && place && isChoiceUnplaced) await remember(choice.trackId);
    const around = await findTracksAround(storage, place ? [place] : []);
    const chosen = await chosenTrack();
    const ownIds = (await entries.of(ownTracks).all()).map(({ id }) => id);
    return { ...around, chosen, ownIds };
  }

  function remember(trackId: string | undefined) {
    isChoiceUnplaced = !place;
    const madeAt = place ? { lat: place.lat, lon: place.lon } : null;
    return preferences.set(choicePreference, trackId ? { trackId, madeAt } : null).catch(faults.in('saving the track'));
  }

  return {
    options,
    look,
    place: () => place,
    /** Gives a promise only when it has to look again. */
    moveTo(next: LatLon) {
      place = next;
      const isNearLastLook = lookedFrom && stepM(lookedFrom, next) < LOOK_AGAIN_AFTER_M;
      return isNearLastLook && clock.monotonicMs() < retryAtMs ? undefined : look();
    },
    async choose(track: Track | null) {
      await remember(track?.id);
      await look();
    },
  };
}

export type TrackFinder = ReturnType<typeof createTrackFinder>;
