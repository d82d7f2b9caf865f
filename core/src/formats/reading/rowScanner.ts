import { POWERS_OF_TEN } from '../../recording/store/seriesCodec.ts';
import { unquoted, type DecimalMark, type Reading } from './cells.ts';
import type { RowBuffer } from './rowBuffer.ts';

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
  const [separatorCode, pointCode] = [separator.charCodeAt(0) ^ 48, decimalMark.charCodeAt(0) ^ 48];

  // Written for a phone's interpreter, where each step costs and only locals are quick to reach. Every byte is taken
  // XOR 48, which makes a digit its own value and anything else 10 or more.
  return function scanRow(bytes: Uint8Array, from: number): number {
    const TEN = 10;
    const LF = 10 ^ 48;
    const CR = 13 ^ 48;
    const SPACE = 32 ^ 48;
    const QUOTE = 34 ^ 48;
    const PLUS = 43 ^ 48;
    const MINUS = 45 ^ 48;
    const CAPITAL_E = 69 ^ 48;
    const EXACT_BELOW = 9e15;
    const between = separatorCode;
    const empty = between === SPACE ? -1 : between;
    const point = pointCode;
    const last = cellCount - 1;
    const powers = POWERS_OF_TEN;
    const { cells, capacity, precision, count: row } = rows;

    let at = from - 1;
    for (let column = 0; column <= last; column++) {
      let code = bytes[++at] ^ 48;
      if (code === empty) continue;

      const start = at;
      let sign = 1;
      let ending = between;
      if (code >= TEN) {
        if (code === QUOTE) {
          ending = QUOTE;
          code = bytes[++at] ^ 48;
        }
        if (code === MINUS) sign = -1;
        if (code === MINUS || code === PLUS) code = bytes[++at] ^ 48;
      }

      if (code < TEN) {
        let value = code;
        let decimals = 0;
        while (TEN > (code = bytes[++at] ^ 48)) value = code + value * 10;
        if (code === point) for (; TEN > (code = bytes[++at] ^ 48); decimals++) value = code + value * 10;

        if (code !== between) {
          if (code === CAPITAL_E && bytes[at + 2] === 48 && (bytes[at + 3] ^ 48) < TEN) {
            const direction = bytes[at + 1] ^ 48;
            decimals += (direction === MINUS ? 1 : direction === PLUS ? -1 : NaN) * (bytes[at + 3] ^ 48);
            if (decimals >= 0) code = bytes[(at += 4)] ^ 48;
          }
          if (code === QUOTE && ending === QUOTE) {
            ending = between;
            code = bytes[++at] ^ 48;
          }
          if (column === last && ending === between) {
            while (code === SPACE || code === CR) code = bytes[++at] ^ 48;
            ending = LF;
          }
        }
        if (code === ending && value < EXACT_BELOW && decimals <= precision[column]) {
          cells[row + column * capacity] = value && (sign * value) / powers[decimals];
          continue;
        }
      } else if (code === LF && at === start) {
        return column === last && between === empty ? at + 1 : -1;
      }
      if ((at = scanOtherCell(bytes, start, column)) < 0) return -1;
    }
    return (bytes[at] ^ 48) === LF ? at + 1 : -1;
  };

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
    if ((letter === '\n') !== (column === cellCount - 1)) return -1;
    const reading = readCell(unquoted(text), column);
    if (!reading || !(reading.decimals <= rows.precision[column])) return -1;
    rows.cells[column * rows.capacity + rows.count] = reading.value;
    return start + text.length;
  }
}
