import { describe, expect, test } from 'vitest';
import { restoreBackup } from '../backup/restore.ts';
import { backupFile } from '../backup/testing/phones.ts';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { CORNERS } from '../channels/wheels.ts';
import { rowsOf, switchedOffAtRest, trackDay } from '../outings/testing/trackDay.ts';
import { logbook } from '../season/testing/logbook.ts';
import { lineAt } from '../timing/testing/drives.ts';
import { bareTrack } from '../tracks/track.ts';
import { describeChanges } from './changes.ts';
import {
  isComplete,
  measureDial,
  ownDial,
  pressureDials,
  problemWith,
  stepped,
  storedFrom,
  textOn,
  withKey,
} from './keypad.ts';
import { coldForKpa, suggestColdKpa } from './pressures.ts';
import { nextSheetPreference } from './sheet.ts';
import { enterOnSheet, readLatestSheets, readSheets } from './store.ts';

const said = (values) => Object.entries(values).map(([field, value]) => ({ field, value }));
const enter = (book, session, number, values) =>
  enterOnSheet(book, session.id, session.outings[number - 1].startMs, said(values));
const sheetsOf = async (book, { id }) => (await readSheets(book, id)).sheets;
const valuesOf = async (book, session, field) => (await sheetsOf(book, session)).map((sheet) => sheet[field]?.value);
const THREE = [[60], [60], [60]];

test('a sheet is carried forward, but hot pressures not at all and the weather only for the day', async () => {
  const book = await logbook();
  const [first, second] = [await book.addDay(1, THREE), await book.addDay(8, [[60]])];
  await enter(book, first, 2, { 'cold FL': 180, 'hot FL': 220, weather: 'Sunny', 'own Rear bump': 8 });
  const carried = (value) => ({ value, source: 'carried' });
  const [before, , after] = await sheetsOf(book, first);
  expect(before).toEqual({});
  expect(after).toEqual({ 'cold FL': carried(180), weather: carried('Sunny'), 'own Rear bump': carried(8) });
  expect(await sheetsOf(book, second)).toEqual([{ 'cold FL': carried(180), 'own Rear bump': carried(8) }]);
});

test('nothing is carried to another car, to someone else, or past a field that was cleared', async () => {
  const book = await logbook();
  const first = await book.addDay(1, THREE);
  await enter(book, first, 1, { tyreSet: 'A', fuel: 30 });
  await enter(book, first, 2, { fuel: null });
  expect(await valuesOf(book, first, 'fuel')).toEqual([30, null, null]);
  for (const details of [{ whose: 'someoneElses' }, { carId: await book.garage.add('Kart') }, { hasDate: false }]) {
    expect(await sheetsOf(book, await book.addDay(2, [[60]], details))).toEqual([{}]);
  }
});

test('a correction reaches later sessions, and deleting its session takes nothing from them', async () => {
  const book = await logbook();
  const [first, second, third] = [
    await book.addDay(1, [[60]]),
    await book.addDay(2, [[60]]),
    await book.addDay(3, [[60]]),
  ];
  await enter(book, first, 1, { tyreSet: 'Old' });
  await enter(book, second, 1, { tyreSet: 'Nwe' });
  await enter(book, third, 1, { fuel: 20 });
  await enter(book, second, 1, { tyreSet: 'New' });
  expect(await valuesOf(book, third, 'tyreSet')).toEqual(['New']);
  await enter(book, third, 1, { fuel: 25 });
  await book.sessions.remove(second.id);
  await enter(book, third, 1, { fuel: 30 });
  expect(await valuesOf(book, third, 'tyreSet')).toEqual(['New']);
});

test('a session that is moved to another car takes what was entered on it, and nothing that was carried', async () => {
  const book = await logbook();
  const [first, second] = [await book.addDay(1, [[60]]), await book.addDay(2, [[60]])];
  await enter(book, first, 1, { tyreSet: 'A' });
  await enter(book, second, 1, { fuel: 5 });
  await book.sessions.update(second.id, { carId: await book.garage.add('Kart') });
  await book.clock.advance(100);
  expect(await sheetsOf(book, second)).toEqual([{ fuel: { value: 5, source: 'entered' } }]);
});

test('what changed is told in the user’s units, with like wheels together', async () => {
  const book = await logbook();
  const day = await book.addDay(1, THREE);
  const cold = (...psi) => Object.fromEntries(CORNERS.map((wheel, at) => [`cold ${wheel}`, psi[at] * 6.894757]));
  await enter(book, day, 1, { ...cold(26, 26, 26, 26), 'own Rear bump': 8, tyreSet: 'A' });
  await enter(book, day, 3, { ...cold(24.5, 24.5, 26, 27), 'own Rear bump': 6, tyreSet: 'A', fuel: 20 });
  expect((await sheetsOf(book, day)).map((sheet) => describeChanges(sheet, UNIT_SYSTEMS.imperial))).toEqual([
    [],
    [],
    ['Cold front: 26.0 to 24.5 psi', 'Cold RR: 26.0 to 27.0 psi', 'Rear bump: 8 to 6'],
  ]);
});

test('entries survive a moved line, and outings being joined and divided again', async () => {
  const book = await logbook();
  const day = await book.addDay(1, [
    [60, 60],
    [60, 60],
    [60, 60],
  ]);
  for (const number of [1, 2, 3]) await enter(book, day, number, { fuel: 10 * number });
  await book.editor.retime(day.id, bareTrack('line', { startFinish: lineAt(0, 160, 270) }));
  await book.editor.callRace(day.id, true);
  expect(await valuesOf(book, day, 'fuel')).toEqual([10]);
  await book.editor.callRace(day.id, false);
  expect(await valuesOf(book, day, 'fuel')).toEqual([10, 20, 30]);
});

