import { z } from 'zod';
import { defineCollection } from '../../database/documents.ts';
import type { MeasuredLap } from '../../timing/laps/lap.ts';

const MOST_LITRES = 1000;

export const litresSchema = z
  .number('Enter an amount.')
  .min(0, 'An amount cannot be negative.')
  .max(MOST_LITRES, 'No tank holds that much.');

const sightingSchema = z.object({
  id: z.string(),
  /** On the session clock: from pit entry to pit exit where the lane is known, else as the speed rule has it. */
  startMs: z.number(),
  /** Null while it runs. */
  endMs: z.number().nullable(),
  /** Without the halt under way, which began at `haltedAtMs`. */
  stationaryMs: z.number().min(0),
  haltedAtMs: z.number().nullable().default(null),
  /** How long before the target the car may leave its box. Null until it halts, and where pit exit is unknown. */
  allowanceMs: z.number().nullable().default(null),
  confirmed: z.boolean(),
  /** The session ended before the car went out again, so it had only parked. */
  isFinal: z.boolean().default(false),
  /** How to take its length, where an end of it went unseen or the phone's date had to time it. */
  accuracy: z.enum(['exact', 'about', 'atLeast', 'atMost']).default('exact'),
});

/** What the car's own movement says of a stop. */
export type Sighting = z.infer<typeof sightingSchema>;

export type Accuracy = Sighting['accuracy'];

/** As the crew entered it. The amount is null where they only said that the tank is full. */
export const refuellingSchema = z.object({ addedL: litresSchema.nullable(), isFull: z.boolean() });

export const stopSchema = sightingSchema.extend({
  /** The lap on which the car came in. */
  lapNumber: z.number().int(),
  /** Its times or its standing are the crew's. */
  isByHand: z.boolean().default(false),
  targetMs: z.number().nullable().default(null),
  /** The crew said who drives on, so nobody is proposed. */
  isDriverChosen: z.boolean().default(false),
  fuel: refuellingSchema.nullable().default(null),
  /** It lies between two outings. */
  isRest: z.literal(true).optional(),
});

/** A sighting with the crew's edits applied, or a stop that the crew added. */
export type PitStop = z.infer<typeof stopSchema>;

/** Per session. */
export const sessionSightings = defineCollection('sightings', sightingSchema, ({ id }) => id);
export const sessionStops = defineCollection('pitStops', stopSchema, ({ id }) => id);

/** Laps may have been left out, so it goes by their numbers. */
export function lapNumberAt(laps: readonly MeasuredLap[], atMs: number) {
  const [ended, next] = [laps.findLast(({ endMs }) => endMs <= atMs), laps.find(({ endMs }) => endMs > atMs)];
  return Math.max((ended?.number ?? 0) + 1, next ? next.number - Number(atMs < next.startMs) : 0);
}

export const stopsMade = (stops: readonly PitStop[]) =>
  stops.filter((stop): stop is PitStop & { endMs: number } => stop.confirmed && stop.endMs !== null);

export const stationaryMs = (stop: Sighting, nowMs: number) => stop.stationaryMs + nowMs - (stop.haltedAtMs ?? nowMs);

export const leaveAtMs = ({ startMs, targetMs, allowanceMs }: PitStop) =>
  targetMs === null ? null : startMs + targetMs - (allowanceMs ?? 0);

type Spell = Pick<PitStop, 'startMs' | 'endMs'>;

/** NaN for one that is still running, unless given the present. */
export const lengthMs = ({ startMs, endMs }: Spell, nowMs = NaN) => (endMs ?? nowMs) - startMs;

export const isDuring = ({ startMs, endMs }: Spell, atMs: number) => startMs <= atMs && atMs <= (endMs ?? Infinity);

export const overlapMs = (one: Spell, other: Spell) =>
  Math.max(0, Math.min(one.endMs ?? Infinity, other.endMs ?? Infinity) - Math.max(one.startMs, other.startMs));

export const runningStop = (stops: readonly PitStop[]) => stops.findLast(({ endMs }) => endMs === null);

/** Rounded up to whole seconds, so that it reads 0:00 only once the moment has come. */
export const countdownMs = (untilMs: number, nowMs: number) => 1000 * Math.max(0, Math.ceil((untilMs - nowMs) / 1000));
