import { circleLog } from '@rtd/core/logs/testing/logs';
import { spawnSync } from 'node:child_process';
import { linkSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, test } from 'vitest';

let folder;
const inFolder = (name) => path.join(folder, name);
const cli = (command) =>
  spawnSync(process.execPath, [path.join(import.meta.dirname, 'main.ts'), ...command.split(' ')], {
    cwd: folder,
    encoding: 'utf8',
  });

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'rtd-cli-'));
  writeFileSync(inFolder('run.log'), `${circleLog()}12,torn\n`);
  return () => rmSync(folder, { recursive: true });
});

test('summary gives programs the rows, the values seen and the laps', () => {
  const summary = JSON.parse(cli('summary run.log --json').stdout);
  expect(summary).toMatchObject({
    format: 'racecapture',
    rows: 1300,
    skippedRows: 1,
    durationMs: 129_900,
    track: null,
    pitStops: [],
  });
  expect(summary.channels.at(-1)).toMatchObject({ name: 'CurrentLap', precision: 0, count: 1300, min: 0, max: 4 });
  expect(summary.laps).toMatchObject([1, 2, 3].map((number) => ({ number, timeMs: 40_000, valid: true })));
});

test('summary gives the date and the driver that a file states, and null where it states none', () => {
  cli('convert run.log --to vbo --out run.vbo');
  const vbo = readFileSync(inFolder('run.vbo'), 'utf8');
  writeFileSync(inFolder('ana.vbo'), vbo.replace(/^File created.*/, '').replace('[comments]', '$&\r\nDriver : Ana'));
  expect(['run.log', 'ana.vbo'].map((name) => JSON.parse(cli(`summary ${name} --json`).stdout))).toMatchObject([
    { startedUtc: '2026-06-21T12:00:00.000Z', laps: Array(3).fill({ driver: null }) },
    { startedUtc: null, laps: Array(3).fill({ driver: 'Ana' }) },
  ]);
});

test('convert writes a file that summary reads for people', () => {
  expect(cli('convert run.log --to vbo --out run.vbo').stdout).toContain('1 row skipped');
  expect(cli('summary run.vbo').stdout).toMatch(/3 laps\nvbo: .*1300 rows kept/);
});

test('every command reads a session file, under any name, as it read the log', () => {
  expect(cli('convert run.log --to session --out run.bin').status).toBe(0);
  const ofBoth = (command) => ['run.log', 'run.bin'].map((file) => cli(command.replaceAll('FILE', file)).stdout);
  const [logged, filed] = ofBoth('summary FILE --json').map((json) => JSON.parse(json));
  expect(filed).toEqual({ ...logged, format: 'session', skippedRows: 0, firstSkipped: [] });
  for (const [ofLog, ofFile] of ['delta FILE --json', 'debrief FILE --lap 2 --json'].map(ofBoth))
    expect([ofFile.length > 0, ofFile]).toEqual([true, ofLog]);
  ofBoth('convert FILE --to racecapture --out FILE.again');
  expect(readFileSync(inFolder('run.bin.again'), 'utf8')).toBe(readFileSync(inFolder('run.log.again'), 'utf8'));
  expect(JSON.parse(cli('sessions run.bin --json').stdout)).toMatchObject([{ rows: 1300, laps: { length: 3 } }]);

  writeFileSync(inFolder('cut.bin'), readFileSync(inFolder('run.bin')).subarray(0, -9));
  expect(cli('summary cut.bin')).toMatchObject({ status: 1, stderr: 'cut.bin is damaged or cut short.\n' });
}, 60_000);

test('convert never overwrites its input, even by another name', () => {
  linkSync(inFolder('run.log'), inFolder('same.csv'));
  expect(cli('convert run.log --to csv --out same.csv')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('is an input'),
  });
});

test('a convert that fails midway leaves the old file and no other', () => {
  writeFileSync(inFolder('bench.csv'), 'Time,RPM\n0,900\n');
  writeFileSync(inFolder('old.gpx'), 'as it was');
  const { status, stderr } = cli('convert bench.csv --to gpx --out old.gpx');
  expect([status, stderr]).toEqual([1, 'This session has no GPS positions. Export it as CSV instead.\n']);
  expect(readdirSync(folder).sort()).toEqual(['bench.csv', 'old.gpx', 'run.log']);
  expect(readFileSync(inFolder('old.gpx'), 'utf8')).toBe('as it was');
});

test('an unclear time is refused with the options that settle it', () => {
  writeFileSync(inFolder('unclear.csv'), 'RPM,Time\n900,0\n950,1\n920,2\n');
  expect(cli('summary unclear.csv')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^unclear.csv .* seconds or milliseconds\. .*--time-unit s\|ms.*\n$/),
  });
  expect(JSON.parse(cli('summary unclear.csv --time-column time --time-unit tenths --json').stdout).durationMs).toBe(
    200,
  );
});
