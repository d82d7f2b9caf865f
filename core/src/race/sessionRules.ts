import { isEqual, pickBy, sortBy } from 'es-toolkit';
import { z } from 'zod';
import { defineOpenEntries, entering, fieldByField } from '../database/entry.ts';
import type { Settings } from '../database/preferences.ts';
import { driverOrder, driverSchema } from '../garage/drivers.ts';
import { conePenaltyPreference } from '../timing/preferences.ts';
import { pitRulesPreference, racePreference } from './rules.ts';

const sessionRulesSchema = z.object({
  pit: pitRulesPreference.schema,
  race: racePreference.schema,
  conePenaltyS: conePenaltyPreference.schema,
  driverOrder: z.array(driverSchema),
});

/** The settings that a session ran under. It keeps them, whatever becomes of today's. */
export type SessionRules = z.infer<typeof sessionRulesSchema>;

const ruleChangeSchema = sessionRulesSchema.partial().extend({ atMs: z.number() });

/** One field, from this moment on. Those that a session starts with are at 0. */
export type RuleChange = z.infer<typeof ruleChangeSchema>;

export const ruleChanges = defineOpenEntries(
  'rules',
  ruleChangeSchema,
  ({ atMs, ...field }) => `${atMs} ${Object.keys(field)}`,
);

const USUAL_RULES: SessionRules = {
  pit: pitRulesPreference.initial,
  race: racePreference.initial,
  conePenaltyS: conePenaltyPreference.initial,
  driverOrder: [],
};

/** Without a moment, the latest. */
export const rulesAt = (changes: readonly RuleChange[], whenMs = Infinity): SessionRules =>
  sortBy(changes, ['atMs']).reduce(
    (rules, { atMs, ...field }) => (atMs <= whenMs ? { ...rules, ...field } : rules),
    USUAL_RULES,
  );

export const todaysRules = (preferences: Settings): SessionRules => ({
  pit: preferences.get(pitRulesPreference),
  race: preferences.get(racePreference),
  conePenaltyS: preferences.get(conePenaltyPreference),
  driverOrder: driverOrder(preferences),
});

export const enteringRules = (atMs: number, rules: Partial<SessionRules>) =>
  fieldByField(rules).map((field) => entering(ruleChanges, { atMs, ...field }));

/** What brings a session's rules into line with the settings, from the present on. */
export function followingRules(changes: readonly RuleChange[], settings: Settings, markMs: () => number) {
  const held = rulesAt(changes);
  const changed = pickBy(todaysRules(settings), (value, field) => !isEqual(value, held[field]));
  if (Object.keys(changed).length === 0) return [];
  // A pit wall knows the car's clock only to a second or so, and the later word must be the one that stands.
  return enteringRules(Math.max(markMs(), ...changes.map(({ atMs }) => atMs)), changed);
}
