import { ensureString } from 'ensure-string';
import { sumBy } from 'es-toolkit';
import { UserError } from './errors.ts';

/** A file that the user picked. */
export interface InputFile {
  name: string;
  sizeBytes: number;
  /** From the start, each time it is called. Pieces are cut anywhere, so their size is only a wish. */
  read(pieceBytes?: number): AsyncIterable<Uint8Array>;
  /** Fewer bytes only where the file ends. */
  readAt(at: number, length: number): Promise<Uint8Array>;
  /** A second file that belongs to it: see `withCompanions`. */
  companion?: InputFile;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  content: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

export const MB = 1_000_000;

export function refuseOversize(file: InputFile, limitMb: number) {
  if (file.sizeBytes > limitMb * MB) throw new UserError(`${file.name} is over the limit of ${limitMb} MB.`);
}

/** For small files: screens, tracks, configurations. */
export async function readText(file: InputFile, limitMb: number): Promise<string> {
  refuseOversize(file, limitMb);
  const pieces: Uint8Array[] = [];
  for await (const piece of file.read()) pieces.push(piece.slice());
  return ensureString(joinBytes(pieces));
}

export function joinBytes(pieces: readonly Uint8Array[]) {
  const whole = new Uint8Array(sumBy(pieces, ({ length }) => length));
  let at = 0;
  for (const piece of pieces) {
    whole.set(piece, at);
    at += piece.length;
  }
  return whole;
}

export const fileInMemory = (name: string, bytes: Uint8Array): InputFile => ({
  name,
  sizeBytes: bytes.length,
  async *read() {
    yield bytes;
  },
  readAt: async (at, length) => bytes.subarray(at, at + length),
});

export function textFile(name: string, mimeType: string, text: string): OutputFile {
  return { name, mimeType, content: [new TextEncoder().encode(text)] };
}
