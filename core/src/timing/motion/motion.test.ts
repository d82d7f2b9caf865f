import { mapValues, memoize, pick, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { atOnce } from '../../base/steps.ts';
import { sliceBlock } from '../../channels/blocks.ts';
import { forEachSample } from '../../channels/sample.ts';
import { channelsOf } from '../../channels/testing/channelsOf.ts';
import { moved } from '../../tracks/geo.ts';
import { doubtfulStretches } from '../fixes/doubt.ts';
import {
  ACCELEROMETER_FAULTS,
  blockWith,
  engineAt,
  errorsWith,
  sensedDrive,
  SHAFT_FAULTS,
  wheelOf,
} from '../testing/faultyCars.ts';
import { learnCar } from './car.ts';
import { readLapMotion } from './hindsight.ts';
import { createSensedFixReader } from './sensedFixes.ts';
import { sensorNamesOf } from './sensors.ts';

const WHOLE = { startMs: 0, endMs: Infinity };
const sound = sensedDrive({ seed: 21, laps: 7 });
const straying = sensedDrive({ seed: 22, laps: 4, excursions: 3 });
const accelerometerOf = (car) => pick(car, ['AccelX', 'AccelY']);
const allOf = (car) => pick(car, ['RPM', 'AccelX', 'AccelY']);
const byGpsAlone = memoize((drive) => errorsWith(drive, {}));

/** As shares of the errors of GPS alone. */
function sharesWith(drive, sensors) {
  const errors = pick(errorsWith(drive, sensors), ['deltaMs', 'speedMps', 'lapMs']);
  return mapValues(errors, (error, name) => error / byGpsAlone(drive)[name]);
}

/** Two equally good estimates differ by a few percent on one drive. */
function expectNoWorse(sensorsOf) {
  for (const drive of [sound, straying]) {
    const shares = sharesWith(drive, sensorsOf(drive.car));
    expect(Math.max(...Object.values(shares)), JSON.stringify(shares)).toBeLessThan(1.05);
  }
}

function learnedFrom(drive, sensors) {
  let log;
  createSensedFixReader((_, latest) => (log = latest)).add(blockWith(drive, sensors));
  return atOnce(learnCar(log));
}

function readBack(drive, sensors) {
  const block = blockWith(drive, sensors);
  return readLapMotion({ channels: () => block.channels, blocks: () => [block] }, 'drive', WHOLE);
}

function replayed(drive, sensors) {
  const engine = engineAt(drive.track);
  forEachSample(blockWith(drive, sensors), engine.take);
  return engine;
}

describe('learning the car', () => {
  test('the engine and wheels are tried, but no speed of a receiver or a fan', () => {
    const channels = channelsOf('Latitude Speed[mph] GPS_Speed RPM WheelSpeedFL[kph] Speed*OBD FanSpeed AccelZ[G] TPS');
    const phones = channelsOf('Latitude Speed[m/s]').map((one) => ({
      ...one,
      name: `${one.name} (phone)`,
      source: 'phone',
    }));
    expect(sensorNamesOf([...channels, ...phones])).toEqual(['AccelZ', 'RPM', 'WheelSpeedFL', 'Speed*OBD']);
  });

  test('the gears and the mounting are found through a receiver that strays and runs 0.6 s late', () => {
    const { RPM, AccelX, AccelY } = mapValues(straying.car, (column) => column.map((_, row) => column[row + 6]));
    // Turned by 120°, and tilted.
    const [cos, sin] = [-0.5, Math.sqrt(0.75)];
    const { gearings, accelerometer } = learnedFrom(straying, {
      RPM,
      AccelX: AccelX.map((g, row) => cos * g + sin * AccelY[row] + 0.2),
      AccelY: AccelX.map((g, row) => cos * AccelY[row] - sin * g),
    });
    const ratios = gearings[0].gears.map(({ mps }) => Math.log(1 / mps)).sort((a, b) => a - b);
    expect(ratios).toEqual([112, 138, 175, 235, 340].map((ratio) => expect.closeTo(Math.log(ratio), 1.6)));
    for (const { leadMs } of [gearings[0], accelerometer]) expect(Math.abs(leadMs - 600)).toBeLessThanOrEqual(100);
    const inG = (weights) => weights.slice(1).map((weight) => weight / 9.81);
    expect([...inG(accelerometer.forward), ...inG(accelerometer.left)]).toEqual(
      [cos, -sin, sin, cos].map((g) => expect.closeTo(g, 1)),
    );
  });

  test('a CVT has no gears, and is left out', () => {
    expect(learnedFrom(sound, SHAFT_FAULTS['a CVT'](sound.car))).toBeUndefined();
  });
});

describe('a receiver that strays', () => {
  /** 12 m along the road and back, over the four seconds around a crossing of the line. */
  function strayingAt(crossing) {
    const gps = mapValues(sound.gps, (column) => column.slice());
    const atMs = sound.crossingsMs[crossing];
    gps.Interval.forEach((tMs, row) => {
      const phase = (Math.PI * (tMs - atMs + 2000)) / 4000;
      if (phase < 0 || phase > Math.PI) return;
      const place = moved(
        { lat: gps.Latitude[row], lon: gps.Longitude[row] },
        sound.track.headingDeg,
        12 * Math.sin(phase) ** 2,
      );
      [gps.Latitude[row], gps.Longitude[row]] = [place.lat, place.lon];
      gps.Speed[row] += (3 * Math.PI * Math.sin(2 * phase)) / 0.44704;
    });
    return { ...sound, gps, atMs };
  }

  test.each([
    ['the engine and an accelerometer', 2, allOf],
    ['the same, before the car has been learned', 0, allOf],
    ['a wheel alone', 2, (car) => ({ WheelSpeed: wheelOf(car) })],
    ['the engine alone', 2, (car) => pick(car, ['RPM'])],
  ])('at the line costs no lap time with %s', (_, crossing, sensorsOf) => {
    const drive = strayingAt(crossing);
    expect(byGpsAlone(drive).lapMs).toBeGreaterThan(90);
    expect(errorsWith(drive, sensorsOf(drive.car)).lapMs).toBeLessThan(25);
  });

  test.each([
    ['settled', allOf],
    ['only felt', accelerometerOf],
  ])('is marked, and nothing else is, where it is %s', async (_, sensorsOf) => {
    const drive = strayingAt(2);
    const fixes = await readBack(drive, sensorsOf(drive.car));
    const [{ from, to }, ...others] = doubtfulStretches(fixes);
    expect(others).toEqual([]);
    for (const reachMs of [drive.atMs - from, to - drive.atMs]) expect(Math.abs(reachMs - 4000)).toBeLessThan(2500);
    expect(fixes.find(({ tMs }) => tMs > drive.atMs).doubtM).toBeGreaterThan(3);
  });

  test('three times a lap leaves under half of its error in the delta and the speed', () => {
    const { deltaMs, speedMps } = sharesWith(straying, allOf(straying.car));
    expect(Math.max(deltaMs, speedMps)).toBeLessThan(0.5);
  });

  test('gives the same laps live as from blocks of any size', () => {
    const [block, stored] = [blockWith(straying, allOf(straying.car)), engineAt(straying.track)];
    for (const row of range(0, block.tMs.length, 333)) stored.add(sliceBlock(block, row, row + 333));
    stored.work();
    const timesOf = (engine) => engine.timing().laps.map((lap) => pick(lap, ['startMs', 'timeMs', 'distanceM']));
    expect(timesOf(stored)).toHaveLength(4);
    expect(timesOf(stored)).toEqual(timesOf(replayed(straying, allOf(straying.car))));
  });
});

describe('never worse than GPS alone', () => {
  test('sound sensors change no lap time of a sound receiver, doubt none of it, and sharpen its speed', () => {
    const [alone, joined] = [byGpsAlone(sound), errorsWith(sound, allOf(sound.car))];
    expect(joined).toMatchObject({ lapMs: alone.lapMs, doubted: 0 });
    expect(joined.speedMps).toBeLessThan(0.95 * alone.speedMps);
  });

  test.each(Object.entries(SHAFT_FAULTS))('with %s', (_, faulty) => {
    expectNoWorse((car) => ({ ...faulty(car), ...accelerometerOf(car) }));
    expectNoWorse(faulty);
  });

  test.each(Object.entries(ACCELEROMETER_FAULTS))('with an accelerometer that %s', (_, faulty) => {
    expectNoWorse((car) => ({ ...faulty(car), RPM: car.RPM }));
    expectNoWorse(faulty);
  });

  test('with torn rows, in which sensors read anything', () => {
    const wild = [1e300, -1e300, Infinity, 0, 9e5, -32_768, 40];
    const torn = (column, shift) => column.map((value, row) => ((row + shift) % 397 ? value : wild[row % wild.length]));
    expectNoWorse(({ RPM, AccelX, AccelY }) => ({
      RPM: torn(RPM, 1),
      AccelX: torn(AccelX, 100),
      AccelY: torn(AccelY, 200),
    }));
  });

  test('at 1 Hz, where a shift can hide between two fixes', () => {
    const phone = sensedDrive({ seed: 23, laps: 8, hz: 1, driftM: 2.5, wobbleM: 1, speedMps: 0.4 });
    expect(Math.max(...Object.values(sharesWith(phone, allOf(phone.car))))).toBeLessThan(1.05);
  });

  test('when a receiver that runs a second later takes over, which is no stray', () => {
    const later = (column) => column.map((value, row) => (row < 1500 ? value : row < 1510 ? NaN : column[row - 10]));
    const gps = { ...sound.gps, ...mapValues(pick(sound.gps, ['Latitude', 'Longitude', 'Speed']), later) };
    const GPSSource = gps.Interval.map((_, row) => (row < 1500 ? 1 : 2));
    const fixes = replayed({ ...sound, gps }, { ...allOf(sound.car), GPSSource }).fixes.ofLap(WHOLE);
    expect([fixes.at(-1).receiver, doubtfulStretches(fixes)]).toEqual([2, []]);
  });
});
