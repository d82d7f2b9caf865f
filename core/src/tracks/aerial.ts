import { clamp, range } from 'es-toolkit';
import { z } from 'zod';
import { defineDeviceSetting } from '../database/preferences.ts';
import { M_PER_DEG, RAD_PER_DEG, type LatLon } from './geo.ts';

/** Off until chosen, since the provider learns which ground is looked at. */
export const aerialPreference = defineDeviceSetting('aerialImagery', z.boolean(), false);

/** The imagery is in the public domain, and the provider asks to be named. */
export const AERIAL_CREDIT = 'Imagery: USDA, USGS The National Map';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const nationalMapTile = ({ z, x, y }: Tile) =>
  `https://basemap.nationalmap.gov/arcgis/rest/services/USGSImageryOnly/MapServer/tile/${z}/${y}/${x}`;

const FINEST_ZOOM = 16;
const TILE_PIXELS = 256;

/** Roughly the 48 contiguous states, as longitude and latitude. Some of Alaska's and Hawaii's imagery is licensed. */
// prettier-ignore
const COVERED = [
  [-125, 48.4], [-123.2, 48.25], [-123.1, 49], [-95.2, 49], [-89.5, 48], [-84.6, 46.5], [-82.4, 45.3], [-82.45, 42.9],
  [-82.95, 42.35], [-83.12, 42.28], [-83.1, 41.9], [-82.5, 41.7], [-78.92, 42.85], [-79.07, 43.4], [-76.6, 43.8],
  [-74.8, 45], [-71.5, 45], [-69.2, 47.4], [-67.8, 47.1], [-67.8, 45.7], [-66.9, 44.7], [-69.5, 41], [-75, 35],
  [-79.8, 27], [-80, 24.3], [-83, 24.3], [-97.1, 25.9], [-99.1, 26.4], [-101.4, 29.8], [-103.1, 29], [-106.5, 31.78],
  [-108.2, 31.78], [-108.2, 31.33], [-111.1, 31.33], [-114.8, 32.5], [-114.7, 32.72], [-117.2, 32.53], [-121, 34],
  [-125, 40],
];

export function hasAerial({ lat, lon }: LatLon): boolean {
  const crossings = COVERED.filter(([fromLon, fromLat], index) => {
    const [toLon, toLat] = COVERED.at(index - 1)!;
    return fromLat > lat !== toLat > lat && lon < fromLon + ((toLon - fromLon) * (lat - fromLat)) / (toLat - fromLat);
  });
  return crossings.length % 2 === 1;
}

function cornerOf({ z, x, y }: Tile): LatLon {
  return { lat: Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) / RAD_PER_DEG, lon: (360 * x) / 2 ** z - 180 };
}

function tileAt({ lat, lon }: LatLon, z: number): Tile {
  const [across, down] = [(lon + 180) / 360, (1 - Math.asinh(Math.tan(lat * RAD_PER_DEG)) / Math.PI) / 2];
  return { z, x: Math.floor(across * 2 ** z), y: Math.floor(down * 2 ** z) };
}

/** The web Mercator tiles that cover this ground, about as fine as a map with `perM` points to a metre. */
export function tilesOver(northWest: LatLon, southEast: LatLon, perM: number) {
  const worldPoints = 360 * M_PER_DEG * Math.cos(northWest.lat * RAD_PER_DEG) * perM;
  const z = clamp(Math.ceil(Math.log2(worldPoints / TILE_PIXELS)), 0, FINEST_ZOOM);
  const [first, last] = [tileAt(northWest, z), tileAt(southEast, z)];
  return range(first.y, last.y + 1).flatMap((y) =>
    range(first.x, last.x + 1).map((x) => ({
      tile: { z, x, y },
      northWest: cornerOf({ z, x, y }),
      southEast: cornerOf({ z, x: x + 1, y: y + 1 }),
    })),
  );
}
