import { UserError } from '@rtd/core/base/errors';
import { joinLink } from '@rtd/core/wall/wire/team';
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { DEV_JOIN_CODE, startBackend } from './backend.ts';
import { EMULATOR_ARGUMENTS, emulatorOptionsOf, exitWith, portOf } from './commandLine.ts';
import { feedFor, startDevTiming } from './field/devTiming.ts';
import { wifiLogger } from './front/bridge.ts';
import { startFront } from './front/front.ts';
import { freePort, startMetro } from './front/metro.ts';
import { fitOut } from './standIns/fitOut.ts';

/** A browser keeps its data by address, so each run tries for the same one. */
const USUAL_PORT = 8090;

function loggerAt(address: string) {
  const [, host, port] = /^\[?([^[\]\s/]+)\]?:(\d+)$/.exec(address) ?? [];
  if (!host) throw new UserError(`--logger must be HOST:PORT, not "${address}".`);
  return wifiLogger(host, portOf(port));
}

async function main() {
  const { values } = parseArgs({
    options: {
      ...EMULATOR_ARGUMENTS,
      sources: { type: 'string' },
      feed: { type: 'string' },
      logger: { type: 'string' },
      port: { type: 'string' },
    },
  });
  const { logger: address, port: typedPort, feed: typedFeed, ...forEmulator } = values;
  const [misplaced] = Object.keys(forEmulator);
  if (address !== undefined && misplaced)
    throw new UserError(`--${misplaced} is for the emulator, which --logger replaces.`);
  const port = typedPort === undefined ? await freePort(USUAL_PORT) : portOf(typedPort);
  const emulated = address === undefined ? await emulatorOptionsOf(forEmulator) : {};
  const feed = await feedFor(typedFeed, emulated);
  const { loggers, standIns } =
    address === undefined
      ? fitOut((values.sources ?? 'logger').split(','), emulated)
      : { loggers: [loggerAt(address)], standIns: [] };

  if (existsSync('.env')) process.loadEnvFile();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());
  console.log('Bundling the app. Its address will follow.');
  const [app, { serverUrl, podiumUrl, database }] = await Promise.all([startMetro(exitWith), startBackend()]);
  const timing = feed && serverUrl ? await startDevTiming(feed, serverUrl, database) : undefined;
  const { url } = await startFront({ app, loggers, standIns, timing, serverUrl, podiumUrl, port });
  if (serverUrl) console.log(`Pit wall join link: ${joinLink(url, DEV_JOIN_CODE)}`);
  const names = [...loggers, ...standIns].map(({ name }) => name);
  console.log(`\n${new Intl.ListFormat('en').format(names)} ${names.length > 1 ? 'are' : 'is'} waiting. Open ${url}\n`);
}

await main().catch(exitWith);
