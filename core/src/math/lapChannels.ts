import { maxBy } from 'es-toolkit';
import type { Channel } from '../channels/channel.ts';
import { channelThatMeans } from '../channels/meanings.ts';
import type { Span } from '../channels/sample.ts';
import { TIMING_CHANNELS } from '../timing/channels.ts';

const own = (name: string, units: string, precision: number): Channel => {
  return { name, units, precision, min: 0, max: 0, rateHz: 0, meaning: null };
};

/** What a formula may read of the lap that the car is on. None is recorded, and none has a value outside a lap. */
export const LAP_CHANNELS = {
  deltaS: own(TIMING_CHANNELS.delta.name, 's', 2),
  distanceM: own('Lap distance', 'm', 0),
  timeS: own(TIMING_CHANNELS.lapTime.name, 's', 2),
  number: own(TIMING_CHANNELS.lapNumber.name, '', 0),
};

export type LapKey = keyof typeof LAP_CHANNELS;

export const lapKeyOf = (channel: Channel) =>
  (Object.keys(LAP_CHANNELS) as LapKey[]).find((key) => LAP_CHANNELS[key] === channel);

/** NaN where there is none. */
export type LapValue = (key: LapKey, tMs: number) => number;

/** Makes ready to answer for these keys, through this span of a stored session. */
export type LapValues = (sessionId: string, span: Required<Span>, keys: readonly LapKey[]) => Promise<LapValue>;

export const noLapValue: LapValue = () => NaN;

/** The lap's channels have a new value whenever this one has. */
export const paceAmong = (recorded: readonly Channel[]) =>
  channelThatMeans(recorded, 'latitude') ?? maxBy(recorded, ({ rateHz }) => rateHz);
