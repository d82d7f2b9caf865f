import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitLayout } from './fitting.ts';
import {
  addPanel,
  layoutOf,
  layoutSchema,
  movePanel,
  removePanel,
  resizePanel,
  stepPanel,
  type Layout,
} from './layout.ts';

/** The map over the laps on the left, and the trends beside both. */
const START = layoutOf([
  { kind: 'map', column: 0, columns: 12, rows: 8 },
  { kind: 'laps', column: 0, columns: 12, rows: 16 },
  { kind: 'trends', column: 12, columns: 12, rows: 12 },
]);

const cellsOf = (layout: Layout) => Object.fromEntries(layout.map(({ id, column, row }) => [id, [column, row]]));
const needs = () => ({ width: 300, height: 100 });

test('a new panel takes the first gap that holds it, or goes to the foot', () => {
  expect(cellsOf(addPanel(START, { kind: 'fuel', columns: 8, rows: 6 }, 'fuel')).fuel).toEqual([12, 12]);
  expect(cellsOf(addPanel(START, { kind: 'fuel', columns: 13, rows: 6 }, 'fuel')).fuel).toEqual([0, 24]);
});

test('panels close up over one that is removed', () => {
  expect(cellsOf(removePanel(START, 'map'))).toEqual({ laps: [0, 0], trends: [12, 0] });
});

test('a panel changes places with its neighbour once it is past its middle', () => {
  expect(movePanel(START, 'map', { column: 0, row: 8 })).toEqual(START);
  expect(cellsOf(movePanel(START, 'map', { column: 0, row: 9 }))).toMatchObject({ laps: [0, 0], map: [0, 16] });
  expect(cellsOf(movePanel(START, 'map', { column: 30, row: 1 }))).toEqual({
    laps: [0, 0],
    map: [12, 0],
    trends: [12, 8],
  });
});

test('one press of an arrow key passes one panel, and stops at the ends', () => {
  const lowered = stepPanel(START, 'map', 1);
  expect(cellsOf(lowered).map).toEqual([0, 16]);
  expect(stepPanel(lowered, 'map', 1)).toEqual(lowered);
  expect(stepPanel(lowered, 'map', -1)).toEqual(START);
  expect(stepPanel(START, 'map', -1)).toEqual(START);
});

test('a panel that grows keeps its corner, and pushes down what it covers', () => {
  expect(cellsOf(resizePanel(START, 'laps', { columns: 99, rows: 4 }))).toEqual({
    map: [0, 0],
    laps: [0, 8],
    trends: [12, 12],
  });
});

test('no run of edits loses a panel, overlaps two or leaves the grid', async () => {
  const number = fc.integer({ min: -5, max: 60 });
  const edits = fc.array(fc.tuple(fc.nat(3), fc.nat(), number, number), { maxLength: 25 });
  const property = fc.property(edits, (steps) => {
    let layout = START;
    for (const [edit, which, a, b] of steps) {
      const { id } = layout[which % layout.length];
      if (edit === 0) layout = addPanel(layout, { kind: 'new', columns: 1 + (which % 24), rows: 6 + (a % 5) });
      if (edit === 1) layout = movePanel(layout, id, { column: a, row: b });
      if (edit === 2) layout = resizePanel(layout, id, { columns: a, rows: b });
      if (edit === 3) layout = stepPanel(layout, id, a > b ? 1 : -1);
    }
    const cells = layout.flatMap(({ column, row, columns, rows }) =>
      Array.from({ length: columns * rows }, (_, at) => [column + (at % columns), row + Math.floor(at / columns)]),
    );
    expect(layout).toHaveLength(3 + steps.filter(([edit]) => edit === 0).length);
    expect(new Set(cells.map(String)).size).toBe(cells.length);
    expect(cells.filter(([column, row]) => column < 0 || column > 23 || row < 0)).toEqual([]);
    expect(layoutSchema.parse(JSON.parse(JSON.stringify(layout)))).toEqual(layout);
  });
  await fc.assert(property, { seed: 22, numRuns: 150 });
});

test('a stored layout whose panels overlap is put right, and one with a repeated id is refused', () => {
  const piled = START.map((panel) => ({ ...panel, column: 20, row: 0 }));
  expect(cellsOf(layoutSchema.parse(piled))).toEqual({ map: [12, 0], laps: [12, 8], trends: [12, 24] });
  expect(layoutSchema.safeParse([START[0], START[0]]).success).toBe(false);
});

test('twenty-four rows fill a laptop’s window exactly', () => {
  const { shape, boxes, height } = fitLayout(START, { width: 1192, height: 712, gap: 8 }, needs);
  expect([shape, height]).toEqual(['grid', 712]);
  expect(boxes).toEqual([
    { left: 0, top: 0, width: 592, height: 232 },
    { left: 0, top: 240, width: 592, height: 472 },
    { left: 600, top: 0, width: 592, height: 352 },
  ]);
});

test('a panel cannot be dragged smaller than it needs', () => {
  const room = { width: 1192, height: 712, gap: 8 };
  const shrunk = fitLayout(START, room, needs).resize(0, -900, -900);
  expect(fitLayout(shrunk, room, needs).boxes[0]).toMatchObject({ width: 342, height: 112 });
});

test('a phone stacks the panels, and moving one there leaves the laptop’s places alone', () => {
  const phone = fitLayout(START, { width: 351, height: 600, gap: 8 }, needs);
  expect(phone.boxes.map(({ top, width }) => [top, width])).toEqual([
    [0, 351],
    [240, 351],
    [720, 351],
  ]);
  const moved = phone.move(2, 0, -700);
  expect(moved.map(({ id }) => id)).toEqual(['trends', 'map', 'laps']);
  expect(cellsOf(moved)).toEqual(cellsOf(START));
});
