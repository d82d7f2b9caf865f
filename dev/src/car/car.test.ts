import { distanceM } from '@rtd/core/tracks/geo';
import { minBy } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { MODELS } from '../emulator/models.ts';
import { connected } from '../emulator/testing/client.ts';
import { simulatedCar } from './car.ts';
import { libraryTrack } from './libraryTrack.ts';

async function drive(minutes, carOptions) {
  const source = simulatedCar(carOptions);
  const { client, clock } = connected({ source, batchMs: 5000 });
  const take = await client.stream(10);
  await clock.advance(minutes * 60_000);
  return { frames: await take(), truth: source.truth };
}

describe('ten minutes at Sonoma with a stop after the third lap', () => {
  const track = libraryTrack('us-sonoma-raceway');
  let frames, truth;
  beforeAll(async () => {
    ({ frames, truth } = await drive(10, { track, pitStops: [{ afterLap: 3, stopS: 20 }] }));
  });
  const during = (fromMs, toMs) => frames.filter(({ Interval }) => Interval >= fromMs && Interval <= toMs);
  const valuesOf = (name, some) => some.flatMap((frame) => frame[name] ?? []);

  test.each([
    ['Speed', 20, 125, 50],
    ['AccelX', -1.2, 0.6, 1],
    ['AccelY', -1.3, 1.3, 1.8],
    ['RPM', 3000, 7200, 2000],
    ['Gear', 1, 6, 3],
    ['TPS', 0, 100, 99],
    ['Steering', -180, 180, 100],
    ['Coolant', 80, 105, 1],
    ['OilPress', 40, 75, 10],
    ['TireTmpFL1', 60, 110, 5],
    ['TirePressRR', 28, 36, 0.1],
  ])('on a flying lap %s stays between %d and %d, and moves by %d or more', (name, low, high, span) => {
    const values = valuesOf(name, during(truth.crossingsMs[1], truth.crossingsMs[2]));
    expect(Math.min(...values)).toBeGreaterThanOrEqual(low);
    expect(Math.max(...values)).toBeLessThanOrEqual(high);
    expect(Math.max(...values) - Math.min(...values)).toBeGreaterThanOrEqual(span);
  });

  test("the logger's own lap time agrees with the true crossings, to a GPS sample", () => {
    const { LapTime } = frames.find(({ Interval }) => Interval > truth.crossingsMs[2] + 1000);
    expect(Math.abs(LapTime * 60_000 - (truth.crossingsMs[2] - truth.crossingsMs[1]))).toBeLessThan(120);
  });

  test("it pits by the library's entry and exit, keeps to the limit, halts off the circuit and refuels", () => {
    const [{ entryMs, haltMs, leaveMs, exitMs }] = truth.pitStops;
    const at = (ms) => minBy(frames, ({ Interval }) => Math.abs(Interval - ms));
    const placeAt = (ms) => ({ lat: at(ms).Latitude, lon: at(ms).Longitude });

    expect(truth.crossingsMs.filter((ms) => ms < entryMs)).toHaveLength(3);
    expect(distanceM(placeAt(entryMs), track.pitEntry)).toBeLessThan(5);
    expect(distanceM(placeAt(exitMs), track.pitExit)).toBeLessThan(5);
    expect(Math.max(...valuesOf('Speed', during(entryMs, exitMs))) * 1.609).toBeCloseTo(35, 0);
    expect(leaveMs - haltMs).toBe(20_000);
    expect(Math.max(...valuesOf('Speed', during(haltMs, leaveMs)))).toBe(0);
    expect(Math.min(...track.outline.map((point) => distanceM(point, placeAt(haltMs))))).toBeGreaterThan(15);
    expect(at(haltMs).FuelLevel).toBeLessThan(58);
    expect(at(leaveMs).FuelLevel).toBe(60);
  });
});

test('a seed always gives the same laps, no two alike, and another seed gives others', async () => {
  const [first, again, other] = await Promise.all(
    [1, 1, 2].map(async (seed) => (await drive(7, { seed })).truth.crossingsMs),
  );
  expect(again).toEqual(first);
  expect(other).not.toEqual(first);
  expect(first[3] - first[2]).not.toBeCloseTo(first[2] - first[1], -1);
});

test.each(Object.keys(MODELS))('the car reaches a %s through its settings, so a change there shows', async (model) => {
  const { client, clock } = connected({ model });
  const [coolant] = (await client.ask('getObd2Cfg')).pids;
  await client.ask('setObd2Cfg', { en: 1, index: 0, pids: [{ ...coolant, nm: 'WaterF', filtId: 1 }], last: true });
  await clock.advance(3000);
  const idling = await client.poll();
  expect(idling).toMatchObject({ RPM: 950, OilPress: 32, FuelLevel: 60, WaterF: 172 });
  expect(idling).not.toHaveProperty('IAT');
});

test('filled to 320 channels at 50 Hz, every frame holds them all', async () => {
  const { client, clock } = connected({ source: simulatedCar({ fill: { channels: 320, rateHz: 50 } }) });
  const take = await client.stream(50);
  await clock.advance(1000);
  expect((await take()).map((frame) => Object.keys(frame).length)).toEqual(Array(50).fill(320));
});
