import { range } from 'es-toolkit';
import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, expect, test } from 'vitest';
import { scripted } from './sources/scripted.ts';
import { serveTcp } from './tcp.ts';
import { clientOf, connected } from './testing/client.ts';
import { printFloat } from './wire/print.ts';

const factory = (options = {}) => connected({ factorySettings: true, ...options });
const mapping = (fields) => ({
  ...{ nm: 'Value', ut: '', min: 0, max: 1, prec: 1, sr: 10, bm: false, bus: 0, id: 0x123, subId: -1, idMask: 0 },
  ...{ bigEndian: false, offset: 0, len: 1, mult: 1, div: 1, add: 0, type: 0, filtId: 0, ...fields },
});

test.each([
  [-122.3, 6, '-122.300003'],
  [12.5, 0, '12'],
  [0.05, 4, '0.05'],
  [9.999, 2, '10.0'],
  [-0.001, 2, '-0.0'],
  [1.95, 1, '1.1'],
  [5e9, 1, '3735928559'],
])('%d at %d decimals prints as %s', (value, precision, printed) => {
  expect(printFloat(value, precision)).toBe(printed);
});

describe('settings', () => {
  test('a change is lost with the power unless it was flashed, but a script saves itself', async () => {
    const { client, emulator } = factory();
    await client.ask('setAnalogCfg', { 0: { nm: 'Kept' } });
    await client.ask('flashCfg');
    await client.ask('setAnalogCfg', { 0: { nm: 'Lost' } });
    await client.ask('setScriptCfg', { page: 0, mode: 2, data: 'a = "b"\n' });
    emulator.powerCycle();

    expect(client.closed).toBe(true);
    const again = clientOf(emulator);
    expect((await again.ask('getAnalogCfg', 0))[0].nm).toBe('Kept');
    expect((await again.ask('getScriptCfg')).data).toBe('a = "b"\n');
  });

  test.each([
    ['a rate that the model lacks turns the channel off', { sr: 100 }, { sr: 0 }],
    ['a long name runs into the unit', { nm: 'SupplyVoltage', ut: 'V' }, { nm: 'SupplyVoltagV' }],
    ['a nested unknown field hides those after it', { extra: { a: 1 }, prec: 5 }, { prec: 2 }],
  ])('%s, with no error', async (_, sent, readBack) => {
    const { client } = factory({ model: 'track' });
    expect(await client.ask('setAnalogCfg', { 0: sent })).toEqual({ rc: 1 });
    expect((await client.ask('getAnalogCfg'))[0]).toMatchObject(readBack);
  });

  test('a field left out takes its value from a later object', async () => {
    const { client } = factory();
    await client.ask('setWifiCfg', { client: { active: false } });
    expect((await client.ask('getWifiCfg')).active).toBe(false);
  });

  test('a channel named after a key hides that key, and a PID without a mode gets 255', async () => {
    const { client } = factory();
    await client.ask('setObd2Cfg', { en: 1, index: 0, pids: [mapping({ nm: 'offset', offset: 3, pid: 5 })] });
    expect((await client.ask('getObd2Cfg')).pids).toMatchObject([{ offset: 0, pid: 5, mode: 255, pass: true }]);
  });

  test('a refused section keeps its values until the refusal ends', async () => {
    const { client, emulator } = factory();
    const relent = emulator.refuse('imuCfg');
    expect(await client.ask('setImuCfg', { 0: { sr: 50 } })).toEqual({ rc: -1 });
    expect((await client.ask('getImuCfg'))[0].sr).toBe(25);
    relent();
    expect(await client.ask('setImuCfg', { 0: { sr: 50 } })).toEqual({ rc: 1 });
    expect(emulator.requests.map(({ name }) => name)).toEqual(['setImuCfg', 'getImuCfg', 'setImuCfg']);
  });

  test('new firmware of another series erases the settings', async () => {
    const { emulator } = connected({ firmware: '2.18.0' });
    emulator.updateFirmware('2.18.4');
    expect((await clientOf(emulator).ask('getObd2Cfg')).pids).not.toEqual([]);
    emulator.updateFirmware('2.19.0');
    expect((await clientOf(emulator).ask('getObd2Cfg')).pids).toEqual([]);
  });
});

