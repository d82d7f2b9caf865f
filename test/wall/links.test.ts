import { driveThrough } from '@rtd/core/timing/testing/drives';
import { parseWallLink } from '@rtd/core/wall/wire/team';
import { expect, test } from 'vitest';
import { newTeam, request } from './testing/bareClient.ts';
import { AT_5_HZ, driveRows } from './testing/gpsCar.ts';
import { until } from './testing/networkedCar.ts';
import { joinedCar, serverFor, wallOf, wallOn } from './testing/team.ts';

const HOUR_MS = 3_600_000;
const daysOf = ({ madeUtcMs, endsUtcMs }) => Math.round((endsUtcMs - madeUtcMs) / (24 * HOUR_MS));

/** A process that starts sweeps at once, as every process does each minute. */
async function letPass(server, time) {
  await server.query('UPDATE tokens SET due_at = due_at - $1::interval, ends_at = ends_at - $1::interval', [time]);
  await (await server.startTwin()).stop();
}

async function wallWithAnHourLeft() {
  const server = await serverFor();
  const car = await joinedCar(server);
  const wall = await wallOf(car);
  await server.query("UPDATE tokens SET (due_at, ends_at) = (now() + '1 h', now() + '1 h') WHERE role = 'crew'");
  async function worksAfter(time) {
    await letPass(server, time);
    return (await car.wall.links()).length === 1;
  }
  return { car, wall, worksAfter };
}

test('a link lasts 30 days unless told otherwise, then closes its open wall, and the phone shows a new one', async () => {
  const server = await serverFor();
  const car = await joinedCar(server);
  const [wall, first] = [await wallOf(car), await car.wall.linkFor('crew')];
  await car.wall.newLink('viewer', { name: 'Sponsor', days: 365 });
  await wall.viewerLink();
  expect((await car.wall.links()).map((link) => [link.role, link.name, daysOf(link)])).toEqual([
    ['viewer', 'Shared from the pit wall', 30],
    ['viewer', 'Sponsor', 365],
    ['crew', '', 30],
  ]);

  await letPass(server, '29 days');
  expect(await wall.archive.sessions()).toEqual([]);
  await letPass(server, '2 days');
  await until(() => wall.state.get().phase === 'revoked');
  expect(await car.wall.links()).toMatchObject([{ name: 'Sponsor' }]);
  expect((await car.wall.linkFor('crew')).url).not.toBe(first.url);
});

test('a link that has ended is refused at once, and a race does not bring it back', async () => {
  const server = await serverFor();
  const car = await joinedCar(server);
  const wall = await wallOf(car);
  await server.query("UPDATE tokens SET ends_at = now() WHERE role = 'crew'");
  await car.driveLive(1000);
  await expect(wall.archive.sessions()).rejects.toThrow('or has ended');
});

test('a link outlasts a race that it would end in, even if the car is never heard again', async () => {
  const { car, worksAfter } = await wallWithAnHourLeft();
  await car.driveLive(1000);
  await car.race.setRaceClock({ startMs: 0, endMs: 36 * HOUR_MS });
  await car.driveLive(1000);
  car.setSignal('none');
  expect([await worksAfter('37 h'), await worksAfter('24 h')]).toEqual([true, false]);
});

test('with no race clock, driving puts the end off by a day at a time, for a week at most', async () => {
  const { car, worksAfter } = await wallWithAnHourLeft();
  const works = [];
  for (let day = 0; day < 8; day++) {
    car.setSignal('good');
    await car.driveLive(1000);
    car.setSignal('none');
    works.push(await worksAfter('23 h'));
  }
  expect(works).toEqual([...Array(7).fill(true), false]);
});

test('driving on the road does not keep a link', async () => {
  const { car, worksAfter } = await wallWithAnHourLeft();
  await driveRows(
    car,
    driveThrough(
      [
        [0, 0, 15, 2],
        [100, 0, 15],
      ],
      AT_5_HZ,
    ),
  );
  expect(car.feed.state.get().isMoving).toBe(true);
  expect(await worksAfter('2 h')).toBe(false);
});

test('each link can be revoked by itself, which closes its wall and no other', async () => {
  const car = await joinedCar(await serverFor());
  const [jo, kim] = [await car.wall.newLink('crew', { name: 'Jo' }), await car.wall.newLink('crew', { name: 'Kim' })];
  const walls = await Promise.all([jo, kim].map(({ url }) => wallOn(parseWallLink(url))));
  await car.wall.revokeLink((await car.wall.links()).find(({ name }) => name === 'Jo'));

  await until(() => walls[0].state.get().phase === 'revoked');
  expect([walls[1].state.get().phase, await walls[1].archive.sessions()]).toEqual(['open', []]);
  expect(await car.wall.links()).toMatchObject([{ name: 'Kim' }]);
});

test('only a team’s own cars list or revoke its links, and crew cannot give itself more time', async () => {
  const server = await serverFor();
  const [ours, theirs] = [await newTeam(server), await newTeam(server)];
  const { body: links } = await request(server, ours.car, 'GET /api/links');
  expect(JSON.stringify(links)).not.toMatch(/token|hash/);
  const revoke = `DELETE /api/links/${links[0].role}/${links[0].id}`;
  await request(server, theirs.car, revoke);
  for (const [route, body] of [[revoke], ['GET /api/links'], ['POST /api/links/crew', {}]])
    expect((await request(server, ours.crew, route, body)).status, route).toBe(403);
  expect((await request(server, ours.car, 'GET /api/links')).body).toEqual(links);
  expect(daysOf((await request(server, ours.crew, 'POST /api/links/viewer', { days: 365 })).body)).toBe(30);
});
