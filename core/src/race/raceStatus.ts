import { z } from 'zod';
import type { FlagSpell } from './flags.ts';
import { basisSchema } from './plan/basis.ts';
import { racePreference } from './rules.ts';
import { stopSchema, type PitStop } from './stops/stop.ts';

const unknownOr = <T extends z.ZodType>(schema: T) => schema.nullable().default(null);
const rangeSchema = z.object({ low: z.number(), high: z.number() });

const stintSchema = z.object({
  number: z.number(),
  driver: z.string().nullable(),
  startMs: z.number(),
  /** Null for the one under way. */
  endMs: z.number().nullable(),
});

/** One driver's spell in the car. A stop at which they stay in does not end it. */
export type Stint = z.infer<typeof stintSchema>;

export const raceClockSchema = z.object({ startMs: z.number(), endMs: z.number() });
export type RaceClock = z.infer<typeof raceClockSchema>;

/** Null stands for "not enough data". */
const fuelSchema = z.object({
  litres: unknownOr(z.number()),
  /** `litres` comes from a level sensor, not from counting. */
  isMeasured: z.boolean().default(false),
  /** A lap's use in litres, where sensors give it, so that a pit wall can count on without them. */
  sensedUse: z.object({ perLap: z.number(), doubt: z.number() }).nullable().default(null),
  tankL: unknownOr(z.number()),
  perLapL: unknownOr(z.number()),
  lapsLeft: unknownOr(rangeSchema),
  minutesLeft: unknownOr(rangeSchema),
  /** What is left is unknown until the crew says what went in at this stop. `leastLaps` is the range if nothing did. */
  question: unknownOr(z.object({ stopId: z.string(), lapNumber: z.number(), leastLaps: z.number().nullable() })),
});

export type FuelOutlook = z.infer<typeof fuelSchema>;

const windowEdgeSchema = z.object({ lap: z.number(), atMs: z.number() });

const nextStopSchema = z.object({
  /** Coming in earlier costs an extra stop. Null without a race clock. */
  opens: windowEdgeSchema.nullable(),
  closes: windowEdgeSchema,
  reason: z.enum(['fuel', 'stint', 'plan']),
});

export type NextStop = z.infer<typeof nextStopSchema>;

/** Moments are on the session clock. Older apps send it to the pit wall too: new fields need defaults. */
export const raceStatusSchema = z.object({
  /** The one being recorded. */
  session: unknownOr(z.object({ id: z.string(), startMs: z.number() })),
  /** The stop that is running. `targetMs` is a length of time, `leaveAtMs` a moment. */
  stop: unknownOr(
    z.object({
      id: z.string(),
      startMs: z.number(),
      confirmed: z.boolean(),
      accuracy: stopSchema.shape.accuracy,
      targetMs: z.number().nullable(),
      leaveAtMs: z.number().nullable(),
    }),
  ),
  race: unknownOr(raceClockSchema),
  /** When the car took the flag, or stopped short of it. */
  finishMs: unknownOr(z.number()),
  /** Part of the race so far was timed by the phone's date alone. */
  isClockGuessed: z.boolean().default(false),
  stints: z.array(stintSchema).default([]),
  stintLimitMs: unknownOr(z.number()),
  /** How long before the limit the driver is warned. */
  stintWarningMs: z.number().default(60_000 * racePreference.initial.stintWarningMin),
  /** In driving order. */
  drivers: z.array(z.string()).default([]),
  nextDriver: unknownOr(z.string()),
  fuel: fuelSchema.prefault({}),
  /** Null without enough data, or where `stopsToGo` is 0. */
  nextStop: unknownOr(nextStopSchema),
  stopsToGo: unknownOr(z.number()),
  /** The stints still to come. */
  plan: z.array(stintSchema).default([]),
  /** The plan cannot keep to the drivers' times or the stint limit. */
  breaksRule: z.boolean().default(false),
  /** Null with no session, or no race to plan. */
  basis: unknownOr(basisSchema),
});

export type RaceStatus = z.infer<typeof raceStatusSchema>;

export interface RaceState extends RaceStatus {
  /** Those of the session being recorded, the running one last. */
  stops: readonly PitStop[];
  flags: readonly FlagSpell[];
}

export const NO_RACE: RaceState = { ...raceStatusSchema.parse({}), stops: [], flags: [] };
