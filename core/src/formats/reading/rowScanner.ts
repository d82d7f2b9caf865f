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
  const separatorByte = separator.charCodeAt(0);

  return function scanRow(bytes: Uint8Array, from: number): number {
    // A phone's interpreter reads a local far faster than anything outside the function.
    const LF = 10;
    const CR = 13;
    const SPACE = 32;
    const QUOTE = 34;
    const PLUS = 43;
    const MINUS = 45;
    const ZERO = 48;
    const NINE = 57;
    const CAPITAL_E = 69;
    const EXACT_DIGITS = 15;
    const between = separatorByte;
    const empty = between === SPACE ? -1 : between;
    const point = decimalMark === '.' ? 46 : 44;
    const last = cellCount - 1;
    const powers = POWERS_OF_TEN;
    const { cells, capacity, precision, count: row } = rows;

    let at = from;
    for (let column = 0; column <= last; column++, at++) {
      let byte = bytes[at];
      if (byte === empty) continue;

      const start = at;
      let isNegative = false;
      let isQuoted = false;
      if (byte < ZERO) {
        while (byte === SPACE || byte === CR) byte = bytes[++at];
        if (byte === LF) return column === last && between === empty ? at + 1 : -1;
        if ((isQuoted = byte === QUOTE)) byte = bytes[++at];
        if ((isNegative = byte === MINUS) || byte === PLUS) byte = bytes[++at];
      }

      let first = at;
      let value = 0;
      let decimals = 0;
      for (; byte >= ZERO && byte <= NINE; byte = bytes[++at]) value = value * 10 + (byte - ZERO);
      if (byte === point) {
        const fraction = ++at;
        for (byte = bytes[at]; byte >= ZERO && byte <= NINE; byte = bytes[++at]) value = value * 10 + (byte - ZERO);
        decimals = at - fraction;
        first++;
      }
      let isPlain = at > first && at - first <= EXACT_DIGITS;

      if (byte !== between || isQuoted || column === last) {
        if (byte === CAPITAL_E && bytes[at + 2] === ZERO && bytes[at + 3] >= ZERO && bytes[at + 3] <= NINE) {
          const sign = bytes[at + 1] === MINUS ? 1 : bytes[at + 1] === PLUS ? -1 : 0;
          decimals += sign * (bytes[at + 3] - ZERO);
          isPlain &&= sign !== 0 && decimals >= 0;
          byte = bytes[(at += 4)];
        }
        if (isQuoted && byte === QUOTE) byte = bytes[++at];
        else if (isQuoted) isPlain = false;
        if (column === last) while (byte === SPACE || byte === CR) byte = bytes[++at];
        isPlain &&= byte === (column === last ? LF : between);
      }

      if (isPlain) {
        if (!(decimals <= precision[column])) return -1;
        cells[column * capacity + row] = (isNegative ? 0 - value : value) / powers[decimals];
      } else if ((at = scanOtherCell(bytes, start, column)) < 0) {
        return -1;
      }
    }
    return bytes[at - 1] === LF ? at : -1;
  };

  /** A time, a word or a number of many digits. Gives the end of the cell. */
  function scanOtherCell(bytes: Uint8Array, start: number, column: number) {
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
