import { z } from 'zod';
import { MOST_FORMER_NAMES } from '../channels/corrections.ts';
import { defineCarList } from '../database/preferences.ts';

export const MOST_MATH_CHANNELS = 100;
const DECIMALS = 'Give a whole number from 0 to 6.';

export const mathChannelSchema = z.object({
  id: z.string(),
  name: z
    .string()
    .trim()
    .min(1, 'Give the channel a name.')
    .max(40, 'Keep the name to 40 characters.')
    .regex(/^[^"|,\\]*$/, 'A name cannot hold " | , or \\.'),
  /** Gauges, alarms and formulas that use one of these follow it. */
  formerNames: z.array(z.string()).max(MOST_FORMER_NAMES).optional(),
  formula: z.string(),
  /** The units that the formula reads each channel in, so that it means the same on a log in mph and one in km/h. */
  inputUnits: z.array(z.object({ name: z.string(), units: z.string() })),
  units: z
    .string()
    .trim()
    .max(12, 'Keep the units to 12 characters.')
    .regex(/^[^"|,]*$/, 'Units cannot hold " | or a comma.'),
  precision: z.number(DECIMALS).int(DECIMALS).min(0, DECIMALS).max(6, DECIMALS),
});

export type MathChannel = z.infer<typeof mathChannelSchema>;

export const mathChannelsPreference = defineCarList(
  'mathChannels',
  z.array(mathChannelSchema).max(MOST_MATH_CHANNELS),
  ({ id }) => id,
);
