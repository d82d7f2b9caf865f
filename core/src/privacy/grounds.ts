import { compact, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { createListeners } from '../base/listeners.ts';
import { defineCollection } from '../database/documents.ts';
import type { Storage } from '../storage/storage.ts';
import { DETECTED_WITHIN_M } from '../timing/survey/survey.ts';
import { roundedPlace, stepM, type LatLon } from '../tracks/geo.ts';
import { downloadedIndex, ownTracks } from '../tracks/library.ts';
import { routeOf } from '../tracks/route.ts';
import { isBareTrack, lineSchema, type Track } from '../tracks/track.ts';

/** Takes in the pits, the paddock and the run-off. */
const BESIDE_TRACK_M = 300;
const PATH_STEP_M = 100;
const NEAR_M = 2000;

/** The paths of laps that were raced where no track was known. */
const racedPaths = defineCollection('racedPaths', z.object({ path: z.array(lineSchema).min(1) }), ({ path }) =>
  JSON.stringify([path[0], path.length]),
);

type Disc = LatLon & { radiusM: number };

function spread(path: readonly LatLon[]) {
  const route = routeOf(path);
  return route.spread(2 + Math.min(5000, Math.floor(route.lengthM / PATH_STEP_M)));
}

const discsAt = (places: readonly LatLon[], radiusM: number) => places.map(({ lat, lon }) => ({ lat, lon, radiusM }));

function discsOf({ outline, startFinish, finish, sectors, pitEntry, pitExit }: Track): Disc[] {
  const lines = compact([startFinish, finish, ...sectors, pitEntry, pitExit]);
  return outline.length > 1
    ? discsAt([...spread(outline), ...lines], BESIDE_TRACK_M)
    : discsAt(lines, DETECTED_WITHIN_M);
}

const isIn = (disc: Disc, place: LatLon) => stepM(disc, place) <= disc.radiusM;

/** Gives a test for being at this one track. */
export function groundOf(track: Track) {
  const discs = discsOf(track);
  return (place: LatLon) => discs.some((disc) => isIn(disc, place));
}

/** About a kilometre across, which is well within what `tracks.near` finds. */
const cellOf = ({ lat, lon }: LatLon) => Math.round(lat * 100) * 1e5 + Math.round(lon * 100);

/** The ground that counts as being at a track. It is read from the storage as places come up. */
export function createGrounds({ documents, entries, tracks }: Pick<Storage, 'documents' | 'entries' | 'tracks'>) {
  const changes = createListeners();
  let cells = new Map<number, { loading: Promise<unknown>; discs?: Disc[] }>();
  /** So that a car on the track loses no fix while the next cell is read. */
  let lastDiscs: Disc[] = [];
  let lastHit: Disc | undefined;

  async function discsAround(place: LatLon) {
    const known = (await tracks.near([place])).filter((track) => !isBareTrack(track));
    const raced = await documents.of(racedPaths).all();
    const all = [...known.flatMap(discsOf), ...raced.flatMap(({ path }) => discsAt(path, BESIDE_TRACK_M))];
    return all.filter((disc) => stepM(disc, place) <= disc.radiusM + NEAR_M);
  }

  function loadCell(place: LatLon) {
    const [into, key] = [cells, cellOf(place)];
    if (!into.has(key)) {
      const loading = discsAround(place).then(
        (discs) => (into.get(key)!.discs = discs),
        (error) => {
          into.delete(key);
          throw error;
        },
      );
      into.set(key, { loading });
    }
    return into.get(key)!.loading;
  }

  const load = async (places: readonly LatLon[]) => void (await Promise.all(uniqBy(places, cellOf).map(loadCell)));

  /** `unknown` until the place has been loaded. */
  function whereIs(place: LatLon): Whereabouts {
    const holds = (disc: Disc) => isIn(disc, place);
    const discs = cells.get(cellOf(place))?.discs;
    lastDiscs = discs ?? lastDiscs;
    lastHit = lastHit && holds(lastHit) ? lastHit : lastDiscs.find(holds);
    return lastHit ? 'atTrack' : discs ? 'away' : 'unknown';
  }

  const hold = (places: readonly LatLon[]) => places.every((place) => whereIs(place) === 'atTrack');

  function forget() {
    [cells, lastDiscs, lastHit] = [new Map(), [], undefined];
    changes.emit();
  }

  const subscriptions = [
    entries.onChange(({ kind }) => kind === ownTracks.name && forget()),
    documents.onChange(({ collection }) => [racedPaths.name, downloadedIndex.name].includes(collection) && forget()),
  ];

  return {
    load,
    isAskedFor: (place: LatLon) => cells.has(cellOf(place)),
    whereIs,
    /** Within about two kilometres of such ground. False until the place has been loaded. */
    isNear: (place: LatLon) => Boolean(cells.get(cellOf(place))?.discs?.length),
    hold,
    addRacedPath: (path: readonly LatLon[]) => documents.of(racedPaths).put({ path: spread(path).map(roundedPlace) }),
    onChange: changes.subscribe,
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}

export type Whereabouts = 'atTrack' | 'away' | 'unknown';
export type Grounds = ReturnType<typeof createGrounds>;
