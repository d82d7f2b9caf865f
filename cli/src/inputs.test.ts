import { circleLog } from '@rtd/core/logs/testing/logs';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { filesAt } from './inputs.ts';

test('what is no log in a folder is named and passed over', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'card-'));
  const warn = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => {
    warn.mockRestore();
    rmSync(folder, { recursive: true });
  });
  writeFileSync(join(folder, 'notes.txt'), 'Bring fuel, and tyres.');
  await expect(filesAt([folder])).rejects.toThrow('notes.txt cannot be opened');
  writeFileSync(join(folder, 'rc_1.log'), circleLog());
  expect(await filesAt([folder])).toMatchObject([{ name: 'rc_1.log' }]);
  expect(warn.mock.calls).toEqual([['notes.txt cannot be opened. It is not a log in a known format.']]);
});
