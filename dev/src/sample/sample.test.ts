import { titleOf } from '@rtd/core/analysis/sessionList';
import { newPhone } from '@rtd/core/backup/testing/phones';
import { fileInMemory } from '@rtd/core/base/files';
import { coach } from '@rtd/core/coach/coaching';
import { readPractices } from '@rtd/core/coach/practice';
import { GARAGE } from '@rtd/core/database/entries';
import { trackSeasons } from '@rtd/core/season/tracks';
import { ownCarOf } from '@rtd/core/sessions/cars';
import { cardOf } from '@rtd/core/sharing/card/card';
import { openSessionFile } from '@rtd/core/sharing/file/openFile';
import { openSample } from '@rtd/core/sharing/sample/sample';
import { maySync } from '@rtd/core/team/sessionSync';
import { expect, test } from 'vitest';
import { sampleFile } from './sampleFile.ts';

test.for([
  ['that ships', openSample],
  ['made afresh', async (phone) => openSessionFile(phone, fileInMemory('sample', await sampleFile()))],
])('the sample %s has two outings, in each of which the coach finds both habits', async ([, open]) => {
  const phone = await newPhone();
  const { session } = await open(phone);
  const coached = await Array.fromAsync(await readPractices(phone.documents, session.id), (each) => coach(phone, each));
  expect(coached.map(({ tips }) => tips.map(({ corner }) => corner.name))).toEqual(
    Array(2).fill(['Hairpin', 'Last corner']),
  );
});

test('it is labelled as simulated and counts for nothing, even once renamed and claimed', async () => {
  const phone = await newPhone();
  const garage = await phone.entries.all(GARAGE);
  const { id } = (await openSample(phone)).session;
  await phone.sessions.update(id, { name: 'My pole', whose: 'own', carId: phone.garage.carId() });
  const session = await phone.sessions.get(id);
  expect(titleOf(session)).toBe('My pole (simulated)');
  expect(await cardOf(phone, session, { of: 'outing', number: 2 })).toMatchObject({
    isSimulated: true,
    date: undefined,
  });
  expect([trackSeasons([session]), maySync(session), ownCarOf(session, phone.garage.state.get().all)]).toEqual([
    [],
    false,
    undefined,
  ]);
  expect(await phone.entries.all(GARAGE)).toEqual(garage);
});
