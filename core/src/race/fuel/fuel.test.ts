import { expect, test } from 'vitest';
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
