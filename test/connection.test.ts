import { knownLoggersPreference } from '@rtd/core/logger/devices';
import { byName, line, listOf, numbered } from '@rtd/core/logger/testing/wire';
import { createEmulator } from '@rtd/dev/emulator/emulator';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { range, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { testClock } from './support/testClock.ts';
import { paddockOf, phoneIn } from './support/testPaddock.ts';

const idling = () => scripted([{ name: 'Interval' }, { name: 'RPM', value: 900 }]);

async function connected({ link = 'ble', behaviour = 'ble', garble = (bytes) => bytes, ...options } = {}) {
  const clock = testClock();
  const emulator = createEmulator({ clock, source: idling(), batchMs: 100, ...options });
  const loggers = { ours: emulator };
  const paddock = Object.assign(paddockOf(loggers, behaviour), { garble });
  const phone = await phoneIn(paddock, { clock, link });
  const frames = [];
  phone.connection.onFrame((frame) => frames.push(byName(frame)));
  await clock.advance(4000);
  return { ...phone, clock, emulator, loggers, paddock, frames };
}

const timesAsked = (emulator, command) => emulator.requests.filter(({ name }) => name === command).length;

test.each([
  ['pro-mk2', 'wifi', 'wifi'],
  ['pro-mk3', 'classic', 'bluetooth'],
  ['track', 'wifi', 'usb'],
  ['track-mk2', 'ble', 'bluetooth'],
  ['ble', 'ble', 'ble'],
])('a lone %s is found by %s and streams as over %s', async (model, link, behaviour) => {
  const { state, readings, emulator, connection } = await connected({ model, link, behaviour, source: undefined });
  expect(state()).toMatchObject({ phase: 'connected', problem: null, logger: { model: emulator.name } });
  expect(readings.value('Battery')).toBeGreaterThan(10);
  expect(connection.status.get().system.uptime).toBeGreaterThan(0);
});

describe('choosing a logger', () => {
  test('with two nearby it asks, and ever after joins only the one picked', async () => {
    const clock = testClock();
    const [theirs, ours] = ['1', '2'].map((serial) => createEmulator({ clock, serial, source: idling() }));
    const paddock = paddockOf({ theirs, ours });
    const first = await phoneIn(paddock, { clock });
    await clock.advance(20_000);
    expect(first.state()).toMatchObject({ phase: 'searching', problem: 'several' });
    first.connection.connect({ link: 'ble', address: 'ours', name: ours.name });
    await clock.advance(100);
    await first.connection.stop();

    ours.stop();
    const { state } = await phoneIn(paddock, { clock, sql: first.sql });
    await clock.advance(20_000);
    expect(state().phase).toBe('searching');
    ours.start();
    await clock.advance(5000);
    expect(state().logger.serial).toBe('2');
    expect(uniq(paddock.tries)).toEqual(['ours']);
  });

  test('another device is left alone until it is picked, and then probed once', async () => {
    const clock = testClock();
    const paddock = paddockOf({
      watch: { name: 'Sam’s watch', isOn: true, connect: () => ({ write() {}, close() {} }) },
    });
    const { connection, state } = await phoneIn(paddock, { clock });
    await clock.advance(20_000);
    expect(paddock.tries).toEqual([]);
    connection.connect({ link: 'ble', address: 'watch', name: 'Sam’s watch' });
    await clock.advance(60_000);
    expect(paddock.tries).toEqual(['watch']);
    expect(state()).toMatchObject({ phase: 'disconnected', problem: 'notALogger' });
    expect(connection.lastMet.characteristics).toHaveLength(4);
  });

  test('a neighbour’s logger at our Wi-Fi address is joined only when asked for', async () => {
    const { clock, emulator, loggers, state, connection } = await connected({ link: 'wifi', behaviour: 'wifi' });
    emulator.stop();
    loggers.ours = createEmulator({ clock, serial: 'THEIRS', source: idling() });
    await clock.advance(10_000);
    expect(state()).toMatchObject({ phase: 'searching', problem: 'otherLogger' });
    connection.connect(state().device);
    await clock.advance(100);
    expect(state().logger.serial).toBe('THEIRS');
  });

  test('a logger set not to connect by itself waits, and a forgotten one is let go', async () => {
    const { clock, paddock, sql, ...first } = await connected();
    const { device } = first.state();
    await first.connection.setAutoConnect(device, false);
    await first.connection.stop();
    const { connection, state, preferences } = await phoneIn(paddock, { clock, sql });
    await clock.advance(10_000);
    expect(state().phase).toBe('disconnected');

    connection.connect(device);
    await clock.advance(100);
    expect(state().phase).toBe('connected');
    await connection.forget(device);
    await clock.advance(10_000);
    expect([state().phase, preferences.get(knownLoggersPreference)]).toEqual(['disconnected', []]);
  });
});

describe('after a drop', () => {
  test('tries come every 5 s for a minute, then every 30 s', async () => {
    const { clock, emulator, paddock } = await connected();
    await clock.advance(6000);
    emulator.stop();
    const triedAtS = [];
    for (const second of range(151)) {
      paddock.tries.length = 0;
      await clock.advance(second && 1000);
      if (paddock.tries.length > 0) triedAtS.push(second);
    }
    expect(triedAtS).toEqual([...range(0, 61, 5), 90, 120, 150]);
  });

  test('gauges return at the next try through 50 power cuts, one of five minutes in the pits', async () => {
    const { clock, emulator, connection, readings, frames } = await connected();
    for (const cut of range(50)) {
      const leavePits = cut === 25 && connection.holdQuickRetries();
      emulator.stop();
      await clock.advance(leavePits ? 301_000 : 3100 + 137 * cut);
      expect(readings.value('RPM')).toBeNaN();
      emulator.start();
      await clock.advance(5200);
      expect(readings.value('RPM')).toBe(900);
      if (leavePits) leavePits();
    }
    frames.length = emulator.requests.length = 0;
    await clock.advance(10_000);
    expect([frames.length, timesAsked(emulator, 'getStatus')]).toEqual([100, 10]);
    expect(connection.counts).toMatchObject({ connections: 51, drops: 50, unreadableLines: 0 });
  });

  test('a link that stays open but falls silent is given up after 3 s', async () => {
    const { clock, paddock, state } = await connected();
    paddock.garble = () => new Uint8Array();
    await clock.advance(2800);
    expect(state().phase).toBe('connected');
    await clock.advance(400);
    expect(state().phase).toBe('searching');
  });

  test('silence during a write to flash is no drop', async () => {
    const { clock, paddock, emulator, connection } = await connected();
    paddock.garble = () => new Uint8Array();
    const flashed = connection.request('flashCfg');
    await clock.advance(6000);
    paddock.garble = (bytes) => bytes;
    emulator.sendRaw(line({ flashCfg: { rc: 1 } }));
    await clock.advance(1000);
    expect([await flashed, connection.counts.drops]).toEqual([{ rc: 1 }, 0]);
  });

  test('a stream that stops while the link stays up is started again', async () => {
    const { clock, connection, readings } = await connected();
    await connection.request('setTelemetry', { rate: 0 });
    await clock.advance(6000);
    expect([readings.value('RPM'), connection.counts.drops]).toEqual([900, 0]);
  });
});

describe('bad data', () => {
  const scramble = (bytes) => bytes.map((byte) => byte ^ 0x95);

  test('garbage is reported as unreadable, shows no value, and clears by itself', async () => {
    const { clock, paddock, state, readings } = await connected();
    paddock.garble = scramble;
    await clock.advance(4000);
    expect([state().problem, readings.value('RPM')]).toEqual(['unreadable', NaN]);
    paddock.garble = (bytes) => bytes;
    await clock.advance(500);
    expect([state().problem, readings.value('RPM')]).toEqual([null, 900]);
  });

  test('a Bluetooth module at the wrong speed is reported as unreadable from the start', async () => {
    const { clock, state } = await connected({ link: 'classic', behaviour: 'bluetooth', garble: scramble });
    await clock.advance(5000);
    expect(state()).toMatchObject({ phase: 'searching', problem: 'unreadable' });
  });

  test.each([
    ['ble', 33],
    ['pro-mk3', 33],
    ['pro-mk3', 31],
  ])('a %s that sends %i values for a list of 29 shows nothing, and a restart is suggested', async (model, count) => {
    const source = scripted(numbered(count).map((name, index) => ({ name, rateHz: index < 5 ? 25 : 5 })));
    const garble = (bytes) =>
      Buffer.from(String(Buffer.from(bytes)).replace(/^\{"meta".*\r\n/m, line({ meta: listOf(numbered(29)) })));
    const { clock, emulator, state, frames } = await connected({ model, source, garble });
    await clock.advance(20_000);
    expect(frames).toEqual([]);
    expect(state()).toMatchObject({ phase: 'connected', problem: 'mismatch' });
    expect(timesAsked(emulator, 'getMeta')).toBe(4);
  });
});

describe('when the channels change', () => {
  const FACTORY = { source: undefined, factorySettings: true };
  const input = (nm, sr) => ({ 0: { nm, sr } });

  function expectTrueNames(frames) {
    expect(uniq(frames.flatMap(({ GPSQual }) => GPSQual ?? []))).toHaveLength(1);
    expect(frames.filter((frame) => 'AccelX' in frame !== 'GsumPct' in frame)).toEqual([]);
  }

  test.each(['wifi', 'bluetooth'])('by our own write over %s, no value has a wrong name', async (behaviour) => {
    const { clock, connection, frames, readings } = await connected({ ...FACTORY, behaviour });
    await connection.request('setAnalogCfg', input('OilPress', 10));
    await clock.advance(1000);
    expect(readings.value('OilPress')).not.toBeNaN();
    expectTrueNames(frames);
  });

  test.each([
    ['wifi', 1000],
    ['bluetooth', 61_000],
  ])('from a laptop, a phone on %s follows', async (behaviour, renameSeenWithinMs) => {
    const { clock, emulator, readings, frames } = await connected({ ...FACTORY, behaviour });
    const laptop = emulator.connect('usb', { onBytes() {} });
    async function fourthChannelAfter(setAnalogCfg, waitMs) {
      laptop.write(line({ setAnalogCfg }));
      await clock.advance(waitMs);
      return readings.measured.get()[3].name;
    }
    expect(await fourthChannelAfter(input('OilPress', 10), 1000)).toBe('OilPress');
    expect(await fourthChannelAfter(input('Boost', 10), renameSeenWithinMs)).toBe('Boost');
    expect(await fourthChannelAfter(input('Boost', 0), 1000)).toBe('Battery');
    expectTrueNames(frames);
  });

  test('a write that changes no channel loses no sample', async () => {
    const { clock, connection, emulator, frames } = await connected({ ...FACTORY, behaviour: 'wifi' });
    await connection.request('setGpsCfg', await connection.request('getGpsCfg'));
    await clock.advance(2000);
    expect(frames).toHaveLength(emulator.framesSent);
  });
});

test('buttons, pit messages and the logging state are heard, and an alert is acknowledged once', async () => {
  const { clock, connection, emulator, state } = await connected();
  const pushes = [];
  connection.onPush((push) => pushes.push(push));
  emulator.pressButton(1);
  emulator.push({ somethingNew: 1 });
  emulator.push({ alertmessage: { message: 'PIT NOW', id: 17, priority: 1 } });
  await connection.request('log', 1);
  await clock.advance(200);
  expect(pushes.map(({ body }) => body)).toEqual([
    { id: 1, state: 1 },
    { id: 1, state: 0 },
    { message: 'PIT NOW', id: 17, priority: 1 },
  ]);
  expect([state().isLogging, timesAsked(emulator, 'alertmsgAck')]).toEqual([true, 1]);
});

test('a logger that ignores getStatus is soon no longer asked, and still streams', async () => {
  const garble = (bytes) => Buffer.from(String(Buffer.from(bytes)).replace(/^\{"status".*\r\n/m, ''));
  const { clock, emulator, readings } = await connected({ garble });
  await clock.advance(60_000);
  expect([timesAsked(emulator, 'getStatus'), readings.value('RPM')]).toEqual([3, 900]);
});
