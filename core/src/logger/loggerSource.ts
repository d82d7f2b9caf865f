import { perChannelList } from '../channels/channel.ts';
import { indexOfMeaning } from '../channels/meanings.ts';
import type { Source } from '../sources/source.ts';
import type { Connection } from './connection.ts';

/** The logger's own clock is its `Interval` channel: the milliseconds since it was switched on. */
export function loggerSource(connection: Pick<Connection, 'state' | 'onFrame'>): Source {
  const intervalColumn = perChannelList((channels) => indexOfMeaning(channels, 'interval'));
  return {
    id: 'logger',
    state: connection.state,
    onFrame: (listener) =>
      connection.onFrame(({ channels, values }) => {
        const intervalMs = values[intervalColumn(channels)];
        listener({ channels, values, clockMs: Number.isFinite(intervalMs) ? intervalMs : undefined });
      }),
  };
}
