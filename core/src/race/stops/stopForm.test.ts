import { expect, test } from 'vitest';
import { stopSchema } from './stop.ts';
import { readStopForm, stopFormOf } from './stopForm.ts';

const stopAt = (startMs) =>
  stopSchema.parse({
    id: `${startMs}`,
    lapNumber: 3,
    startMs,
    endMs: startMs + 60_250,
    stationaryMs: 30_000,
    confirmed: true,
  });
const stop = stopAt(100_400);
const setting = { session: { startMs: 10_000, endMs: 4_000_000 }, stops: [stop, stopAt(600_000)] };
const read = (typed) => readStopForm({ ...stopFormOf(stop, setting), ...typed }, stop, setting);

test('entering fuel leaves the times exactly as they were', () => {
  expect(read({ addedL: 1000 })).toEqual({
    errors: {},
    startMs: 100_400,
    changes: { fuel: { addedL: 1000, isFull: true } },
  });
});

test('a stop that is moved keeps its length', () => {
  expect(read({ cameIn: ' 1:00:05 ' }).changes).toEqual({ startMs: 3_615_000, endMs: 3_675_250, fuel: null });
});

test.for([
  { addedL: -0.1 },
  { addedL: 1000.1 },
  { laneMs: NaN },
  { stationaryMs: 61_000 },
  { cameIn: '1:75' },
  { cameIn: '9:30' },
  { cameIn: '2:00:00' },
])('%o is refused under its field', (typed) => expect(Object.keys(read(typed).errors)).toEqual(Object.keys(typed)));

test('a stop may last to the end of the session, and no longer', () => {
  // It comes in 3,899.6 s before the end.
  const alone = { ...setting, stops: [] };
  const errorsAt = (laneMs) => readStopForm({ ...stopFormOf(stop, alone), laneMs }, stop, alone).errors;
  expect([errorsAt(3_899_600), errorsAt(3_900_000)]).toEqual([
    {},
    { laneMs: 'That runs past the end of the session.' },
  ]);
});

test('a missed stop that outlasts the session is refused even as it was first offered', () => {
  const short = { session: { startMs: 100_000, endMs: 130_000 }, stops: [] };
  expect(readStopForm(stopFormOf(stop, short), stop, short).errors).toHaveProperty('laneMs');
});

test.for([
  ['atMost', { laneMs: 50_000 }, { endMs: 150_400, accuracy: 'exact' }],
  ['atLeast', { laneMs: 90_000 }, { startMs: 70_650, accuracy: 'exact' }],
  ['about', { cameIn: '2:00' }, { startMs: 130_000, endMs: 190_250 }],
])('a length that was %s is put right at its doubtful end, and only by retyping it', ([accuracy, typed, changes]) => {
  const doubtful = { ...stop, accuracy };
  const form = { ...stopFormOf(doubtful, setting), ...typed };
  expect(readStopForm(form, doubtful, setting).changes).toEqual({ ...changes, fuel: null });
});
