import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { planeAt } from './geo.ts';
import { routeOf } from './route.ts';

const ORIGIN = { x: 0, y: 0 };
const { toLatLon } = planeAt({ lat: 45, lon: 7 });
const metres = (most) => fc.integer({ min: -most, max: most });
const within = (most) => fc.record({ x: metres(most), y: metres(most) });
const apart = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);

/** The height of the triangle where its foot is on the step, and otherwise the nearer end. */
function awayFromStep(place, from, to) {
  const [first, second, base] = [apart(place, from), apart(place, to), apart(from, to)];
  if (Math.abs(first ** 2 - second ** 2) >= base ** 2) return Math.min(first, second);
  return Math.abs((to.x - from.x) * (place.y - from.y) - (to.y - from.y) * (place.x - from.x)) / base;
}

test('the nearest place is found on any path, however it doubles back or stands still, and from any guess', () => {
  const moves = fc.array(fc.oneof(within(30), within(1)), { minLength: 1, maxLength: 200, size: 'max' });
  return fc.assert(
    fc.property(moves, within(200), fc.nat(), (steps, place, guess) => {
      const path = [ORIGIN];
      for (const { x, y } of steps) path.push({ x: path.at(-1).x + x, y: path.at(-1).y + y });
      const awayM = Math.min(...steps.map((_, index) => awayFromStep(place, path[index], path[index + 1])));
      const route = routeOf(path.map(toLatLon));
      expect(route.nearest(toLatLon(place)).awayM).toBeCloseTo(awayM, 5);
      expect(route.nearestBetween(toLatLon(place), 0, steps.length, guess % steps.length).awayM).toBeCloseTo(awayM, 5);
    }),
  );
});
