import { UserError } from '../../../base/errors.ts';
import { POSITION_DECIMALS } from '../floats.ts';
import { CUT_SHORT, type NativeFormat } from '../reader.ts';
import { RunBuilder } from '../runBuilder.ts';
import { findTelemetry, isMp4 } from './mp4.ts';
import { readTelemetry, usualZero } from './telemetry.ts';

const PAYLOADS_IN_A_BATCH = 10;

const buildersOf = (units: string, precision: number, ...names: string[]) =>
  names.map((name) => new RunBuilder({ name, units, precision }));

function addEvenly(builders: RunBuilder[], rows: number[][], fromMs: number, toMs: number) {
  rows.forEach((row, index) => {
    const atMs = Math.round(fromMs + ((toMs - fromMs) * index) / rows.length);
    builders.forEach((builder, axis) => builder.add(atMs, row[axis]));
  });
}

export const goPro: NativeFormat = {
  id: 'gopro',
  name: 'GoPro video',
  knows: isMp4,
  async *read(file, notes, pacing) {
    const track = await findTelemetry(file);
    if (!track)
      throw new UserError('This video has no GoPro telemetry. Editing removes it: use the camera’s own file.');
    const gps = [
      ...buildersOf('deg', POSITION_DECIMALS, 'Latitude', 'Longitude'),
      ...buildersOf('m', 3, 'Altitude'),
      ...buildersOf('m/s', 3, 'Speed'),
      ...buildersOf('ms', 0, 'Utc'),
    ];
    const accelerometer = buildersOf('m/s²', 3, 'Vertical acc', 'Lateral acc', 'Longitudinal acc');
    const gyro = buildersOf('rad/s', 3, 'Yaw rate', 'Pitch rate', 'Roll rate');
    const take = () => [...gps, ...accelerometer, ...gyro].flatMap((builder) => builder.take());

    const zeros: number[] = [];
    let count = 0;
    const unshown = pacing && { ...pacing, onProgress: undefined };
    for await (const { fromMs, toMs, fixes, zeroUtcMs, ...motion } of readTelemetry(file, track, unshown)) {
      for (const { videoMs, lat, lon, altitudeM, speedMps, utcMs } of fixes) {
        const values = [lat, lon, altitudeM, speedMps, ...(utcMs ? [utcMs] : [])];
        values.forEach((value, column) => gps[column].add(Math.round(videoMs), value));
      }
      addEvenly(accelerometer, motion.accelerations, fromMs, toMs);
      addEvenly(gyro, motion.turnRates, fromMs, toMs);
      if (zeroUtcMs) zeros.push(zeroUtcMs);
      if (++count % PAYLOADS_IN_A_BATCH === 0) yield take();
    }
    yield take();

    const { wallMs, payloads } = track;
    notes.zeroUtcMs = usualZero(zeros) ?? (wallMs && wallMs + new Date(wallMs).getTimezoneOffset() * 60_000);
    if (count < payloads.length) notes.remarks.push(CUT_SHORT);
    if (gps[0].lastMs < 0) notes.remarks.push('The camera had no GPS fix, so there are no positions or laps.');
  },
};
