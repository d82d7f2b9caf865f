import { atOnce } from '@rtd/core/base/steps';
import { readFixes } from '@rtd/core/timing/fixes/fixReader';
import { findCourse } from '@rtd/core/timing/survey/findCourse';
import { bearingDeg } from '@rtd/core/tracks/geo';
import { spawnSync } from 'node:child_process';
import { mkdtempDisposableSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { simulate } from '../../dev/src/simulate.mjs';
import { hasReferenceData, referencePath } from '../../test/support/referenceData.ts';
import { linesOf } from './lineOptions.ts';
import { openLogs } from './openLogs.ts';

function delta(...args) {
  const main = path.join(import.meta.dirname, 'main.ts');
  const { stdout } = spawnSync(process.execPath, [main, 'delta', '--json', ...args], {
    encoding: 'utf8',
    maxBuffer: 1e8,
  });
  return stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test('delta prints a line for each row, and the same lines for a log that is cut short', () => {
  using folder = mkdtempDisposableSync(path.join(tmpdir(), 'delta-'));
  const { csv, track, samples } = simulate({ seed: 2, laps: 3, stale: 0.12 });
  function deltaOf(rowCount) {
    const file = path.join(folder.path, 'drive.log');
    writeFileSync(
      file,
      `${csv
        .split('\n')
        .slice(0, 1 + rowCount)
        .join('\n')}\n`,
    );
    return delta(file, '--line', `${track.startFinish.lat},${track.startFinish.lon},${track.headingDeg}`);
  }
  const whole = deltaOf(samples.length);
  expect(whole).toHaveLength(samples.length);
  expect(whole[0]).toEqual({ tMs: 0, lap: 0, deltaMs: null, predictedMs: null });
  expect(whole[2000]).toMatchObject({
    tMs: 200_000,
    lap: samples[2000].lap + 1,
    deltaMs: expect.closeTo(samples[2000].deltaMs, -2.3),
  });
  expect(deltaOf(2000)).toEqual(whole.slice(0, 2000));
});

test('a line needs a real place, and a finish needs a start', () => {
  expect(linesOf({ line: '-31.4, 115.8, -90' })).toEqual({ startFinish: { lat: -31.4, lon: 115.8, headingDeg: 270 } });
  for (const line of ['', '38.1', '91,0,0', '1,2,north', '1,2,3,4'])
    expect(() => linesOf({ line })).toThrow('--line must be');
  expect(() => linesOf({ finish: '1,2,3' })).toThrow('--finish needs --line');
  expect(linesOf({ line: '1,2', finish: '1,3', start: 'beam' }).clockStart).toBe('beam');
  expect(() => linesOf({ line: '1,2', finish: '1,3', start: 'flag' })).toThrow('--start must be');
});

describe.skipIf(!hasReferenceData)('real logs', () => {
  const logPath = (name) => referencePath('logs', name);
  const expected = (name) =>
    JSON.parse(readFileSync(logPath('expected.json'), 'utf8')).find(({ file }) => file.includes(name));

  test.each(['rc_adj', 'sonoma', 'transpolis', 'lincoln-2018-endurance', 'lignano', 'transponder'])(
    '%s gives the laps that its source stated',
    async (name) => {
      const { file, startFinish, lapTimesMs, lapEndsS, gpsLaps } = expected(name);
      const { laps } = await openLogs([logPath(file)], { startFinish });
      const matched = lapTimesMs.filter((statedMs, index) =>
        laps.some(
          ({ endMs, timeMs }) =>
            Math.abs(endMs / 1000 - lapEndsS[index]) < 5 && Math.abs(timeMs - statedMs) <= gpsLaps.worstDiffMs + 150,
        ),
      );
      expect(laps).toHaveLength(gpsLaps.timesMs.length);
      expect(matched.length).toBeGreaterThanOrEqual(gpsLaps.matchedStatedLaps);
      expect(laps.flatMap(({ tags }) => tags).filter((tag) => tag === 'cut' || tag === 'invalid')).toEqual([]);
    },
  );

  test('the autocross log gives two runs wherever near the launch the start is placed', async () => {
    const files = [logPath(expected('autocross').file)];
    const { sessions, session, laps } = await openLogs(files);
    const fixes = await readFixes(sessions, session.id);
    function lineAt(seconds) {
      const onward = fixes.ofLap({ startMs: 1000 * seconds, endMs: 1000 * seconds + 1500 });
      return { lat: onward[0].lat, lon: onward[0].lon, headingDeg: bearingDeg(onward[0], onward.at(-1)) };
    }
    expect(laps).toEqual([]);
    const proposed = await openLogs(files, atOnce(findCourse(atOnce(fixes.trail()))));
    expect(proposed.laps.map(({ startMs }) => startMs / 1000)).toEqual([
      expect.closeTo(212.1, 0),
      expect.closeTo(331.6, 0),
    ]);
    for (const startS of [211.9, 213, 214, 216]) {
      const timed = await openLogs(files, { startFinish: lineAt(startS), finish: lineAt(280) });
      expect(timed.laps.map(({ timeMs }) => timeMs > 60_000 && timeMs < 72_000)).toEqual([true, true]);
    }
  });

  test('a first lap out of the pit lane is no reference, even while it is the only lap', () => {
    const shown = delta(logPath(expected('rc_adj').file)).filter(({ deltaMs }) => deltaMs !== null);
    expect(shown[0].lap).toBe(3);
  });

  test('in the log driven both ways, no lap is compared with one in the other direction', async () => {
    const file = logPath(expected('both-directions').file);
    const { laps } = await openLogs([file]);
    const shown = delta(file).filter(({ deltaMs }) => deltaMs !== null);
    expect(
      laps
        .filter(({ isBest }) => isBest)
        .map(({ direction }) => direction)
        .sort(),
    ).toEqual(['forward', 'reverse']);
    expect(shown.length).toBeGreaterThan(300);
    // The car turns round in a tight circle that ends at about 106 s, and back again at about 241 s.
    const isSecondWay = (tMs) => tMs > 106_000 && tMs < 241_000;
    for (const { tMs, deltaMs, predictedMs } of shown) {
      const reference = laps.find(({ timeMs }) => Math.abs(timeMs - (predictedMs - deltaMs)) <= 2);
      expect(isSecondWay(reference.halfwayMs), `at ${tMs} ms`).toBe(isSecondWay(tMs));
    }
  });
});
