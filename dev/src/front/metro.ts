import { UserError } from '@rtd/core/base/errors';
import { retry } from 'es-toolkit';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { LOOPBACK } from '../emulator/tcp.ts';
import { runExpo } from './expo.ts';

/** The preferred port if it is free, or else any that is. */
export async function freePort(preferred = 0): Promise<number> {
  const probe = createServer();
  await once(probe.listen(preferred, LOOPBACK), 'listening').catch(() => once(probe.listen(0, LOOPBACK), 'listening'));
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function buildFirstBundle(url: string) {
  const page = await retry(() => fetch(url), { retries: 1200, delay: 100 });
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (script) await (await fetch(new URL(script, url))).arrayBuffer();
}

/** Starts Metro on loopback and waits for its first web bundle. It ends with this process. */
export async function startMetro(onFailure: (error: Error) => void) {
  const port = await freePort();
  const metro = runExpo('start', '--localhost', '--port', String(port));
  process.on('exit', () => metro.kill());
  metro.on('exit', () => onFailure(new UserError('Metro has stopped.')));
  // Metro's own address would give the app without its logger, so it is kept out of sight.
  createInterface(metro.stdout).on('line', (line) => !line.includes(`:${port}`) && line.trim() && console.log(line));

  const metroUrl = `http://${LOOPBACK}:${port}`;
  await buildFirstBundle(metroUrl);
  return { metroUrl };
}
