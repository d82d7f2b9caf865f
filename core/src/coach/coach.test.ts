import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { NOISY } from '../../../dev/src/simulate.mjs';
import { lengthOf } from '../analysis/alignment.ts';
import { opened } from '../analysis/testing/opened.ts';
import { ovalLog } from '../analysis/testing/ovalLog.ts';
import { UNIT_SYSTEMS } from '../channels/display.ts';
import { sessionOutings } from '../outings/outing.ts';
import { sessionStops } from '../race/stops/stop.ts';
import { simulated } from '../timing/testing/drives.ts';
import { followUp } from './followUp.ts';
import { modelChoice } from './model.ts';
import { readPractices } from './practice.ts';
import { chanceOfT } from './statistics.ts';
import { MEASURES, sortedBy } from './table.ts';
import { coached, coachLast } from './testing/coached.ts';
import { IDENTICAL_LAPS, withHabit } from './testing/habits.ts';
import { describeAction, whyNoTips } from './wording.ts';

const EARLY = [{}, { brakesEarlyM: 20 }];

async function coachedDrive(options) {
  const run = simulated({ laps: 10, ...options });
  return coached(run.csv, run);
}

const holds = ({ study }, { span }, fraction) =>
  span.from < fraction * lengthOf(study.reference) && fraction * lengthOf(study.reference) < span.to;

