import { runOnShow } from '@rtd/core/official/meeting';
import { MOST_OFFER_CHARS } from '@rtd/core/official/offers';
import { heartbeat, laps, raceOf } from '@rtd/core/official/testing/feeds';
import { lapsOf, meetingOf } from '@rtd/core/official/testing/relays';
import { CLOSE_CODES } from '@rtd/core/wall/wire/socket';
import { wallLink } from '@rtd/core/wall/wire/team';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { bareSocket, newTeam, request } from './testing/bareClient.ts';
import { until } from './testing/networkedCar.ts';
import { serverFor, wallOn } from './testing/team.ts';
import { trackWith } from './testing/track.ts';

const NAME = '<b>=1+1</b> \\u0000 O’Neil; --';
const flagAt = (second) => (second >= 250 && second < 320 ? 'Yellow' : 'Green ');
const RACE = [
  `$COMP,"7","7",1,"${NAME}\0","","",""`,
  ...raceOf({ 1: laps(7, 100), 7: [...laps(4, 101), 190, 101] }, { flagAt }),
  heartbeat(702),
];
const between = (fromS, toS) =>
  RACE.slice(RACE.indexOf(heartbeat(fromS, flagAt(fromS))) + 1, RACE.indexOf(heartbeat(toS, flagAt(toS))) + 1);
const offerOf = (text, first = 0) => JSON.stringify({ relayId: 'bare', first, pieces: [{ text, ageMs: 0 }] });

const untilHeard = (wall, second) =>
  until(
    async () => (
      wall.state.get().phase !== 'open' && (await wall.clock.advance(250)),
      wall.official.state.get().run?.heartbeat?.raceMs === 1000 * second
    ),
  );

test('a restart, a second relay and a second process lose nothing, and a late viewer gets it all', async () => {
  const server = await serverFor();
  const [team, others, track] = [await newTeam(server), await newTeam(server), await trackWith()];
  const laptop = await track.addRelay({ serverUrl: server.url, token: team.crew });
  const early = await wallOn({ serverUrl: server.url, token: team.crew });
  track.send(between(-1, 200));
  await untilHeard(early, 200);
  expect(early.official.flag()).toBe('green');
  expect(early.official.entrantOf(early.car).reg).toBe('1');
  await early.official.choose(early.car, 'ours', { reg: '7', number: '7' });

  await server.restart(async () => {
    track.send(between(200, 400));
    await until(() => laptop.state.get().server === 'unreachable' && laptop.state.get().waitingS !== null);
  });
  await untilHeard(early, 400);

  const twin = await server.startTwin();
  onTestFinished(twin.stop);
  const phone = await track.addRelay({ serverUrl: twin.url, token: team.crew });
  track.send(between(400, 500));
  await untilHeard(early, 500);
  const relays = [laptop, phone];
  await until(() => relays.some(({ state }) => state.get().server === 'standby'));
  relays.find(({ state }) => state.get().server === 'live').stop();
  track.dropLinks();
  await until(() => track.clients() === 0);
  await until(() => track.clients() === 1);
  track.send(between(500, 702));
  await untilHeard(early, 702);

  const late = await wallOn({ serverUrl: twin.url, token: team.viewer });
  await untilHeard(late, 702);
  for (const wall of [early, late]) {
    const { run } = wall.official.state.get();
    expect(lapsOf(run)).toEqual(lapsOf(runOnShow(meetingOf(RACE))));
    expect(run.flags.map(({ fromMs }) => fromMs)).toEqual([0, 250_000, 320_000]);
    expect(wall.official.entrantOf(wall.car).name).toBe(NAME);
  }
  await late.clock.advance(5001);
  expect(late.official.flag()).toBeNull();
  expect((await request(server, others.viewer, 'GET /api/official')).body).toMatchObject({ count: 0, news: [] });
}, 60_000);

