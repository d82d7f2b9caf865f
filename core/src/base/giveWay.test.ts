import { expect, test } from 'vitest';
import { Cancelled } from './errors.ts';
import { giveWay, inSteps, stageOf } from './giveWay.ts';

/** Its time passes only as work is done, and it has no timers, like a phone in the background. */
function slowPhone() {
  let nowMs = 0;
  const turnsMs = [0];
  const clock = { monotonicMs: () => nowMs, inNextTurn: setImmediate };

  function* work(stepCount, onStep) {
    for (let step = 0; step < stepCount; step++) {
      nowMs += 4;
      turnsMs[turnsMs.length - 1] += 4;
      onStep?.(step);
      yield;
    }
  }

  async function longestTurnMs(job) {
    let isOver = false;
    const ending = job.finally(() => (isOver = true));
    for (; !isOver; turnsMs.push(0)) await new Promise(setImmediate);
    await ending;
    return Math.max(...turnsMs);
  }
  return { clock, work, longestTurnMs };
}

test('ten jobs at once hold up the dash no longer than one, and none waits for another to finish', async () => {
  const { clock, work, longestTurnMs } = slowPhone();
  const order = [];
  const jobs = Array.from({ length: 10 }, (_, job) =>
    inSteps(
      work(20, () => order.push(job)),
      { clock },
    ),
  );
  expect(await longestTurnMs(Promise.all(jobs))).toBe(12);
  expect(order).toHaveLength(200);
  expect(new Set(order.slice(0, 40)).size).toBe(10);
});

test('Cancel stops a job before its next step', async () => {
  const { clock, work } = slowPhone();
  const [cancel, done] = [new AbortController(), []];
  const steps = work(100, (step) => done.push(step) === 5 && cancel.abort());
  await expect(inSteps(steps, { clock, signal: cancel.signal })).rejects.toThrow(Cancelled);
  expect(done).toHaveLength(5);
});

test("a stage's progress fills its own part of the bar", async () => {
  const shown = [];
  const stage = stageOf({ clock: slowPhone().clock, onProgress: (fraction) => shown.push(fraction) }, 0.5, 0.75);
  for (const fraction of [0, undefined, 0.5, 1]) await giveWay(stage, fraction);
  expect(shown).toEqual([0.5, 0.625, 0.75]);
});
