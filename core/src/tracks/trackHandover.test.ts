import { createEmulator } from '@rtd/dev/emulator/emulator';
import { expect, test } from 'vitest';
import { testClock } from '../../../test/support/testClock.ts';
import { paddockOf, phoneIn } from '../../../test/support/testPaddock.ts';
import { createLiveTiming } from '../timing/liveTiming.ts';
import { listed } from '../timing/testing/timedCar.ts';

test('the logger gets the track when it lacks it or the user changes it, and otherwise keeps its laps', async () => {
  const clock = testClock();
  const logger = createEmulator({ clock, model: 'track-mk2', batchMs: 200 });
  const phone = await phoneIn(paddockOf({ logger }), { clock });
  const timing = await createLiveTiming(phone);
  const given = () => logger.requests.filter(({ name }) => name === 'setActiveTrack').map(({ body }) => body.track);

  await clock.advance(200_000);
  expect(given()).toMatchObject([{ type: 0, sf: [38.161522, -122.454728], sec: { length: 2 } }]);
  logger.dropLinks();
  await clock.advance(20_000);
  expect([given().length, phone.readings.value('LapCount')]).toEqual([1, 1]);

  await timing.chooseTrack(listed('us-sonoma-raceway-indy'));
  await clock.advance(3000);
  expect(given()[1].sec[1]).toEqual([38.1645, -122.45733]);
  expect(timing.state.get().laps).toMatchObject([{ trackId: 'us-sonoma-raceway-indy' }]);

  logger.powerCycle();
  await clock.advance(20_000);
  expect(given().slice(2)).toEqual([given()[1]]);
});
