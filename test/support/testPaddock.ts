import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { startCockpit } from '@rtd/core/cockpit/cockpit';
import { searchLinkPreference } from '@rtd/core/logger/devices';
import { openStorage } from '@rtd/core/storage/storage';
import { once } from 'es-toolkit';
import { simulatedTransports } from '../../dev/app/radios/simulatedTransports.ts';

/** Emulators by id, in the same process. `garble` changes what they send. */
export function paddockOf(loggers, behaviour = 'ble') {
  const paddock = {
    garble: (bytes) => bytes,
    /** The id asked for, each time a link is tried. */
    tries: [] as string[],
    devices: async () => Object.entries(loggers).flatMap(([id, { name, isOn }]) => (isOn ? [{ id, name }] : [])),
    async open(id, onBytes, onEnd) {
      paddock.tries.push(id);
      const onClosed = once(onEnd);
      const pipe = loggers[id].connect(behaviour, { onBytes: (bytes) => onBytes(paddock.garble(bytes)), onClosed });
      async function close() {
        pipe.close();
        onClosed();
      }
      return { write: async (bytes) => pipe.write(bytes), close };
    },
  };
  return paddock;
}

/** The real cockpit and adapters, just after the wizard. Pass `sql` again to restart the app. */
export async function phoneIn(paddock, { clock, link = 'ble', sql = nodeSqlite(), secrets = memorySecrets() }) {
  const storage = await openStorage(sql, clock);
  await storage.preferences.set(searchLinkPreference, link);
  const transports = simulatedTransports(paddock, clock);
  const cockpit = await startCockpit(storage, { transports, secrets });
  return { ...cockpit, sql, state: cockpit.connection.state.get };
}
