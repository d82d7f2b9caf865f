import { messageOf } from '@rtd/core/base/errors';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { openDatabase } from './database.ts';
import { startServer } from './server.ts';
import { settingsFrom } from './settings.ts';
import { loadLibrary } from './tracks.ts';

async function serve() {
  const webBuild = fileURLToPath(new URL('../../app/dist', import.meta.url));
  const webRoot = existsSync(webBuild) ? webBuild : undefined;
  const settings = settingsFrom(process.env);
  const server = await startServer({ ...settings, webRoot, log: process.stderr });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, server.stop);

  console.log(`Listening at ${server.url}`);
  if (!webRoot) console.log('There is no web build, so pit wall links will not open. Run `npm run build`.');
  if (!settings.joinCode) console.log('JOIN_CODE is not set, so no car can join.');
}

async function loadTracks(file: string) {
  const text = await readFile(file, 'utf8');
  const database = await openDatabase(settingsFrom(process.env));
  const { version, tracks } = await loadLibrary(database, text).finally(() => database.end());
  console.log(`Loaded version ${version}, with ${tracks.length} layouts.`);
}

try {
  const { 'load-tracks': file } = parseArgs({ options: { 'load-tracks': { type: 'string' } } }).values;
  await (file ? loadTracks(file) : serve());
} catch (error) {
  console.error(messageOf(error));
  process.exit(1);
}
