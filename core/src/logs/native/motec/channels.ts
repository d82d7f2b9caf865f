import { clamp, range, sumBy } from 'es-toolkit';
import { UserError } from '../../../base/errors.ts';
import type { InputFile } from '../../../base/files.ts';
import { LONGEST_NAME, MOST_CHANNELS, MOST_MARKERS } from '../../limits.ts';
import { FLOAT_DIGITS, halfFloatOf, textAt, viewOf } from '../bytes.ts';
import type { Stream } from '../reader.ts';
import { HEADER, RECORD } from './layout.ts';

export interface LdChannel {
  stream: Stream;
  rateHz: number;
  dataAt: number;
  size: number;
  /** Of the samples that the file holds, which are fewer than it says where it is cut. */
  count: number;
  isCut: boolean;
  /** Undefined for a kind of number that we do not know. */
  decode?(bytes: Uint8Array): Float64Array;
  /** Stretches of samples that the logger marked as not valid. */
  gaps: { from: number; to: number }[];
}

const FLOAT_KINDS = [7, 8];
const WHOLE_KINDS = [0, 3, 5, 6];
const FAST_CLOCK = 1_024_000;
const FULL_NAME = 4;

/** Every platform that we run on is little-endian, as the file is. */
const WHOLE_ARRAYS = { 1: Int8Array, 2: Int16Array, 4: Int32Array };
const FLOAT_ARRAYS = { 2: Uint16Array, 4: Float32Array, 8: Float64Array };

/** The fewest that hold a step exactly, or else two more than tell steps apart. */
function decimalsOfStep(step: number) {
  const most = clamp(Math.ceil(-Math.log10(Math.abs(step) || 1)) + 2, 0, 12);
  return range(most).find((decimals) => Math.abs(Number(step.toFixed(decimals)) / step - 1) < 1e-9) ?? most;
}

function channelOf(record: Uint8Array, clockRatio: number, isM1: boolean, fileBytes: number): LdChannel {
  const view = viewOf(record);
  const [kind, size, statedHz] = [RECORD.kind, RECORD.size, RECORD.rateHz].map((at) => view.getUint16(at, true));
  const [shift, multiplier, divisor, decimals] = [RECORD.shift, RECORD.multiplier, RECORD.divisor, RECORD.decimals].map(
    (at) => view.getInt16(at, true),
  );
  const [dataAt, statedCount] = [view.getUint32(RECORD.data, true), view.getUint32(RECORD.count, true)];
  const step = multiplier / (divisor || 1) / 10 ** decimals;
  const isFloat = FLOAT_KINDS.includes(kind);
  const arrays = isFloat ? FLOAT_ARRAYS : WHOLE_KINDS.includes(kind) ? WHOLE_ARRAYS : {};
  const Numbers = (arrays as Record<number, (new (buffer: ArrayBuffer) => ArrayLike<number>) | undefined>)[size];

  function decode(bytes: Uint8Array) {
    const values = new Float64Array(new Numbers!(new Uint8Array(bytes).buffer));
    if (isFloat && size === 2) values.set(values.map(halfFloatOf));
    if (step !== 1 || shift !== 0) for (let at = 0; at < values.length; at++) values[at] = values[at] * step + shift;
    return values;
  }

  // An M1 has the unit where others have a short name, and so do the simulators that copy it.
  const shortName = textAt(record, ...RECORD.shortName);
  const units = isM1 ? shortName : textAt(record, ...RECORD.units) || shortName;
  const rateHz = statedHz * clockRatio;
  const count = clamp(Math.floor((fileBytes - dataAt) / (size || 1)), 0, statedCount);
  return {
    stream: {
      name: textAt(record, ...RECORD.name),
      units: /^(undefined|\.+|no)$/.test(units) ? '' : units,
      rateHz: Math.min(rateHz, 1000),
      ...(isFloat
        ? { floatDigits: FLOAT_DIGITS[size] }
        : { precision: Number.isFinite(step) ? decimalsOfStep(step) : 0 }),
    },
    rateHz,
    dataAt,
    size,
    count,
    isCut: count < statedCount,
    decode: Numbers && rateHz > 0 ? decode : undefined,
    gaps: [],
  };
}

async function pointerAt(file: InputFile, at: number) {
  const bytes = await file.readAt(at, 4);
  return bytes.length === 4 ? viewOf(bytes).getUint32(0, true) : 0;
}

/** Each entry's flag holds until the next. */
async function readGaps(file: InputFile, blockAt: number) {
  const [count, entriesAt] = [await pointerAt(file, blockAt + 4), await pointerAt(file, blockAt + 8)];
  const view = viewOf(await file.readAt(entriesAt, count <= MOST_MARKERS ? 6 * count : 0));
  const gaps: LdChannel['gaps'] = [];
  for (let at = 0, end = 0; at + 6 <= view.byteLength; at += 6) {
    const [from, to] = [
      view.getUint32(at + 2, true),
      at + 12 <= view.byteLength ? view.getUint32(at + 8, true) : Infinity,
    ];
    if (view.getUint16(at, true) === 0 && from >= end && to > from) gaps.push({ from, to: (end = to) });
  }
  return gaps;
}

async function readLongName(file: InputFile, blockAt: number) {
  const bytes = await file.readAt(await pointerAt(file, blockAt + 2), 2048);
  const view = viewOf(bytes);
  for (let at = 8, entry = 0; at + 8 <= bytes.length && entry < view.getUint32(4, true); entry++) {
    const length = view.getUint16(at + 6, true);
    if (view.getUint32(at, true) === FULL_NAME) return textAt(bytes, at + 8, Math.min(length, LONGEST_NAME));
    at += 8 + length;
  }
  return '';
}

/** Follows the chain of channel records. `isCut` tells that it left the file. */
export async function readChannels(file: InputFile, header: Uint8Array) {
  const isM1 = textAt(header, ...HEADER.device) === 'M1';
  const clockRatio = viewOf(header).getUint32(HEADER.clock, true) === FAST_CLOCK ? 1.024 : 1;
  const channels: LdChannel[] = [];
  const seen = new Set<number>();
  let at = viewOf(header).getUint32(HEADER.firstChannel, true);
  while (at > 0 && at + RECORD.bytes <= file.sizeBytes) {
    if (seen.has(at)) throw new UserError('Its list of channels is damaged: it runs in a loop.');
    if (seen.add(at).size > MOST_CHANNELS)
      throw new UserError(`It has over ${MOST_CHANNELS} channels, which is the limit.`);
    const record = await file.readAt(at, RECORD.bytes);
    const channel = channelOf(record, clockRatio, isM1, file.sizeBytes);
    const [gapsAt, nameAt] = [RECORD.gaps, RECORD.longName].map((field) => viewOf(record).getUint32(field, true));
    if (isM1 && gapsAt > 0) channel.gaps = await readGaps(file, gapsAt);
    if (isM1 && nameAt > 0) channel.stream.name = (await readLongName(file, nameAt)) || channel.stream.name;
    channels.push(channel);
    at = viewOf(record).getUint32(RECORD.next, true);
  }
  if (sumBy(channels, ({ count, size }) => count * size) > file.sizeBytes)
    throw new UserError('Its list of channels is damaged: they claim more samples than the file holds.');
  return { channels, isCut: at > 0 || channels.some(({ isCut }) => isCut) };
}
