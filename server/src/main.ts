import { messageOf } from '@rtd/core/base/errors';
import { invitationLink } from '@rtd/core/wall/wire/library';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { openDatabase } from './database.ts';
import { startServer } from './server.ts';
import { settingsFrom } from './settings.ts';
import { loadLibrary } from './tracks.ts';
import { inviteAsKeeper } from './wall/library.ts';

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

/** For a team that has lost every device of its library. */
async function inviteTo(team: string) {
  const database = await openDatabase(settingsFrom(process.env));
  const token = await inviteAsKeeper(database, team).finally(() => database.end());
  console.log(`Put this after the server's address. It works once, within a day:\n${invitationLink('', token)}`);
}

try {
  const options = { 'load-tracks': { type: 'string' }, 'library-link': { type: 'string' } } as const;
  const { 'load-tracks': file, 'library-link': team } = parseArgs({ options }).values;
  await (file ? loadTracks(file) : team ? inviteTo(team) : serve());
} catch (error) {
  console.error(messageOf(error));
  process.exit(1);
}
