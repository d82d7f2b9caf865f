import { deleteAll } from '@rtd/core/storage/deleteAll';
import { expect, test } from 'vitest';
import { JOIN_CODE } from '../support/testServer.ts';
import { until } from './testing/networkedCar.ts';
import { joinedCar, passOf, serverFor, wallOn } from './testing/team.ts';

test('each car has its own team and switch, and no team gets the other car’s session', async () => {
  const server = await serverFor();
  const car = await joinedCar(server);
  const [miataId, kartId] = [car.garage.carId(), await car.garage.add('Kart')];
  const teamName = () => car.wall.state.get().team?.teamName;
  async function driveAndPark() {
    await car.driveLive(3000);
    const { id } = car.recorder.state.get().session;
    await car.clock.advance(4000);
    await car.settle();
    return [id, await passOf(car, 'viewer')];
  }

  const ofMiata = await driveAndPark();
  await car.wall.setOn(false);
  await car.carChoice.choose(kartId);
  expect(car.wall.state.get()).toMatchObject({ team: null, phase: 'off' });
  await car.wall.join(server.url, { joinCode: JOIN_CODE, carNumber: '7', team: { name: 'Karters' } });
  const ofKart = await driveAndPark();
  for (const [id, pass] of [ofMiata, ofKart])
    expect(await (await wallOn(pass)).archive.sessions()).toMatchObject([{ id }]);

  await car.carChoice.choose(miataId);
  await until(() => teamName() === 'Late Apex');
  await car.clock.advance(1000);
  expect(car.wall.state.get().phase).toBe('off');

  await deleteAll({ ...car, keeper: { erase() {} }, stop: async () => {} });
  expect([await car.secrets.get('pitWallTeam'), await car.secrets.get('pitWallTeam.1')]).toEqual([null, null]);
});
