import { clamp, range, round, upperFirst } from 'es-toolkit';
import { UserError, type Job } from '../../base/errors.ts';
import { readText, type InputFile } from '../../base/files.ts';
import { giveWay, type Pacing } from '../../base/giveWay.ts';
import { cutTo, ENVELOPE_KEYS, numberProblem } from '../fields.ts';
import { UNITS_BYTES } from '../sections/channel.ts';
import {
  BLANK_MAPPING,
  FORMULA_DECIMALS,
  FRAME_BITS,
  HIGHEST_ID,
  HIGHEST_SUB_ID,
  LONGEST_FIELD_BITS,
  RAW_TYPE,
  type Mapping,
} from './mapping.ts';
import { shortName } from './shortName.ts';

const MOST_MB = 20;
const LINES_PER_STEP = 200;
/** Of the whole time. */
const PARSING_SHARE = 0.3;

/** A signal as a mapping, perhaps with something lost, or the reason that the logger cannot read it. */
export type DbcSignal = { name: string; message: string; id: number } & (
  { mapping: Mapping; caveat?: string } | { mapping?: undefined; reason: string }
);

interface Message {
  /** As the file spells it, with the flag for an extended frame. */
  dbcId: number;
  name: string;
  signals: Signal[];
}

interface Signal {
  name: string;
  /** `M`, `m3`, `m3M` or nothing. */
  multiplexing: string;
  lineNumber: number;
  encoding?: Encoding;
}

interface Encoding extends Pick<Mapping, 'offset' | 'len' | 'bigEndian' | 'add' | 'min' | 'max' | 'ut'> {
  isSigned: boolean;
  factor: number;
}

/** The rest of each statement about a signal, by "KEYWORD message signal". */
type Remarks = Map<string, string>;

const MESSAGE = /^BO_ (\d+) ([^ :]+) ?:/;
const SIGNAL = /^SG_ ([^ :]+) ?(M|m\d+M?|m)? ?:(.*)/;
const ENCODING = /^(\d+)\|(\d+)@([01])([+-])\(([^,]+),([^,)]+)\)\[([^|]+)\|([^\]]+)\]$/;
const REMARK = /^(SIG_VALTYPE_|VAL_|SG_MUL_VAL_) (\d+) ([^ :]+)(.*)/;
const EXACT_FLOAT_BITS = 24;
const LARGEST_RANGE = 1e9;
const LOGGER_KEYS = [...Object.keys(BLANK_MAPPING), ...ENVELOPE_KEYS];

function parseEncoding(text: string): Encoding | undefined {
  const [numbers, ut = ''] = text.split('"');
  const match = ENCODING.exec(numbers.replaceAll(' ', ''));
  if (!match) return undefined;
  const [start, len, order, , factor, add, min, max] = match.slice(1).map(Number);
  if (![start, len, factor, add].every(Number.isFinite) || len === 0) return undefined;
  const bigEndian = order === 0;
  // A Motorola start bit is the most significant, numbered from its byte's low end. The logger counts from the high end.
  const offset = bigEndian ? 8 * Math.floor(start / 8) + 7 - (start % 8) : start;
  return { offset, len, bigEndian, isSigned: match[4] === '-', factor, add, min, max, ut };
}

