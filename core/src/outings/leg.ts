import { z } from 'zod';
import { CORNERS } from '../channels/wheels.ts';
import { defineCollection } from '../database/documents.ts';
import { vitalsSchema } from './vitals.ts';

const byWheelSchema = z.partialRecord(z.enum(CORNERS), z.number());

/** A stored format: new fields need defaults. */
export const legSchema = z.object({
  /** When the car moved off, and when it was last moving. */
  startMs: z.number(),
  endMs: z.number(),
  /** The last moment that it has counted. */
  untilMs: z.number(),
  distanceM: z.number(),
  topMps: z.number(),
  /** While the car moved, and while RPM showed it idling afterwards. */
  engineMs: z.number(),
  /** The car was seen to halt beside the racing line, far from the pits. */
  endsOnCircuit: z.boolean(),
  vitals: vitalsSchema,
  /** From tyre sensors, above the atmosphere's. */
  coldKpa: byWheelSchema,
  hotKpa: byWheelSchema,
});

/** What the samples say of the drive from one standstill to the next. */
export type Leg = z.infer<typeof legSchema>;

/** Per session, in order. */
export const sessionLegs = defineCollection('legs', legSchema, ({ startMs }) => String(startMs));
