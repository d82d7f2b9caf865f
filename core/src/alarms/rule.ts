import { z } from 'zod';
import type { Channel } from '../channels/channel.ts';
import { defineCarList } from '../database/preferences.ts';

export const SIDES = ['low', 'high'] as const;
export const LEVELS = ['warn', 'alarm'] as const;
export type Side = (typeof SIDES)[number];
export type Level = (typeof LEVELS)[number];

const LONGEST_DELAY_MS = 600_000;
export const MOST_RULES = 400;

const limitsSchema = z.object({ warn: z.number().nullable(), alarm: z.number().nullable() });
const delaySchema = z.number().min(0).max(LONGEST_DELAY_MS);
export const NO_LIMITS = { warn: null, alarm: null };

export const conditionSchema = z.object({
  channel: z.string().min(1),
  units: z.string(),
  is: z.enum(['above', 'below']),
  value: z.number(),
});

const ruleSchema = z.object({
  channel: z.string().min(1),
  /** Of the limits, which are converted if the channel later comes in other units. */
  units: z.string(),
  low: limitsSchema.default(NO_LIMITS),
  high: limitsSchema.default(NO_LIMITS),
  raiseAfterMs: delaySchema.default(0),
  clearAfterMs: delaySchema.default(2000),
  when: conditionSchema.nullable().default(null),
  isSpoken: z.boolean().default(true),
});

export type Condition = z.infer<typeof conditionSchema>;
/** A channel has one rule at most. Gauges, banners and speech all follow it. */
export type Rule = z.infer<typeof ruleSchema>;

export const rulesSchema = z.array(ruleSchema).max(MOST_RULES);
export const rulesPreference = defineCarList('alarmRules', rulesSchema, ({ channel }) => channel);

export const blankRule = ({ name, units }: Pick<Channel, 'name' | 'units'>) =>
  ruleSchema.parse({ channel: name, units });

export const hasLimits = ({ warn, alarm }: Rule[Side]) => warn !== null || alarm !== null;
export const isBlank = (rule: Rule) => !hasLimits(rule.low) && !hasLimits(rule.high);

/** A converted limit carries rounding dust, which must not tip a reading that sits exactly on it. */
const DUST = 1e-9;

export function sideBreached(rule: Rule, level: Level, value: number): Side | undefined {
  if (value < (rule.low[level] ?? -Infinity) - DUST) return 'low';
  if (value > (rule.high[level] ?? Infinity) + DUST) return 'high';
}

export type RuleProblems = Partial<Record<`${Side}.${Level}` | 'raiseAfterMs' | 'clearAfterMs' | 'when', string>>;

export const NOT_A_NUMBER = 'Enter a number.';

/** What stops a rule being saved, by field. `range` is that of the gauge being edited, in the rule's units. */
export function ruleProblems(rule: Rule, range = { min: -Infinity, max: Infinity }): RuleProblems {
  const { low, high } = rule;
  const problems: RuleProblems = {};
  if (isBlank(rule)) return problems;
  if ((high.warn ?? NaN) > (high.alarm ?? NaN) + DUST) problems['high.warn'] = 'Must be at or below the alarm.';
  if ((low.warn ?? NaN) < (low.alarm ?? NaN) - DUST) problems['low.warn'] = 'Must be at or above the alarm.';
  if ((low.warn ?? low.alarm ?? NaN) >= (high.warn ?? high.alarm ?? NaN)) {
    problems[low.warn === null ? 'low.alarm' : 'low.warn'] = 'Must be under the high limits.';
  }
  for (const side of SIDES) {
    for (const level of LEVELS) {
      const limit = rule[side][level];
      if (limit === null) continue;
      if (!Number.isFinite(limit)) problems[`${side}.${level}`] = NOT_A_NUMBER;
      else if (limit < range.min - DUST || limit > range.max + DUST) {
        problems[`${side}.${level}`] = 'Must be between the minimum and the maximum.';
      }
    }
  }
  for (const delay of ['raiseAfterMs', 'clearAfterMs'] as const) {
    if (!delaySchema.safeParse(rule[delay]).success) problems[delay] = `Enter 0 to ${LONGEST_DELAY_MS / 1000} seconds.`;
  }
  if (rule.when && !Number.isFinite(rule.when.value)) problems.when = NOT_A_NUMBER;
  return problems;
}
