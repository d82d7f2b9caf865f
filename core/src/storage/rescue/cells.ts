import { once, range } from 'es-toolkit';
import { MB } from '../../base/files.ts';
import type { SqlValue } from '../../database/database.ts';
import { PAGE_BYTES } from '../migrate.ts';
import { viewOf, type Pages } from './pages.ts';

const PAGE_TYPES: Record<number, { isTable: boolean; isLeaf: boolean } | undefined> = {
  2: { isTable: false, isLeaf: false },
  5: { isTable: true, isLeaf: false },
  10: { isTable: false, isLeaf: true },
  13: { isTable: true, isLeaf: true },
};

const FIXED_BYTES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0, NaN, NaN];
const bytesOfType = (type: number) => FIXED_BYTES[type] ?? Math.floor((type - 12) / 2);
/** Above those of any of our rows. */
const MOST = { headerBytes: 32, payloadBytes: 64 * MB };

const localShare = (share: number) => Math.floor(((PAGE_BYTES - 12) * share) / 255) - 23;

/** A row or an index entry, as it lies in a page. The types of its values add up to its size. */
export interface Cell {
  types: number[];
  /** Zero in an index. */
  rowid: number;
  /** Where in the page its payload starts, and where the part that lies there ends. */
  from: number;
  to: number;
  headerBytes: number;
  payloadBytes: number;
}

function cellAt(page: Uint8Array, start: number, isTable: boolean): Cell | undefined {
  let at = start;
  function varint() {
    for (let value = 0, end = at + 8; at < end;) {
      value = value * 128 + (page[at] & 127);
      if (page[at++] < 128) return value;
    }
    return NaN;
  }
  const payloadBytes = varint();
  const rowid = isTable ? varint() : 0;
  const from = at;
  const headerBytes = varint();
  if (!(headerBytes > 2 && headerBytes <= MOST.headerBytes && payloadBytes <= MOST.payloadBytes)) return undefined;
  const types: number[] = [];
  while (at < from + headerBytes) types.push(varint());
  if (at !== from + headerBytes || types.reduce((sum, type) => sum + bytesOfType(type), headerBytes) !== payloadBytes) {
    return undefined;
  }
  const [least, most] = [localShare(32), isTable ? PAGE_BYTES - 35 : localShare(64)];
  const filling = least + ((payloadBytes - least) % (PAGE_BYTES - 4));
  const to = from + (payloadBytes <= most ? payloadBytes : filling <= most ? filling : least);
  return to + (payloadBytes > most ? 4 : 0) <= PAGE_BYTES
    ? { types, rowid, from, to, headerBytes, payloadBytes }
    : undefined;
}

/** Tries every place in a page whose own list of cells is damaged. */
export function searchForCells(page: Uint8Array): Cell[] {
  const cells: Cell[] = [];
  for (let at = 0; at < PAGE_BYTES; at++) {
    if (page[at] === 0) continue;
    for (const cell of [cellAt(page, at, true), cellAt(page, at, false)]) if (cell) cells.push(cell);
  }
  return cells;
}

/** In key order: the number of a page beneath this one, a cell, or the place of something unreadable. */
export type Content = number | Cell | 'hole';

export function contentsOf(page: Uint8Array, mayBeChild: (page: number) => boolean): Content[] {
  const [view, type] = [viewOf(page), PAGE_TYPES[page[0]]];
  const [count, listAt] = [view.getUint16(3), type?.isLeaf ? 8 : 12];
  const listEnd = listAt + 2 * count;
  if (!type || listEnd > view.getUint16(5) || listEnd > PAGE_BYTES) return ['hole'];
  const childAt = (at: number) => (mayBeChild(view.getUint32(at)) ? view.getUint32(at) : 'hole');
  const contents = range(count).flatMap((index): Content[] => {
    const at = view.getUint16(listAt + 2 * index);
    if (at < listEnd || at > PAGE_BYTES - 4) return ['hole'];
    if (type.isLeaf) return [cellAt(page, at, type.isTable) ?? 'hole'];
    return type.isTable ? [childAt(at)] : [childAt(at), cellAt(page, at + 4, false) ?? 'hole'];
  });
  if (!type.isLeaf) return [...contents, childAt(8)];
  const listedBytes = contents.reduce(
    (sum: number, cell, index) => sum + bytesTaken(cell, view.getUint16(listAt + 2 * index)),
    0,
  );
  return listedBytes === bytesInUse(view) || contents.includes('hole') ? contents : [...contents, 'hole'];
}

const bytesTaken = (cell: Content, at: number) =>
  typeof cell === 'object' ? cell.to - at + (cell.to - cell.from < cell.payloadBytes ? 4 : 0) : 0;

/** By a page's own count of its free space, which shows up cells that are missing from its list. */
function bytesInUse(view: DataView) {
  let bytes = PAGE_BYTES - view.getUint16(5) - view.getUint8(7);
  for (
    let before = 0, at = view.getUint16(1);
    at > before && at <= PAGE_BYTES - 4;
    at = view.getUint16((before = at))
  ) {
    bytes -= view.getUint16(at + 2);
  }
  return bytes;
}

/** Whatever lay on a page that cannot be found reads as zeros. */
async function payloadOf(pages: Pages, page: Uint8Array, { from, to, payloadBytes }: Cell) {
  if (to - from === payloadBytes) return page.subarray(from, to);
  const payload = new Uint8Array(payloadBytes);
  payload.set(page.subarray(from, to));
  let next = viewOf(page).getUint32(to);
  for (let at = to - from; at < payloadBytes && next > 1; at += PAGE_BYTES - 4) {
    const more = await pages.read(next);
    payload.set(more.subarray(4, 4 + payloadBytes - at), at);
    next = viewOf(more).getUint32(0);
  }
  return payload;
}

const decoder = once(() => new TextDecoder());

function valueOf(type: number, bytes: Uint8Array): SqlValue {
  if (type >= 12) return type % 2 ? decoder().decode(bytes) : new Uint8Array(bytes);
  if (type >= 8) return type - 8;
  if (type === 7) return viewOf(bytes).getFloat64(0);
  return type === 0 ? null : bytes.reduce((value, byte) => value * 256 + byte, bytes[0] < 128 ? 0 : -1);
}

export async function valuesOf(pages: Pages, page: Uint8Array, cell: Cell): Promise<SqlValue[]> {
  const payload = await payloadOf(pages, page, cell);
  let at = cell.headerBytes;
  return cell.types.map((type) => valueOf(type, payload.subarray(at, (at += bytesOfType(type)))));
}

/** A letter for each value: text, number, blob, or a dash for null. */
export const shapeOf = ({ types }: Cell) =>
  types.map((type) => (type === 0 ? '-' : type < 12 ? 'n' : type % 2 ? 't' : 'b')).join('');
