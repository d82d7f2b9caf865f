import { encodeBlock } from '@rtd/core/sessions/packing/blockCodec';
import { PROTOCOL_VERSION } from '@rtd/core/wall/wire/socket';
import { packUplink } from '@rtd/core/wall/wire/uplink';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { JOIN_CODE } from '../../support/testServer.ts';
import { CHANNELS } from './networkedCar.ts';

export const SESSION = { id: 'race', startMs: 0, startedUtcMs: 0 };
export const RUN = { type: 'run', session: SESSION, channels: CHANNELS, fromMs: 0 };
export const BATCH = { type: 'batch', deltaMs: null };

export const samplesAt = (tMs, channels = CHANNELS, valueAt = (atMs) => atMs) =>
  encodeBlock({ channels, tMs: Float64Array.from(tMs), columns: channels.map(() => Float64Array.from(tMs, valueAt)) });

export async function request({ url }, token, route, body) {
  const [method, path] = route.split(' ');
  const headers = { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) };
  const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
  return { status: response.status, body: await response.json() };
}

export const join = (server, fields) =>
  request(server, '', 'POST /api/cars', { joinCode: JOIN_CODE, carNumber: '1', team: { name: 'Bare' }, ...fields });

export async function newTeam(server) {
  const { carId, carToken: car } = (await join(server)).body;
  const link = async (role) => (await request(server, car, `POST /api/links/${role}`, {})).body.token;
  return { carId, car, crew: await link('crew'), viewer: await link('viewer') };
}

export const libraryTokenOf = async (server, team) =>
  (await request(server, team.car, 'POST /api/library/devices', { name: 'Laptop' })).body.token;

/** A socket with none of the app's manners. `next` gives the type of the next message, or the code it closed with. */
export async function bareSocket({ url }, path, token) {
  const socket = new WebSocket(url + path);
  onTestFinished(() => socket.terminate());
  const closed = new Promise((resolve) => socket.on('close', resolve).on('error', () => {}));
  const next = () => Promise.race([once(socket, 'message').then(([json]) => JSON.parse(json).type), closed]);
  await once(socket, 'open');
  if (token) socket.send(JSON.stringify({ version: PROTOCOL_VERSION, token }));
  const send = (bytes) => (socket.send(bytes), next());
  return { socket, closed, next, send, ask: (...message) => send(packUplink(...message)), first: await next() };
}
