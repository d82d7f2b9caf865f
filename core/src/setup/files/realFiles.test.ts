import { wiredTo } from '@rtd/dev/emulator/sources/wired';
import { clientOf } from '@rtd/dev/emulator/testing/client';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../../test/support/referenceData.ts';
import { BLANK_MAPPING } from '../can/mapping.ts';
import { BLANK_PID } from '../can/pids.ts';
import { withoutTabs } from '../sections/script.ts';
import { afterPowerCycle, edited, fromLaptop, onTheBench, settingsOf, writesTo } from '../testing/garage.ts';
import { savedSetupOf, vouchedFor } from './rcp.ts';

const ver = (minor) => ({ name: 'RCP_MK2', fname: 'RaceCapture/Pro MK2', major: 2, minor, bugfix: 0 });
const channel = (nm, ut, sr, prec, max = 0) => ({ nm, ut, sr, prec, min: 0, max });

/** Each has the quirk of the reference file of the same name. */
const OWN_FILES = {
  'distance-precision': { ver: ver(21), lapCfg: { dist: channel('Distance', 'km', 10, 2) } },
  'padded-table': {
    ver: ver(13),
    analogCfg: {
      0: {
        ...channel('FuelPress', 'psi', 5, 1, 150),
        scalMod: 2,
        map: { raw: [0.4, 2.5, 4.6, 4.6, 4.6], scal: [0, 60, 120, 120, 120] },
      },
    },
  },
  'unused-imu-axis': { ver: ver(10), imuCfg: { 5: { ...channel('Unknown', '', 0, 0), alpha: 0, chan: 0, mode: 0 } } },
  'gps-true-false': { ver: ver(21), gpsCfg: { sr: 25, pos: true, alt: false } },
  'script-tab': { ver: ver(13), scriptCfg: { data: 'function onTick()\n\tprintln("hi")\nend\n' } },
  'old-auto-logging-key': {
    ver: ver(11),
    autoLoggerCfg: { en: true, start: { speed: 33, time: 3 }, stop: { speed: 7, time: 20 } },
  },
  'firmware-2.23': {
    ver: ver(23),
    lapCfg: { bestLap: channel('BestLap', 'Min', 10, 4), lapDelta: channel('LapDelta', 's', 10, 2) },
    connCfg: { cellCfg: { profile: '1' }, wifiTelCfg: { en: 0 } },
    driverIdCfg: { en: 0, hrEn: 0, drivers: [] },
    tpmsCfg: { pressEn: 0, pressUnits: 0, tempEn: 0, tempUnits: 0, sensors: [] },
    canChanCfg: {
      en: 1,
      chans: Array.from({ length: 12 }, (_, subId) => ({ ...BLANK_MAPPING, nm: `T${subId}`, subId })),
    },
  },
};

const referenceFile = (name) => JSON.parse(readFileSync(referencePath('inputs', `rcp-${name}.rcp`), 'utf8')).rcpCfg;

async function written(file, options = {}) {
  const bench = await onTheBench({ model: 'pro-mk2', ...options });
  const notes = await bench.write(file);
  return { ...bench, notes, after: await afterPowerCycle(bench.emulator) };
}

