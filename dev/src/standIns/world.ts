import { clockOf } from '@rtd/core/base/clock';
import type { Subscribe } from '@rtd/core/base/listeners';
import { simulatedCar, type CarNow, type SimulatedCar } from '../car/car.ts';
import { createEmulator, type Emulator, type EmulatorOptions } from '../emulator/emulator.ts';
import { LONGEST_BATCH_MS, WorldTime } from '../emulator/time.ts';

export interface Moment extends CarNow {
  /** Since the drive began, in steps of 20. */
  driveMs: number;
  /** Satellite time, which the logger's `Utc` has too. */
  utcMs: number;
}

export type WorldOptions = Pick<EmulatorOptions, 'clock' | 'speed' | 'batchMs'> & { car?: SimulatedCar };

/** One car on one time, for every device in it. It drives on whether or not any of them is switched on. */
export function createWorld(options: WorldOptions = {}) {
  const { clock = clockOf(globalThis), speed = 1, batchMs = 20, car = simulatedCar() } = options;
  const time = new WorldTime(clock, speed);
  const loggers: Emulator[] = [];
  let reachedMs = 0;

  const stopDriving = clock.every(batchMs, () => {
    time.holdBackTo(reachedMs + LONGEST_BATCH_MS);
    reachedMs = time.nowMs();
    for (const logger of loggers) logger.catchUp();
    car.driveTo(time.driveMsAt(reachedMs));
  });

  const onMoment: Subscribe<Moment> = (listener) =>
    car.onStep((now) => {
      const driveMs = now.driver.timeMs;
      listener({ ...now, driveMs, utcMs: time.startUtcMs + time.driveStartMs + driveMs });
    });

  return {
    time,
    car,
    onMoment,
    addLogger(own: EmulatorOptions = {}) {
      const logger = createEmulator({ batchMs, ...own, source: car, time });
      loggers.push(logger);
      return logger;
    },
    stop() {
      stopDriving();
      for (const logger of loggers) logger.stop();
    },
  };
}

export type World = ReturnType<typeof createWorld>;
