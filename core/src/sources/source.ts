import type { Subscribe } from '../base/listeners.ts';
import type { Watched } from '../base/watched.ts';
import type { Channel } from '../channels/channel.ts';

/** What one source measured at one moment. */
export interface Frame {
  /** The same array until the channel list really changes. */
  channels: readonly Channel[];
  /** A new array for each frame, one value per channel; NaN where none was due. */
  values: Float64Array;
  /** That moment on the source's own clock, if it has one. Only differences count. */
  clockMs?: number;
  /** How long before its arrival it is known to have been measured. */
  lagMs?: number;
}

export interface SourceState {
  phase: 'searching' | 'connecting' | 'connected' | 'disconnected';
  /** It says that it is logging, so a session records even at rest. */
  isLogging: boolean;
}

/** Something in the car that gives frames. */
export interface Source {
  /** A short word that never changes, since it is stored with the source's channels. */
  id: string;
  state: Watched<SourceState>;
  /** In the order in which they were measured. */
  onFrame: Subscribe<Frame>;
}
