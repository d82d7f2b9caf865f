import { sortBy } from 'es-toolkit';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { lapSchema } from './laps/lap.ts';
import { timedTrackSchema } from './stored.ts';
import { lineAt, OVAL_LINES, ovalDrive, replayRows, timeRows } from './testing/drives.ts';

const ROWS = ovalDrive([40, 40, 40, 40], { hz: 2 });

const FAULTS = {
  lost: () => [],
  noFix: (rows) => rows.map((row) => ({ ...row, lat: 0, lon: 0 })),
  frozen: (rows) => rows.map(({ tMs }) => ({ ...rows[0], tMs })),
  leap: (rows, size) => rows.map((row) => ({ ...row, lon: row.lon + Math.sign(size || 1) * 0.002 + size / 100 })),
  nonsense: (rows, size) => rows.map((row) => ({ ...row, lat: 200 * size, mps: 1 / size, utcMs: size })),
};

const faults = fc.array(
  fc.record({
    kind: fc.constantFrom(...Object.keys(FAULTS)),
    at: fc.nat(ROWS.length),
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
  return rows;
}

test('no fix, 0,0, leaps, repeats and gaps never give a false lap or a false best', () =>
  fc.assert(
    fc.asyncProperty(faults, async (list) => {
      const { laps } = await timeRows(spoiled(list), { lines: OVAL_LINES });
      expect(laps.length).toBeLessThanOrEqual(4);
      expect(laps.filter(({ isBest, timeMs }) => isBest && timeMs < 39_900)).toEqual([]);
    }),
  ));

test('whatever the GPS does, what is timed live can be stored', () => {
  const lines = fc.constantFrom(undefined, OVAL_LINES, { ...OVAL_LINES, finish: lineAt(0, 160, 270) });
  return fc.assert(
    fc.property(faults, lines, (list, given) => {
      const { laps, timedTrack } = replayRows(spoiled(list), given).engine;
      expect(lapSchema.array().parse(laps)).toHaveLength(laps.length);
      expect(timedTrackSchema.nullable().safeParse(timedTrack).error).toBeUndefined();
    }),
  );
});
