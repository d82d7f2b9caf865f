import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { createConnection } from '@rtd/core/logger/connection';
import { searchLinkPreference } from '@rtd/core/logger/devices';
import { byName } from '@rtd/core/logger/testing/wire';
import { openStorage } from '@rtd/core/storage/storage';
import { createEmulator } from '@rtd/dev/emulator/emulator';
import { scripted } from '@rtd/dev/emulator/sources/scripted';
import { describe, expect, test, vi } from 'vitest';
import { bleTransport } from '../app/src/links/adapters/ble.ts';
import { wifiTransport } from '../app/src/links/adapters/wifi.ts';
import { simulatedIphoneRadio } from '../dev/app/radios/bleRadio.ts';
import { simulatedTransports } from '../dev/app/radios/simulatedTransports.ts';
import { simulatedDatagrams, simulatedJoinedWifi, simulatedTcpSockets } from '../dev/app/radios/wifiRadio.ts';
import { testClock } from './support/testClock.ts';
import { paddockOf } from './support/testPaddock.ts';

const idling = () => scripted([{ name: 'Interval' }, { name: 'RPM', value: 900 }]);

async function searchBy(link, transport, clock) {
  const storage = await openStorage(nodeSqlite(), clock);
  await storage.preferences.set(searchLinkPreference, link);
  const connection = createConnection({ ...storage, transports: { [link]: transport } });
  connection.start();
  return connection;
}

describe('a locked iPhone', () => {
  /** The app's timers run only for 10 s after the radio last connected, dropped or brought bytes. */
  async function locked() {
    const world = testClock();
    const emulator = createEmulator({ clock: world, source: idling(), batchMs: 100 });
    let wokenMs = 0;
    const waking = (action) => (news) => {
      wokenMs = world.monotonicMs();
      return action(news);
    };
    const ifAwake = (action) => () => world.monotonicMs() - wokenMs < 10_000 && action();
    const clock = {
      ...world,
      after: (ms, action) => world.after(ms, ifAwake(action)),
      every: (ms, action) => world.every(ms, ifAwake(action)),
    };
    const paddock = paddockOf({ emulator });
    const open = (id, ...listeners) => paddock.open(id, ...listeners.map(waking)).then(waking((link) => link));
    const createRadio = vi.fn(() => simulatedIphoneRadio({ ...paddock, open }, world));
    const connection = await searchBy('ble', bleTransport(createRadio, clock, undefined, 'ios'), clock);
    await world.advance(6000);
    return { world, emulator, connection, createRadio, wake: waking(() => {}) };
  }

  test.each([0, 28, 65, 100])(
    'is woken by a logger that returns, though it stayed awake %i s longer',
    async (awakeS) => {
      const { world, emulator, connection, wake } = await locked();
      emulator.stop();
      for (let second = 0; second < awakeS; second++) await world.advance(1000).then(wake);
      await world.advance(300_000);
      expect(connection.state.get()).toMatchObject({ phase: 'searching', problem: 'unreachable' });
      emulator.start();
      await world.advance(500);
      expect(connection.state.get().phase).toBe('connected');
    },
  );

  test('still waits after a logger has twice browned out in its greeting', async () => {
    const { world, emulator, connection } = await locked();
    emulator.stop();
    await world.advance(300_000);
    const answer = emulator.ignore('getVer');
    for (let crank = 0; crank < 2; crank++) {
      emulator.start();
      await world.advance(500);
      emulator.stop();
      await world.advance(500);
    }
    answer();
    await world.advance(120_000);
    emulator.start();
    await world.advance(500);
    expect(connection.state.get().phase).toBe('connected');
  });

  test('withdraws its request when the user disconnects', async () => {
    const { world, emulator, connection } = await locked();
    emulator.stop();
    await world.advance(8000);
    await connection.stop();
    const connect = vi.spyOn(emulator, 'connect');
    emulator.start();
    await world.advance(5000);
    expect(connect).not.toHaveBeenCalled();
  });

  test('has iOS keep its request if the app is ended', async () => {
    expect((await locked()).createRadio.mock.calls).toEqual([
      [{ restoreStateIdentifier: expect.any(String), restoreStateFunction: expect.any(Function) }],
    ]);
  });
});

