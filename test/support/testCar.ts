import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { createListeners } from '@rtd/core/base/listeners';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { watched } from '@rtd/core/base/watched';
import { startCockpit } from '@rtd/core/cockpit/cockpit';
import { startOnDevice } from '@rtd/core/cockpit/startOnDevice';
import { openStorage } from '@rtd/core/storage/storage';
import { testClock } from './testClock.ts';

export const channel = (name, units = '', precision = 2, more = {}) => ({
  name,
  units,
  precision,
  min: 0,
  max: 0,
  rateHz: 10,
  ...more,
});

/** A connected logger that says only what the test makes it say. */
function playedLogger() {
  const [frames, pushes, meetings] = [createListeners(), createListeners(), createListeners()];
  const [toLogger, quickRetries] = [[], { holds: 0 }];
  const connection = {
    state: watched({ phase: 'connected', isLogging: false, logger: null }),
    status: watched(null),
    onFrame: frames.subscribe,
    onPush: pushes.subscribe,
    onMet: meetings.subscribe,
    send: async (name, body) => void toLogger.push({ [name]: body }),
    request: async () => ({}),
    holdQuickRetries: () => (quickRetries.holds++, () => quickRetries.holds--),
    start() {},
    async stop() {},
  };
  const send = (channels, values) => frames.emit({ channels, values: Float64Array.from(values) });
  return { connection, send, pushFromLogger: pushes.emit, meet: meetings.emit, toLogger, quickRetries };
}

/** The real cockpit, on frames that the test sends. Pass `sql` or `disk`, and `clock`, again to restart the app. */
export async function testCar(
  { disk = undefined, sql = disk ? undefined : nodeSqlite(), clock = testClock() } = {},
  ports = {},
) {
  const [logger, spoken] = [playedLogger(), []];
  const usual = { transports: {}, secrets: memorySecrets(), speech: { say: (words) => spoken.push(words) } };
  const cockpit = disk
    ? await startOnDevice({ ...usual, ...ports, disk, clock }, logger.connection)
    : await startCockpit(await openStorage(sql, clock), { ...usual, ...ports }, logger.connection);
  return { ...cockpit, ...logger, sql, disk, clock, spoken };
}
