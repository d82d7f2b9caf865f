import { raceBoxPacket } from '@rtd/dev/standIns/raceBox';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { testClock } from '../../../test/support/testClock.ts';
import { nmeaSentence } from '../logs/testing/samples.ts';
import { zeroPackets } from './linked/protocol.ts';
import { nmeaReceiver } from './nmea/receiver.ts';
import { batteryOf } from './racebox/data.ts';
import { decode, valuesIn } from './testing/decode.ts';

describe('RaceBox', () => {
  function live(weekMs, change = (_data) => {}) {
    const data = Buffer.alloc(80);
    data.writeUInt32LE(weekMs, 0);
    data.set([0xeb, 0x07, 5, 1, 12, 0, 0, 0b111], 4);
    data.set([3, 1], 20);
    data.writeInt32LE(-1_224_500_000, 24);
    data.writeInt32LE(381_600_000, 28);
    change(data);
    return raceBoxPacket(1, data);
  }

  test.each([
    ['a 2D fix', 20, 2],
    ['a fix that is not called good', 21, 0],
    ['a position marked invalid', 66, 1],
  ])('%s gives motion and no position', (_, at, byte) => {
    const [row] = decode(
      'racebox',
      live(0, (data) => (data[at] = byte)),
    ).rows;
    expect([row.GPSQual, row.AccelX, row.Latitude, row.Speed]).toEqual([0, 0, undefined, undefined]);
  });

  test('its clock runs through the end of the week, and nanoseconds may be negative', () => {
    const { frames } = decode(
      'racebox',
      live(604_799_980, (data) => data.writeInt32LE(-40e6, 16)),
      live(20),
    );
    expect(frames[1].clockMs - frames[0].clockMs).toBe(40);
    expect(frames.map(({ gpsMs }) => gpsMs - Date.UTC(2027, 4, 1, 12))).toEqual([-40, 0]);
  });

  test('a packet that is cut short, one with a false length and one of u-blox’s each cost only themselves', () => {
    const [cut, long] = [live(40).subarray(0, 30), live(120).fill(1, 5, 6)];
    const foreign = raceBoxPacket(7, Buffer.alloc(92), 1);
    const { frames, passedOver } = decode('racebox', live(0), cut, live(80), long, live(160), foreign, live(200));
    expect([frames.map(({ clockMs }) => clockMs), passedOver]).toEqual([[0, 80, 160, 200], 3]);
  });

  test('one byte is a Mini’s charge and a Micro’s supply', () => {
    expect(batteryOf(0x8a, 'RaceBox Mini S 1')).toEqual({ percent: 10, isCharging: true });
    expect(batteryOf(0x8a, 'RaceBox Micro 1')).toEqual({ volts: 13.8 });
  });
});

