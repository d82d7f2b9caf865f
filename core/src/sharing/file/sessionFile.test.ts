import { encode } from '@msgpack/msgpack';
import { omit, range, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { channel } from '../../../../test/support/testCar.ts';
import { cornerMapsPreference } from '../../analysis/debrief/corners.ts';
import { restoreBackup } from '../../backup/restore.ts';
import { backupFile, fileOf, newPhone, rowCount } from '../../backup/testing/phones.ts';
import { Cancelled, UserError } from '../../base/errors.ts';
import { correctionsPreference } from '../../channels/corrections.ts';
import { GARAGE } from '../../database/entries.ts';
import { createEditor } from '../../engine/editing/editor.ts';
import { loadRecord, loadResults } from '../../engine/storedRecord.ts';
import { circleLog, importWith } from '../../logs/testing/logs.ts';
import { mathChannelsPreference } from '../../math/mathChannel.ts';
import { storedMath, withMath } from '../../math/mathReader.ts';
import { rowsOf, trackDay } from '../../outings/testing/trackDay.ts';
import { importRows } from '../../outings/testing/trackDayCar.ts';
import { sessionGaps } from '../../sessions/gaps.ts';
import { bestRival, bestsOf } from '../../sessions/rivals.ts';
import { entriesByOuting, sheetEntries } from '../../setupSheet/sheet.ts';
import { readLapFixes } from '../../timing/fixes/fixReader.ts';
import { bearingDeg, moved } from '../../tracks/geo.ts';
import { bareTrack } from '../../tracks/track.ts';
import { asFile, bytesOf, NOTES, racedCar, sessionFile } from '../testing/race.ts';
import { isCarried } from './carried.ts';
import { isSessionFile, SESSION_FILE } from './format.ts';
import { openSessionFile } from './openFile.ts';
import { NO_EXTRAS } from './outsiders.ts';
import { sessionFileOf } from './writeFile.ts';

const car = await racedCar();
const { id } = car;
const whole = await sessionFile(car, id);
const lapsFile = (...lapNumbers) => sessionFile(car, id, { lapNumbers });

async function phoneWith(...files) {
  const phone = await newPhone();
  for (const file of files) await openSessionFile(phone, await file);
  return phone;
}

/** All of a session but whose it is on this device. */
async function recordOn(device, sessionId = id) {
  const { sessions, entries, documents } = device;
  const names = (await sessions.asSent.channels(sessionId)).map(({ name }) => name);
  return {
    row: omit(await sessions.get(sessionId), ['guestCar', 'whose', 'theirCar', 'hasDate']),
    entries: sortBy(
      (await entries.all(sessionId)).filter((entry) => !isCarried(entry)),
      ['kind', 'id'],
    ),
    results: await loadResults(device, sessionId),
    gaps: await documents.of(sessionGaps, sessionId).all(),
    samples: (await sessions.asSent.traces(sessionId, names)).map(({ channel, tMs, values }) => [
      channel,
      `${tMs}`,
      `${values}`,
    ]),
  };
}

const lapsOn = async (device) =>
  (await loadRecord(device, id)).results.laps.map(({ number, driver, timeMs, tags }) =>
    [number, driver, Math.round(timeMs / 1000), ...tags].join(' '),
  );

test('a race opens on another device as it was, and leaves it again byte for byte', async () => {
  const phone = await phoneWith(whole);
  expect(await recordOn(phone)).toEqual(await recordOn(car));
  expect(await loadResults(phone, id)).toMatchObject({
    laps: { length: 6 },
    stops: [{ lapNumber: 3, confirmed: true }],
  });
  expect(await phone.sessions.get(id)).toMatchObject({ notes: NOTES, trackName: 'Home Oval', drivers: { length: 2 } });
  expect((await bytesOf(phone, id)).equals(await bytesOf(car, id))).toBe(true);
  expect(await openSessionFile(phone, whole)).toMatchObject({ isNew: false, gainsSamples: false, gainsEdits: false });
});

test('it brings its car’s meanings, math channels and corner names, and changes nothing of the receiver’s', async () => {
  const first = await newPhone();
  const garage = await first.entries.all(GARAGE);
  await openSessionFile(first, await sessionFile(car, id, { audience: NO_EXTRAS }));
  expect(await first.entries.all(GARAGE)).toEqual(garage);

  const restored = await newPhone();
  await restoreBackup(await backupFile(first), restored);
  for (const { sessions, entries, preferences } of [first, restored]) {
    const [speed, doubled] = await withMath(sessions, storedMath(sessions)).traces(id, ['Speed', 'Doubled']);
    expect(speed.channel.otherNames).toEqual(['Pace']);
    expect(doubled.values[50]).toBeCloseTo(2 * speed.values[50], 0);
    expect(cornerMapsPreference.read(await entries.all(id))).toMatchObject([
      { bends: [{ name: 'East' }, { name: 'West' }] },
    ]);
    expect([preferences.get(mathChannelsPreference), preferences.get(correctionsPreference)]).toEqual([[], []]);
  }
});

test('its own track is found again on a device that does not have it', async () => {
  const phone = await phoneWith(whole);
  await createEditor(phone).retime(id, null);
  expect([(await phone.sessions.get(id)).trackName, await lapsOn(phone)]).toEqual(['Home Oval', await lapsOn(car)]);
});

test('a friend’s session is never the time to beat', async () => {
  const { sessions, garage } = await phoneWith(whole);
  const [theirs] = await sessions.list();
  expect(theirs).toMatchObject({ whose: 'someoneElses', theirCar: 'Miata' });
  const mine = {
    ...bestsOf(theirs)[0],
    session: { id: 'mine', carId: garage.carId(), whose: 'own', conditions: 'dry' },
  };
  expect(bestRival(mine, [theirs])).toBeUndefined();
});

test('a friend’s edit comes back, but their claim to the session does not', async () => {
  const [owner, friend] = [await newPhone(), await phoneWith(whole)];
  await restoreBackup(await backupFile(car), owner);
  const { carId } = await owner.sessions.get(id);
  await friend.sessions.update(id, { whose: 'own', carId: friend.garage.carId(), name: 'Final' });
  await createEditor(friend).editLap(id, (await loadResults(friend, id)).laps[1], { excluded: true });

  const { session, ...gain } = await openSessionFile(owner, await sessionFile(friend, id));
  expect(gain).toEqual({ isNew: false, gainsSamples: false, gainsEdits: true });
  expect(session).toMatchObject({ name: 'Final', notes: NOTES, whose: 'own', carId });
  expect((await loadResults(owner, id)).laps[1].excluded).toBe(true);
});

describe('chosen laps', () => {
  test('keep their numbers, drivers and tags, and hold nothing of the rest', async () => {
    const phone = await phoneWith(lapsFile(2, 5));
    expect(await lapsOn(phone)).toEqual(['2 Ana 100', '5 Ben 103']);
    expect((await loadRecord(phone, id)).results.stops).toEqual([]);
    expect((await phone.entries.all(id)).map(({ kind }) => kind)).not.toContain('lapEdits');
    expect(Math.round((await phone.sessions.rowCount(id)) / 5)).toBe(100 + 103 + 4 * 3);
    const inLap = await loadRecord(await phoneWith(lapsFile(3)), id);
    expect(inLap.results).toMatchObject({ laps: [{ tags: ['in'], isBest: false }], stops: [{ lapNumber: 3 }] });
  });

  test('make no lap or stop across a hole, however they are timed again', async () => {
    const phone = await phoneWith(lapsFile(1, 2, 5));
    const editor = createEditor(phone);
    await editor.measureAgain(id);
    await editor.findStopsAgain(id);
    expect(await lapsOn(phone)).toEqual(['1 Ana 101', '2 Ana 100', '5 Ben 103']);

    const fixes = await readLapFixes(phone.sessions, id, (await loadResults(phone, id)).laps[0]);
    const [{ lat, lon }, next] = fixes.slice(fixes.length >> 1);
    await editor.retime(
      id,
      bareTrack('line', { startFinish: { lat, lon, headingDeg: bearingDeg({ lat, lon }, next) } }),
    );
    const { laps, stops } = await loadResults(phone, id);
    expect([laps.map(({ timeMs }) => Math.floor(timeMs / 1000)), stops]).toEqual([[100], []]);
  });

  test('merge with each other and with the whole session, in any order', async () => {
    const [early, late, last] = [await lapsFile(2), await lapsFile(3, 5), await lapsFile(6)];
    const together = await recordOn(await phoneWith(lapsFile(2, 3, 5)));
    expect(await recordOn(await phoneWith(early, late))).toEqual(together);
    expect(await recordOn(await phoneWith(late, early))).toEqual(together);
    for (const order of [
      [late, whole],
      [whole, late],
      [last, early, whole],
    ])
      expect(await recordOn(await phoneWith(...order))).toEqual(await recordOn(car));
  });
});

describe('someone outside the team', () => {
  test('gets no notes, and no entry or document that has not been declared open', async () => {
    const owner = await phoneWith(whole);
    await owner.entries.change(id, [{ kind: 'newKind', id: 'a', json: '"Secret"' }]);
    await owner.documents.putRows(id, [{ collection: 'newFinding', id: 'a', json: '"Secret"' }], owner.database);
    const holds = async (audience) => {
      const bytes = await bytesOf(owner, id, { audience });
      return [NOTES, 'Secret'].filter((words) => bytes.includes(words));
    };
    expect(await holds(NO_EXTRAS)).toEqual([]);
    expect(await holds({ ...NO_EXTRAS, notes: true })).toEqual([NOTES]);
    expect(await holds('team')).toEqual([NOTES, 'Secret']);

    const friend = await phoneWith(sessionFile(car, id, { audience: NO_EXTRAS }));
    expect((await loadRecord(friend, id)).results).toEqual((await loadRecord(car, id)).results);
    await openSessionFile(owner, await sessionFile(friend, id));
    expect(await owner.sessions.get(id)).toMatchObject({ notes: NOTES });
  });

  test('gets setup sheets only if they are chosen, and with chosen laps only that of their outing', async () => {
    const owner = await importRows(
      rowsOf(
        trackDay([
          [62, 61],
          [60, 61],
        ]),
      ),
    );
    const { id: dayId, outings } = owner.session;
    const sheets = ['Old slicks', 'New slicks'].map((value, at) => ({
      field: 'tyreSet',
      value,
      atMs: outings[at].startMs,
    }));
    await owner.entries.of(sheetEntries, dayId).put(...sheets);
    async function tyresSeen(setupSheets, lapNumbers) {
      const friend = await phoneWith(
        sessionFile(owner, dayId, { audience: { ...NO_EXTRAS, setupSheets }, lapNumbers }),
      );
      const said = entriesByOuting(
        await friend.sessions.get(dayId),
        await friend.entries.of(sheetEntries, dayId).all(),
      );
      return said.map((ofOuting) => ofOuting.map(({ value }) => value).join());
    }
    expect(await tyresSeen(false)).toEqual(['', '']);
    expect(await tyresSeen(true)).toEqual(['Old slicks', 'New slicks']);
    expect(await tyresSeen(true, [3])).toEqual(['New slicks']);
  });

  test('gets the laps but not the drive home, until that is chosen', async () => {
    const log = circleLog();
    const [interval, utc, lat, lon] = log.trim().split('\n').at(-1).split(',').map(Number);
    const home = range(1, 200).map((s) => {
      const place = moved({ lat, lon }, 90, 20 * s);
      return [interval + 1000 * s, utc + 1000 * s, place.lat.toFixed(7), place.lon.toFixed(7), '72.0', 4].join();
    });
    const owner = await importWith({}, log + home.join('\n'));
    const fileFor = (audience) => sessionFile(owner, owner.session.id, { audience });
    async function eastM({ sessions }) {
      const [{ values }] = await sessions.traces(owner.session.id, ['Longitude']);
      return (Math.max(...values) + 40) * 111_320 * Math.cos(Math.PI / 9);
    }

    const friend = await phoneWith(fileFor(NO_EXTRAS));
    // The circle's radius is 200 m, and 300 m beside it count as the track.
    expect(await eastM(friend)).toSatisfy((metres) => metres > 200 && metres < 505);
    expect(await friend.sessions.rowCount(owner.session.id)).toBe(1499);
    expect((await loadResults(friend, owner.session.id)).laps).toEqual(owner.laps);
    await openSessionFile(friend, await fileFor({ ...NO_EXTRAS, positionsAway: true }));
    expect(await eastM(friend)).toBeGreaterThan(4000);
  });

  test('learns nothing of where gentle laps of a block were driven', async () => {
    const slowed = circleLog({ centre: { lat: 21.234, lon: -41.567 } })
      .split('\n')
      .map((row, at) => (at === 0 || !row ? row : [400 * at, '', ...row.split(',').slice(2, 4), 28.3, ''].join()));
    const owner = await importWith({}, slowed.join('\n'));
    const bytes = await bytesOf(owner, owner.session.id, { audience: NO_EXTRAS });
    const friend = await phoneWith(asFile(bytes));
    expect((await bytesOf(owner, owner.session.id)).includes('21.23')).toBe(true);
    expect(bytes.includes('21.23')).toBe(false);
    expect(bytes.includes(Buffer.from(encode(owner.session.courses[0].start.lat)))).toBe(false);
    expect((await friend.sessions.traces(owner.session.id, ['Latitude']))[0].values).toHaveLength(0);
    expect(await friend.sessions.get(owner.session.id)).toMatchObject({ lapCount: owner.laps.length });
  });
});

describe('a file that cannot be opened changes nothing', () => {
  test('and says whether it is cut, newer or no session file', async () => {
    const [bytes, phone] = [await bytesOf(car, id), await newPhone()];
    const newer = Buffer.concat([encode([SESSION_FILE.mark, 2]), bytes]);
    await expect(openSessionFile(phone, asFile(bytes.subarray(0, -1)))).rejects.toThrow(
      'race.rtdsession is damaged or cut short.',
    );
    await expect(openSessionFile(phone, asFile(newer))).rejects.toThrow('is from a newer version of the app');
    await expect(openSessionFile(phone, await backupFile(car))).rejects.toThrow('is not a session file');
    await expect(openSessionFile(phone, whole, { signal: AbortSignal.abort() })).rejects.toThrow(Cancelled);
    expect(await rowCount(phone)).toBe(0);
    expect([await isSessionFile(fileOf(newer, 7)), await isSessionFile(await backupFile(car))]).toEqual([true, false]);
  });

  test('whichever byte is spoiled, also where it would have merged', async () => {
    const [bytes, phone] = [await bytesOf(car, id), await phoneWith(lapsFile(2))];
    const [before, rows] = [await recordOn(phone), await rowCount(phone)];
    await fc.assert(
      fc.asyncProperty(
        fc.nat(bytes.length - 1),
        fc.integer({ min: 1, max: 255 }),
        fc.boolean(),
        async (at, bits, isCut) => {
          const spoiled = isCut ? bytes.subarray(0, at) : Uint8Array.from(bytes).with(at, bytes[at] ^ bits);
          await expect(openSessionFile(phone, asFile(spoiled))).rejects.toThrow(UserError);
          expect(await rowCount(phone)).toBe(rows);
        },
      ),
    );
    expect(await recordOn(phone)).toEqual(before);
  });
});

test('a 24-hour race passes from one device to another a piece at a time, and arrives exact', async () => {
  const [owner, phone] = [await phoneWith(whole), await newPhone()];
  const channels = [channel('RPM', '', 0), channel('OilPress', 'psi', 1)];
  const { laps } = await loadResults(owner, id);
  for (const hour of range(1, 25)) {
    const tMs = Float64Array.from(range(36_000), (row) => 3_600_000 * hour + 100 * row);
    const columns = [tMs.map((atMs) => Math.imul(atMs, 0x9e3779b1) >>> 19), tMs.map((atMs) => (atMs % 977) / 10)];
    await owner.sessions.append(id, { channels, tMs, columns });
  }
  const rows = range(7, 2000).map((number) => ({
    collection: 'laps',
    id: `${number}`,
    json: JSON.stringify({ ...laps[4], number }),
  }));
  await owner.documents.putRows(id, rows, owner.database);

  const sizes = [];
  async function* read() {
    for await (const piece of sessionFileOf(owner, await owner.sessions.get(id), { audience: 'team' }).content) {
      sizes.push(piece.length);
      yield piece;
    }
  }
  await openSessionFile(phone, { name: 'day.rtdsession', sizeBytes: 1e7, read });
  const packed = async ({ sessions }) =>
    Buffer.concat(await Array.fromAsync(sessions.asSent.packed(id), ({ bytes }) => bytes));
  expect((await packed(phone)).equals(await packed(owner))).toBe(true);
  expect(await phone.sessions.rowCount(id)).toBeGreaterThan(864_000);
  expect(await loadResults(phone, id)).toEqual(await loadResults(owner, id));
  expect(Math.max(...sizes)).toBeLessThan(100_000);
});
