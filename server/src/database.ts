import { UserError } from '@rtd/core/base/errors';
import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';
import { fileURLToPath } from 'node:url';
import pg from 'pg';

export interface DatabaseAddress {
  databaseUrl: string | undefined;
  /** Created if it is missing. */
  schema?: string;
}

export type Database = pg.Pool;
/** The pool, or one transaction. */
export type Queries = Pick<Database, 'query'>;

const CONNECT_WITHIN_MS = 5000;
const ANSWER_WITHIN_MS = 60_000;

/** Connects, and brings the tables up to date. Processes that start together take turns. */
export async function openDatabase({ databaseUrl, schema = 'public' }: DatabaseAddress): Promise<Database> {
  if (!databaseUrl) throw new UserError('DATABASE_URL is not set: see .env.example.');
  const connection = {
    connectionString: databaseUrl,
    options: `-c search_path=${schema}`,
    application_name: `rtd_${schema}`,
    connectionTimeoutMillis: CONNECT_WITHIN_MS,
    keepAlive: true,
  };

  // A migration may copy every sample, so it has no time limit.
  const dbClient = new pg.Client(connection).on('error', noop);
  await dbClient.connect().catch((error: NodeJS.ErrnoException) => {
    throw new UserError(`PostgreSQL cannot be reached at DATABASE_URL (${error.message || error.code}).`);
  });
  await runner({
    dbClient,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    schema,
    createSchema: schema !== 'public',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: noop,
  }).finally(() => dbClient.end());

  // The pool replaces a connection that broke while idle, and a query on a broken one rejects.
  return new pg.Pool({ ...connection, query_timeout: ANSWER_WITHIN_MS })
    .on('error', noop)
    .on('connect', (client) => client.on('error', noop));
}

export async function inTransaction<T>(database: Database, work: (transaction: Queries) => Promise<T>) {
  const client = await database.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Ending the connection undoes the work, even where the connection is what failed.
    client.release(true);
    throw error;
  }
}
