import { Declined } from '@rtd/core/wall/wire/uplink';
import type { Queries } from '../database.ts';
import type { Access } from './access.ts';
import type { Wall } from './context.ts';

/** Samples stop at this share of the quota. The rest keeps laps, stops and edits coming to the wall. */
const FULL_FROM = 0.95;
/** The library's stop sooner, so that a season's old sessions cannot leave a race without room. */
const LIBRARY_FULL_FROM = 0.9;
const ROW_BYTES = 200;
/** A car can pass the quota by this much. */
const MEASURE_EVERY_BYTES = 1_000_000;
const MEASURE_EVERY_MS = 60_000;

export class NoRoom extends Declined {
  constructor() {
    super('The team’s space on the server is full.');
  }
}

type Space = Pick<Wall, 'limits'> & { database: Queries };

export async function spaceUsed({ database }: Space, teamId: string) {
  const { rows } = await database.query<{ sessions: number; bytes: number }>(
    `SELECT count(*)::float8 AS sessions, (
       coalesce(sum(stored_bytes + pg_column_size(held) + pg_column_size(without_position)), 0)
       + coalesce(sum(pg_column_size(card)), 0)
       + (SELECT coalesce(sum(length(file)), 0) FROM shares WHERE team_id = $1)
       + (SELECT coalesce(sum(stored_bytes), 0) FROM shelves WHERE team_id = $1))::float8 AS bytes
     FROM sessions WHERE team_id = $1`,
    [teamId],
  );
  return rows[0];
}

async function shareUsed(wall: Space, teamId: string) {
  const { sessions, bytes } = await spaceUsed(wall, teamId);
  return Math.max(bytes / wall.limits.bytesPerTeam, sessions / wall.limits.sessionsPerTeam);
}

export const isTeamFull = async (wall: Wall, teamId: string) => (await shareUsed(wall, teamId)) >= FULL_FROM;

/** For a link to laps, which must leave a race as much room as the library does. */
export const hasRoomFor = async (space: Space, teamId: string, bytes: number) =>
  (await shareUsed(space, teamId)) + bytes / space.limits.bytesPerTeam < LIBRARY_FULL_FROM;

/** Holds one socket to its team's quota, without adding it all up for each message. */
export async function watchQuota(wall: Wall, { teamId, carId }: Access, onChange: (isFull: boolean) => Promise<void>) {
  const ceilings = { samples: carId ? FULL_FROM : LIBRARY_FULL_FROM, record: 1 };
  const stepBytes = Math.min(MEASURE_EVERY_BYTES, wall.limits.bytesPerTeam / 100);
  const measured = async () => ({ share: await shareUsed(wall, teamId), atMs: performance.now(), bytesSince: 0 });
  let used = await measured();
  const isFull = () => used.share >= ceilings.samples;

  async function measure() {
    const wasFull = isFull();
    used = await measured();
    if (isFull() !== wasFull) await onChange(isFull());
  }

  return {
    isFull,
    /** Throws NoRoom. */
    async claim(what: 'samples' | 'record', bytes: number) {
      if (used.bytesSince >= stepBytes) await measure();
      if (used.share >= ceilings[what]) throw new NoRoom();
      used.bytesSince += ROW_BYTES + bytes;
    },
    /** Notices room that was made, or that the team's other cars have taken. */
    async refresh() {
      if (isFull() || performance.now() - used.atMs > MEASURE_EVERY_MS) await measure();
    },
  };
}

export type Quota = Awaited<ReturnType<typeof watchQuota>>;
