import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { planeAt } from '../../tracks/geo.ts';
import { Approach } from './drift.ts';

const FIELD = planeAt({ lat: 45.1, lon: -122.3 });
const RADIUS_M = 300;
const line = (place) => ({ awayM: Math.abs(Math.hypot(...Object.values(FIELD.toPoint(place))) - RADIUS_M) });

test.each([
  ['20 m off a round circuit may be drift', 20, true],
  ['at another circuit, 100 km away, is none', 100_000, false],
])('a drive %s', (_, eastM, mayBeDrift) => {
  const fixes = range(0, 1900, 50).map((odometerM) => {
    const [x, y] = [Math.cos, Math.sin].map((of) => RADIUS_M * of(odometerM / RADIUS_M));
    return { ...FIELD.toLatLon({ x: x + eastM, y }), odometerM };
  });
  const approach = new Approach();
  for (const fix of fixes) approach.add(fix);
  expect(approach.mayBeDrift(fixes.at(-1), fixes.at(-1), line)).toBe(mayBeDrift);
});
