import { UserError } from '@rtd/core/base/errors';
import { uniqBy } from 'es-toolkit';
import { simulatedCar, type SimulatedCar } from '../car/car.ts';
import { createEmulator, type EmulatorOptions } from '../emulator/emulator.ts';
import { dongleStandIn, SLOW_CLONE } from './dongle.ts';
import { nmeaStandIn } from './nmeaReceiver.ts';
import { phoneStandIn } from './phone.ts';
import { raceBoxStandIn } from './raceBox.ts';
import type { StandIn } from './standIn.ts';
import { createWorld, type World } from './world.ts';

/** By the names that `--sources` takes, besides `logger`. */
const STAND_INS: Record<string, (world: World) => StandIn> = {
  phone: phoneStandIn,
  racebox: raceBoxStandIn,
  nmea: nmeaStandIn,
  elm327: dongleStandIn,
  'elm327-clone': (world) => dongleStandIn(world, SLOW_CLONE),
};

/** Puts the named devices in one car. */
export function fitOut(names: readonly string[], options: EmulatorOptions = {}) {
  const others = names.filter((name) => name !== 'logger');
  const unknown = others.find((name) => !Object.hasOwn(STAND_INS, name));
  if (unknown !== undefined) {
    throw new UserError(`--sources takes ${['logger', ...Object.keys(STAND_INS)].join(', ')}, not "${unknown}".`);
  }
  if (others.length === 0) {
    const logger = createEmulator(options);
    const setSpeed = (speed: number) => logger.setSpeed(speed);
    return { loggers: [logger], standIns: [], setSpeed, stop: () => logger.stop() };
  }

  const { source = simulatedCar() } = options;
  if (!('driveTo' in source)) throw new UserError('Only the logger can replay a log: leave out --log or --sources.');
  const world = createWorld({ ...options, car: source as SimulatedCar });
  const standIns = others.map((name) => STAND_INS[name](world));
  if (uniqBy(standIns, ({ kind }) => kind).length < standIns.length) {
    throw new UserError('A car has only one source of each kind.');
  }
  return {
    loggers: names.includes('logger') ? [world.addLogger(options)] : [],
    standIns,
    setSpeed: (speed: number) => world.time.setSpeed(speed),
    stop() {
      for (const each of [world, ...standIns]) each.stop();
    },
  };
}
