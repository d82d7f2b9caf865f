import { range, sum } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { theoreticalBest } from '../laps/bests.ts';
import { judgeLaps } from '../laps/judge.ts';
import { cumulativeMs } from '../laps/standings.ts';
import {
  CHANNELS,
  driveThrough,
  FIELD,
  lineAt,
  OVAL_LINES,
  ovalDrive,
  ovalLap,
  secondsOf,
  simulated,
  timeRows,
} from '../testing/drives.ts';

const lapsOn = async (rows, options = {}) => (await timeRows(rows, { lines: OVAL_LINES, ...options })).laps;
const tagsOf = (laps) => laps.map(({ tags }) => tags.join(' '));
const bestOf = (laps) => laps.filter(({ isBest }) => isBest).map(({ number }) => number);
const timesOf = (laps) => laps.map(({ timeMs }) => timeMs);
const near = (values, withinMs) => values.map((ms) => expect.toSatisfy((ours) => Math.abs(ours - ms) <= withinMs));

const drive = simulated({ seed: 3, laps: 5 });
const simulatedLaps = (rows, options = {}) => lapsOn(rows, { lines: drive.lines, ...options });

test.each([1, 5, 10, 25, 50])('a noiseless 90.037 s lap reads within 5 ms at %i Hz', async (hz) => {
  expect(timesOf(await lapsOn(ovalDrive([90.037, 90.037], { hz })))).toEqual(near([90_037, 90_037], 5));
});

test('placing a line on five laps of bare GPS gives five laps, in three equal sectors', async () => {
  const { headingDeg: _, ...place } = drive.lines.startFinish;
  const laps = await lapsOn(drive.rows, { lines: { startFinish: place } });
  expect(timesOf(laps)).toEqual(near(drive.lapTimesMs, 60));
  expect(laps.map(({ sectorMs }) => sectorMs)).toEqual(drive.sectorTimesMs.map((sectors) => near(sectors, 250)));
  expect(laps.map(({ sectorMs }) => sum(sectorMs))).toEqual(timesOf(laps));
});

test('with no track, laps are timed without sectors once the path closes a loop', async () => {
  const { timedTrack, laps } = await timeRows(simulated({ laps: 3, layout: 'eight', hz: 5 }).rows);
  expect(timedTrack.source).toBe('learned');
  expect(laps).toMatchObject(Array(3).fill({ sectorMs: [], tags: [] }));
});

describe('crossings wide of the line', () => {
  const inLap = (y, mps) => [...ovalLap(40).slice(0, -1), [-120, y, mps], [0, y, mps]];
  const outLap = (y, mps) => [[120, y, mps], ...ovalLap(40)];

  test('ten laps, one through a pit lane 38 m from the line, count as ten with in and out tagged', async () => {
    const laps = await lapsOn(ovalDrive([40, 40, 40, inLap(-38, 16), outLap(-38, 16), 40, 40, 40, 40, 40]));
    expect(tagsOf(laps)).toEqual(['', '', '', 'in', 'out', '', '', '', '', '']);
  });

  test('a pit stop at the end of the very first lap is found too', async () => {
    expect(tagsOf(await lapsOn(ovalDrive([inLap(-38, 16), outLap(-38, 16)])))).toEqual(['in', 'out']);
  });

  test.for([1, 10])('a lone lap is judged by where it began, at %i Hz as at any rate', async (hz) => {
    const [measured] = await lapsOn(ovalDrive([60], { hz }));
    function tagsFrom(offsetM, speedMps) {
      const [entry, exit] = [
        { ...measured.entry, offsetM, speedMps },
        { ...measured.exit, offsetM: -4, speedMps: 30 },
      ];
      return judgeLaps([{ ...measured, entry, exit }])[0].tags;
    }
    // Slowly on the other side of the road, as slowly beside the road, and from rest.
    expect([tagsFrom(5, 14), tagsFrom(11, 14), tagsFrom(0, 6)]).toEqual([[], ['out'], ['out']]);
  });

  test('nothing counts beyond 60 m', async () => {
    const countAt = async (y) => (await lapsOn(ovalDrive([40, 40, inLap(y, 16), outLap(y, 16), 40]))).length;
    expect([await countAt(-59), await countAt(-61)]).toEqual([5, 4]);
  });

  test('another stretch that passes the end of the line late in every lap is not the pit lane', async () => {
    const lap = [
      [400, 0],
      [400, 300],
      [-100, 300],
      [-100, 50],
      [40, 50],
      [40, 25],
      [-60, 25],
      [-60, 0],
      [0, 0],
    ];
    const laps = await lapsOn(ovalDrive(Array(3).fill(lap.map((point) => [...point, 20]))));
    expect(laps).toMatchObject(Array(3).fill({ timeMs: 90_000, exit: { offsetM: expect.closeTo(0) } }));
  });
});

