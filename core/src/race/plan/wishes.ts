import { z } from 'zod';
import {
  byField,
  defineCarList,
  defineCarSetting,
  type Preference,
  type Settings,
} from '../../database/preferences.ts';
import { driverOrder, driverOrderPreference, driversPreference } from '../../garage/drivers.ts';
import { minutesSchema } from '../rules.ts';
import { MOST_STOPS, type DriverLimits, type Wish } from './brief.ts';

const someMinutes = minutesSchema.nullable().default(null);
const TIMES = { leastMin: someMinutes, mostMin: someMinutes };
const OUT_OF_ORDER = { path: ['mostMin'], error: 'The most cannot be under the least.' };
const areInOrder = ({ leastMin, mostMin }: DriveTimes) => (leastMin ?? 0) <= (mostMin ?? Infinity);

/** Over the whole race. */
export type DriveTimes = Record<keyof typeof TIMES, number | null>;

const planRulesSchema = z
  .object({
    ...TIMES,
    /** The crew's own figure, used until a lap has been timed. */
    lapS: z
      .number('Enter a time.')
      .min(10, 'No lap is that short.')
      .max(1800, 'Enter 30 minutes at most.')
      .nullable()
      .default(null),
  })
  .refine(areInOrder, OUT_OF_ORDER);

export const planRulesPreference = byField(defineCarSetting('planRules', planRulesSchema, planRulesSchema.parse({})), [
  'leastMin',
  'mostMin',
]);

/** Where one driver's differ from everybody's. */
export const driverTimesSchema = z.object({ id: z.string(), ...TIMES }).refine(areInOrder, OUT_OF_ORDER);
export const driverTimesPreference = defineCarList('driverTimes', z.array(driverTimesSchema), ({ id }) => id);

const stintWishSchema = z.object({
  number: z.int().min(1).max(MOST_STOPS),
  driverId: z.string().nullable().default(null),
  lengthMin: someMinutes,
  /** It is to be driven even if the flag can be reached without it. */
  isAdded: z.boolean().default(false),
});

/** What the crew has fixed of one stint. Null leaves it to the plan. */
export type StintWish = z.infer<typeof stintWishSchema>;

export const stintWishesPreference = defineCarList(
  'stintWishes',
  z.array(stintWishSchema),
  ({ number }) => `${number}`,
);

/** One that fixes nothing is dropped. */
export const withWish = (wishes: readonly StintWish[], wish: StintWish) =>
  [...wishes.filter(({ number }) => number !== wish.number), wish].filter(
    ({ driverId, lengthMin, isAdded }) => driverId !== null || lengthMin !== null || isAdded,
  );

/** All that `planSettingsOf` reads. */
export const PLAN_SETTINGS: Preference<unknown>[] = [
  driversPreference,
  driverOrderPreference,
  planRulesPreference,
  driverTimesPreference,
  stintWishesPreference,
];

export interface PlanSettings {
  lapMs: number | null;
  /** In driving order. */
  drivers: readonly DriverLimits[];
  wishes: readonly Wish[];
}

export function planSettingsOf(settings: Settings): PlanSettings {
  const [rules, order] = [settings.get(planRulesPreference), driverOrder(settings)];
  return {
    lapMs: rules.lapS && 1000 * rules.lapS,
    drivers: order.map(({ id, name }) => {
      const own = settings.get(driverTimesPreference).find((times) => times.id === id);
      return {
        name,
        leastMs: 60_000 * (own?.leastMin ?? rules.leastMin ?? 0),
        mostMs: 60_000 * (own?.mostMin ?? rules.mostMin ?? Infinity),
      };
    }),
    wishes: settings.get(stintWishesPreference).map(({ number, driverId, lengthMin, isAdded }) => ({
      number,
      isAdded,
      driver: order.find(({ id }) => id === driverId)?.name,
      lengthMs: lengthMin === null ? undefined : 60_000 * lengthMin,
    })),
  };
}
