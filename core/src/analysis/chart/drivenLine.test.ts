import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { colouredPieces, drivenLineOf } from './drivenLine.ts';

test.each([1, 2000])('the map of %i laps goes all the way round, and never across the infield', (laps) => {
  const fixes = range(50 * laps + 1).map((index) => {
    const angle = (2 * Math.PI * index) / 49.7;
    return { tMs: 900 * index, lat: Math.sin(angle) / 500, lon: Math.cos(angle) / 500 };
  });
  const line = drivenLineOf(fixes, ({ tMs }) => tMs);
  const middles = colouredPieces(line, () => 'red').flatMap(({ places }) =>
    places.slice(1).map(({ lat, lon }, before) => [250 * (lat + places[before].lat), 250 * (lon + places[before].lon)]),
  );
  expect(middles.length).toBeLessThan(6000);
  expect(Math.min(...middles.map((middle) => Math.hypot(...middle)))).toBeGreaterThan(0.99);
  expect(new Set(middles.map((middle) => Math.floor((10 * Math.atan2(...middle)) / Math.PI))).size).toBe(20);
});
