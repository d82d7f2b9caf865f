import { z } from 'zod';
import { definePreference } from '../storage/preferences.ts';

/** For track days that forbid timing: laps are still recorded, but no driving screen shows a time. */
export const hideTimesPreference = definePreference('hideTimes', z.boolean(), false);

const referenceScopeSchema = z.enum(['session', 'day', 'allTime']);
export type ReferenceScope = z.infer<typeof referenceScopeSchema>;

export const referenceScopePreference = definePreference('referenceScope', referenceScopeSchema, 'day');

export const conePenaltyPreference = definePreference('conePenaltyS', z.number().min(0).max(60), 2);
