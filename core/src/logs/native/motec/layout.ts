// Where things lie in an .ld file, little-endian. A pair is a text's place and its greatest length.

export const LD_MARK = 64;

export const HEADER = {
  bytes: 1762,
  firstChannel: 8,
  firstData: 12,
  clock: 66,
  device: [74, 8],
  channelCount: 86,
  date: [94, 16],
  time: [126, 16],
  driver: [158, 64],
  vehicle: [222, 64],
  venue: [350, 64],
  comment: [1572, 64],
} as const;

export const RECORD = {
  bytes: 124,
  previous: 0,
  next: 4,
  data: 8,
  count: 12,
  id: 16,
  kind: 18,
  size: 20,
  rateHz: 22,
  shift: 24,
  multiplier: 26,
  divisor: 28,
  decimals: 30,
  name: [32, 32],
  shortName: [64, 8],
  units: [72, 12],
  /** These two are an M1's. */
  gaps: 116,
  longName: 120,
} as const;
