import { z } from 'zod';

export const phoneHealthSchema = z.object({
  /** Null where the device does not say. */
  batteryPct: z.number().nullable(),
  isCharging: z.boolean(),
  isHot: z.boolean(),
});

export type PhoneHealth = z.infer<typeof phoneHealthSchema>;

export const UNKNOWN_HEALTH: PhoneHealth = { batteryPct: null, isCharging: false, isHot: false };

const LOW_BATTERY_PCT = 20;

export const isBatteryLow = ({ batteryPct, isCharging }: PhoneHealth) =>
  batteryPct !== null && batteryPct <= LOW_BATTERY_PCT && !isCharging;

/** The dash then draws less often. Recording and streaming go on as before. */
export const isPhoneStrained = (health: PhoneHealth) => health.isHot || isBatteryLow(health);
