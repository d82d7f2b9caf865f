import { range, sumBy } from 'es-toolkit';
import { textAt, viewOf } from '../bytes.ts';

/** GoPro's metadata format is a tree of these, big-endian. */
interface Item {
  key: string;
  type: string;
  rowBytes: number;
  data: Uint8Array;
}

/** A sensor's rows in one payload, with the items that describe them. */
export interface Sensor {
  /** Row after row, scaled. Empty unless every row has this many numbers. */
  rows(key: string, width: number): number[][];
  number(key: string): number | undefined;
  text(key: string): string;
  has(key: string): boolean;
}

const NUMBERS: Record<string, { size: number; read(view: DataView, at: number): number } | undefined> = {
  b: { size: 1, read: (view, at) => view.getInt8(at) },
  B: { size: 1, read: (view, at) => view.getUint8(at) },
  s: { size: 2, read: (view, at) => view.getInt16(at) },
  S: { size: 2, read: (view, at) => view.getUint16(at) },
  l: { size: 4, read: (view, at) => view.getInt32(at) },
  L: { size: 4, read: (view, at) => view.getUint32(at) },
  f: { size: 4, read: (view, at) => view.getFloat32(at) },
  d: { size: 8, read: (view, at) => view.getFloat64(at) },
};

const HEAD_BYTES = 8;
const LONGEST_TEXT = 64;

/** An item that is cut short keeps its whole rows. */
export function itemsIn(bytes: Uint8Array): Item[] {
  const items: Item[] = [];
  for (let at = 0; at + HEAD_BYTES <= bytes.length && bytes[at] > 0;) {
    const rowBytes = bytes[at + 5];
    const length = rowBytes * (256 * bytes[at + 6] + bytes[at + 7]);
    const data = bytes.subarray(at + HEAD_BYTES, at + HEAD_BYTES + length);
    items.push({ key: textAt(bytes, at, 4), type: String.fromCharCode(bytes[at + 4]), rowBytes, data });
    at += HEAD_BYTES + 4 * Math.ceil(length / 4);
  }
  return items;
}

function numbersIn({ type, rowBytes, data }: Item, spelledTypes = ''): number[][] {
  const letters = type === '?' ? spelledTypes : type.repeat(rowBytes / (NUMBERS[type]?.size ?? Infinity));
  const cells = [...letters].flatMap((letter) => NUMBERS[letter] ?? []);
  if (cells.length === 0 || sumBy(cells, ({ size }) => size) !== rowBytes) return [];
  const view = viewOf(data);
  let at = 0;
  return range(Math.floor(data.length / rowBytes)).map(() =>
    cells.map(({ size, read }) => read(view, (at += size) - size)),
  );
}

function sensorOf(items: Item[]): Sensor {
  const all = (wanted: string) => items.filter(({ key }) => key === wanted);
  const numbers = (key: string) => all(key).flatMap((item) => numbersIn(item, text('TYPE')));
  const text = (wanted: string) => {
    const item = items.find(({ key }) => key === wanted);
    return item ? textAt(item.data, 0, LONGEST_TEXT) : '';
  };
  return {
    text,
    has: (key) => all(key).length > 0,
    number: (key) => numbers(key).at(0)?.[0],
    rows(key, width) {
      const [rows, scales] = [numbers(key), numbers('SCAL').flat()];
      if (rows.some(({ length }) => length !== width)) return [];
      return rows.map((row) => row.map((value, column) => value / ((scales[column] ?? scales[0]) || 1)));
    },
  };
}

const childrenOf = (items: Item[], wanted: string) =>
  items.filter(({ key, type }) => key === wanted && type === '\0').map(({ data }) => itemsIn(data));

export const sensorsIn = (payload: Uint8Array): Sensor[] =>
  childrenOf(itemsIn(payload), 'DEVC').flatMap((device) => childrenOf(device, 'STRM').map(sensorOf));
