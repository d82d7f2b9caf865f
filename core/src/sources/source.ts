import type { Subscribe } from '../base/listeners.ts';
import type { Watched } from '../base/watched.ts';
import type { Channel } from '../channels/channel.ts';
import type { Device } from '../links/device.ts';
import type { LinkProblem } from '../links/problems.ts';
import type { SourceKind } from './kinds.ts';

/** One moment, on the clocks that a source has. */
export interface Clocks {
  /** Its own, which counts from power-on or from longer ago. */
  clockMs?: number;
  /** GPS time, which goes on while it is switched off. Only differences count. */
  gpsMs?: number;
}

/** What one source measured at one moment. */
export interface Frame extends Clocks {
  /** The same array until the channel list really changes. */
  channels: readonly Channel[];
  /** A new array for each frame, one value per channel; NaN where none was due. */
  values: Float64Array;
  /** How long before its arrival it is known to have been measured. */
  lagMs?: number;
  /** Set by `lags.ts` where the sources agree on satellite time: when it was measured. Arrival then plays no part. */
  satelliteMs?: number;
}

export type Battery = { percent: number; isCharging: boolean } | { volts: number };

export interface SourceState {
  phase: 'searching' | 'connecting' | 'connected' | 'disconnected';
  /** It says that it is logging, so a session records even at rest. */
  isLogging: boolean;
  /** Of a source that has a link: the one that is connected or looked for, and why the last try failed. */
  device?: Device | null;
  problem?: LinkProblem | null;
  battery?: Battery | null;
  /** What its owner should do, in a sentence or two, while it gives less than it could. */
  advice?: string | null;
}

/** Something in the car that gives frames. */
export interface Source {
  /** A short word that never changes, since it is stored with the source's channels. */
  id: string;
  state: Watched<SourceState>;
  /** In the order in which they were measured. */
  onFrame: Subscribe<Frame>;
  /** From lesser sensors that have a clock of their own. These frames wait for as long as any other source needs. */
  onExtraFrame?: Subscribe<Frame>;
  /** For a receiver whose fixes come late: how long others wait for one. They do so only while no better one serves. */
  awaitedMs?: number;
}

/** A source that runs only while the car has it. */
export interface CarSource extends Source {
  id: SourceKind;
  start(): void;
  /** Safe to call at any time. It may be started again. */
  stop(): Promise<void>;
  /** The packets that were no use, since the app started. */
  passedOver?(): number;
}
