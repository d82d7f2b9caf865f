import { z } from 'zod';
import { raisedAlarmSchema } from '../../alarms/alarm.ts';
import { correctionsPreference } from '../../channels/corrections.ts';
import { unitsPreference } from '../../channels/display.ts';
import { SOURCE_KINDS } from '../../channels/sourceKinds.ts';
import { phoneHealthSchema } from '../../phone/health.ts';
import { raceStatusSchema } from '../../race/raceStatus.ts';

const sectorsSchema = z.array(z.number()).max(50);

/** The car's present state. Each field is sent when it changes. Older apps send it too: new fields need defaults. */
export const carStatusSchema = raceStatusSchema.extend({
  gps: z.enum(['none', '2d', '3d']),
  gpsSource: z.enum(SOURCE_KINDS).nullable().default(null),
  isDeltaInTenths: z.boolean().default(false),
  isMoving: z.boolean(),
  isLoggerHeard: z.boolean(),
  isPositionHeldBack: z.boolean().default(false),
  phone: phoneHealthSchema,
  units: unitsPreference.schema,
  /** Samples travel as they were sent, and the wall lays these over them. */
  corrections: correctionsPreference.schema.default([]),
  trackName: z.string().nullable(),
  driver: z.string().nullable(),
  lap: z.object({ number: z.number(), startMs: z.number(), sectorMs: sectorsSchema }).nullable(),
  reference: z.object({ timeMs: z.number(), sectorMs: sectorsSchema, driver: z.string().nullable() }).nullable(),
  /** Some rule has an alarm limit. Without one, silence says nothing of the car's health. */
  canAlarm: z.boolean().default(true),
  alarms: z.array(raisedAlarmSchema),
  /** The last few that have cleared, newest first. */
  pastAlarms: z.array(raisedAlarmSchema),
});

export type CarStatus = z.infer<typeof carStatusSchema>;
