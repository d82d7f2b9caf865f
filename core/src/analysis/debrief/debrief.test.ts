import { sumBy } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasReferenceData, referencePath } from '../../../../test/support/referenceData.ts';
import { UNIT_SYSTEMS } from '../../channels/display.ts';
import { lineAt, simulated } from '../../timing/testing/drives.ts';
import { deltaOf, elapsedAt } from '../alignment.ts';
import { compareLaps } from '../comparison.ts';
import { seriesOf, valueAt } from '../series.ts';
import { opened } from '../testing/opened.ts';
import { ovalLog } from '../testing/ovalLog.ts';
import { costliestOf } from './debrief.ts';
import { describeFinding } from './reasons.ts';

const wordsOf = ({ finding }, system = 'metric') => describeFinding(finding, UNIT_SYSTEMS[system]);

async function lapAgainstUsual(styles, options) {
  const { laps, debrief, compare } = await opened(ovalLog([[], styles], options));
  return { ...(await debrief(laps[1], laps[0])), comparison: await compare(laps[1], laps[0]) };
}

describe('where the time went', () => {
  // 20 m more at 20 m/s, in place of 40, takes half a second.
  test('half a second added in one corner raises the delta there only, and ranks that corner first', async () => {
    const debrief = await lapAgainstUsual([{}, { brakesEarlyM: 20 }]);
    const [lap, reference] = debrief.comparison.aligned;
    const deltaAt = (alongM) => valueAt(deltaOf(lap, reference), elapsedAt(lap, alongM)) / 1000;
    for (const before of [100, 380, 700, 950]) expect(deltaAt(before)).toBeCloseTo(0, 1);
    for (const after of [1070, 1250, 1500]) expect(deltaAt(after)).toBeCloseTo(0.5, 1);
    expect(costliestOf(debrief).map(({ corner, lostMs }) => [corner.name, lostMs / 1000])).toEqual([
      ['Turn B', expect.closeTo(0.5, 1)],
    ]);
  });

  test.each([
    [{ brakesEarlyM: 20 }, /^Braked (1[6-9]|2[0-4]) m earlier$/],
    [{ apexMps: 18.3 }, /^6 km\/h slower at the apex/],
    [{ powerLateM: 25 }, /^Full throttle 2[3-7] m later$/],
  ])('%o is found and put in words', async (style, words) => {
    const { losses } = await lapAgainstUsual([style]);
    expect(wordsOf(losses[0])).toMatch(words);
    expect(wordsOf(losses[1])).toBe('Too close for the GPS to call');
  });

  test('a gain is explained too, in the units chosen', async () => {
    expect(wordsOf((await lapAgainstUsual([{ apexMps: 21.8 }])).losses[0], 'imperial')).toMatch(
      /^4 mph faster at the apex/,
    );
  });

  test('braking is read from speed where the brake sensor logs only noise', async () => {
    const columns = { '"Speed"|"m/s"': ({ mps }) => mps.toFixed(2), '"Brake"|"bar"': ({ tMs }) => (tMs / 100) % 3 };
    const { losses } = await lapAgainstUsual([{ brakesEarlyM: 18 }], { columns });
    expect(wordsOf(losses[0])).toBe('Braked 18 m earlier');
  });

  test('a difference smaller than GPS error is not claimed', async () => {
    expect(costliestOf(await lapAgainstUsual([{ brakesEarlyM: 0.6 }]))).toEqual([]);
  });

  test('time that only a wandering GPS lost is not claimed', async () => {
    // Both laps are driven alike, but in the second the position slides up to 15 m east and back.
    const rows = ovalLog([[], []])
      .split('\n')
      .map((row) => row.split(','));
    const eastM = (tMs) => 15 * Math.max(0, 1 - Math.abs(tMs - 103_000) / 18_000);
    for (const row of rows.slice(1)) row[2] = (Number(row[2]) + eastM(row[0]) / 78_490).toFixed(7);
    const { laps, debrief } = await opened(rows.join('\n'));
    expect(costliestOf(await debrief(laps[1], laps[0]))).toEqual([]);
    expect(costliestOf(await debrief(laps[0], laps[1], laps))).toEqual([]);
  });

  test.skipIf(!hasReferenceData)('a detour through the pit lane hides no loss in the other corners', async () => {
    const log = readFileSync(referencePath('logs/vbo/lignano-kart-racebox.vbo'), 'utf8');
    const { laps, debrief } = await opened(log, { lines: null });
    const outLap = await debrief(laps[0], laps[3]);
    expect(laps[0].tags).toContain('out');
    expect(sumBy(costliestOf(outLap), ({ lostMs }) => lostMs) / outLap.gapMs).toBeGreaterThan(0.8);
  });

  test('a corner without GPS is given no reason', async () => {
    const isLost = (row) => Math.abs(parseInt(row) - 90_000) < 3000;
    const rows = ovalLog([[], [{ apexMps: 15 }]]).split('\n');
    const { laps, debrief } = await opened(rows.filter((row) => !isLost(row)).join('\n'));
    expect((await debrief(laps[1], laps[0])).losses.map(({ finding }) => finding.kind)).toEqual(['unseen', 'level']);
  });

  test('point-to-point runs are debriefed like laps', async () => {
    const lines = { startFinish: lineAt(0, 0, 90), finish: lineAt(0, 100, 270) };
    const { laps, debrief } = await opened(ovalLog([[], [{ powerLateM: 20 }]]), { lines });
    const { losses } = await debrief(laps[1], laps[0]);
    expect(losses.map(({ lostMs }) => lostMs / 1000)).toEqual([expect.closeTo(0.5, 1)]);
    expect(wordsOf(losses[0])).toMatch(/^Full throttle/);
  });
});

