import { MOST_LINE_BYTES } from '../limits.ts';
import { parseNumber } from './cells.ts';
import type { Head } from './head.ts';

/** Why no format knows this file. */
export function whyUnreadable({ text, isBinary, sheet }: Head): string {
  if (!text.trim()) return 'It is empty.';
  if (isBinary || text.split('\0').length > text.length / 20) {
    return 'It is a binary file, and not a log in a known format. Export it as CSV, VBO or GPX from the software that made it.';
  }
  if (text.split(/[\r\n]/).some((line) => line.length > MOST_LINE_BYTES)) {
    return `It has a line over the limit of ${MOST_LINE_BYTES} bytes.`;
  }
  const rows = sheet().rows.filter((cells) => cells.filter(Boolean).length > 1);
  const isData = (cells: string[]) =>
    2 * cells.filter((cell) => parseNumber(cell)).length >= cells.filter(Boolean).length;
  const isHeaderless = rows.length > 0 && isData(rows[0]) && 2 * rows.filter(isData).length >= rows.length;
  return isHeaderless
    ? 'It has no header line, so its channels cannot be named.'
    : 'It is not a log in a known format.';
}
