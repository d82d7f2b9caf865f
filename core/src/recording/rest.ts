import { z } from 'zod';
import { defineDeviceSetting, definePreference, type Preferences } from '../database/preferences.ts';

export const restMinutesPreference = definePreference('restMinutes', z.number().min(1), 30);

/** While a race runs, no repair is long enough to end its session. */
export const keptOpenPreference = defineDeviceSetting(
  'sessionKeptOpen',
  z.object({ sessionId: z.string(), untilMs: z.number() }).nullable(),
  null,
);

/** The moment at which a session ends by itself, if the car stays at rest from `activeMs` on. */
export function restEndsMs(preferences: Preferences, sessionId: string, activeMs: number) {
  const kept = preferences.get(keptOpenPreference);
  const fromMs = kept?.sessionId === sessionId ? Math.max(activeMs, kept.untilMs) : activeMs;
  return fromMs + preferences.get(restMinutesPreference) * 60_000;
}