describe('pedal points are those that were held', () => {
  const during = (fromM, toM, { half, alongM }) => half === 2 && fromM < alongM && alongM < toM;

  test('a dab of the brake and a stab of the throttle move neither, and nor does a gear change', async () => {
    const columns = {
      '"Speed"|"m/s"': ({ mps }) => mps.toFixed(2),
      '"Brake"|"bar"': (row) => (during(195, 205, row) ? 70 : row.brake),
      '"TPS"|"%"': (row) => (during(400, 415, row) ? 100 : during(500, 512, row) ? 0 : row.throttle),
    };
    const [{ own, other }] = (await lapAgainstUsual([], { columns })).losses;
    expect(Math.abs(own.brakeM - other.brakeM)).toBeLessThan(4);
    expect(Math.abs(own.fullThrottleM - other.fullThrottleM)).toBeLessThan(2);
  });
});

describe.skipIf(!hasReferenceData)('on real logs', () => {
  const real = (file) => opened(readFileSync(referencePath(`logs/${file}`), 'latin1'), { lines: null });
  const lossAt = ({ losses }, share) => losses.find(({ corner }) => corner.endM > share * losses.at(-1).corner.endM);

  test('the best lap at The Ridge is blamed neither for a stray of its receiver nor for another lap’s stab', async () => {
    const { laps, debrief } = await real('racecapture/rc_adj.log');
    const [HAIRPIN, LONG_LEFT] = [0.845, 0.25];
    for (const found of [await debrief(laps[32], laps[30], laps), await debrief(laps[32], laps[30])]) {
      expect(costliestOf(found)).not.toContain(lossAt(found, HAIRPIN));
    }
    const { own, other } = lossAt(await debrief(laps[32], laps[5]), LONG_LEFT);
    expect(Math.abs(own.fullThrottleM - other.fullThrottleM)).toBeLessThan(35);
  });

  test('Sonoma’s first bend, taken while slowing for the second, has its apex in its middle', async () => {
    const { laps, debrief } = await real('racecapture/sonoma.log');
    const [{ corner, own }] = (await debrief(laps[0], laps[1])).losses;
    expect((own.apexM - corner.entryM) / (corner.exitM - corner.entryM)).toBeCloseTo(0.5, 1);
    expect(own.apexMps - own.exitMps).toBeGreaterThan(3);
  });

  test('each of a kart’s costliest corners has a reason', async () => {
    const { laps, debrief } = await real('nmea/orlando-kart-25hz-raw.nmea');
    const told = (await Promise.all([0, 1, 3].map((at) => debrief(laps[at], laps[7])))).flatMap(costliestOf);
    expect(told.length).toBeGreaterThan(0);
    for (const loss of told) expect(wordsOf(loss)).toMatch(/\d/);
  });
});

