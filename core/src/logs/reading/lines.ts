import { MOST_LINE_BYTES } from '../limits.ts';
import { CR, LF, type Head } from './head.ts';

export interface Lines {
  /** Ends in a line feed. */
  bytes: Uint8Array;
  /** The file's last line, which had no line end of its own. */
  isUnfinished?: boolean;
}

/** Cuts the pieces again at line ends. Of an endless line, only enough is held to show that it is too long. */
export async function* wholeLines(pieces: AsyncIterable<Uint8Array>, head: Head): AsyncIterable<Lines> {
  let rest: Uint8Array = new Uint8Array(0);
  for await (const given of head.narrowed(pieces)) {
    const piece = head.endsLinesWithCr ? given.map((byte) => (byte === CR ? LF : byte)) : given;
    const [firstEnd, lastEnd] = [piece.indexOf(LF) + 1, piece.lastIndexOf(LF) + 1];
    if (firstEnd === 0) {
      if (rest.length <= MOST_LINE_BYTES) rest = joined(rest, piece);
      continue;
    }
    yield { bytes: joined(rest, piece.subarray(0, firstEnd)) };
    yield { bytes: new Uint8Array(piece.buffer, piece.byteOffset + firstEnd, lastEnd - firstEnd) };
    rest = piece.subarray(lastEnd);
  }
  if (rest.length > 0) yield { bytes: joined(rest, Uint8Array.of(LF)), isUnfinished: true };
}

function joined(first: Uint8Array, second: Uint8Array) {
  const both = new Uint8Array(first.length + second.length);
  both.set(first);
  both.set(second, first.length);
  return both;
}
