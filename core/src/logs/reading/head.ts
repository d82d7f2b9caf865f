import CRC32 from 'crc-32';
import { ensureString } from 'ensure-string';
import { memoize } from 'es-toolkit';
import { joinBytes, type InputFile } from '../../base/files.ts';
import { HEAD_BYTES, MOST_PREAMBLE_LINES } from '../limits.ts';
import { separatorOf, splitCells } from './cells.ts';
import type { ChooseTime } from './timeChoice.ts';

export const LF = 10;
export const CR = 13;
/** Not zero, with which a card fills what it failed to write. */
const CONTROL_CODES = /[\x01-\x08\x0e-\x19]/g;

/** The start of a file, from which its format and its columns are told. */
export interface Head {
  name: string;
  text: string;
  isBinary: boolean;
  /** The whole file with a byte for each digit, as its readers need it. */
  narrowed(pieces: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array>;
  chooseTime?: ChooseTime;
  /** Whole lines only. */
  lines: string[];
  endsLinesWithCr: boolean;
  /** The same for the same content, under any name. */
  fingerprint: string;
  /** The first lines as a spreadsheet would show them, with more of them for a header that is known to be this long. */
  sheet(headerLines?: number): { separator: string; rows: string[][] };
}

export async function readHead(file: InputFile, chooseTime?: ChooseTime): Promise<Head> {
  const buffer = new Uint8Array(HEAD_BYTES);
  let length = 0;
  for await (const piece of file.read()) {
    const part = piece.subarray(0, HEAD_BYTES - length);
    buffer.set(part, length);
    length += part.length;
    if (length === HEAD_BYTES) break;
  }
  const bytes = buffer.subarray(0, length);
  // Cut at a line end, since half a letter would make UTF-8 pass for another encoding.
  const isCut = length < file.sizeBytes;
  const whole = bytes.subarray(0, (isCut && Math.max(bytes.lastIndexOf(LF), bytes.lastIndexOf(CR)) + 1) || length);
  const text = ensureString(whole);
  const isWide = 2 * text.length <= whole.length && whole.includes(0);
  const isBinary = (text.match(CONTROL_CODES) ?? []).length > text.length / 50;
  const endsLinesWithCr = !text.includes('\n');
  const lines = text.split(endsLinesWithCr ? '\r' : '\n').map((line) => line.replace(/\r/g, ''));
  if (isCut) lines.pop();

  const sheet = memoize((headerLines: number = 0) => {
    const separator = separatorOf(lines.slice(headerLines));
    const shown = isBinary ? [] : lines.slice(0, headerLines + MOST_PREAMBLE_LINES);
    return { separator, rows: shown.map((line) => splitCells(line, separator)) };
  });
  return {
    name: file.name,
    text,
    isBinary,
    narrowed: (pieces) => (isWide ? inUtf8(pieces) : pieces),
    chooseTime,
    lines,
    endsLinesWithCr,
    fingerprint: `${file.sizeBytes}-${CRC32.buf(bytes) >>> 0}`,
    sheet,
  };
}

/** Each piece is decoded as a file of its own: whole letters, behind the two bytes that mark the encoding. */
async function* inUtf8(pieces: AsyncIterable<Uint8Array>) {
  let carried = new Uint8Array(0);
  for await (const piece of pieces) {
    const bytes = joinBytes([carried, piece]);
    const end = bytes.length - (bytes.length % 2);
    yield new TextEncoder().encode(ensureString(bytes.subarray(0, end)));
    carried = joinBytes([bytes.subarray(0, Math.min(2, end)), bytes.subarray(end)]);
  }
}
