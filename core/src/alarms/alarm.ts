import { z } from 'zod';
import { newId } from '../base/ids.ts';
import { channelSchema, type Channel } from '../channels/channel.ts';
import { meaningSchema } from '../channels/meanings.ts';
import { defineCollection } from '../database/documents.ts';
import { conditionSchema, LEVELS, SIDES, type Level, type Rule, type Side } from './rule.ts';

const alarmSchema = z.object({
  id: z.string(),
  channel: channelSchema.extend({
    meaning: meaningSchema,
    sentUnits: z.string().optional(),
    isFlipped: z.boolean().optional(),
  }),
  level: z.enum(LEVELS),
  /** A stuck sensor needs no rule, and its `limit` is the value that it repeats. */
  side: z.enum([...SIDES, 'stuck']),
  /** In the channel's units, like `worst`. */
  limit: z.number(),
  /** The reading furthest past the limit: so far, when it is raised, and of the whole spell once it is over. */
  worst: z.number(),
  when: conditionSchema.nullable(),
  /** On the session clock. `endMs` is null if it never cleared. */
  startMs: z.number(),
  endMs: z.number().nullable(),
});

export const raisedAlarmSchema = alarmSchema.extend({
  isSilenced: z.boolean(),
  /** Raised by hand to see and hear it. Never stored. */
  isTrial: z.boolean(),
});

/** One spell past a rule's warning or alarm limit, or of a stuck sensor. */
export type Alarm = z.infer<typeof alarmSchema>;
export type RaisedAlarm = z.infer<typeof raisedAlarmSchema>;

/** Kept per session. */
export const sessionAlarms = defineCollection('alarms', alarmSchema, ({ id }) => id);

export const worseOf = (side: Alarm['side'], a: number, b: number) =>
  side === 'low' ? Math.min(a, b) : Math.max(a, b);

/** A stored alarm, as today's corrections of its session's channels read it. */
export function asCorrected(alarm: Alarm, channels: readonly Channel[]): Alarm {
  const sentAs = ({ name, units, sentUnits = units }: Channel) => `${name}|${sentUnits}`;
  const channel = channels.find((each) => sentAs(each) === sentAs(alarm.channel)) ?? alarm.channel;
  if (!channel.isFlipped === !alarm.channel.isFlipped) return { ...alarm, channel };
  const side = ({ low: 'high', high: 'low', stuck: 'stuck' } as const)[alarm.side];
  return { ...alarm, channel, side, limit: -alarm.limit, worst: -alarm.worst };
}

interface Breach {
  atMs: number;
  channel: Channel;
  /** In the channel's units. */
  rule: Rule;
  level: Level;
  side: Side;
}

export function newAlarm({ atMs, channel, rule, level, side }: Breach): Alarm {
  const limit = rule[side][level]!;
  return { id: newId(), channel, level, side, limit, worst: limit, when: rule.when, startMs: atMs, endMs: null };
}

/** There is one trial at a time. */
export const trialOf = (breach: Breach): RaisedAlarm => ({
  ...newAlarm(breach),
  id: 'trial',
  isSilenced: false,
  isTrial: true,
});
