import { LONGEST_CAR_NAME } from '../../garage/cars.ts';
import { LONGEST_DRIVER_NAME } from '../../garage/drivers.ts';
import type { LogNotes } from '../format.ts';

const KEYS = { driver: ['Driver', 'Driver name', 'Racer', 'User'], car: ['Vehicle', 'Vehicle name', 'Car'] };

/** A program's blank form says "Driver: Driver". */
function nameAmong(keys: string[], longest: number, valueOf: (key: string) => string | undefined) {
  const isPlaceholder = (name: string) => [...keys, 'None', 'Unknown'].some((word) => word.toLowerCase() === name);
  return keys
    .map((key) =>
      (valueOf(key) ?? '')
        .replace(/[\0-\x20]+/g, ' ')
        .slice(0, longest)
        .trim(),
    )
    .find((name) => name && !isPlaceholder(name.toLowerCase()));
}

/** The driver and car that a file's preamble names. */
export const entrantIn = (valueOf: (key: string) => string | undefined): LogNotes['entrant'] => ({
  driver: nameAmong(KEYS.driver, LONGEST_DRIVER_NAME, valueOf),
  car: nameAmong(KEYS.car, LONGEST_CAR_NAME, valueOf),
});

/** From comments such as `# Vehicle: Miata` or `Driver : Ana`. */
export const entrantInComments = (lines: readonly string[]) =>
  entrantIn((key) => {
    const stating = new RegExp(`^#? ?${key} ?:`, 'i');
    return lines.find((line) => stating.test(line))?.replace(stating, '');
  });
