import { describe, expect, test } from 'vitest';
import { pitRulesSchema, racePreference, ruleSetsPreference } from '../rules.ts';
import { lengthMs, sessionStops } from '../stops/stop.ts';
import { raceCar } from '../testing/raceCar.ts';

const secondsOf = (stops) => stops.map((stop) => [Math.round(lengthMs(stop) / 1000), stop.confirmed]);

async function stopsAfter(legs, rules) {
  const car = await raceCar({ rules });
  await car.roll([100, 3], ...legs, [100, 12]);
  expect(car.faults.recent.get()).toEqual([]);
  return secondsOf(await car.documents.of(sessionStops, car.sessionId()).all());
}

// prettier-ignore
describe('with speed alone', () => {
  test.for([
    ['45 s at 20 km/h is one unconfirmed stop', [[20, 45], [60, 5]], [[45, false]]],
    ['a halt confirms it', [[20, 10], [0, 30], [20, 10]], [[50, true]]],
    ['under 5 s is no stop', [[20, 4.6]], []],
    ['over 5 s is one', [[20, 5.4]], [[5, false]]],
    ['between the entry and exit speeds a stop neither starts nor ends', [[45, 20], [30, 10], [45, 20]], [[30, false]]],
    ['one wild reading ends nothing', [[0, 20], [140, 0.2], [0, 20]], [[40, true]]],
    ['a missing speed starts nothing', [[30, 2], [NaN, 60]], []],
    ['a missing speed ends nothing', [[0, 10], [NaN, 60], [0, 10]], [[80, true]]],
  ])('%s', async ([, legs, expected]) => expect(await stopsAfter(legs)).toEqual(expected));

  test.for([
    ['a slow corner is no stop', [[30, 8], [100, 60]], []],
    ['a real stop keeps its own start', [[30, 8], [100, 60], [0, 310]], [[310, true]]],
    ['a short burst does not end the stop', [[0, 100], [55, 6], [0, 200]], [[306, true]]],
    ['a stop that fell short shows its true time', [[0, 280]], [[280, true]]],
  ])('with a 300 s minimum, %s', async ([, legs, expected]) => {
    expect(await stopsAfter(legs, { minStopS: 300 })).toEqual(expected);
  });

  test('other speeds can be set, and the timer turned off', async () => {
    expect(await stopsAfter([[58, 20]], { entrySpeedKmh: 62, exitSpeedKmh: 70 })).toEqual([[20, false]]);
    expect(await stopsAfter([[0, 60]], { enabled: false })).toEqual([]);
  });

  test('waiting to go out is no stop, and nor is parking afterwards', async () => {
    const car = await raceCar({ drivers: ['Jo', 'Kim'] });
    await car.roll([20, 10], [0, 60], [100, 10], [0, 60]);
    const shelf = car.documents.of(sessionStops, car.sessionId());
    await car.recorder.end();
    expect(await shelf.all()).toMatchObject([{ confirmed: false, isFinal: true }]);
    expect(car.state().driver).toBe('Jo');
    expect(car.quickRetries.holds).toBe(0);
  });
});

test('the timer appears after 5 s, already counting', async () => {
  const car = await raceCar();
  await car.roll([100, 3], [20, 4.6]);
  expect(car.pitGauge('pitTime')).toBeNaN();
  await car.roll([20, 1.4]);
  expect(car.pitGauge('pitTime') / 1000).toBeCloseTo(6, 0);
});

test('a stop keeps time through a stalled screen, a dead logger and a moved date', async () => {
  const car = await raceCar({ rules: { targetStopS: 300 } });
  await car.roll([100, 3], [0, 40]);
  const channels = car.readings.measured.get();
  const stalledAtMs = car.clock.monotonicMs();
  await car.clock.advance(10_000);
  for (let lateMs = 0; lateMs < 10_000; lateMs += 200) car.send(channels, [stalledAtMs + lateMs, 0]);

  car.connection.state.patch({ phase: 'searching' });
  await car.clock.advance(100_000);
  car.clock.setUtc(car.clock.utcMs() - 3_600_000);
  await car.clock.advance(100_000);
  expect(car.pitGauge('pitTime') / 1000).toBeCloseTo(250, 0);
  expect(car.quickRetries.holds).toBe(1);

  for (let uptimeMs = 0; uptimeMs < 53_000; uptimeMs += 200) {
    car.send(channels, [uptimeMs, uptimeMs < 50_000 ? 0 : 100]);
    await car.clock.advance(200);
  }
  expect(car.pitGauge('lastStop') / 1000).toBeCloseTo(300, 0);
  expect(car.spoken).toEqual(['Thirty seconds', 'Ten seconds', 'Leave now']);
  expect(car.quickRetries.holds).toBe(0);
});

