import { strFromU8 } from 'fflate';
import { UserError } from '../../base/errors.ts';
import { MB, type InputFile } from '../../base/files.ts';
import { giveWay, type Pacing } from '../../base/giveWay.ts';
import { MOST_BUNDLED_FILES, MOST_UNPACKED_MB } from '../limits.ts';

// The layout is that of PKWARE's APPNOTE. fflate unpacks, but can list a zip only by holding or passing through all of it.

const MARKS = {
  local: 0x04034b50,
  listed: 0x02014b50,
  end: 0x06054b50,
  end64: 0x06064b50,
  link64: 0x07064b50,
  sizes: 0x08074b50,
};
const BYTES = { local: 30, listed: 46, end: 22, end64: 56, link64: 20, sizes: 16 };
const FLAGS = { locked: 1, sizesFollow: 8 };
const LONGEST_COMMENT = 0xffff;
const IN_64_BITS = 0xffffffff;
const MOST_INDEX_BYTES = 4 * MB;
const SEARCHED_AT_A_TIME = 256 * 1024;

export interface ZipEntry {
  path: string;
  method: number;
  isLocked: boolean;
  crc: number;
  packedBytes: number;
  sizeBytes: number;
  /** Of its own header. */
  at: number;
}

export class DamagedZip extends UserError {
  constructor() {
    super('The zip is damaged.');
  }
}

function fieldsOf(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const u16 = (at: number) => (at >= 0 && at + 2 <= bytes.length ? view.getUint16(at, true) : NaN);
  const u32 = (at: number) => u16(at) + 0x10000 * u16(at + 2);
  return { bytes, u16, u32, u64: (at: number) => u32(at) + 2 ** 32 * u32(at + 4) };
}

const fieldsAt = async (zip: InputFile, at: number, length: number) =>
  fieldsOf(at >= 0 && at < zip.sizeBytes ? await zip.readAt(at, length) : new Uint8Array());

export async function isZip(file: InputFile) {
  return [MARKS.local, MARKS.end].includes((await fieldsAt(file, 0, 4)).u32(0));
}

/** Where a member's packed bytes begin. */
export async function dataStartOf(zip: InputFile, at: number) {
  const { u16, u32 } = await fieldsAt(zip, at, BYTES.local);
  if (u32(0) !== MARKS.local || Number.isNaN(u16(28))) throw new DamagedZip();
  return at + BYTES.local + u16(26) + u16(28);
}

/** Numbers that do not fit their fields follow in an extra one, in this order. */
function widened(numbers: number[], extra: Uint8Array) {
  const { u16, u64 } = fieldsOf(extra);
  let at = 0;
  while (at < extra.length && u16(at) !== 1) at += 4 + u16(at + 2);
  at -= 4;
  return numbers.map((number) => (number === IN_64_BITS ? u64((at += 8)) : number));
}

const pathOf = (bytes: Uint8Array) => strFromU8(bytes).replaceAll('\\', '/');

function refuseTooMany(count: number) {
  if (count > MOST_BUNDLED_FILES)
    throw new UserError(`It holds more than ${MOST_BUNDLED_FILES} files, which is the limit.`);
}

async function findIndex(zip: InputFile) {
  const tailAt = Math.max(0, zip.sizeBytes - LONGEST_COMMENT - BYTES.end - BYTES.link64);
  const { bytes, u16, u32, u64 } = await fieldsAt(zip, tailAt, zip.sizeBytes - tailAt);
  let end = bytes.length - BYTES.end;
  while (end >= 0 && (u32(end) !== MARKS.end || end + BYTES.end + u16(end + 20) > bytes.length)) end--;
  if (end < 0) return undefined;
  if (u32(end - BYTES.link64) !== MARKS.link64)
    return { count: u16(end + 10), length: u32(end + 12), at: u32(end + 16) };
  const wide = await fieldsAt(zip, u64(end - BYTES.link64 + 8), BYTES.end64);
  if (wide.u32(0) !== MARKS.end64) throw new DamagedZip();
  return { count: wide.u64(32), length: wide.u64(40), at: wide.u64(48) };
}

