import { expect, test } from 'vitest';
import { dueToStop, outlooksOf } from './outlook.ts';
import { predictRejoin } from './rejoin.ts';
import { stopsOf } from './stops.ts';
import { follow, laps, raceOf } from './testing/feeds.ts';

const runOf = (...race) => follow(raceOf(...race)).current();
const stopsIn = (run) =>
  run.entrants.flatMap((car) => stopsOf(run, car).map(({ lap, lostMs }) => [car.reg, lap, lostMs]));

test('a stop that straddles the line is one stop, and a lap in traffic is none', () => {
  const run = runOf({ a: [...laps(3, 100), 160, 170, 100], b: [...laps(3, 100), 130, 100] });
  expect(stopsIn(run)).toEqual([['a', 4, 130_000]]);
});

test('under yellow, only the car that the field passes has stopped', () => {
  const out = [...laps(3, 100), ...laps(3, 200), 100];
  const flagAt = (atS) => (atS > 310 && atS < 900 ? 'Yellow' : 'Green ');
  const run = runOf({ a: [...laps(3, 100), 200, 390, 100], b: out, c: out, d: out }, { flagAt });
  expect(stopsIn(run)).toEqual([['a', 5, 290_000]]);
});

test('a red flag that halts a race, and the crawl to the chequered flag, are no stops', () => {
  const all = [...laps(3, 100), 900, 100, 180];
  const flagAt = (atS) => (atS > 1400 ? 'Finish' : atS > 350 && atS < 1100 ? 'Red   ' : 'Green ');
  expect(stopsIn(runOf({ a: all, b: all }, { flagAt }))).toEqual([]);
});

test('a stop drops a car behind those within its loss, and names its neighbours', () => {
  // After 11 laps: ours at 1,101 s and the 60 that it loses, b at 1,135, c at 1,213.
  const run = runOf({ ours: laps(10, 100), b: laps(10, 103), c: laps(10, 110) }, { untilS: 801 });
  expect(predictRejoin(run, 'ours', 60_000)).toMatchObject({
    overall: { likeliest: 2, best: 2, worst: 2 },
    ahead: { reg: 'b', gapMs: 26_000 },
    behind: { reg: 'c', gapMs: -52_000 },
  });
});

test('a rival that is in the pits, or due there, is not counted as sure to be ahead', () => {
  const inPits = runOf({ ours: laps(10, 100), b: [...laps(9, 85), 600] }, { untilS: 1001 });
  expect(predictRejoin(inPits, 'ours', 10_000).overall.likeliest).toBe(1);

  const stint = [...laps(30, 100), 300];
  const due = runOf({ ours: laps(93, 104), b: [...stint, ...stint, ...stint] }, { untilS: 9361 });
  const field = outlooksOf(due);
  expect(dueToStop(field[1], field)).toEqual({ atMs: 9_602_000, stintMs: 3_000_000, by: 'lastStint' });
  expect(predictRejoin(due, 'ours', 120_000).overall).toMatchObject({ likeliest: 1, best: 1, worst: 2 });
});
