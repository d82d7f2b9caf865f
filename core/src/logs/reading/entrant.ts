import type { LogNotes } from '../format.ts';

const LONGEST_NAME = 40;

const KEYS = { driver: ['Driver', 'Driver name', 'Racer', 'User'], car: ['Vehicle', 'Vehicle name', 'Car'] };

/** A program's blank form says "Driver: Driver". */
function nameAmong(keys: string[], valueOf: (key: string) => string | undefined) {
  const isPlaceholder = (name: string) => [...keys, 'None', 'Unknown'].some((word) => word.toLowerCase() === name);
  return keys
    .map((key) =>
      (valueOf(key) ?? '')
        .replace(/[\0-\x20]+/g, ' ')
        .slice(0, LONGEST_NAME)
        .trim(),
    )
    .find((name) => name && !isPlaceholder(name.toLowerCase()));
}

/** The driver and car that a file's preamble names. */
export const entrantIn = (valueOf: (key: string) => string | undefined): LogNotes['entrant'] => ({
  driver: nameAmong(KEYS.driver, valueOf),
  car: nameAmong(KEYS.car, valueOf),
});

/** From comments such as `# Vehicle: Miata` or `Driver : Ana`. */
export const entrantInComments = (lines: readonly string[]) =>
  entrantIn((key) => {
    const stating = new RegExp(`^#? ?${key} ?:`, 'i');
    return lines.find((line) => stating.test(line))?.replace(stating, '');
  });
