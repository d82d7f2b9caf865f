import { expect, test } from 'vitest';
import { hasAerial, nationalMapTile, tilesOver } from './aerial.ts';

test.each([
  ['Sonoma', 38.16, -122.46, true],
  ['Homestead', 25.45, -80.41, true],
  ['Watkins Glen', 42.34, -76.93, true],
  ['Waterford Hills', 42.71, -83.39, true],
  ['The Ridge', 47.25, -123.19, true],
  ['Mosport', 44.05, -78.67, false],
  ['Cayuga', 42.9, -79.86, false],
  ['Montreal', 45.5, -73.52, false],
  ['Vancouver Island', 48.81, -123.8, false],
  ['Monterrey', 25.86, -100.22, false],
  ['Alaska Raceway', 61.52, -149.01, false],
  ['Spa', 50.44, 5.97, false],
])('imagery is offered at %s only if it is in the public domain', (_, lat, lon, isOffered) => {
  expect(hasAerial({ lat, lon })).toBe(isOffered);
});

test('tiles cover the ground, no finer than the provider has them', () => {
  const [northWest, southEast] = [
    { lat: 0.004, lon: -90.004 },
    { lat: -0.004, lon: -89.996 },
  ];
  const tiles = tilesOver(northWest, southEast, 10);
  // At zoom 16 a tile is 0.0055° wide, and this is where four meet: a quarter of the way across, and half way down.
  expect(tiles.map(({ tile }) => nationalMapTile(tile).split('/tile/')[1])).toEqual([
    '16/32767/16383',
    '16/32767/16384',
    '16/32768/16383',
    '16/32768/16384',
  ]);
  expect(tiles[0].southEast).toEqual({ lat: 0, lon: -90 });
  expect(tilesOver(northWest, southEast, 0.1)[0].tile.z).toBe(14);
});
