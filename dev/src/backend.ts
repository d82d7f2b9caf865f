import { messageOf } from '@rtd/core/base/errors';
import { startServer } from '@rtd/server/server';
import { startPodiumStandIn } from './podium/standIn.ts';

export const DEV_JOIN_CODE = 'paddock-pass';

interface Options {
  /** Keeps development's tables apart from any others in the database. */
  schema?: string;
  say?(line: string): void;
}

/** The vendor's stand-in and our own server, both on loopback. Without a database, only the stand-in runs. */
export async function startBackend({ schema = 'rtd_dev', say = console.log }: Options = {}) {
  const podium = await startPodiumStandIn();
  const databaseUrl = process.env.DATABASE_URL;
  const server = await startServer({ databaseUrl, schema, joinCode: DEV_JOIN_CODE }).catch(
    (error) => void say(`Running without the pit wall and track updates. ${messageOf(error)}`),
  );

  return {
    serverUrl: server?.url,
    database: { databaseUrl, schema },
    podiumUrl: podium.url,
    stop: async () => void (await Promise.all([podium.stop(), server?.stop()])),
  };
}
