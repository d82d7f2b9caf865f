import { expect, test } from 'vitest';
import { fitToBox } from './drawing.ts';
import { moved } from './geo.ts';

test('a track across the 180th meridian fills its map', () => {
  const west = { lat: -16.8, lon: 179.999 };
  const places = [west, moved(west, 90, 1000)];
  const [left, right] = places.map(fitToBox(places, { width: 100, height: 100 }, 0).toScreen);
  // 1,000 m, with 14 m to spare at each side.
  expect([left.x, right.x]).toEqual([expect.closeTo(1.4, 1), expect.closeTo(98.6, 1)]);
});