describe('direction', () => {
  test('an opposite straight 12 m from the line adds no laps, even if it is met first', async () => {
    const lap = ovalLap(40, { radiusM: 6 });
    const laps = await lapsOn(driveThrough([...lap.slice(20), ...lap, ...lap, ...lap, ...lap.slice(0, 1)]));
    expect(laps).toMatchObject(Array(3).fill({ direction: 'forward', timeMs: 40_000 }));
  });

  test('laps after turning round are timed, with a best of their own', async () => {
    const backwards = (seconds) => ovalLap(seconds).map(([x, y, mps]) => [-x, y, mps]);
    const turn = [
      [80, 0, 10],
      [0, 0, 30],
    ];
    const laps = await lapsOn(
      driveThrough([
        [-101, 0, 30],
        ...[41, 40].flatMap((seconds) => ovalLap(seconds)),
        ...turn,
        ...[43, 44].flatMap(backwards),
        [-80, 0, 30],
      ]),
    );
    expect(secondsOf(laps)).toEqual([41, 40, 43, 44]);
    expect(laps.map(({ direction }) => direction)).toEqual(['forward', 'forward', 'reverse', 'reverse']);
    expect(bestOf(laps)).toEqual([2, 3]);
  });
});

describe('which lap is best', () => {
  const cutAt = (x) => [[x, 0, 33], [x, 160, 33], ...ovalLap(40).slice(31)];

  test('a cut lap is never best, and is no part of the theoretical best', async () => {
    const laps = await lapsOn(ovalDrive([41, cutAt(180), 40]));
    expect(tagsOf(laps)).toEqual(['', 'cut', '']);
    expect(bestOf(laps)).toEqual([3]);
    expect(theoreticalBest(laps).sectors.map(({ lapNumber }) => lapNumber)).toEqual([3, 3, 3]);
  });

  test('a lap under half the best is invalid', async () => {
    const loop = [
      [60, 0],
      [60, 80],
      [-60, 80],
      [-60, 0],
      [0, 0],
    ].map((point) => [...point, 30]);
    expect((await lapsOn(ovalDrive([40, loop, 41]))).map(({ valid }) => valid)).toEqual([true, false, true]);
    expect(await lapsOn(ovalDrive([40, loop]))).toMatchObject([{ isBest: true }, { valid: false }]);
  });

  test('a red-flag lap does not make the next invalid', async () => {
    const halted = [[100, 0, 30, 300], ...ovalLap(40)];
    expect(await lapsOn(ovalDrive([halted, 40]))).toMatchObject([{ valid: true }, { valid: true, isBest: true }]);
  });

  test('a pit visit that the line cannot see tags the laps around it', async () => {
    const laps = await lapsOn(ovalDrive([40, 39, 41, 42]));
    const pitVisits = [{ startMs: laps[1].endMs - 5000, endMs: laps[1].endMs + 5000 }];
    expect(tagsOf(judgeLaps(laps, { pitVisits }))).toEqual(['', 'in', 'out', '']);
    expect(bestOf(judgeLaps(laps, { pitVisits }))).toEqual([1]);
  });
});

