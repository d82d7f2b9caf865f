import { expect, test } from 'vitest';
import { emulatorOptionsOf } from './commandLine.ts';

test.each([
  [{ log: 'nowhere.log' }, 'nowhere.log cannot be read: no such file'],
  [{ log: 'package.json' }, 'package.json cannot be opened.'],
  [
    { model: 'mk9' },
    '--model must be one of pro-mk2, pro-mk3, track, track-mk2, ble, pro-mk2-2.23, podium-connect, not "mk9".',
  ],
  [{ speed: 'fast' }, '--speed must be a number above 0'],
  [{ speed: '0' }, '--speed must be a number above 0'],
  [{ track: 'atlantis' }, 'The track library has no "atlantis".'],
])('%o is refused with its reason', async (typed, reason) => {
  await expect(emulatorOptionsOf(typed)).rejects.toThrow(reason);
});
