import { array, assert, integer, property, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { PARTS } from './pace.ts';
import { createTurns } from './turns.ts';

const REFRESH_MS = 1000 / 60;

/** A device on which drawing each part takes the given time, and a frame that overruns waits for the next refresh. */
function device() {
  const turns = createTurns();
  let [nowMs, busyMs, costs, drawn] = [5000, 0, {}, {}];
  for (const part of PARTS) {
    turns.onTurn(part, () => {
      busyMs += costs[part] ?? 0;
      drawn[part].push(nowMs);
    });
  }
  /** Gives the times at which each part was drawn. */
  function run(seconds, costsMs = {}, restMs = 0) {
    [costs, drawn] = [costsMs, Object.fromEntries([...PARTS, 'frames'].map((part) => [part, []]))];
    for (const untilMs = nowMs + 1000 * seconds - 1; nowMs < untilMs;) {
      busyMs = costs.frame ?? 1;
      drawn.frames.push(nowMs);
      turns.take(nowMs, restMs);
      nowMs += Math.ceil(busyMs / REFRESH_MS) * REFRESH_MS;
    }
    return drawn;
  }
  return { turns, run };
}

const gapsOf = (times) => times.slice(1).map((atMs, index) => atMs - times[index]);
const SWAMPED = { frame: 10, needles: 70, digits: 20, bars: 20 };

test('a device that keeps up draws all that moves on every frame, and digits ten times a second', () => {
  const { frames, lights, needles, bars, digits } = device().run(10, { needles: 5, digits: 5, bars: 5 });
  expect(frames).toHaveLength(600);
  expect([lights, needles, bars]).toEqual([frames, frames, frames]);
  expect(digits.length / 10).toBeCloseTo(10, 0);
});

test('one long frame, or an hour in the background, sheds nothing', () => {
  const { run } = device();
  for (const frame of [90, 700, 3_600_000]) {
    run(1);
    run(0.01, { frame });
    const { frames, bars } = run(2);
    expect(bars).toEqual(frames);
  }
});

test('bars give way first, and no more is shed than it takes', () => {
  const { run } = device();
  const costs = { needles: 8, bars: 10 };
  run(1, costs);
  const { frames, needles, digits, bars } = run(10, costs);
  expect(needles).toEqual(frames);
  expect(frames.length).toBeGreaterThanOrEqual(500);
  expect(digits.length / 10).toBeCloseTo(10, 0);
  expect(bars.length / 10).toBeCloseTo(10, 0);
});

test('a phone held to 30 frames a second still moves its needles on each', () => {
  const { frames, needles } = device().run(20, { frame: 30 });
  expect(needles).toEqual(frames);
});

test('on a swamped device the lights get over twice the frames, and every value still changes five times a second', () => {
  const { run } = device();
  run(3, SWAMPED);
  const drawn = run(20, SWAMPED);
  expect(drawn.lights).toEqual(drawn.frames);
  // Drawing needles and bars on every frame would take 100 ms.
  expect(drawn.frames.length / 20).toBeGreaterThan(2 * 10);
  for (const part of PARTS) expect(drawn[part].length / 20).toBeGreaterThanOrEqual(5);
});

test('however frames fall, nothing is passed over once it is 200 ms old', async () => {
  await assert(
    property(array(tuple(integer({ min: 1, max: 150 }), integer({ min: 1, max: 200 }))), (spells) => {
      const turns = createTurns();
      const drawnMs = {};
      let [nowMs, oldestMs] = [0, 0];
      for (const part of PARTS) turns.onTurn(part, () => (drawnMs[part] = nowMs));
      for (const frameMs of spells.flatMap(([ms, frames]) => Array(frames).fill(ms))) {
        turns.take((nowMs += frameMs));
        oldestMs = Math.max(oldestMs, ...PARTS.map((part) => nowMs - drawnMs[part]));
      }
      expect(oldestMs).toBeLessThan(200);
    }),
  );
});

test('once a tablet has cooled, everything is back within 12 s', () => {
  const { run } = device();
  run(600, { frame: 90 });
  run(12);
  const { frames, needles, bars } = run(1);
  expect([needles, bars]).toEqual([frames, frames]);
});

test('a device that copes only with less tries more ever less often, but does not give up', () => {
  const { run } = device();
  const justShort = { digits: 10, bars: 10 };
  run(60, justShort);
  const late = gapsOf(run(120, justShort).frames).filter((gapMs) => gapMs > 20);
  // With nothing shed, ten frames a second would be late.
  expect(late.length).toBeLessThan(30);
  run(33);
  const { frames, bars } = run(1);
  expect(bars).toEqual(frames);
});

test('a rest between drawings is not taken for lateness', () => {
  const { run } = device();
  expect(run(10, {}, 95).lights).toHaveLength(100);
  const { frames, bars } = run(0.5);
  expect(bars).toEqual(frames);
});

test('gauges are resized at once, or two at a time while frames run late', () => {
  const { turns, run } = device();
  const resized = [];
  const ask = (name) => turns.askToResize(() => resized.push(name));
  ask('at once');
  expect(resized.splice(0)).toEqual(['at once']);

  run(3, SWAMPED);
  const [, withdraw] = ['revs', 'gone', 'oil', 'fuel'].map(ask);
  withdraw();
  expect(resized).toEqual([]);
  const batches = [];
  turns.onTurn('digits', () => batches.push(resized.splice(0)));
  run(1, SWAMPED);
  expect(batches.slice(0, 3)).toEqual([['revs', 'oil'], ['fuel'], []]);
});
