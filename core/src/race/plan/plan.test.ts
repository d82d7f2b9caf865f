import { expect, test } from 'vitest';
import { briefFor, driversOf, minutes } from '../testing/briefs.ts';
import { driveOval, inLap, lap } from '../testing/oval.ts';
import { raceCar } from '../testing/raceCar.ts';
import { planOf } from './plan.ts';
import { planningOf } from './planning.ts';
import { costOfStop, savingToSkipStop } from './questions.ts';
import { planRulesPreference, stintWishesPreference } from './wishes.ts';
import { adviseOnYellow, ownYellows, savedUnderYellowMs } from './yellow.ts';

const stintsOf = ({ stints }) =>
  stints
    .map(
      ({ driver, startMs, endMs, fuelStopsMs }) =>
        `${driver} ${(endMs - startMs) / 60_000}${'+'.repeat(fuelStopsMs.length)}`,
    )
    .join(', ');
const wish = (number, driver, length) => ({ number, driver, lengthMs: length && minutes(length) });

test.for([
  ['each stint runs as long as it can', 220, {}, 'Jo 100, Kim 100, Sam 10', []],
  [
    'a least time is taken from the stint before',
    220,
    { drivers: driversOf(['Jo'], ['Kim'], ['Sam', 60]) },
    'Jo 100, Kim 50, Sam 60',
    [],
  ],
  ['a least time adds a stop', 90, { drivers: driversOf(['Jo', 30], ['Kim', 30]) }, 'Jo 55, Kim 30', []],
  [
    'a driver at their most is passed over',
    400,
    { drivers: driversOf(['Jo', 0, 100], ['Kim'], ['Sam']) },
    'Jo 100, Kim 100, Sam 100, Kim 85',
    [],
  ],
  ['fixed stints are kept', 220, { wishes: [wish(1, undefined, 50), wish(2, 'Sam')] }, 'Jo 50, Sam 100, Jo 60', []],
  [
    'a fixed last stint shortens the one before',
    220,
    { wishes: [wish(3, undefined, 45)] },
    'Jo 100, Kim 65, Sam 45',
    [],
  ],
  [
    'an added stint is driven',
    150,
    { wishes: [{ ...wish(3, undefined, 20), isAdded: true }] },
    'Jo 100, Kim 20, Sam 20',
    [],
  ],
  [
    'a double stint stops for fuel',
    260,
    { limitMs: Infinity, wishes: [wish(1, undefined, 180)] },
    'Jo 180+, Kim 75',
    [],
  ],
  [
    'fuel beats a wish',
    150,
    { wishes: [wish(1, undefined, 110)] },
    'Jo 100, Kim 45',
    [{ kind: 'otherLength', cause: 'fuel' }],
  ],
  [
    'a rule beats a wish',
    150,
    { drivers: driversOf(['Jo'], ['Kim', 90]), wishes: [wish(1, undefined, 80)] },
    'Jo 55, Kim 90',
    [{ kind: 'otherLength', cause: 'rest' }],
  ],
  [
    'a least time that is out of reach is named',
    50,
    { drivers: driversOf(['Jo'], ['Kim', 60]) },
    'Jo 0, Kim 45',
    [{ kind: 'underLeast', driver: 'Kim', byMs: minutes(15) }],
  ],
  [
    'so is a most time',
    90,
    { drivers: driversOf(['Jo', 0, 30]) },
    'Jo 90',
    [{ kind: 'overMost', driver: 'Jo', byMs: minutes(60) }],
  ],
])('%s', ([, raceMin, more, stints, problems]) => {
  const plan = planOf(briefFor(raceMin, more));
  expect([stintsOf(plan), plan.problems]).toMatchObject([stints, problems]);
});

test('with no room for the stop that the fuel needs, there is no plan', () => {
  expect(planOf(briefFor(4, { fuelMs: minutes(1) }))).toBeUndefined();
});

