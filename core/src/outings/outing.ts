import { z } from 'zod';
import { defineCollection } from '../database/documents.ts';
import { defineOpenEntries } from '../database/entry.ts';
import { bestLap } from '../timing/laps/bests.ts';
import { isClean, measuredLapSchema, type Lap, type MeasuredLap } from '../timing/laps/lap.ts';
import { legSchema } from './leg.ts';

/** A stored format: new fields need defaults. */
const outingSchema = legSchema.omit({ untilMs: true, topMps: true, endsOnCircuit: true }).extend({
  /** From 1. */
  number: z.number().int(),
  /** False of the last, where the session ended sooner or is still running. */
  endsInRest: z.boolean(),
});

/** One time out on the track. Its distance and engine time take in the paddock, so that they add up to the session's. */
export type Outing = z.infer<typeof outingSchema>;

/** Per session, in order. */
export const sessionOutings = defineCollection('outings', outingSchema, ({ number }) => String(number));

/** Per session: the laps that hold a rest. They are no laps, unless the session proves to be a race. */
export const sessionRestingLaps = defineCollection('restingLaps', measuredLapSchema, ({ startMs }) => String(startMs));

/** Per session: the user's word on whether it was a race, and so one outing. Without it, the samples decide. */
export const raceChoice = defineOpenEntries('raceChoice', z.object({ isRace: z.boolean() }), () => 'isRace');

type Spell = Pick<Outing, 'startMs' | 'endMs'>;

export const lapsOfOuting = <T extends MeasuredLap>({ startMs, endMs }: Spell, laps: readonly T[]) =>
  laps.filter(({ halfwayMs }) => startMs <= halfwayMs && halfwayMs <= endMs);

/** On the course that it drove last. */
export const bestOfOuting = (outing: Spell, laps: readonly Lap[]) =>
  bestLap(lapsOfOuting(outing, laps).filter(isClean));

/** The one that holds this moment, or else the nearest. For a lap, ask with its `halfwayMs`. */
export function outingAt<T extends Spell>(outings: readonly T[], atMs: number): T | undefined {
  return outings.find((outing, index) => atMs <= (outing.endMs + (outings[index + 1]?.startMs ?? Infinity)) / 2);
}
