import { range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { channel } from '../../sources/testing/arrivals.ts';
import { CHANNELS, FIELD, valuesOf } from '../testing/drives.ts';
import { createFixReader } from './fixReader.ts';

const [LOGGER, PHONE] = [1, 4];
const WITH_SOURCE = [...CHANNELS, channel('GPSSource'), channel('GPSAccuracy', 'm')];

/** Due east at 30 m/s: 20 s from a 10 Hz logger, and then 20 s from a 1 Hz phone whose date is 400 ms out. */
function handedOver({ statedM, lastQuality = 2 } = {}) {
  const fixes = [];
  const reader = createFixReader((fix) => fixes.push(fix));
  function take(tMs, more) {
    const row = { tMs, ...FIELD.toLatLon({ x: 0.03 * tMs, y: 0 }), mps: 30, ...more };
    reader.take({ tMs, channels: WITH_SOURCE, values: Float64Array.of(...valuesOf(row), row.source, row.statedM) });
  }
  for (const tMs of range(0, 20_000, 100)) take(tMs, { source: LOGGER, quality: tMs < 19_900 ? 2 : lastQuality });
  for (const tMs of range(20_000, 40_000, 1000))
    take(tMs, { source: PHONE, statedM, utcMs: 1.7e12 + tMs + 400, quality: NaN });
  return {
    logger: fixes.filter(({ receiver }) => receiver === LOGGER),
    phone: fixes.filter(({ receiver }) => receiver === PHONE),
  };
}

const doubtsOf = (fixes) => uniq(fixes.map(({ doubtM }) => doubtM));

test("a fix is as sure as its source says, or else as its source's rate suggests", () => {
  const { logger, phone } = handedOver();
  expect([doubtsOf(logger.slice(1)), doubtsOf(phone)]).toEqual([[0.5], [2.7]]);
  expect(doubtsOf(handedOver({ statedM: 12 }).phone)).toEqual([8]);
});

test("another receiver's date is not taken for a drifting clock, nor is it held to the last one's lost fix", () => {
  const { phone } = handedOver({ lastQuality: 0 });
  expect(phone.map(({ tMs, trueMs }) => trueMs - tMs)).toEqual(Array(20).fill(0));
  expect(phone.at(-1).odometerM).toBeCloseTo(30 * 39, 3);
});
