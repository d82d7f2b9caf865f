import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Channel } from '../channels/channel.ts';
import { findChannel } from '../channels/findChannel.ts';
import { channelThatMeans, meaningOf, type Meaning } from '../channels/meanings.ts';
import { defineCarSetting, definePreference } from '../database/preferences.ts';

/** Channels that the user picks for one purpose, with the usual ones to offer until they have. */
function defineChannelChoice(key: string, usual: Meaning[], usualCount: number) {
  return { ...defineCarSetting(key, z.array(z.string()), []), usual, usualCount };
}

export type ChannelChoice = ReturnType<typeof defineChannelChoice>;

/** An accelerometer comes last, since which way its axes point depends on how the logger is mounted. */
const STRIPS: Meaning[] = ['throttle', 'brake', 'rpm', 'lateralG', 'longitudinalG'];

export const stripChannels = defineChannelChoice('stripChannels', ['speed', ...STRIPS], 3);
/** For a session whose GPS never had a fix, and so never a speed. */
export const stripChannelsWithoutFix = { ...stripChannels, usual: STRIPS };
export const mapChannel = defineChannelChoice('mapChannel', ['speed'], 1);
export const histogramChannel = defineChannelChoice('histogramChannel', ['rpm', 'throttle', 'speed'], 1);
export const scatterAcross = defineChannelChoice('scatterAcross', ['speed'], 1);
export const scatterUp = defineChannelChoice('scatterUp', ['rpm', 'lateralG', 'throttle'], 1);
export const healthChannels = defineChannelChoice(
  'healthChannels',
  ['coolant', 'oilTemp', 'oilPressure', 'battery', 'fuelPressure', 'rpm', 'speed'],
  6,
);

export const axisPreference = definePreference('chartAxis', z.enum(['distance', 'time']), 'distance');

const BOOKKEEPING: (Meaning | undefined)[] = [
  'interval',
  'utc',
  'latitude',
  'longitude',
  'lapCount',
  'currentLap',
  'lapTime',
];

/** The remembered channels that this session has, or where it has none of them, the usual ones. */
export function chosenChannels(channels: readonly Channel[], remembered: readonly string[], choice: ChannelChoice) {
  const found = uniq(remembered.flatMap((name) => findChannel(channels, { name })?.channel ?? []));
  if (found.length > 0) return found;
  const usual = choice.usual.flatMap((meaning) => channelThatMeans(channels, meaning) ?? []);
  const others = channels.filter((channel) => !BOOKKEEPING.includes(meaningOf(channel)));
  return (usual.length ? usual : others).slice(0, choice.usualCount);
}

/** What to remember after a pick. Channels that only other sessions have are kept for them. */
export function rememberedAfter(picked: readonly string[], channels: readonly Channel[], before: readonly string[]) {
  return [...picked, ...before.filter((name) => !findChannel(channels, { name }))];
}
