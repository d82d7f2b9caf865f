import CRC32 from 'crc-32';
import { attempt, once, sumBy } from 'es-toolkit';
import { Inflate } from 'fflate';
import { joinBytes, MB, type InputFile } from '../../base/files.ts';
import { createTurns } from '../../base/turns.ts';
import { MOST_FILE_MB } from '../limits.ts';
import { DamagedZip, dataStartOf, type ZipEntry } from './zipIndex.ts';

const METHODS = { stored: 0, deflated: 8 };
const READ_BYTES = 256 * 1024;
/** Deflate gives at most 1,032 bytes for one, so a step never makes more than 8.5 MB. */
const INFLATED_AT_A_TIME = 8 * 1024;
const PAGE_BYTES = 256 * 1024;

/** Why a member cannot be read, where the index shows that. */
export function whyLeftPacked({ method, isLocked, sizeBytes }: ZipEntry) {
  if (isLocked) return 'It needs a password. Unzip it first.';
  if (method === METHODS.stored) return undefined;
  if (method !== METHODS.deflated) return 'It is packed in a way that the app does not read. Unzip it first.';
  return sizeBytes > MOST_FILE_MB * MB
    ? `It unpacks to over the limit of ${MOST_FILE_MB} MB. If it is a video, unzip it first.`
    : undefined;
}

async function* inflated(pieces: AsyncIterable<Uint8Array>) {
  const made: Uint8Array[] = [];
  const inflate = new Inflate((piece) => made.push(piece));
  function push(piece: Uint8Array, isLast: boolean) {
    if (attempt(() => inflate.push(piece, isLast))[0]) throw new DamagedZip();
    return made.splice(0).filter(({ length }) => length > 0);
  }
  for await (const piece of pieces) {
    for (let at = 0; at < piece.length; at += INFLATED_AT_A_TIME)
      yield* push(piece.subarray(at, at + INFLATED_AT_A_TIME), false);
  }
  yield* push(new Uint8Array(), true);
}

/** Never more than the index said, and all of it as the checksum says. */
async function* checked(pieces: AsyncIterable<Uint8Array>, { sizeBytes, crc }: ZipEntry) {
  let [count, sum] = [0, 0];
  for await (const piece of pieces) {
    [count, sum] = [count + piece.length, CRC32.buf(piece, sum)];
    if (count > sizeBytes || (count === sizeBytes && sum >>> 0 !== crc)) throw new DamagedZip();
    yield piece;
  }
  if (count < sizeBytes) throw new DamagedZip();
}

async function* inPages(pieces: AsyncIterable<Uint8Array>) {
  let [held, count] = [[] as Uint8Array[], 0];
  for await (const piece of pieces) {
    held.push(piece);
    if ((count += piece.length) < PAGE_BYTES) continue;
    let rest = joinBytes(held);
    for (; rest.length >= PAGE_BYTES; rest = rest.subarray(PAGE_BYTES)) yield rest.slice(0, PAGE_BYTES);
    [held, count] = [[rest], rest.length];
  }
  yield joinBytes(held);
}

/**
 * Makes files of zips' members. Deflated bytes cannot be sought, so a reader by byte ranges has its member unpacked into
 * memory as far as it has asked. Together those never hold more than one file's limit.
 */
export function createUnzipper() {
  const unpacked = new Map<ZipEntry, { pages: Uint8Array[]; rest: AsyncIterator<Uint8Array> }>();
  const inTurn = createTurns();

  async function readUnpacked(entry: ZipEntry, read: InputFile['read'], from: number, to: number) {
    const own = unpacked.get(entry) ?? { pages: [], rest: inPages(read()) };
    unpacked.delete(entry);
    const heldBytes = () => PAGE_BYTES * sumBy([...unpacked.values()], ({ pages }) => pages.length);
    for (const other of unpacked.keys()) if (heldBytes() + entry.sizeBytes > MOST_FILE_MB * MB) unpacked.delete(other);
    // The checksum comes at the end, so any read past the head waits for it.
    const neededBytes = to > PAGE_BYTES ? entry.sizeBytes : to;
    while (own.pages.length * PAGE_BYTES < neededBytes) own.pages.push((await own.rest.next()).value);
    unpacked.set(entry, own);
    const first = Math.floor(from / PAGE_BYTES);
    const pages = own.pages.slice(first, Math.ceil(to / PAGE_BYTES));
    const startOf = (index: number) => (first + index) * PAGE_BYTES;
    return joinBytes(
      pages.map((page, index) => page.subarray(Math.max(0, from - startOf(index)), to - startOf(index))),
    );
  }

  return function memberOf(zip: InputFile, entry: ZipEntry): InputFile {
    const { path, method, packedBytes, sizeBytes } = entry;
    const dataAt = once(() => dataStartOf(zip, entry.at));
    async function* packed() {
      for (let at = 0; at < packedBytes; at += READ_BYTES) {
        if ((await dataAt()) + packedBytes > zip.sizeBytes) throw new DamagedZip();
        yield await zip.readAt((await dataAt()) + at, Math.min(READ_BYTES, packedBytes - at));
      }
    }
    const read = () => checked(method === METHODS.stored ? packed() : inflated(packed()), entry);
    if (method === METHODS.stored && sizeBytes !== packedBytes) throw new DamagedZip();

    async function readAt(at: number, length: number) {
      const to = Math.min(sizeBytes, at + length);
      if (to <= at) return new Uint8Array();
      return method === METHODS.stored
        ? zip.readAt((await dataAt()) + at, to - at)
        : inTurn(() => readUnpacked(entry, read, at, to));
    }
    return { name: path, sizeBytes, read, readAt };
  };
}
