import { range, sortBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createLags } from './lags.ts';
import { channel, jitter } from './testing/arrivals.ts';

const SPEED = channel('Speed', { units: 'm/s' });
const GPS = [channel('Latitude'), channel('Longitude'), SPEED];

/** Due north, at 30 m/s and this much more or less every 12 s. */
const driving = (swingMps) => (ms) => ({
  lat: 45 + (0.03 * ms - 2 * swingMps * Math.cos(ms / 2000)) / 111_195,
  mps: 30 + swingMps * Math.sin(ms / 2000),
});

const receiver = (rank, car, lateMs, gpsOutMs = 0) =>
  range(0, 60_000, 100).map((ms) => ({
    rank,
    atMs: ms + lateMs + (ms % 1000 && jitter(60)(ms)),
    frame: { channels: GPS, values: [car(ms).lat, 7, car(ms).mps], clockMs: ms, gpsMs: 1.8e12 + ms + gpsOutMs },
  }));

const dongle = (car, lateMs, channels = [SPEED]) =>
  range(0, 60_000, 250).map((ms) => ({
    rank: 1,
    atMs: ms + lateMs,
    frame: { channels, values: [1.08 * car(ms).mps] },
  }));

function lagsGiven(arrivals, kept = new Map()) {
  let nowMs = 0;
  const preferences = { get: ({ key }) => kept.get(key) ?? {}, set: async ({ key }, value) => kept.set(key, value) };
  const lags = createLags({ clock: { monotonicMs: () => nowMs }, faults: { in() {} }, preferences }, ['best', 'other']);
  return sortBy(arrivals.flat(), ['atMs']).flatMap(({ rank, atMs, frame }) => {
    nowMs = atMs;
    const { lagMs = 0 } = lags.take(rank, frame);
    return rank === 1 ? 10 * Math.round(lagMs / 10) + 0 : [];
  });
}

const [STEADY, LIVELY] = [driving(0), driving(10)];

test('a receiver that is always 200 ms slower to deliver is placed by satellite time, even at a steady speed', () => {
  expect(lagsGiven([receiver(0, STEADY, 30), receiver(1, STEADY, 230)]).at(-1)).toBe(200);
});

test('satellite time that is 18 leap seconds out is not believed, and the drive then shows the lag', () => {
  const given = lagsGiven([receiver(0, LIVELY, 30), receiver(1, LIVELY, 230, 18_000)]);
  expect([given[50], given.at(-1)]).toEqual([0, 200]);
});

test('a dongle’s lag is found though its speed is 8% out, and is known from the start of the next drive', () => {
  const [arrivals, kept] = [[receiver(0, LIVELY, 30), dongle(LIVELY, 400)], new Map()];
  const first = lagsGiven(arrivals, kept);
  expect([first[0], first.at(-1)]).toEqual([0, 370]);
  expect(Math.abs(lagsGiven(arrivals, kept)[0] - 370)).toBeLessThanOrEqual(20);
});

test('a steady speed tells no lag', () => {
  expect(lagsGiven([receiver(0, STEADY, 30), dongle(STEADY, 400)]).at(-1)).toBe(0);
});
