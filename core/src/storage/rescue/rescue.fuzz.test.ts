import { isEqual, once, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { testClock } from '../../../../test/support/testClock.ts';
import { rulesPreference } from '../../alarms/rule.ts';
import { backupBytes } from '../../backup/testing/phones.ts';
import { GARAGE } from '../../database/entries.ts';
import { ovalDrive } from '../../timing/testing/drives.ts';
import { deleteAll } from '../deleteAll.ts';
import { FIRST_FILE, testDisk } from '../testing/disks.ts';
import { carOn, heldBy, HOT, recordSeason } from '../testing/season.ts';

const [PAGE, SECTOR, DAY_MS] = [32_768, 4096, 86_400_000];
// Each run is a whole life of the app.
fc.configureGlobal({ ...fc.readConfigureGlobal(), numRuns: Math.min(fc.readConfigureGlobal().numRuns, 2000) });

const LAPS_AND_THEIR_INDEX = [
  { kind: 'scrambleSector', page: 2, sector: 0 },
  { kind: 'zeroPage', page: 3, sector: 0 },
];
const SESSIONS_ROW = { kind: 'zeroPage', page: 4, sector: 0 };
const season = once(() => recordSeason(testDisk()));

const spoil = {
  zeroPage: (bytes, at) => bytes.fill(0, at - (at % PAGE), at - (at % PAGE) + PAGE),
  zeroSector: (bytes, at) => bytes.fill(0, at, at + SECTOR),
  scrambleSector: (bytes, at) =>
    bytes.fill(createHash('shake128', { outputLength: SECTOR }).update(`${at}`).digest(), at, at + SECTOR),
  cutShort: (bytes, at) => bytes.subarray(0, Math.max(SECTOR, at)),
};

/** A page's own account of itself is in its first sector, and its rows lie from its last one back. */
const damageTo = ({ length }) =>
  fc.record({
    kind: fc.constantFrom(...Object.keys(spoil)),
    page: fc.nat(length / PAGE - 1),
    sector: fc.oneof(fc.constantFrom(0, 7), fc.nat(7)),
  });
const spoiled = (bytes, ...damages) =>
  damages
    .toSorted((one, other) => Number(one.kind === 'cutShort') - Number(other.kind === 'cutShort'))
    .reduce((left, { kind, page, sector }) => spoil[kind](left, page * PAGE + sector * SECTOR), Buffer.from(bytes));

/** Starts the app on the file a day later, and then does all that a user might. */
async function liveWith(bytes, utcMs) {
  const disk = testDisk({ [FIRST_FILE]: bytes });
  const car = await carOn({ ...disk, journal: 'rollback' }, testClock(utcMs + DAY_MS));
  const report = await car.rescued();
  expect([car.keeper.state.get().phase, report?.phase ?? 'done']).toEqual(['open', 'done']);
  const found = { held: await heldBy(car), rules: car.preferences.get(rulesPreference) };

  await backupBytes(car);
  await car.recorder.end('rest');
  await car.drive(ovalDrive([30]).slice(0, 30));
  await car.recorder.end();
  expect((await car.sessions.list()).length).toBe(Object.keys(found.held).length + 1);
  for (const id of Object.keys(found.held)) await car.sessions.remove(id).then(() => car.sessions.purge(id));
  expect(await car.database.all('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  await deleteAll(car);
  expect(disk.files()).toEqual({});
  disk.discard();
  return { ...found, lostBy: (id) => report?.losses.find((outcome) => outcome.id === id)?.lost ?? [] };
}

/** Where a chunk lies in the file, with the few bytes that say whose it is and lead from page to page. */
function placesOf(blob, file) {
  const places = [];
  for (let done = 0; done < blob.length - 8;) {
    const at = file.indexOf(blob.subarray(done, done + 64));
    let length = 0;
    while (done + length < blob.length && file[at + length] === blob[done + length]) length++;
    places.push([at - (done ? 4 : 64), Math.min(at + length + 8, Math.ceil(at / PAGE) * PAGE)]);
    done += length;
  }
  return places;
}

async function expectAllThatIsLeft(...damages) {
  const { bytes, held: before, blobs, utcMs } = await season();
  const file = spoiled(bytes, ...damages);
  const { held, rules, lostBy } = await liveWith(file, utcMs);

  for (const blob of blobs) {
    blob.places ??= placesOf(blob.bytes, bytes);
    const isUntouched = blob.places.every((place) => file.subarray(...place).equals(bytes.subarray(...place)));
    if (isUntouched) expect(held[blob.id]?.rows.has(blob.from_ms), 'an untouched chunk is rescued').toBe(true);
  }
  for (const [id, { name, rows, laps, channels, damaged, startedUtcMs }] of Object.entries(held)) {
    const [was, lost] = [before[id], lostBy(id)];
    expect([...rows].filter(([atMs, sum]) => was.rows.get(atMs) !== sum)).toEqual([]);
    const untold = [...was.rows.keys()].filter(
      (atMs) => !rows.has(atMs) && !damaged.some(({ fromMs, toMs }) => fromMs <= atMs && atMs <= toMs),
    );
    if (untold.length > 0) expect(lost.join()).toMatch(/ends|lastSeconds/);
    if (name !== was.name) expect(lost).toContain('entries');
    if (!isEqual(laps, was.laps) && rows.size === was.rows.size) expect(lost.join()).toMatch(/results|timedAgain/);
    if (!isEqual(channels, was.channels) && rows.size > 0) expect(lost).toContain('channelNames');
    if (Math.abs(startedUtcMs - was.startedUtcMs) > 150_000) expect(lost).toContain('date');
  }
  if (!rules.some((rule) => isEqual(rule.high, HOT.high))) expect(lostBy(GARAGE)).toContain('entries');
}

test.for(['zeroSector', 'zeroPage'])('with each page spoiled in turn (%s), the rest is rescued', async (kind) => {
  for (const page of range((await season()).bytes.length / PAGE)) {
    await expectAllThatIsLeft({ kind, page, sector: 0 }).catch((cause) =>
      Promise.reject(new Error(`Page ${page}`, { cause })),
    );
  }
});

test('whatever is done to any pages, the app works, keeps all that is left and tells each loss', async () => {
  const damages = fc.array(damageTo((await season()).bytes), { minLength: 1, maxLength: 3 });
  await fc.assert(
    fc.asyncProperty(damages, (some) => expectAllThatIsLeft(...some)),
    { examples: [[LAPS_AND_THEIR_INDEX]] },
  );
});

const FIRST_RELEASE = gunzipSync(
  readFileSync(new URL('../../../../test/fixtures/corrected-race-v1.db.gz', import.meta.url)),
);

test('so it does in a database that has yet to be upgraded', async () => {
  const [whole] = Object.values((await liveWith(FIRST_RELEASE, Date.UTC(2028, 0))).held);
  await fc.assert(
    fc.asyncProperty(damageTo(FIRST_RELEASE), async (damage) => {
      const { held, lostBy } = await liveWith(spoiled(FIRST_RELEASE, damage), Date.UTC(2028, 0));
      if (damage.kind !== 'cutShort') expect(Object.keys(held)).toHaveLength(1);
      for (const [id, { name, rows, damaged }] of Object.entries(held)) {
        expect([...rows].filter(([atMs, sum]) => whole.rows.get(atMs) !== sum)).toEqual([]);
        if (rows.size < whole.rows.size) expect([...damaged, ...lostBy(id)]).not.toEqual([]);
        if (name !== 'Club 20') expect(lostBy(id)).toContain('entries');
      }
    }),
    { examples: [[SESSIONS_ROW]] },
  );
});

test('no flipped bit stops anything, or changes a sample', async () => {
  const { bytes, held: before, blobs, utcMs } = await season();
  // Most of the file is empty or has a checksum, and four bytes of it can claim a newer version of the app.
  const rest = Buffer.from(bytes).fill(0, 60, 64);
  for (const [from, to] of blobs.flatMap((blob) => placesOf(blob.bytes, bytes)))
    rest.fill(0, from + 80, Math.max(from + 80, to - 16));
  const places = range(rest.length).filter((at) => rest[at]);
  const sums = new Set(Object.values(before).flatMap(({ rows }) => [...rows.values()]));
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.nat(places.length - 1)), fc.nat(7), async (place, bit) => {
      const file = Buffer.from(bytes);
      file[places[place]] ^= 1 << bit;
      const read = Object.values((await liveWith(file, utcMs)).held).flatMap(({ rows }) => [...rows.values()]);
      expect(read.filter((sum) => !sums.has(sum))).toEqual([]);
      expect(read.length).toBeGreaterThan(sums.size / 2);
    }),
  );
});
