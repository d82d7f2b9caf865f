import { compact, minBy, sortBy, uniq } from 'es-toolkit';
import type { CornerName } from '../../tracks/circuitCorners.ts';

/** A label on a map may lie a little before or after the turning that it names. */
const BESIDE_BEND_M = 30;
const NUMBER = /^(\d{1,3})([A-Z]?)(?:–(\d{1,3})([A-Z]?))?$/;

/** A, B… Z, AA, AB. Letters, since a number of ours would be taken for the circuit's. */
export const letterAt = (index: number): string =>
  (index >= 26 ? letterAt(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

/** What the circuit calls each bend. Both are placed in metres along one lap. */
export function circuitNamesOf(
  bends: readonly { entryM: number; exitM: number }[],
  listed: readonly (CornerName & { alongM: number })[],
): CornerName[] {
  const owned = sortBy(listed, ['alongM']).map((corner) => {
    const awayM = ({ entryM, exitM }: (typeof bends)[number]) =>
      Math.max(entryM - corner.alongM, corner.alongM - exitM);
    const nearest = minBy(bends, awayM)!;
    return { ...corner, bend: awayM(nearest) <= BESIDE_BEND_M ? nearest : undefined };
  });
  return bends.map((bend) => {
    const own = owned.filter((corner) => corner.bend === bend);
    const numbers = uniq(compact(own.map(({ number }) => number))).sort((a, b) => parseInt(a) - parseInt(b));
    return {
      number: uniq(compact([numbers.at(0), numbers.at(-1)])).join('–'),
      name: uniq(compact(own.map(({ name }) => name))).join(' / '),
    };
  });
}

/** The user's word comes before the circuit's, and a letter stands in where there is neither. */
export function namingOf(own: Partial<CornerName>, circuit: CornerName, letter: string) {
  const number = own.number || circuit.number;
  const turn = `${number.includes('–') ? 'Turns' : 'Turn'} ${number || letter}`;
  const usual = circuit.name && number ? `${turn} (${circuit.name})` : circuit.name || turn;
  const numberInName = /^(?:turn|t)? ?(\d{1,3}[a-z]?)$/i.exec(own.name ?? '')?.[1].toUpperCase();
  return {
    /** "Turn 12 (Canada Corner)", "Madgwick" or "Turn C". */
    name: own.name || usual,
    /** "Turn 12", for speech and narrow places. */
    shortName: own.name || (number ? turn : usual),
    /** "12", "Madgwick" or "C", for a map. */
    mark: numberInName || number || own.name || circuit.name || letter,
  };
}

export type Naming = ReturnType<typeof namingOf>;

/** "3a" is 3A, and "9-10" is 9–10. */
export const tidyNumber = (typed: string) => typed.toUpperCase().replace(/\s/g, '').replace(/[-/]/, '–');

/** Every number that one stands for: none if it is no number. */
function numbersIn(number: string): string[] {
  const [, first, firstLetter, last = first, lastLetter = firstLetter] = NUMBER.exec(number) ?? [];
  if (!first || Number(last) < Number(first)) return [];
  const between = Array.from(
    { length: Math.max(0, Number(last) - Number(first) - 1) },
    (_, at) => Number(first) + at + 1,
  );
  return uniq([Number(first) + firstLetter, ...between.map(String), Number(last) + lastLetter]);
}

/** What is wrong with each of a track's numbers, if anything. */
export function numberFaults(numbers: readonly string[]): (string | undefined)[] {
  const all = numbers.map(numbersIn);
  return all.map((own, index) => {
    if (numbers[index] && own.length === 0) return 'Write it like 5, 3A or 9-10.';
    const shared = own.find((number) => all.some((other, at) => at !== index && other.includes(number)));
    return shared && `Two corners are numbered ${shared}.`;
  });
}

/** Fills each blank with one more than the number before it. Where that is taken, the count waits for the next number. */
export function countedOn(numbers: readonly string[]): string[] {
  const taken = numbers.flatMap(numbersIn);
  let last = 0;
  return numbers.map((given) => {
    const number = given || (Number.isNaN(last) || taken.includes(`${last + 1}`) ? '' : `${last + 1}`);
    last = parseInt(numbersIn(number).at(-1) ?? '');
    return number;
  });
}