describe('NMEA', () => {
  const rmc = (time, tail = '010527,,,A') => nmeaSentence(`GNRMC,${time},A,3330.000,S,15115.000,E,100.0,90.0,${tail}`);
  const gga = (time, sats = '09') => nmeaSentence(`GNGGA,${time},3330.000,S,15115.000,E,1,${sats},0.9,31.5,M,,M,,`);

  /** What a link has handed on by the end of these bytes. */
  function linked(...pieces) {
    const [rows, news] = [[], {}];
    const outlet = { counts: zeroPackets(), onFrame: (frame) => rows.push(valuesIn(frame)) };
    const follow = nmeaReceiver.create({ ...outlet, report: (each) => Object.assign(news, each) }, testClock());
    const onBytes = (take) => pieces.forEach((piece) => take(Buffer.from(piece)));
    void follow({ onBytes, onRecognised() {}, signal: AbortSignal.abort() });
    return { rows, ...news };
  }

  test.each([['\r\r\n'], ['\r'], ['']])('sentences that end in %j are read, and either may come first', (end) => {
    const text = [rmc('120000.0'), gga('120000.0'), gga('120000.125'), rmc('120000.125')].join('');
    const row = { Latitude: -33.5, Longitude: 151.25, Speed: 185.2, GPSSats: 9, Altitude: 31.5, GPSQual: 2 };
    expect(decode('nmea', text.replaceAll('\r\n', end))).toMatchObject({
      rows: [0, 125].map((ms) => ({ ...row, Utc: Date.UTC(2027, 4, 1, 12) + ms })),
      passedOver: 0,
    });
  });

  test('a wrong checksum, a torn sentence and binary are each counted once', () => {
    const bad = [rmc('120000.1').replace('3330', '3331'), rmc('120000.3').slice(0, 30), '\xb5b\x01\x07\x00'];
    const { rows, passedOver } = decode('nmea', ...bad.flatMap((each, at) => [each, rmc(`120000.${2 * at + 2}`)]));
    expect([rows.length, passedOver]).toEqual([3, 3]);
  });

  test('a void or reckoned fix gives no position, and three satellites a flat one', () => {
    const { rows, advice } = decode(
      'nmea',
      gga('120000', '03'),
      rmc('120001', '010527,,,E'),
      nmeaSentence('GPRMC,,V,,,,,,,,,,N'),
    );
    expect(rows).toEqual([expect.objectContaining({ GPSQual: 1 }), { GPSQual: 0 }, { GPSQual: 0 }]);
    expect(advice).toMatch('view of the sky');
  });

  test('a receiver that sends RMC alone is not kept a fix behind, and its rate is measured', () => {
    const sentences = ['235959.6', '235959.8', '000000.0', '000000.2'].map((time) => rmc(time));
    expect(linked(...sentences).rows).toHaveLength(4);
    const { frames } = decode('nmea', ...sentences);
    expect([frames[3].clockMs - frames[0].clockMs, frames[3].channels[0].rateHz]).toEqual([600, 5]);
  });

  test('a date that is 1,024 weeks behind, or missing, is put right on a link', () => {
    expect(linked(rmc('120000', '150907,,,A'), gga('120000')).rows[0].Utc).toBe(Date.UTC(2027, 4, 1, 12));
    const { rows, advice } = linked(...range(10, 80).map((hundredths) => gga(`120000.${hundredths}`)));
    expect([rows[0].Utc, advice]).toEqual([Date.UTC(2027, 4, 1, 12) + 100, expect.stringMatching('Turn RMC on')]);
  });

  test('an XGPS gives its battery’s volts, but not while it charges', () => {
    const batteryAt = (count, charging) => decode('nmea', nmeaSentence(`GPPWR,${count},0,0,0,${charging},00`)).battery;
    expect([batteryAt('026A', 0), batteryAt('04C3', 0), batteryAt('0501', 1)]).toEqual([
      { volts: 4 },
      { volts: 3.9 },
      null,
    ]);
  });
});

describe('ELM327', () => {
  test.each([
    ['headers off', '410C1AF8'],
    ['padding left on', '41 0C 1A F8 AA AA AA'],
    ['11-bit CAN', '7E8 04 41 0C 1A F8 00 00 00'],
    ['29-bit CAN', '18DAF11004410C1AF8'],
    ['ISO 9141', '48 6B 10 41 0C 1A F8 22'],
    ['ISO 14230', '84 F1 10 41 0C 1A F8 E4'],
  ])('a reply with %s', (_, line) => {
    expect(decode('elm327', `010C\r\n${line}\r\n\r\n>`)).toMatchObject({ rows: [{ RPM: 1726 }], passedOver: 0 });
  });

  test('two controllers’ long answers may be interleaved', () => {
    const lines = ['7E81008410C1AF80D64', '7E91008410C0FA00D32', '7E92105780000000000', '7E82105820000000000'];
    expect(decode('elm327', lines.join('\r')).rows).toEqual([
      { RPM: 1000, Speed: 50, Coolant: 80 },
      { RPM: 1726, Speed: 100, Coolant: 90 },
    ]);
  });

  test.each([
    ['a lost byte', '7E804410C1A'],
    ['a spoilt digit', '7E804410C1\xfcF8'],
    ['a wrong sum', '48 6B 10 41 0C 1A F9 22'],
    ['a lost frame', '7E8100F410C1AF80D64\r7E82205820000000000'],
    ['no end', '7E81008410C1AF80D64'],
  ])('a reply with %s is counted, and gives nothing', (_, text) => {
    expect(decode('elm327', `${text}\r\r>`)).toMatchObject({ rows: [], passedOver: 1 });
  });

  test.each([
    ['SEARCHING...\rUNABLE TO CONNECT', 'Turn the ignition on'],
    ['BUS INIT: ...ERROR', 'Turn the ignition on'],
    ['NO DATA', 'Turn the ignition on'],
    ['41 0C 1A F8 <DATA ERROR', 'Push the dongle fully in'],
    ['LV RESET', 'battery'],
    ['BUFFER FULL', 'cannot keep up'],
    ['?', 'plug it in again'],
  ])('%j becomes advice', (said, advice) => {
    expect(decode('elm327', `${said}\r\r>`)).toMatchObject({ rows: [], advice: expect.stringMatching(advice) });
  });
});
