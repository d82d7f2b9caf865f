import { ovalLog } from '@rtd/core/analysis/testing/ovalLog';
import { distanceM } from '@rtd/core/tracks/geo';
import { groupBy, minBy, sumBy, zipObject } from 'es-toolkit';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../test/support/referenceData.ts';
import { run } from './commands/debrief.ts';
import { printedBy } from './testing/printedBy.ts';

const folder = mkdtempSync(path.join(tmpdir(), 'debrief-'));
const OVAL = [path.join(folder, 'oval.log'), '--line=45.1,-122.3,90'];
writeFileSync(OVAL[0], ovalLog([[{}, { powerLateM: 40 }], [{ apexMps: 19 }]]));
afterAll(() => rmSync(folder, { recursive: true }));

const printed = printedBy(run);

test('a lap is explained against the best, costliest corner first', async () => {
  expect(await printed(...OVAL, '--lap', '1')).toMatch(
    /against lap 2\s+Costliest corners\s+Turn B +\+1\.00 s +Full throttle \d+ m later/,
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

/** The rows with a position, by the logger's own lap number, read with nothing of ours. */
function loggersLaps(file) {
  const [header, ...lines] = readFileSync(file, 'utf8').trim().split(/\r?\n/);
  const names = header.split(',').map((cell) => cell.split('"')[1]);
  const rows = lines.map((line) => zipObject(names, line.split(',').map(parseFloat)));
  return groupBy(
    rows.filter((row) => row.Latitude),
    (row) => row.CurrentLap,
  );
}

const placeOf = (row) => ({ lat: row.Latitude, lon: row.Longitude });

test.skipIf(!hasReferenceData)(
  "from each of Sonoma's twelve turns to the line, the losses add up to the logger's own gap",
  async () => {
    const file = referencePath('logs/racecapture/sonoma.log');
    const { gapMs, corners } = JSON.parse(await printed(file, '--lap=1', '--json'));
    expect(corners).toHaveLength(12);
    expect(sumBy(corners, ({ lostMs }) => lostMs)).toBe(gapMs);
    expect(Math.abs(gapMs - (128_100 - 126_300))).toBeLessThan(100);

    const { 1: lap, 2: best } = loggersLaps(file);
    const loggersGapsMs = corners.slice(0, -1).map(({ endM }) => {
      const onBest = best.find(({ Distance }) => Distance / best.at(-1).Distance >= endM / corners.at(-1).endM);
      const onLap = minBy(lap, (row) => distanceM(placeOf(row), placeOf(onBest)));
      return lap.at(-1).Interval - onLap.Interval - (best.at(-1).Interval - onBest.Interval);
    });
    const lostFromThereMs = loggersGapsMs.map((_, index) => sumBy(corners.slice(index + 1), ({ lostMs }) => lostMs));
    // Both ends of each stretch fall on a fix, and fixes are 0.1 s apart.
    expect(lostFromThereMs).toEqual(loggersGapsMs.map((ms) => expect.toSatisfy((ours) => Math.abs(ours - ms) < 250)));
  },
);
