import { byName } from '@rtd/core/logger/testing/wire';
import { BLANK_MAPPING } from '@rtd/core/setup/can/mapping';
import { mappingSection } from '@rtd/core/setup/sections/can';
import { analogSection, pwmSection } from '@rtd/core/setup/sections/inputs';
import { fromLaptop, mappingsWrite, onTheBench, settingsOf } from '@rtd/core/setup/testing/garage';
import { simulatedCar } from '@rtd/dev/car/car';
import { createEmulator } from '@rtd/dev/emulator/emulator';
import { wiredTo } from '@rtd/dev/emulator/sources/wired';
import { range, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { testClock } from './support/testClock.ts';
import { paddockOf, phoneIn } from './support/testPaddock.ts';

/** Each request takes this long to reach the logger, so that frames and lists come in between. */
const REQUEST_MS = 130;

async function connected(behaviour, options) {
  const clock = testClock();
  const emulator = createEmulator({ clock, batchMs: 100, ...options });
  const paddock = paddockOf({ ours: emulator }, behaviour);
  const { open } = paddock;
  paddock.open = async (...opening) => {
    const link = await open(...opening);
    return { ...link, write: async (bytes) => void clock.after(REQUEST_MS, () => link.write(bytes)) };
  };
  const phone = await phoneIn(paddock, { clock, link: 'wifi' });
  const frames = [];
  phone.connection.onFrame((frame) => frames.push(frame));
  await clock.advance(6000);

  async function finish(work) {
    let isDone = false;
    const outcome = work.finally(() => (isDone = true));
    while (!isDone) await clock.advance(100);
    return outcome;
  }
  await finish(phone.setup.open());
  return { ...phone, clock, emulator, paddock, frames, finish };
}

describe('while a mapping is removed', () => {
  const TRUTH = { Spare: 7, OilTemp: 140, Coolant: 90, OilPress: 60, Gear: 3 };
  const senses = { batteryVolts: 13, canFrames: [{ bus: 0, id: 0x100, data: Object.values(TRUTH) }] };
  const entries = Object.keys(TRUTH).map((nm, offset) => ({ ...BLANK_MAPPING, nm, offset, sr: offset ? 10 : 0 }));
  const setUp = ({ canChan }) => Object.assign(canChan, { en: 1, length: 5, slots: structuredClone(entries) });

  const removals = {
    async Setup({ setup, finish }, left) {
      setup.setEntries(mappingSection, () => left);
      await finish(setup.write());
    },
    async 'a laptop'({ emulator, clock, connection }, left) {
      // Bluetooth gives its one sign of a write only while the link is behind.
      await Promise.all([connection.request('getMeta'), clock.advance(REQUEST_MS)]);
      for (const message of mappingsWrite(...left)) {
        fromLaptop(emulator, message);
        await clock.advance(400);
      }
    },
  };

  const cases = ['wifi', 'bluetooth'].flatMap((link) =>
    Object.keys(removals).flatMap((by) => ['OilTemp', 'Spare'].map((removed) => [removed, by, link])),
  );
  test.each(cases)('%s, by %s, a phone on %s takes no junk name and no false value', async (removed, by, link) => {
    const car = await connected(link, { source: { ...wiredTo({ sense: () => senses }), setUp } });
    const namesIn = (frames) => uniq(frames.flatMap(({ channels }) => channels.map(({ name }) => name)));
    const known = namesIn(car.frames);
    await removals[by](
      car,
      entries.filter(({ nm }) => nm !== removed),
    );
    await car.clock.advance(8000);

    expect(namesIn(car.frames)).toEqual(known);
    const readings = car.frames.map(byName);
    for (const name of ['OilTemp', 'Coolant', 'OilPress', 'Gear']) {
      expect(uniq(readings.flatMap((frame) => frame[name] ?? [])), name).toEqual([TRUTH[name]]);
    }
    expect(car.readings.value('Coolant')).toBe(90);
  });

  test.each([
    ['removes one', entries.toSpliced(1, 1)],
    ['removes one that is off', entries.slice(1)],
    ['swaps two', entries.with(1, entries[2]).with(2, entries[1])],
  ])('a laptop that %s does not get past an idle Bluetooth link', async (_, left) => {
    const { emulator, clock, frames, readings } = await connected('bluetooth', {
      source: { ...wiredTo({ sense: () => senses }), setUp },
    });
    await clock.advance(10_000);
    for (const message of mappingsWrite(...left)) {
      await clock.advance(47);
      fromLaptop(emulator, message);
    }
    await clock.advance(8000);
    for (const name of ['OilTemp', 'Coolant', 'OilPress', 'Gear']) {
      expect(uniq(frames.flatMap((frame) => byName(frame)[name] ?? [])), name).toEqual([TRUTH[name]]);
    }
    expect(readings.value('Coolant')).toBe(90);
  });

  test('a name that stays damaged does not cost its channel', async () => {
    const { emulator, clock, readings } = await connected('wifi', {
      source: { ...wiredTo({ sense: () => senses }), setUp },
    });
    fromLaptop(emulator, mappingsWrite(...entries)[0]);
    await clock.advance(8000);
    expect([readings.value('Unnamed'), readings.value('Coolant')]).toEqual([140, 90]);
  });
});

test('the stream is stopped for a write that adds channels, and is then back', async () => {
  const { setup, emulator, finish, clock, readings, state } = await connected('wifi', { factorySettings: true });
  setup.set(analogSection, ...['0', '1', '2'].map((input) => [[input, 'sr'], 10]));
  setup.addEntries(
    mappingSection,
    range(1, 31).map((id) => ({ ...BLANK_MAPPING, id })),
  );
  await finish(setup.write());
  await clock.advance(500);
  expect([emulator.overruns, state().problem]).toEqual([0, null]);
  expect(readings.value('Analog1')).toBeGreaterThan(0);

  fromLaptop(emulator, { setAnalogCfg: { 3: { sr: 10 } } });
  expect(emulator.overruns).toBe(1);
});

test('the empty frames that a write brings over Bluetooth leave the lap time true', async () => {
  const source = simulatedCar({ pitStops: [] });
  const { setup, paddock, finish, clock, timing } = await connected('bluetooth', { source });
  let emptyFrames = 0;
  paddock.garble = (bytes) => ((emptyFrames += /"d":\[0(,0)*\]/.test(String(Buffer.from(bytes)))), bytes);
  const { crossingsMs } = source.truth;
  while (crossingsMs.length < 2) await clock.advance(10_000);
  setup.set(analogSection, ...range(8).map((input) => [[input, 'alpha'], 0.5]));
  setup.set(mappingSection, [['chans', 0, 'idMask'], 0x7ff]);
  await finish(setup.write());
  while (crossingsMs.length < 3) await clock.advance(10_000);
  await clock.advance(2000);

  expect(emptyFrames).toBeGreaterThan(5);
  expect(Math.abs(timing.state.get().laps.at(-1).timeMs - (crossingsMs[2] - crossingsMs[1]))).toBeLessThan(50);
});

describe('a PWM output that logs its period', () => {
  const PERIOD = { 0: { sr: 10, logMode: 0 } };

  test('crashes a Pro MK2, so Setup has it log Duty, and says so', async () => {
    const { setup, emulator, finish, clock } = await connected('wifi', { model: 'pro-mk2' });
    fromLaptop(emulator, { setPwmCfg: { 0: { logMode: 0 } } });
    await finish(setup.readAgain());
    setup.set(pwmSection, [['0', 'sr'], 10]);
    expect(setup.state.get().opened.review[0].warnings).toMatchObject([
      { title: 'PWM1 logs Duty in place of Period.' },
    ]);
    await finish(setup.write());
    await clock.advance(1000);
    expect(emulator.crashes).toBe(0);

    fromLaptop(emulator, { setPwmCfg: PERIOD });
    await clock.advance(1000);
    expect(emulator.crashes).toBe(1);
  });

  test('is not written from a file either', async () => {
    const { write, emulator, client } = await onTheBench({ model: 'pro-mk2' });
    expect(await write({ pwmCfg: PERIOD })).toEqual([expect.stringMatching(/^PWM1 logs Duty.*crashes/)]);
    await client.close();
    expect((await settingsOf(emulator)).pwmCfg[0]).toMatchObject({ sr: 10, logMode: 1 });
  });
});

test('with no card, logging that was started can be stopped', async () => {
  const { emulator, connection, finish, clock, state } = await connected('wifi', { factorySettings: true });
  emulator.removeCard();
  for (const [log, status] of [
    [1, 3],
    [0, 0],
  ]) {
    await finish(connection.request('log', log));
    await clock.advance(1500);
    expect([state().isLogging, connection.status.get().logging.status]).toEqual([Boolean(log), status]);
  }
});
