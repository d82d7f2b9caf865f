import { range, round } from 'es-toolkit';
import { converter } from '../../channels/units.ts';
import { unsigned } from '../fields.ts';
import type { JsonObject } from '../json.ts';
import { USUAL_RATE_HZ } from '../sections/channel.ts';

/** In the logger's own key order. */
export const BLANK_MAPPING = {
  nm: 'Signal',
  ut: '',
  min: 0,
  max: 255,
  prec: 0,
  sr: USUAL_RATE_HZ,
  bm: false,
  bus: 0,
  id: 0x100,
  subId: -1,
  idMask: 0,
  bigEndian: false,
  offset: 0,
  len: 1,
  mult: 1,
  div: 1,
  add: 0,
  type: 0,
  filtId: 0,
};

export type Mapping = typeof BLANK_MAPPING;

export interface CanFrame {
  bus: number;
  id: number;
  data: number[];
}

export const RAW_TYPE = { unsigned: 0, signed: 1, float: 2, signAndMagnitude: 3 };
export const FRAME_BITS = 64;
export const LONGEST_FIELD_BITS = 32;
export const HIGHEST_ID = 0x1fffffff;
export const HIGHEST_SUB_ID = 127;
export const FORMULA_DECIMALS = 5;

/** Each unit as it is shown, then as it fits the logger's seven bytes, where that differs. */
const PAIRS: [from: string, to: string, times: number, plus?: number][] = [
  ['°C|C', '°F|F', 1.8, 32],
  ['bar', 'psi', 14.5037738],
  ['km/h|kph', 'mph', 0.621371192],
  ['km', 'mi', 0.621371192],
  ['mm', 'in', 1 / 25.4],
  ['L', 'US gal|gal', 0.264172052],
  ['kg', 'lb', 2.20462262],
  ['N·m|Nm', 'lb·ft|lbft', 0.737562149],
  ['W', 'hp', 1 / 745.699872],
];

function conversion(from: string, to: string, apply: (value: number) => number) {
  const [[fromLabel, fromUnits = fromLabel], [toLabel, toUnits = toLabel]] = [from.split('|'), to.split('|')];
  return { label: `${fromLabel} to ${toLabel}`, fromUnits, toUnits, apply };
}

/** By `filtId`. Each but the first has its reverse beside it. */
export const CONVERSIONS = [
  { ...conversion('', '', (value) => value), label: 'None' },
  ...PAIRS.flatMap(([from, to, times, plus = 0]) => [
    conversion(from, to, (value) => value * times + plus),
    conversion(to, from, (value) => (value - plus) / times),
  ]),
];

/** The logger converts only the value, so this brings the units and the range along. */
export function withConversion(entry: JsonObject, filtId: number): JsonObject {
  const { ut, min, max, prec, filtId: oldId } = { ...BLANK_MAPPING, ...entry };
  const undoing = CONVERSIONS[oldId && oldId + (oldId % 2 ? 1 : -1)] ?? CONVERSIONS[0];
  const steps = [
    ...(oldId && converter(ut, undoing.fromUnits)?.(1) === 1 ? [undoing] : []),
    ...(filtId ? [CONVERSIONS[filtId]] : []),
  ];
  const shown = steps.reduce(
    (was, { toUnits, apply }) => {
      const convert = converter(was.ut, toUnits) ?? apply;
      return convert(1) === 1 ? was : { ut: toUnits, min: convert(was.min), max: convert(was.max) };
    },
    { ut, min, max },
  );
  // Equal ends mean that there is no range.
  const ends = min !== max && { min: round(shown.min, prec), max: round(shown.max, prec) };
  return { ...entry, ut: shown.ut, ...ends, filtId };
}

const placeOf = (at: number, bigEndian: boolean) => ({ byte: at >> 3, bit: bigEndian ? 7 - (at & 7) : at & 7 });

/** The same for all entries that read the same bits of the same frames, however they count them. It is stored. */
export function signalOf(entry: JsonObject) {
  const { bus, id, subId, bm, bigEndian, offset, len } = { ...BLANK_MAPPING, ...entry };
  const [from, count] = bm ? [offset, len] : [offset * 8, len * 8];
  const ends = [from, from + count - 1].map((at) => Object.values(placeOf(at, bigEndian)).join('.'));
  return [bus, unsigned(id), Math.max(subId, -1), entry.mode, entry.pid, ...(bigEndian ? ends : ends.reverse())].join();
}

/** Where the field's bits lie, the most significant first. Bit 0 is a byte's lowest. */
export function bitsOf({ bm, bigEndian, offset, len }: Mapping): { byte: number; bit: number }[] {
  const [from, count] = bm ? [offset, len] : [offset * 8, len * 8];
  const places = range(from, from + count).map((at) => placeOf(at, bigEndian));
  return bigEndian ? places : places.reverse();
}

function readAs(type: number, bits: number, count: number) {
  const signBit = 2 ** (count - 1);
  if (type === RAW_TYPE.float) return new Float32Array(Uint32Array.of(bits).buffer)[0];
  if (type === RAW_TYPE.unsigned || bits < signBit) return bits;
  return type === RAW_TYPE.signed ? bits - 2 * signBit : signBit - bits;
}

/** What the logger makes of a frame's data. */
export function decode(mapping: Mapping, data: readonly number[]) {
  const places = bitsOf(mapping);
  const bits = places.reduce((sum, { byte, bit }) => sum * 2 + (((data[byte] ?? 0) >> bit) & 1), 0);
  const raw = readAs(mapping.type, bits, places.length);
  const scaled = (Math.fround(raw) * mapping.mult) / (mapping.div || 1) + mapping.add;
  return { raw, value: Math.fround(CONVERSIONS[mapping.filtId]?.apply(scaled) ?? scaled) };
}

export function matches({ bus, id, idMask, subId }: Mapping, frame: CanFrame) {
  if (frame.bus !== bus) return false;
  return id === 0 || ((idMask ? frame.id & idMask : frame.id) === id && (subId < 0 || frame.data[0] === subId));
}

/** Firmware before 2.19.0 cut little-endian bit fields another way, and found a sign only at 8, 16 and 32 bits. */
export function changedWithFirmware({ bm, bigEndian, offset, len, type }: Mapping) {
  const isSigned = type === RAW_TYPE.signed || type === RAW_TYPE.signAndMagnitude;
  const isWholeBytes = !bm || (offset % 8 === 0 && len % 8 === 0);
  return (!bigEndian && !isWholeBytes) || (isSigned && ![8, 16, 32].includes(bm ? len : len * 8));
}

/** "02 EF", "02ef" or "0x02, 0xEF". Undefined for anything but up to eight bytes. */
export function parseBytes(typed: string): number[] | undefined {
  const words = typed.replace(/0x/gi, ' ').split(/[\s,:-]+/);
  if (!words.every((word) => /^([\da-f]?|([\da-f]{2})+)$/i.test(word))) return undefined;
  const bytes = words.flatMap((word) => word.match(/..?/g) ?? []).map((pair) => parseInt(pair, 16));
  return bytes.length <= FRAME_BITS / 8 ? bytes : undefined;
}

export const spellBytes = (data: readonly number[]) =>
  data.map((byte) => byte.toString(16).toUpperCase().padStart(2, '0')).join(' ');
