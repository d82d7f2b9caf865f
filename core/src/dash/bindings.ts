import { sortBy } from 'es-toolkit';
import { axesOf } from '../analysis/mounting.ts';
import { sentNameOf, type Channel } from '../channels/channel.ts';
import type { UnitChoice } from '../channels/display.ts';
import { channelThatMeans, meaningOf, type Meaning } from '../channels/meanings.ts';
import { TIMING_CHANNELS } from '../timing/channels.ts';
import { isLapTiming } from '../timing/timeChannels.ts';
import { newGauge, rangeOf, type Binding } from './gauge.ts';
import type { Gauge } from './screens.ts';
import { findCorners, zonesOf } from './thermal.ts';

// How each sort of gauge finds its channels. Each gives undefined where the car lacks them.

type Car = [channels: readonly Channel[], choice: UnitChoice];

export const onChannel = (channel: Channel, choice: UnitChoice): Binding => ({
  channel: channel.name,
  redline: null,
  isRounded: false,
  ...rangeOf(channel, choice),
});

export function onMeaning(meaning: Meaning, ...[channels, choice]: Car): Binding | undefined {
  const channel = channelThatMeans(channels, meaning);
  return channel && { ...onChannel(channel, choice), isRounded: meaning === 'speed' };
}

export function tachoOn(...[channels, choice]: Car): (Binding & { redline: number }) | undefined {
  const revs = onMeaning('rpm', channels, choice);
  if (!revs) return undefined;
  const max = revs.max >= 2000 ? revs.max : 8000;
  const nearTop = Math.round((max * 7) / 8 / 500) * 500;
  // Loggers come set to 10,000 rpm, which says nothing of the engine.
  const redline = max > 10_000 ? nearTop : Math.min(nearTop, 7000);
  const middle = channelThatMeans(channels, 'gear') ?? channelThatMeans(channels, 'speed');
  return { ...revs, min: 0, max, redline, secondChannel: middle?.name ?? null };
}

export function shiftLightsOn(...car: Car): Binding | undefined {
  const tacho = tachoOn(...car);
  if (!tacho) return undefined;
  const { channel, units, redline } = tacho;
  return { channel, units, min: Math.round((redline * 0.65) / 100) * 100, max: redline, span: 4, rows: 0 };
}

export function ggCircleOn(...[channels, choice]: Car): Binding | undefined {
  const [first, second] = axesOf(channels);
  if (!first) return undefined;
  const max = 1.5 / first.gPerUnit;
  return { ...onChannel(first.channel, choice), secondChannel: second.channel.name, min: -max, max };
}

export function thermalOn(subject: 'tyres' | 'brakes', ...[channels, choice]: Car): Binding | undefined {
  const corners = findCorners(channels, subject);
  const [firstZone] = zonesOf(corners);
  const first = channels.find(({ name }) => name === firstZone);
  return first && { ...onChannel(first, choice), corners, label: subject === 'tyres' ? 'Tyres' : 'Brakes' };
}

const WANTED_FIRST: (Meaning | undefined)[] = [
  'speed',
  'rpm',
  'gear',
  'coolant',
  'oilPressure',
  'oilTemp',
  'fuelLevel',
  'battery',
  'fuelPressure',
  'throttle',
  'brake',
];
const LOGGERS_OWN =
  /^(accel[xyz]|gsum.*|yaw|pitch|roll|gps.*|latitude|longitude|altitude|heading|distance|lapcount|currentlap|sector)$/i;

function rankOf(channel: Channel) {
  const place = WANTED_FIRST.indexOf(meaningOf(channel));
  if (place >= 0) return place;
  return WANTED_FIRST.length + Number(isLapTiming(channel) || LOGGERS_OWN.test(sentNameOf(channel)));
}

/** What a driver watches, then the car's other sensors, then the logger's own. Each source's clocks are left out. */
export function enabledOf(channels: readonly Channel[]): Channel[] {
  return sortBy(
    channels.filter((channel) => meaningOf(channel) !== 'interval' && meaningOf(channel) !== 'utc'),
    [rankOf],
  );
}

/** A digital gauge on the first sensor that the screen lacks. */
export function nextGauge(gauges: readonly Gauge[], ...[channels, choice]: Car): Gauge {
  const unused = enabledOf(channels).find(
    (each) => !isLapTiming(each) && gauges.every(({ channel }) => channel !== each.name),
  );
  return newGauge(onChannel(unused ?? TIMING_CHANNELS.lapTime, choice));
}
