/** In this order, since a file that uses one of the first may have commas in its numbers. */
const SEPARATORS = ['\t', ';', ',', '|', ' '];
const LINES_JUDGED = 20;
export const MOST_DECIMALS = 15;

export type DecimalMark = '.' | ',';

/** Judged by the last lines, which are past any preamble. */
export function separatorOf(lines: readonly string[]): string {
  const judged = lines
    .filter((line) => line.trim() && !line.startsWith('#'))
    .slice(-LINES_JUDGED)
    .map((line) => line.replace(/"[^"]*"/g, ''));
  return SEPARATORS.find((mark) => 2 * judged.filter((line) => line.includes(mark)).length >= judged.length) ?? ',';
}

/**
 * Quotes may open anywhere in a cell, as they do in a RaceCapture header. A run of spaces is one separator. A
 * spreadsheet that took the whole row for one cell saves it in quotes, which are taken off.
 */
export function splitCells(line: string, separator: string, isUnwrapped = false): string[] {
  if (separator === ' ') return line.trim().split(/\s+/).map(unquoted);
  if (!line.includes('"')) return line.split(separator).map((cell) => cell.trim());
  const cells: string[] = [];
  for (let at = 0, start = 0, isQuoted = false; at <= line.length; at++) {
    if (line[at] === '"') isQuoted = !isQuoted;
    if (at < line.length && (isQuoted || line[at] !== separator)) continue;
    cells.push(unquoted(line.slice(start, at)));
    start = at + 1;
  }
  return cells.length === 1 && !isUnwrapped ? splitCells(cells[0], separator, true) : cells;
}

export function unquoted(cell: string): string {
  const text = cell.trim();
  if (text.length < 2 || !text.startsWith('"') || !text.endsWith('"')) return text;
  const inner = text.slice(1, -1);
  return inner.replace(/""/g, '').includes('"') ? text : inner.replace(/""/g, '"').trim();
}

const PLAIN_NUMBER = /^-?\d{1,20}(\.\d+)?$/;
const NUMBERS = {
  '.': /^([+\-−]?)(\d*|[1-9]\d{0,2}(?:[,'\s]\d{3})+(?!.*e))(?:\.(\d*))?(?:e([+-]?\d{1,3}))?$/i,
  ',': /^([+\-−]?)(\d*|[1-9]\d{0,2}(?:[.'\s]\d{3})+(?!.*e))(?:,(\d*))?(?:e([+-]?\d{1,3}))?$/i,
};

export interface Reading {
  value: number;
  decimals: number;
}

export const EMPTY: Reading = { value: NaN, decimals: 0 };

/** Thousands may be grouped. The other decimal mark is taken where the cell can mean nothing else. */
export function parseNumber(cell: string, mark: DecimalMark = '.'): Reading | undefined {
  if (mark === '.' && PLAIN_NUMBER.test(cell)) {
    const point = cell.indexOf('.');
    return { value: Number(cell) + 0, decimals: point < 0 ? 0 : Math.min(cell.length - point - 1, MOST_DECIMALS) };
  }
  const [, sign, whole, fraction = '', exponent = '0'] =
    NUMBERS[mark].exec(cell) ?? NUMBERS[mark === '.' ? ',' : '.'].exec(cell) ?? [];
  if (!whole && !fraction) return undefined;
  const size = Number(`0${whole.replace(/\D/g, '')}.${fraction}e${exponent}`);
  if (size === Infinity) return undefined;
  const decimals = Math.max(0, Math.min(fraction.length - Number(exponent), MOST_DECIMALS));
  return { value: sign && sign !== '+' ? 0 - size : size, decimals };
}

/** Whether the cell is a number where this is the decimal mark. */
export const suitsMark = (cell: string, mark: DecimalMark) => NUMBERS[mark].test(cell);

/** For a message: short, and on one line. */
export const excerpt = (cell: string) => JSON.stringify(cell.length > 24 ? `${cell.slice(0, 24)}…` : cell);
