import { watched } from '@rtd/core/base/watched';
import { loadPreferences } from '@rtd/core/database/preferences';
import { analyticsPreference, reportConnections, reportUsage } from '@rtd/core/usage/usage';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { testSchema } from '../../test/support/testServer.ts';
import { until } from '../../test/wall/testing/networkedCar.ts';
import { serverFor } from '../../test/wall/testing/team.ts';
import { openDatabase } from './database.ts';
import { startServer } from './server.ts';
import { settingsFrom } from './settings.ts';
import { loadLibrary } from './tracks.ts';

const MAIN = path.join(import.meta.dirname, 'main.ts');
const RACEWAY = {
  id: 't-101',
  name: 'Sample Raceway',
  lengthM: 3200,
  startFinish: { lat: 45.1, lon: -122.3 },
  sectors: [],
};

async function folderWith(files) {
  const folder = await mkdtemp(path.join(tmpdir(), 'rtd-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  for (const [name, text] of Object.entries(files)) await writeFile(path.join(folder, name), text);
  return folder;
}

test('the track library is served compressed, is not sent twice, and gives way to a newer one', async () => {
  const server = await serverFor();
  const first = await fetch(`${server.url}/tracks`);
  const { version, tracks } = await first.json();
  expect(first.headers.get('content-encoding')).toBe('gzip');
  expect(tracks.find(({ name }) => name === 'Sonoma Raceway').startFinish.lat).toBeCloseTo(38.16, 1);
  const again = () => fetch(`${server.url}/tracks`, { headers: { 'if-none-match': first.headers.get('etag') } });
  expect((await again()).status).toBe(304);

  const database = await openDatabase(server);
  onTestFinished(() => database.end());
  const load = (library) => loadLibrary(database, JSON.stringify(library));
  await expect(load({ version, tracks: [RACEWAY] })).rejects.toThrow(`more than ${version}`);
  await expect(load({ version: version + 1, tracks: [{ id: 'x', name: 'X' }] })).rejects.toThrow(
    'tracks.0.startFinish',
  );
  await load({ version: version + 1, tracks: [RACEWAY] });
  expect(await (await again()).json()).toMatchObject({ version: version + 1, tracks: [RACEWAY] });
});

test('only the three usage events and their fields are counted', async () => {
  const server = await serverFor();
  const headers = { 'content-type': 'application/json' };
  for (const [status, event] of [
    [204, { name: 'connected', transport: 'ble', model: 'RCP_MK3' }],
    [204, { name: 'session_imported', laps: 3 }],
    [204, { name: 'stream_started' }],
    [204, { name: 'stream_started' }],
    [400, { name: 'stream_started', lat: 38.16 }],
    [400, { name: 'session_imported' }],
    [400, { name: 'opened' }],
  ]) {
    expect((await fetch(`${server.url}/events`, { method: 'POST', headers, body: JSON.stringify(event) })).status).toBe(
      status,
    );
  }
  expect(await server.query('SELECT name, fields, count::int FROM events ORDER BY name')).toEqual([
    { name: 'connected', fields: { transport: 'ble', model: 'RCP_MK3' }, count: 1 },
    { name: 'session_imported', fields: { laps: 3 }, count: 1 },
    { name: 'stream_started', fields: {}, count: 2 },
  ]);
});

test('the app reports nothing before opt-in, never a serial number, and no failure to report', async () => {
  const sent = [];
  const needs = {
    homeUrl: 'http://127.0.0.1',
    preferences: await loadPreferences(),
    connection: { state: watched({}) },
    fetch: async (_url, { body }) => Promise.reject(sent.push(JSON.parse(body))),
  };
  const connect = () =>
    needs.connection.state.set({ device: { link: 'wifi' }, logger: { modelCode: 'RCT', serial: 'S' } });
  reportConnections(needs);
  connect();
  reportUsage(needs, { name: 'stream_started' });
  await needs.preferences.set(analyticsPreference, true);
  connect();
  needs.connection.state.patch({ isLogging: true });
  expect(sent).toEqual([{ name: 'connected', transport: 'wifi', model: 'RCT' }]);
});

test('any page address gets the app, and only its hashed files are cached for good', async () => {
  const script = `index-${'0'.repeat(32)}.js`;
  const { url } = await serverFor({ webRoot: await folderWith({ 'index.html': 'the app', [script]: 'its code' }) });
  const get = async (address, accept = 'text/html') => {
    const response = await fetch(url + address, { headers: { accept } });
    return [response.status, response.ok && (await response.text()), response.headers.get('cache-control')];
  };
  for (const page of ['/', '/wall', '/settings/pit-wall'])
    expect(await get(page)).toEqual([200, 'the app', 'no-cache']);
  expect(await get(`/${script}`)).toEqual([200, 'its code', expect.stringContaining('immutable')]);
  expect(await get('/gone.js', '*/*')).toEqual([404, false, 'no-store']);
  expect(await get('/api/gone')).toEqual([404, false, 'no-store']);
});

test('a missing database or a weak join code stops the start, and says why', async () => {
  await expect(startServer({ databaseUrl: undefined })).rejects.toThrow('DATABASE_URL is not set');
  const absent = Object.assign(new URL(testSchema().databaseUrl), { pathname: '/no_such_database' });
  await expect(startServer({ databaseUrl: absent.href })).rejects.toThrow('PostgreSQL cannot be reached');
  expect(() => settingsFrom({ JOIN_CODE: 'elevenchars' })).toThrow('JOIN_CODE is wrong: use 12 characters or more.');
  expect(settingsFrom({ TEAM_QUOTA_MB: '200' }).limits).toEqual({ bytesPerTeam: 200_000_000 });
  expect(settingsFrom({ JOIN_CODE: 'twelve-chars', PORT: '' })).toMatchObject({ joinCode: 'twelve-chars', port: 3000 });
});

test('while PostgreSQL hangs, the health check fails without waiting as other requests do, and then recovers', async () => {
  const real = new URL(testSchema().databaseUrl);
  const pipes = [];
  let isHanging = false;
  const proxy = createServer((client) => {
    const postgres = connect(real.port || 5432, real.hostname);
    for (const socket of [client, postgres]) socket.on('error', () => {});
    pipes.push([postgres, client]);
    client.pipe(postgres);
    if (!isHanging) postgres.pipe(client);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());
  const databaseUrl = Object.assign(new URL(real), { host: `127.0.0.1:${proxy.address().port}` }).href;
  const { url } = await serverFor({ databaseUrl, limits: { healthWithinMs: 200 } });
  const statusOf = async (route) => (await fetch(url + route)).status;
  await until(async () => (await statusOf('/health')) === 200);

  isHanging = true;
  for (const [postgres] of pipes) postgres.unpipe();
  const [health, other] = [statusOf('/health'), statusOf('/tracks')];
  expect(await Promise.race([health, other.then(() => 'the other request ended first')])).toBe(503);

  isHanging = false;
  for (const [postgres, client] of pipes) postgres.pipe(client);
  await other;
  await until(async () => (await statusOf('/health')) === 200);
});

test('the command loads a library, and the server serves it and ends cleanly on a signal', async () => {
  const { schema, drop } = testSchema();
  onTestFinished(drop);
  const env = { ...process.env, DATABASE_SCHEMA: schema, HOST: '127.0.0.1', PORT: '0' };
  const folder = await folderWith({ 'tracks.json': `\ufeff${JSON.stringify({ version: 2e9, tracks: [RACEWAY] })}` });
  const loading = promisify(execFile)(process.execPath, [MAIN, '--load-tracks', `${folder}/tracks.json`], { env });
  const server = spawn(process.execPath, [MAIN], { env });
  onTestFinished(() => void server.kill());

  const [url] = /http\S+/.exec(await once(server.stdout, 'data'));
  expect((await loading).stdout).toContain('Loaded version 2000000000');
  expect(await (await fetch(`${url}/health`)).json()).toEqual({ ok: true });
  expect((await (await fetch(`${url}/tracks`)).json()).tracks).toHaveLength(1);
  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});
