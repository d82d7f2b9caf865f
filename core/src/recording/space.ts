import { sumBy } from 'es-toolkit';
import { MB } from '../base/files.ts';
import type { Channel } from '../channels/channel.ts';

/** More than real logs take, so the estimate errs short. */
const BYTES_PER_VALUE = 1.5;
/** About what a logger sends on factory settings. */
const USUAL_VALUES_PER_S = 500;
/** A phone starts refusing writes before it is quite full. */
const RESERVE_BYTES = 50 * MB;

/** Under this, the longest race would not fit. */
export const LOW_SPACE_HOURS = 25;

export function recordingHoursLeft(freeBytes: number, channels: readonly Channel[]): number {
  const valuesPerS = Math.max(
    USUAL_VALUES_PER_S,
    sumBy(channels, ({ rateHz }) => rateHz),
  );
  return Math.max(0, freeBytes - RESERVE_BYTES) / (valuesPerS * BYTES_PER_VALUE * 3600);
}
