import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { blankRule, rulesPreference } from '@rtd/core/alarms/rule';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { startCockpit } from '@rtd/core/cockpit/cockpit';
import { openLink } from '@rtd/core/links/openLink';
import { mathChannelsPreference } from '@rtd/core/math/mathChannel';
import { openStorage } from '@rtd/core/storage/storage';
import { wallLink } from '@rtd/core/wall/wire/team';
import { simulatedCar } from '@rtd/dev/car/car';
import { createEmulator } from '@rtd/dev/emulator/emulator';
import { setTimeout as sleep } from 'node:timers/promises';
import { testClock } from '../support/testClock.ts';
import { JOIN_CODE } from '../support/testServer.ts';
import { test } from './pitWallSteps.ts';
import { expect, expectAccessible } from './rig.ts';
import { button } from './steps.ts';

const group = (page, name) => page.getByRole('group', { name, exact: true });
const DRIVEN_MS = 330_000;

/** A car with no screen, two laps into its race. */
async function racingCar(serverUrl, carNumber, team) {
  const clock = testClock();
  const source = simulatedCar({ seed: Number(carNumber), fill: { channels: 0, rateHz: 10 } });
  const emulator = createEmulator({ clock, source });
  const open = (_address, listener, signal) =>
    openLink(listener, signal, async ({ onBytes, onLost }) => {
      const pipe = emulator.connect('wifi', { onBytes, onClosed: onLost });
      return { write: async (bytes) => pipe.write(bytes) };
    });
  const car = await startCockpit(await openStorage(nodeSqlite(), clock), {
    ...{ fetch, secrets: memorySecrets(), openSocket: (url) => new WebSocket(url) },
    transports: { wifi: { scan: async () => {}, open } },
  });
  car.connection.connect({ link: 'wifi', address: 'emulator', name: 'Emulator' });
  await clock.advance(DRIVEN_MS);
  await car.wall.join(serverUrl, { joinCode: JOIN_CODE, carNumber, team });
  let isRacing = true;
  const racing = (async () => {
    while (isRacing) await Promise.all([sleep(200), clock.advance(200)]);
  })();
  return { ...car, emulator, stop: () => ((isRacing = false), racing.then(car.stop)) };
}

/** Counts the sounds that are playing, and holds sound back until a click, as a browser that is not driven does. */
function listen() {
  const { start, stop } = AudioBufferSourceNode.prototype;
  window.playing = 0;
  Object.assign(AudioBufferSourceNode.prototype, {
    start: function () {
      window.playing++;
      start.call(this);
    },
    stop: function () {
      window.playing--;
      stop.call(this);
    },
  });
  window.AudioContext = class extends AudioContext {
    constructor() {
      super();
      void this.suspend();
    }
  };
}

test('a crew watches two cars: sound, panels of their own, side by side, an overlay and Back', async ({
  startRig,
  server,
  otherBrowser,
}) => {
  const first = await racingCar(server.url, '42', { name: 'Late Apex' });
  const { token } = await first.wall.linkFor('crew');
  const second = await racingCar(server.url, '7', { crewToken: token });
  try {
    const half = { id: 'half', name: 'Half volts', formula: 'Battery / 2', inputUnits: [], units: '', precision: 2 };
    await first.preferences.set(mathChannelsPreference, [half]);
    first.emulator.override('Battery', 13);
    const rule = { ...blankRule(second.readings.channel('Battery')), low: { warn: null, alarm: 11.8 } };
    await second.preferences.set(rulesPreference, [rule]);

    const wall = await otherBrowser('about:blank');
    await wall.addInitScript(listen);
    await wall.goto(wallLink((await startRig({ serverUrl: server.url })).url, token));
    const playing = () => wall.evaluate(() => window.playing);

    second.emulator.override('Battery', 11);
    await expect(group(wall, 'Alarm to acknowledge')).toContainText('Car 7: Battery low');
    await button(wall, 'Sound is blocked. Tap here to hear alarms.').click();
    await expect(wall.getByText('Sound is blocked')).toHaveCount(0);
    expect(await playing()).toBe(1);
    await button(wall, 'Acknowledge').click();
    await expect.poll(playing).toBe(0);

    await button(wall, 'Arrange panels').click();
    await wall.getByRole('radio', { name: 'Engineer' }).click();
    for (const step of ['Remove Track', 'Add a panel']) await button(wall, step).click();
    await wall.getByRole('radio', { name: /^One channel/ }).click();
    await button(wall, 'Options for One channel').click();
    await wall.getByRole('button', { name: /^Channel/ }).click();
    await wall.getByRole('radio', { name: /^Half volts/ }).click();
    await button(wall, 'Close').click();
    await wall.reload();
    await expect(group(wall, 'Half volts').last()).toContainText(/6\.50.*6\.50/);
    await expect(wall.getByRole('img', { name: /^Map of/ })).toHaveCount(0);

    await button(wall, 'Trends').click();
    await expect(wall.getByRole('main').getByRole('group').first()).toHaveAccessibleName('Coolant');
    await wall.goBack();
    await button(wall, 'Side by side').click();
    for (const car of ['Car 42', 'Car 7']) await expect(group(group(wall, car), 'Coolant')).toContainText(/\d/);
    await expectAccessible(wall);

    await button(wall, 'Overlay on 7').click();
    await expect(wall.getByRole('button', { name: /^Reference lap.*Car 7/ })).toBeVisible();
    await wall.goBack();
    await expect(button(wall, 'Overlay on 42')).toBeVisible();
  } finally {
    await Promise.all([first.stop(), second.stop()]);
  }
});
