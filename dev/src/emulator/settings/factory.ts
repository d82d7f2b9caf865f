import { times } from 'es-toolkit/compat';
import { SCRIPT_BYTES, TRACK_POINTS, type Model } from '../models.ts';

/** Settings keep the names that they have on the wire. */
export const channel = (nm = '', ut = '', min = 0, max = 0, prec = 0, sr = 0) => ({ nm, ut, min, max, prec, sr });

export type ChannelSettings = ReturnType<typeof channel>;

export const blankMapping = () => ({
  ...channel(),
  ...{ bm: false, bus: 0, id: 0, subId: 0, idMask: 0, bigEndian: false, offset: 0, len: 0 },
  ...{ mult: 0, div: 0, add: 0, type: 0, filtId: 0 },
});
const blankPid = () => ({ ...blankMapping(), pid: 0, mode: 0, pass: false });

export type Mapping = ReturnType<typeof blankMapping>;
export type Pid = ReturnType<typeof blankPid>;

/** `points` holds the start/finish (or the start, then the finish) and then the sector boundaries. */
export const blankTrack = () => ({ id: 0, type: 0, points: times(TRACK_POINTS, () => ({ lat: 0, lon: 0 })) });

export type LoggerTrack = ReturnType<typeof blankTrack>;

export const CORNERS = ['FL', 'FR', 'RL', 'RR'];

function inputs({ counts }: Model) {
  const volts = () => times(5, (point) => point * 1.25);
  return {
    analog: times(counts.analog, (index) => ({
      ...(index === counts.analog - 1
        ? channel('Battery', 'Volts', 0, 20, 2, 1)
        : channel(`Analog${index + 1}`, 'Volts', 0, 5, 2)),
      ...{ scalMod: 1, scaling: 1, offset: 0, alpha: 1, cal: 1, map: { raw: volts(), scal: volts() } },
    })),
    imu: ['AccelX', 'AccelY', 'AccelZ', 'Yaw', 'Pitch', 'Roll'].slice(0, counts.imu).map((name, axis) => ({
      ...(axis < 3 ? channel(name, 'G', -3, 3, 2, 25) : channel(name, 'Deg/Sec', -120, 120, 0, 25)),
      ...{ mode: 1, chan: axis, zeroVal: 0, alpha: 0.1 },
    })),
    timer: times(counts.timer, (index) => ({
      ...channel(`RPM${index ? index + 1 : ''}`, 'rpm', 0, 8000),
      ...{ st: 0, mode: 0, alpha: 1, ppr: 1, speed: 1, filter_period: -1, edge: 'falling' },
    })),
    gpio: times(counts.gpio, (index) => ({ ...channel(`GPIO${index + 1}`, '', 0, 1, 1), mode: 0 })),
    pwm: times(counts.pwm, (index) => ({
      ...channel(`PWM${index + 1}`, '', 0, 100),
      ...{ outMode: 1, logMode: 1, stDutyCyc: 50, stPeriod: 100 },
    })),
  };
}

function lapChannels({ newerSettings }: Model) {
  const newerHz = newerSettings.includes('bestLap') ? 10 : 0;
  const count = (name: string) => channel(name, '', 0, 0, 0, 10);
  const minutes = (name: string, rateHz = 10) => channel(name, 'Min', 0, 0, 4, rateHz);
  return {
    lapCount: count('LapCount'),
    lapTime: minutes('LapTime'),
    predTime: minutes('PredTime', 5),
    sector: count('Sector'),
    sectorTime: minutes('SectorTime'),
    elapsedTime: minutes('ElapsedTime'),
    currentLap: count('CurrentLap'),
    dist: channel('Distance', 'mi', 0, 0, 4, 10),
    sessionTime: minutes('SessionTime'),
    bestLap: minutes('BestLap', newerHz),
    lapDelta: channel('LapDelta', 's', 0, 0, 2, newerHz),
  };
}

const speedTrigger = () => ({
  channel: 'Speed',
  start: { thresh: 40, gt: true, time: 5 },
  stop: { thresh: 25, gt: false, time: 10 },
});

const SSID_BYTES = 23;

function factorySettings(model: Model, serial: string) {
  const ssid = `${model.displayName} ${serial.slice(model.displayName.length + 1 - SSID_BYTES)}`;
  const gpsHz = model.flags.includes('gps') ? 10 : 0;
  return {
    ...inputs(model),
    gps: { sr: gpsHz, pos: 1, speed: 1, alt: 1, sats: 1, qual: 1, dop: 1, units: { alt: 'ft', speed: 'mph' } },
    lap: lapChannels(model),
    track: { rad: 0.0001, autoDetect: 1, track: blankTrack() },
    can: { en: 1, baud: [500_000, 1_000_000].slice(0, model.counts.can), term: [1, 1] },
    // Slots past `length` keep what was last written there.
    canChan: { en: 0, length: 0, slots: times(model.counts.canChan, blankMapping) },
    obd2: { en: 0, length: 0, slots: times(model.counts.obd2, blankPid) },
    conn: {
      btCfg: { btEn: 1, name: '', pass: '' },
      cellCfg: { cellEn: 0, apnHost: 'fp.com.attz', apnUser: '', apnPass: '', profile: '1' },
      telCfg: { bgStream: 1, deviceId: '', host: 'telemetry.podium.live' },
      wifiTelCfg: { en: 0 },
    },
    wifi: {
      active: model.wifiOnAtFactory,
      client: { active: false, ssid: '', password: '' },
      ap: { active: true, ssid, password: '', channel: 11, encryption: 'none' },
    },
    sdLogCtrl: { en: true, ...speedTrigger() },
    camCtrl: { en: false, makeModel: 0, ...speedTrigger() },
    tpms: {
      ...{ pressEn: Number(model.flags.includes('tpms')), pressUnits: 0, tempEn: 0, tempUnits: 0 },
      sensors: Array<number>(),
    },
    driverId: { en: 0, hrEn: 0, drivers: Array<number>() },
  };
}

export type Settings = ReturnType<typeof factorySettings>;

export interface SlotList<T> {
  en: number;
  length: number;
  slots: T[];
}

export const inUse = <T>(list: SlotList<T>) => (list.en ? list.slots.slice(0, list.length) : []);

/** What survives a loss of power. */
export interface Flash {
  settings: Settings;
  tracks: LoggerTrack[];
  /** The script ends at the first zero byte. */
  script: Buffer;
}

export function factoryFlash(model: Model, serial: string): Flash {
  const script = Buffer.alloc(SCRIPT_BYTES);
  script.write('function onTick() end');
  return { settings: factorySettings(model, serial), tracks: [], script };
}
