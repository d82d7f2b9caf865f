import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { fileOf } from '../logs/testing/logs.ts';
import { driveThrough, lineAt, simulated, timeRows } from '../timing/testing/drives.ts';
import { BLANK_DRAFT, lineNear, nudged, ownTrackOf, withLine } from './draft.ts';
import { stepM } from './geo.ts';
import { readTrackFile, trackFileOf } from './trackFile.ts';

const GOOD = { id: 't-101', name: 'Sample Raceway', startFinish: { lat: 45.1, lon: -122.3 } };
const read = (json) => readTrackFile(fileOf(JSON.stringify(json), 'mine.json'));

test('a course moved to a fresh install gives the same splits for the same log', async () => {
  const { rows, track, sectorTimesMs } = simulated({ laps: 2 });
  const [startFinish, ...sectors] = [track.startFinish, track.sectors[1]].map((place) => lineNear(place, rows));
  const made = ownTrackOf({ ...BLANK_DRAFT, name: 'Test / field', startFinish, sectors });
  const { name, content } = trackFileOf([made]);
  const moved = await timeRows(rows, { candidates: await readTrackFile(fileOf(content[0], name)) });
  expect(name).toBe('Test field.tracks.json');
  expect(moved.laps).toEqual((await timeRows(rows, { chosen: made })).laps);
  expect(moved.laps.map(({ sectorMs }) => sectorMs[1])).toEqual(
    sectorTimesMs.map((truth) => expect.closeTo(truth[2], -2.5)),
  );
});

test('a track file of the first version still opens, and times a run', async () => {
  const candidates = await readTrackFile(
    fileOf(readFileSync(new URL('../../../test/fixtures/tracks-v1.json', import.meta.url))),
  );
  const rows = driveThrough(
    [
      [3, -50],
      [3, 100],
      [203, 100],
      [203, -50],
    ].map((point) => [...point, 20]),
  );
  expect(candidates.map(({ name }) => name)).toEqual(['Sunday cones', 'Airfield']);
  expect((await timeRows(rows, { candidates })).laps[0].sectorMs).toEqual(
    [3000, 9000, 8000].map((ms) => expect.closeTo(ms, -1.5)),
  );
});

test('a bad track file names the record at fault', async () => {
  const bad = { ...GOOD, id: 'b', name: 'Car park', sectors: [{ lat: 95, lon: 0 }] };
  await expect(read([GOOD, bad])).rejects.toThrow(/^Track 2 \(Car park\) is not valid. sectors.0.lat/);
  await expect(read([GOOD, GOOD])).rejects.toThrow('Track 2 (Sample Raceway) is not valid. id');
  await expect(read({ ...GOOD, startFinish: { lat: 0, lon: 0 } })).rejects.toThrow('0,0 is not a place');
  await expect(readTrackFile(fileOf('{"tracks": [', 'mine.json'))).rejects.toThrow('mine.json is not a track file');
  await expect(read({ format: 'race-telemetry-dashboard/tracks', version: 2, tracks: [] })).rejects.toThrow(
    'newer version',
  );
});

test('ten splits, 5,000 outline points and 20 MB are taken, and no more', async () => {
  for (const [field, most] of Object.entries({ sectors: 10, outline: 5000 })) {
    await expect(read({ ...GOOD, [field]: Array(most).fill(GOOD.startFinish) })).resolves.toMatchObject([
      { id: 'own:t-101' },
    ]);
    await expect(read({ ...GOOD, [field]: Array(most + 1).fill(GOOD.startFinish) })).rejects.toThrow(field);
  }
  const sized = (sizeBytes) => readTrackFile({ ...fileOf(JSON.stringify(GOOD)), sizeBytes });
  await expect(sized(20e6)).resolves.toHaveLength(1);
  await expect(sized(20e6 + 1)).rejects.toThrow('20 MB');
});

test('a tap lays the line across the road, and the outline then runs from it', () => {
  const outline = [lineAt(0, 0), lineAt(300, 0), lineAt(300, 200), lineAt(0, 200), lineAt(0, 0)];
  const listed = { ...BLANK_DRAFT, id: 'square', name: 'Square', primary: true, startFinish: outline[0], outline };
  const line = nudged(lineNear(lineAt(150, 230), outline), 5, outline);
  expect(line.headingDeg).toBe(270);
  expect(stepM(line, lineAt(145, 200))).toBeLessThan(0.2);

  const own = ownTrackOf(withLine(listed, 'startFinish', line), listed);
  expect(own.id).toMatch(/^own:/);
  expect(own.outline.map((place) => Math.round(stepM(place, outline[0])))).toEqual([247, 200, 0, 300, 361, 247]);
});
