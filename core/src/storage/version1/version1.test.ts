import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { expect, test } from 'vitest';
import { blankRule, rulesPreference } from '../../alarms/rule.ts';
import { cornerMapsPreference } from '../../analysis/debrief/corners.ts';
import { restoreBackup } from '../../backup/restore.ts';
import { craftedBackup, newPhone } from '../../backup/testing/phones.ts';
import { putDocumentRows } from '../../database/documents.ts';
import { loadRecord } from '../../engine/storedRecord.ts';
import { stopSchema } from '../../race/stops/stop.ts';
import { OVAL } from '../../race/testing/oval.ts';
import { ownTracks } from '../../tracks/library.ts';
import { openDatabase } from '../migrate.ts';
import { MIGRATIONS } from '../migrations/index.ts';

const row = (collection, id, item) => ({ collection, id, json: JSON.stringify(item) });
const preference = (key, value) => row('preferences', key, { key, value });
const trackFacing = (headingDeg) => ({ ...OVAL, startFinish: { ...OVAL.startFinish, headingDeg } });
const sessionIn = (year) => ({
  id: 'race',
  source: 'live',
  status: 'complete',
  startedUtcMs: 1,
  updatedUtcMs: Date.UTC(year),
  startMs: 0,
  endMs: 900_000,
});

async function upgraded({ garage = [], session, rows = [] }) {
  const sql = nodeSqlite();
  await openDatabase(sql, MIGRATIONS.slice(0, 2));
  await putDocumentRows(sql, '', garage);
  if (session) await sql.run('INSERT INTO sessions VALUES (?, 0, ?)', 'race', JSON.stringify(session));
  await putDocumentRows(sql, 'race', rows);
  return newPhone(sql);
}

const backup = ({ garage = [], session, rows = [] }) =>
  craftedBackup(1, { kind: 'documents', rows: garage }, { kind: 'session', session }, { kind: 'documents', rows });

test('a backup that brings back the latest session reverts no start line, moved before or after the upgrade', async () => {
  const phones = [await upgraded({ garage: [row('ownTracks', OVAL.id, trackFacing(12))] }), await newPhone()];
  await phones[1].entries.of(ownTracks).put(trackFacing(12));
  for (const phone of phones) {
    await restoreBackup(
      backup({ garage: [row('ownTracks', OVAL.id, trackFacing(90))], session: sessionIn(2030) }),
      phone,
    );
    expect(await phone.sessions.list()).toHaveLength(1);
    expect(await phone.entries.of(ownTracks).all()).toEqual([trackFacing(12)]);
  }
});

test("what version 1 made by itself gives way to an older backup's rule and corner names", async () => {
  const made = (warn, name) => ({
    rules: [
      {
        ...blankRule({ name: 'OilPress', units: 'bar' }),
        low: { warn, alarm: 1 },
        raiseAfterMs: 300,
        when: { channel: 'RPM', units: '', is: 'above', value: 2000 },
      },
    ],
    corners: [{ lengthM: 3500.5, bends: [{ lat: 38, lon: -122, lengthM: 80, name }] }],
  });
  const garageOf = ({ rules, corners }) => [preference('alarmRules', rules), preference('cornerLayouts', corners)];
  const [suggested, tuned] = [made(1.5, ''), made(2.5, 'Carousel')];
  const phone = await upgraded({ garage: garageOf(suggested), session: sessionIn(2027) });
  await restoreBackup(backup({ garage: garageOf(tuned), session: sessionIn(2026) }), phone);
  const { get } = phone.preferences;
  expect({ rules: get(rulesPreference), corners: get(cornerMapsPreference) }).toEqual(tuned);
});

const seat = (atMs, driver) => row('lapMarks', `driver ${atMs}`, { kind: 'driver', atMs, driver });
const STOP = { id: 'stop', lapNumber: 3, confirmed: true, startMs: 300_000, endMs: 370_000, stationaryMs: 40_000 };
const raceWith = (...rows) => ({
  garage: [preference('driverNames', ['Jo', 'Kim', 'Sam'])],
  session: sessionIn(2027),
  rows: [seat(0, 'Jo'), ...rows],
});
const stopFor = (driver, fields = {}) => [
  row('pitStops', STOP.id, stopSchema.parse({ ...STOP, ...fields })),
  seat(STOP.startMs, driver),
];
const driversIn = ({ results }) => results.changes.map(({ driver }) => driver.name);

test('a stint that was renamed in a copy of the same length beats the proposed driver', async () => {
  const phone = await upgraded(raceWith(...stopFor('Kim')));
  await restoreBackup(backup(raceWith(...stopFor('Ana'))), phone);
  expect(driversIn(await loadRecord(phone, 'race'))).toEqual(['Jo', 'Ana']);
});

test('an older backup does not bring back a removed stop, or its driver', async () => {
  const phone = await upgraded(raceWith(row('removedPitStops', '1', { startMs: STOP.startMs, endMs: STOP.endMs })));
  await restoreBackup(backup(raceWith(...stopFor('Ana', { fuel: { addedL: 9, isFull: false } }))), phone);
  const record = await loadRecord(phone, 'race');
  expect([record.results.stops, driversIn(record)]).toEqual([[], ['Jo']]);
});
