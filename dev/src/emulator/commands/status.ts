import { pickBy } from 'es-toolkit';
import type { Device, Logger } from '../logger.ts';
import { GPS_LIMIT_HZ, SCRIPT_BYTES, TRACK_POINTS, trackCapacity } from '../models.ts';
import { float } from '../wire/print.ts';
import type { Commands } from './command.ts';

function buildOf({ firmware, serial }: Device) {
  const [major, minor, bugfix] = firmware.split('.').map(Number);
  return { major, minor, bugfix, serial, git_info: firmware, release_type: 'official' };
}

const FIX_3D = 2;

/** No cellular module is fitted. */
const CELLULAR = {
  cell: { init: 0, IMEI: '', sig_str: 0, number: '', state: 'unknown', buff: false },
  telemetry: { status: 0, state: 'idle', dur: 0 },
};

/** A log or a script has no receiver, so the channels speak first. */
function gpsStatusOf(logger: Logger) {
  const { fix } = logger;
  const lat = logger.lastValue('Latitude') ?? fix.lat;
  return {
    init: 1,
    qual: logger.lastValue('GPSQual') ?? (lat ? FIX_3D : 0),
    lat: float(lat, 6),
    lon: float(logger.lastValue('Longitude') ?? fix.lon, 6),
    sats: logger.lastValue('GPSSats') ?? fix.satellites,
    DOP: Math.trunc(logger.lastValue('GPSDOP') ?? fix.dop),
  };
}

function statusOf(logger: Logger) {
  const { device, settings, wifiStarted } = logger;
  const { major, minor, bugfix, ...build } = buildOf(device);
  const version = { ver_major: major, ver_minor: minor, ver_bugfix: bugfix };
  const { active, ap, client } = settings.wifi;
  return {
    system: { model: device.model.displayName, ...version, ...build, uptime: logger.uptimeMs },
    ...(device.model.flags.includes('gps') && { GPS: gpsStatusOf(logger) }),
    ...(device.model.flags.includes('cell') && CELLULAR),
    ...(device.model.flags.includes('bt') && { bt: { init: 1 } }),
    logging: logger.logging.status(logger.uptimeMs),
    track: logger.laps.status(),
    ...(device.model.flags.includes('imu') && { imu: { init: true } }),
    wifi: {
      active,
      initialized: wifiStarted,
      ap: { active: wifiStarted && ap.active },
      client: { active: wifiStarted && client.active, connected: false },
    },
  };
}

export const statusCommands: Commands = {
  getVer: (_, { device }) => ({
    ver: { name: device.model.name, fname: device.model.displayName, ...buildOf(device) },
  }),
  getCapabilities: (_, { device: { model } }) => ({
    capabilities: {
      flags: model.flags,
      channels: pickBy(model.counts, (count, kind) => count > 0 && !model.untoldCounts.includes(kind)),
      sampleRates: { gps: model.flags.includes('gps') ? GPS_LIMIT_HZ : 0, sensor: model.sensorHz },
      db: {
        ...(model.flags.includes('lua') && { script: SCRIPT_BYTES }),
        tracks: trackCapacity(model),
        sectors: TRACK_POINTS,
      },
    },
  }),
  getStatus: (_, logger) => ({ status: statusOf(logger) }),
};