test('after a kill, the stop, driver, stint, race clock and fuel come back', async () => {
  const before = await raceCar({ drivers: ['Jo', 'Kim', 'Sam'], race: { tankL: 60, stintLimitMin: 10 } });
  await before.race.setRaceClock({ startMs: 0, endMs: 3_600_000 });
  await before.roll([100, 60], [0, 30]);
  await before.race.setFuel(42);
  await before.recorder.stop();
  before.feed.stop();
  await before.clock.advance(90_000);

  const car = await raceCar(before);
  await car.roll([0, 10]);
  const seconds = ['pitTime', 'stationary', 'stint', 'race'].map((key) => Math.round(car.pitGauge(key) / 1000));
  expect(seconds).toEqual([130, 130, 190, 190]);
  expect([car.state().driver, car.pitGauge('fuel')]).toEqual(['Jo', 42]);

  await car.roll([100, 5]);
  expect(secondsOf(car.status().stops)).toEqual([[130, true]]);
  expect(car.state().driver).toBe('Kim');
});

describe('by hand', () => {
  test('a stop is started and ended with no logger at all', async () => {
    const car = await raceCar();
    car.race.startStop();
    await car.clock.advance(75_000);
    await car.race.endStop();
    expect(car.status().stops).toMatchObject([{ confirmed: true, stationaryMs: 75_000 }]);
    expect(car.pitGauge('lastStop')).toBe(75_000);
  });

  test('a running stop is confirmed and backdated, and still ends by itself', async () => {
    const car = await raceCar();
    await car.roll([100, 20], [20, 10]);
    const [stop] = car.status().stops;
    await car.editor.correctStop(car.sessionId(), stop, { confirmed: true, startMs: stop.startMs - 7000 });
    await car.roll([20, 10], [100, 3]);
    expect(secondsOf(car.status().stops)).toEqual([[27, true]]);
  });

  test('a removed slow spell stays away, unless the car goes on to halt', async () => {
    const car = await raceCar();
    await car.roll([100, 3], [20, 10]);
    await car.editor.removeStop(car.sessionId(), car.status().stops[0]);
    await car.roll([20, 10]);
    expect(car.status().stops).toEqual([]);
    await car.roll([0, 10]);
    expect(car.status().stop).toMatchObject({ confirmed: true });
  });

  test('removing a stop takes back its change of driver, and undo restores both', async () => {
    const car = await raceCar({ drivers: ['Jo', 'Kim', 'Sam'] });
    await car.roll([100, 3], [0, 40], [100, 3]);
    await car.race.setDriver('Sam');
    const undo = await car.editor.removeStop(car.sessionId(), car.status().stops[0]);
    expect([car.status().stops.length, car.state().driver]).toEqual([0, 'Jo']);
    await undo();
    expect([car.status().stops.length, car.state().driver]).toEqual([1, 'Sam']);
  });
});

test.for([
  [{ entrySpeedKmh: 40, exitSpeedKmh: 39 }, 'exitSpeedKmh'],
  [{ minStopS: -1 }, 'minStopS'],
  [{ targetStopS: 7201 }, 'targetStopS'],
])('the rules %o are refused under their field', ([rules, field]) => {
  expect(pitRulesSchema.safeParse(rules).error.issues).toMatchObject([{ path: [field] }]);
});

test.for([
  ['a target', 7200, pitRulesSchema, (targetStopS) => ({ targetStopS })],
  ['a race', 48 * 60, racePreference.schema, (lengthMin) => ({ lengthMin })],
  ['a tank', 1000, racePreference.schema, (tankL) => ({ tankL })],
  ['saved rules', 50, ruleSetsPreference.schema, (count) => Array(count).fill({ name: 'Splash', rules: {} })],
])('the limit on %s is %i', ([, most, schema, valueOf]) => {
  expect([most, most + 1].map((amount) => schema.safeParse(valueOf(amount)).success)).toEqual([true, false]);
});
