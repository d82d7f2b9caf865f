import { clamp } from 'es-toolkit';
import { z } from 'zod';
import { withUniqueNames, type Channel } from '../channels/channel.ts';

/** At any lower rate the logger leaves out samples of its 25 Hz or 10 Hz channels. */
export const STREAM_HZ = 50;
/** The firmware's ten mask words stop at 320. */
export const MOST_CHANNELS = 1000;
const MASK_BITS = 32;
/** What the firmware prints for a value beyond ±2³¹. */
export const OUT_OF_RANGE = 0xdeadbeef;

const listedChannel = z
  .object({
    nm: z.string(),
    ut: z.string().catch(''),
    min: z.number().catch(0),
    max: z.number().catch(0),
    prec: z.int().catch(6),
    sr: z.number().min(0).catch(0),
  })
  .transform(({ nm, ut, min, max, prec, sr }): Channel => {
    return { name: nm, units: ut, min, max, precision: clamp(prec, 0, 15), rateHz: sr };
  });

const channelList = z.array(listedChannel).min(1).max(MOST_CHANNELS).transform(withUniqueNames);

export const parseChannelList = (meta: unknown): readonly Channel[] | undefined => channelList.safeParse(meta).data;

/** `tooWide` is a sound frame that names a channel past the end of the list. */
type Decoded = Float64Array | 'malformed' | 'tooWide';

const isNumber = (entry: unknown): entry is number => Number.isFinite(entry);
/** Adding 0 turns the firmware's −0 into 0. */
const valueOf = (entry: unknown) => (isNumber(entry) && entry !== OUT_OF_RANGE ? entry + 0 : NaN);

/** One value for every channel. */
export function decodeDense(entries: unknown[], channelCount: number): Decoded {
  const isSound = entries.length === channelCount && entries.every((entry) => entry === null || isNumber(entry));
  return isSound ? new Float64Array(entries.map(valueOf)) : 'malformed';
}

/** The values that are due, then a mask word for every 32 channels. */
export function decodeSparse(entries: unknown[], channelCount: number): Decoded {
  const valueCount = entries.length - Math.ceil(channelCount / MASK_BITS);
  if (valueCount < 0 || !entries.every(isNumber)) return 'malformed';
  const values = new Float64Array(channelCount).fill(NaN);
  let taken = 0;
  let lastChannel = 0;
  for (let word = 0; valueCount + word < entries.length; word++) {
    let mask = entries[valueCount + word];
    if (mask !== mask >>> 0) return 'malformed';
    for (let channel = word * MASK_BITS; mask !== 0; mask >>>= 1, channel++) {
      if ((mask & 1) === 0) continue;
      values[channel] = valueOf(entries[taken++]);
      lastChannel = channel;
    }
  }
  if (taken !== valueCount) return 'malformed';
  return lastChannel < channelCount ? values : 'tooWide';
}

export const IN_EVERY_FRAME = ['Interval', 'Utc', 'ElapsedTime'];

/** For each channel, the first with the same rate. The firmware sends such channels together or not at all. */
export function rateLeaders(channels: readonly Channel[]) {
  const rates = channels.map(({ name, rateHz }) => (IN_EVERY_FRAME.includes(name) ? name : rateHz));
  return rates.map((rate) => rates.indexOf(rate));
}