describe('bad input', () => {
  const without = (fromMs, toMs) => drive.rows.filter(({ tMs }) => tMs < fromMs || tMs > toMs);
  const trueBest = drive.lapTimesMs.indexOf(Math.min(...drive.lapTimesMs)) + 1;

  test.each([
    [4, 4],
    [1, 7],
    [20, 15],
  ])(
    'a gap from %i s before the line to %i s after gives one estimated lap, and the next is normal',
    async (beforeS, afterS) => {
      const laps = await simulatedLaps(
        without(drive.crossingsMs[2] - 1000 * beforeS, drive.crossingsMs[2] + 1000 * afterS),
      );
      expect(tagsOf(laps)).toEqual(['', 'estimated', '', '', '']);
      expect(timesOf(laps)).toEqual(near(drive.lapTimesMs, 20 * (beforeS + afterS)));
    },
  );

  test('an estimated lap is never best', async () => {
    const laps = await simulatedLaps(without(drive.crossingsMs[trueBest] - 6000, drive.crossingsMs[trueBest] + 2000));
    expect(laps[trueBest - 1]).toMatchObject({ tags: ['estimated'], isBest: false });
  });

  test.each([2000, 20_000])('a clock that restarts and loses %i ms gives no false best', async (lostMs) => {
    const fromMs = drive.crossingsMs[2] + 3000;
    const rows = without(fromMs, fromMs + lostMs).map((row) =>
      row.tMs < fromMs ? row : { ...row, tMs: row.tMs - lostMs },
    );
    const laps = await simulatedLaps(rows);
    expect([laps.length, laps[2].tags.length > 0, ...bestOf(laps)]).toEqual([5, true, trueBest]);
  });

  test('0,0, no fix and leaps over the line add no lap and no distance', async () => {
    const faults = [{ lat: 0, lon: 0 }, { lat: 46, quality: 0 }, lineAt(-2, 0), lineAt(2, 0), { lat: NaN }];
    const laps = await simulatedLaps(drive.rows.map((row, index) => ({ ...row, ...faults[(index % 333) - 200] })));
    const clean = await simulatedLaps(drive.rows);
    expect(timesOf(laps)).toEqual(near(drive.lapTimesMs, 60));
    expect(laps).toMatchObject(
      clean.map(({ timeMs, distanceM }) => ({
        tags: [],
        timeMs: expect.closeTo(timeMs, -2),
        distanceM: expect.closeTo(distanceM, -1),
      })),
    );
  });

  test('a log at 0,0 has no track, and keeps the laps that it states', async () => {
    const rows = drive.rows.map((row) => ({ ...row, lat: 0, lon: 0 }));
    const hints = { laps: [{ startMs: 1000, endMs: 91_000 }] };
    expect(await timeRows(rows, { hints })).toMatchObject({
      timedTrack: null,
      laps: [{ timeMs: 90_000, isBest: true }],
    });
  });

  test.each([{}, { finish: lineAt(2, 0, 90) }])(
    'five minutes still on the line, wandering 3 m, times nothing',
    async (finish) => {
      for (const mps of [0.3, NaN]) {
        const rows = range(3000).map((step) => ({
          tMs: 100 * step,
          ...FIELD.toLatLon({ x: 3 * Math.sin(step / 7), y: 3 * Math.cos(step / 3) }),
          mps,
        }));
        expect(await lapsOn(rows, { lines: { ...OVAL_LINES, ...finish } })).toEqual([]);
      }
    },
  );

  test('jitter of 90 ms in Utc changes no lap time', async () => {
    const rows = drive.rows.map((row) => ({
      ...row,
      utcMs: 1.7e12 + row.tMs + Math.round(90 * Math.sin(row.tMs ** 2)),
    }));
    const laps = await simulatedLaps(rows);
    expect(timesOf(laps)).toEqual(near(drive.lapTimesMs, 60));
    expect(laps).toEqual(await simulatedLaps(drive.rows));
  });

  test('a logger clock that runs 0.27% slow is corrected by GPS time', async () => {
    const rows = drive.rows.map((row) => ({ ...row, utcMs: 1.7e12 + row.tMs, tMs: Math.round(row.tMs * 0.9973) }));
    expect(timesOf(await simulatedLaps(rows))).toEqual(near(drive.lapTimesMs, 60));
  });

  test('fixes that run a row late are put back where they belong', async () => {
    const rows = drive.rows
      .map((row, index) => (index % 8 < 4 ? row : { ...drive.rows[index - 1], tMs: row.tMs }))
      .map((row) => ({ ...row, utcMs: NaN }));
    expect(timesOf(await simulatedLaps(rows))).toEqual(near(drive.lapTimesMs, 40));
  });

  test('the same drive in mph and in km/h gives the same laps, and a stuck speed nearly so', async () => {
    const lapsIn = (units, speedOf) =>
      simulatedLaps(
        drive.rows.map((row) => ({ ...row, mps: speedOf(row.mps) })),
        { channels: CHANNELS.map((each) => (each.name === 'Speed' ? { ...each, units } : each)) },
      );
    expect(await lapsIn('MPH', (mps) => mps / 0.44704)).toEqual(await lapsIn('kph', (mps) => mps * 3.6));
    expect(timesOf(await lapsIn('kph', () => 7))).toEqual(near(drive.lapTimesMs, 60));
    expect(timesOf(await lapsIn('kph', () => 0))).toEqual(near(drive.lapTimesMs, 60));
    expect(timesOf(await lapsIn('kph', () => NaN))).toEqual(near(drive.lapTimesMs, 60));
  });
});

test('sectors of 20, 25 and 30 s can be read as 20, 45 and 75 s', () => {
  expect(cumulativeMs([20_000, 25_000, 30_000])).toEqual([20_000, 45_000, 75_000]);
});
