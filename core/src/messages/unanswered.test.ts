import { expect, test } from 'vitest';
import { testCar } from '../../../test/support/testCar.ts';

/** The app is killed 10 s after an alert was put up. */
async function restarted(meanwhile) {
  const before = await testCar();
  before.pushFromLogger({ name: 'alertmessage', body: { id: 7, message: 'Pit now' } });
  await before.clock.advance(10_000);
  before.feed.stop();
  await meanwhile(before);
  await before.clock.advance(0);
  return testCar(before);
}

test('an unanswered message outlives a restart, with its age, for the rest of its minute', async () => {
  const car = await restarted(({ clock }) => clock.advance(5000));
  expect(car.message.state.get()).toMatchObject({ text: 'Pit now', sentMs: car.clock.monotonicMs() - 15_000 });
  await car.clock.advance(44_000);
  expect(car.message.state.get()).not.toBeNull();
  await car.clock.advance(1200);
  expect(car.message.state.get()).toBeNull();
});

test('its answer goes back the way that it came', async () => {
  const car = await restarted(() => {});
  car.message.answer(car.message.state.get().id, 'OK');
  expect(car.toLogger).toEqual([{ alertmsgReply: { priority: 1, message: 'OK' } }]);
});

test.for([
  ['it was answered', ({ message }) => message.answer(message.state.get().id, 'OK')],
  ['its minute is over', ({ clock }) => clock.advance(51_000)],
  ['the date has gone back, so that its age is unknown', ({ clock }) => clock.setUtc(clock.utcMs() - 3_600_000)],
])('it stays away if %s', async ([, meanwhile]) => {
  const car = await restarted(meanwhile);
  expect([car.message.state.get(), car.spoken]).toEqual([null, []]);
});

test('a phone that wakes from a long sleep shows no message from before it', async () => {
  const car = await testCar();
  for (const id of [1, 2]) car.pushFromLogger({ name: 'alertmessage', body: { id, message: `Message ${id}` } });
  car.clock.sleep(600_000);
  expect([car.message.state.get(), car.spoken]).toEqual([null, ['Message 1']]);
});
