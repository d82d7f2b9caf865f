import { startServer } from '@rtd/server/server';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';

export const JOIN_CODE = 'green-flag-0001';

/** A schema of one test's own, in the PostgreSQL that DATABASE_URL names. */
export function testSchema() {
  if (existsSync('.env')) process.loadEnvFile();
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('These tests need a PostgreSQL server. Set DATABASE_URL: see .env.example.');
  const schema = `test_${randomBytes(6).toString('hex')}`;

  async function query(text: string, values: unknown[] = []) {
    const client = new pg.Client({ connectionString: databaseUrl, options: `-c search_path=${schema}` });
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }
  return { databaseUrl, schema, query, drop: () => query(`DROP SCHEMA IF EXISTS ${schema} CASCADE`) };
}

/** The real server on loopback. `stop` also drops its schema. */
export async function testServer(options: Partial<Parameters<typeof startServer>[0]> = {}) {
  const database = testSchema();
  const settings = { ...database, joinCode: JOIN_CODE, ...options };
  let server = await startServer(settings);
  const port = Number(new URL(server.url).port);
  return {
    ...database,
    url: server.url,
    /** A second process, as far as the database can tell. */
    startTwin: () => startServer(settings),
    async restart(whileDown?: () => Promise<unknown>) {
      await server.stop();
      await whileDown?.();
      server = await startServer({ ...settings, port });
    },
    async stop() {
      await server.stop();
      await database.drop();
    },
  };
}
