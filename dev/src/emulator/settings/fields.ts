import { clamp } from 'es-toolkit';
import { SAMPLE_RATES_HZ, type Model } from '../models.ts';
import { float } from '../wire/print.ts';
import { after, childrenOf, floatOf, intOf, scan, textOf, type Token } from '../wire/tokens.ts';
import type { ChannelSettings } from './factory.ts';

/** How one setting is taken from a request and shown in a reply. Nothing here refuses a value. */
export interface Field<V> {
  kind: Token['kind'];
  read(token: Token, old: V): V;
  show?(value: V): unknown;
  /** Text lives in a cell of fixed size. One that fills its cell has no end mark, and runs into the next. */
  cell?: { bytes: number; next: string };
}

/** In the order of the reply. */
export type Fields<T> = { [K in keyof T]?: Field<T[K]> };

export const int = (adjust = (value: number) => value): Field<number> => ({
  kind: 'plain',
  read: (token) => adjust(intOf(token)),
});
export const byte = int((value) => value & 0xff);
export const unsigned = int((value) => value >>> 0);
export const zeroOrOne = int((value) => Number(value !== 0));
export const clamped = (min: number, max: number) => int((value) => clamp(value, min, max));
export const mode = (highest: number, otherwise: number) =>
  int((value) => (value >= 0 && value <= highest ? value : otherwise));
export const rate = (limitHz: number) => int((hz) => (SAMPLE_RATES_HZ.includes(hz) && hz <= limitHz ? hz : 0));

export const bool: Field<boolean> = { kind: 'plain', read: (token) => token.text === 'true' };

export const decimal = (decimals: number, min = -Infinity, max = Infinity): Field<number> => ({
  kind: 'plain',
  read: (token) => clamp(floatOf(token), min, max),
  show: (value) => float(value, decimals),
});

export const text = (safeBytes: number, next?: string): Field<string> => ({
  kind: 'string',
  read: (token) => textOf(token).slice(0, safeBytes + 1),
  cell: next ? { bytes: safeBytes + 1, next } : undefined,
});

export const word = (otherwise: string, ...others: string[]): Field<string> => ({
  kind: 'string',
  read: (token) => (others.includes(token.text) ? token.text : otherwise),
});

/** Of fixed length: extra items are dropped and missing ones kept. */
export const row = <V>(item: Field<V>): Field<V[]> => ({
  kind: 'array',
  read(token, old) {
    const sent = childrenOf(token);
    return old.map((value, index) => (sent[index] ? item.read(sent[index], value) : value));
  },
  show: (values) => values.map((value) => item.show?.(value) ?? value),
});

export const group = <T extends object>(fields: Fields<T>, apply = applyByScanning): Field<T> => ({
  kind: 'object',
  read: (token, old) => apply(fields, old, token),
  show: (value) => show(fields, value),
});

/** `min` and `max` print with the channel's own precision: see `showChannel`. */
export const channelFields = (model: Model): Fields<ChannelSettings> => ({
  nm: text(11, 'ut'),
  ut: text(7),
  min: decimal(0),
  max: decimal(0),
  prec: byte,
  sr: rate(model.sensorHz),
});

type Entry = Record<string, unknown>;

const listOf = <T>(fields: Fields<T>) => Object.entries(fields) as [string, Field<unknown>][];

function store(entry: Entry, key: string, field: Field<unknown>, token: Token) {
  entry[key] = field.read(token, entry[key]);
  if (field.cell && String(entry[key]).length === field.cell.bytes) entry[field.cell.next] = '';
}

/** Looks each field up by scanning forward, so one that is left out takes a later object's value. */
export function applyByScanning<T extends object>(fields: Fields<T>, entry: T, object: Token): T {
  for (const [key, field] of listOf(fields)) {
    const token = scan(object, key, field.kind);
    if (token) store(entry as Entry, key, field, token);
  }
  return entry;
}

/** Takes the pairs as they come. An unknown value is assumed to be one token long, so a nested one derails the rest. */
export function applyInOrder<T extends object>(fields: Fields<T>, entry: T, object: Token): T {
  const known = new Map(listOf(fields));
  let key = object.kind === 'object' ? object.next : undefined;
  for (let pair = 0; pair < object.size / 2 && key?.next; pair++) {
    const field = known.get(key.text);
    if (field) store(entry as Entry, key.text, field, key.next);
    key = field?.kind === 'object' ? after(key.next) : key.next.next;
  }
  return entry;
}

export function show<T extends object>(fields: Fields<T>, entry: T): Entry {
  const shown: Entry = {};
  for (const [key, field] of listOf(fields)) {
    const value = (entry as Entry)[key];
    const { cell } = field;
    shown[key] = field.show?.(value) ?? value;
    if (cell && String(value).length === cell.bytes) shown[key] = `${value}${(entry as Entry)[cell.next]}`;
  }
  return shown;
}

export const showChannel = <T extends ChannelSettings>(fields: Fields<T>, entry: T) => ({
  ...show(fields, entry),
  min: float(entry.min, entry.prec),
  max: float(entry.max, entry.prec),
});
