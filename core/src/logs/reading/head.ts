import CRC32 from 'crc-32';
import { once } from 'es-toolkit';
import type { InputFile } from '../../base/files.ts';
import { HEAD_BYTES, MOST_PREAMBLE_LINES } from '../limits.ts';
import { separatorOf, splitCells } from './cells.ts';

/** The start of a file, from which its format and its columns are told. */
export interface Head {
  text: string;
  /** Whole lines only. */
  lines: string[];
  endsLinesWithCr: boolean;
  /** The same for the same content, under any name. */
  fingerprint: string;
  /** The first lines as a spreadsheet would show them. */
  sheet(): { separator: string; rows: string[][] };
}

export async function readHead(file: InputFile): Promise<Head> {
  const buffer = new Uint8Array(HEAD_BYTES);
  let length = 0;
  for await (const piece of file.read()) {
    const part = piece.subarray(0, HEAD_BYTES - length);
    buffer.set(part, length);
    length += part.length;
    if (length === HEAD_BYTES) break;
  }
  const bytes = buffer.subarray(0, length);
  const text = new TextDecoder().decode(bytes);
  const endsLinesWithCr = !text.includes('\n');
  const lines = text.split(endsLinesWithCr ? '\r' : '\n').map((line) => line.replace(/\r/g, ''));
  if (length < file.sizeBytes) lines.pop();

  const sheet = once(() => {
    const separator = separatorOf(lines);
    return { separator, rows: lines.slice(0, MOST_PREAMBLE_LINES).map((line) => splitCells(line, separator)) };
  });
  return { text, lines, endsLinesWithCr, fingerprint: `${file.sizeBytes}-${CRC32.buf(bytes) >>> 0}`, sheet };
}
