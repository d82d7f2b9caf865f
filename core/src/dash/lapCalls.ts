import { z } from 'zod';
import { isSounding, type LiveAlarms } from '../alarms/liveAlarms.ts';
import type { Subscribe } from '../base/listeners.ts';
import type { Speech } from '../base/ports.ts';
import { formatNumber, formatSplit } from '../channels/numbers.ts';
import { definePreference, type Preferences } from '../database/preferences.ts';
import { isClean } from '../timing/laps/lap.ts';
import { hideTimesPreference } from '../timing/preferences.ts';
import type { FinishedLap } from '../timing/timingState.ts';

export const lapCallsPreference = definePreference('lapCalls', z.enum(['off', 'time', 'timeAndDelta']), 'off');

/** "1, 46.8. 0.4 faster." A colon would be read as a time of day. */
export function lapCall(timeMs: number, gapMs?: number): string {
  const time = formatSplit(timeMs, 1).replace(/:0/g, ', oh ').replace(/:/g, ', ');
  if (gapMs === undefined) return `${time}.`;
  const gap = formatNumber(Math.abs(gapMs) / 1000, 1);
  return `${time}. ${Number(gap) === 0 ? 'Level' : `${gap} ${gapMs < 0 ? 'faster' : 'slower'}`}.`;
}

export interface LapCallNeeds {
  preferences: Preferences;
  timing: { onLap: Subscribe<FinishedLap> };
  alarms: Pick<LiveAlarms, 'state'>;
  speech?: Speech;
}

export function callLaps({ preferences, timing, alarms, speech }: LapCallNeeds) {
  timing.onLap(({ lap, against }) => {
    const calls = preferences.get(lapCallsPreference);
    if (calls === 'off' || preferences.get(hideTimesPreference) || alarms.state.get().raised.some(isSounding)) return;
    speech?.say(
      lapCall(
        lap.timeMs,
        calls === 'timeAndDelta' && against && isClean(lap) ? lap.timeMs - against.timeMs : undefined,
      ),
    );
  });
}
