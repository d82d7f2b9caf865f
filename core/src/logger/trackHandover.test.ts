import { diskFile } from '@rtd/cli/diskFile';
import { createEmulator } from '@rtd/dev/emulator/emulator';
import { replay } from '@rtd/dev/emulator/sources/replay';
import { expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../test/support/referenceData.ts';
import { testClock } from '../../../test/support/testClock.ts';
import { paddockOf, phoneIn } from '../../../test/support/testPaddock.ts';
import { listed } from '../timing/testing/timedCar.ts';

async function carWith(options) {
  const clock = testClock();
  const logger = createEmulator({ clock, model: 'track-mk2', batchMs: 200, ...options });
  const phone = await phoneIn(paddockOf({ logger }), { clock });
  const { timing } = phone;
  const given = () =>
    logger.requests.flatMap(({ name, line }) => (name === 'setActiveTrack' ? JSON.parse(line)[name].track : []));
  return { clock, logger, phone, timing, given };
}

test('the logger gets the track when it lacks it or the user changes it, and otherwise keeps its laps', async () => {
  const { clock, logger, phone, timing, given } = await carWith({ factorySettings: true });
  await clock.advance(160_000);
  expect(given()).toMatchObject([{ type: 0, sf: [38.161522, -122.454728], sec: { length: 2 } }]);
  logger.dropLinks();
  await clock.advance(20_000);
  expect([given().length, phone.connection.status.get().track.inLap]).toEqual([1, true]);

  await timing.chooseTrack(listed('us-sonoma-raceway-indy'));
  await clock.advance(3000);
  expect(given()[1].sec[1]).toEqual([38.1645, -122.45733]);
  expect(timing.state.get().laps).toMatchObject([{ trackId: 'us-sonoma-raceway-indy' }]);

  logger.powerCycle();
  await clock.advance(20_000);
  expect(given().slice(2)).toEqual([given()[1]]);
});

test('a logger that has a track of its own is left alone', async () => {
  const { clock, timing, given } = await carWith({});
  await clock.advance(30_000);
  expect([timing.state.get().track.name, given()]).toEqual(['Sonoma Raceway', []]);
});

test.skipIf(!hasReferenceData)(
  'a real log played live gives seven laps within 0.25 s of the logger’s own',
  async () => {
    const source = await replay(await diskFile(referencePath('logs/racecapture/sonoma.log')));
    const { clock, phone, timing } = await carWith({ source, speed: 10 });
    const missesMs = [];
    timing.onLap(({ lap: { timeMs } }) =>
      clock.after(500, () => missesMs.push(timeMs - 60_000 * phone.readings.value('LapTime'))),
    );
    await clock.advance(105_000);
    expect(missesMs.map((ms) => Math.abs(ms) <= 250)).toEqual(Array(7).fill(true));
    expect(phone.readings.value('Predicted lap')).toBeGreaterThan(120_000);
  },
);
