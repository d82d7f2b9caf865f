import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { gunzipSync } from 'node:zlib';
import { beforeEach, expect, test } from 'vitest';

let folder;
const inFolder = (name) => path.join(folder, name);
const fixture = (name) => readFileSync(path.join(import.meta.dirname, '../../test/fixtures', name));
const sessions = (...args) =>
  spawnSync(process.execPath, [path.join(import.meta.dirname, 'main.ts'), 'sessions', ...args], {
    cwd: folder,
    encoding: 'utf8',
  });
const folderNow = () => readdirSync(folder).map((name) => [name, readFileSync(inFolder(name), 'base64')]);

beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'rtd-cli-'));
  writeFileSync(inFolder('phone.db'), gunzipSync(fixture('corrected-race-v1.db.gz')));
  writeFileSync(inFolder('phone.rtdbackup'), fixture('corrected-race-v1.rtdbackup'));
  return () => rmSync(folder, { recursive: true });
});

test.for(['phone.db', 'phone.rtdbackup'])('sessions lists the race in %s, and leaves the file as it was', (name) => {
  const before = folderNow();
  const [race, ...others] = JSON.parse(sessions(name, '--json').stdout);
  // 1,252.8 s at 5 Hz.
  expect(race).toMatchObject({ name: 'Club 20', notes: 'Soft pedal\nfrom lap 6', car: 'My car', rows: 6265 });
  expect([others.length, race.laps.length]).toEqual([0, 10]);
  expect(race.laps[1]).toEqual({ number: 2, timeMs: 101_000, isBest: true, driver: 'Jo' });
  expect(sessions(name).stdout).toMatch(/Club 20.*10 laps[^]*1:41\.000 +Jo +best/);
  expect(folderNow()).toEqual(before);
});

test('sessions reads the writes that a killed app left beside its database', () => {
  const open = new DatabaseSync(inFolder('phone.db'));
  open.exec(`UPDATE sessions SET json = json_set(json, '$.name', 'Renamed')`);
  for (const ending of ['', '-wal']) copyFileSync(inFolder(`phone.db${ending}`), inFolder(`killed.db${ending}`));
  open.close();
  expect(JSON.parse(sessions('killed.db', '--json').stdout)).toMatchObject([{ name: 'Renamed' }]);
});

const flipped = (bytes, at) => bytes.fill(bytes[at] ^ 1, at, at + 1);

test.for([
  ['its header zeroed', (bytes) => bytes.fill(0, 0, 4096)],
  ['a flipped bit in the session’s own row', (bytes) => flipped(bytes, bytes.indexOf('"startedUtcMs"') - 1)],
])('sessions reads the whole race from a database with %s', ([, spoil]) => {
  const whole = sessions('phone.db', '--json').stdout;
  writeFileSync(inFolder('phone.db'), spoil(readFileSync(inFolder('phone.db'))));
  const before = folderNow();
  expect(JSON.parse(sessions('phone.db', '--json').stdout)).toEqual(JSON.parse(whole));
  expect(folderNow()).toEqual(before);
});

test('sessions counts only the rows that are left of a database one page short, and says what is lost', () => {
  writeFileSync(inFolder('phone.db'), readFileSync(inFolder('phone.db')).subarray(0, -32_768));
  const { status, stdout, stderr } = sessions('phone.db', '--json');
  const [{ name, rows, lost }] = JSON.parse(stdout);
  const [, minutes, seconds] = /^(\d+) min (\d+) s of its samples is lost/.exec(lost);
  expect([status, name, stderr]).toEqual([0, 'Club 20', expect.stringMatching(/damaged/)]);
  expect(Math.abs((6265 - rows) / 5 - (60 * minutes + +seconds))).toBeLessThan(2);
});

test.for([
  ['a log', (file) => writeFileSync(file, 'Time,Speed\n0,1\n'), /not a backup/],
  [
    'a cut database',
    (file) => writeFileSync(file, readFileSync(inFolder('phone.db')).subarray(0, 70_000)),
    /malformed/,
  ],
  ["another program's database", (file) => new DatabaseSync(file).exec('CREATE TABLE sessions (id)'), /not this app's/],
])('sessions refuses %s in one line', ([, write, cause]) => {
  write(inFolder('other'));
  const { status, stdout, stderr } = sessions('other', '--json');
  expect([status, stdout, stderr.trim().split('\n')]).toEqual([1, '', [expect.stringMatching(cause)]]);
});
