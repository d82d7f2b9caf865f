import { round } from 'es-toolkit';
import type { Clock } from '../base/clock.ts';
import type { Channel } from '../channels/channel.ts';
import { MOVING_ABOVE_MPS } from '../sources/feed.ts';
import type { Frame } from '../sources/source.ts';
import { stepM } from '../tracks/geo.ts';
import type { PhoneFix, PhoneMotion } from './sensors.ts';

export const MOTION_HZ = 25;

const channelsAt = (rateHz: number, rows: [string, string, number, number, number][]): Channel[] =>
  rows.map(([name, units, precision, min, max]) => ({ name, units, precision, min, max, rateHz }));

const GPS_CHANNELS = channelsAt(1, [
  ['Latitude', 'deg', 7, -90, 90],
  ['Longitude', 'deg', 7, -180, 180],
  ['Speed', 'km/h', 1, 0, 250],
  ['Heading', 'deg', 0, 0, 360],
  ['Altitude', 'm', 0, 0, 0],
  ['GPSAccuracy', 'm', 1, 0, 20],
]);

const ACCEL_CHANNELS = channelsAt(
  MOTION_HZ,
  ['X', 'Y', 'Z'].map((axis) => [`Accel${axis}`, 'g', 2, -3, 3]),
);
const MOTION_CHANNELS = [
  ...ACCEL_CHANNELS,
  ...channelsAt(
    MOTION_HZ,
    ['X', 'Y', 'Z'].map((axis) => [`Gyro${axis}`, 'deg/s', 0, -120, 120]),
  ),
];

const valuesFor = (channels: Channel[], values: readonly (number | null)[]) =>
  Float64Array.from(channels, ({ precision }, index) => round(values[index] ?? NaN, precision) + 0);

export function motionFrame({ clockMs, accelG, turnDegPerS }: PhoneMotion): Frame {
  const channels = turnDegPerS ? MOTION_CHANNELS : ACCEL_CHANNELS;
  return { channels, values: valuesFor(channels, [...accelG, ...(turnDegPerS ?? [])]), clockMs };
}

const LONGEST_SPEED_STEP_S = 3;

/** Some browsers give no speed. It is then the ground covered, unless the fix's own error could explain a move. */
export function withSpeed(fix: PhoneFix, before: PhoneFix | undefined): PhoneFix {
  if (fix.speedMps !== null || !before) return fix;
  const [metres, seconds] = [stepM(before, fix), (fix.stampMs - before.stampMs) / 1000];
  const isClear = metres / seconds < MOVING_ABOVE_MPS || metres > Math.max(fix.accuracyM ?? 0, before.accuracyM ?? 0);
  return seconds > 0 && seconds <= LONGEST_SPEED_STEP_S && isClear ? { ...fix, speedMps: metres / seconds } : fix;
}

/** If even the promptest fix seems later than this, or early, the stamps are not by the phone's date. */
const MOST_PROMPT_LAG_MS = 1500;
const USUAL_PROMPT_LAG_MS = 300;
const AGES_KEPT = 30;
const LEAST_DATE_CHANGE_MS = 200;
/** Android hands each fix over as a job of its own, and keeps no order among jobs. */
const MOST_OVERTAKEN_MS = 10_000;

/**
 * Makes frames of one run of fixes, on the clock of their stamps. Gives none for a repeat, one that has been overtaken,
 * or one kept from earlier.
 */
export function createFixFramer(clock: Clock) {
  let last: { stampMs: number; monotonicMs: number; utcMs: number } | undefined;
  let agesMs: number[] = [];
  /** What the stamps have gained from changes of the phone's date. */
  let setByMs = 0;
  /** No fix is taken after it arrives, so the stamps cannot be by the date. */
  let wasEarly = false;

  return function frameOf(fix: PhoneFix): Frame | undefined {
    const [before, now] = [last, { stampMs: fix.stampMs, monotonicMs: clock.monotonicMs(), utcMs: clock.utcMs() }];
    const changeMs = before ? now.utcMs - before.utcMs - (now.monotonicMs - before.monotonicMs) : 0;
    const backMs = before ? before.stampMs - now.stampMs : -Infinity;
    const isOvertaken = backMs > 0 && backMs <= MOST_OVERTAKEN_MS && changeMs > -LEAST_DATE_CHANGE_MS;
    if (backMs === 0 || isOvertaken) return undefined;
    last = now;
    const isByDate = (ageMs: number) => ageMs >= 0 && ageMs <= MOST_PROMPT_LAG_MS;
    const ageMs = now.utcMs - now.stampMs;
    if (!before && !isByDate(ageMs)) return undefined;

    if (before && Math.abs(changeMs) >= LEAST_DATE_CHANGE_MS) {
      const wasAwake = now.monotonicMs - before.monotonicMs <= 2 * MOST_PROMPT_LAG_MS;
      const hasAgeChanged = Math.abs(ageMs - (before.utcMs - before.stampMs)) > Math.abs(changeMs) / 2;
      if (hasAgeChanged) agesMs = [];
      else if (wasAwake) setByMs += changeMs;
    }
    agesMs = [...agesMs, ageMs].slice(-AGES_KEPT);
    const leastMs = Math.min(...agesMs);
    wasEarly ||= ageMs < -LEAST_DATE_CHANGE_MS;
    const { lat, lon, speedMps, headingDeg, altitudeM, accuracyM } = fix;
    return {
      channels: GPS_CHANNELS,
      values: valuesFor(GPS_CHANNELS, [lat, lon, speedMps && speedMps * 3.6, headingDeg, altitudeM, accuracyM]),
      clockMs: now.stampMs - setByMs,
      gpsMs: wasEarly || (agesMs.length === AGES_KEPT && leastMs > MOST_PROMPT_LAG_MS) ? now.stampMs : undefined,
      lagMs: isByDate(leastMs) ? ageMs : ageMs - leastMs + USUAL_PROMPT_LAG_MS,
    };
  };
}