describe('the best lap', () => {
  const slow = (metres) => ({ powerLateM: metres });
  const LOG = ovalLog([
    [slow(12), slow(20)],
    [{}, slow(60)],
    [slow(60), slow(8)],
    [slow(70), {}],
  ]);
  const summaryOf = ({ losses }) =>
    losses.map(({ against, lostMs }) => [against.number, Math.round(lostMs / 100) / 10]);

  test('is held against the best pass through each corner, whose laps are named', async () => {
    const { laps, debrief } = await opened(LOG);
    expect(summaryOf(await debrief(laps[0], laps[1], laps))).toEqual([
      [2, 0.3],
      [4, 0.5],
    ]);
  });

  test('with five laps or more, copies only what was done twice', async () => {
    const { laps, debrief } = await opened(
      ovalLog([[slow(20), slow(20)], ...[0, 8, 30, 40].map((m) => [slow(m), slow(60)]), [slow(70), {}]]),
    );
    expect(summaryOf(await debrief(laps[0], laps[1], laps))).toEqual([
      [3, 0.3],
      [1, 0],
    ]);
  });

  test.each([
    { tags: ['cut'] },
    { tags: ['in'] },
    { excluded: true },
    { cones: 1 },
    { driver: 'Sam', driverId: 'sam' },
  ])('takes no pass from a lap with %o', async (flaw) => {
    const { laps, debrief } = await opened(LOG);
    const among = laps.with(3, { ...laps[3], ...flaw });
    expect(summaryOf(await debrief(laps[0], laps[1], among))).toEqual([
      [2, 0.3],
      [3, 0.3],
    ]);
  });
});

describe('on simulated drives', () => {
  /** The true time into a lap, against the fraction of the centre line. */
  function truthOf(run, lap) {
    const samples = run.samples.filter((sample) => sample.lap === lap);
    const elapsedMs = samples.map(({ tMs }) => tMs - run.crossingsMs[lap]);
    return seriesOf([0, ...samples.map(({ fraction }) => fraction), 1], [0, ...elapsedMs, run.lapTimesMs[lap]]);
  }

  test.each([
    { seed: 1 },
    { seed: 2, stale: 0.12 },
    { seed: 3, layout: 'eight' },
    { seed: 4, hz: 25 },
    { seed: 5, hz: 5 },
  ])("each corner's loss is within 0.1 s of the truth, and they add up to the gap: %o", async (options) => {
    const run = simulated({ laps: 5, ...options });
    const { laps, debrief } = await opened(run.csv, run);
    const best = laps.find(({ isBest }) => isBest);
    expect(laps).toHaveLength(5);
    for (const lap of laps.filter((other) => other !== best)) {
      const { gapMs, losses } = await debrief(lap, best);
      const [own, other] = [lap, best].map(({ number }) => truthOf(run, number - 1));
      const lengthM = losses.at(-1).corner.endM;
      const trueDeltaMs = (alongM) => valueAt(own, alongM / lengthM) - valueAt(other, alongM / lengthM);
      for (const { corner, lostMs } of losses) {
        expect(Math.abs(lostMs - (trueDeltaMs(corner.endM) - trueDeltaMs(corner.startM)))).toBeLessThan(100);
      }
      expect(losses.map(({ corner }) => corner.startM)).toEqual([
        0,
        ...losses.slice(0, -1).map(({ corner }) => corner.endM),
      ]);
      expect([gapMs, sumBy(losses, ({ lostMs }) => lostMs)]).toEqual(Array(2).fill(lap.timeMs - best.timeMs));
      expect(gapMs).toBeCloseTo(trueDeltaMs(lengthM), -2.3);
    }
  });

  test('corners keep their numbers and names in another session, and not on another layout', async () => {
    async function cornersOf(options, known) {
      const run = simulated({ laps: 2, ...options });
      const { reader, laps } = await opened(run.csv, run);
      return compareLaps(reader, [laps[0]], laps, known);
    }
    const { cornerMap, corners } = await cornersOf({ seed: 1 });
    const named = { ...cornerMap, bends: cornerMap.bends.with(1, { ...cornerMap.bends[1], name: 'Carousel' }) };
    const later = await cornersOf({ seed: 2, hz: 1, driftM: 3 }, [named]);
    expect(later.corners.map(({ name }) => name)).toEqual(corners.map(({ name }) => name).with(1, 'Carousel'));
    expect((await cornersOf({ layout: 'eight' }, [named])).cornerMap).not.toBe(named);
  });
});
