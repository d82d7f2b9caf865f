import { BLANK_MAPPING } from '@rtd/core/setup/can/mapping';
import { afterPowerCycle, fromLaptop, mappingsWrite, writesTo } from '@rtd/core/setup/testing/garage';
import { createEmulator } from '@rtd/dev/emulator/emulator';
import { serveTcp } from '@rtd/dev/emulator/tcp';
import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';

test('a setup is read, edited, refused while wrong, named where it fails, and written', async () => {
  const emulator = createEmulator({ factorySettings: true, serial: 'SERIAL-NUMBER-0042' });
  const { address, close } = await serveTcp(emulator);
  const cwd = mkdtempSync(`${tmpdir()}/config-`);
  onTestFinished(async () => {
    emulator.stop();
    await close();
    rmSync(cwd, { recursive: true });
  });
  const config = (...args) =>
    new Promise((resolve) =>
      execFile(
        process.execPath,
        [`${import.meta.dirname}/main.ts`, 'config', ...args],
        { cwd, env: { TMPDIR: cwd } },
        (error, stdout, stderr) => resolve({ status: error?.code ?? 0, stdout, stderr }),
      ),
    );
  const textOf = (name) => readFileSync(`${cwd}/${name}`, 'utf8');

  expect(await config('read', address, '--out', 'car.rcp')).toMatchObject({ status: 0 });
  expect(textOf('car.rcp')).not.toMatch(/SERIAL-NUMBER|password|deviceId/);
  const file = JSON.parse(textOf('car.rcp'));
  function writeAtRate(sr) {
    file.rcpCfg.gpsCfg.sr = sr;
    writeFileSync(`${cwd}/car.rcp`, JSON.stringify(file));
    return config('write', address, 'car.rcp', '--json');
  }

  expect(await writeAtRate(20)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^GPS .*25 Hz.*Nothing was sent\.\n$/),
  });
  expect(writesTo(emulator)).toEqual([]);

  const relent = emulator.refuse('gpsCfg');
  expect(await writeAtRate(25)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Could not write GPS\..*before\.rcp.*\n$/),
  });
  relent();

  const { sections, snapshot } = JSON.parse((await writeAtRate(25)).stdout);
  expect(sections).toEqual([{ key: 'gpsCfg', title: 'GPS', changes: ['Sample rate: 10 Hz to 25 Hz'] }]);
  expect(JSON.parse(readFileSync(snapshot, 'utf8')).rcpCfg.gpsCfg.sr).toBe(10);
  expect((await afterPowerCycle(emulator)).gpsCfg.sr).toBe(25);

  const lambda = { ...BLANK_MAPPING, nm: 'Lambda', mult: 0.0000152588 };
  fromLaptop(emulator, ...mappingsWrite(lambda));
  writeFileSync(`${cwd}/owner.rcp`, JSON.stringify({ rcpCfg: { canChanCfg: { chans: [lambda] } } }));
  file.rcpCfg.canChanCfg = { en: 1, chans: [{ ...lambda, mult: 0.00002, sr: 50 }] };
  expect((await writeAtRate(25)).stderr).toMatch(/Lambda .* may be rounded.*--confirm-factors\. Nothing was sent\.\n$/);
  expect(await config('write', address, 'car.rcp', '--confirm-factors', '--dry-run')).toMatchObject({ status: 0 });
  await config('write', address, 'car.rcp', '--factors', 'owner.rcp');
  expect(writesTo(emulator).at(-2).line).toMatch(/"sr":50.*"mult":0.0000152588/);
});
