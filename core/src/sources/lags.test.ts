import { range, sortBy, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createLags } from './lags.ts';
import { createSessionClock } from './sessionClock.ts';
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
    ms,
    atMs: ms + lateMs + (ms % 1000 && jitter(60)(ms)),
    frame: { channels: GPS, values: [car(ms).lat, 7, car(ms).mps], clockMs: ms, gpsMs: 1.8e12 + ms + gpsOutMs },
  }));

const dongle = (car, lateMs, channels = [SPEED]) =>
  range(0, 60_000, 250).map((ms) => ({
    rank: 1,
    ms,
    atMs: ms + lateMs,
    frame: { channels, values: [1.08 * car(ms).mps] },
  }));

/** How much later than the best source each of the other's frames is placed, to 10 ms. */
function errorsOf(arrivals, kept = new Map()) {
  let nowMs = 0;
  const preferences = { get: ({ key }) => kept.get(key) ?? {}, set: async ({ key }, value) => kept.set(key, value) };
  const lags = createLags({ clock: { monotonicMs: () => nowMs }, faults: { in() {} }, preferences }, ['best', 'other']);
  const clock = createSessionClock(2, 0, arrivals[0][0].atMs);
  return sortBy(arrivals.flat(), ['atMs']).flatMap(({ rank, ms, atMs, frame }) => {
    nowMs = atMs;
    const { tMs } = clock.place(rank, lags.take(rank, frame), atMs);
    clock.settle(rank);
    return rank === 1 ? 10 * Math.round((tMs - ms) / 10) + 0 : [];
  });
}

const [STEADY, LIVELY] = [driving(0), driving(10)];

test('a receiver that is always 200 ms slower to deliver is placed by satellite time, even at a steady speed', () => {
  const errorsMs = errorsOf([receiver(0, STEADY, 30), receiver(1, STEADY, 230)]);
  expect([errorsMs[0], errorsMs.at(-1)]).toEqual([200, 0]);
});

test('with satellite time, no burst on either link moves a frame, even at twenty times speed', () => {
  const inBursts = (frames, everyMs) =>
    frames.map((each) => ({ ...each, atMs: everyMs * Math.ceil(each.atMs / 20 / everyMs) }));
  const errorsMs = errorsOf([inBursts(receiver(0, STEADY, 30), 110), inBursts(receiver(1, STEADY, 230), 170)]);
  expect(uniq(errorsMs.slice(200))).toEqual([0]);
});

test('satellite time that is 18 leap seconds out is not believed, and the drive then shows the lag', () => {
  const errorsMs = errorsOf([receiver(0, LIVELY, 30), receiver(1, LIVELY, 230, 18_000)]);
  expect([errorsMs[50], errorsMs.at(-1)]).toEqual([200, 0]);
});

test('a dongle’s lag is found though its speed is 8% out, and is known from the start of the next drive', () => {
  const [arrivals, kept] = [[receiver(0, LIVELY, 30), dongle(LIVELY, 400)], new Map()];
  const first = errorsOf(arrivals, kept);
  expect([first[0], first.at(-1)]).toEqual([370, 0]);
  expect(Math.abs(errorsOf(arrivals, kept)[0])).toBeLessThanOrEqual(20);
});

test('a steady speed tells no lag', () => {
  expect(errorsOf([receiver(0, STEADY, 30), dongle(STEADY, 400)]).at(-1)).toBe(370);
});
