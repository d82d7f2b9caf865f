import { range } from 'es-toolkit';
import { strToU8, Zip, ZipDeflate, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { UserError } from '../../base/errors.ts';
import { fileInMemory } from '../../base/files.ts';
import { circleLog, importTexts } from '../testing/logs.ts';
import { filesIn } from './folders.ts';
import { gather } from './gather.ts';

const log = strToU8(circleLog());
const open = (bytes) => gather([fileInMemory('day.zip', bytes)]);
const contentOf = async (file) => Buffer.concat(await Array.fromAsync(file.read()));
const namesIn = ({ files }) => files.map(({ name }) => name);

/** As a Mac writes one, with the sizes after each member. */
function streamed(members) {
  const pieces = [];
  const zip = new Zip((_, piece) => pieces.push(piece));
  for (const [name, bytes] of Object.entries(members)) {
    const member = new ZipDeflate(name);
    zip.add(member);
    member.push(bytes, true);
  }
  zip.end();
  return Buffer.concat(pieces);
}

function changed(bytes, change) {
  const copy = Buffer.from(bytes);
  change(copy, copy.indexOf('PK\x01\x02', 0, 'latin1'));
  return copy;
}

test('a zip gives its logs in order, each .ld with the .ldx of its own folder, and no clutter', async () => {
  const [a, b] = [strToU8('a'), strToU8('b')];
  const gathered = await open(
    zipSync({
      'rc_10.log': log,
      'rc_9.log': [log, { level: 0 }],
      'x/run.ld': a,
      'y/run.ld': a,
      'y/run.ldx': b,
      'car.JPG': a,
      '__MACOSX/._rc_9.log': a,
      '.DS_Store': a,
    }),
  );
  expect(gathered).toMatchObject({ isBundle: true, troubles: [] });
  expect(gathered.files.map(({ name, companion }) => [name, companion?.name])).toEqual([
    ['rc_9.log', undefined],
    ['rc_10.log', undefined],
    ['run.ld', undefined],
    ['run.ld', 'run.ldx'],
  ]);
  for (const file of gathered.files.slice(0, 2)) expect((await importTexts(file)).laps).toHaveLength(3);
});

test.each([0, 6])('a member packed at level %i reads the same by any byte range', async (level) => {
  const bytes = Uint8Array.from(range(700_000), (at) => (at * at) % 251);
  const { files } = await open(zipSync({ 'a.bin': [bytes, { level }] }));
  for (const [at, length] of [
    [0, 8],
    [600_000, 200_000],
    [262_140, 10],
    [5, 600_000],
    [700_000, 4],
  ])
    expect(Buffer.compare(await files[0].readAt(at, length), bytes.subarray(at, at + length))).toBe(0);
});

test.each([zipSync, streamed])('a cut zip gives its whole members, and says so', async (write) => {
  const zip = write({ 'a.log': log, 'b.log': log });
  const gathered = await open(zip.subarray(0, Math.round(0.8 * zip.length)));
  expect(namesIn(gathered)).toEqual(['a.log']);
  expect(gathered.troubles).toEqual([expect.stringContaining('day.zip is cut short')]);
  expect((await contentOf(gathered.files[0])).equals(log)).toBe(true);
});

const zeros = zipSync({ 'a.log': new Uint8Array(20_000_000), 'b.log': log });

test.each([
  ['a member past the limit', (zip, at) => zip.writeUInt32LE(200_000_001, at + 24), 'over the limit of 200 MB'],
  ['a whole past the limit', (zip, at) => zip.writeUInt32LE(4e9, at + 24), 'unpacks to more than'],
  ['members that overlap', (zip, at) => zip.writeUInt32LE(0, at + 51 + 42), 'damaged'],
  ['a pointer out of the file', (zip, at) => zip.writeUInt32LE(1e9, at + 42), 'damaged'],
  ['an absurd count', (zip) => zip.writeUInt16LE(60_000, zip.length - 12), 'more than 5000 files'],
  ['a password', (zip, at) => zip.writeUInt16LE(1, at + 8), 'needs a password'],
])('%s is refused unread', async (_, change, words) => {
  const gathered = await open(changed(zeros, change));
  expect(gathered.troubles).toEqual([expect.stringContaining(words)]);
  expect(namesIn(gathered)).not.toContain('a.log');
});

test('a member that hides its size gives no more than it admits', async () => {
  const { files } = await open(changed(zeros, (zip, at) => zip.writeUInt32LE(1000, at + 24)));
  await expect(files[0].read()[Symbol.asyncIterator]().next()).rejects.toThrow('damaged');
  await expect(files[0].readAt(0, 8)).rejects.toThrow('damaged');
});

test('a folder gives the files at any depth, and one that holds itself is refused', async () => {
  const inner = { name: 'Saturday', list: async () => [fileInMemory('card.zip', zipSync({ 'b.log': log }))] };
  const files = await filesIn({ name: 'Logs', list: async () => [fileInMemory('a.log', log), inner] });
  expect(namesIn(await gather(files))).toEqual(['a.log', 'b.log']);
  const loop = { name: 'a', list: async () => [loop] };
  await expect(filesIn(loop)).rejects.toThrow(UserError);
});

test('files gathered again keep their own .ldx, and loose ones find theirs', async () => {
  const [own, stray] = [strToU8('own'), strToU8('a stray one')];
  const { files } = await open(zipSync({ 'x/run.ld': own, 'x/run.ldx': own, 'y/run.ldx': stray }));
  const again = await gather([...files, fileInMemory('b.ldx', stray), fileInMemory('b.ld', own)]);
  expect(again.files.map(({ name, companion }) => [name, companion?.sizeBytes])).toEqual([
    ['run.ld', own.length],
    ['run.ldx', undefined],
    ['b.ld', stray.length],
  ]);
});
