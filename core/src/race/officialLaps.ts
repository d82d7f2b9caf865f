import { z } from 'zod';
import { defineEntries } from '../database/entry.ts';

const officialLapSchema = z.object({
  /** Names it, since its moment may be worked out again. */
  key: z.string().max(40),
  /** When it ended, to about a second. */
  atMs: z.number(),
  /** The timekeeper's count, which a penalty lowers. */
  laps: z.number().nullable(),
  timeMs: z.number().nullable(),
  /** Null outside a race. */
  position: z.number().nullable(),
  classPosition: z.number().nullable(),
});

/** One of our car's laps, as the timekeeper has it. */
export type OfficialLap = z.infer<typeof officialLapSchema>;

/** Per session. */
export const officialLaps = defineEntries('officialLaps', officialLapSchema, ({ key }) => key);
