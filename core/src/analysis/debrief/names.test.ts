import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../../test/support/referenceData.ts';
import { lapsOf } from '../../timing/testing/drives.ts';
import { listed } from '../../timing/testing/timedCar.ts';
import { CORNERS_LICENCE } from '../../tracks/cornersCredit.ts';
import { compareLaps } from '../comparison.ts';
import { opened } from '../testing/opened.ts';
import { countedOn, letterAt, numberFaults, tidyNumber } from './names.ts';

const HEADER = ['"Interval"|"ms"', '"Latitude"|"Degrees"', '"Longitude"|"Degrees"', '"Speed"|"m/s"'];

function logAt(trackId) {
  const rows = lapsOf(listed(trackId), 1).map(({ tMs, lat, lon, mps }) => [tMs, lat.toFixed(7), lon.toFixed(7), mps]);
  return [HEADER.map((name) => `${name}|0|0|5`), ...rows].join('\n');
}

async function cornersIn(log, { lines = null, known } = {}) {
  const { reader, laps } = await opened(log, { lines });
  const { corners, cornerMap } = await compareLaps(reader, [laps[0]], laps, known);
  return { cornerMap, corners, names: corners.map(({ name }) => name) };
}

describe('corners are called', () => {
  test.skipIf(!hasReferenceData)('what Road America calls them, whose Turns 2 and 4 are no bends', async () => {
    const { corners } = await cornersIn(readFileSync(referencePath('logs/vbo/road-america-vbox-hd2.vbo'), 'latin1'));
    expect(corners.map(({ mark }) => mark).join(' ')).toBe('1 3 5 6 7 8 9–10 11 12 13 14');
    expect(corners[8].name).toBe('Turn 12 (Canada Corner)');
  });

  test('by name where the circuit has no numbers, and by letter where it has neither', async () => {
    const { names } = await cornersIn(logAt('gb-goodwood-circuit'));
    expect([names[0], ...names.slice(-2)]).toEqual(['Madgwick', 'Woodcote', 'Chicane']);
    expect(names.filter((name) => name.startsWith('Turn'))).toContainEqual(expect.stringMatching(/^Turn [A-Z]$/));
    expect(names.join()).not.toMatch(/\d/);
    expect((await cornersIn(logAt('us-sonoma-raceway-with-7a'))).names.join()).not.toMatch(/\d/);
    expect([0, 25, 26, 27, 52].map(letterAt)).toEqual(['A', 'Z', 'AA', 'AB', 'BA']);
  });

  test("the same when the lap is timed on a line of the user's own", async () => {
    const lines = { startFinish: listed('us-road-america').startFinish };
    expect((await cornersIn(logAt('us-road-america'), { lines })).names).toContain('Turn 12 (Canada Corner)');
  });

  test('what the user called them, whatever the circuit says', async () => {
    const log = logAt('us-road-america');
    const { cornerMap, names } = await cornersIn(log);
    const [first, second, ...rest] = cornerMap.bends;
    const known = [{ ...cornerMap, bends: [{ ...first, name: 'Big One' }, { ...second, number: '2A' }, ...rest] }];
    expect((await cornersIn(log, { known })).names).toEqual(['Big One', 'Turn 2A', ...names.slice(2)]);
  });
});

describe('numbering a whole track', () => {
  test.each([
    [',,,', '1,2,3,4'],
    [',,,3A,,', '1,2,3,3A,4,5'],
    [',3,,9–10,', '1,3,4,9–10,11'],
    [',,,2,', '1,,,2,3'],
  ])('counts %s on to %s', (given, counted) => {
    expect(countedOn(given.split(',')).join()).toBe(counted);
  });

  test('refuses what is no number, and one that is used twice', () => {
    expect(numberFaults(['3', ' 3a', '', '4-6', '5', 'x', '9-8'].map(tidyNumber))).toEqual([
      ...Array(3).fill(undefined),
      ...Array(2).fill('Two corners are numbered 5.'),
      ...Array(2).fill('Write it like 5, 3A or 9-10.'),
    ]);
  });
});

test('the app shows the licence that comes with the names', () => {
  expect(readFileSync(new URL('../../../data/LICENSE-MIT.txt', import.meta.url), 'utf8').trim()).toBe(CORNERS_LICENCE);
});
