import { median } from 'es-toolkit';
import { DAY_MS, hhmmssToMs, isRealDate } from '../../../base/dates.ts';
import type { InputFile } from '../../../base/files.ts';
import { giveWay, type Pacing } from '../../../base/giveWay.ts';
import { sensorsIn, type Sensor } from './gpmf.ts';
import { findTelemetry, isMp4, type TelemetryTrack } from './mp4.ts';

/** A position, on the video's own clock. */
export interface VideoFix {
  videoMs: number;
  lat: number;
  lon: number;
  altitudeM: number;
  speedMps: number;
  /** Satellite time. Cameras before the HERO11 give none for each fix. */
  utcMs?: number;
}

/** What one payload tells, which is about a second. */
export interface Telemetry {
  /** None while the receiver had no fix. */
  fixes: VideoFix[];
  /** The date at which the video's clock read zero, going by this payload alone. */
  zeroUtcMs?: number;
  /** In m/s² with gravity, and in rad/s. The axes are the camera's: up, sideways and along the lens. */
  accelerations: number[][];
  turnRates: number[][];
}

const AXES = ['z', 'x', 'y'];

function alongAxes(sensor: Sensor | undefined, key: string) {
  const stated = sensor?.text('ORIN') ?? '';
  const order = AXES.every((axis) => stated.toLowerCase().includes(axis)) ? stated : 'ZXY';
  const columns = AXES.map((axis) => order.toLowerCase().indexOf(axis));
  const signs = AXES.map((axis) => (order.includes(axis) ? -1 : 1));
  return sensor?.rows(key, 3).map((row) => columns.map((column, axis) => signs[axis] * row[column])) ?? [];
}

/** From yymmddhhmmss.sss. */
function utcIn(stamp: string) {
  const [year, month, day] = [0, 2, 4].map((at) => Number(stamp.slice(at, at + 2)));
  return Date.UTC(2000 + year, month - 1, day) + hhmmssToMs(Number(stamp.slice(6)));
}

/** The rows of a payload are spread evenly over its time. */
export function telemetryIn(payload: Uint8Array, fromMs: number, toMs: number): Telemetry {
  const sensors = sensorsIn(payload);
  const [newer, older, accelerometer, gyro] = ['GPS9', 'GPS5', 'ACCL', 'GYRO'].map((key) =>
    sensors.find(({ has }) => has(key)),
  );
  const rows = newer?.rows('GPS9', 9) ?? older?.rows('GPS5', 5) ?? [];
  const olderFix = older?.number('GPSF') ?? 0;
  const fixes = rows.flatMap(([lat, lon, altitudeM, speedMps, , days, seconds, , fix = olderFix], row): VideoFix[] => {
    const videoMs = fromMs + ((toMs - fromMs) * row) / rows.length;
    const utcMs = newer && Math.round(Date.UTC(2000, 0) + days * DAY_MS + 1000 * seconds);
    return fix > 0 ? [{ videoMs, lat, lon, altitudeM, speedMps, utcMs }] : [];
  });
  const first = fixes.at(0);
  const zeroUtcMs = first ? (first.utcMs ?? utcIn(older!.text('GPSU'))) - first.videoMs : NaN;
  return {
    fixes,
    zeroUtcMs: isRealDate(zeroUtcMs) ? zeroUtcMs : undefined,
    accelerations: alongAxes(accelerometer, 'ACCL'),
    turnRates: alongAxes(gyro, 'GYRO'),
  };
}

/** In order, up to where a cut file ends. */
export async function* readTelemetry(file: InputFile, { payloads }: TelemetryTrack, pacing?: Pacing) {
  for (const [index, { at, length, fromMs, toMs }] of payloads.entries()) {
    if (at + length > file.sizeBytes) return;
    if (pacing) await giveWay(pacing, index / payloads.length);
    yield { fromMs, toMs, ...telemetryIn(await file.readAt(at, length), fromMs, toMs) };
  }
}

/** One payload's date may stray by over a second. */
export const usualZero = (zerosUtcMs: number[]) => (zerosUtcMs.length > 0 ? Math.round(median(zerosUtcMs)) : undefined);

export interface VideoGps {
  fixes: VideoFix[];
  /** The date of the first frame by satellite time, where there was a fix. */
  zeroUtcMs?: number;
  /** Of the telemetry, which ends within a second of the picture. */
  durationMs: number;
}

/** A clip's GPS, read by byte ranges. Undefined for a video with no GoPro telemetry; a damaged one is refused. */
export async function readVideoGps(file: InputFile, pacing?: Pacing): Promise<VideoGps | undefined> {
  const track = isMp4(await file.readAt(0, 8)) ? await findTelemetry(file) : undefined;
  if (!track) return undefined;
  const [fixes, zeros] = [[] as VideoFix[], [] as number[]];
  let durationMs = 0;
  for await (const second of readTelemetry(file, track, pacing)) {
    for (const fix of second.fixes) fixes.push(fix);
    if (second.zeroUtcMs) zeros.push(second.zeroUtcMs);
    durationMs = second.toMs;
  }
  return { fixes, zeroUtcMs: usualZero(zeros), durationMs };
}
