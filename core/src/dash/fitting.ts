import { mapValues } from 'es-toolkit';
import type { Channel } from '../channels/channel.ts';
import { findChannel } from '../channels/findChannel.ts';
import { cornerNamedBy, type Corner } from '../channels/wheels.ts';
import type { Gauge } from './screens.ts';
import { zonesOf } from './thermal.ts';

/** A gauge in the present names and units of its channels. Those that are missing stay as stored. */
export interface FittedGauge {
  gauge: Gauge;
  /** The one that its range belongs to: its own, or the first of its zones that is there. */
  channel?: Channel;
}

export function fitGauge(stored: Gauge, channels: readonly Channel[]): FittedGauge {
  const gauge = withPresentNames(withCorrectedAxes(stored, channels), channels);
  const [found] = [...zonesOf(gauge.corners), gauge.channel].flatMap((name) => {
    const named = channels.filter((channel) => channel.name === name);
    return findChannel(named, { name, units: gauge.units }) ?? [];
  });
  if (!found) return { gauge };
  const { channel, fromWanted } = found;
  const [min, max] = [fromWanted(gauge.min), fromWanted(gauge.max)];
  const redline = gauge.redline === null ? null : fromWanted(gauge.redline);
  return { gauge: { ...gauge, units: channel.units, min, max, redline }, channel };
}

/** A g-g circle made before the user said which axis is which. */
function withCorrectedAxes(gauge: Gauge, channels: readonly Channel[]): Gauge {
  const { type, channel, secondChannel } = gauge;
  const isSwapped = channels.some(({ name, meaning }) => name === secondChannel && meaning === 'lateralG');
  return type === 'gg' && isSwapped ? { ...gauge, channel: secondChannel!, secondChannel: channel } : gauge;
}

function withPresentNames(gauge: Gauge, channels: readonly Channel[]): Gauge {
  const { type, channel, secondChannel, units, corners } = gauge;
  const beside = [{ name: channel }, { name: secondChannel ?? channel }];
  const present = (name: string, inUnits?: string) =>
    findChannel(channels, { name, units: inUnits }, beside)?.channel.name ?? name;

  /** A sensor that was renamed for another corner has been moved there. */
  function presentAt(corner: Corner | undefined, name: string, inUnits?: string) {
    const now = present(name, inUnits);
    return now === name || (cornerNamedBy(now) ?? corner) === corner ? now : name;
  }

  return {
    ...gauge,
    channel: type === 'thermal' ? presentAt(cornerNamedBy(channel), channel, units) : present(channel, units),
    secondChannel: secondChannel && present(secondChannel, type === 'gg' ? units : undefined),
    corners: mapValues(corners, (wheel, corner) => ({
      zones: wheel!.zones.map((zone) => presentAt(corner, zone, units)),
      pressure: wheel!.pressure && presentAt(corner, wheel!.pressure),
    })),
  };
}