test('wheels measured on two devices all stand on both', async () => {
  const [phone, laptop] = [await logbook(), await logbook()];
  const day = await phone.addDay(1, [[60]]);
  await restoreBackup(await backupFile(phone), laptop);
  await enter(phone, day, 1, { 'hot FL': 220, fuel: 20 });
  await laptop.clock.advance(5000);
  await enter(laptop, day, 1, { 'hot FR': 230, fuel: 25 });
  await restoreBackup(await backupFile(phone), laptop);
  await restoreBackup(await backupFile(laptop), phone);
  for (const device of [phone, laptop]) {
    expect(await sheetsOf(device, day)).toMatchObject([
      { 'hot FL': { value: 220 }, 'hot FR': { value: 230 }, fuel: { value: 25 } },
    ]);
  }
});

test('tyre sensors fill in the pressures, though they wake late with an old reading, and a gauge overrules them', async () => {
  const book = await logbook();
  const bar = ({ tMs }) =>
    tMs < 20_000 ? 2.6 : tMs < 30_000 ? 0 : tMs < 60_000 ? 1.8 : Math.min(2.2, 1.8 + tMs / 500_000);
  const day = await book.addDay(1, [Array(5).fill(60)], {
    sensors: CORNERS.map((wheel) => [`TirePress${wheel}`, 'bar', bar]),
  });
  await enter(book, day, 1, { 'hot RR': 215 });
  expect((await sheetsOf(book, day))[0]).toMatchObject({
    'cold FL': { value: 180, source: 'sensor' },
    'hot FL': { value: 220, source: 'sensor' },
    'hot RR': { value: 215, source: 'entered' },
  });
});

test('what is set before going out lands on that outing, and on no earlier one', async () => {
  const book = await logbook();
  const rows = switchedOffAtRest(
    rowsOf(
      trackDay([
        [60, 60],
        [60, 60],
      ]),
    ),
  );
  const restAt = rows.findIndex(({ mps }) => mps === 0);
  await book.preferences.set(nextSheetPreference, said({ 'cold FL': 180, tyreSet: 'A' }));
  await book.drive(rows.slice(0, restAt));
  await book.preferences.set(nextSheetPreference, said({ 'cold FL': 170 }));
  await book.drive(rows.slice(restAt));
  expect((await readLatestSheets(book, book.garage.carId())).sheets).toEqual([
    { 'cold FL': { value: 180, source: 'entered' }, tyreSet: { value: 'A', source: 'entered' } },
    { 'cold FL': { value: 170, source: 'entered', was: 180 }, tyreSet: { value: 'A', source: 'carried' } },
  ]);
  expect(book.preferences.get(nextSheetPreference)).toEqual([]);
});

describe('a suggested cold pressure', () => {
  test('reaches the target by the gas law, which taking off the excess would not', () => {
    const heated = (coldKpa) => ((coldKpa + 101.325) * (273.15 + 85)) / (273.15 + 15) - 101.325;
    expect(heated(coldForKpa(220, 200, heated(200)))).toBeCloseTo(220, 6);
    expect(heated(200 - (heated(200) - 220))).toBeCloseTo(207, 0);
  });

  test('needs a target and a rise', () => {
    const values = {
      'cold FL': 200,
      'hot FL': 240,
      'target FL': 240,
      'cold FR': 200,
      'hot FR': 150,
      'target FR': 240,
      'cold RL': 200,
      'hot RL': 240,
    };
    const sheet = Object.fromEntries(said(values).map(({ field, value }) => [field, { value }]));
    expect(suggestColdKpa(sheet)).toEqual({ FL: expect.closeTo(200) });
  });
});

describe('the keypad', () => {
  const [[bar], [psi]] = [UNIT_SYSTEMS.metric, UNIT_SYSTEMS.imperial].map((units) => pressureDials('hot', units));
  const typed = (keys, dial) => [...keys].reduce((text, key) => withKey(text, key, dial), '');

  test('takes a pressure in three taps', () => {
    expect([typed('325', psi), typed('32.5', psi), typed('215', bar), typed('.8', bar)]).toEqual([
      '32.5',
      '32.5',
      '2.15',
      '0.8',
    ]);
    expect(['32', '32.5'].map((text) => isComplete(text, psi))).toEqual([false, true]);
    expect(storedFrom('32.5', psi)).toBeCloseTo(224.08, 2);
    expect(textOn(psi, storedFrom('32.5', psi))).toBe('32.5');
  });

  test('takes 10.0 psi for a kart, and not 100', () => expect(typed('100', psi)).toBe('10.0'));

  test('takes camber, and steps without stray digits', () => {
    const camber = ownDial('Camber', 0.1);
    expect([typed('-2.7', camber), stepped('-2.7', -1, camber), stepped('', 1, psi)]).toEqual(['-2.7', '-2.8', '29.0']);
  });

  test('refuses what cannot be', () => {
    const air = measureDial('air', UNIT_SYSTEMS.metric);
    expect([typed('85', air), '-', '', '-5'].map((text) => Boolean(problemWith(text, air)))).toEqual([
      true,
      true,
      false,
      false,
    ]);
  });
});
