import { z } from 'zod';
import type { Connection } from '../logger/connection.ts';

const TELEMETRY_CONNECTED = 1;
const modemOnSchema = z.object({ cellCfg: z.object({ cellEn: z.literal(1) }) });

/** Tells whether the logger streams by itself. It asks again for each connection, and when the modem's state moves. */
export function createModemCheck(connection: Pick<Connection, 'state' | 'status' | 'request'>) {
  let modem: 'on' | 'off' | 'unknown' = 'off';
  let asked: { logger?: object; telemetry?: number } = {};

  return function check() {
    const { logger } = connection.state.get();
    if (!logger) return modem;
    if (!logger.capabilities.flags.includes('cell')) return (modem = 'off');

    const telemetry = connection.status.get()?.telemetry?.status ?? 0;
    if (logger !== asked.logger || telemetry !== asked.telemetry) {
      if (logger !== asked.logger && modem === 'off') modem = 'unknown';
      asked = { logger, telemetry };
      void connection
        .request('getConnCfg')
        .then(
          (config) => modemOnSchema.safeParse(config).success,
          () => telemetry === TELEMETRY_CONNECTED,
        )
        .then((isOn) => (modem = isOn ? 'on' : 'off'));
    }
    return modem;
  };
}
