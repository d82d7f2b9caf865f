import { z } from 'zod';
import { defineCollection } from '../storage/documents.ts';

export const MOST_LITRES = 1000;

export const litresSchema = z
  .number('Enter an amount.')
  .min(0, 'An amount cannot be negative.')
  .max(MOST_LITRES, 'No tank holds that much.');

export const stopSchema = z.object({
  id: z.string(),
  /** The lap on which the car came in. */
  lapNumber: z.number().int(),
  /** On the session clock: from pit entry to pit exit where the lane is known, else as the speed rule has it. */
  startMs: z.number(),
  /** Null while it runs. */
  endMs: z.number().nullable(),
  stationaryMs: z.number().min(0),
  confirmed: z.boolean(),
  /** The session ended before the car went out again. */
  isFinal: z.boolean().default(false),
  targetMs: z.number().nullable().default(null),
  /** The crew said who drives on, so nobody is proposed. */
  isDriverChosen: z.boolean().default(false),
  /** As the crew entered it. The amount is null where they only said that the tank is full. */
  fuel: z.object({ addedL: litresSchema.nullable(), isFull: z.boolean() }).nullable().default(null),
});

export type PitStop = z.infer<typeof stopSchema>;

/** Per session, in time order. */
export const sessionStops = defineCollection('pitStops', stopSchema, ({ id }) => id);

type Spell = Pick<PitStop, 'startMs' | 'endMs'>;

/** NaN for one that is still running, unless given the present. */
export const lengthMs = ({ startMs, endMs }: Spell, nowMs = NaN) => (endMs ?? nowMs) - startMs;

export const isDuring = ({ startMs, endMs }: Spell, atMs: number) => startMs <= atMs && atMs <= (endMs ?? Infinity);
