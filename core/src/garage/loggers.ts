import { z } from 'zod';
import { defineDeviceSetting, defineList, type Settings } from '../database/preferences.ts';
import { carWithId, type ListedCar } from './cars.ts';

/** Which car each logger is in. It travels, since a fingerprint is the same on every phone and gives no serial away. */
export const loggerCarsPreference = defineList(
  'loggerCars',
  z.array(z.object({ fingerprint: z.number(), carId: z.string() })),
  ({ fingerprint }) => String(fingerprint),
);

/** A logger whose car nobody has named yet, and what it has recorded under the current car meanwhile. */
export const unplacedLoggerPreference = defineDeviceSetting(
  'unplacedLogger',
  z.object({ fingerprint: z.number(), model: z.string(), sessionIds: z.array(z.string()) }).nullable(),
  null,
);

export function carOfLogger(settings: Settings, all: readonly ListedCar[], fingerprint: number) {
  const placed = settings.get(loggerCarsPreference).find((each) => each.fingerprint === fingerprint);
  return placed && carWithId(all, placed.carId);
}

export function placeLogger(settings: Settings, fingerprint: number, carId: string, way: 'set' | 'suggest') {
  const others = settings.get(loggerCarsPreference).filter((each) => each.fingerprint !== fingerprint);
  return settings[way](loggerCarsPreference, [...others, { fingerprint, carId }]);
}
