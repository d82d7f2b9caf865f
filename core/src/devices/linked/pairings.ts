import { z } from 'zod';
import { defineDeviceList } from '../../database/preferences.ts';
import { deviceSchema } from '../../links/device.ts';
import { DEVICE_KINDS } from './protocol.ts';

const pairingSchema = deviceSchema.extend({
  carId: z.string(),
  kind: z.enum(DEVICE_KINDS),
  /** What last worked, and is tried first. */
  route: z.string().optional(),
  baudRate: z.number().optional(),
});

/** Which RaceBox, receiver or dongle is a car's. */
export type Pairing = z.infer<typeof pairingSchema>;

export const slotOf = ({ carId, kind }: Pick<Pairing, 'carId' | 'kind'>) => `${carId} ${kind}`;

/** They stay on the phone, since another knows the same device by another address. */
export const pairingsPreference = defineDeviceList('pairings', z.array(pairingSchema), slotOf);
