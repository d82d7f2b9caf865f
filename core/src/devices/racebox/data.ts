import { isRealDate } from '../../base/dates.ts';
import type { Battery } from '../../sources/source.ts';

export const LIVE_DATA = 0x01;
/** From the device's own memory, which another app may be downloading. */
export const STORED_DATA = 0x21;
export const DATA_BYTES = 80;

/** A data message, as revision 8 of the maker's protocol lays it out. */
export function readData(payload: DataView) {
  const u8 = (at: number) => payload.getUint8(at);
  const u16 = (at: number) => payload.getUint16(at, true);
  const i16 = (at: number) => payload.getInt16(at, true);
  const u32 = (at: number) => payload.getUint32(at, true);
  const i32 = (at: number) => payload.getInt32(at, true);
  return {
    weekMs: u32(0),
    year: u16(4),
    month: u8(6),
    day: u8(7),
    hour: u8(8),
    minute: u8(9),
    second: u8(10),
    timeFlags: u8(11),
    timeAccuracyNs: u32(12),
    nanoseconds: i32(16),
    fix: u8(20),
    fixFlags: u8(21),
    dateFlags: u8(22),
    satellites: u8(23),
    lon: i32(24) / 1e7,
    lat: i32(28) / 1e7,
    ellipsoidM: i32(32) / 1000,
    altitudeM: i32(36) / 1000,
    accuracyM: u32(40) / 1000,
    altitudeAccuracyM: u32(44) / 1000,
    speedMps: i32(48) / 1000,
    headingDeg: i32(52) / 1e5,
    speedAccuracyMps: u32(56) / 1000,
    headingAccuracyDeg: u32(60) / 1e5,
    pdop: u16(64) / 100,
    positionFlags: u8(66),
    power: u8(67),
    xG: i16(68) / 1000,
    yG: i16(70) / 1000,
    zG: i16(72) / 1000,
    rollDegPerS: i16(74) / 100,
    pitchDegPerS: i16(76) / 100,
    yawDegPerS: i16(78) / 100,
  };
}

export type Data = ReturnType<typeof readData>;

/** The maker's own test: a 3D fix that the receiver calls good. */
export const hasFix = ({ fix, fixFlags, positionFlags, lat, lon }: Data) =>
  fix === 3 && (fixFlags & 1) === 1 && (positionFlags & 1) === 0 && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** The date and the time are valid, and fully resolved. */
const TIME_IS_KNOWN = 0b111;

export function utcOf({ timeFlags, year, month, day, hour, minute, second, nanoseconds }: Data) {
  const utcMs = Date.UTC(year, month - 1, day, hour, minute, second) + Math.round(nanoseconds / 1e6);
  return (timeFlags & TIME_IS_KNOWN) === TIME_IS_KNOWN && isRealDate(utcMs) ? utcMs : undefined;
}

/** A Micro has no battery, and gives its supply in the same byte. */
export const batteryOf = (power: number, deviceName: string): Battery =>
  /micro/i.test(deviceName)
    ? { volts: power / 10 }
    : { percent: Math.min(100, power & 0x7f), isCharging: power >= 0x80 };
