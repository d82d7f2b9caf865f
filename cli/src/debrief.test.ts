import { ovalLog } from '@rtd/core/analysis/testing/ovalLog';
import { sumBy } from 'es-toolkit';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { hasReferenceData, referencePath } from '../../test/support/referenceData.ts';
import { run } from './commands/debrief.ts';

const folder = mkdtempSync(path.join(tmpdir(), 'debrief-'));
const OVAL = [path.join(folder, 'oval.log'), '--line=45.1,-122.3,90'];
writeFileSync(OVAL[0], ovalLog([[{}, { powerLateM: 40 }], [{ apexMps: 19 }]]));
afterAll(() => rmSync(folder, { recursive: true }));

async function printed(...args) {
  const lines = [];
  const log = vi.spyOn(console, 'log').mockImplementation((line) => lines.push(line));
  await run(args).finally(() => log.mockRestore());
  return lines.join('\n');
}

test('a lap is explained against the best, costliest corner first', async () => {
  expect(await printed(...OVAL, '--lap', '1')).toMatch(
    /against lap 2\s+Costliest corners\s+Turn 2 +\+1\.00 s +Full throttle \d+ m later/,
  );
});

test('the best lap names the lap behind each best pass, unless another lap is asked for', async () => {
  const best = JSON.parse(await printed(...OVAL, '--lap', '2', '--json'));
  expect(best.corners.map(({ finding }) => /best pass: lap (\d)/.exec(finding)[1])).toEqual(['1', '2']);
  const against = JSON.parse(await printed(...OVAL, '--lap', '2', '--against', '1', '--json'));
  expect((best.gapMs - against.gapMs) / 1000).toBeCloseTo(1, 1);
});

test.each([
  [['--lap', '3'], 'There is no lap 3: the log has 2 complete laps.'],
  [['--lap', '1', '--against', 'x'], 'There is no lap x'],
  [[], 'Name a file and a lap'],
])('%j is refused with the cause', async (args, message) => {
  await expect(printed(...OVAL, ...args)).rejects.toThrow(message);
});

test.skipIf(!hasReferenceData)(
  "Sonoma's twelve turns add up to the gap between the logger's own lap times",
  async () => {
    const { gapMs, corners } = JSON.parse(
      await printed(referencePath('logs/racecapture/sonoma.log'), '--lap=1', '--json'),
    );
    expect(corners).toHaveLength(12);
    expect(sumBy(corners, ({ lostMs }) => lostMs)).toBe(gapMs);
    expect(Math.abs(gapMs - (128_100 - 126_300))).toBeLessThan(100);
  },
);
