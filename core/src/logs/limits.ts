import { UserError } from '../base/errors.ts';

export const MOST_FILE_MB = 200;
/** Of a folder or a zip. */
export const MOST_BUNDLED_FILES = 5000;
export const MOST_UNPACKED_MB = 2000;
export const MOST_CHANNELS = 1000;
export const LONGEST_NAME = 200;
export const MOST_LINE_BYTES = 100_000;
/** A file must show its format and its header this early. */
export const HEAD_BYTES = 256_000;
export const MOST_PREAMBLE_LINES = 2500;
export const DEEPEST_XML = 32;
/** Laps or gaps that one file may list. */
export const MOST_MARKERS = 10_000;
/** Of a native log, in memory at once. Each takes 16 bytes. */
export const MOST_HELD_SAMPLES = 2_000_000;
/** Rows × channels of a native log, where one fast channel makes rows for all. */
export const MOST_CELLS = 2e9;
/** A longer jump in time is a clock being set, not a pause. */
export const LONGEST_PAUSE_MS = 7 * 86_400_000;
/** Stands for a break whose length no clock tells. */
export const UNKNOWN_PAUSE_MS = 5000;

export function refuseTooManyChannels(count: number) {
  if (count > MOST_CHANNELS) throw new UserError(`It has ${count} channels, and the limit is ${MOST_CHANNELS}.`);
}
