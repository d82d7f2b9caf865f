export interface Model {
  name: string;
  displayName: string;
  firmware: string;
  flags: string[];
  /** In the order that `getCapabilities` lists them. `analog` includes the battery. */
  counts: Record<'analog' | 'imu' | 'gpio' | 'timer' | 'pwm' | 'can' | 'obd2' | 'canChan', number>;
  /** Counts that `getCapabilities` leaves out. */
  untoldCounts: string[];
  sensorHz: number;
  wifiHz: number;
  wifiOnAtFactory: boolean;
  hasGsumMax: boolean;
  /** What files from firmware 2.23.4 hold beyond 2.19.0. The requests for them are our guess. */
  newerSettings: ('tpms' | 'driverId' | 'wifiStreaming' | 'bestLap')[];
  /** Sends every value in every frame and answers `getCfg`, which no public firmware does. */
  dense: boolean;
}

export const GPS_LIMIT_HZ = 50;
export const SAMPLE_RATES_HZ = [1, 5, 10, 25, 50, 100, 200, 500, 1000];
export const SCRIPT_BYTES = 16_384;
export const TRACK_POINTS = 20;

export const trackCapacity = (model: Model) => (model.flags.includes('tracks') ? 50 : 0);

const COMMON_FLAGS = 'activetrack adc can gps imu obd2 telemstream usb wifi';

/** The firmware lists flags alphabetically, then those that it gained later. */
const flags = (own: string, ...later: string[]) => [
  ...`${COMMON_FLAGS} ${own}`.trim().split(' ').sort(),
  'sd',
  ...later,
];

const proMk3: Model = {
  name: 'RCP_MK3',
  displayName: 'RaceCapture/Pro MK3',
  firmware: '2.19.0',
  flags: flags('bt can_term cell gpio lua timer tracks', 'camctl'),
  counts: { analog: 9, imu: 6, gpio: 3, timer: 4, pwm: 0, can: 2, obd2: 20, canChan: 100 },
  untoldCounts: [],
  sensorHz: 1000,
  wifiHz: 50,
  wifiOnAtFactory: true,
  hasGsumMax: true,
  newerSettings: [],
  dense: false,
};

const proMk2: Model = {
  ...proMk3,
  name: 'RCP_MK2',
  displayName: 'RaceCapture/Pro MK2',
  flags: flags('bt cell gpio lua pwm timer tracks'),
  counts: { ...proMk3.counts, analog: 8, timer: 3, pwm: 4 },
  wifiHz: 10,
  wifiOnAtFactory: false,
};

const trackMk2: Model = {
  ...proMk3,
  name: 'RCT_MK2',
  displayName: 'RaceCapture/Track MK2',
  flags: flags('bt lua', 'camctl'),
  counts: { ...proMk3.counts, analog: 1, gpio: 0, timer: 0 },
  sensorHz: 50,
};

export const MODELS = {
  'pro-mk2': proMk2,
  'pro-mk3': proMk3,
  track: {
    ...trackMk2,
    name: 'RCT',
    displayName: 'RaceCapture/Track',
    flags: flags('', 'camctl'),
    counts: { ...trackMk2.counts, can: 1, obd2: 10, canChan: 10 },
    hasGsumMax: false,
  },
  'track-mk2': trackMk2,
  ble: {
    ...proMk3,
    name: 'RC_BLE',
    displayName: 'RaceCapture BLE',
    flags: [...proMk3.flags, 'tpms'],
    newerSettings: ['tpms'],
    dense: true,
  },
  'pro-mk2-2.23': { ...proMk2, firmware: '2.23.4', newerSettings: ['tpms', 'driverId', 'wifiStreaming', 'bestLap'] },
  'podium-connect': {
    ...proMk3,
    name: 'PC_MK1',
    displayName: 'PodiumConnect',
    firmware: '2.20.0',
    flags: 'activetrack adc can can_term cell lua obd2 telemstream tracks usb wifi sd camctl'.split(' '),
    counts: { ...trackMk2.counts, imu: 0 },
    untoldCounts: ['obd2'],
    sensorHz: 50,
  },
} satisfies Record<string, Model>;

export type ModelId = keyof typeof MODELS;
