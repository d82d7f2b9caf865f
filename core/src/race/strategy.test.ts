import { expect, test } from 'vitest';
import { strategyOf } from './strategy.ts';

const DRIVERS = ['Jo', 'Kim'].map((name) => ({ name, drivenMs: 0, leastMs: 0, mostMs: Infinity }));
const minutes = (count) => count * 60_000;

/** An hour into the race, half way round lap 31. Laps take 2 minutes, stops 5, and a tank lasts 100. */
const planFor = (raceMin, more) =>
  strategyOf(
    {
      fromMs: minutes(60),
      seat: { number: 1, driver: 'Jo', goneMs: minutes(60), isOpen: false },
      fuelMs: minutes(40),
      tankMs: minutes(100),
      lastLapMs: 0,
      limitMs: minutes(120),
      stopMs: minutes(5),
      drivers: DRIVERS,
      wishes: [],
      ...more,
    },
    raceMin && minutes(raceMin),
    { lapMs: minutes(2), lapsAt: () => 30.5 },
  );

test('the window opens once the remaining tanks reach the flag, and closes with the fuel', () => {
  // Two stops and two tanks cover 210 minutes, so the first may come at 90 minutes: 15 laps on.
  expect(planFor(300)).toMatchObject({
    stopsToGo: 2,
    nextStop: { opens: { lap: 46, atMs: minutes(90) }, closes: { lap: 50 }, reason: 'fuel' },
    plan: [
      { driver: 'Kim', startMs: minutes(105), endMs: minutes(205) },
      { driver: 'Jo', startMs: minutes(210), endMs: minutes(300) },
    ],
  });
  expect([100, 101, 310, 311].map((raceMin) => planFor(raceMin).stopsToGo)).toEqual([0, 1, 2, 3]);
});

test('the stint limit closes the window when it comes first', () => {
  const { nextStop } = planFor(300, { limitMs: minutes(70) });
  expect(nextStop).toMatchObject({ closes: { lap: 35 }, reason: 'stint' });
});

test('without a race clock or the size of the tank, no stops are counted', () => {
  const unplanned = { stopsToGo: null, plan: [], nextStop: { opens: null, closes: { lap: 50 } } };
  expect(planFor(null)).toMatchObject(unplanned);
  expect(planFor(300, { tankMs: Infinity })).toMatchObject(unplanned);
});
