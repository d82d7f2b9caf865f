import { array, assert, constantFrom, integer, property, record } from 'fast-check';
import { expect, test } from 'vitest';
import { placeOnGrid } from './grid.ts';
import { placeWhatFits } from './shedding.ts';

const small = (name) => ({ name, span: 1, rows: 1 });
const GAUGES = [
  { name: 'lights', span: 4, rows: 0 },
  { name: 'delta', span: 2, rows: 2 },
  ...['stint', 'left', 'laps', 'pit', 'race', 'fuel', 'water', 'oil'].map(small),
];
const pageOf = (height, columns = 4) => ({ width: 616, height, columns, gap: 8, lowestRow: 38 });

function shownIn(height, warned = '') {
  const boxes = placeWhatFits(GAUGES, pageOf(height), ({ name }) => Number(name === warned));
  return GAUGES.filter((_, at) => boxes[at]).map(({ name }) => name);
}

test('with room for all, each gauge is where the editor shows it', () => {
  expect(placeWhatFits(GAUGES, pageOf(270), () => 0)).toEqual(placeOnGrid(GAUGES, pageOf(270)));
});

test('as the page gets lower, the last small gauges go first and the largest stays', () => {
  expect(shownIn(110)).toEqual(['lights', 'delta', 'stint', 'left', 'laps', 'pit']);
  expect(shownIn(70)).toEqual(['lights', 'delta', 'stint', 'left']);
  expect(shownIn(30)).toEqual(['delta', 'stint', 'left']);
});

test('a gauge with a warning stays', () => {
  expect(shownIn(70, 'oil')).toEqual(['lights', 'delta', 'stint', 'oil']);
});

test('on any screen, some digits stay, on the page and in rows that can be read', async () => {
  const gauge = record({ span: integer({ min: 1, max: 4 }), rows: integer({ min: 0, max: 4 }) });
  const screens = array(gauge, { maxLength: 16 }).filter((gauges) => gauges.some(({ rows }) => rows > 0));
  await assert(
    property(screens, integer({ min: 38, max: 700 }), constantFrom(2, 4), (gauges, height, columns) => {
      const boxes = placeWhatFits(gauges, pageOf(height, columns), () => 0);
      const withDigits = boxes.filter((box, at) => box && gauges[at].rows > 0);
      expect(withDigits).not.toEqual([]);
      expect(withDigits.filter((box) => box.height < 38 || box.top + box.height > height)).toEqual([]);
    }),
  );
});
