import { z } from 'zod';
import { byField, defineCarSetting, defineList, definePreference } from '../database/preferences.ts';
import { litresSchema } from './stops/stop.ts';

export const MOST_RULE_SETS = 50;
const MOST_HOURS = 48;

const speedKmh = z.number('Enter a speed.').positive('A speed must be above zero.').max(200, 'That is racing speed.');
const seconds = z.number('Enter a time.').min(0, 'A time cannot be negative.').max(7200, 'Enter two hours at most.');
export const minutesSchema = z
  .number('Enter a time.')
  .positive('A time must be above zero.')
  .max(MOST_HOURS * 60, `Enter ${MOST_HOURS} hours at most.`);

export const pitRulesSchema = z
  .object({
    enabled: z.boolean().default(true),
    entrySpeedKmh: speedKmh.default(40),
    exitSpeedKmh: speedKmh.default(50),
    minStopS: seconds.default(0),
    targetStopS: seconds.nullable().default(null),
    laneLimitKmh: speedKmh.default(60),
    /** Standing this long is enough for a change of driver. Null proposes none. */
    driverChangeS: seconds.nullable().default(20),
  })
  .refine((rules) => rules.exitSpeedKmh >= rules.entrySpeedKmh, {
    path: ['exitSpeedKmh'],
    error: 'The exit speed cannot be below the entry speed.',
  });

export type PitRules = z.infer<typeof pitRulesSchema>;

export const pitRulesPreference = byField(definePreference('pitRules', pitRulesSchema, pitRulesSchema.parse({})), [
  'entrySpeedKmh',
  'exitSpeedKmh',
]);

export const ruleSetsPreference = defineList(
  'pitRuleSets',
  z.array(z.object({ name: z.string(), rules: pitRulesSchema })).max(MOST_RULE_SETS),
  ({ name }) => name,
);

const someLitres = litresSchema.positive('An amount must be above zero.').nullable().default(null);

const raceSettingsSchema = z.object({
  lengthMin: minutesSchema.nullable().default(null),
  stintLimitMin: minutesSchema.nullable().default(null),
  stintWarningMin: minutesSchema.default(10),
  tankL: someLitres,
  /** The crew's own figure, used until one has been measured. */
  plannedPerLapL: someLitres,
  usesFuelSensors: z.boolean().default(true),
});

export type RaceSettings = z.infer<typeof raceSettingsSchema>;

export const racePreference = byField(defineCarSetting('race', raceSettingsSchema, raceSettingsSchema.parse({})));
