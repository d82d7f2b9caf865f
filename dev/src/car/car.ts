import { createListeners, type Subscribe } from '@rtd/core/base/listeners';
import { range } from 'es-toolkit';
import type { Senses } from '../emulator/sensing/senses.ts';
import type { Settings } from '../emulator/settings/factory.ts';
import type { Source } from '../emulator/sources/source.ts';
import { wiredTo } from '../emulator/sources/wired.ts';
import { courseOf, type CarTrack } from './course.ts';
import { Driver, STEP_MS, type PlannedStop, type Truth } from './driver.ts';
import { libraryTrack } from './libraryTrack.ts';
import { stepMechanics, warmCar, type CarState } from './mechanics.ts';
import { noise } from './noise.ts';
import { gpsFrames, loomOf, wireUp } from './wiring.ts';

interface CarOptions {
  /** Sonoma Raceway by default. */
  track?: CarTrack;
  seed?: number;
  /** In lap order. By default the car stops every 6 to 12 laps, for 25 to 55 seconds. */
  pitStops?: Iterable<PlannedStop, void>;
  pitLimitKph?: number;
  /** The wheels count from 0: front left, front right, rear left, rear right. */
  puncture?: { wheel: number; fromS: number; psiPerMin: number };
  /** Runs every channel at this rate, and adds made-up ones until there are this many (at most 320). */
  fill?: { channels: number; rateHz: number };
}

function* stopsNowAndThen(seed: number): Generator<PlannedStop, void> {
  for (let afterLap = 0; ;) {
    afterLap += Math.round(9 + 3 * noise(seed + 4, afterLap));
    yield { afterLap, stopS: Math.round(40 + 15 * noise(seed + 5, afterLap)) };
  }
}

/** About 0.4 m. */
const GPS_DRIFT_DEG = 4e-6;
/** 28 m, so that the logger's own timer also counts a lap through the pit lane. */
const START_CIRCLE_DEG = 0.00025;

function sensesOf(car: CarState, driver: Driver, seed: number): Senses {
  const { timeMs, speedMps, place } = driver;
  const wander = (curve: number, periodMs: number) => noise(seed + curve, timeMs / periodMs);
  const bump = (curve: number) => (wander(curve, 150) * speedMps) / 40;
  const senses = loomOf(car, driver);
  senses.imu = [car.forwardG, car.rightG, 0.12 * bump(6), car.yawDegPerS, 3 * bump(7), 4 * bump(8)];
  // Until the drive begins the car is under a roof, and the logger reports what a new one does.
  if (timeMs === 0) return senses;
  senses.fix = {
    lat: place.lat + GPS_DRIFT_DEG * wander(9, 30_000),
    lon: place.lon + GPS_DRIFT_DEG * wander(10, 30_000),
    speedMps,
    altitudeM: 20 + 2 * wander(11, 20_000),
    satellites: Math.round(12 + 2 * wander(12, 60_000)),
    quality: 2,
    dop: 1.1 - 0.2 * wander(12, 60_000),
  };
  senses.canFrames.push(...gpsFrames(senses.fix));
  return senses;
}

function runAllAt(rateHz: number, { analog, imu, timer, gps, lap, canChan, obd2 }: Settings) {
  for (const entry of [analog, imu, timer, gps, Object.values(lap), canChan.slots, obd2.slots].flat()) {
    entry.sr &&= rateHz;
  }
}

/** The truth, with no sensor's error. Both objects change at the next step, so copy what is to be kept. */
export interface CarNow {
  driver: Readonly<Driver>;
  state: Readonly<CarState>;
}

export interface SimulatedCar extends Source {
  truth: Truth;
  /** Time never goes back. */
  driveTo(driveMs: number): void;
  /** Every 20 ms of the drive, whoever moves it on. */
  onStep: Subscribe<CarNow>;
  /** Keeps it below this speed, as a yellow flag does. */
  holdTo(mps: number): void;
  /** A flying lap, when it is so held. */
  lapMsAt(mps: number): number;
}

/** A car that waits in its pit box until a client streams, then laps for ever. The same options give the same drive. */
export function simulatedCar(options: CarOptions = {}): SimulatedCar {
  const { track = libraryTrack('us-sonoma-raceway-with-7a'), pitLimitKph = 35, puncture, fill } = options;
  // Leaves room for the several curves that one seed draws.
  const seed = (options.seed ?? 1) * 16;
  const stops = (options.pitStops ?? stopsNowAndThen(seed))[Symbol.iterator]();
  const driver = new Driver(courseOf(track), { seed, stops, pitLimitMps: pitLimitKph / 3.6 });
  const car = warmCar();

  const steps = createListeners<CarNow>();
  const now = { driver, state: car };

  function driveTo(driveMs: number) {
    while (driver.timeMs + STEP_MS <= driveMs) {
      driver.step();
      if (puncture && driver.timeMs > puncture.fromS * 1000) {
        car.tyres[puncture.wheel].lostPsi += (puncture.psiPerMin * STEP_MS) / 60_000;
      }
      stepMechanics(car, driver);
      steps.emit(now);
    }
  }

  const { attach } = wiredTo({
    sense(driveMs) {
      driveTo(driveMs);
      return sensesOf(car, driver, seed);
    },
    scriptChannels: (configuredCount) =>
      range(Math.max(0, (fill?.channels ?? 0) - configuredCount)).map((index) => ({
        ...{ name: `Extra${index + 1}`, units: '', min: 0, max: 100, precision: 1, rateHz: fill?.rateHz ?? 0 },
        read: () => Math.round(500 + 450 * noise(-index, driver.timeMs / 2000)) / 10,
      })),
  });
  return {
    attach,
    truth: driver.truth,
    driveTo,
    onStep: steps.subscribe,
    holdTo: (mps) => void (driver.heldToMps = mps),
    lapMsAt(mps) {
      const twin = new Driver(courseOf(track), { seed, stops: [].values(), pitLimitMps: pitLimitKph / 3.6 });
      twin.heldToMps = mps;
      const { crossingsMs } = twin.truth;
      while (crossingsMs.length < 3) twin.step();
      return crossingsMs[2] - crossingsMs[1];
    },
    setUp(settings, model) {
      wireUp(settings, model);
      if (fill) runAllAt(fill.rateHz, settings);
      const points = [track.startFinish, ...track.sectors].map(({ lat, lon }) => ({ lat, lon }));
      settings.track.track.points.splice(0, points.length, ...points);
      settings.track.rad = START_CIRCLE_DEG;
    },
  };
}
