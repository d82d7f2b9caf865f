import type { InputFile } from '../../base/files.ts';
import type { Pacing } from '../../base/giveWay.ts';
import type { LogNotes } from '../format.ts';
import type { Column } from '../reading/rowBuffer.ts';

/** A channel as its file describes it. One with `floatDigits` has its precision chosen from its values. */
export interface Stream extends Column {
  /** The significant digits that its kind of float holds. */
  floatDigits?: number;
}

/** Some of one stream's samples, at rising whole milliseconds on the file's own clock. NaN is no value. */
export interface Run {
  /** The same object for all of a stream's runs in one reading. */
  stream: Stream;
  tMs: Float64Array;
  values: Float64Array;
}

export type NativeNotes = Pick<LogNotes, 'zeroUtcMs' | 'crossingsMs' | 'entrant' | 'startFinish' | 'remarks'>;

/** A maker's binary format, in which each channel has times of its own. One folder here, listed in openNative.ts. */
export interface NativeFormat {
  id: string;
  name: string;
  knows(head: Uint8Array): boolean;
  /** A batch of runs at a time, the same at each call. Notes and names need be right only once it has ended. */
  read(file: InputFile, notes: NativeNotes, pacing?: Pacing): AsyncIterable<Run[]>;
}

export const CUT_SHORT = 'The file ends early. What it holds up to there was read.';