for (const [whose, fileOf, isAtHand] of [
  ['our own', (name) => OWN_FILES[name], true],
  ['the reference', referenceFile, hasReferenceData],
]) {
  describe.skipIf(!isAtHand)(`${whose} files with the quirks of real ones are written, with a note`, () => {
    test.each([
      ['distance-precision', /Distance: the logger fixes its precision/, { lapCfg: { dist: { ut: 'km', prec: 4 } } }],
      ['gps-true-false', /Altitude false is taken as Off/, { gpsCfg: { sr: 25, pos: 1, speed: 1, alt: 0 } }],
      [
        'script-tab',
        /tabs are written as spaces/,
        { scriptCfg: { data: 'function onTick()\n  println("hi")\nend\n' } },
      ],
      [
        'old-auto-logging-key',
        /autoLoggerCfg/,
        { sdLogCtrlCfg: { start: { gt: true, thresh: 33, time: 3 }, stop: { gt: false, thresh: 7, time: 20 } } },
      ],
    ])('%s', async (name, note, kept) => {
      const { notes, after } = await written(fileOf(name));
      expect(after).toMatchObject(kept);
      expect(notes.join()).toMatch(note);
    });

    test('a table with a repeated last point reads 0 at 0.4 V and 120 at 4.6 V', async () => {
      const senses = { batteryVolts: 13, analogVolts: [0.4] };
      const { emulator, notes } = await written(fileOf('padded-table'), { source: wiredTo({ sense: () => senses }) });
      const client = clientOf(emulator);
      expect((await client.poll()).FuelPress).toBe(0);
      senses.analogVolts = [4.6];
      expect((await client.poll()).FuelPress).toBe(120);
      expect(notes).toEqual([expect.stringMatching(/FuelPress: its table repeats a point/)]);
    });

    test('a placeholder for an axis is passed over', async () => {
      const { notes, after, held } = await written(fileOf('unused-imu-axis'));
      expect(after).toEqual(held);
      expect(notes).toEqual([expect.stringMatching(/^Motion sensor, IMU \w+: the file has only a placeholder/)]);
    });

    test('from firmware 2.23, the mappings go to any logger, and the new settings to one that has them', async () => {
      const file = fileOf('firmware-2.23');
      const old = await written(file);
      expect(old.after.canChanCfg).toEqual(file.canChanCfg);
      expect(old.notes.join()).toMatch(/TPMS and Driver ID.*lapCfg\.bestLap.*profile.*wifiTelCfg/);

      const switchedOn = edited(file, ({ tpmsCfg, driverIdCfg, connCfg }) => {
        [tpmsCfg.tempEn, tpmsCfg.tempUnits, driverIdCfg.hrEn, connCfg.wifiTelCfg.en] = [1, 2, 1, 1];
      });
      const { tpmsCfg, driverIdCfg, connCfg, canChanCfg } = switchedOn;
      const newer = await written(switchedOn, { model: 'pro-mk2-2.23' });
      expect(newer.after).toMatchObject({ tpmsCfg, driverIdCfg, connCfg, canChanCfg });
      expect(newer.notes.join()).not.toMatch(/Not sent|Left out/);
    });
  });
}

describe("the vendor's app fills in what a model lacks", () => {
  const fileFrom = (name, flags) => ({
    ver: { ...ver(17), name },
    capabilities: { flags: flags.split(' ') },
    gpsCfg: { sr: 10, pos: 0, speed: 0, alt: 0, sats: 0, qual: 0, dop: 0 },
    imuCfg: { 0: { ...channel('Unknown', '', 0, 0), alpha: 0 } },
    trackDb: { size: 0, tracks: [] },
    canCfg: { baud: [250_000, 250_000], term: [0, 0] },
    connCfg: { btCfg: { btEn: 0 }, cellCfg: { cellEn: 0, apnHost: 'unused' }, telCfg: { bgStream: 0 } },
  });

  test("and that turns off none of another model's GPS, tracks, termination or radios", async () => {
    const { write, emulator } = await onTheBench();
    await write({
      trackDb: { tracks: [{ id: 5, type: 0, sf: [45, 7], sec: [] }] },
      canCfg: { term: [1, 1] },
      connCfg: { cellCfg: { cellEn: 1 } },
    });
    const expected = edited(await settingsOf(emulator), ({ canCfg, connCfg }) => {
      [canCfg.baud, connCfg.telCfg.bgStream] = [[250_000, 250_000], 0];
    });
    expect(await write(fileFrom('SMALL', 'adc can telemstream'))).toEqual([
      "Kept as they are, since the file's logger has none: Motion sensor, GPS, Track list, CAN termination, Bluetooth and Cellular.",
    ]);
    expect(await afterPowerCycle(emulator)).toEqual(expected);
  });

  test('but logging comes from firmware that has no flag for it', async () => {
    const { after } = await written({ ...fileFrom('RCP_MK2', 'adc can'), sdLogCtrlCfg: { start: { thresh: 33 } } });
    expect(after.sdLogCtrlCfg.start.thresh).toBe(33);
  });

  test('and a logger of the same model is not told that anything was left out', async () => {
    const file = fileFrom('PC_MK1', 'adc can can_term cell tracks telemstream');
    expect((await written(file, { model: 'podium-connect' })).notes).toEqual([]);
  });
});

const JUNK_TRACK = { id: -1, type: 255, st: [3735928559, 400], fin: [0, 0], sec: [] };
const WIDE_PID = { ...BLANK_PID, nm: 'Knock', mode: 0x23, pid: 0x40012345 };

