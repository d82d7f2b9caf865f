import { lruMemoize } from '@reduxjs/toolkit';
import { ruleFor } from '@rtd/core/alarms/fitting';
import type { Rule } from '@rtd/core/alarms/rule';
import type { Channel } from '@rtd/core/channels/channel';
import { displayOf, type Display } from '@rtd/core/channels/display';
import { channelLabel } from '@rtd/core/channels/labels';
import { formatNumber } from '@rtd/core/channels/numbers';
import { rangeOf, unheardChannel } from '@rtd/core/dash/gauge';
import type { Gauge } from '@rtd/core/dash/screens';
import { isLapTiming } from '@rtd/core/timing/timeChannels';
import { clamp } from 'es-toolkit';
import { use, useMemo } from 'react';
import { useChannels } from '../channels/ChannelSelect';
import { useLive } from '../state/live';
import { useUnits } from '../state/preferences';
import { RaisedContext, SourcesContext } from './Instruments';

/** One channel as a gauge needs it. Every number is in the channel's own units. */
export interface Meter {
  channel: Channel;
  label: string;
  display: Display;
  rule: Rule;
  min: number;
  max: number;
  redline: number | null;
  /** The logger has been heard, and does not send it in units that the gauge can use. */
  isGone: boolean;
  isHidden: boolean;
  /** NaN when stale or hidden. */
  read(): number;
  /** From 0 at `min` to 1 at `max`. */
  fractionOf(value: number): number;
}

export const inWholeNumbers = (display: Display): Display =>
  display.isTime ? display : { ...display, format: (value) => formatNumber(display.toShown(value), 0) };

/** The gauge must have been fitted to the channels. */
export function useMeter(name: string, gauge?: Gauge): Meter {
  const { readings, rules, hidesTimes = false } = use(SourcesContext)!;
  const choice = useUnits();
  const channels = useChannels();
  const heard = channels.find((channel) => channel.name === name && channel.units === (gauge ?? channel).units);
  const isGone = useLive((state) => state.measuredChannels.length > 0) && !heard;

  return useMemo(() => {
    const channel = heard ?? unheardChannel(name, gauge?.units);
    const { min, max, redline } = gauge ?? { ...rangeOf(channel, choice), redline: null };
    const exact = displayOf(channel, choice);
    const display = gauge?.isRounded ? inWholeNumbers(exact) : exact;
    const isHidden = hidesTimes && isLapTiming(channel);
    return {
      channel,
      label: gauge?.label || channelLabel(channel),
      // A lap time is slow to spell, and is asked for at every turn.
      display: display.isTime ? { ...display, format: lruMemoize(display.format) } : display,
      rule: ruleFor(rules ?? [], channel, channels),
      min,
      max,
      redline,
      isGone,
      isHidden,
      read: () => (isHidden ? NaN : readings.value(name)),
      fractionOf: (value) => clamp((value - min) / (max - min), 0, 1),
    };
  }, [name, gauge, channels, heard, isGone, readings, rules, hidesTimes, choice]);
}

export const useAlarmOn = (names: readonly string[]) =>
  use(RaisedContext).find(({ channel }) => names.includes(channel.name));
