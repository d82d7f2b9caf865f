import { parseArgs } from 'node:util';
import { choiceOf, EMULATOR_ARGUMENTS, emulatorOptionsOf, exitWith, portOf } from './commandLine.ts';
import { createEmulator } from './emulator/emulator.ts';
import { LINKS } from './emulator/port.ts';
import { serveTcp } from './emulator/tcp.ts';

const SETTINGS = { factory: 'at factory settings', car: 'set up for the simulated car' };

async function main() {
  const { values } = parseArgs({
    options: {
      ...EMULATOR_ARGUMENTS,
      port: { type: 'string', default: '7223' },
      link: { type: 'string' },
      settings: { type: 'string' },
    },
  });
  const port = portOf(values.port);
  const isBle = values.model === 'ble';
  const link = choiceOf('link', values.link ?? (isBle ? 'ble' : 'wifi'), LINKS);
  // Whoever names a real model wants to see how that logger answers, so it starts as a new one does.
  const settings = choiceOf('settings', values.settings ?? (values.model && !isBle ? 'factory' : 'car'), SETTINGS);

  const emulator = createEmulator({ ...(await emulatorOptionsOf(values)), factorySettings: settings === 'factory' });
  const { address } = await serveTcp(emulator, { port, link });
  console.log(
    `${emulator.name}, ${values.log ? `replaying ${values.log}` : SETTINGS[settings]}, listening on ${address}`,
  );
}

await main().catch(exitWith);
