import { nodeSqlite } from '@rtd/cli/nodeSqlite';
import { createListeners } from '@rtd/core/base/listeners';
import { memorySecrets } from '@rtd/core/base/memorySecrets';
import { watched } from '@rtd/core/base/watched';
import { createReadings } from '@rtd/core/channels/readings';
import { loggerSource } from '@rtd/core/logger/loggerSource';
import { findInterrupted } from '@rtd/core/recording/interrupted';
import { createRecorder } from '@rtd/core/recording/recorder';
import { createFeed } from '@rtd/core/sources/feed';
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

/** Real storage, feed and recorder on frames that the test sends. Pass `sql` and `clock` again to restart the app. */
export async function testCar({ sql = nodeSqlite(), clock = testClock() } = {}) {
  const storage = await openStorage(sql, clock);
  const frames = createListeners();
  const connection = {
    state: watched({ phase: 'connected', isLogging: false }),
    status: watched(null),
    onFrame: frames.subscribe,
  };
  const spoken = [];
  const base = {
    ...storage,
    connection,
    readings: createReadings(clock),
    secrets: memorySecrets(),
    speech: { say: (words) => spoken.push(words) },
  };
  const interrupted = await findInterrupted(storage);
  const feed = createFeed({ ...base, sources: [loggerSource(connection)] }, interrupted);
  const recorder = createRecorder({ ...base, feed }, interrupted?.session);
  feed.onSample(recorder.take);
  feed.onGap(recorder.markGap);
  feed.onTick(recorder.tick);
  const send = (channels, values) => frames.emit({ channels, values: Float64Array.from(values) });
  return { ...base, sql, clock, feed, recorder, spoken, send };
}
