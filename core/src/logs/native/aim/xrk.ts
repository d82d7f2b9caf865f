import { attempt } from 'es-toolkit';
import { Unzlib } from 'fflate';
import { UserError } from '../../../base/errors.ts';
import { MB, type InputFile } from '../../../base/files.ts';
import { giveWay } from '../../../base/giveWay.ts';
import { MOST_FILE_MB } from '../../limits.ts';
import { textAt } from '../bytes.ts';
import { CUT_SHORT, type NativeFormat } from '../reader.ts';
import { AimScanner } from './scanner.ts';

const READ_BYTES = 512 * 1024;
const STEP_BYTES = 32 * 1024;
/** Can unpack to a thousand times as much. */
const PACKED_STEP_BYTES = 16 * 1024;
/** A real log unpacks to about three times its size. */
const MOST_TIMES_PACKED = 100;
const ZLIB_MARK = 0x78;
/** Loggers leave fragments of a few bytes as a matter of course. */
const NOTABLE_WASTE_BYTES = 10_000;

const opensAsXrk = (bytes: Uint8Array) => textAt(bytes, 0, 5) === '<hCNF';

/** The stream is never told that it has ended, since loggers often leave it unfinished. */
function createUnpacker() {
  const pieces: Uint8Array[] = [];
  const stream = new Unzlib((piece) => pieces.push(piece));
  return (packed: Uint8Array) => {
    const [error] = attempt(() => stream.push(packed));
    return { isDamaged: error !== null, pieces: pieces.splice(0) };
  };
}

function* slicesOf(bytes: Uint8Array, size: number) {
  for (let at = 0; at < bytes.length; at += size) yield bytes.subarray(at, at + size);
}

/** An .xrz is an .xrk under zlib. */
async function* contentOf(file: InputFile, onDamage: () => void) {
  const unpack = (await file.readAt(0, 1))[0] === ZLIB_MARK ? createUnpacker() : undefined;
  let unpackedBytes = 0;
  for (let at = 0; at < file.sizeBytes; at += READ_BYTES) {
    for (const slice of slicesOf(await file.readAt(at, READ_BYTES), unpack ? PACKED_STEP_BYTES : STEP_BYTES)) {
      const { isDamaged, pieces } = unpack?.(slice) ?? { pieces: [slice] };
      for (const piece of pieces) {
        unpackedBytes += piece.length;
        if (unpackedBytes > Math.min(MOST_FILE_MB * MB, MOST_TIMES_PACKED * file.sizeBytes))
          throw new UserError(
            `It unpacks to over ${MOST_FILE_MB} MB or ${MOST_TIMES_PACKED} times its size, which is the limit.`,
          );
        yield* slicesOf(piece, STEP_BYTES);
      }
      if (isDamaged) return onDamage();
    }
  }
}

export const aimXrk: NativeFormat = {
  id: 'xrk',
  name: 'AiM XRK',
  knows: (head) => opensAsXrk(head[0] === ZLIB_MARK ? (createUnpacker()(head).pieces[0] ?? head) : head),
  async *read(file, notes, pacing) {
    const scanner = new AimScanner();
    let [fromMs, toMs, batchBytes, isCut] = [Infinity, -Infinity, 0, false];
    function takeBatch() {
      const runs = scanner.recording.takeRuns();
      for (const { tMs } of runs) [fromMs, toMs] = [Math.min(fromMs, tMs[0]), Math.max(toMs, tMs[tMs.length - 1])];
      batchBytes = 0;
      return runs;
    }

    for await (const piece of contentOf(file, () => (isCut = true))) {
      if (pacing) await giveWay(pacing);
      scanner.take(piece);
      if (scanner.isHopeless) throw new UserError('Too much of it is damaged.');
      if ((batchBytes += piece.length) >= READ_BYTES) yield takeBatch();
    }
    if (scanner.take(new Uint8Array(), true) || isCut) notes.remarks.push(CUT_SHORT);
    yield takeBatch();
    if (scanner.wastedBytes > NOTABLE_WASTE_BYTES)
      notes.remarks.push('Parts of the file are damaged, and were left out.');
    scanner.recording.fillIn(notes, fromMs, toMs);
  },
};
