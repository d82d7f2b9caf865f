import { correctionsPreference } from '@rtd/core/channels/corrections';
import { expect, test } from 'vitest';
import { CHANNELS } from './testing/networkedCar.ts';
import { joinedCar, serverFor, wallOf } from './testing/team.ts';

test("the server gets samples as they were sent, live and back-filled, whatever the car's corrections", async () => {
  const car = await joinedCar(await serverFor());
  const { name, units } = CHANNELS.find((channel) => channel.name === 'OilPress');
  await car.preferences.set(correctionsPreference, [{ name, units, trueUnits: 'mbar', isFlipped: true }]);
  await car.driveLive(2000, { oil: 58 });
  car.setSignal('none');
  await car.drive(30_000, { oil: 41 });
  car.setSignal('good');
  await car.driveLive(2000, { oil: 58 });
  expect(car.readings.value(name)).toBe(-58);

  const { archive } = await wallOf(car);
  const [{ id }] = await archive.sessions();
  const [{ channel, values }] = await archive.reader.traces(id, [name]);
  expect([channel.units, new Set(values)]).toEqual([units, new Set([58, 41])]);
});
