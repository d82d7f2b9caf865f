import { range, sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { lapSchema } from '../timing/laps/lap.ts';
import { lineAt, OVAL_LINES, ovalDrive, replayRows, timeRows } from '../timing/testing/drives.ts';
import { timedTrackSchema } from '../tracks/timedTrack.ts';

const LAPS = 7;
const LAP_MS = 40_000;
const ROWS = ovalDrive(Array(LAPS).fill(LAP_MS / 1000), { hz: 2 });
/** The drive starts 101 m before the line, on an oval of 1,302 m. */
const CROSSINGS_MS = range(LAPS + 1).map((lap) => (101 / 1302 + lap) * LAP_MS);
const rowAfterLaps = (count) => ROWS.findIndex(({ tMs }) => tMs > CROSSINGS_MS[count]);
const HALF_OVAL = { ...OVAL_LINES, finish: lineAt(0, 160, 270) };

const FAULTS = {
  lost: (rows) => rows.map((row) => ({ ...row, isLost: true })),
  noFix: (rows) => rows.map((row) => ({ ...row, lat: 0, lon: 0 })),
  frozen: (rows) => rows.map(({ tMs }) => ({ ...rows[0], tMs })),
  leap: (rows, size) => rows.map((row) => ({ ...row, lon: row.lon + Math.sign(size || 1) * 0.002 + size / 100 })),
  nonsense: (rows, size) => rows.map((row) => ({ ...row, lat: 200 * size, mps: 1 / size, utcMs: size })),
};

/** They begin by the end of the fourth lap and last 30 s at most, so the last lap is always seen whole. */
const faults = fc.array(
  fc.record({
    kind: fc.constantFrom(...Object.keys(FAULTS)),
    at: fc.integer({ min: 0, max: rowAfterLaps(4) }),
    count: fc.integer({ min: 1, max: 60 }),
    size: fc.double({ min: -1, max: 1, noNaN: true }),
  }),
  { maxLength: 4 },
);

function spoiled(list) {
  const rows = [...ROWS];
  // A frozen receiver repeats what it last gave, so that fault comes after the others.
  for (const { kind, at, count, size } of sortBy(list, [(fault) => fault.kind === 'frozen', 'at']))
    rows.splice(at, count, ...FAULTS[kind](rows.slice(at, at + count), size));
  return rows.filter(({ isLost }) => !isLost);
}

/** When each lap began that no fault came near. A receiver is distrusted for some seconds after a leap. */
function soundLapsMs(rows) {
  const kept = new Set(rows);
  const spoiledMs = ROWS.filter((row) => !kept.has(row)).map(({ tMs }) => tMs);
  const isSound = (startMs) => !spoiledMs.some((tMs) => startMs - 15_000 < tMs && tMs < startMs + LAP_MS + 1000);
  return CROSSINGS_MS.slice(0, -1).filter(isSound);
}

test('no fix, 0,0, leaps, repeats and gaps give no false lap or false best, and cost no lap that they missed', () =>
  fc.assert(
    fc.asyncProperty(faults, async (list) => {
      const rows = spoiled(list);
      const { laps } = await timeRows(rows, { lines: OVAL_LINES });
      expect(laps.length).toBeLessThanOrEqual(LAPS);
      expect(laps.filter(({ isBest }) => isBest)).toMatchObject([{ timeMs: expect.closeTo(LAP_MS, -2.3) }]);
      expect(soundLapsMs(rows)).toContain(CROSSINGS_MS[LAPS - 1]);
      for (const startMs of soundLapsMs(rows)) {
        expect(laps.find((lap) => Math.abs(lap.startMs - startMs) < 10)?.timeMs).toBeCloseTo(LAP_MS, -1);
      }
    }),
  ));

/** Two break the path just where it first comes round onto itself. The last makes a loop that is never lapped. */
// prettier-ignore
const WHILE_LEARNING = [
  [['frozen', 75, 14], ['leap', 132, 60]],
  [['lost', 31, 57], ['nonsense', 77, 40], ['lost', 132, 28], ['lost', 193, 8]],
  [['nonsense', 68, 35], ['lost', 98, 3], ['nonsense', 103, 59]],
];

test.for([
  ['laps from a given line', OVAL_LINES, LAP_MS],
  ['runs to a given finish', HALF_OVAL, LAP_MS / 2],
  ['laps of a track that it has learned', undefined, LAP_MS],
])('once the GPS recovers, the dash times %s again', ([, lines, timeMs]) =>
  fc.assert(
    fc.property(faults, (list) => {
      expect(replayRows(spoiled(list), lines).laps.at(-1)).toMatchObject({
        endMs: expect.toSatisfy((endMs) => endMs > CROSSINGS_MS[LAPS - 1]),
        timeMs: expect.closeTo(timeMs, -1),
      });
    }),
    { examples: WHILE_LEARNING.map((list) => [list.map(([kind, at, count]) => ({ kind, at, count, size: 1e-30 }))]) },
  ),
);

test('whatever the GPS does, what is timed live can be stored', () =>
  fc.assert(
    fc.property(faults, fc.constantFrom(undefined, OVAL_LINES, HALF_OVAL), (list, lines) => {
      const { laps, timedTrack } = replayRows(spoiled(list), lines);
      expect(timedTrackSchema.nullable().safeParse(timedTrack).error).toBeUndefined();
      fc.pre(laps.length > 0);
      expect(lapSchema.array().parse(laps)).toEqual(laps);
    }),
    { maxSkipsPerRun: 0.02 },
  ));
