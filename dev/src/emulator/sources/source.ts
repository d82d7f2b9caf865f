import type { Channel } from '@rtd/core/channels/channel';
import type { Logger } from '../logger.ts';
import type { Model } from '../models.ts';
import type { Settings } from '../settings/factory.ts';
import type { SentChannel } from '../wire/print.ts';

/** Where samples come from: a vehicle, a log or a script. It runs on drive time, which a power cut does not stop. */
export interface Source {
  /** Changes the factory settings as the owner would have done. */
  setUp?(settings: Settings, model: Model): void;
  /** Called at each power-on and after each write to a channel's settings. */
  attach(logger: Logger): Sampler;
}

export interface Sampler {
  channels: readonly SentChannel[];
  /** The uptime of the next sample; Infinity when there are no more. */
  nextMs(): number;
  /** Takes that sample, once the logger's clock has reached it. */
  take(): Row;
  /** Every channel's present value, where the source can be asked between samples. */
  poll?(): Float64Array;
}

export interface Row {
  /** NaN for a channel that is not due. The receiver may change it, but not keep it. */
  values: Float64Array;
  /** Whether a stream with this period carries the row. */
  isDue(periodMs: number): boolean;
}

/** A channel of a log or a script: its values go out as they are, and its text as UTF-8. */
export const asSent = <T extends Channel>(channel: T) => ({
  ...channel,
  exact: true,
  name: Buffer.from(channel.name).toString('latin1'),
  units: Buffer.from(channel.units).toString('latin1'),
});
