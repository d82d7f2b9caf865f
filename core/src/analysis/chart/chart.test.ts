import { chunk, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ticksOf } from '../../channels/scale.ts';
import { seriesOf } from '../series.ts';
import { outlineOf, PATH_UNITS, pyramidOf } from './thinning.ts';
import { createViewport } from './viewport.ts';

const COUNT = 20_000;
const X = Float64Array.from(range(COUNT));
const frameOf = (from, to) => ({ across: { from, to }, up: { from: -100, to: 100 }, width: 200, height: 200 });
const pointsOf = (path) =>
  chunk(
    path
      .replace(/h-?\d+/g, '')
      .match(/-?\d+/g)
      .map((text) => text / PATH_UNITS),
    2,
  );

describe('thinning', () => {
  test('keeps a one-sample spike at its full height and in its place, at any zoom', async () => {
    const [before, after] = [fc.integer({ min: 1, max: 9000 }), fc.integer({ min: 1, max: 9000 })];
    await fc.assert(
      fc.property(fc.nat(1000), before, after, fc.constantFrom(-90, 90), (from, lead, tail, spike) => {
        const y = new Float64Array(COUNT);
        y[from + lead] = spike;
        const { path } = outlineOf(pyramidOf({ x: X, y }), frameOf(from, from + lead + tail), 2);
        const tips = pointsOf(path).filter(([, top]) => Math.abs(top - (100 - spike)) <= 1);
        expect(tips).not.toEqual([]);
        for (const [left] of tips) expect(Math.abs(left - (200 * lead) / (lead + tail))).toBeLessThanOrEqual(1.1);
      }),
    );
  });

  test('draws a line two pixels thick with two points for every two pixels', () => {
    const { path } = outlineOf(pyramidOf({ x: X, y: X.map(Math.sin) }), frameOf(0, COUNT), 2);
    expect(pointsOf(path)).toHaveLength(200);
  });

  test.each([
    [0, COUNT],
    [4990, 6010],
  ])('leaves a gap open between %d and %d', (from, to) => {
    const kept = range(COUNT).filter((x) => x <= 5000 || x === 5500 || x >= 6000);
    const line = pyramidOf(
      seriesOf(
        kept,
        kept.map((x) => (x === 5500 ? NaN : 1)),
      ),
    );
    expect(outlineOf(line, frameOf(from, to), 1).path.match(/M/g)).toHaveLength(2);
  });
});

test('ticks fall on round values', () => {
  expect(ticksOf({ from: 37, to: 163 }, 3)).toEqual({ values: [50, 100, 150], decimals: 0 });
  expect(ticksOf({ from: 0.1, to: 1.3 }, 3)).toEqual({ values: [0.5, 1], decimals: 1 });
});

test('zooming keeps the place under the pointer, and panning stops at the ends', () => {
  const viewport = createViewport();
  viewport.zoom(4, 0.5);
  viewport.zoom(2, 0);
  expect(viewport.window.get()).toEqual({ from: 0.375, to: 0.5 });
  viewport.pan(100);
  expect(viewport.window.get()).toEqual({ from: 0.875, to: 1 });
  viewport.zoom(0.01, 0.3);
  expect(viewport.isZoomed()).toBe(false);
});
