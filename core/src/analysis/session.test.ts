import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { testCar } from '../../../test/support/testCar.ts';
import { asCorrected } from '../alarms/alarm.ts';
import { watched } from '../base/watched.ts';
import { correctChannels } from '../channels/corrections.ts';
import { channelsOf } from '../channels/testing/channelsOf.ts';
import { consistencyOf } from '../timing/laps/consistency.ts';
import { CHANNELS, driveThrough, valuesOf } from '../timing/testing/drives.ts';
import { offerDebriefs } from './offer.ts';
import { brokenAtGaps } from './series.ts';
import { groupSessions } from './sessionList.ts';
import { histogramOf } from './spread.ts';
import { summaryOf } from './statistics.ts';
import { videoStartMs } from './video.ts';

const lap = (number, timeMs, more = {}) => ({ number, timeMs, endMs: 0, penaltyMs: 0, tags: [], ...more });

/** Spells are [fromS, toS, hz, value]. */
function signalOf(...spells) {
  const rows = spells.flatMap(([fromS, toS, hz, value]) =>
    range(fromS * 1000, toS * 1000, 1000 / hz).map((tMs) => [tMs, value]),
  );
  return brokenAtGaps({
    tMs: Float64Array.from(rows, ([tMs]) => tMs),
    values: Float64Array.from(rows, ([, value]) => value),
  });
}

describe('weighting by time', () => {
  test.each([
    [10, 10],
    [1, 50],
    [50, 1],
  ])('30 s at 3,000 rpm and 10 s at 6,000 give 75% and 25%, at %d and %d Hz', (low, high) => {
    const rpm = signalOf([0, 30, low, 3000], [30, 40, high, 6000]);
    const { from, binSize, shares } = histogramOf([rpm], 1);
    expect(shares[0].flatMap((share, bin) => (share ? [[from + bin * binSize, share]] : []))).toEqual([
      [3000, 0.75],
      [6000, 0.25],
    ]);
    expect(summaryOf(rpm)).toEqual({ min: 3000, mean: 3750, max: 6000 });
  });

  test('a dropout counts for no value', () => {
    expect(summaryOf(signalOf([0, 10, 10, 100], [300, 310, 10, 200])).mean).toBe(150);
  });
});

test('a stored alarm is listed in the units and sign that its channel has since been given', () => {
  const sent = channelsOf('Coolant[F]');
  const now = correctChannels(sent, [{ name: 'Coolant', units: 'F', trueUnits: '°C', isFlipped: true }]);
  const listed = asCorrected({ channel: sent[0], side: 'low', limit: -100, worst: -130 }, now);
  expect(listed).toMatchObject({ channel: { units: '°C' }, side: 'high', limit: 100, worst: 130 });
  expect(asCorrected(listed, now)).toEqual(listed);
});

test('consistency leaves out pit laps and laps behind a safety car', () => {
  const racing = [99_000, 101_000, 99_000, 101_000].map((timeMs, index) => lap(index, timeMs));
  const laps = [lap(5, 104_000, { tags: ['in'] }), lap(6, 150_000), ...racing];
  expect(consistencyOf(laps)).toEqual({ count: 4, meanMs: 100_000, deviationMs: 1000 });
});

test('sessions are grouped by day and track, and found by any of their words', () => {
  const session = (id, day, trackName, notes = '') => ({
    id,
    trackName,
    notes,
    startedUtcMs: new Date(2026, 4, day, 12).getTime(),
  });
  const all = [
    session('a', 9, 'Nürburgring', 'Wet tyres'),
    session('b', 9, 'Spa'),
    session('c', 9, 'Nürburgring'),
    session('d', 8, 'Spa'),
  ];
  const idsFor = (search) => groupSessions(all, search).map(({ data }) => data.map(({ id }) => id).join(''));
  expect(['', 'wet NURBURG', 'spa', 'monza'].map(idsFor)).toEqual([['ac', 'b', 'd'], ['a'], ['b', 'd'], []]);
});

test("a video lined up at one crossing stays so, though the logger's clock runs slow", () => {
  const laps = range(20).map((index) => ({ startMs: index * 99_730, endMs: (index + 1) * 99_730, timeMs: 100_000 }));
  const mark = { sessionMs: laps[2].startMs, videoMs: 230_000 };
  expect([0, 19].map((index) => videoStartMs(mark, laps[index], laps))).toEqual([30_000, 1_930_000]);
});

describe('the debrief is offered', () => {
  async function afterDriving(waypoints) {
    const car = await testCar();
    const state = watched({
      sessionId: 'today',
      laps: [lap(1, 91_000), lap(2, 90_000), lap(3, 80_000, { tags: ['cut'] })],
    });
    const offers = [];
    offerDebriefs({ ...car, timing: { state } }, (offer) => offer && offers.push(offer.number));
    for (const row of driveThrough(waypoints)) {
      car.send(CHANNELS, valuesOf(row));
      await car.clock.advance(100);
    }
    await car.clock.advance(30_000);
    return offers;
  }

  test('for the best lap when the car parks, even if it is switched off at once', async () => {
    expect(
      await afterDriving([
        [0, 0, 20],
        [100, 0, 20, 3],
      ]),
    ).toEqual([2]);
  });

  test('once, however often the car is moved in the paddock', async () => {
    expect(
      await afterDriving([
        [0, 0, 20],
        [100, 0, 20, 15],
        [150, 0, 10, 15],
      ]),
    ).toEqual([2]);
  });

  test('neither after a short halt nor when the link drops at speed', async () => {
    expect(
      await afterDriving([
        [0, 0, 20],
        [100, 0, 20, 6],
        [200, 0, 20],
      ]),
    ).toEqual([]);
  });
});
