import { UserError } from '@rtd/core/base/errors';
import { bundledIndex, bundledLibrary } from '@rtd/core/tracks/bundledLibrary';
import { trackLibrarySchema } from '@rtd/core/tracks/track';
import { attempt } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Database } from './database.ts';

/** The app's own library counts as loaded, so a new server has one and an update brings its newer one. */
async function newestVersion(database: Database): Promise<number> {
  const { rows } = await database.query('SELECT greatest(max(version), $1) AS version FROM track_libraries', [
    (await bundledIndex()).version,
  ]);
  return rows[0].version;
}

export async function loadLibrary(database: Database, text: string) {
  const [fault, json] = attempt(() => JSON.parse(text.trim()));
  if (fault) throw new UserError('That file is not JSON.');
  const { data: library, error } = trackLibrarySchema.safeParse(json);
  if (error)
    throw new UserError(`That is no track library: ${error.issues[0].path.join('.')}: ${error.issues[0].message}`);

  const newest = await newestVersion(database);
  if (library.version <= newest) throw new UserError(`Apps take only a higher version. Make it more than ${newest}.`);
  await database.query('INSERT INTO track_libraries (version, json) VALUES ($1, $2)', [
    library.version,
    JSON.stringify(library),
  ]);
  return library;
}

export function serveTracks(app: FastifyInstance, database: Database) {
  async function prepare(version: number) {
    const { rows } = await database.query('SELECT json FROM track_libraries WHERE version = $1', [version]);
    const json: string = rows[0]?.json ?? JSON.stringify(await bundledLibrary());
    return { version, json, gzipped: await promisify(gzip)(json), etag: `W/"${hash('sha1', json, 'base64url')}"` };
  }
  let served: Awaited<ReturnType<typeof prepare>> | undefined;

  app.get('/tracks', { compress: false }, async ({ headers }, reply) => {
    const version = await newestVersion(database);
    if (served?.version !== version) served = await prepare(version);

    reply.headers({ etag: served.etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (headers['if-none-match']?.includes(served.etag)) return reply.code(304).send();
    reply.type('application/json');
    if (!headers['accept-encoding']?.includes('gzip')) return served.json;
    return reply.header('content-encoding', 'gzip').send(served.gzipped);
  });
}
