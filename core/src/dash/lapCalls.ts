import { z } from 'zod';
import { isSounding, type LiveAlarms } from '../alarms/liveAlarms.ts';
import type { Subscribe } from '../base/listeners.ts';
import type { Speech } from '../base/ports.ts';
import { formatNumber, formatSplit } from '../channels/numbers.ts';
import type { Readings } from '../channels/readings.ts';
import { definePreference, type Preferences } from '../database/preferences.ts';
import type { Feed } from '../sources/feed.ts';
import { TIMING_CHANNELS } from '../timing/channels.ts';
import { isClean, type Lap } from '../timing/laps/lap.ts';
import { hideTimesPreference } from '../timing/preferences.ts';

export const lapCallsPreference = definePreference('lapCalls', z.enum(['off', 'time', 'timeAndDelta']), 'off');

/** "1, 46.8. 0.4 faster." A colon would be read as a time of day. */
export function lapCall(timeMs: number, gapMs = NaN): string {
  const time = formatSplit(timeMs, 1).replace(/:0/g, ', oh ').replace(/:/g, ', ');
  if (Number.isNaN(gapMs)) return `${time}.`;
  const gap = formatNumber(Math.abs(gapMs) / 1000, 1);
  return `${time}. ${Number(gap) === 0 ? 'Level' : `${gap} ${gapMs < 0 ? 'faster' : 'slower'}`}.`;
}

export interface LapCallNeeds {
  feed: Pick<Feed, 'onSample'>;
  readings: Readings;
  preferences: Preferences;
  timing: { onLap: Subscribe<Lap> };
  alarms: Pick<LiveAlarms, 'state'>;
  speech?: Speech;
}

export function callLaps({ feed, readings, preferences, timing, alarms, speech }: LapCallNeeds) {
  // By the time a new best lap is announced it has become the reference, so this keeps the one it was driven against.
  let referenceMs = NaN;
  feed.onSample(() => {
    referenceMs = readings.value(TIMING_CHANNELS.reference.name);
  });
  timing.onLap((lap) => {
    const calls = preferences.get(lapCallsPreference);
    if (calls === 'off' || preferences.get(hideTimesPreference) || alarms.state.get().raised.some(isSounding)) return;
    speech?.say(lapCall(lap.timeMs, calls === 'timeAndDelta' && isClean(lap) ? lap.timeMs - referenceMs : NaN));
  });
}