async function listed(zip: InputFile, index: { count: number; length: number; at: number }) {
  refuseTooMany(index.count);
  if (!(index.length <= MOST_INDEX_BYTES && index.at + index.length <= zip.sizeBytes)) throw new DamagedZip();
  const { bytes, u16, u32 } = await fieldsAt(zip, index.at, index.length);
  const entries: ZipEntry[] = [];
  for (let at = 0; entries.length < index.count;) {
    if (u32(at) !== MARKS.listed) throw new DamagedZip();
    const extraAt = at + BYTES.listed + u16(at + 28);
    const [sizeBytes, packedBytes, headerAt] = widened(
      [u32(at + 24), u32(at + 20), u32(at + 42)],
      bytes.subarray(extraAt, extraAt + u16(at + 30)),
    );
    const path = pathOf(bytes.subarray(at + BYTES.listed, extraAt));
    const isLocked = Boolean(u16(at + 8) & FLAGS.locked);
    entries.push({ path, method: u16(at + 10), isLocked, crc: u32(at + 16), packedBytes, sizeBytes, at: headerAt });
    at = extraAt + u16(at + 30) + u16(at + 32);
  }
  return entries;
}

/** A zip that was written as a stream gives each member's sizes after it. */
async function sizesAfter(zip: InputFile, dataAt: number, pacing?: Pacing) {
  for (let from = dataAt; from < zip.sizeBytes; from += SEARCHED_AT_A_TIME) {
    if (pacing) await giveWay(pacing);
    const { bytes, u32 } = await fieldsAt(zip, from, SEARCHED_AT_A_TIME + BYTES.sizes);
    for (let at = bytes.indexOf(0x50); at >= 0; at = bytes.indexOf(0x50, at + 1)) {
      if (u32(at) === MARKS.sizes && u32(at + 8) === from + at - dataAt)
        return [u32(at + 4), u32(at + 12), u32(at + 8)];
    }
  }
  return [NaN, NaN, NaN];
}

/** The whole members of a zip that has lost its end, and with it its index. */
async function walked(zip: InputFile, pacing?: Pacing) {
  const entries: ZipEntry[] = [];
  for (let at = 0; ;) {
    const { u16, u32 } = await fieldsAt(zip, at, BYTES.local);
    if (u32(0) !== MARKS.local || Number.isNaN(u16(28))) return entries;
    const { bytes } = await fieldsAt(zip, at + BYTES.local, u16(26) + u16(28));
    const [dataAt, doSizesFollow] = [at + BYTES.local + u16(26) + u16(28), u16(6) & FLAGS.sizesFollow];
    const [crc, sizeBytes, packedBytes] = doSizesFollow
      ? await sizesAfter(zip, dataAt, pacing)
      : [u32(14), ...widened([u32(22), u32(18)], bytes.subarray(u16(26)))];
    if (!(dataAt + packedBytes <= zip.sizeBytes)) return entries;
    const path = pathOf(bytes.subarray(0, u16(26)));
    refuseTooMany(
      entries.push({ path, method: u16(8), isLocked: Boolean(u16(6) & FLAGS.locked), crc, packedBytes, sizeBytes, at }),
    );
    at = dataAt + packedBytes + (doSizesFollow ? BYTES.sizes : 0);
  }
}

/** Unpacks nothing. Members that overlap or leave the file are refused, and so is a zip that unpacks past the limit. */
export async function indexOf(zip: InputFile, pacing?: Pacing) {
  const index = await findIndex(zip);
  const entries = index ? await listed(zip, index) : await walked(zip, pacing);
  let [freeAt, unpackedBytes] = [0, 0];
  for (const { at, method, packedBytes, sizeBytes } of [...entries].sort((one, next) => one.at - next.at)) {
    if (!(at >= freeAt && sizeBytes >= 0)) throw new DamagedZip();
    freeAt = at + BYTES.local + packedBytes;
    if (!(freeAt <= zip.sizeBytes)) throw new DamagedZip();
    if (method !== 0) unpackedBytes += sizeBytes;
  }
  if (unpackedBytes > MOST_UNPACKED_MB * MB)
    throw new UserError(`It unpacks to more than ${MOST_UNPACKED_MB} MB, which is the limit.`);
  return { entries, isCut: !index };
}
