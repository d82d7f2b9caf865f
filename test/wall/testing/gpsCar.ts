import { CHANNELS, valuesOf } from '@rtd/core/timing/testing/drives';
import { chunk } from 'es-toolkit';
import { channel } from '../../support/testCar.ts';
import { serverFor } from './team.ts';

export { listed } from '@rtd/core/timing/testing/timedCar';

/** For the drives that `driveRows` is given. */
export const AT_5_HZ = { hz: 5 };

export const GPS_LOGGER = {
  channels: [...CHANNELS, channel('OilPress', 'psi', 1)],
  valuesOf: (row) => [...valuesOf(row), 58],
};

/** A test's car drives far faster than the server would let it send. */
export const unhurriedServer = (limits) => serverFor({ limits: { carMessagesPerSecond: Infinity, ...limits } });

/** While the car is live, it waits for the server every few batches. */
export async function driveRows(car, rows, logger = GPS_LOGGER) {
  for (const some of chunk(rows, 10)) {
    for (const row of some) {
      await car.clock.advance(200);
      car.send(logger.channels, logger.valuesOf({ ...row, tMs: car.clock.monotonicMs() }));
    }
    if (car.wall.state.get().phase === 'live') await car.settle();
  }
}
