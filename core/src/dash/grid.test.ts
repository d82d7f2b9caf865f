import { expect, test } from 'vitest';
import { placeForFingers } from './grid.ts';

const GAUGES = [0, 1, 1].map((rows) => ({ rows, span: 4 }));
const heightsOn = (height) =>
  placeForFingers(GAUGES, { width: 400, height, columns: 4, gap: 10 }, 48).map((box) => box.height);

test('in the editor a strip takes a finger’s height from the rows, and then all overflow the page', () => {
  expect(heightsOn(476)).toEqual([56, 200, 200]);
  expect(heightsOn(248)).toEqual([48, 90, 90]);
  expect(heightsOn(100)).toEqual([48, 48, 48]);
});
