import type { Channel } from '../channels/channel.ts';

export interface Frame {
  /** The same array until the layout really changes. */
  channels: readonly Channel[];
  /** A new array for each frame, one value per channel; NaN where none was due. */
  values: Float64Array;
}
