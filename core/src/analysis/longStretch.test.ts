import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { channel } from '../../../test/support/testCar.ts';
import { freshStorage } from '../logs/testing/logs.ts';
import { readOutlines, readOverlays, withDetail } from './comparison.ts';
import { partAtCursor, partInView } from './longStretch.ts';
import { extentOf, valueAt } from './series.ts';
import { histogramOf } from './spread.ts';
import { readFigures, summarised } from './statistics.ts';
import { wholeOf } from './stretch.ts';

const HOUR_MS = 3_600_000;
const START_MS = 5000;
const [SPIKE_MS, GAP] = [7_654_320, { from: 2 * HOUR_MS - 4000, to: 2 * HOUR_MS + 6000 }];
const CHANNELS = [channel('RPM', '', 0, { rateHz: 50 }), channel('Half', '', 0, { rateHz: 50 })];

/** 3,000 rpm but for the last tenth of each 200 ms, with one over-rev. */
const rpmAt = (ms) => (ms === SPIKE_MS ? 9000 : ms % 200 === 180 ? 6000 : 3000);

let reader, whole, mostAtOnce;

beforeAll(async () => {
  const { sessions } = await freshStorage();
  const { id } = await sessions.create({ source: 'imported', status: 'complete', startMs: START_MS, startedUtcMs: 0 });
  const elapsed = Float64Array.from(range(0, 5 * HOUR_MS + 1, 20)).filter((ms) => ms <= GAP.from || ms >= GAP.to);
  const columns = [elapsed.map(rpmAt), elapsed.map((ms) => rpmAt(ms) / 2)];
  await sessions.append(id, { channels: CHANNELS, tMs: elapsed.map((ms) => START_MS + ms), columns });
  whole = wholeOf(await sessions.get(id));
  async function traces(...asked) {
    const read = await sessions.traces(...asked);
    mostAtOnce = Math.max(mostAtOnce, read[0].tMs.length);
    return read;
  }
  reader = { ...sessions, traces };
});

const seriesIn = (overlays) => overlays.map(({ signals }) => signals[0]);

test('five hours are drawn from a fraction of their samples, with the one spike and the gap', async () => {
  mostAtOnce = 0;
  const [rpm] = seriesIn(await readOutlines(reader, whole, CHANNELS));
  expect(Math.max(mostAtOnce, rpm.x.length)).toBeLessThan(150_000);
  expect([extentOf(rpm.y), valueAt(rpm, SPIKE_MS)]).toEqual([{ from: 3000, to: 9000 }, 9000]);
  expect([GAP.from, GAP.from + 100, GAP.to].map((ms) => valueAt(rpm, ms))).toEqual([3000, NaN, 3000]);
  expect(rpm.y.filter(Number.isNaN)).toHaveLength(1);
});

test('zoomed in, and at the cursor, every sample is there', async () => {
  const window = { from: HOUR_MS / whole.timeMs, to: (HOUR_MS + 20_000) / whole.timeMs };
  const inView = range(HOUR_MS, HOUR_MS + 20_000, 20);
  const outline = await readOutlines(reader, whole, CHANNELS);
  expect(partInView(whole, { from: 0.2, to: 0.5 })).toBeUndefined();
  for (const part of [partInView(whole, window), partAtCursor(HOUR_MS)]) {
    const [rpm] = seriesIn(withDetail(outline, await readOutlines(reader, whole, CHANNELS, { part })));
    expect([...inView, SPIKE_MS].map((ms) => valueAt(rpm, ms))).toEqual([...inView, SPIKE_MS].map(rpmAt));
  }
});

test('its histogram has the true shares, and its scatter only true pairs', async () => {
  const [rpm, half] = seriesIn(await readOverlays(reader, [whole], CHANNELS));
  expect(rpm.x.length).toBeLessThan(150_000);
  expect(histogramOf([rpm], 1).shares[0][0]).toBeCloseTo(0.9, 2);
  expect([half.x, half.y.map((value) => 2 * value)]).toEqual([rpm.x, rpm.y]);
  expect(valueAt(rpm, GAP.from + 5000)).toBeNaN();
});

test('its health is exact, and is never held whole either', async () => {
  mostAtOnce = 0;
  const span = { fromMs: whole.startMs, toMs: whole.endMs };
  const [figures] = await readFigures(reader, whole.sessionId, span, [{ name: 'RPM' }]);
  expect(summarised(figures)).toEqual({ min: 3000, mean: expect.closeTo(3300, 1), max: 9000 });
  expect(mostAtOnce).toBeLessThan(150_000);
});

test('a read that is no longer wanted stops', async () => {
  await expect(readOutlines(reader, whole, CHANNELS, { signal: AbortSignal.abort() })).rejects.toThrow('Cancelled');
});
