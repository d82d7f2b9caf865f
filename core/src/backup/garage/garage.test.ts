import { expect, test } from 'vitest';
import { channel, testCar } from '../../../../test/support/testCar.ts';
import { testClock } from '../../../../test/support/testClock.ts';
import { rulesPreference } from '../../alarms/rule.ts';
import { UNIT_SYSTEMS, unitsPreference } from '../../channels/display.ts';
import { screensPreference } from '../../dash/screens.ts';
import { knownLoggersPreference } from '../../logger/devices.ts';
import { mathChannelsPreference } from '../../math/mathChannel.ts';
import { podiumOnPreference } from '../../podium/podium.ts';
import { racePreference } from '../../race/rules.ts';
import { OVAL } from '../../race/testing/oval.ts';
import { learnedLanes } from '../../race/tracker/pitLane.ts';
import { createArchive } from '../../setup/steps/archive.ts';
import { ownTracks } from '../../tracks/library.ts';
import { analyticsPreference } from '../../usage/usage.ts';
import { changesAnything } from '../changes.ts';
import { previewRestore, restoreBackup } from '../restore.ts';
import { backupBytes, backupFile, craftedBackup } from '../testing/phones.ts';

const DAY_MS = 86_400_000;
const channelsWith = (coolant) => [
  channel('RPM', '', 0, { max: 8000 }),
  channel(coolant, 'C', 0, { max: 150 }),
  channel('OilTemp', 'C', 0, { max: 160 }),
];

async function phoneOnDay(day, { screens = [], coolant = 'Coolant' } = {}) {
  const phone = await testCar({ clock: testClock(Date.UTC(2027, 4) + day * DAY_MS) });
  const channels = channelsWith(coolant);
  const hear = (coolantC) => phone.send(channels, [900, coolantC, 90]);
  hear(80);
  for (const id of screens) await phone.dash.add(phone.dash.readyMade(id));
  const { get, set } = phone.preferences;
  return {
    ...phone,
    hear,
    get,
    set,
    editFirst: (list, fields) => set(list, get(list).with(0, { ...get(list)[0], ...fields })),
    titles: () => get(screensPreference).map(({ title }) => title),
    limits: () => Object.fromEntries(get(rulesPreference).map(({ channel: name, high }) => [name, high.warn])),
  };
}

const formula = (id, name, text) => ({ id, name, formula: text, inputUnits: [], units: '', precision: 0 });
const version1 = (preferences) =>
  craftedBackup(1, {
    kind: 'documents',
    rows: Object.entries(preferences).map(([key, value]) => ({
      collection: 'preferences',
      id: key,
      json: JSON.stringify({ key, value }),
    })),
  });

async function tunedPhone() {
  const old = await phoneOnDay(0, { screens: ['race', 'timer', 'engine'] });
  await old.editFirst(screensPreference, { title: 'Sprint' });
  await old.editFirst(rulesPreference, { high: { warn: 98, alarm: 104 } });
  await old.set(racePreference, { ...racePreference.initial, tankL: 60 });
  await old.set(unitsPreference, UNIT_SYSTEMS.imperial);
  return old;
}

const asVersion1 = (phone) =>
  version1(
    Object.fromEntries(
      [screensPreference, rulesPreference, racePreference, unitsPreference].map((each) => [each.key, phone.get(each)]),
    ),
  );

test.for([
  ['today', backupFile],
  ['version 1', asVersion1],
])("on a new phone, what the app made gives way to the owner's own, at once (a backup of %s)", async ([, save]) => {
  const [old, phone] = [await tunedPhone(), await phoneOnDay(300, { screens: ['race', 'timer', 'all'] })];
  await phone.set(racePreference, { ...racePreference.initial, lengthMin: 240 });
  const backup = await save(old);
  const told = await previewRestore(backup, phone);
  expect(told).toContainEqual({ subject: 'Alarm rules', names: { updated: ['Coolant'] } });
  expect(await restoreBackup(backup, phone)).toEqual(told);

  expect(phone.titles()).toEqual(['Sprint', 'Timer', 'Engine', 'All']);
  expect(phone.get(screensPreference).slice(0, 3)).toEqual(old.get(screensPreference));
  expect(phone.limits()).toEqual({ Coolant: 98, OilTemp: 130 });
  expect(phone.get(racePreference)).toMatchObject({ tankL: 60, lengthMin: 240 });
  expect(phone.get(unitsPreference).system).toBe('imperial');
  for (let tenth = 0; tenth < 15; tenth++) await phone.clock.advance(100).then(() => phone.hear(100));
  expect(phone.alarms.state.get().raised).toMatchObject([{ level: 'warn', channel: { name: 'Coolant' } }]);
  expect(changesAnything(await previewRestore(backup, phone))).toBe(false);
});