describe('a habit', () => {
  // 20 m more at 20 m/s, in place of 40, takes half a second.
  test.each([
    [{ brakesEarlyM: 20 }, 'brake about 20 m later. You did on laps 4 and 6, and gained 0.5 s.'],
    [{ powerLateM: 20 }, 'get to full throttle about 20 m sooner. You did on laps 4 and 6, and gained 0.5 s.'],
    [{ apexMps: 19 }, 'carry about 4 km/h more through the apex. You did on laps 4 and 6, and gained 0.6 s.'],
  ])('of %o is told as one action, with its evidence', async (style, words) => {
    expect((await coached(ovalLog(withHabit([{}, style])))).advice).toEqual([`Turn B: ${words}`]);
  });

  test('of lifting on the way out is told as that, and not as a late throttle', async () => {
    // The car is back on the power for 2.5 s, and then off it for 50 m.
    const lifts = ({ half, alongM }) => half % 2 === 1 && ![7, 11].includes(half) && alongM > 385 && alongM < 485;
    const columns = {
      '"Speed"|"m/s"': ({ mps }) => mps.toFixed(2),
      '"TPS"|"%"': (row) => (lifts(row) && row.alongM > 435 ? 20 : row.alongM > 385 ? 100 : row.throttle),
    };
    const { advice } = await coached(ovalLog(withHabit([{}, { powerLateM: 28 }]), { columns }));
    expect(advice).toEqual([expect.stringMatching(/^Turn B: hold full throttle .* lift of about 50 m\./)]);
  });

  test('of lifting names no lap as its model that only lifted for less', async () => {
    // Laps 4 and 6 do not lift, lap 2 lifts for 45 m, and the rest for 110 m.
    const liftM = (half) => (half % 2 === 0 || [7, 11].includes(half) ? 0 : half === 3 ? 45 : 110);
    const columns = {
      '"Speed"|"m/s"': ({ mps }) => mps.toFixed(2),
      '"TPS"|"%"': ({ half, alongM, throttle }) =>
        alongM <= 385 ? throttle : alongM > 435 && alongM < 435 + liftM(half) ? 20 : 100,
    };
    const { advice } = await coached(ovalLog(withHabit([{}, { powerLateM: 28 }], 8, [2, 4, 6]), { columns }));
    expect(advice).toEqual([expect.stringMatching(/hold full throttle .* You did on laps 4 and 6,/)]);
  });

  test('in each corner gives the costlier first, and one potential', async () => {
    const { tips, potentialMs } = await coached(ovalLog(withHabit([{ brakesEarlyM: 12 }, { powerLateM: 28 }])));
    expect(tips.map(({ corner }) => corner.name)).toEqual(['Turn B', 'Turn A']);
    expect(potentialMs / 1000).toBeCloseTo(0.3 + 0.7, 1);
    expect(describeAction(tips[0], UNIT_SYSTEMS.imperial)).toMatch(/about 9[05] ft sooner/);
  });

  test('is not one slip, one lucky pass, or traffic', async () => {
    const once = await coached(ovalLog(withHabit(EARLY, 8, [1, 2, 3, 5, 6, 7, 8])));
    expect(whyNoTips(once)).toBe('These 8 laps show no habit that surely costs time.');
    const lucky = await coached(ovalLog(withHabit(EARLY, 8, [4])));
    const heldUp = await coached(ovalLog(withHabit([{ apexMps: 15 }], 10, [1, 2, 4, 5, 7, 8, 10])));
    expect([once, lucky, heldUp].map(({ tips, potentialMs }) => [tips, potentialMs])).toEqual(Array(3).fill([[], 0]));
  });

  test('is not what was done under a flag', async () => {
    const { storage, session, laps, tips } = await coached(ovalLog(withHabit(EARLY, 7, [1, 2, 3])));
    const spell = { startMs: laps[3].halfwayMs, endMs: laps[6].halfwayMs, stationaryMs: 0 };
    await storage.documents.of(sessionStops, session.id).put({ id: 'slow', lapNumber: 4, confirmed: false, ...spell });
    const flagged = await coachLast(storage, session.id);
    expect([tips.length, flagged.tips.length]).toEqual([1, 0]);
    expect(whyNoTips(flagged)).toBe('It takes 2 more clean laps to tell a habit from chance.');
  });

  test('is not tyres that warm up', async () => {
    expect((await coachedDrive({ ...IDENTICAL_LAPS, coldTyres: 0.25, seed: 61 })).advice).toEqual([]);
  });

  test('is not held against a fast entry that ruins the next bend', async () => {
    const slowIn = { fraction: 0.104, slowerBy: 0.08, laps: range(7) };
    const ruined = { fraction: 0.151, slowerBy: 0.08, laps: [7, 8, 9] };
    expect((await coachedDrive({ ...IDENTICAL_LAPS, habits: [slowIn] })).tips).toHaveLength(1);
    expect((await coachedDrive({ ...IDENTICAL_LAPS, habits: [slowIn, ruined] })).advice).toEqual([]);
  });

  test('of such an entry is told to give it up', async () => {
    const habits = [
      { fraction: 0.104, slowerBy: 0.07, laps: [2, 5, 8] },
      { fraction: 0.151, slowerBy: 0.16, laps: [0, 1, 3, 4, 6, 7, 9] },
    ];
    expect((await coachedDrive({ ...IDENTICAL_LAPS, habits })).advice).toEqual([
      expect.stringMatching(/^Turn A: give up about \d km\/h at the apex, .* laps 3, 6 and 9/),
    ]);
  });

  test('in five corners gives three tips', async () => {
    const habits = [0.104, 0.304, 0.522, 0.709, 0.88].map((fraction, at) => ({
      fraction,
      slowerBy: 0.08,
      laps: range(7).map((lap) => (lap + 2 * at) % 10),
    }));
    expect((await coachedDrive({ ...IDENTICAL_LAPS, habits })).tips).toHaveLength(3);
  });
});

describe.each([
  ['good', {}],
  ['poor', NOISY],
  ['straying', { excursions: 3 }],
])('with a %s receiver', (_name, receiver) => {
  test('identical laps get no tip, and their best no reason', async () => {
    const { advice, laps, debrief } = await coachedDrive({ ...receiver, ...IDENTICAL_LAPS, seed: 62, laps: 15 });
    const best = laps.find(({ isBest }) => isBest);
    const { losses } = await debrief(best, best, laps);
    expect([advice, losses.filter(({ finding }) => finding.kind === 'measured')]).toEqual([[], []]);
  });

  test('a habit of a third of a second on 7 laps of 10 is the one tip', async () => {
    const habits = [{ fraction: 0.359, slowerBy: 0.08, laps: [0, 1, 3, 4, 6, 8, 9] }];
    const coaching = await coachedDrive({ ...receiver, ...IDENTICAL_LAPS, pace: 0.01, seed: 63, habits });
    expect(coaching.tips.map((tip) => holds(coaching, tip, 0.359))).toEqual([true]);
    expect([3, 6, 8]).toEqual(expect.arrayContaining(coaching.tips[0].modelLaps.map(({ number }) => number)));
    expect(Math.abs(coaching.potentialMs - 340)).toBeLessThan(120);
  });
});

