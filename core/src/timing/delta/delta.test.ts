import { expect, test } from 'vitest';
import { FIELD, OVAL_LINES, ovalDrive, ovalLap, replayRows, simulated, timeRows } from '../testing/drives.ts';

const drive = simulated({ seed: 5, laps: 10 });
const { laps: liveLaps, shown } = replayRows(drive.rows, drive.lines);
const worstOf = (values) => values.reduce((worst, value) => Math.max(worst, Math.abs(value)), 0);

test('the delta is new at every fix, and the last prediction is within 0.05 s of the lap time', () => {
  expect(liveLaps).toHaveLength(10);
  for (const { number, timeMs } of liveLaps.slice(1)) {
    const ofLap = shown.filter(({ lap }) => lap === number);
    expect(new Set(ofLap.map(({ deltaMs }) => deltaMs)).size).toBe(ofLap.length);
    expect(Math.abs(ofLap.at(-1).predictedMs - timeMs)).toBeLessThan(50);
  }
});

test('laps timed live are those timed from the finished recording', async () => {
  const { laps } = await timeRows(drive.rows, { lines: drive.lines });
  expect(liveLaps).toMatchObject(laps.map(({ endMs, timeMs, isBest }) => ({ endMs, timeMs, isBest })));
});

test.each([1, 10, 50])('at %i Hz the delta stays within a fifth of a second of the truth', (hz) => {
  const { rows, lines, samples } = simulated({ seed: 8, laps: 3, hz });
  const errors = replayRows(rows, lines).shown.flatMap(({ deltaMs }, row) =>
    samples[row].scored ? deltaMs - samples[row].deltaMs : [],
  );
  expect(errors.length).toBeGreaterThan(150 * hz);
  expect(worstOf(errors)).toBeLessThan(200);
});

test('with hairpin legs 12 m apart and 2 m of drift, the match never takes the other leg', () => {
  const rows = ovalDrive(Array(6).fill(40), { radiusM: 6 }).map((row) => {
    const { x, y } = FIELD.toPoint(row);
    return {
      ...row,
      ...FIELD.toLatLon({ x: x + 2 * Math.cos(row.tMs / 11_000), y: y + 2 * Math.sin(row.tMs / 13_000) }),
    };
  });
  const deltas = replayRows(rows, OVAL_LINES).shown.flatMap(({ lap, deltaMs }) => (lap > 1 ? deltaMs : []));
  // Every lap is the same, and the 8 m that drift can put between two laps' lines is 0.4 s.
  expect(deltas.length).toBeGreaterThan(2000);
  expect(worstOf(deltas)).toBeLessThan(400);
});

test('nor does it once drift has put the car nearer to that leg than to its own', () => {
  // From the end of the first and fastest lap, the position slides 8 m north.
  const rows = ovalDrive([40, 41, 41, 41], { radiusM: 6 }).map((row) => {
    const { x, y } = FIELD.toPoint(row);
    return { ...row, ...FIELD.toLatLon({ x, y: y + Math.min(8, Math.max(0, row.tMs - 45_000) / 5000) }) };
  });
  const deltas = replayRows(rows, OVAL_LINES).shown.flatMap(({ lap, deltaMs }) => (lap === 4 ? deltaMs : []));
  // The second is lost evenly, over 410 fixes.
  expect(deltas).toHaveLength(410);
  expect(worstOf(deltas.map((deltaMs, fix) => deltaMs - (1000 * fix) / 410))).toBeLessThan(400);
});

test('there is no delta without a reference, without a 3D fix, or away from the reference', () => {
  const detour = [[100, 0, 32], [150, -150, 32], [190, 0, 32], ...ovalLap(40)];
  const rows = ovalDrive([40, 40, detour]).map((row) => ({ ...row, quality: row.tMs === 60_000 ? 1 : 2 }));
  const deltaAt = (seconds) => replayRows(rows, OVAL_LINES).shown[10 * seconds].deltaMs;
  expect([20, 60, 91].map(deltaAt)).toEqual([NaN, NaN, NaN]);
  expect(deltaAt(61)).toBeCloseTo(0, -2);
  // The detour is 223 m longer.
  expect(deltaAt(115)).toBeCloseTo(7060, -2.5);
});

test('700 laps through midnight are all counted, and the last has a delta', () => {
  const rows = ovalDrive(Array(700).fill(30), { hz: 2 }).map((row) => ({
    ...row,
    utcMs: Date.UTC(2027, 0, 1, 21) + row.tMs,
  }));
  const long = replayRows(rows, OVAL_LINES);
  expect(long.laps.filter(({ timeMs, tags }) => timeMs === 30_000 && tags.length === 0)).toHaveLength(700);
  expect(long.shown.findLast(({ lap }) => lap === 700).deltaMs).toBeCloseTo(0, -2);
});

/** The third lap begins 83 s in, and comes to the end of its first 100 m three seconds later. */
function deltasAfter(leg) {
  const { shown } = replayRows(ovalDrive([40, 40, [leg, ...ovalLap(40)], 40]), OVAL_LINES);
  return (seconds) => shown[10 * seconds].deltaMs;
}

test('a parked car has no delta, nor has the rest of its lap', () => {
  const deltaAt = deltasAfter([100, 0, 32.5, 30]);
  expect([90, 110, 130, 150].map(deltaAt)).toEqual([NaN, NaN, NaN, NaN]);
  expect(deltaAt(160)).toBeCloseTo(0, -2);
});

test('after a spin, the delta comes back with what it cost', () => {
  const deltaAt = deltasAfter([100, 0, 32.5, 6]);
  expect(deltaAt(91)).toBe(NaN);
  expect(deltaAt(110)).toBeCloseTo(6000, -2.5);
});

test('a car that crawls has no delta once it is a lap behind', () => {
  const deltaAt = deltasAfter([100, 0, 2]);
  expect(deltaAt(103)).toBeCloseTo(18_700, -3);
  expect(deltaAt(130)).toBe(NaN);
});
