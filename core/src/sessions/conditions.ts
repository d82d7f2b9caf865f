import { z } from 'zod';
import type { Clock } from '../base/clock.ts';
import { defineDeviceSetting, type Settings } from '../database/preferences.ts';
import type { Conditions } from './details.ts';

/** When somebody last said that the track is wet. */
export const wetPreference = defineDeviceSetting('wetUtcMs', z.number().nullable(), null);

interface Needs {
  clock: Clock;
  preferences: Settings;
}

export const lastMidnightMs = (clock: Clock) => new Date(clock.utcMs()).setHours(0, 0, 0, 0);

/** What a new recording starts with. Every day begins dry. */
export const todaysConditions = ({ clock, preferences }: Needs): Conditions =>
  (preferences.get(wetPreference) ?? -Infinity) >= lastMidnightMs(clock) ? 'wet' : 'dry';

export const setTodaysConditions = ({ clock, preferences }: Needs, conditions: Conditions) =>
  preferences.set(wetPreference, conditions === 'wet' ? clock.utcMs() : null);
