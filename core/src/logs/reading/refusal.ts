import { MOST_LINE_BYTES } from '../limits.ts';
import type { Head } from './head.ts';
import { looksLikeData } from './sheet.ts';

export const isUtf16 = (text: string) => /^\ufffd{2}(.\0|\0.){4}/.test(text);

/** Why no format knows this file. */
export function whyUnreadable({ text, sheet }: Head): string {
  if (!text.trim()) return 'It is empty.';
  if (isUtf16(text)) return 'It is UTF-16 text. Save it as CSV in UTF-8.';
  if ((text.match(/[\0-\x08\ufffd]/g) ?? []).length > text.length / 20) {
    return 'It is a binary file, not a text log. Export it as CSV, VBO or GPX from the software that made it.';
  }
  if (text.split(/[\r\n]/).some((line) => line.length > MOST_LINE_BYTES)) {
    return `It has a line over the limit of ${MOST_LINE_BYTES} bytes.`;
  }
  const rows = sheet().rows.filter((cells) => cells.filter(Boolean).length > 1);
  const firstData = rows.findIndex(looksLikeData);
  if (firstData < 0 || 2 * rows.filter(looksLikeData).length < rows.length) return 'It is not a log in a known format.';
  return firstData === 0
    ? 'It has no header line, so its channels cannot be named.'
    : 'It has no time column. Name one Time, Timestamp or Interval.';
}
