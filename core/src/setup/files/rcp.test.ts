import { diskFile } from '@rtd/cli/diskFile';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../../test/support/referenceData.ts';
import { fileOf } from '../../logs/testing/logs.ts';
import { BLANK_MAPPING } from '../can/mapping.ts';
import { afterPowerCycle, edited, MODELS, onTheBench } from '../testing/garage.ts';
import { adopt } from './adopt.ts';
import { formatRcp, readRcp, savedSetupOf } from './rcp.ts';

const saved = (logger, config, options?) => readRcp(fileOf(formatRcp(savedSetupOf(logger, config), options)));

test.skipIf(!hasReferenceData).each(MODELS)(
  "the vendor app's file from firmware 2.8.4 goes onto a %s",
  async (model) => {
    const { write, emulator } = await onTheBench({ model });
    await write(await readRcp(await diskFile(referencePath('logger-protocol/configs/lap_simulation.rcp'))));
    expect(emulator.requests.find(({ name }) => name === 'setConnCfg').line).toMatch(/"pass":"\d{4}"/);
    const after = await afterPowerCycle(emulator);
    expect(after).toMatchObject({
      ...(model !== 'podium-connect' && { imuCfg: { 3: { sr: 5, max: 300, zeroVal: 0 } } }),
      lapCfg: { lapTime: { sr: 0 }, sessionTime: { sr: 0 } },
    });
    expect(
      Object.values(after.analogCfg)
        .map(({ nm }) => nm)
        .filter((nm) => nm === 'Battery'),
    ).toHaveLength(1);
    expect(Object.values(after.analogCfg).at(-1).nm).toBe('Battery');
  },
);

test("a Pro's file is fitted to a Track, and each loss is told", async () => {
  const pro = await onTheBench();
  const config = edited(pro.held, ({ analogCfg, imuCfg, canChanCfg }) => {
    Object.assign(analogCfg[0], { nm: 'OilPress', sr: 25 });
    Object.assign(analogCfg[2], { nm: 'Boost', sr: 25 });
    analogCfg[8].sr = 5;
    imuCfg[0].sr = 200;
    canChanCfg.chans = range(13).map((index) => ({ ...BLANK_MAPPING, nm: `Can${index}`, bus: index ? 0 : 1 }));
  });
  const { write, emulator } = await onTheBench({ model: 'track' });
  const notes = (await write(await saved(pro.logger, config))).join('\n');
  for (const told of [
    /OilPress is left out/,
    /Boost is left out/,
    /AccelX: lowered to 50 Hz/,
    /Can0: left out/,
    /first 10 mappings of 12/,
    /Lua script/,
  ]) {
    expect(notes).toMatch(told);
  }
  const after = await afterPowerCycle(emulator);
  expect(after).toMatchObject({ analogCfg: { 0: { nm: 'Battery', sr: 5 } }, imuCfg: { 0: { sr: 50 } } });
  expect(after.canChanCfg.chans.map(({ nm }) => nm)).toEqual(range(1, 11).map((index) => `Can${index}`));
});

test('calibration comes back only to the unit that it was saved from', async () => {
  const [ours, theirs] = [await onTheBench(), await onTheBench({ serial: 'OTHER' })];
  const file = await saved(
    ours.logger,
    edited(ours.held, ({ imuCfg }) => (imuCfg[0].zeroVal = 77)),
  );
  expect(file.ver.serial).toBeUndefined();
  expect([ours, theirs].map(({ held, logger }) => adopt(file, held, logger).config.imuCfg[0].zeroVal)).toEqual([77, 0]);
});

test("a file with no secrets, or another logger's blank ones, keeps this logger's own", async () => {
  const [ours, theirs] = [await onTheBench(), await onTheBench({ serial: 'OTHER' })];
  const secrets = { connCfg: { telCfg: { deviceId: 'KEY' } }, wifiCfg: { ap: { password: 'pit-lane' } } };
  await ours.write(secrets);
  await ours.write(
    await saved(
      ours.logger,
      edited(ours.held, ({ connCfg }) => (connCfg.telCfg.bgStream = 0)),
    ),
  );
  await ours.write(await saved(theirs.logger, theirs.held, { withSecrets: true }));
  expect(await afterPowerCycle(ours.emulator)).toMatchObject(secrets);
});

test('an old file gets its PID formulas and one lap rate, and a warning about bit order', async () => {
  const { write, emulator } = await onTheBench();
  const notes = await write({
    ver: { name: 'RCP_MK2', major: 2, minor: 10, bugfix: 1 },
    lapCfg: { lapCount: { sr: 1 }, lapTime: { sr: 5 } },
    obd2Cfg: {
      en: 1,
      pids: [
        { nm: 'Revs', pid: 12 },
        { nm: 'Water', ut: 'F', pid: 5 },
        { nm: 'Odd', pid: 200, sr: 5 },
      ],
    },
    canChanCfg: {
      chans: [
        { nm: 'Nibbles', bm: true, offset: 4, len: 12 },
        { nm: 'Word', len: 2 },
      ],
    },
  });
  expect(notes).toEqual([
    expect.stringMatching(/^Odd is turned off/),
    expect.stringMatching(/one rate, 5 Hz/),
    expect.stringMatching(/^Firmware 2\.10\.1 reads .* Check Nibbles\.$/),
  ]);
  expect((await afterPowerCycle(emulator)).obd2Cfg.pids).toMatchObject([
    { nm: 'Revs', id: 2024, offset: 3, len: 2, div: 4, mode: 1, pass: false },
    { nm: 'Water', len: 1, add: -40, filtId: 1 },
    { nm: 'Odd', sr: 0 },
  ]);
});

describe('reading a file', () => {
  const GPS = '{"rcpCfg":{"gpsCfg":{"sr":25}}}';
  const nested = (depth) => GPS.replace('25', `25,"deep":${'['.repeat(depth - 3)}${']'.repeat(depth - 3)}`);

  test.each([`\ufeff${GPS}\r\n\r\n`, nested(16), GPS.padEnd(2_000_000)])('takes sound file %#', async (text) => {
    expect((await readRcp(fileOf(text))).gpsCfg.sr).toBe(25);
  });

  test.each([
    [' \n', /car\.rcp is empty/],
    [
      '{"rcpCfg":{"wifiCfg":{"password":hunter2',
      /^car\.rcp is not a saved setup: it is not whole, valid JSON in UTF-8\.$/,
    ],
    ['{"screens":[]}', /no sections under "rcpCfg"/],
    ['{"rcpCfg":{"gpsCfg":[]}}', /gpsCfg must be a group of settings/],
    [nested(17), /nested over 16 deep/],
    [GPS.padEnd(2_000_001), /over the limit of 2 MB/],
  ])('names what is wrong with bad file %#', async (text, message) => {
    await expect(readRcp(fileOf(text, 'car.rcp'))).rejects.toThrow(message);
  });
});
