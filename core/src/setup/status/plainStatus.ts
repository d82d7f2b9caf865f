import { groupBy } from 'es-toolkit';
import { formatClock } from '../../channels/numbers.ts';
import type { LoggerStatus } from '../../logger/status.ts';
import { leavesOf, type Json } from '../json.ts';

type Spelling = (value: Json) => string | undefined;

const oneOf =
  (...words: string[]): Spelling =>
  (value) =>
    words[Number(value)];
const yesNo = oneOf('No', 'Yes');
const onOff = oneOf('Off', 'On');
const duration: Spelling = (ms) => formatClock(Number(ms));
const startUp = oneOf('Not started', 'Ready', 'Error');

const TITLES: Record<string, string | undefined> = {
  system: 'Logger',
  bt: 'Bluetooth',
  cell: 'Cellular',
  telemetry: 'Cellular streaming',
  logging: 'Logging',
  track: "Logger's track",
  imu: 'Motion sensor',
  wifi: 'Wi-Fi',
};

const WORDS: Record<string, [label: string, Spelling?] | undefined> = {
  'system.model': ['Model'],
  'system.firmware': ['Firmware'],
  'system.serial': ['Serial'],
  'system.git_info': ['Build'],
  'system.release_type': ['Release'],
  'system.uptime': ['On for', duration],
  'GPS.init': ['Receiver', startUp],
  'GPS.qual': ['Fix', oneOf('None', '2D', '3D', '3D, differential')],
  'GPS.lat': ['Latitude'],
  'GPS.lon': ['Longitude'],
  'GPS.sats': ['Satellites'],
  'GPS.DOP': ['Dilution (lower is better)'],
  'bt.init': ['Module', oneOf('Not started', 'Ready', 'Error, or a phone joined during start-up')],
  'cell.init': ['Network', oneOf('Unknown', 'Stopped searching', 'Searching', 'Access denied', 'Registered')],
  'cell.IMEI': ['IMEI'],
  'cell.number': ['Phone number'],
  'cell.sig_str': ['Signal strength'],
  'cell.buff': ['Buffering to the card', yesNo],
  'telemetry.status': [
    'State',
    oneOf(
      ...['Idle', 'Connected', 'Cut off', 'Key refused', 'Unknown', 'Server not reached', 'No data connection'],
      ...['Not registered on the network', 'The module did not start'],
    ),
  ],
  'telemetry.dur': ['Connected for', duration],
  'logging.status': [
    'State',
    oneOf('Not logging', 'Logging', 'Cannot write to the card', 'No card', 'The card is too slow'),
  ],
  'logging.dur': ['Logging for', duration],
  'track.status': ['Source', oneOf('Waiting for a fix', 'Fixed track', 'Its own search', 'Sent by an app')],
  'track.valid': ['Can time laps', yesNo],
  'track.trackId': ['Track ID'],
  'track.inLap': ['In a lap', yesNo],
  'track.armed': ['Waiting at the start', yesNo],
  'imu.init': ['Sensor', startUp],
  'wifi.active': ['Radio', onOff],
  'wifi.initialized': ['Module', startUp],
  'wifi.ap.active': ['Hotspot', onOff],
  'wifi.client.active': ['Joins a network', yesNo],
  'wifi.client.connected': ['Has joined', yesNo],
};

/** These repeat another field. */
const REPEATS = /^(system\.ver_\w+|cell\.state|telemetry\.state)$/;

export const spellStatus = (key: string, value: Json) => WORDS[key]?.[1]?.(value) ?? (String(value) || 'None');

/** All of `getStatus`. What newer firmware adds shows under its own name. */
export function plainStatus({ system, ...rest }: LoggerStatus) {
  const firmware = [system?.ver_major, system?.ver_minor, system?.ver_bugfix].join('.');
  const leaves = leavesOf({ system: system && { model: system.model, firmware, ...system }, ...rest } as Json).filter(
    ({ path, value }) => value !== undefined && !REPEATS.test(path.join('.')),
  );
  return Object.entries(groupBy(leaves, ({ path }) => path[0])).map(([part, fields]) => ({
    title: TITLES[part] ?? part,
    rows: fields.map(({ path, value }) => {
      const key = path.join('.');
      return { label: WORDS[key]?.[0] ?? key, value: spellStatus(key, value) };
    }),
  }));
}
