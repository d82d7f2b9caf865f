import { STALE_AFTER_MS } from '../channels/readings.ts';

/** NaN stands for a gap, and a gap in gives a gap out. */
type Pure = (a: number, b: number, c: number) => number;

interface Filter {
  /** All that it remembers is a list of numbers, which begins as this one and can be stored. */
  blank: readonly number[];
  /** Called once for each new value of its arguments, in time order. */
  step(memory: number[], tMs: number, value: number, second: number): number;
}

export type Operation = { arity: [fewest: number, most: number] } & ({ pure: Pure } | { filter: Filter });

export const LONGEST_SMOOTHING_S = 60;

const truth = (test: (a: number, b: number) => unknown): Pure => {
  return (a, b) => (Number.isNaN(a + b) ? NaN : test(a, b) ? 1 : 0);
};
const either = truth((a, b) => a || b);
const both = truth((a, b) => a && b);
const equal = truth((a, b) => a === b);
const not = truth((a) => !a);

export const UNARY: Record<string, Pure> = { '-': (a) => -a, '+': (a) => a, '!': not };

export const BINARY: Record<string, [precedence: number, Pure]> = {
  or: [1, either],
  '||': [1, either],
  and: [2, both],
  '&&': [2, both],
  '=': [3, equal],
  '==': [3, equal],
  '!=': [3, truth((a, b) => a !== b)],
  '<': [4, truth((a, b) => a < b)],
  '<=': [4, truth((a, b) => a <= b)],
  '>': [4, truth((a, b) => a > b)],
  '>=': [4, truth((a, b) => a >= b)],
  '+': [5, (a, b) => a + b],
  '-': [5, (a, b) => a - b],
  '*': [6, (a, b) => a * b],
  '/': [6, (a, b) => a / b],
  '%': [6, (a, b) => a % b],
  '^': [7, (a, b) => (Number.isNaN(a) ? NaN : a ** b)],
};

const COMPARING = [BINARY['='][0], BINARY['<'][0]];

/** It gives 1 or 0. */
export const isTest = (name: string) => ['!', 'not'].includes(name) || BINARY[name]?.[0] <= Math.max(...COMPARING);

/** As in `30 < Speed < 100`, where both must hold. Undefined for signs that make no such chain. */
export function chainOf(firstSign: string, secondSign: string): Operation | undefined {
  const [[rank, first], [secondRank, second]] = [BINARY[firstSign], BINARY[secondSign]];
  if (rank !== secondRank || !COMPARING.includes(rank)) return undefined;
  return taking(3, (a, b, c) => first(a, b, 0) * second(b, c, 0));
}

/** The mean of the last `seconds`. It remembers where they begin, their sum, and then each time and value. */
const smooth: Filter = {
  blank: [2, 0],
  step(memory, tMs, value, seconds) {
    if (Number.isNaN(value)) return NaN;
    memory.push(tMs, value);
    let oldest = memory[0];
    let sum = memory[1] + value;
    for (; tMs - memory[oldest] >= seconds * 1000; oldest += 2) sum -= memory[oldest + 1];
    if (oldest > memory.length / 2) {
      memory.splice(2, oldest - 2);
      oldest = 2;
      // Adding up afresh sheds the rounding that one huge value would leave in a running sum for good.
      sum = 0;
      for (let at = oldest + 1; at < memory.length; at += 2) sum += memory[at];
    }
    memory[0] = oldest;
    memory[1] = sum;
    return (2 * sum) / (memory.length - oldest);
  },
};

const derivative: Filter = {
  blank: [NaN, NaN],
  step(memory, tMs, value) {
    const [lastMs, last] = memory.splice(0, 2, tMs, value);
    return tMs - lastMs <= STALE_AFTER_MS ? (1000 * (value - last)) / (tMs - lastMs) : NaN;
  },
};

const TOTAL = 2;

/** Adds nothing across a gap, and carries on after it. */
const integral: Filter = {
  blank: [NaN, NaN, 0],
  step(memory, tMs, value, reset) {
    const [lastMs, last] = memory.splice(0, 2, tMs, value);
    const area = ((value + last) * (tMs - lastMs)) / 2000;
    if (reset) memory[TOTAL] = 0;
    else if (tMs - lastMs <= STALE_AFTER_MS && !Number.isNaN(area)) memory[TOTAL] += area;
    return Number.isNaN(value) ? NaN : memory[TOTAL];
  },
};

export const taking = (count: number, pure: Pure): Operation => ({ arity: [count, count], pure });

export const FUNCTIONS = new Map<string, Operation>([
  ['if', taking(3, (test, yes, no) => (Number.isNaN(test) ? NaN : test ? yes : no))],
  ['smooth', { arity: [2, 2], filter: smooth }],
  ['derivative', { arity: [1, 1], filter: derivative }],
  ['integral', { arity: [1, 2], filter: integral }],
  ['not', taking(1, not)],
  ['min', taking(2, (a, b) => Math.min(a, b))],
  ['max', taking(2, (a, b) => Math.max(a, b))],
  ['hypot', taking(2, Math.hypot)],
  ['atan2', taking(2, Math.atan2)],
  ['ln', taking(1, Math.log)],
  ...(['abs', 'sqrt', 'round', 'floor', 'ceil', 'sign', 'exp', 'log10', 'sin', 'cos', 'tan', 'atan'] as const).map(
    (name) => [name, taking(1, Math[name])] as const,
  ),
]);
