import { STALE_AFTER_MS } from '../channels/readings.ts';

/** NaN stands for a gap, and a gap in gives a gap out. */
type Pure = (a: number, b: number, c: number) => number;
/** Called once for each new value of its arguments, in time order. */
type Filter = (tMs: number, value: number, second: number) => number;

export type Operation = { arity: [fewest: number, most: number] } & ({ pure: Pure } | { createFilter(): Filter });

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

/** The mean of the last `seconds`. */
function smooth(): Filter {
  const recent: { tMs: number; value: number }[] = [];
  let oldest = 0;
  let sum = 0;
  return (tMs, value, seconds) => {
    if (Number.isNaN(value)) return NaN;
    recent.push({ tMs, value });
    sum += value;
    while (tMs - recent[oldest].tMs >= seconds * 1000) sum -= recent[oldest++].value;
    if (oldest > recent.length / 2) {
      recent.splice(0, oldest);
      oldest = 0;
      // Adding up afresh sheds the rounding that one huge value would leave in a running sum for good.
      sum = recent.reduce((total, each) => total + each.value, 0);
    }
    return sum / (recent.length - oldest);
  };
}

function derivative(): Filter {
  let lastMs = NaN;
  let last = NaN;
  return (tMs, value) => {
    const perSecond = tMs - lastMs <= STALE_AFTER_MS ? (1000 * (value - last)) / (tMs - lastMs) : NaN;
    lastMs = tMs;
    last = value;
    return perSecond;
  };
}

/** Adds nothing across a gap, and carries on after it. */
function integral(): Filter {
  let lastMs = NaN;
  let last = NaN;
  let total = 0;
  return (tMs, value, reset) => {
    const area = ((value + last) * (tMs - lastMs)) / 2000;
    if (reset) total = 0;
    else if (tMs - lastMs <= STALE_AFTER_MS && !Number.isNaN(area)) total += area;
    lastMs = tMs;
    last = value;
    return Number.isNaN(value) ? NaN : total;
  };
}

export const taking = (count: number, pure: Pure): Operation => ({ arity: [count, count], pure });

export const FUNCTIONS = new Map<string, Operation>([
  ['if', taking(3, (test, yes, no) => (Number.isNaN(test) ? NaN : test ? yes : no))],
  ['smooth', { arity: [2, 2], createFilter: smooth }],
  ['derivative', { arity: [1, 1], createFilter: derivative }],
  ['integral', { arity: [1, 2], createFilter: integral }],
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