describe('against a model', () => {
  async function against(takes, log = ovalLog([[], [], []])) {
    const theirs = await opened(log);
    const { storage, session, tips } = await coached(ovalLog(withHabit(EARLY, 4, [])), theirs);
    expect(tips).toEqual([]);
    const choice = { sessionId: theirs.session.id, atMs: theirs.laps[1].halfwayMs, takes };
    await storage.entries.of(modelChoice, session.id).put(choice);
    return coachLast(storage, session.id);
  }

  test.each([
    ['lap', /^Turn B: brake about 20 m later\. Lap 2 \(.+\) did, and gained 0\.5 s\.$/],
    ['driver', /^Turn B: brake about 20 m later\. The driver \(.+\) did on laps 1, 2 and 3, and gained 0\.5 s\.$/],
  ])('a %s of another session shows what this driver never did, and that session is named', async (takes, words) => {
    expect((await against(takes)).advice).toEqual([expect.stringMatching(words)]);
  });

  test('another layout is refused', async () => {
    await expect(against('lap', ovalLog([[], []], { radiusM: 90 }))).rejects.toThrow('different layouts');
  });
});

describe('after the next outing', () => {
  async function twoOutings(next) {
    const { storage, session, laps } = await opened(ovalLog([...withHabit(EARLY), ...next]));
    const shelf = storage.documents.of(sessionOutings, session.id);
    const [whole] = await shelf.all();
    await shelf.put({ ...whole, endMs: laps[7].endMs }, { ...whole, number: 2, startMs: laps[8].startMs });
    return { storage, practices: await readPractices(storage.documents, session.id) };
  }

  // Six laps of eight lost half a second.
  test.each([
    [withHabit([], 4), { kind: 'worked', gainMs: expect.closeTo(375, -2) }],
    [withHabit(EARLY, 5, [1, 3]), { kind: 'noChange' }],
    [withHabit([{}, { powerLateM: 20 }], 4, []), { kind: 'noGain' }],
    [[[]], { kind: 'tooFewPasses' }],
  ])('each tip gets its verdict: %#', async (next, verdict) => {
    const { storage, practices } = await twoOutings(next);
    expect(await followUp(storage, practices[0])).toBeNull();
    expect((await followUp(storage, practices[1])).verdicts).toMatchObject([
      { tip: { action: 'brakeLater' }, ...verdict },
    ]);
  });

  test('a short one is coached with the one before, and a long one by itself', async () => {
    const lapsCoached = async (count) => (await twoOutings(withHabit([], count))).practices[1].laps.length;
    expect([await lapsCoached(4), await lapsCoached(5)]).toEqual([12, 5]);
  });
});

test('the table measures each pass from the apex, and sorts what is missing last', async () => {
  const { own, study } = await coached(ovalLog([[], EARLY, [{}, { apexMps: 18, powerLateM: 30 }]]));
  const rows = own.map(({ passes }) => MEASURES.map(({ of }) => of(passes[1], study.corners[1])));
  // Half of the bend is 79 m, and braking from 40 m/s to 20 takes 75 m, or to 18, 80 m.
  const near = (...values) => values.map((value) => expect.toSatisfy((ours) => Math.abs(ours / value - 1) < 0.04));
  expect(rows.map((row) => row.slice(1, 4))).toEqual([near(154, 20, 79), near(174, 20, 79), near(159, 18, 109)]);
  expect(rows[1][0] - rows[0][0]).toBeCloseTo(0.5, 1);
  const sorted = (order) => sortedBy([[2], [NaN], [-1], [5]], ([value]) => value, order).flat();
  expect([sorted('asc'), sorted('desc')]).toEqual([
    [-1, 2, 5, NaN],
    [5, 2, -1, NaN],
  ]);
});

test.each([
  [6.314, 1, 0.05],
  [4.303, 2, 0.025],
  [4.032, 5, 0.005],
  [2.896, 8, 0.01],
  [3.385, 30, 0.001],
  [-1.812, 10, 0.95],
])("Student's t of %d with %d degrees of freedom has the tables' chance", (t, degrees, chance) => {
  expect(chanceOfT(t, degrees) / chance).toBeCloseTo(1, 2);
});
