import { range } from 'es-toolkit';

export const IDENTICAL_LAPS = { pace: 0, lineM: 0, coldTyres: 0 };

/** Laps for `ovalLog` with this habit in every one but those numbered. */
export const withHabit = (styles, count = 8, butOn = [4, 6]) =>
  range(1, count + 1).map((number) => (butOn.includes(number) ? [] : styles));
