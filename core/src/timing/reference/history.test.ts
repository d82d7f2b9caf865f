import { expect, test } from 'vitest';
import { ovalDrive } from '../testing/drives.ts';
import { timedCar } from '../testing/timedCar.ts';
import { createHistory } from './history.ts';

test('a lap that was read back is let go once it has been handed over, and can be read again', async () => {
  const car = await timedCar();
  await car.drive(ovalDrive([40]));
  const history = createHistory(car);
  const ask = () => history.fixesOf(car.state().sessionId, { startMs: 10_000, endMs: 20_000 })?.length;
  for (let round = 0; round < 2; round++) {
    expect(ask()).toBeUndefined();
    await car.clock.advance(100);
    // Ten seconds at 10 Hz, with both ends.
    expect(ask()).toBe(101);
  }
});
