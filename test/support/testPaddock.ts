import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { createReadings } from '@rtd/core/channels/readings';
import { createConnection } from '@rtd/core/logger/connection';
import { searchLinkPreference } from '@rtd/core/logger/devices';
import { loggerSource } from '@rtd/core/logger/loggerSource';
import { createRecorder } from '@rtd/core/recording/recorder';
import { createFeed } from '@rtd/core/sources/feed';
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

/** The real connection, adapters, feed and recorder, just after the wizard. Pass `sql` again to restart the app. */
export async function phoneIn(paddock, { clock, link = 'ble', sql = nodeSqlite() }) {
  const storage = await openStorage(sql, clock);
  await storage.preferences.set(searchLinkPreference, link);
  const transports = simulatedTransports(paddock, clock);
  const base = { ...storage, sql, transports, readings: createReadings(clock), secrets: memorySecrets() };
  const connection = createConnection(base);
  const feed = createFeed({ ...base, sources: [loggerSource(connection)] });
  const recorder = createRecorder({ ...base, feed });
  feed.onSample(recorder.take);
  feed.onGap(recorder.markGap);
  feed.onTick(recorder.tick);
  connection.start();
  return { ...base, connection, feed, recorder, state: connection.state.get };
}
