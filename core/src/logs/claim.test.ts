import { expect, test } from 'vitest';
import { testCar } from '../../../test/support/testCar.ts';
import { ovalLog } from '../analysis/testing/ovalLog.ts';
import { heardChannelsPreference } from '../channels/liveCorrections.ts';
import { relabelSession } from '../engine/editing/relabel.ts';
import { dateOf } from '../sessions/dating.ts';
import { claimsFor } from './claim.ts';
import { exportedFiles, importTexts, importWith, readAll } from './testing/logs.ts';

const TABLE = '"Time","RPM"\n"s","rpm"\n0.0,900\n0.1,950\n';
const aim = (car, driver) => `"Format","AiM CSV File"\n"Vehicle","${car}"\n"Racer","${driver}"\n\n${TABLE}`;

test.for([
  ['AiM', aim('Tony Kart', 'Sam  Lee'), 'Tony Kart', 'Sam Lee'],
  ['MoTeC', `"Format","MoTeC CSV File"\n"Vehicle","",,,"Vehicle Desc","Red"\n"Driver","Driver"\n\n${TABLE}`],
  ['TrackAddict', '# RaceRender Data\n# Vehicle Tune: B\n# Vehicle: MX-5, ND\n"Time","RPM"\n0.0,900\n', 'MX-5, ND'],
  ['VBO', '[comments]\nDriver : Ana\n[column names]\ntime rpm\n[data]\n120000.00 900\n', undefined, 'Ana'],
])('a file from %s names its car and driver, unless they were left blank', async ([, text, car, driver]) => {
  const read = await readAll(text);
  expect([read.car, read.driver]).toEqual([car, driver]);
});

test('an import counts for nobody, and the likeliest answer is offered', async () => {
  const storage = await testCar();
  const [kartId, golfId] = [await storage.garage.add('Tony Kart'), await storage.garage.add('Golf')];
  const heard = ['Interval', 'Boost'].map((name) => ({ name, units: '', min: 0, max: 0 }));
  await (await storage.preferences.ofCar(golfId)).set(heardChannelsPreference, heard);
  await storage.race.setDriver('Ana');
  async function offered(text) {
    const [{ sessions, labels }] = await claimsFor(storage, [await importWith({ storage }, text)]);
    expect(sessions).toMatchObject([{ whose: 'unclaimed' }]);
    return { ...labels, id: sessions[0].id, driver: labels.drivers[0].name };
  }

  expect(await offered(aim('tony kart', 'Ben'))).toMatchObject({ whose: 'own', carId: kartId, driver: 'Ben' });
  const ofGolf = '"Interval"|"ms"|0|0|1,"Boost"|"bar"|0|2|10\n0,1\n100,1\n';
  expect(await offered(ofGolf)).toMatchObject({ whose: 'own', carId: golfId, driver: '' });
  expect(await offered(aim('', ''))).toMatchObject({ whose: 'own', carId: storage.garage.carId(), driver: 'Ana' });
  const stranger = await offered(aim('GT3', 'Sam'));
  expect(stranger).toMatchObject({ whose: 'someoneElses', theirCar: 'GT3', driver: 'Sam' });

  await relabelSession(storage, (await offered(aim('Mk2', ''))).id, { whose: 'own', carId: golfId });
  expect(await offered(aim('Mk2', ''))).toMatchObject({ whose: 'own', carId: golfId });
});

test('an undated log is given no date by any export', async () => {
  const log = await importTexts(ovalLog([[]]));
  for (const kind of ['racecapture', 'csv', 'vbo', 'gpx']) {
    const [file] = await exportedFiles(log, { kind });
    expect([file.name, dateOf((await importTexts(file)).session)]).toEqual([expect.stringContaining('undated'), null]);
  }
  expect(await log.exportAs('laps')).not.toMatch(/\dT\d/);
});
