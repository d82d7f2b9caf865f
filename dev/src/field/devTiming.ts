import { nodeClock } from '@rtd/cli/nodeClock';
import { relayFromNode } from '@rtd/cli/nodeRelay';
import type { Relay } from '@rtd/core/wall/relay/relay';
import { openDatabase, type DatabaseAddress } from '@rtd/server/database';
import { hashOf, newToken } from '@rtd/server/wall/access';
import { noop, once, range } from 'es-toolkit';
import type { SimulatedCar } from '../car/car.ts';
import type { EmulatorOptions } from '../emulator/emulator.ts';
import { simulatedField } from './field.ts';
import { replayedFeed } from './replay.ts';
import { serveFeed, type TimingFeed } from './rmonitor.ts';

const LINK_NAME = 'Simulated timing';
const LOOK_EVERY_MS = 1000;
const YELLOWS = { count: 16, firstMs: 9 * 60_000, everyMs: 31 * 60_000, forMs: 4 * 60_000 };

type DevFeed = TimingFeed & { onTeam?(carNumber: string): void };

/** By `--feed`. Without it, there is a field only around a simulated car. */
export async function feedFor(
  typed: string | undefined,
  { source, speed }: EmulatorOptions,
): Promise<DevFeed | undefined> {
  if (typed !== undefined) return typed === 'none' ? undefined : replayedFeed(typed, nodeClock(), speed);
  if (!source || !('driveTo' in source)) return undefined;
  // Each start is a new run to a wall that has heard the last.
  const [runId, startDayMs] = [Math.floor(Date.now() / 1000) % 1e8, Date.now() % 86_400_000];
  const field = simulatedField(source as SimulatedCar, { runId, startDayMs });
  // With nobody on the wall, the car is left to lap at full speed.
  const planYellows = once(() => {
    for (const index of range(YELLOWS.count))
      field.throwYellow(YELLOWS.forMs, YELLOWS.firstMs + index * YELLOWS.everyMs);
  });
  return { ...field, onTeam: (carNumber) => (field.renumber(carNumber), planYellows()) };
}

/** Plays the crew's laptop: runs the real relay, with a crew link of its own, for each team whose car is on the wall. */
export async function startDevTiming(feed: DevFeed, serverUrl: string, databaseAddress: DatabaseAddress) {
  const [track, database] = await Promise.all([serveFeed(feed), openDatabase(databaseAddress)]);
  const relays = new Map<string, Relay | undefined>();
  await database.query('DELETE FROM tokens WHERE name = $1', [LINK_NAME]);

  async function look() {
    const { rows } = await database.query(
      `SELECT DISTINCT ON (team_id) team_id AS "teamId", number FROM cars
       WHERE reported_at > now() - interval '10 seconds' ORDER BY team_id, joined_at`,
    );
    for (const { teamId, number } of rows.filter((row) => !relays.has(row.teamId))) {
      const token = newToken();
      relays.set(teamId, undefined);
      await database.query(`INSERT INTO tokens (team_id, role, hash, name) VALUES ($1, 'crew', $2, $3)`, [
        teamId,
        hashOf(token),
        LINK_NAME,
      ]);
      feed.onTeam?.(number);
      relays.set(teamId, relayFromNode(track.address, { serverUrl, token }));
    }
  }

  const looking = setInterval(() => look().catch(noop), LOOK_EVERY_MS);
  function standDown() {
    clearInterval(looking);
    for (const relay of relays.values()) relay?.stop();
  }
  return {
    port: track.port,
    /** Leaves the relaying to somebody else. */
    standDown,
    stop: async () => void (standDown(), await Promise.all([track.close(), database.end()])),
  };
}
