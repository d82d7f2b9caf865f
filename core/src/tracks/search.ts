import { deburr, sortBy } from 'es-toolkit';
import { distanceM, type LatLon } from './geo.ts';
import { isOwnTrack, type Track } from './track.ts';

const plain = (text: string) => deburr(text).toLowerCase();

export interface Listing {
  track: Track;
  awayM?: number;
  words: string;
}

/** Nearest first. With no position, the user's own and then by name. A venue's default layout leads the others. */
export function listTracks(tracks: readonly Track[], place?: LatLon): Listing[] {
  const listings = tracks.map((track) => ({
    track,
    awayM: place && distanceM(place, track.startFinish),
    name: plain(track.name),
    words: plain(`${track.name} ${track.layout ?? ''} ${track.country ?? ''}`),
  }));
  return sortBy(listings, [({ awayM, track }) => awayM ?? !isOwnTrack(track), 'name', ({ track }) => !track.primary]);
}

/** Every word must appear, in any order and case, with or without accents. */
export function searchTracks(listings: readonly Listing[], text: string): Listing[] {
  const wanted = plain(text).split(/[\s·,-]+/);
  return listings.filter(({ words }) => wanted.every((word) => words.includes(word)));
}
