import { chunk } from 'es-toolkit';
import { testCar } from '../../../../test/support/testCar.ts';
import { bundledLibrary } from '../../tracks/bundledLibrary.ts';
import { TIMING_CHANNELS } from '../channels.ts';
import { CHANNELS, valuesOf } from './drives.ts';

// Loaded up front, since a test's clock does not wait for a file.
export const LIBRARY = (await bundledLibrary()).tracks;
export const listed = (id) => LIBRARY.find((track) => track.id === id);

/** A test car with GPS. Pass an earlier one to restart the app on its storage. */
export async function timedCar({ sql, clock, locate } = {}) {
  const car = await testCar({ sql, clock }, { locate });

  async function drive(rows) {
    for (const burst of chunk(rows, 50)) {
      for (const row of burst) car.send(CHANNELS, valuesOf(row));
      await car.clock.advance(100);
    }
    await car.recorder.flush();
    await car.clock.advance(100);
  }

  return {
    ...car,
    drive,
    state: car.timing.state.get,
    gauge: (key) => car.readings.value(TIMING_CHANNELS[key].name),
  };
}
