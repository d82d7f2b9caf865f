import { describe, expect, test } from 'vitest';
import { bareTrack } from '../../tracks/track.ts';
import { createFixCleaner } from '../fixes/fixCleaner.ts';
import { driveThrough, FIELD, lineAt, OVAL_LINES, ovalLap } from '../testing/drives.ts';
import { createCircuitTimer } from './circuitTimer.ts';

// Every drive here is at 20 m/s, so a metre takes 50 ms.
const MPS = 20;
const LAP = ovalLap(1);
const BACKWARDS = LAP.map(([x, y]) => [-x, y]);
const LAP_M = 1302.425;
const OVAL = {
  ...bareTrack('line', { ...OVAL_LINES, sectors: [lineAt(130, 0, 90), lineAt(-50, 160, 270)] }),
  outline: [[0, 0], ...LAP].map(([x, y]) => FIELD.toLatLon({ x, y })),
  lengthM: LAP_M,
};
const SECTORS_M = [130, LAP_M / 2 + 50 - 130, LAP_M / 2 - 50];

const timesFor = (distancesM) => distancesM.map((metres) => expect.closeTo((1000 * metres) / MPS, -1));

function timed(path, { hz = 10, isHeard = () => true, track = OVAL } = {}) {
  const laps = [];
  const timer = createCircuitTimer(track, { onLap: ({ lap }) => (laps[lap.number - 1] = lap) });
  const clean = createFixCleaner();
  const waypoints = path.map(([x, y]) => [x, y, MPS]);
  for (const row of driveThrough(waypoints, { hz }).filter(isHeard)) {
    const fix = clean({ ...row, speedMps: row.mps, gpsMs: NaN });
    if (fix) timer.take(fix);
  }
  return { laps, timesMs: laps.map(({ timeMs }) => timeMs), underWay: timer.underWay() };
}

// prettier-ignore
describe('sectors', () => {
  const ONE_LAP = [[-101, 0], ...LAP, [60, 0]];

  test.each([1, 10])('each is within 5 ms of the time that its length takes, at %i Hz', (hz) => {
    expect(timed(ONE_LAP, { hz }).laps).toMatchObject([{ sectorMs: timesFor(SECTORS_M) }]);
  });

  test('the other way round, they come in the other order', () => {
    expect(timed([[101, 0], ...BACKWARDS, [-60, 0]]).laps).toMatchObject([{ sectorMs: timesFor(SECTORS_M.toReversed()) }]);
  });

  test('a split that is passed 30 m wide counts where it is due', () => {
    // Each slip road adds 10 m, one on each side of the split.
    const { laps } = timed([[-101, 0], [40, 0], [80, -30], [150, -30], [190, 0], ...LAP, [60, 0]]);
    expect(laps).toMatchObject([{ sectorMs: timesFor([SECTORS_M[0] + 10, SECTORS_M[1] + 10, SECTORS_M[2]]) }]);
  });

  test('a lap whose split fell in a gap has its time, but no sectors', () => {
    const { laps } = timed(ONE_LAP, { isHeard: ({ tMs }) => tMs < 10_000 || tMs > 13_000 });
    expect(laps).toMatchObject([{ timeMs: timesFor([LAP_M])[0], sectorMs: [] }]);
  });
});

// prettier-ignore
describe('a pass 40 m wide of the line', () => {
  /** From beside the line round to 60 m before it, and on to it: 200 m. */
  const LOOP_TO_LINE = [[20, -40], [20, -20], [-60, -20], [-60, 0], [0, 0]];

  test('begins the first lap, as the car leaves the pits', () => {
    expect(timed([[-51, -40], [70, -40], [100, 0], ...LAP, [60, 0]]).timesMs).toEqual(timesFor([LAP_M + 20]));
  });

  test('does not, if the car then comes round to the line itself', () => {
    expect(timed([[-51, -40], ...LOOP_TO_LINE, ...LAP, [60, 0]]).timesMs).toEqual(timesFor([LAP_M]));
  });

  test('ends no lap until most of one has been driven', () => {
    const detour = [[50, 0], [50, -80], [-50, -80], [-50, -40], [70, -40], [100, 0]];
    expect(timed([[-51, 0], ...detour]).timesMs).toEqual([]);
    expect(timed([[-51, 0], ...detour, ...LAP, [60, 0]]).timesMs).toEqual(timesFor([LAP_M + 340]));
  });

  test('ends a lap that is due, and is overruled by a pass of the line itself soon after', () => {
    const inLap = [[-51, 0], ...LAP.slice(0, -1), [-130, 0], [-100, -40]];
    expect(timed([...inLap, [20, -40]]).timesMs).toEqual(timesFor([LAP_M + 20]));
    expect(timed([...inLap, ...LOOP_TO_LINE, ...LAP, [60, 0]]).timesMs).toEqual(timesFor([LAP_M + 220, LAP_M]));
  });
});

// prettier-ignore
describe('a car that comes back over the line', () => {
  const TURN = [[-51, 0], [41, 0], [-21, 0]];

  test('is taken to be on a lap the other way', () => {
    expect(timed(TURN).underWay.course.direction).toBe('reverse');
  });

  test('is still on its first lap if it goes on again within seconds', () => {
    const { timesMs, underWay } = timed([...TURN, [60, 0]]);
    expect([timesMs, underWay.course.direction]).toEqual([[], 'forward']);
    expect(timed([...TURN, ...LAP, [60, 0]]).timesMs).toEqual(timesFor([LAP_M + 124]));
  });
});

test('on a track of unknown length, a lap with a gap does not swallow the laps after it', () => {
  const isHeard = ({ tMs }) => tMs < 20_000 || tMs > 30_000;
  const { timesMs } = timed([[-101, 0], ...LAP, ...LAP, ...LAP, [60, 0]], {
    isHeard,
    track: bareTrack('line', OVAL_LINES),
  });
  expect(timesMs).toEqual(timesFor([LAP_M, LAP_M, LAP_M]));
});
