import { createClockReader } from '../sources/clockChannels.ts';
import type { Source } from '../sources/source.ts';
import type { Connection } from './connection.ts';

export function loggerSource(connection: Pick<Connection, 'state' | 'onFrame'>): Source {
  const clocksOf = createClockReader();
  return {
    id: 'logger',
    state: connection.state,
    onFrame: (listener) => connection.onFrame((frame) => listener({ ...frame, ...clocksOf(frame) })),
  };
}
