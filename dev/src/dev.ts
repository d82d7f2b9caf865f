import { UserError } from '@rtd/core/base/errors';
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { startBackend } from './backend.ts';
import { EMULATOR_ARGUMENTS, emulatorOptionsOf, exitWith, portOf } from './commandLine.ts';
import { createEmulator } from './emulator/emulator.ts';
import { wifiLogger } from './front/bridge.ts';
import { startFront } from './front/front.ts';
import { freePort, startMetro } from './front/metro.ts';

/** A browser keeps its data by address, so each run tries for the same one. */
const USUAL_PORT = 8090;

function loggerAt(address: string) {
  const [, host, port] = /^\[?([^[\]\s/]+)\]?:(\d+)$/.exec(address) ?? [];
  if (!host) throw new UserError(`--logger must be HOST:PORT, not "${address}".`);
  return wifiLogger(host, portOf(port));
}

async function main() {
  const { values } = parseArgs({
    options: { ...EMULATOR_ARGUMENTS, logger: { type: 'string' }, port: { type: 'string' } },
  });
  const { logger: address, port: typedPort, ...forEmulator } = values;
  const [misplaced] = Object.keys(forEmulator);
  if (address !== undefined && misplaced)
    throw new UserError(`--${misplaced} is for the emulator, which --logger replaces.`);
  const port = typedPort === undefined ? await freePort(USUAL_PORT) : portOf(typedPort);
  const logger = address === undefined ? createEmulator(await emulatorOptionsOf(forEmulator)) : loggerAt(address);

  if (existsSync('.env')) process.loadEnvFile();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  console.log('Bundling the app. Its address will follow.');
  const [app, { serverUrl, podiumUrl }] = await Promise.all([startMetro(exitWith), startBackend()]);
  const { url } = await startFront({ app, loggers: [logger], serverUrl, podiumUrl, port });
  console.log(`\n${logger.name} is waiting. Open ${url}\n`);
}

await main().catch(exitWith);
