import { expect, test } from 'vitest';
import { UNIT_SYSTEMS, unitsPreference } from '../../channels/display.ts';
import { createEditor } from '../../engine/editing/editor.ts';
import { circleLog, importWith } from '../../logs/testing/logs.ts';
import { rowsOf, trackDay } from '../../outings/testing/trackDay.ts';
import { importRows } from '../../outings/testing/trackDayCar.ts';
import { cardOf } from './card.ts';

async function ownDay(outings, options = {}, details = {}) {
  const day = await importRows(rowsOf(trackDay(outings)), options);
  const { id } = day.session;
  await day.sessions.update(id, { whose: 'own', ...details });
  return { ...day, card: async (of, number) => cardOf(day, await day.sessions.get(id), { of, number }) };
}

test('a lap’s card has its time, date, named car and speeds in the user’s units', async () => {
  const day = await importWith({}, circleLog());
  const card = () => cardOf(day, day.session, { of: 'lap', number: 2 });
  expect(await card()).toMatchObject({ subject: 'Lap 2', time: '0:40.000', isAwayFromTrack: false });
  await day.garage.rename(day.garage.state.get().car, 'Miata');
  await day.preferences.set(unitsPreference, UNIT_SYSTEMS.imperial);
  // A circle of 200 m radius in 40 s is 31.4 m/s.
  expect((await card()).figures).toContainEqual({ label: 'Top speed', value: '70', units: 'mph' });
  expect(await card()).toMatchObject({ credits: ['Miata'], date: expect.stringMatching(/^2[12] June 2026$/) });
});

test('an outing’s card has its own laps, and never an excluded one as its best', async () => {
  const day = await ownDay([
    [64, 63],
    [62, 60, 61],
  ]);
  expect(await day.card('outing', 2)).toMatchObject({ subject: 'Outing 2', lap: { number: 4 }, laps: { length: 3 } });
  await createEditor(day).editLap(day.session.id, day.laps[3], { excluded: true });
  expect(await day.card('outing', 2)).toMatchObject({ lap: { number: 5 } });
  expect(await day.card('lap', 4)).toMatchObject({ honour: undefined });
});

test('a personal best must have beaten another day in the same weather', async () => {
  const first = await ownDay([[62, 61]]);
  expect([await first.card('lap', 1), await first.card('lap', 2)]).toMatchObject([
    { honour: undefined },
    { honour: 'Session best' },
  ]);
  const wet = await ownDay([[59, 58]], { storage: first }, { conditions: 'wet' });
  expect(await wet.card('lap', 2)).toMatchObject({ honour: 'Session best', credits: ['My car', 'Wet'] });
  const later = await ownDay([[63, 60]], { storage: first });
  expect([await first.card('lap', 2), await later.card('lap', 2)]).toMatchObject([
    { honour: 'Session best' },
    { honour: 'Personal best' },
  ]);
});
