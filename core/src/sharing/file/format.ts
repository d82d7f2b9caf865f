import { encode } from '@msgpack/msgpack';
import type { FileKind } from '../../backup/parts.ts';
import type { InputFile } from '../../base/files.ts';

/** A permanent format, described in docs/reference/sharing.md. */
export const SESSION_FILE: FileKind = { mark: 'Race Telemetry Dashboard session', version: 1, noun: 'session file' };
export const SESSION_FILE_ENDING = '.rtdsession';
export const SESSION_FILE_TYPE = 'application/octet-stream';

/** By how it begins, or else by its name, so that one whose first bytes are damaged is not taken for a log. */
export async function isSessionFile(file: InputFile) {
  if (file.name.toLowerCase().endsWith(SESSION_FILE_ENDING)) return true;
  const opening = encode([SESSION_FILE.mark, 0]).subarray(0, -1);
  let matched = 0;
  for await (const piece of file.read(opening.length)) {
    for (const byte of piece) {
      if (byte !== opening[matched]) return false;
      if (++matched === opening.length) return true;
    }
  }
  return false;
}
