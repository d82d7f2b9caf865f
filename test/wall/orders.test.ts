import { expect, test } from 'vitest';
import { until } from './testing/networkedCar.ts';
import { carWithSignal, joinedCar, raceOn, serverFor, wallOf } from './testing/team.ts';

test('"ana" from the wall is Ana, in the car, on the list and in the stints', async () => {
  const car = await joinedCar(await serverFor());
  const wall = await wallOf(car);
  await car.race.setDriverOrder(['Jo', 'Ana']);
  await car.driveLive(1000);
  const race = await raceOn(wall);
  await race.crew.setDriver(' ana ');
  await race.takenBy(car);
  await wall.clock.advance(1000);
  await car.driveLive(1000);
  await until(() => wall.car.state.get().status.driver);
  expect(wall.car.state.get().status).toMatchObject({
    driver: 'Ana',
    drivers: ['Jo', 'Ana'],
    stints: [{ driver: 'Ana' }],
  });
});

test.for([
  ['after', true],
  ['before', false],
])('a question is back on the dash if the app dies %s the wall hears that it is displayed', async ([, hasHeard]) => {
  const first = await joinedCar(await serverFor());
  const wall = await wallOf(first);
  if (!hasHeard) first.setSignal('silent');
  await wall.send(wall.car.id, { kind: 'message', text: 'Fuel OK?' });
  await until(() => first.message.state.get());
  if (hasHeard) await until(() => (first.wall.step(), wall.state.get().orders[0]?.isDisplayed));
  first.kill();
  await first.clock.advance(5000);

  const car = await carWithSignal({ sql: first.sql, clock: first.clock, secrets: first.secrets, signal: 'none' });
  expect(car.message.state.get()).toMatchObject({ source: 'wall', text: 'Fuel OK?' });
  car.setSignal('good');
  await car.driveLive(1000);
  car.message.answer(car.message.state.get().id, 'YES');
  await until(() => (car.wall.step(), wall.state.get().orders[0].answer === 'YES'));
  expect([car.message.state.get(), car.spoken]).toEqual([null, ['Fuel OK?']]);
});
