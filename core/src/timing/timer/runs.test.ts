import { expect, test } from 'vitest';
import { atOnce } from '../../base/steps.ts';
import { bareTrack } from '../../tracks/track.ts';
import { judgeLaps } from '../laps/judge.ts';
import { findCourse } from '../survey/findCourse.ts';
import { autocrossDay } from '../testing/autocross.ts';
import { driveThrough, FIELD, lineAt, ovalDrive, replayRows, secondsOf, timeRows } from '../testing/drives.ts';

/** North from the start, 200 m out to one side, and back south to the finish: 400 m. */
const courseOn = (side) => ({
  ...bareTrack('line', { startFinish: lineAt(3 * side, 0, 0), finish: lineAt(203 * side, 0, 180) }),
  id: side > 0 ? 'own:right' : 'own:left',
});
const COURSE = courseOn(1);

const runOn = (side, mps, standY = 0) => [
  [3 * side, -40, 4],
  [3 * side, standY, 4, 5],
  [3 * side, 100, mps],
  [203 * side, 100, mps],
  [203 * side, -40, mps],
];

const wholeSeconds = (laps) => secondsOf(laps).map(Math.round);

test('a run is armed at a standstill and timed from the launch', async () => {
  // Still for 5 s, then 4 m/s² for 200 m, which takes 10 s.
  const rows = Array.from({ length: 170 }, (_, step) => {
    const seconds = Math.max(0, step / 10 - 5);
    return { tMs: 100 * step, ...FIELD.toLatLon({ x: 0, y: 2 * seconds ** 2 }), mps: 4 * seconds };
  });
  for (const startY of [-3, 0, 3]) {
    const lines = { startFinish: lineAt(0, startY, 0), finish: lineAt(0, 200, 0) };
    expect((await timeRows(rows, { lines })).laps).toMatchObject([
      { timeMs: expect.closeTo(10_000, -2.3), isBest: true },
    ]);
    expect(replayRows(rows.slice(0, 40), lines).engine.timing().isArmed).toBe(true);
  }
});

test('from well behind the start, the clock starts at the line', async () => {
  expect(secondsOf((await timeRows(driveThrough(runOn(1, 20, -12)), { chosen: COURSE })).laps)).toEqual([20]);
});

test('standing a little nearer or further back does not change how the clock starts', async () => {
  const timesOf = async (standYs) =>
    secondsOf((await timeRows(driveThrough(standYs.flatMap((y) => runOn(1, 10, y))), { chosen: COURSE })).laps);
  expect(await timesOf([-6, -4])).toEqual([40, 40]);
  expect(await timesOf([-4, -6])).toEqual([40.4, 40.6].map((seconds) => expect.closeTo(seconds, 0.5)));
});

const runsFrom = (standYs) => driveThrough(standYs.flatMap((y) => runOn(1, 10, y)));
const near = (seconds) => seconds.map((each) => expect.closeTo(each, 0.5));

test('a course says whether its clock starts at a beam or on launch, wherever the car lines up', async () => {
  const rows = runsFrom([-1, -12, -4]);
  for (const [clockStart, seconds] of [
    ['beam', [40, 40, 40]],
    ['launch', [40.1, 41.2, 40.4]],
  ]) {
    const chosen = { ...COURSE, clockStart };
    for (const { laps } of [await timeRows(rows, { chosen }), replayRows(rows, undefined, [chosen])]) {
      expect([secondsOf(laps), laps.flatMap(({ tags }) => tags)]).toEqual([near(seconds), []]);
    }
  }
});

test('a course that does not say times all of its runs in the one way that suits them', async () => {
  expect(secondsOf((await timeRows(runsFrom([-3, -12]), { chosen: COURSE })).laps)).toEqual([40, 40]);
  expect(secondsOf(replayRows(runsFrom([-7, 2]), undefined, [COURSE]).laps)).toEqual(near([40.7, 39.8]));
});

test('a start that a file states is a beam', async () => {
  const hints = { startFinish: COURSE.startFinish, finish: COURSE.finish };
  expect(secondsOf((await timeRows(runsFrom([-3, -4]), { hints })).laps)).toEqual([40, 40]);
});

test.each([
  ['launch', -30],
  ['beam', 6],
])('on a %s course, a run from %i m along is estimated, and its head start cannot win', async (clockStart, standY) => {
  const { laps } = await timeRows(runsFrom([-4, standY]), { chosen: { ...COURSE, clockStart } });
  expect(laps).toMatchObject([{ isBest: true }, { tags: ['estimated'] }]);
});

test('a stall just past the beam counts against the run', async () => {
  const rows = driveThrough(runOn(1, 20, -6).toSpliced(2, 0, [3, 12, 6, 5]));
  const { laps } = await timeRows(rows, { chosen: { ...COURSE, clockStart: 'beam' } });
  expect(laps).toMatchObject([{ timeMs: expect.closeTo(26_400, -2.6), tags: [] }]);
});

