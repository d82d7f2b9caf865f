import { expect, test } from 'vitest';
import { fakeLibrarySource } from '../../../test/support/fakeLibrarySource.ts';
import { testCar } from '../../../test/support/testCar.ts';
import { clockOf } from '../base/clock.ts';
import { surveyAt } from '../timing/survey/survey.ts';
import { lapsOf, timeRows } from '../timing/testing/drives.ts';
import { LIBRARY, listed } from '../timing/testing/timedCar.ts';
import { moved } from './geo.ts';
import { openTrackLibrary, ownTracks } from './library.ts';
import { serverLibrarySource, updateLibrary } from './libraryUpdate.ts';
import { routeOf } from './route.ts';
import { listTracks, searchTracks } from './search.ts';
import { createRecordParser } from './trackFile.ts';

const SONOMA = listed('us-sonoma-raceway-with-7a');

const update = (library, source) => updateLibrary(library, source, { clock: clockOf(globalThis) });

async function phone() {
  const car = await testCar();
  return { ...car, library: car.tracks };
}

test('the library holds 947 valid layouts, whose outlines are as long as they say', () => {
  const mapped = LIBRARY.map(createRecordParser()).filter(({ outline }) => outline.length > 0);
  expect([LIBRARY.length, mapped.length]).toEqual([947, 824]);
  expect(mapped.filter(({ outline, lengthM }) => Math.abs(routeOf(outline).lengthM / lengthM - 1) > 0.04)).toEqual([]);
});

test('a parked car gets the venue’s default layout within 1 km of its line, and nothing beyond', async () => {
  const candidates = await (await phone()).library.near([SONOMA.startFinish]);
  const foundAt = (metres) => surveyAt(moved(SONOMA.startFinish, 90, metres), { candidates })?.track.id;
  expect([foundAt(990), foundAt(1010)]).toEqual([SONOMA.id, undefined]);
});

test('laps of layouts all over the world are found and timed, either way round', async () => {
  const { library } = await phone();
  const circuits = LIBRARY.filter(({ outline, finish }, index) => outline.length > 0 && !finish && index % 40 === 0);
  for (const [index, track] of circuits.entries()) {
    const rows = lapsOf({ outline: index % 2 ? track.outline : track.outline.toReversed() }, 2, { mps: 20 });
    const { timedTrack, laps } = await timeRows(rows, { tracks: library });
    expect([timedTrack.track.name, ...laps.map(({ sectorMs }) => sectorMs.length > 1)]).toEqual([
      track.name,
      true,
      true,
    ]);
  }
});

test('the browser lists the nearest first, and searches without accents', () => {
  const listings = listTracks(LIBRARY, SONOMA.startFinish);
  expect(listings[0].track).toBe(SONOMA);
  expect(searchTracks(listings, ' NURBURGRING')[0].track.name).toContain('Nürburgring');
});

test('a newer library replaces the bundled one, survives a restart and leaves the user’s tracks alone', async () => {
  const { library, documents, entries } = await phone();
  const own = { ...SONOMA, id: 'own:mine' };
  await entries.of(ownTracks).put(own);
  expect(await update(library, fakeLibrarySource())).toEqual({ isNew: false, trackCount: 947 });

  const renamed = { ...SONOMA, name: 'Sears Point', outline: SONOMA.outline.slice(1) };
  expect(
    await update(
      library,
      fakeLibrarySource(({ version }) => ({ version: version + 1, tracks: [renamed] })),
    ),
  ).toEqual({ isNew: true, trackCount: 1 });
  expect(await openTrackLibrary({ clock: clockOf(globalThis), documents, entries }).near([SONOMA.startFinish])).toEqual(
    [own, renamed],
  );
});

test('a failed or invalid update keeps the stored version, and says why', async () => {
  const { library, ...car } = await phone();
  const updateBy = (fetch) => update(library, serverLibrarySource({ ...car, homeUrl: 'http://127.0.0.1/', fetch }));
  await expect(updateBy(() => Promise.reject(new TypeError()))).rejects.toThrow('could not be reached');
  await expect(updateBy(async () => new Response('', { status: 503 }))).rejects.toThrow('503');
  await expect(updateBy(async () => new Response('<p>Sign in to the paddock Wi-Fi'))).rejects.toThrow(
    'not a track library',
  );
  await expect(
    updateBy(async () => Response.json({ version: 99, tracks: [SONOMA, { id: 'x', name: 'Spa' }] })),
  ).rejects.toThrow('Track 2 (Spa)');
  expect(await library.list()).toHaveLength(947);
});
