import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { fitToBox, svgPathOf } from './drawing.ts';
import { moved } from './geo.ts';

test('a track across the 180th meridian fills its map', () => {
  const west = { lat: -16.8, lon: 179.999 };
  const places = [west, moved(west, 90, 1000)];
  const [left, right] = places.map(fitToBox(places, { width: 100, height: 100 }, 0).toScreen);
  // 1,000 m, with 14 m to spare at each side.
  expect([left.x, right.x]).toEqual([expect.closeTo(1.4, 1), expect.closeTo(98.6, 1)]);
});

test('a lap of 5,000 fixes is drawn with no more points than the map can show, and keeps to its line', () => {
  const centre = { lat: 45, lon: 5 };
  const places = range(5001).map((fix) => moved(centre, (360 * fix) / 5000, 500));
  for (const shown of [places, places.slice(0, 250)]) {
    const projection = fitToBox(shown, { width: 300, height: 300 }, 0);
    const middle = projection.toScreen(centre);
    const points = [...svgPathOf(places, projection).matchAll(/([-\d.]+) ([-\d.]+)/g)].map(([, x, y]) => [+x, +y]);
    // A circle 300 px across has room for 314 bends, 3 px apart, and each is written as three points.
    expect(points.length).toBeLessThan(1000);
    const inSight = points.filter((point) => point.every((at) => at >= 0 && at <= 300));
    expect(inSight.length).toBeGreaterThan(200);
    for (const [x, y] of inSight) expect(Math.hypot(x - middle.x, y - middle.y)).toBeCloseTo(500 * projection.perM, 0);
  }
});
