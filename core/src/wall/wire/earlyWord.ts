import { z } from 'zod';
import { byField, defineCarSetting } from '../../database/preferences.ts';
import { driverSchema } from '../../garage/drivers.ts';
import { litresSchema } from '../../race/stops/stop.ts';

const dated = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z
    .object({ utcMs: z.number(), ...shape })
    .nullable()
    .default(null);

const earlyWordSchema = z.object({
  clock: dated({ lengthMs: z.number().positive() }),
  fuel: dated({ litres: litresSchema }),
  seat: dated({ driver: driverSchema.nullable() }),
});

/**
 * What the crew said while the wall could not name the session that it belongs to. Its moments are the server's dates.
 * The car moves each into a session, and clears it here.
 */
export type EarlyWord = z.infer<typeof earlyWordSchema>;

export const earlyWordPreference = byField(defineCarSetting('earlyWord', earlyWordSchema, earlyWordSchema.parse({})));