describe('the buses', () => {
  test.each([
    ['32 bits across five bytes', { bm: true, offset: 4, len: 32, type: 1 }, [0xe0, 0xff, 0xff, 0xff, 0x0f], -2],
    ['one bit', { bm: true, bigEndian: true, offset: 9, len: 1 }, [0, 0x40], 1],
    ['°F to °C', { filtId: 2 }, [212], 100],
    ['bar to psi', { div: 10, filtId: 3 }, [20], 29],
  ])('a mapping reads %s', async (_, fields, data, value) => {
    const { client, clock, emulator } = factory();
    await client.ask('setCanChanCfg', { en: 1, index: 0, chans: [mapping(fields)], last: true });
    await clock.advance(2000);
    emulator.putOnCanBus({ bus: 0, id: 0x123, data });
    expect((await client.poll()).Value).toBe(value);
  });

  test('a PID that is never answered reads 0 while the others go on', async () => {
    const { clock, emulator } = connected();
    emulator.leavePidUnanswered(5);
    emulator.powerCycle();
    await clock.advance(3000);
    const { Coolant, IAT } = await clientOf(emulator).poll();
    expect(Coolant).toBe(0);
    expect(IAT).toBeGreaterThan(10);
  });
});

describe('links', () => {
  const source = scripted([
    { name: 'Speed', value: (ms) => ms / 100 },
    { name: 'Coolant', rateHz: 5, value: 90 },
  ]);

  test('factory settings stream 30 frames a second, and none at a rate that is not listed', async () => {
    const { client, clock, emulator } = factory({ speed: 10 });
    await client.stream(50);
    await clock.advance(100);
    await client.stream(20);
    await clock.advance(100);
    expect(emulator.framesSent).toBe(30);
  });

  test('a script waits for the first stream, and its channels can be frozen, silenced and overridden', async () => {
    const { client, clock, emulator } = connected({ source, pieceBytes: 3 });
    await clock.advance(60_000);
    const frames = await client.stream();
    await clock.advance(200);
    expect(await frames()).toEqual([{ Speed: 1 }, { Speed: 2, Coolant: 90 }]);

    const faults = [emulator.freezeGps(), emulator.silence('Coolant')];
    await clock.advance(200);
    expect(await frames()).toEqual([{ Speed: 2 }, { Speed: 2 }]);

    for (const end of faults) end();
    emulator.override('Coolant', 118);
    await clock.advance(200);
    expect(await frames()).toEqual([{ Speed: 5 }, { Speed: 6, Coolant: 118 }]);
  });

  test('the BLE model sends every value in every frame, and its whole configuration at once', async () => {
    const { client, clock } = connected({ source, model: 'ble', link: 'ble' });
    expect(Object.keys(await client.ask('getCfg'))).toEqual(
      expect.arrayContaining(['analogCfg', 'trackDb', 'tpmsCfg']),
    );
    await client.stream();
    await clock.advance(300);
    expect((await client.lines()).at(-1)).toBe('{"s":{"t":300,"meta":0,"d":[3.0,90.0]}}\r\n');
  });

  test.each([
    [{ link: 'wifi' }, 767],
    [{ link: 'ble' }, 1020],
    [{ link: 'usb', receiveBufferBytes: 100 }, 100],
  ])('%o takes a request of %d bytes and no more', async (options, longest) => {
    const { client } = factory(options);
    const padding = longest - '{"getVer":""}'.length;
    expect(await client.ask('getVer', 'x'.repeat(padding))).toMatchObject({ major: 2 });
    expect(await client.ask('getVer', 'x'.repeat(padding + 1))).toBeUndefined();
  });

  test('ten malformed lines in a row stop Bluetooth frames for ten seconds', async () => {
    const { client, clock, emulator } = factory({ link: 'bluetooth' });
    client.pipe.write('{oops\n'.repeat(10));
    await clock.advance(9900);
    expect(emulator.framesSent).toBe(0);
    await clock.advance(200);
    expect(emulator.framesSent).toBeGreaterThan(0);
  });

  test('an alert reaches the other streaming links, cut to 16 bytes', async () => {
    const { client, emulator } = factory();
    const [streaming, idle] = [clientOf(emulator, 'bluetooth'), clientOf(emulator, 'usb')];
    await client.ask('alertmessage', { id: 4, priority: 1, message: 'BOX THIS LAP FOR FUEL' });
    expect(await streaming.messages()).toEqual([{ alertmessage: { message: 'BOX THIS LAP FOR', id: 4, priority: 1 } }]);
    expect(await idle.lines()).toEqual([]);
  });

  test('over TCP two clients are answered and a third is closed', async ({ onTestFinished }) => {
    const { client, emulator } = factory({ model: 'pro-mk2' });
    client.pipe.close();
    const server = await serveTcp(emulator);
    onTestFinished(server.close);
    for (const socket of range(2).map(() => connect(server.port, '127.0.0.1'))) {
      socket.write('{"getVer":null}\r\n');
      expect(String(await once(socket, 'data'))).toContain('RCP_MK2');
    }
    await once(connect(server.port, '127.0.0.1'), 'close');
  });
});
