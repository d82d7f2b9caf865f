import { blankRule, rulesPreference } from '@rtd/core/alarms/rule';
import { mathChannelsPreference } from '@rtd/core/math/mathChannel';
import { asCarsRead } from '@rtd/core/wall/viewer/review';
import { expect, test } from 'vitest';
import { request } from './testing/bareClient.ts';
import { CHANNELS, until } from './testing/networkedCar.ts';
import { expectServerToMatch, joinedCar, passOf, serverFor, wallOf, wallOn } from './testing/team.ts';

const OIL = CHANNELS[3];
const formula = (name, text) => ({ id: name, name, formula: text, inputUnits: [], units: '', precision: 1 });
const named = ({ state }, wanted) => state.get().channels.find(({ name }) => name === wanted);
const wholeRace = (car, channel = OIL) => car.history.trace(channel, car.nowMs(), Infinity, 1000);

/** At 2 Hz, with no wait for the server. */
async function cruise(car, seconds, oil) {
  for (let half = 0; half < 2 * seconds; half++) {
    await car.clock.advance(500);
    car.sendFrame({ oil: oil + (half % 2) });
  }
}

test('a wall that opens late has the whole race of both its cars, with a dip of one sample, and then a late fill', async () => {
  const server = await serverFor();
  const first = await joinedCar(server);
  const pass = await passOf(first, 'crew');
  const second = await joinedCar(server, { crewToken: pass.token }, '7');
  for (const [car, oil] of [
    [first, 50],
    [second, 70],
  ]) {
    car.setSignal('none');
    await cruise(car, 30, oil);
    await car.drive(100, { oil: oil - 42 });
    await cruise(car, 1000, oil);
    car.setSignal('good');
    await car.driveLive(2000, { oil });
  }
  const wall = await wallOn(pass);
  const { cars } = wall.state.get().team;
  wall.trace(...cars);
  await until(() => wholeRace(cars[0]).min === 8 && wholeRace(cars[1]).min === 28);
  const { steps } = wholeRace(cars[0]);
  expect(steps.slice(0, 3)).toEqual([
    { min: 50, max: 51 },
    { min: 8, max: 51 },
    { min: 50, max: 51 },
  ]);
  expect([steps.length, steps.includes(null)]).toEqual([Math.ceil(1032 / 20), false]);

  first.setSignal('none');
  await first.drive(100, { oil: 99 });
  await cruise(first, 700, 50);
  first.setSignal('good');
  await first.driveLive(2000, { oil: 50 });
  await until(() => wholeRace(cars[0]).max === 99 && !wholeRace(cars[0]).steps.includes(null));
  expect(wall.fetched).toEqual([]);
});

test('math reaches the wall as the dash has it, totals included, and stays out of the recording', async () => {
  const car = await joinedCar(await serverFor());
  await car.preferences.set(mathChannelsPreference, [
    formula('Twice', 'OilPress * 2'),
    formula('Sum', 'integral(OilPress)'),
  ]);
  await car.driveLive(2000, { oil: 30 });
  await car.driveLive(3000, { oil: 10 });
  const wall = await wallOf(car, 'viewer');
  wall.trace(wall.car);
  await car.driveLive(1000, { oil: 10 });
  await car.clock.advance(1000);
  await car.settle();
  await until(() => wall.car.readings.value('Sum') === Math.round(10 * car.readings.value('Sum')) / 10);
  // 30 for two seconds and 10 for four, less the time before the first sample.
  expect(wall.car.readings.value('Sum')).toBeCloseTo(98, -1);
  expect(wall.car.readings.value('Twice')).toBe(20);
  await until(() => wholeRace(wall.car, named(wall.car, 'Twice')).max === 60);
  const [{ id }] = await wall.archive.sessions();
  const [stored] = await asCarsRead(wall.archive, () => wall.car).traces(id, ['Twice']);
  expect(new Set(stored.values)).toEqual(new Set([60, 20]));
  await wall.clock.advance(4000);
  expect(wall.car.readings.value('Twice')).toBe(NaN);
  await expectServerToMatch(car);
});

async function carWithAlarm() {
  const server = await serverFor();
  const car = await joinedCar(server);
  await car.driveLive(1000, { oil: 50 });
  await car.preferences.set(rulesPreference, [{ ...blankRule(OIL), low: { warn: null, alarm: 10 } }]);
  return { server, car };
}
const soundingOn = ({ car }) => car.sounding.alarms.get().map(({ side, endMs }) => [side, endMs !== null]);

test('an alarm sounds on every wall, even once it has cleared, until one of the crew acknowledges it', async () => {
  const { server, car } = await carWithAlarm();
  const [crew, other, viewer] = [await wallOf(car), await wallOf(car), await wallOf(car, 'viewer')];
  await car.driveLive(4000, { oil: 5 });
  await car.driveLive(15_000, { oil: 50 });
  await until(() => [crew, other, viewer].every((wall) => soundingOn(wall)[0]?.[1]));

  await viewer.acknowledge(viewer.car);
  const asViewer = await request(
    server,
    (await passOf(car, 'viewer')).token,
    `POST /api/cars/${crew.car.id}/acknowledgements`,
    { alarmIds: [] },
  );
  expect(asViewer.status).toBe(403);
  expect([soundingOn(viewer), soundingOn(await wallOf(car))]).toEqual([[], [['low', true]]]);

  await crew.acknowledge(crew.car);
  await until(() => soundingOn(other).length === 0);
  expect(soundingOn(await wallOf(car))).toEqual([]);

  await car.driveLive(4000, { oil: 5 });
  await until(() => soundingOn(other).length === 1);
  expect(soundingOn(other)).toEqual([['low', false]]);
});

test('the wall knows when a car has no rule that would sound', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  await car.preferences.set(rulesPreference, [{ ...blankRule(OIL), low: { warn: 20, alarm: null } }]);
  await car.driveLive(1000, { oil: 50 });
  await until(() => wall.car.state.get().status?.isLoggerHeard);
  expect(wall.car.state.get().status.canAlarm).toBe(false);

  await car.preferences.set(rulesPreference, [{ ...blankRule(OIL), low: { warn: 20, alarm: 10 } }]);
  await car.driveLive(1000, { oil: 50 });
  await until(() => wall.car.state.get().status.canAlarm);
});