test("another logger's odd values are adapted, taken or left, and all are listed at once", async () => {
  const { notes, after, held } = await written({
    ver: ver(17),
    analogCfg: { 0: { nm: 'OilTemperature', sr: 20 }, 1: { alpha: 0, max: 9 } },
    canCfg: { baud: [250_000, 0] },
    trackCfg: { rad: 0, track: JUNK_TRACK },
    trackDb: { tracks: [JUNK_TRACK, { id: 5, type: 0, sf: [45, 7], sec: [] }] },
    obd2Cfg: { en: 1, pids: [WIDE_PID] },
    canChanCfg: {
      chans: [
        { nm: 'Odometer', max: 4294967295, offset: 6, len: 4, idMask: 0xffffffff },
        { nm: 'Lost', subId: 200 },
      ],
    },
    connCfg: { telCfg: { bgStream: 255 } },
    wifiCfg: { ap: { encryption: 'None' }, client: { password: 'password', ssid: { name: 'Pits' } } },
  });
  expect(after).toMatchObject({
    analogCfg: { 0: { nm: 'OilTemperat', sr: 25 }, 1: { alpha: 1, max: 9 } },
    canCfg: { baud: [250_000, 1_000_000] },
    trackCfg: held.trackCfg,
    trackDb: { tracks: [{ id: 5 }] },
    obd2Cfg: { pids: [WIDE_PID] },
    canChanCfg: { chans: [{ nm: 'Odometer', max: 2e9, offset: 6, len: 4, idMask: -1 }] },
    connCfg: { telCfg: { bgStream: 1 } },
    wifiCfg: { ap: { encryption: 'none' }, client: { password: 'password', ssid: '' } },
  });
  expect(notes).toHaveLength(13);
  expect(notes.join()).not.toMatch(/password/);
});

test('a file that we saved restores the odd values that the logger held, but not one typed into it', async () => {
  const { emulator, logger, write } = await onTheBench();
  fromLaptop(emulator, { setCanCfg: { baud: [500_000, 0] } }, { setImuCfg: { 4: { sr: 0, alpha: 0 } } });
  const before = await settingsOf(emulator);
  const file = vouchedFor(savedSetupOf(logger, before));
  await write({ canCfg: { baud: [500_000, 500_000] }, imuCfg: { 4: { alpha: 1 } } });
  await expect(write(edited(file, ({ imuCfg }) => (imuCfg[0].alpha = 0)))).rejects.toThrow(
    /^Motion sensor, AccelX[^:]*:[^:]*$/,
  );
  await write(file);
  expect(await afterPowerCycle(emulator)).toEqual(before);
});

test('so does a backup from the first release, which does not mark them', async () => {
  const { emulator, logger, write, held } = await onTheBench();
  await write(savedSetupOf(logger, { ...held, canCfg: { baud: [500_000, 0] }, trackCfg: { track: JUNK_TRACK } }));
  expect(await afterPowerCycle(emulator)).toMatchObject({
    canCfg: { baud: [500_000, 0] },
    trackCfg: { track: { type: 255 } },
  });
});

test('a mask of 32 bits is sent as the logger prints it, and is then no change', async () => {
  const { emulator, write } = await onTheBench();
  const file = { canChanCfg: { chans: [{ idMask: 0xffffffff }] } };
  await write(file);
  await write(file);
  expect(writesTo(emulator).map(({ line }) => /"idMask":-?\d+|flash/.exec(line)[0])).toEqual([
    '"idMask":-1',
    'flash',
    'flash',
  ]);
});

test('entries of a list whose meaning is unknown are not sent, and that is said', async () => {
  const { notes } = await written({ ver: ver(23), tpmsCfg: { sensors: [{ id: 7 }] } }, { model: 'pro-mk2-2.23' });
  expect(notes).toEqual([expect.stringMatching(/^Not sent.*tpmsCfg\.sensors\.$/)]);
});

test.each([
  ['\tx = "a\tb" -- it\'s\there\n\ty', '  x = "a\\tb" -- it\'s  here\n  y'],
  ["x = 'a\\'\t'\t", "x = 'a\\'\\t'  "],
  ['x = [=[a]]\tb]=]\t--[[\t"\n]]\t', 'x = [=[a]]\tb]=]  --[[  "\n]]  '],
])('the script %j means the same without its tabs', async (data, spaced) => {
  expect(withoutTabs(data)).toBe(spaced);
  expect((await written({ scriptCfg: { data } })).after.scriptCfg.data).toBe(spaced);
});
