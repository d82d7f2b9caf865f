import { sumBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { MB, type OutputFile } from '../base/files.ts';
import { giveWay, type Pacing } from '../base/giveWay.ts';
import { columnFor } from '../channels/blocks.ts';
import type { Channel } from '../channels/channel.ts';
import { flippedChannel, withFlips } from '../channels/corrections.ts';
import type { SampleBlock, Span } from '../channels/sample.ts';
import { dateOf, isUndated } from '../sessions/dating.ts';
import { partsOf } from '../sessions/packing/packedBlock.ts';
import type { SampleReader, Session } from '../sessions/session.ts';
import type { Lap } from '../timing/laps/lap.ts';
import { MOST_FILE_MB } from './limits.ts';
import { gpxWriter } from './writers/gpx.ts';
import { lapTableWriter } from './writers/lapTable.ts';
import { motecFiles } from './writers/motec/ld.ts';
import { inParts, partName } from './writers/parts.ts';
import { csvWriter, raceCaptureWriter } from './writers/tables.ts';
import { vboWriter } from './writers/vbo.ts';
import type { ExportSource } from './writers/writer.ts';

export const EXPORT_FORMATS = {
  racecapture: raceCaptureWriter,
  csv: csvWriter,
  vbo: vboWriter,
  gpx: gpxWriter,
  ld: { ending: '.ld', mimeType: 'application/octet-stream', write: undefined },
  laps: lapTableWriter,
};

export type ExportKind = keyof typeof EXPORT_FORMATS;

export interface Exportable extends Pick<ExportSource, 'title' | 'laps' | 'timedTrack'> {
  reader: SampleReader;
  /** Of the user's own car, if it was driven. */
  carName?: string;
  session: Pick<Session, 'id' | 'startMs' | 'endMs' | 'startedUtcMs'> & Partial<Session>;
}

interface ExportChoice {
  kind: ExportKind;
  /** Without, the whole session. */
  lapNumbers?: readonly number[];
  /** In one file. */
  mostBytes?: number;
}

/** Kept on each side of a chosen lap, so that its crossings of the line are in the file. */
const LAP_MARGIN_MS = 3000;
const WRITTEN_IN_A_STEP = { cells: 8000, rows: 250 };

/**
 * One file, or several where one would be too large to import. Samples are read only as each file's content is, so a
 * session of any length fits in memory.
 */
export async function* exportSession(
  exportable: Exportable,
  { kind, lapNumbers, mostBytes = MOST_FILE_MB * MB }: ExportChoice,
  job: Pacing,
): AsyncIterable<OutputFile & { isCompanion?: true }> {
  const { reader, session, title, timedTrack } = exportable;
  const { ending, mimeType, write } = EXPORT_FORMATS[kind];
  const laps = exportable.laps.filter(({ number }) => lapNumbers?.includes(number) ?? true);
  const spans = lapNumbers ? spansOf(laps) : [{ fromMs: session.startMs, toMs: session.endMs }];
  const channels = (await reader.channels(session.id)).map(withSignAsSent);
  const name = exportName(exportable, ending, lapNumbers);
  const zeroUtcMs = isUndated(session) ? null : session.startedUtcMs - session.startMs;
  const source = { title, channels, laps, timedTrack, zeroUtcMs, pacing: job };
  let count = 0;
  if (write) {
    const text = write({ ...source, blocks: blocksWithin(exportable, spans, channels, job), isWhole: !lapNumbers });
    for await (const content of inParts(text, mostBytes)) yield { name: partName(name, ++count), mimeType, content };
    return;
  }
  const read = (span: Required<Span>, some: Channel[], stage: Pacing) => blocksWithin(exportable, [span], some, stage);
  const carName = exportable.carName ?? session.theirCar ?? '';
  for await (const { ld, ldx } of motecFiles({ ...source, carName, spans, read }, mostBytes)) {
    yield { name: partName(name, ++count), mimeType, content: ld };
    yield { name: `${partName(name, count)}x`, mimeType, content: ldx, isCompanion: true };
  }
}

export function exportName(
  { title, session }: Pick<Exportable, 'title' | 'session'>,
  ending: string,
  lapNumbers?: readonly number[],
) {
  const utcMs = dateOf(session);
  const date = utcMs === null ? 'undated' : DateTime.fromMillis(utcMs, { locale: 'en' }).toFormat('yyyy-MM-dd HHmm');
  const safeTitle = title
    .replace(/[\0-\x1f/\\:*?"<>|·. ]+/g, ' ')
    .slice(0, 80)
    .trim();
  return `${safeTitle} ${date}${lapNumbers?.length === 1 ? ` lap ${lapNumbers[0]}` : ''}${ending}`.trim();
}

/** A file that is imported again gets the car's corrections again, so a sign flipped here would be flipped twice. */
const withSignAsSent = (channel: Channel) => (channel.isFlipped ? flippedChannel(channel) : channel);

export function spansOf(laps: readonly Lap[]) {
  const spans: Required<Span>[] = [];
  for (const { startMs, endMs } of laps) {
    const [last, fromMs, toMs] = [spans.at(-1), Math.floor(startMs - LAP_MARGIN_MS), Math.ceil(endMs + LAP_MARGIN_MS)];
    if (last && fromMs <= last.toMs) last.toMs = toMs;
    else spans.push({ fromMs, toMs });
  }
  return spans;
}

async function* blocksWithin(
  { reader, session }: Exportable,
  spans: Required<Span>[],
  channels: Channel[],
  job: Pacing,
) {
  function withEveryChannel(block: SampleBlock): SampleBlock {
    const absent = new Float64Array(block.tMs.length).fill(NaN);
    const unflipped = withFlips(block);
    return { channels, tMs: block.tMs, columns: channels.map((channel) => columnFor(unflipped, channel) ?? absent) };
  }

  const totalMs = sumBy(spans, ({ fromMs, toMs }) => toMs - fromMs) || 1;
  let doneMs = 0;
  for (const span of spans) {
    for await (const block of reader.blocks(session.id, span)) {
      for (const part of partsOf(withEveryChannel(block), WRITTEN_IN_A_STEP)) {
        await giveWay(job, (doneMs + part.tMs[0] - span.fromMs) / totalMs);
        yield part;
      }
    }
    doneMs += span.toMs - span.fromMs;
  }
}
