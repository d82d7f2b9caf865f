import { POWERS_OF_TEN } from '../../sessions/packing/seriesCodec.ts';
import { unquoted, type DecimalMark, type Reading } from './cells.ts';
import type { RowBuffer } from './rowBuffer.ts';

const codeOf = (letter: string) => letter.charCodeAt(0) ^ 48;
const [LF, CR, SPACE, QUOTE, PLUS, CAPITAL_E] = [...'\n\r "+E'].map(codeOf);
const NO_CODE = -1;

export interface RowSyntax {
  separator: string;
  decimalMark: DecimalMark;
  cellCount: number;
  /** Undefined where the cell has no place in that column. */
  readCell(cell: string, column: number): Reading | undefined;
}

/**
 * The fast way through a row: from bytes straight into the buffer, with no text made for a plain number. The scanner
 * gives the start of the next row, or −1 for any row that is unusual: malformed, blank, or the first with a finer
 * precision. The caller then reads that one as text.
 */
export function createRowScanner({ separator, decimalMark, cellCount, readCell }: RowSyntax, rows: RowBuffer) {
  const [separatorCode, pointCode] = [separator, decimalMark].map(codeOf);
  const lastColumn = rows.precision.length - 1;

  // Written for a phone's interpreter, where each step costs and only the first locals are quick to reach. Every byte
  // is taken XOR 48, which makes a digit its own value and anything else 10 or more.
  return function scanRow(bytes: Uint8Array, from: number): number {
    let at = from - 1;
    let code, value, start, divisor, decimals;
    let column = 0;
    let ending = separatorCode;
    const TEN = 10;
    const MINUS = 45 ^ 48;
    // Larger values are inexact. It also marks a cell as no plain number, since a NaN here slows compiled code.
    const UNUSUAL = 9e15;
    const empty = ending === SPACE ? NO_CODE : ending;
    const point = pointCode;
    const powers = POWERS_OF_TEN;
    const { cells, capacity, precision, count: row } = rows;
    const last = lastColumn;

    for (; column <= last; column++) {
      if (empty === (value = bytes[++at] ^ 48)) continue;
      start = at;
      divisor = 1;
      if (value >= TEN) {
        if (value === QUOTE) {
          ending = NO_CODE;
          value = bytes[++at] ^ 48;
        }
        if (value === MINUS) divisor = -1;
        if (value === MINUS || value === PLUS) value = bytes[++at] ^ 48;
        if (value >= TEN) {
          if (value === LF && at === start) return column === last && ending === empty ? at + 1 : -1;
          ending = separatorCode;
          if ((at = scanOtherCell(bytes, start, column)) < 0) return -1;
          continue;
        }
      }

      while (TEN > (code = bytes[++at] ^ 48)) value = code + value * 10;
      if (code === point) {
        decimals = at;
        while (TEN > (code = bytes[++at] ^ 48)) value = code + value * 10;
        decimals = at - decimals - 1;
        if (code !== ending && code === CAPITAL_E && bytes[at + 2] === 48 && (bytes[at + 3] ^ 48) < TEN) {
          code = bytes[at + 1] ^ 48;
          decimals += (code === MINUS ? 1 : code === PLUS ? -1 : NaN) * (bytes[at + 3] ^ 48);
          code = decimals >= 0 ? bytes[(at += 4)] ^ 48 : CAPITAL_E;
        }
        if (decimals <= precision[column]) divisor *= powers[decimals];
        else value = UNUSUAL;
      }
      if (code !== ending) {
        if (ending === NO_CODE) code = code === QUOTE ? bytes[++at] ^ 48 : NO_CODE;
        if (code === CR) code = bytes[++at] ^ 48;
        ending = separatorCode;
        if (code !== ending && (code !== LF || column < last)) value = UNUSUAL;
      }
      if (value < UNUSUAL) cells[row + column * capacity] = value && value / divisor;
      else if ((at = scanOtherCell(bytes, start, column)) < 0) return -1;
    }
    return (bytes[at] ^ 48) === LF ? at + 1 : scanPadding(bytes, at);
  };

  function scanPadding(bytes: Uint8Array, from: number) {
    let at = from;
    while ((bytes[at] ^ 48) === separatorCode) at++;
    if (separatorCode !== SPACE && lastColumn + 1 + at - from !== cellCount) return -1;
    if ((bytes[at] ^ 48) === CR) at++;
    return (bytes[at] ^ 48) === LF ? at + 1 : -1;
  }

  /** A time, a word or a number of many digits. Gives the end of the cell. */
  function scanOtherCell(bytes: Uint8Array, from: number, column: number) {
    let start = from;
    while (String.fromCharCode(bytes[start]) === ' ') start++;
    let text = '';
    let letter = '';
    for (let isQuoted = false; (letter = String.fromCharCode(bytes[start + text.length])) !== '\n'; text += letter) {
      if (letter === '"') isQuoted = !isQuoted;
      if (letter === separator && !isQuoted) break;
    }
    if ((letter === '\n' && column < lastColumn) || (separator === ' ' && !/^\S+\r?$/.test(text))) return -1;
    const reading = readCell(unquoted(text), column);
    if (!reading || reading.decimals > rows.precision[column]) return -1;
    rows.cells[column * rows.capacity + rows.count] = reading.value;
    return start + text.length;
  }
}