function* parse(text: string, onProgress: Job['onProgress']) {
  const messages: Message[] = [];
  const remarks: Remarks = new Map();
  let isInComment = false;
  const lines = text.split(/\r\n?|\n/);
  for (const [index, spaced] of lines.entries()) {
    if (index % LINES_PER_STEP === 0) {
      onProgress?.((PARSING_SHARE * index) / lines.length);
      yield [];
    }
    const line = spaced.replace(/\s+/g, ' ').trim();
    if (isInComment || line.startsWith('CM_ ')) {
      const quotes = line.replace(/\\"(?! ?;$)/g, '').split('"').length - 1;
      if (quotes % 2) isInComment = !isInComment;
    } else if (line.startsWith('BO_ ')) {
      const [, id, name] = MESSAGE.exec(line) ?? [];
      if (!name) throw new UserError(`Line ${index + 1} is not a DBC message such as "BO_ 513 Engine: 8 ECU".`);
      messages.push({ dbcId: Number(id), name, signals: [] });
    } else if (line.startsWith('SG_ ')) {
      const [, name = line.split(' ')[1], multiplexing = '', encoding = ''] = SIGNAL.exec(line) ?? [];
      messages.at(-1)?.signals.push({ name, multiplexing, lineNumber: index + 1, encoding: parseEncoding(encoding) });
    } else {
      const [, keyword, id, name, rest] = REMARK.exec(line) ?? [];
      if (keyword) remarks.set(`${keyword} ${Number(id)} ${name}`, rest);
    }
  }
  return { messages, remarks };
}

/** The logger prints five decimals, so a finer factor becomes a ratio: 0.00390625 is 1 / 256. */
function asRatio(factor: number) {
  const isNear = (mult: number, div: number) => Math.abs(mult / div / factor - 1) < 2e-7;
  if (round(factor, FORMULA_DECIMALS) === factor) return { mult: factor, div: 1 };
  const dividers = range(1, 10).map((power) => 10 ** power);
  const shifted = dividers.map((div) => ({ mult: round(factor * div, FORMULA_DECIMALS), div }));
  return [{ mult: Math.sign(factor), div: Math.round(1 / Math.abs(factor)) }, ...shifted].find(
    ({ mult, div }) => div <= 1e9 && isNear(mult, div),
  );
}

/** The logger would take a signal named `offset`, or the unit `min`, for its own key. */
const unlikeAnyKey = (word: string) => (LOGGER_KEYS.includes(word) ? upperFirst(word) : word);

/** The file's range or, where it gives none, all that the bits can say. */
function displayOf({ min, max, len, isSigned, factor, add }: Encoding, isFloat: boolean) {
  const needed = (value: number) => [0, 1, 2, 3].find((decimals) => round(value, decimals) === value) ?? 4;
  const resolved = clamp(Math.ceil(-Math.log10(Math.abs(factor))), 0, 6);
  const prec = isFloat ? 3 : Math.max(resolved, Math.min(Math.max(needed(factor), needed(add)), resolved + 1));
  const rawEnds = isFloat ? [0, 0] : isSigned ? [-(2 ** (len - 1)), 2 ** (len - 1) - 1] : [0, 2 ** len - 1];
  const ends = min < max ? [min, max] : rawEnds.map((raw) => raw * factor + add);
  const [low, high] = ends.map((end) => round(clamp(end, -LARGEST_RANGE, LARGEST_RANGE), prec)).sort((a, b) => a - b);
  return { min: low, max: high, prec };
}

/** The value that the first byte must have, −1 for any, or why the logger cannot follow the multiplexer. */
function subIdOf({ multiplexing }: Signal, switches: Signal[], ranges: string | undefined): number | string {
  const subId = Number(/^m(\d+)/.exec(multiplexing)?.[1] ?? -1);
  if (subId < 0) return subId;
  if (switches.length !== 1 || (ranges && !new RegExp(`^ \\S+ ${subId} ?- ?${subId} ?;`).test(ranges))) {
    return 'The logger follows only a single multiplexer with one value for each signal.';
  }
  const { encoding } = switches[0];
  if (encoding?.offset !== 0 || encoding.len !== 8) return 'Its multiplexer is not the whole of byte 0.';
  return subId > HIGHEST_SUB_ID ? `Its multiplexer value is over ${HIGHEST_SUB_ID}.` : subId;
}

function express(signal: Signal, id: number, switches: Signal[], remark: (keyword: string) => string | undefined) {
  const { encoding } = signal;
  if (!encoding) return { reason: `Line ${signal.lineNumber} cannot be read as a signal.` };
  const { offset, len, bigEndian, isSigned, factor, add } = encoding;
  const isFloat = /[12]/.test(remark('SIG_VALTYPE_') ?? '');
  const subId = subIdOf(signal, switches, remark('SG_MUL_VAL_'));
  const ratio = factor === 0 ? undefined : asRatio(factor);

  if (id === 0) return { reason: 'It has no frame, or ID 0, which the logger takes to mean every frame.' };
  if (len > LONGEST_FIELD_BITS) return { reason: `It has ${len} bits, and the logger reads at most 32.` };
  if (offset + len > FRAME_BITS) return { reason: 'It lies past the 8 bytes that the logger reads.' };
  if (isFloat && len !== 32) return { reason: `It is a float of ${len} bits, not 32.` };
  if (typeof subId === 'string') return { reason: subId };
  if (!ratio || [ratio.mult, add].some((term) => numberProblem(term, { decimals: FORMULA_DECIMALS }))) {
    return { reason: "Its factor or offset is beyond the logger's numbers." };
  }

  const mapping: Mapping = {
    ...BLANK_MAPPING,
    nm: unlikeAnyKey(shortName(signal.name)) || BLANK_MAPPING.nm,
    ut: unlikeAnyKey(cutTo(UNITS_BYTES, encoding.ut)),
    ...displayOf(encoding, isFloat),
    ...{ bm: true, id, subId, bigEndian, offset, len },
    ...ratio,
    add: round(add, FORMULA_DECIMALS),
    type: isFloat ? RAW_TYPE.float : isSigned ? RAW_TYPE.signed : RAW_TYPE.unsigned,
  };
  if (remark('VAL_')) return { mapping, caveat: 'Logged as a number: the names of its values are left out.' };
  return { mapping, caveat: len > EXACT_FLOAT_BITS && !isFloat ? 'Large values lose their last digits.' : undefined };
}

/** In small steps, each giving the signals that it found. */
export function* readDbcInSteps(text: string, onProgress?: Job['onProgress']): Iterable<DbcSignal[]> {
  const { messages, remarks } = yield* parse(text, onProgress);
  if (messages.every(({ signals }) => signals.length === 0)) {
    throw new UserError('No signals were found. A DBC file is plain text with BO_ and SG_ lines.');
  }
  for (const [index, { dbcId, name: message, signals }] of messages.entries()) {
    onProgress?.(PARSING_SHARE + ((1 - PARSING_SHARE) * index) / messages.length);
    const id = dbcId & HIGHEST_ID;
    const switches = signals.filter(({ multiplexing }) => /^m$|M$/.test(multiplexing));
    for (const signal of signals) {
      const remark = (keyword: string) => remarks.get(`${keyword} ${dbcId} ${signal.name}`);
      yield [{ name: signal.name, message, id, ...express(signal, id, switches, remark) }];
    }
  }
}

/** Gives way as it goes, since a maker's whole database takes seconds. */
export async function readDbc(file: InputFile, pacing: Pacing): Promise<DbcSignal[]> {
  const found: DbcSignal[] = [];
  for (const signals of readDbcInSteps(await readText(file, MOST_MB), pacing.onProgress)) {
    found.push(...signals);
    await giveWay(pacing);
  }
  return found;
}