describe('a phone that hears no beacon', () => {
  function deaf() {
    const clock = testClock();
    const paddock = paddockOf({ ours: createEmulator({ clock, source: idling(), batchMs: 100 }) }, 'wifi');
    return { clock, paddock: Object.assign(paddock, { isOnLoggersNetwork: true }) };
  }

  test('joins the logger on its own network unasked', async () => {
    const { clock, paddock } = deaf();
    const { state } = await searchBy('wifi', simulatedTransports(paddock, clock).wifi, clock);
    await clock.advance(3000);
    expect(state.get()).toMatchObject({ phase: 'connected', device: { address: '192.168.4.1' } });
  });

  test('keeps the logger’s own name if one beacon does get through', async () => {
    const { clock, paddock } = deaf();
    const beacon = new TextEncoder().encode('{"beacon":{"name":"RaceCapture/Track","port":7223}}');
    const on = (event, hear) => event === 'message' && clock.after(500, () => hear(beacon, { address: '192.168.4.1' }));
    const datagrams = { createSocket: () => ({ on, bind() {}, close() {} }) };
    const transport = wifiTransport(simulatedTcpSockets(paddock), datagrams, simulatedJoinedWifi(paddock), clock);
    const { state } = await searchBy('wifi', transport, clock);
    await clock.advance(3000);
    expect(state.get()).toMatchObject({ phase: 'connected', device: { name: 'RaceCapture/Track' } });
  });

  test.each([
    ['no Wi-Fi', null],
    ['another network', { ipAddress: '192.168.40.2', subnet: '255.255.255.0' }],
    ['a wider home network at the same address', { ipAddress: '192.168.4.23', subnet: '255.255.252.0' }],
  ])('dials nothing on %s', async (_name, joined) => {
    const { clock, paddock } = deaf();
    const transport = wifiTransport(
      simulatedTcpSockets(paddock),
      simulatedDatagrams(paddock),
      async () => joined,
      clock,
    );
    await searchBy('wifi', transport, clock);
    await clock.advance(20_000);
    expect(paddock.tries).toEqual([]);
  });
});

describe('the Wi-Fi stream', () => {
  async function streaming() {
    const clock = testClock();
    const emulator = createEmulator({ clock, factorySettings: true, batchMs: 200 });
    const paddock = paddockOf({ emulator }, 'wifi');
    const connection = await searchBy('wifi', simulatedTransports(paddock, clock).wifi, clock);
    await clock.advance(3000);
    async function perSecond(...names) {
      const frames = [];
      await clock.advance(10_000).finally(connection.onFrame((frame) => frames.push(byName(frame))));
      return names.map((name) => frames.filter((values) => Number.isFinite(values[name])).length / 10);
    }
    const ratesAsked = () =>
      emulator.requests
        .filter(({ name }) => name === 'setTelemetry')
        .map(({ line }) => JSON.parse(line).setTelemetry.rate);
    return { clock, emulator, paddock, connection, perSecond, ratesAsked };
  }

  test('slows under load until the fixes get through, and is back at full rate after it', async () => {
    const { clock, emulator, connection, perSecond, ratesAsked } = await streaming();
    const relieve = emulator.throttleWifi(4);
    expect((await perSecond('Latitude'))[0]).toBeLessThan(8);
    await clock.advance(10_000);
    expect((await perSecond('Latitude'))[0]).toBeGreaterThan(9.5);
    expect(connection.state.get().slowedToHz).toBe(10);

    relieve();
    await clock.advance(70_000);
    expect(await perSecond('Latitude', 'AccelX')).toEqual([10, 25]);
    expect([ratesAsked(), connection.state.get().slowedToHz]).toEqual([[50, 10, 50], null]);
  });

  test('under a lasting load, tries the full rate after one, two and four minutes', async () => {
    const { clock, emulator, ratesAsked } = await streaming();
    emulator.throttleWifi(4);
    await clock.advance(10 * 60_000);
    expect(ratesAsked()).toEqual([50, 10, 50, 10, 50, 10, 50, 10]);
  });

  test('is not slowed by two seconds out of range, or by a pause for a write', async () => {
    const { clock, paddock, connection, ratesAsked } = await streaming();
    paddock.garble = () => new Uint8Array();
    await clock.advance(2000);
    paddock.garble = (bytes) => bytes;
    await clock.advance(5000);
    await connection.withoutSamples(() => clock.advance(2500));
    await clock.advance(30_000);
    expect(ratesAsked()).toEqual([50, 0, 50]);
  });
});