test('the saving that skips a five-minute stop for a ten-minute stint is the least that does', () => {
  const savingFor = (...given) => savingToSkipStop(briefFor(...given), planOf(briefFor(...given)));
  // With one stop there are 215 minutes to drive on 200 of fuel, which is 6.98% less a lap.
  expect(savingFor(220)).toEqual({ verdict: 'save', share: expect.closeTo(0.07, 6) });
  expect([savingFor(250), savingFor(300, { limitMs: Infinity }), savingFor(90)].map(({ verdict }) => verdict)).toEqual([
    'notFuel',
    'tooMuch',
    'noStop',
  ]);
});

test.for([
  ['inside the window', 180, {}, { verdict: 'stop', goesOut: 'Kim' }],
  ['before it', 240, {}, { verdict: 'stayOut', because: 'addsStop', opensMs: minutes(30) }],
  ['with the flag in reach', 40, {}, { verdict: 'stayOut', because: 'noStopNeeded' }],
  [
    'before the driver has their least time',
    90,
    { drivers: driversOf(['Jo', 30], ['Kim']) },
    { verdict: 'stop', goesOut: 'Jo' },
  ],
])('a yellow %s', ([, toGoMin, more, advice]) => {
  const brief = briefFor(toGoMin, { fuelMs: minutes(50), ...more });
  expect(adviseOnYellow({ brief, plan: planOf(brief), basis: { laps: 20.5, lapMs: minutes(2) } })).toEqual(advice);
});

test('with no feed, our own laps wholly under yellow say what a stop there saves', () => {
  const laps = [
    [0, 130],
    [130, 330],
    [330, 450],
  ].map(([from, to]) => ({ startMs: 1000 * from, endMs: 1000 * to }));
  const yellows = ownYellows(
    laps,
    { stops: [], flags: [{ flag: 'yellow', startMs: 60_000, endMs: 360_000 }] },
    100_000,
  );
  expect(yellows).toEqual({ lengthsMs: [300_000], slowdown: 2 });
  expect(savedUnderYellowMs(minutes(5), yellows.slowdown)).toBe(minutes(2.5));
});

test('a stop costs what its laps lost, and a longer one that much more', async () => {
  const car = await driveOval([lap(100), lap(100), lap(100), inLap([40]), lap(100), lap(100)]);
  const [{ laps }, { stops }] = [car.state(), car.status()];
  const lostMs = laps.at(-1).endMs - laps[0].startMs - laps.length * 100_000;
  const stopMs = stops[0].endMs - stops[0].startMs + 60_000;
  expect(costOfStop(stopMs, 100_000, laps, stops)).toEqual({
    lossMs: expect.closeTo(lostMs + 60_000, -3.3),
    stopsMeasured: 1,
  });
  expect(costOfStop(stopMs, 100_000, laps, [])).toEqual({ lossMs: stopMs, stopsMeasured: 0 });
});

test('a race is planned the night before, from the crew’s own figures', async () => {
  const car = await raceCar({
    drivers: ['Jo', 'Kim'],
    rules: { targetStopS: 300 },
    race: { lengthMin: 200, tankL: 56.2, plannedPerLapL: 1 },
  });
  const planning = () => planningOf(car.status(), car.preferences, 'Jo');
  expect(planning().phase).toBe('awaitsFuel');
  await car.preferences.set(planRulesPreference, { ...planRulesPreference.initial, lapS: 120 });
  // Less 2% of the tank, and at 10% more a lap, that is 50 laps.
  expect(stintsOf(planning().plan)).toBe('Jo 100, Kim 95');
});

test('the driver who is proposed at a stop is the plan’s, and the plan moves on from there', async () => {
  const car = await raceCar({ drivers: ['Jo', 'Kim', 'Sam'], race: { stintLimitMin: 10 } });
  await car.preferences.set(stintWishesPreference, [{ number: 2, driverId: 'sam', lengthMin: null, isAdded: false }]);
  await car.race.setRaceClock({ startMs: car.feed.nowMs(), endMs: car.feed.nowMs() + minutes(18) });
  await car.roll([100, 30], [0, 30]);
  expect(car.status().nextDriver).toBe('Sam');
  await car.roll([100, 20]);
  expect(car.status()).toMatchObject({
    stints: [{ driver: 'Jo' }, { driver: 'Sam' }],
    plan: [{ number: 3, driver: 'Jo' }],
  });
});
