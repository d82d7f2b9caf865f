import { attempt } from 'es-toolkit';
import type { Entry } from '../database/entry.ts';
import type { LatLon } from '../tracks/geo.ts';
import type { Grounds } from './grounds.ts';

/** As in the id of an unlisted track, which each of its laps repeats. Two sector times in a note have fewer decimals. */
const PLACE_IN_TEXT = /(-?\d{1,2}\.\d{4,}), ?(-?\d{1,3}\.\d{4,})/;

function placesIn(value: unknown, found: LatLon[] = []): LatLon[] {
  if (typeof value === 'string') {
    const [, lat, lon] = PLACE_IN_TEXT.exec(value) ?? [];
    if (lat) found.push({ lat: Number(lat), lon: Number(lon) });
  } else if (typeof value === 'object' && value !== null) {
    if ('lat' in value && 'lon' in value) found.push(value as LatLon);
    for (const part of Object.values(value)) placesIn(part, found);
  }
  return found;
}

/** Text that names a place away from a track is blanked, and an item that holds such a place is left out. */
export async function filterItems<T>(items: readonly T[], grounds: Grounds): Promise<T[]> {
  const places = items.map((item) => placesIn(item));
  await grounds.load(places.flat());
  const blank = (_key: string, part: unknown) =>
    typeof part === 'string' && !grounds.hold(placesIn(part)) ? '' : part;

  return items.flatMap((item, index) => {
    if (grounds.hold(places[index])) return [item];
    const blanked: T = JSON.parse(JSON.stringify(item, blank));
    return grounds.hold(placesIn(blanked)) ? [blanked] : [];
  });
}

/** An entry goes whole or not at all, since every copy of one revision must be the same. */
export async function filterEntries(entries: readonly Entry[], grounds: Grounds): Promise<Entry[]> {
  const readable = entries.flatMap((entry) => {
    const [damage, item] = attempt(() => JSON.parse(entry.json ?? 'null'));
    return damage ? [] : { entry, places: placesIn([entry.id, item]) };
  });
  await grounds.load(readable.flatMap(({ places }) => places));
  return readable.filter(({ places }) => grounds.hold(places)).map(({ entry }) => entry);
}
