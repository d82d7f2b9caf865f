import { expect, test } from 'vitest';
import { dayOf, listedBests } from '../analysis/sessionList.ts';
import { sessionsOfCar, utcMsAt } from '../outings/history.ts';
import { LAP_M } from '../outings/testing/trackDay.ts';
import { enterOnSheet, readField } from '../setupSheet/store.ts';
import { choicesFor, filterSessions } from './filters.ts';
import { dayUtcMs, logbook } from './testing/logbook.ts';
import { overTime, trackSeasons } from './tracks.ts';
import { tyreSetLives, tyresRun } from './tyreSets.ts';
import { lifeOf, renewed, totalWear } from './wear.ts';

const book = await logbook();
const days = {
  first: await book.addDay(1, [[64, 65, 66], [65]]),
  wet: await book.addDay(2, [[75, 76]], { conditions: 'wet' }),
  friends: await book.addDay(3, [[50, 50, 50]], { whose: 'someoneElses' }),
  unclaimed: await book.addDay(4, [[51]], { whose: 'unclaimed' }),
  last: await book.addDay(5, [[62, 62, 62, 80], [62]]),
  undated: await book.addDay(6, [[61]], { hasDate: false }),
};
const fit = (session, number, value) =>
  enterOnSheet(book, session.id, session.outings[number - 1].startMs, [{ field: 'tyreSet', value }]);
await fit(days.first, 1, 'Slicks');
await fit(days.wet, 1, 'Wets');
await fit(days.last, 2, 'Slicks');
await book.sql.exec('DELETE FROM chunks; DELETE FROM documents');

const all = await book.sessions.list();
const own = sessionsOfCar(book.garage.carId(), all);
const tyres = tyresRun(all, await readField(book, 'tyreSet'));
const seconds = (ms) => Math.round(ms / 100) / 10;

test('a track has a personal best for each of the conditions, and none of a friend’s or an unclaimed log’s', () => {
  const [{ progress }] = trackSeasons(all);
  expect(progress.map(({ personalBest: { session, timeMs } }) => [session.conditions, seconds(timeMs)])).toEqual([
    ['dry', 61],
    ['wet', 75],
  ]);
});

test('pace and consistency over time leave out traffic, and what has no date', () => {
  const visits = overTime(trackSeasons(all)[0].progress[0], 10);
  // 64, 65, 66 and 65 deviate by the root of a half.
  expect(visits.map(({ timeMs, pace }) => [timeMs, pace.meanMs, pace.deviationMs].map(seconds))).toEqual([
    [64, 65, 0.7],
    [62, 62, 0],
  ]);
});

test('a car’s distance is that of its own sessions', () => {
  const [timedLaps, paddockLaps, runUpsM] = [12, 2, 4 * 201];
  expect(totalWear(own).distanceM / ((timedLaps + paddockLaps) * LAP_M + runUpsM)).toBeCloseTo(1, 1.7);
});

test('each outing on a set is a heat cycle, carried from sheet to sheet', () => {
  const known = [
    { name: 'Slicks', earlierCycles: 5, isRetired: false },
    { name: 'Spare', earlierCycles: 0, isRetired: false },
  ];
  expect(tyreSetLives(own, tyres, known).map(({ set, heatCycles }) => [set.name, heatCycles])).toEqual([
    ['Slicks', 8],
    ['Wets', 2],
    ['Spare', 0],
  ]);
});

test('a part falls due by hours or distance, whichever is first, counted from the outing after it was fitted', () => {
  const pads = {
    id: 'pads',
    name: 'Pads',
    lifeMs: 3_600_000,
    lifeM: 20_000,
    fittedUtcMs: dayUtcMs(2),
    earlier: totalWear([]),
  };
  // The wet day and the last one: 8 laps of 2.5 km in ten minutes.
  expect(lifeOf(pads, own).standing).toBe('due');
  expect(lifeOf({ ...pads, lifeM: 22_000 }, own).standing).toBe('soon');
  expect(lifeOf({ ...pads, lifeM: null }, own).standing).toBe('good');
  expect(lifeOf({ ...pads, lifeM: null, earlier: { distanceM: 0, engineMs: 3_300_000 } }, own).standing).toBe('due');
  const atLunch = utcMsAt(days.last, days.last.outings[1].startMs - 60_000);
  expect(lifeOf(renewed(pads, atLunch), own).done.distanceM).toBe(days.last.outings[1].distanceM);
});

test('the list filters by several things at once, and offers only what would narrow it', () => {
  const known = { tyres, carNameOf: () => 'My car' };
  const left = (filter) =>
    filterSessions(all, filter, known).map(({ id }) => Object.keys(days).find((name) => days[name].id === id));
  expect(left({ Tyres: 'Wets' })).toEqual(['last', 'wet']);
  expect(left({ Tyres: 'Wets', Conditions: 'Dry' })).toEqual(['last']);
  expect(left({ Year: 'Undated' })).toEqual(['undated']);
  expect(choicesFor(all, {}, known).map(({ facet }) => facet)).toEqual(['Tyres', 'Conditions', 'Year', 'Whose']);
});

test('the list gives an undated file no day, and a friend’s time no colour', () => {
  expect(dayOf(days.undated)).toBe('Undated');
  expect([days.friends, days.last].map((day) => listedBests(day, [days.friends, days.first])[0].isFastest)).toEqual([
    false,
    true,
  ]);
});