test.for([
  ['today', backupFile],
  ['version 1', asVersion1],
])("nor does the new phone's backup of %s bring its suggestions to the old one", async ([, save]) => {
  const [old, phone] = [await tunedPhone(), await phoneOnDay(300, { screens: ['race'] })];
  await restoreBackup(await save(phone), old);
  expect([old.titles(), old.limits()]).toEqual([['Sprint', 'Timer', 'Engine'], { Coolant: 98, OilTemp: 130 }]);
  expect([old.get(racePreference).tankL, old.get(unitsPreference).system]).toEqual([60, 'imperial']);
});

test('of two backups of version 1, the tuned screen and rule stand, in either order', async () => {
  const backups = [asVersion1(await tunedPhone()), asVersion1(await phoneOnDay(300, { screens: ['race'] }))];
  for (const order of [backups, backups.toReversed()]) {
    const phone = await phoneOnDay(400);
    for (const backup of order) await restoreBackup(backup, phone);
    expect([phone.titles(), phone.limits()]).toEqual([['Sprint', 'Timer', 'Engine'], { Coolant: 98, OilTemp: 130 }]);
  }
});

test('a screen that was edited before the first connection stays, and the rules that it brought give way', async () => {
  const [old, phone] = [await tunedPhone(), await testCar({ clock: testClock(Date.UTC(2028, 4)) })];
  const { get, set } = phone.preferences;
  await phone.dash.add(phone.dash.readyMade('race'));
  const [waiting] = get(screensPreference);
  const gauges = waiting.gauges.map((gauge) => (gauge.redline ? { ...gauge, redline: 6100 } : gauge));
  await set(screensPreference, [{ ...waiting, gauges }]);
  phone.send(channelsWith('Coolant'), [900, 80, 90]);
  await restoreBackup(await backupFile(old), phone);
  expect(get(rulesPreference).find((rule) => rule.channel === 'Coolant').high.warn).toBe(98);
  expect(
    get(screensPreference)
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Engine', 'Race', 'Sprint', 'Timer']);
});

test('a suggested rule does not take a renamed channel from the tuned one', async () => {
  const [old, phone] = [await tunedPhone(), await phoneOnDay(300, { screens: ['race'], coolant: 'EngineTemp' })];
  await restoreBackup(await backupFile(old), phone);
  expect(phone.limits()).toEqual({ Coolant: 98, OilTemp: 130 });
});

test('two phones that swap backups keep every screen that somebody edited, in order, and one of the rest', async () => {
  const phones = [await tunedPhone(), await phoneOnDay(300, { screens: ['race', 'timer'] })];
  await phones[1].editFirst(screensPreference, { title: 'Wet' });
  await phones[1].set(screensPreference, phones[1].get(screensPreference).toReversed());
  for (let swap = 0; swap < 2; swap++) {
    const backups = await Promise.all(phones.map(backupFile));
    for (const phone of phones) await restoreBackup(backups.pop(), phone);
    expect(phones[0].get(screensPreference)).toEqual(phones[1].get(screensPreference));
    expect(phones[0].titles().filter((title) => title !== 'Timer')).toEqual(['Wet', 'Sprint', 'Engine']);
    expect(phones[0].titles()).toHaveLength(4);
  }
});

test('an older backup reverts no start line, deletes no formula and brings back no forgotten pit lane', async () => {
  const phone = await phoneOnDay(0, { screens: ['race'] });
  const { startFinish } = OVAL;
  await phone.entries.of(ownTracks).put({ ...OVAL, name: 'Airfield' });
  await phone.set(mathChannelsPreference, [formula('a', 'Half', 'RPM / 2')]);
  await phone.documents.of(learnedLanes).put({ trackId: OVAL.id, stopId: 's', entry: startFinish, exit: startFinish });
  const backup = await backupFile(phone);

  phone.clock.setUtc(phone.clock.utcMs() - 30 * DAY_MS);
  const moved = { ...OVAL, name: 'Airfield', startFinish: { ...startFinish, headingDeg: 12 } };
  await phone.entries.of(ownTracks).put(moved);
  await phone.set(mathChannelsPreference, [...phone.get(mathChannelsPreference), formula('b', 'Twice', 'RPM * 2')]);
  await phone.documents.of(learnedLanes).remove(OVAL.id);
  await phone.dash.add(phone.dash.readyMade('race'));

  expect(await restoreBackup(backup, phone)).toEqual([{ subject: 'Your tracks', names: { kept: ['Airfield'] } }]);
  expect(await phone.entries.of(ownTracks).all()).toEqual([moved]);
  expect(phone.get(mathChannelsPreference)).toHaveLength(2);
  expect([phone.titles(), await phone.documents.of(learnedLanes).all()]).toEqual([['Race', 'Race'], []]);
});

test('formulas that were typed again on a new phone leave no two channels of one name', async () => {
  const [old, phone] = [await phoneOnDay(0), await phoneOnDay(300)];
  await old.set(mathChannelsPreference, [formula('a', 'Half', 'RPM / 2'), formula('b', 'Shaft', 'RPM / 3')]);
  await phone.set(mathChannelsPreference, [formula('c', 'Half', 'RPM / 2'), formula('d', 'Shaft', 'RPM / 4')]);
  await restoreBackup(await backupFile(old), phone);
  await phone.clock.advance(100).then(() => phone.hear(80));
  expect(phone.get(mathChannelsPreference).map(({ name }) => [name, phone.readings.value(name)])).toEqual([
    ['Half', 450],
    ['Shaft', 225],
    ['Shaft (older)', 300],
  ]);
});

test('no backup switches on any sharing, names a server or pairs a logger', async () => {
  const [old, phone] = [await phoneOnDay(300), await phoneOnDay(0)];
  const logger = {
    link: 'ble',
    address: 'AA:BB',
    name: 'RC',
    model: '',
    firmware: '',
    lastConnectedUtcMs: 1,
    autoConnect: true,
    fingerprint: 1,
  };
  await Promise.all([
    old.set(podiumOnPreference, true),
    old.set(analyticsPreference, true),
    old.set(knownLoggersPreference, [logger]),
    old.wall.setOn(true),
  ]);
  const contacts = {
    streamingEnabled: true,
    pitWallEnabled: true,
    analyticsOptIn: true,
    knownLoggers: [logger],
    serverAddress: 'http://127.0.0.1:1',
    mapTiles: { address: 'http://127.0.0.1:1/{z}/{x}/{y}', credit: '' },
  };
  const anyOfThem = new RegExp(Object.keys(contacts).join('|'));
  expect((await backupBytes(old)).toString('latin1')).not.toMatch(anyOfThem);

  const rows = [{ kind: 'preferences', id: 'streamingEnabled', json: 'true', revision: 2 ** 50 }];
  const twoCars = ['device', 'spare'].map((id) => ({
    kind: 'cars',
    id,
    json: JSON.stringify({ id, name: id }),
    revision: 2 ** 50,
  }));
  const forged = craftedBackup(
    2,
    { kind: 'entries', owner: '', rows: twoCars },
    { kind: 'entries', owner: 'device', rows },
  );
  for (const backup of [version1(contacts), forged]) await restoreBackup(backup, phone);
  expect(JSON.stringify(await phone.database.all('SELECT * FROM entries'))).not.toMatch(anyOfThem);
});

test('an old snapshot of the logger does not become its latest, and edits that were since written stay gone', async () => {
  const [old, phone] = [await phoneOnDay(0), await phoneOnDay(300)];
  await createArchive(old).takeSnapshot('unit', { ver: {}, gpsCfg: { sr: 10 } }, 'read');
  await createArchive(old).keepPending({ unitId: 'unit', setup: { ver: {}, gpsCfg: { sr: 25 } }, unfinished: null });
  const archive = createArchive(phone);
  await archive.takeSnapshot('unit', { ver: {}, gpsCfg: { sr: 50 } }, 'read');
  expect(await restoreBackup(await backupFile(old), phone)).toEqual([
    { subject: 'Logger setups', names: { added: ['1 snapshot'] } },
  ]);
  expect((await archive.latestSnapshot('unit')).setup.gpsCfg).toEqual({ sr: 50 });
  expect(await archive.pending('unit')).toBeUndefined();
});
