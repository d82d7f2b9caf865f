import { z } from 'zod';
import { LINK_KINDS } from './transport.ts';

export const deviceSchema = z.object({ link: z.enum(LINK_KINDS), address: z.string(), name: z.string() });

export type Device = z.infer<typeof deviceSchema>;

export const isSameDevice = (one: Device, other: Device | null) =>
  one.link === other?.link && one.address === other.address;
