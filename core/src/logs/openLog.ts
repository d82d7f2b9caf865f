import { Cancelled, UserError } from '../base/errors.ts';
import type { InputFile } from '../base/files.ts';
import { awaitFreshTurn, type Pacing } from '../base/giveWay.ts';
import type { SampleBlock } from '../channels/sample.ts';
import { LOG_FORMATS } from './catalogue.ts';
import { chosenLinesIn, isLineColumn, type ChosenLines } from './chosenLines.ts';
import { blankNotes, mapRows, withoutColumns, type LogFormat, type LogNotes, type ReadRows } from './format.ts';
import { nativeFormatOf, openNative } from './native/openNative.ts';
import { refuseOversizeLog } from './oversize.ts';
import { readHead, type Head } from './reading/head.ts';
import { planMending } from './reading/mending.ts';
import { findingPrecision } from './reading/precision.ts';
import { whyUnreadable } from './reading/refusal.ts';
import { TimeQuestion, type ChooseTime } from './reading/timeChoice.ts';
import { onOneClock } from './reading/timeline.ts';

/** A file of a known format that has at least one row. */
export interface Log {
  file: InputFile;
  format: Omit<LogFormat, 'open'>;
  fingerprint: string;
  /** In our own export of a session whose lines an import would not find. */
  chosenLines?: ChosenLines;
  /**
   * From the start each time, in bounded memory, with the first row at 0 ms. A channel's precision is that of its
   * digits so far, and may grow from block to block.
   */
  blocks(notes?: LogNotes): AsyncIterable<SampleBlock>;
}

/** Tells the format by content. Refuses with a UserError that names the file and the cause. */
export async function openLog(
  file: InputFile,
  pacing?: Pacing,
  onBytes?: (count: number) => void,
  chooseTime?: ChooseTime,
): Promise<Log> {
  await refuseOversizeLog(file);
  try {
    const head = await readHead(file, chooseTime);
    if (pacing) await awaitFreshTurn(pacing);
    const { format, read }: ReturnType<typeof recognise> = (await openNative(file, pacing, onBytes)) ?? recognise(head);
    const unmended = (notes = blankNotes()) => onOneClock(read(file.read(), notes), notes);
    const first = await firstBlock(unmended);
    const isLine = first.channels.map(isLineColumn);
    const withoutLines = withoutColumns((column) => isLine[column]);
    // A RaceCapture log keeps exactly its own channels, so that our export of a session imports as the same session.
    const isOtherMakers = format.id !== 'racecapture';
    const startMending = await planMending(first, unmended, isOtherMakers, format.heightFollowsSpeed);

    async function* blocks(notes?: LogNotes) {
      try {
        const mended = mapRows(mapRows(unmended(notes), startMending()), withoutLines);
        yield* mapRows(mended, findingPrecision(isOtherMakers));
      } catch (error) {
        throw naming(file, error);
      }
    }
    return { file, format, fingerprint: head.fingerprint, chosenLines: chosenLinesIn(head.text), blocks };
  } catch (error) {
    throw naming(file, error);
  }
}

/** Refuses as `openLog` does, but looks no further than the file's start. An unclear table passes. */
export async function refuseNonLog(file: InputFile, pacing?: Pacing) {
  await refuseOversizeLog(file);
  try {
    const native = await nativeFormatOf(file);
    if (native) await firstOf(native.read(file, blankNotes(), pacing));
    else recognise(await readHead(file));
  } catch (error) {
    if (!(error instanceof TimeQuestion)) throw naming(file, error);
  }
}

async function firstOf<Item>(items: AsyncIterable<Item>) {
  for await (const item of items) return item;
}

function recognise(head: Head): { format: Log['format']; read: ReadRows } {
  for (const format of LOG_FORMATS) {
    const read = format.open(head);
    if (read) return { format, read };
  }
  throw new UserError(whyUnreadable(head));
}

async function firstBlock(blocks: (notes: LogNotes) => AsyncIterable<SampleBlock>) {
  const notes = blankNotes();
  const block = await firstOf(blocks(notes));
  if (block) return block;
  const [first] = notes.firstSkipped;
  throw new UserError(
    first ? `None of its rows can be read (line ${first.line}: ${first.reason}).` : 'It has a header but no data rows.',
  );
}

function naming({ name }: InputFile, error: unknown) {
  const isAboutFile = error instanceof UserError && !(error instanceof Cancelled);
  if (isAboutFile) error.message = `${name} cannot be opened. ${error.message}`;
  return error;
}
