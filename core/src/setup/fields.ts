import { isEqual, lowerCase, round, upperFirst } from 'es-toolkit';
import { strToU8 } from 'fflate';
import type { Expected } from '../channels/typed.ts';
import { OUT_OF_RANGE } from '../logger/frame.ts';
import type { Json, Path } from './json.ts';
import { isSecretKey } from './secrets.ts';
import { bytesOf } from './wire.ts';

/** What becomes of a file's value that has a problem. */
interface Leeway {
  /** A logger keeps it all the same, so one may have held it. */
  isHoldable?(value: Json): boolean;
  /** The allowed value that means just the same. */
  meant?(value: Json): Json | undefined;
  /** The allowed value that comes closest. */
  nearest?(value: Json): Json | undefined;
}

interface Described extends Leeway {
  /** From the part that holds the field. */
  path: Path;
  label: string;
  help?: string;
  /** The heading that the form shows it under. */
  group?: string;
  /** Other settings make it moot, so the form leaves it out. It is still checked and sent. */
  isMoot?: boolean;
  needsRestart?: boolean;
  /** The logger takes it but never tells it. */
  isWriteOnly?: boolean;
}

interface Rules {
  /** Completes "Sample rate …" with what is allowed. */
  problem(value: Json): string | undefined;
  /** The other values that its problem rests on. */
  dependsOn?: Json[];
  /** A long value shows just where it differs from the one `beside` it. */
  show(value: Json, beside?: Json): string;
  /** Allows for what the logger's floats and printing do to a value. */
  same(one: Json, other: Json): boolean;
}

export interface Choice {
  value: Json;
  label: string;
}

type Control =
  | { kind: 'toggle'; on: Json; off: Json }
  | { kind: 'choice'; options: Choice[] }
  | ({ kind: 'number'; shownTimes: number; isHex?: boolean } & Expected)
  | { kind: 'text'; isSecret?: boolean; namesChannel?: boolean }
  | { kind: 'table' | 'track' | 'script' };

/** One setting: all that its form control, its check, its line in the review and its read-back need. */
export type Field = Described & Rules & Control;

export const byteLength = (text: string) => strToU8(text).length;

/** The logger reads and prints 32 bits as a signed number, so 0xFFFFFFFF is −1 there. */
export const unsigned = <T extends Json>(value: T) => (isInt32(value) ? Number(value) >>> 0 : value);
export const hex = (value: number) => `0x${unsigned(value).toString(16).toUpperCase()}`;

export const wholeFrom = (min: number, max: number) => (value: Json) => !numberProblem(value, { min, max });
export const isByte = wholeFrom(0, 255);
export const isInt32 = wholeFrom(-(2 ** 31), 2 ** 31 - 1);
export const isUint32 = wholeFrom(0, 2 ** 32 - 1);
export const isFloat = (value: Json) =>
  value === OUT_OF_RANGE || (typeof value === 'number' && Math.abs(value) <= 2 ** 31);