test('a start and finish are proposed from a first run, but not from laps or a stroll', async () => {
  const courseIn = (rows) => atOnce(findCourse(atOnce(replayRows(rows).engine.fixes.trail())));
  const lines = courseIn(autocrossDay([15]));
  expect(lines.startFinish).toEqual(lineAt(0, 0, 0));
  expect(FIELD.toPoint(lines.finish)).toEqual({ x: expect.closeTo(120, 0), y: expect.closeTo(25, -1.1) });
  expect((await timeRows(autocrossDay([15, 16, 14], { hz: 1 }), { lines })).laps.map(({ isBest }) => isBest)).toEqual([
    false,
    true,
    false,
  ]);

  // It runs 10 m beside its last few metres, the same way, long before it gets there.
  const spiral = [
    [0, 0, 4, 5],
    [0, 100, 15],
    [110, 100, 15],
    [110, 70, 15],
    [250, 70, 15],
    [250, 200, 15],
    [120, 200, 15],
    [120, 80, 15],
    [120, 60, 3, 5],
  ];
  const rows = driveThrough(spiral);
  expect((await timeRows(rows, { lines: courseIn(rows) })).laps[0].distanceM).toBeGreaterThan(700);

  expect(courseIn(ovalDrive([40, 40]))).toBeUndefined();
  expect(courseIn(autocrossDay([5]))).toBeUndefined();
  expect(atOnce(findCourse([]))).toBeUndefined();
});

test('four runs on mirrored courses with starts 6 m apart are filed by the path driven', async () => {
  const rows = driveThrough([...runOn(1, 20), ...runOn(-1, 16), ...runOn(-1, 25), ...runOn(1, 10)]);
  const candidates = [courseOn(-1), courseOn(1)];
  for (const { laps } of [await timeRows(rows, { candidates }), replayRows(rows, undefined, candidates)]) {
    expect(laps.map(({ trackId }) => trackId)).toEqual(['own:right', 'own:left', 'own:left', 'own:right']);
    expect(wholeSeconds(laps)).toEqual([20, 25, 16, 40]);
    expect(laps.map(({ isBest }) => isBest)).toEqual([true, false, true, false]);
  }
});

test('mirrored courses whose finishes are side by side too are told apart', async () => {
  const runOf = (side) => [
    [3 * side, -40, 4],
    [3 * side, 0, 4, 5],
    [3 * side, 50, 20],
    [80 * side, 150, 20],
    [3 * side, 250, 20],
    [3 * side, 330, 20],
    [300, 150, 8],
  ];
  const candidates = [-1, 1].map((side) => ({ ...courseOn(side), finish: lineAt(3 * side, 300, 0) }));
  const { laps } = await timeRows(driveThrough([1, -1, 1, -1].flatMap(runOf)), { candidates });
  expect(laps.map(({ trackId }) => trackId)).toEqual(['own:right', 'own:left', 'own:right', 'own:left']);
});

test('gates count in order, and a run that comes back to the start without them did not finish', async () => {
  const chosen = { ...COURSE, sectors: [lineAt(3, 60, 0), lineAt(150, 100, 90)] };
  const skipsSplit = [...runOn(1, 20).slice(0, 3), [203, 30, 20], [203, -40, 20]];
  const { laps } = await timeRows(driveThrough([...skipsSplit, ...runOn(1, 10)]), { chosen });
  expect(laps).toMatchObject([
    { didNotFinish: true, isBest: false },
    { didNotFinish: false, isBest: true },
  ]);
  expect(laps[1].sectorMs.map((ms) => Math.round(ms / 1000))).toEqual([6, 19, 15]);
});

test('a stall just after the launch counts against the run', async () => {
  const stalled = runOn(1, 20).toSpliced(2, 0, [3, 12, 6, 5]);
  const { laps } = await timeRows(driveThrough([...runOn(1, 20), ...stalled]), { chosen: COURSE });
  // 2 s to the stall, 5 s at rest, and 388 m at 20 m/s.
  expect(laps[1].timeMs).toBeCloseTo(26_400, -2.6);
});

test('a run ends unfinished once the car is parked off the course, but outlasts a stop on it', async () => {
  const [parked, stopped] = [
    [...runOn(1, 20).slice(0, 4), [100, -40, 20, 40]],
    runOn(1, 20).with(3, [203, 100, 20, 120]),
  ];
  const lastOf = async (run) => (await timeRows(driveThrough([...runOn(1, 20), ...run]), { chosen: COURSE })).laps[1];
  expect(await lastOf(parked)).toMatchObject({ didNotFinish: true });
  expect(await lastOf(stopped)).toMatchObject({ didNotFinish: false, timeMs: expect.closeTo(140_000, -3) });
});

test('cones add their penalty, and a run that did not finish cannot win', async () => {
  const { laps } = await timeRows(driveThrough([20, 19, 25].flatMap((mps) => runOn(1, mps))), { chosen: COURSE });
  const edits = [
    { atMs: laps[0].halfwayMs, cones: 1 },
    { atMs: laps[2].halfwayMs, didNotFinish: true },
  ];
  expect(judgeLaps(laps, { edits, conePenaltyMs: 2000 })).toMatchObject([
    { penaltyMs: 2000, isBest: false },
    { isBest: true },
    { isBest: false },
  ]);
});

test('the second run has a delta against the first', () => {
  const { shown } = replayRows(driveThrough([...runOn(1, 20), ...runOn(1, 16)]), undefined, [COURSE]);
  expect(shown.findLast(({ lap }) => lap === 2).deltaMs).toBeCloseTo(5000, -2.5);
});