test('only a crew link relays or chooses, one offer at a time, and none too long', async () => {
  const server = await serverFor();
  const [team, others] = [await newTeam(server), await newTeam(server)];
  for (const token of [team.viewer, team.car])
    expect((await bareSocket(server, '/api/relay', token)).first).toBe(CLOSE_CODES.revoked);
  const choose = async (token, role = 'rival') =>
    (
      await request(server, token, `POST /api/cars/${team.carId}/entrants`, {
        role,
        entrant: { reg: '7', number: '7' },
      })
    ).status;
  expect([
    await choose(team.viewer),
    await choose(others.crew),
    await choose(team.crew, 'boss'),
    await choose(team.crew),
  ]).toEqual([403, 404, 400, 200]);

  const relay = () => bareSocket(server, '/api/relay', team.crew);
  expect(await (await relay()).send(offerOf('$F,\0"'))).toBe('taken');
  for (const message of ['{', offerOf('x'.repeat(2 * MOST_OFFER_CHARS))])
    expect(await (await relay()).send(message)).toBe(CLOSE_CODES.badMessage);
  const hasty = await relay();
  for (let first = 1; first < 50; first++) hasty.socket.send(offerOf(heartbeat(first), first));
  expect(await hasty.closed).toBe(CLOSE_CODES.overLimit);
});

test('a long meeting is saved in place of its news, is forgotten after three days, and goes with its team', async () => {
  const server = await serverFor({ limits: { relayOffersPerSecond: Infinity, relayBytesPerSecond: Infinity } });
  const team = await newTeam(server);
  const relay = await bareSocket(server, '/api/relay', team.crew);
  for (let part = 0; part < 7; part++) {
    await relay.send(
      offerOf([...between(part ? 100 * part : -1, 100 * part + 100), 'x'.repeat(90_000)].join('\n'), part),
    );
  }
  expect(await server.query('SELECT count FROM meeting_news')).toEqual([{ count: 7 }]);
  const wall = await wallOn({ serverUrl: server.url, token: team.viewer });
  await untilHeard(wall, 700);
  expect(lapsOf(wall.official.state.get().run)).toEqual(lapsOf(runOnShow(meetingOf(between(-1, 700)))));

  await server.restart(() => server.query(`UPDATE meetings SET updated_at = now() - interval '73 hours'`));
  await until(async () => (await server.query('SELECT FROM meetings WHERE saved IS NULL')).length === 1);
  expect((await request(server, team.viewer, 'GET /api/official?after=7')).body).toEqual({
    count: 8,
    ageMs: null,
    start: null,
    news: [],
  });
  await request(server, team.car, 'DELETE /api/team');
  expect(await server.query('SELECT FROM meetings')).toEqual([]);
});

test('the command relays until its link is revoked, and never prints the link', async () => {
  const server = await serverFor();
  const [team, track] = [await newTeam(server), await trackWith()];
  const link = wallLink(server.url, team.crew);
  function relay(...args) {
    const running = promisify(execFile)(process.execPath, ['cli/src/main.ts', 'relay', ...args]);
    onTestFinished(() => void running.child.kill());
    return running.catch((failure) => failure);
  }
  const ended = relay(track.address, link);
  const wall = await wallOn({ serverUrl: server.url, token: team.viewer });
  await until(() => track.clients() === 1);
  track.send(RACE);
  await untilHeard(wall, 702);
  await request(server, team.car, 'DELETE /api/links/crew');

  const results = await Promise.all([
    ended,
    relay(link, track.address),
    relay(track.address, wallLink(server.url, team.viewer)),
  ]);
  expect(results).toMatchObject([
    {
      code: 1,
      stdout: expect.stringContaining('Passing it on'),
      stderr: expect.stringMatching(/^This link has been revoked.*\n$/),
    },
    { code: 1, stderr: expect.stringContaining('not a whole crew link') },
    { code: 1, stderr: 'This viewer link does not allow that.\n' },
  ]);
  expect(results.map(({ stdout, stderr }) => stdout + stderr).join()).not.toContain(team.crew);
}, 60_000);
