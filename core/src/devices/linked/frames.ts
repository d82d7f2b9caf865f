import { median, round } from 'es-toolkit';
import type { Channel } from '../../channels/channel.ts';

export const channelOf = (name: string, units: string, precision: number, min = 0, max = 0): Channel => ({
  ...{ name, units, precision, min, max },
  rateHz: 0,
});

/** Named as a logger names them, so that screens and formulas suit either. */
export const FIX_CHANNELS = [
  channelOf('Utc', 'ms', 0),
  channelOf('Latitude', 'deg', 8, -90, 90),
  channelOf('Longitude', 'deg', 8, -180, 180),
  channelOf('Speed', 'km/h', 3, 0, 250),
  channelOf('Heading', 'deg', 3, 0, 360),
  channelOf('Altitude', 'm', 3),
  channelOf('GPSSats', '', 0, 0, 40),
  channelOf('GPSQual', '', 0, 0, 2),
  channelOf('GPSDOP', '', 2, 0, 20),
].map((channel) => (channel.precision === 3 ? { ...channel, shownPrecision: 1 } : channel));

/** The values of `GPSQual`. */
export const QUALITY = { none: 0, flat: 1, full: 2 };

export const NO_FIX_ADVICE = 'Waiting for satellites. Give it a clear view of the sky, and a minute or two.';

/** Each at its channel's precision, which is what a recording keeps. */
export const valuesOf = (channels: readonly Channel[], byName: Record<string, number | undefined>) =>
  Float64Array.from(channels, ({ name, precision }) => round(byName[name] ?? NaN, precision) + 0);

const STEPS = { toFirstRate: 3, toChangeRate: 50 };
/** Some receivers' steps are uneven, and each change of rate makes a new channel list. */
const LEAST_CHANGE = 1.5;

/** No receiver says its rate, so its clock's steps tell. Gives the channels for the frame at each moment. */
export function createRatedChannels(unrated: readonly Channel[], usualHz: number) {
  const at = (rateHz: number) => unrated.map((channel) => ({ ...channel, rateHz }));
  const stepsMs: number[] = [];
  let channels = at(usualHz);
  let isMeasured = false;
  let lastMs = Infinity;

  return function channelsAt(clockMs = Infinity): readonly Channel[] {
    if (clockMs > lastMs && clockMs < Infinity) stepsMs.push(clockMs - lastMs);
    lastMs = clockMs;
    if (stepsMs.length < (isMeasured ? STEPS.toChangeRate : STEPS.toFirstRate)) return channels;
    const rateHz = Math.max(1, Math.round(1000 / median(stepsMs.splice(0))));
    const change = Math.max(rateHz / channels[0].rateHz, channels[0].rateHz / rateHz);
    if (change > (isMeasured ? LEAST_CHANGE : 1)) channels = at(rateHz);
    isMeasured = true;
    return channels;
  };
}
