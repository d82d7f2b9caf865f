import { expect, test } from 'vitest';
import { importWith } from '../logs/testing/logs.ts';
import { deltaOf, lengthOf } from './alignment.ts';
import { compareLaps } from './comparison.ts';
import { readGrip } from './grip.ts';
import { valueAt } from './series.ts';

/** Each lap is a list of [seconds, metres a second], after a short run up to the line. */
async function simulated(laps, storage?) {
  const rows = [];
  [[[2, 50]], ...laps, [[2, 50]]].forEach((legs, lap) => {
    for (const [seconds, mps] of legs) {
      for (let tick = 0; tick < 50 * seconds; tick++) rows.push([rows.length / 50, lap, 3.6 * mps].join());
    }
  });
  const log = await importWith({ storage }, `Time,Lap,Speed (km/h)\n${rows.join('\n')}\n`);
  return { ...log, laps: log.laps.map((lap) => ({ ...lap, sessionId: log.session.id })) };
}

const lapWith = (...corner) => [[10, 50], corner, [10, 50]];
const QUICK = lapWith(10, 20);

test('laps without GPS line up by distance, and the delta grows where the time was lost', async () => {
  const { sessions, laps } = await simulated([lapWith(12.5, 16), QUICK]);
  const { aligned, lines, corners } = await compareLaps(sessions, laps, laps);
  expect([lines, corners]).toEqual([[], []]);
  expect(lengthOf(aligned[0])).toBeCloseTo(1200, 0);
  const delta = deltaOf(aligned[0], aligned[1]);
  const secondsAt = (elapsedS) => Math.round(valueAt(delta, 1000 * elapsedS) / 50) / 20 + 0;
  expect([9, 16.25, 25, 32.5].map(secondsAt)).toEqual([0, 1.25, 2.5, 2.5]);
  expect(await readGrip(sessions, laps[0], aligned[0].fixes)).toBeUndefined();
});

test('a lap of another length gets no delta', async () => {
  const { sessions, laps } = await simulated([lapWith(14, 20), QUICK]);
  expect((await compareLaps(sessions, laps, laps)).aligned).toEqual([]);
});

test('another session’s lap lines up only if it is slow in the same places', async () => {
  const own = await simulated([QUICK]);
  const other = await simulated(
    [
      lapWith(12.5, 16),
      [
        [10, 20],
        [20, 50],
      ],
    ],
    own,
  );
  const against = async (lap) => (await compareLaps(own.sessions, [own.laps[0], lap], own.laps)).aligned.length;
  expect([await against(other.laps[0]), await against(other.laps[1])]).toEqual([2, 0]);
});
