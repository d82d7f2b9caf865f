import { z } from 'zod';
import { definePreference } from '../database/preferences.ts';

/** For track days that forbid timing: laps are still recorded, but no driving screen shows a time. */
export const hideTimesPreference = definePreference('hideTimes', z.boolean(), false);

const referenceScopeSchema = z.enum(['session', 'day', 'allTime']);

export const referenceScopePreference = definePreference('referenceScope', referenceScopeSchema, 'day');

export const conePenaltyPreference = definePreference(
  'conePenaltyS',
  z.number('Enter 0 to 60 seconds.').min(0).max(60),
  2,
);

/** A stored lap that is the reference wherever it fits the track, whatever the scope. */
export const pinnedLapPreference = definePreference(
  'pinnedLap',
  z.object({ sessionId: z.string(), atMs: z.number() }).nullable(),
  null,
);
