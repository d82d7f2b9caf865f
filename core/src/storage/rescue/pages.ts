import type { DatabaseFiles } from '../disk.ts';
import { PAGE_BYTES } from '../migrate.ts';

// This file and cells.ts read SQLite's format (https://sqlite.org/fileformat.html) without SQLite, which gives up at
// the first damaged page. Its own recovery extension is in none of the builds that the app runs on.

const LOG_HEADER_BYTES = 32;
const FRAME_HEADER_BYTES = 24;
/** What a disk loses at once. */
const SECTOR_BYTES = 4096;
const MAP_ENTRY_BYTES = 5;
const PAGES_PER_MAP = Math.floor(PAGE_BYTES / MAP_ENTRY_BYTES);

export const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

type Readable = NonNullable<DatabaseFiles['log']>;

/** Whatever is past the end reads as zeros, and so does a sector that the disk refuses while it still gives others. */
async function bytesAt(file: Readable, at: number, length: number): Promise<Uint8Array> {
  const read = at < file.sizeBytes ? await file.read(at, length).catch(() => undefined) : new Uint8Array(0);
  if (read?.length === length) return read;
  const bytes = new Uint8Array(length);
  if (read) bytes.set(read);
  else if (length <= SECTOR_BYTES) await file.read(at < PAGE_BYTES ? file.sizeBytes - 1 : 0, 1);
  else
    for (let from = 0; from < length; from += SECTOR_BYTES)
      bytes.set(await bytesAt(file, at + from, SECTOR_BYTES), from);
  return bytes;
}

/** Where in the log each page was last committed, and how many pages the database then had. */
async function readLog(log: Readable) {
  const saltAt = (bytes: Uint8Array, at: number) => bytes.subarray(at, at + 8).join();
  const salt = saltAt(await bytesAt(log, 0, LOG_HEADER_BYTES), 16);
  const committed = { places: new Map<number, number>(), pageCount: 0 };
  const frames: [page: number, at: number][] = [];
  for (let at = LOG_HEADER_BYTES; at + FRAME_HEADER_BYTES + PAGE_BYTES <= log.sizeBytes; at += PAGE_BYTES) {
    const header = await bytesAt(log, at, FRAME_HEADER_BYTES);
    at += FRAME_HEADER_BYTES;
    if (saltAt(header, 8) !== salt) break;
    frames.push([viewOf(header).getUint32(0), at]);
    if (viewOf(header).getUint32(4) === 0) continue;
    committed.pageCount = viewOf(header).getUint32(4);
    for (const frame of frames.splice(0)) committed.places.set(...frame);
  }
  return committed;
}

export interface Pages {
  count: number;
  /** Pages count from 1. */
  read(page: number, length?: number): Promise<Uint8Array>;
}

/** `beforeRead` is where long work gives way. */
export async function openPages({ main, log }: DatabaseFiles, beforeRead: () => Promise<void>): Promise<Pages> {
  const logged = log && (await readLog(log));
  // A page that the file has been cut short of may still be named, but a damaged count must not run away.
  const most = Math.ceil((main.sizeBytes + (log?.sizeBytes ?? 0)) / PAGE_BYTES) + PAGES_PER_MAP;
  return {
    count: Math.min(most, logged?.pageCount || Math.ceil(main.sizeBytes / PAGE_BYTES)),
    async read(page, length = PAGE_BYTES) {
      await beforeRead();
      const place = logged?.places.get(page);
      return place ? bytesAt(log!, place, length) : bytesAt(main, (page - 1) * PAGE_BYTES, length);
    },
  };
}

export const statedVersion = async (pages: Pages) => viewOf(await pages.read(1, 100)).getUint32(60);

export interface PageMap {
  /** Absent where the map itself is damaged. */
  roles: Map<number, 'tree' | 'free' | 'other'>;
  children: Map<number, number[]>;
}

/** What SQLite notes about every page, apart from the trees. It finds the pages beneath one that is gone. */
export async function readPageMap(pages: Pages): Promise<PageMap> {
  const { roles, children }: PageMap = { roles: new Map([[1, 'other']]), children: new Map() };
  for (let mapPage = 2; mapPage <= pages.count; mapPage += PAGES_PER_MAP + 1) {
    const entries = viewOf(await pages.read(mapPage));
    roles.set(mapPage, 'other');
    for (let page = mapPage + 1; page <= Math.min(pages.count, mapPage + PAGES_PER_MAP); page++) {
      const at = (page - mapPage - 1) * MAP_ENTRY_BYTES;
      const [type, parent] = [entries.getUint8(at), entries.getUint32(at + 1)];
      const role = (parent === 0 ? WITHOUT_PARENT : parent <= pages.count ? WITH_PARENT : {})[type];
      if (role) roles.set(page, role);
      if (role !== 'tree' || parent === 0) continue;
      if (!children.has(parent)) children.set(parent, []);
      children.get(parent)!.push(page);
    }
  }
  for await (const page of listedAsFree(pages)) if (!roles.has(page)) roles.set(page, 'free');
  return { roles, children };
}

type Roles = Record<number, ReturnType<PageMap['roles']['get']>>;
const WITHOUT_PARENT: Roles = { 1: 'tree', 2: 'free' };
const WITH_PARENT: Roles = { 3: 'other', 4: 'other', 5: 'tree' };

async function* listedAsFree(pages: Pages) {
  const seen = new Set<number>();
  let trunk = viewOf(await pages.read(1, 100)).getUint32(32);
  while (trunk > 1 && trunk <= pages.count && !seen.has(trunk)) {
    seen.add(trunk);
    const list = viewOf(await pages.read(trunk));
    if (8 + 4 * list.getUint32(4) > PAGE_BYTES) return;
    yield trunk;
    for (let index = 0; index < list.getUint32(4); index++) yield list.getUint32(8 + 4 * index);
    trunk = list.getUint32(0);
  }
}
