import type { Settings } from '../settings/factory.ts';
import type { Senses } from './senses.ts';

export function analogValue({ scalMod, scaling, offset, cal, map }: Settings['analog'][0], rawVolts: number) {
  const volts = rawVolts * cal;
  if (scalMod === 0) return volts;
  if (scalMod === 1) return volts * scaling + offset;
  const { raw, scal } = map;
  const above = raw.findIndex((point) => point > volts);
  if (above <= 0) return scal[above === 0 ? 0 : scal.length - 1];
  const below = above - 1;
  return scal[below] + ((scal[above] - scal[below]) * (volts - raw[below])) / (raw[above] - raw[below]);
}

/** A 16-bit sensor spanning ±4 g and ±1000 degrees a second. */
const countsPerUnit = (axis: number) => (axis < 3 ? 8192 : 32.8);

export const imuCounts = ({ imu }: Senses, axis: number) => Math.round((imu?.[axis] ?? 0) * countsPerUnit(axis));

export function imuValue({ mode, chan, zeroVal }: Settings['imu'][0], senses: Senses) {
  const direction = mode === 2 ? -1 : mode;
  return (direction * (imuCounts(senses, chan) - zeroVal)) / countsPerUnit(chan);
}

export function pulseValue({ mode, ppr }: Settings['timer'][0], pulseHz: number) {
  const turnsHz = pulseHz / ppr;
  return pulseHz && [turnsHz * 60, turnsHz, 1e3 / turnsHz, 1e6 / turnsHz][mode];
}

export const pwmValue = ({ logMode, stPeriod, stDutyCyc }: Settings['pwm'][0]) =>
  [stPeriod, stDutyCyc, (stDutyCyc / 100) * 5][logMode];

/** The firmware's function for the period calls itself without end. */
export const logsPeriod = ({ logMode, sr }: Settings['pwm'][0]) => logMode === 0 && sr > 0;
