import { laps, raceOf } from '@rtd/core/official/testing/feeds';
import { simulatedCar } from '@rtd/dev/car/car';
import { feedFor, startDevTiming } from '@rtd/dev/field/devTiming';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { until } from './testing/networkedCar.ts';
import { joinedCar, serverFor, wallOf } from './testing/team.ts';

/** Car 8's wall, with the feed relayed as `npm run dev` does it. */
async function wallWith(feed) {
  const server = await serverFor();
  const timing = await startDevTiming(feed, server.url, server);
  onTestFinished(timing.stop);
  const car = await joinedCar(server, undefined, '8');
  await car.driveLive(2000);
  const wall = await wallOf(car);
  return { ...wall, run: () => wall.official.state.get().run };
}

async function fileOf(name, content) {
  const folder = await mkdtemp(join(tmpdir(), 'feed-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, name), content);
  return join(folder, name);
}

test('the simulated field reaches a team’s wall by itself, with our car under the team’s number', async () => {
  const source = simulatedCar();
  const wall = await wallWith(await feedFor(undefined, { source }));
  let driveMs = 0;
  await until(() => (source.driveTo((driveMs += 1000)), wall.official.entrantOf(wall.car)));
  expect(wall.official.entrantOf(wall.car).name).toBe('Simulated car');
  expect(wall.run().entrants).toHaveLength(18);
});

test('--feed replays a gzipped recording, and refuses a file that is none', async () => {
  const lines = raceOf({ 8: laps(3, 20), 9: laps(3, 21) }).map((line) => `12:00:00 ${line}`);
  const wall = await wallWith(await feedFor(await fileOf('race.rmon.gz', gzipSync(lines.join('\n'))), { speed: 200 }));
  await until(() => wall.run()?.heartbeat.raceMs === 65_000);
  expect(wall.official.entrantOf(wall.car).passings.map(({ atMs }) => atMs)).toEqual([1000, 21_000, 41_000, 61_000]);
  await expect(feedFor(await fileOf('notes.txt', 'Tyres'), {})).rejects.toThrow('is not an RMonitor timing feed');
});
