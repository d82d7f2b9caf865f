import { isEqual, round, uniqWith } from 'es-toolkit';
import { z } from 'zod';
import { sameFloat } from '../fields.ts';
import { objectIn, objectsIn, valueAt, type Json, type JsonObject } from '../json.ts';
import type { LoggerConfig } from '../section.ts';
import { nameOf } from '../sections/channel.ts';
import { FORMULA_DECIMALS, signalOf } from './mapping.ts';

const LISTS = Object.entries({ obd2Cfg: 'pids', canChanCfg: 'chans' });
const TERMS = ['mult', 'div', 'add'] as const;
const FACTORS_KEPT = 500;
/** The most that printing changes a factor by. */
const ROUNDING = 0.5 * 10 ** -FORMULA_DECIMALS;
/** A channel may move by this share of its reading without a question. */
const TOLERANCE = 0.005;

/** The logger prints five decimals of a factor, but holds and uses them all. This is one that we know in full. */
export const exactFactorSchema = z.object({
  signal: z.string(),
  /** Tells apart the mappings that read one signal. */
  name: z.string().optional(),
  term: z.enum(TERMS),
  value: z.number(),
});

export type ExactFactor = z.infer<typeof exactFactorSchema>;

const isFiner = (value: number) => round(value, FORMULA_DECIMALS) !== value;

/** A divider of 0 means none. */
export const mayBeRounded = (term: string | number, value: Json | undefined): value is number =>
  (term === 'mult' || (term === 'div' && value !== 0)) &&
  typeof value === 'number' &&
  !isFiner(value) &&
  Math.abs(value) < round(ROUNDING / TOLERANCE, FORMULA_DECIMALS);

/** The most that a reading grows by, as a share, if the printed factor replaces the true one. */
export const worstShiftOf = (printed: number) => ROUNDING / (Math.abs(printed) - ROUNDING);

/** A factor that is known in full differs from any other, though they print alike. */
export const sameFactor = (one: Json, other: Json) =>
  [one, other].some((value) => Number.isFinite(value) && isFiner(Number(value)))
    ? Math.fround(Number(one)) === Math.fround(Number(other))
    : sameFloat(one, other, FORMULA_DECIMALS);

/** Those that the logger's own printing would leave in doubt. */
const factorsOf = (entry: JsonObject): ExactFactor[] =>
  TERMS.flatMap((term) => {
    const value = entry[term];
    const isWorthKeeping = typeof value === 'number' && (isFiner(value) || mayBeRounded(term, value));
    return isWorthKeeping && Number.isFinite(value)
      ? { signal: signalOf(entry), name: nameOf(entry), term, value }
      : [];
  });

export const factorsIn = (config: LoggerConfig) =>
  LISTS.flatMap(([key, list]) => objectsIn(config[key]?.[list])).flatMap(factorsOf);

/** A file's other factors may have been read from a logger, and so prove nothing. */
export const finerFactorsIn = (config: LoggerConfig) => factorsIn(config).filter(({ value }) => isFiner(value));

/** Those so near their printed form that a logger which prints it is taken to hold them. */
export const nearFactorsIn = (config: LoggerConfig) =>
  finerFactorsIn(config).filter(({ term, value }) => !mayBeRounded(term, round(value, FORMULA_DECIMALS)));

/** The newest first. */
export const withFactors = (known: ExactFactor[], learnt: ExactFactor[]) =>
  learnt.length ? uniqWith([...learnt, ...known], isEqual).slice(0, FACTORS_KEPT) : known;

export function exactFactor(known: readonly ExactFactor[], entry: JsonObject, term: string | number) {
  const printed = entry[term];
  if (known.length === 0 || typeof printed !== 'number' || isFiner(printed)) return undefined;
  const signal = signalOf(entry);
  const isIt = (factor: ExactFactor) =>
    factor.signal === signal && factor.term === term && sameFloat(factor.value, printed, FORMULA_DECIMALS);
  const alike = known.filter(isIt);
  return (alike.find(({ name }) => name === entry.nm) ?? alike.at(0))?.value;
}

function sharpened(
  config: LoggerConfig,
  knownAt: (key: string, list: string, index: number) => readonly ExactFactor[],
) {
  const exact = { ...config };
  for (const [key, list] of LISTS) {
    if (!Array.isArray(config[key]?.[list])) continue;
    const entries = objectsIn(config[key][list]).map((entry, index) =>
      TERMS.reduce((sharp, term) => {
        const value = exactFactor(knownAt(key, list, index), entry, term);
        return value === undefined ? sharp : { ...sharp, [term]: value };
      }, entry),
    );
    exact[key] = { ...config[key], [list]: entries };
  }
  return exact;
}

/** Puts each known factor in place of its printed form. */
export const withExactFactors = (config: LoggerConfig, known: readonly ExactFactor[]) => sharpened(config, () => known);

/** The same for lists that were just written, where each entry has the factors that were sent to its place. */
export const asWritten = (readBack: LoggerConfig, sent: LoggerConfig) =>
  sharpened(readBack, (...path) => factorsOf(objectIn(valueAt(sent, path))));
