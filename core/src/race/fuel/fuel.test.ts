import { expect, test } from 'vitest';
import { correctionsPreference } from '../../channels/corrections.ts';
import { driveOval, inLap, lap } from '../testing/oval.ts';
import { raceCar, SENSORS, simulatedRace } from '../testing/raceCar.ts';

const NOT_ENOUGH_DATA = { perLapL: null, lapsLeft: null, minutesLeft: null };

async function start(sensor, race = { tankL: 60 }) {
  const car = await raceCar({ race });
  const simulated = simulatedRace({ sensor, stops: [{ afterLap: 9, stopS: 40 }] });
  /** Gives what the tank truly holds. */
  const driveLaps = async (count) => (await simulated.driveLaps(car, count), simulated.mechanics.fuelL);
  return { car, driveLaps, fuel: () => car.status().fuel };
}

function expectRangeToHold({ low, high }, truth, widestShare) {
  expect(low).toBeLessThanOrEqual(truth);
  expect(high).toBeGreaterThanOrEqual(Math.floor(truth));
  expect(high - low).toBeLessThan(widestShare * truth);
}

test.for(['level', 'percent', 'flow'])('a %s sensor gives use and range, through 3 L of slosh', async (kind) => {
  const { driveLaps, fuel } = await start(SENSORS[kind]);
  const earlyL = await driveLaps(2);
  expect(fuel()).toMatchObject(NOT_ENOUGH_DATA);

  const leftL = await driveLaps(8);
  const perLapL = (earlyL - leftL) / 6;
  expect(fuel().litres).toBeCloseTo(leftL, 0);
  expect(fuel().perLapL / perLapL).toBeCloseTo(1, 1);
  expectRangeToHold(fuel().lapsLeft, leftL / perLapL, 0.2);
});

test('correcting a sensor in mid-race corrects what it has said so far', async () => {
  const [flow, inGallons] = SENSORS.flow;
  const { car, driveLaps, fuel } = await start([{ ...flow, units: 'L/h' }, inGallons]);
  await driveLaps(5);
  await car.recorder.flush();
  await car.preferences.set(correctionsPreference, [{ name: flow.name, units: 'L/h', trueUnits: 'gal/h' }]);
  const leftL = await driveLaps(6);
  expect(fuel().litres).toBeCloseTo(leftL, 0);
});

test('a level sensor sees the refill, and needs no tank size to count laps', async () => {
  const { driveLaps, fuel } = await start(SENSORS.percent, {});
  const perLapL = ((await driveLaps(2)) - (await driveLaps(8))) / 6;
  const leftL = await driveLaps(12);
  expect(fuel().litres).toBeNull();
  expectRangeToHold(fuel().lapsLeft, leftL / perLapL, 0.2);
});

test('with no sensor, nothing is said until an amount is entered at a stop', async () => {
  const { car, driveLaps, fuel } = await start();
  const [earlyL, lateL] = [await driveLaps(2), await driveLaps(8)];
  const perLapL = (earlyL - lateL) / 6;
  const leftL = await driveLaps(11);
  expect(fuel()).toMatchObject({ ...NOT_ENOUGH_DATA, litres: null });

  const fill = { addedL: 9 * perLapL, isFull: true };
  await car.editor.correctStop(car.sessionId(), car.status().stops[0], { fuel: fill });
  expect(fuel().litres).toBeCloseTo(leftL, 0);
  expectRangeToHold(fuel().lapsLeft, leftL / perLapL, 0.3);
});

test('the crew’s word overrules the sensor, and a negative amount is refused', async () => {
  const { car, driveLaps, fuel } = await start(SENSORS.level, { tankL: 60, plannedPerLapL: 2 });
  await driveLaps(1);
  await car.race.setFuel(30);
  await expect(car.race.setFuel(-1)).rejects.toThrow('negative');
  await driveLaps(2);
  expect(fuel()).toMatchObject({ litres: expect.closeTo(28, 0), isMeasured: false });
});

test.for([
  ['none', { addedL: 0, isFull: false }, 50],
  ['5 L', { addedL: 5, isFull: false }, 55],
  ['a full tank', { addedL: null, isFull: true }, 56],
])('after a long stop the range is not given until the crew says what went in: %s', async ([, fuel, litres]) => {
  const car = await driveOval([lap(), lap(), inLap([300]), lap(), lap()], { race: { tankL: 60, plannedPerLapL: 2 } });
  const [stop] = car.status().stops;
  expect(car.status()).toMatchObject({ nextStop: null, fuel: { litres: null, lapsLeft: null, minutesLeft: null } });
  // 50 L, less 2% of the tank, at 2.2 L a lap.
  expect(car.status().fuel.question).toEqual({ stopId: stop.id, lapNumber: 3, leastLaps: 22 });
  expect([car.pitGauge('fuel'), car.pitGauge('lapsLeft')]).toEqual([NaN, NaN]);

  await car.editor.correctStop(car.sessionId(), stop, { fuel });
  expect(car.status().fuel).toMatchObject({ question: null, litres: expect.closeTo(litres, 0) });
});

test.for([
  ['the car hardly stood', 5, { tankL: 60, plannedPerLapL: 2 }],
  ['nobody is counting fuel', 300, {}],
])('nothing is asked if %s', async ([, stoodS, race]) => {
  const car = await driveOval([lap(), lap(), inLap([stoodS]), lap()], { race });
  expect(car.status().fuel.question).toBeNull();
});

test.for([
  ['level', false],
  ['flow', true],
])('a %s sensor leaves the question open: %s', async ([kind, isAsked]) => {
  const { driveLaps, fuel } = await start(SENSORS[kind]);
  await driveLaps(11);
  expect([fuel().question !== null, fuel().litres === null]).toEqual([isAsked, isAsked]);
});