export const listed = (words: readonly string[], last = 'and') =>
  words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} ${last} ${words.at(-1)}`;

export const asSwitch = (off: Json, on: Json) => (value: Json) =>
  typeof value === 'boolean' || isByte(value) ? (value ? on : off) : undefined;

/** The logger reads `true` as off where it expects 1, and 1 as off where it expects `true`. */
export function toggle({ isBoolean, ...field }: Described & { isBoolean?: boolean }): Field {
  const [off, on] = isBoolean ? [false, true] : [0, 1];
  return {
    ...field,
    kind: 'toggle',
    on,
    off,
    problem: (value) => (value === on || value === off ? undefined : `must be ${off} (off) or ${on} (on)`),
    show: (value) => (value === on ? 'On' : value === off ? 'Off' : JSON.stringify(value)),
    same: isEqual,
    meant: asSwitch(off, on),
  };
}

export function choice(field: Described & { options: Choice[] }): Field {
  const find = (value: Json) => field.options.find((option) => option.value === value);
  const spell = ({ value, label }: Choice) =>
    label.split(' ')[0] === String(value) ? label : `${JSON.stringify(value)} (${label})`;
  const isSpelled = (given: Json) => (option: Choice) =>
    [option.value, option.label].some((word) => String(word).toLowerCase() === String(given).toLowerCase());
  return {
    meant: find(true) && asSwitch(false, true),
    nearest: (value) => field.options.find(isSpelled(value))?.value,
    ...field,
    kind: 'choice',
    problem: (value) => (find(value) ? undefined : `must be ${listed(field.options.map(spell), 'or')}`),
    show: (value) => find(value)?.label ?? JSON.stringify(value),
    same: isEqual,
  };
}

/** Choices that the logger counts from 0. */
export const numbered = (...labels: string[]): Choice[] => labels.map((label, value) => ({ value, label }));

/** The logger cannot print a float much larger. */
export const LARGEST = 2_000_000_000;
const FLOAT32_STEP = 2 ** -23;

interface NumberLimits {
  min?: number;
  max?: number;
  /** How many the logger prints. Left out for a whole number. */
  decimals?: number;
  /** Finer values are refused, since they would read back rounded and the next write would change them. */
  isExact?: boolean;
}

/** Rounding an exact tie, the logger forgets to carry: at two decimals, 0.995 prints as 0.1. */
const isMisprint = (value: number, printed: number, decimals: number) =>
  round(Math.abs(value) % 1, decimals + 1) === round(1 - 0.5 * 10 ** -decimals, decimals + 1) &&
  Math.abs(printed) === Math.trunc(Math.abs(value)) + 0.1;

export function sameFloat(one: Json, other: Json, decimals: number): boolean {
  if (typeof one !== 'number' || typeof other !== 'number') return isEqual(one, other);
  if (isMisprint(one, other, decimals)) return true;
  return Math.abs(one - other) <= 0.51 * 10 ** -decimals + Math.abs(one) * FLOAT32_STEP * 0.51;
}

export function numberProblem(value: Json, limits: NumberLimits, show: (value: number) => string = String) {
  const { min = -LARGEST, max = LARGEST, decimals, isExact } = limits;
  const isWhole = decimals === undefined;
  if (typeof value !== 'number' || !(value >= min && value <= max) || (isWhole && !Number.isInteger(value))) {
    const isOpen = limits.min === undefined && !Number.isFinite(value);
    return `must be a ${isWhole ? 'whole ' : ''}number${isOpen ? '' : ` from ${show(min)} to ${show(max)}`}`;
  }
  if (isExact && round(value, decimals) !== value) return `must have at most ${decimals} decimals`;
}

interface NumberSpec extends Described, NumberLimits {
  unit?: string;
  /** From the logger's unit to the one shown. */
  shownTimes?: number;
  isHex?: boolean;
}

export function number({ shownTimes = 1, ...field }: NumberSpec): Field {
  function show(value: Json) {
    if (typeof value !== 'number' || Number.isNaN(value)) return value ? JSON.stringify(value) : 'Blank';
    if (field.isHex) return hex(value);
    return [shownTimes === 1 ? value : round(value * shownTimes, 2), field.unit].join(' ').trim();
  }
  return {
    isHoldable: field.decimals === undefined ? undefined : isFloat,
    nearest: (value) => (typeof value === 'string' && value.trim() ? Number(value) : undefined),
    ...field,
    kind: 'number',
    shownTimes,
    largest: Math.max(-(field.min ?? -LARGEST), field.max ?? LARGEST) * shownTimes,
    isWhole: !field.decimals && Number.isInteger(shownTimes),
    show,
    problem: (value) => numberProblem(field.isHex ? unsigned(value) : value, field, show),
    same: (one, other) => (field.decimals === undefined ? isEqual(one, other) : sameFloat(one, other, field.decimals)),
  };
}

interface TextSpec extends Described {
  maxBytes: number;
  isSecret?: boolean;
  namesChannel?: boolean;
  pattern?: [RegExp, problem: string];
}

/** Keys that travel in a message beside the settings themselves. */
export const ENVELOPE_KEYS = ['en', 'chans', 'index', 'last', 'apply'];

/** JSON would carry these as escapes that the logger turns into "?". The last marks bytes that were no text. */
const UNSENDABLE = /[\p{Cc}\p{Cs}\ufffd]/u;

/** As much of the text as the logger can hold. */
export function cutTo(bytes: number, text: string) {
  const letters = [...text].filter((letter) => !UNSENDABLE.test(letter)).slice(0, bytes);
  while (byteLength(letters.join('')) > bytes) letters.pop();
  return letters.join('');
}

export const isHoldableText = (value: Json, maxBytes: number) =>
  typeof value === 'string' && !/[\0\p{Cs}]/u.test(value) && bytesOf(value).length <= maxBytes;

export function text({ maxBytes, pattern, ...field }: TextSpec): Field {
  // Text that fills its cell has no end mark, and reads on into the next.
  const cellOf = (value: Json) => (typeof value === 'string' ? bytesOf(value).slice(0, maxBytes + 1) : value);
  return {
    isHoldable: (value) => !field.isWriteOnly && isHoldableText(value, maxBytes),
    // A password that is cut short opens nothing.
    nearest: (value) => (field.isSecret ? String(value) : cutTo(maxBytes, String(value))),
    ...field,
    kind: 'text',
    problem(value) {
      if (typeof value !== 'string') return `must be text of at most ${maxBytes} characters`;
      if (pattern && !pattern[0].test(value)) return pattern[1];
      if (UNSENDABLE.test(value)) return 'must hold only printable characters';
      const bytes = byteLength(value);
      if (bytes <= maxBytes) return undefined;
      return `must be at most ${maxBytes} ${bytes > value.length ? 'bytes, and a sign such as ° takes two or more' : 'characters'}`;
    },
    show: (value) =>
      value === '' ? 'None' : field.isSecret ? '••••••' : String(JSON.stringify(value)).replace(/^"|"$/g, ''),
    same: (one, other) => isEqual(cellOf(one), cellOf(other)),
  };
}

/** Adds a rule that depends on other fields. */
export const unless = (field: Field, problem: string | false, ...dependsOn: Json[]): Field =>
  problem ? { ...field, dependsOn, problem: (value) => field.problem(value) ?? problem } : field;

export const grouped = (group: string, ...fields: Field[]) => fields.map((field): Field => ({ ...field, group }));

const LONGEST_KNOWN_TEXT_BYTES = 95;

/** A field for a value that we know nothing about but its type. Reading back shows whether the logger took it. */
export function undescribed({ path, value }: { path: Path; value: Json }): Field[] {
  if (value === null) return [];
  const label = upperFirst(path.map((key) => (typeof key === 'number' ? key + 1 : lowerCase(key))).join(' '));
  const field = { path, label, group: 'Other settings' };
  const isBoolean = typeof value === 'boolean';
  if (label === 'En') return [toggle({ path, label: 'Enabled', isBoolean })];
  if (isBoolean) return [toggle({ ...field, isBoolean })];
  if (typeof value === 'string') {
    return [
      text({
        ...field,
        maxBytes: LONGEST_KNOWN_TEXT_BYTES,
        isSecret: isSecretKey(String(path.at(-1))),
        isHoldable: undefined,
      }),
    ];
  }
  const float = number({ ...field, min: -(2 ** 31), max: 2 ** 32 - 1, decimals: 6, isHoldable: undefined });
  return [
    { ...float, same: (one, other) => ([one, other].every(Number.isInteger) ? one === other : float.same(one, other)) },
  ];
}
