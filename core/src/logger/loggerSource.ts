import { createClockReader } from '../sources/clockChannels.ts';
import type { CarSource } from '../sources/source.ts';
import type { Connection } from './connection.ts';

export function loggerSource(connection: Connection): CarSource {
  const clocksOf = createClockReader();
  return {
    id: 'logger',
    state: connection.state,
    onFrame: (listener) => connection.onFrame((frame) => listener({ ...frame, ...clocksOf(frame) })),
    start: connection.start,
    stop: connection.stop,
  };
}
