import { FLOAT_DIGITS, halfFloatOf, textAt, viewOf } from '../bytes.ts';
import type { Stream } from '../reader.ts';
import { RunBuilder } from '../runBuilder.ts';

type Decode = (view: DataView, at: number) => number;

/** One of the logger's channels, and its samples so far. */
export interface AimChannel {
  run: RunBuilder;
  size: number;
  periodMs: number;
  /** Undefined for an encoding that we do not know. */
  decode?: Decode;
  /** An expansion module sends three samples in two messages. */
  held: { atMs?: number; first?: number; middle?: number; last?: number };
}

export const DEFINITION_BYTES = 73;

const UNITS: Record<number, string | undefined> = {
  1: '%',
  3: 'g',
  4: 'deg',
  5: 'deg/s',
  8: 'm',
  9: 'Hz',
  10: 'kg/s',
  12: 'mm',
  14: 'bar',
  15: 'rpm',
  16: 'km/h',
  17: '°C',
  18: 'ms',
  19: 'Nm',
  20: 'km/h',
  21: 'mV',
  22: 'L',
  24: 'L/s',
  27: 'A',
  28: '%',
  30: 'lambda',
  31: 'gear',
  33: '%',
  43: 'kg',
};
/** Stored as millivolts. */
const VOLTS = 0x95;
const WHOLE_32 = [0, 3, 8, 12, 22, 24, 26, 27, 31, 32, 33, 37, 38, 39];
const PACKED_GEARS = ['Calculated_Gear', 'PreCalcGear'];

function gearOfLetter(code: number) {
  if (code === 'N'.charCodeAt(0)) return 0;
  const digit = code - '0'.charCodeAt(0);
  return digit >= 0 ? (digit <= 9 ? digit : NaN) : code;
}

const packedGear: Decode = (view, at) => (view.getUint8(at + 2) & 8 ? 0 : view.getUint8(at + 2) & 7);

function encodingOf(code: number, name: string): { size: number; decode: Decode; isFloat?: boolean } | undefined {
  if (PACKED_GEARS.includes(name)) return { size: 4, decode: packedGear };
  if (WHOLE_32.includes(code)) return { size: 4, decode: (view, at) => view.getInt32(at, true) };
  if (code === 6) return { size: 4, isFloat: true, decode: (view, at) => view.getFloat32(at, true) };
  if (code === 20) return { size: 2, isFloat: true, decode: (view, at) => halfFloatOf(view.getUint16(at, true)) };
  if (code === 1) return { size: 2, decode: (view, at) => view.getUint16(at, true) };
  if (code === 4 || code === 11) return { size: 2, decode: (view, at) => view.getInt16(at, true) };
  if (code === 15) return { size: 2, decode: (view, at) => gearOfLetter(view.getUint16(at, true)) };
  return code === 13 ? { size: 1, decode: (view, at) => view.getUint8(at) } : undefined;
}

export const nameIn = (definition: Uint8Array) => textAt(definition, 32, 24);

export function channelOf(definition: Uint8Array): AimChannel {
  const [name, unit, size] = [nameIn(definition), definition[12], definition[72]];
  const known = encodingOf(definition[20], name);
  const encoding = known && known.size <= size ? known : undefined;
  const stream: Stream = {
    name,
    units: unit === VOLTS ? 'V' : (UNITS[unit & 127] ?? ''),
    precision: unit === VOLTS ? 3 : 0,
    floatDigits: encoding?.isFloat && unit !== VOLTS ? FLOAT_DIGITS[encoding.size] : undefined,
  };
  return {
    run: new RunBuilder(stream),
    size,
    periodMs: Math.floor(viewOf(definition).getUint32(64, true) / 1000),
    decode: encoding && unit === VOLTS ? (view, at) => encoding.decode(view, at) / 1000 : encoding?.decode,
    held: {},
  };
}
