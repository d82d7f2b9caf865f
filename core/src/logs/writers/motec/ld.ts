import { sumBy, uniq } from 'es-toolkit';
import { UserError } from '../../../base/errors.ts';
import { MB } from '../../../base/files.ts';
import { stageOf, type Pacing } from '../../../base/giveWay.ts';
import type { Channel } from '../../../channels/channel.ts';
import type { SampleBlock, Span } from '../../../channels/sample.ts';
import { linesInWords } from '../../chosenLines.ts';
import { utf8 } from '../textBytes.ts';
import type { ExportSource } from '../writer.ts';
import { headerBytesFor, ldHeader, ldxText } from './header.ts';
import { countIn, planLd, type LdColumn } from './plan.ts';
import { createResampler } from './resample.ts';

interface LdSource extends Omit<ExportSource, 'blocks' | 'isWhole'> {
  carName: string;
  spans: Required<Span>[];
  /** The format has each channel's samples together, so a long session is read several times. */
  read(span: Required<Span>, channels: Channel[], job: Pacing): AsyncIterable<SampleBlock>;
}

const MOST_HELD_BYTES = 24 * MB;
const PIECE_BYTES = 256 * 1024;
const PLANNING_SHARE = 0.4;

type Counted = LdColumn & { count: number };

const bytesIn = (columns: Counted[]) => sumBy(columns, ({ count, size }) => count * size);

function inGroups(columns: Counted[]) {
  const groups: Counted[][] = [[]];
  for (const column of columns) {
    if (bytesIn(groups.at(-1)!) > MOST_HELD_BYTES) groups.push([]);
    groups.at(-1)!.push(column);
  }
  return groups;
}

/** The nth of several equal stages. */
const nthOf = (job: Pacing, index: number, { length }: unknown[]) => stageOf(job, index / length, (index + 1) / length);

async function* samplesOf({ read }: LdSource, span: Required<Span>, columns: Counted[], job: Pacing) {
  const groups = inGroups(columns);
  for (const [index, group] of groups.entries()) {
    const resamplers = group.map((column) => createResampler(column, span));
    const channels = group.map(({ channel }) => channel);
    for await (const block of read(span, channels, nthOf(job, index, groups))) {
      resamplers.forEach(({ add }, column) => add(block.tMs, block.columns[column]));
    }
    for (const { finish } of resamplers) {
      const bytes = finish();
      for (let at = 0; at < bytes.length; at += PIECE_BYTES) yield bytes.subarray(at, at + PIECE_BYTES);
    }
  }
}

/** An .ld and its .ldx for each unbroken stretch. Read each before asking for the next. */
export async function* motecFiles(source: LdSource, mostBytes: number) {
  const { title, channels, zeroUtcMs, timedTrack, pacing } = source;
  const planning = stageOf(pacing, 0, PLANNING_SHARE);
  const blocks = source.spans.map((span, index, all) => source.read(span, [...channels], nthOf(planning, index, all)));
  const parts = await planLd(channels, blocks, mostBytes - headerBytesFor(channels.length));
  if (parts.length === 0) throw new UserError('There are no samples to export.');

  for (const [index, { span, columns: planned }] of parts.entries()) {
    const columns = planned.map((column) => ({ ...column, count: countIn(column, span) }));
    const isInside = (atMs: number) => atMs >= span.fromMs && atMs <= span.toMs;
    const laps = source.laps.filter(({ startMs, endMs }) => isInside(startMs) || isInside(endMs));
    const drivers = uniq(laps.map(({ driver }) => driver));
    const details = {
      startedUtcMs: zeroUtcMs === null ? null : zeroUtcMs + span.fromMs,
      driver: (drivers.length === 1 && drivers[0]) || '',
      vehicle: source.carName,
      venue: timedTrack?.track.name ?? '',
      event: title,
      comment: linesInWords(timedTrack).join('; '),
    };
    async function* ld() {
      yield ldHeader(details, columns);
      yield* samplesOf(source, span, columns, nthOf(stageOf(pacing, PLANNING_SHARE, 1), index, parts));
    }
    const crossingsMs = laps.flatMap(({ startMs, endMs, didNotFinish }) => (didNotFinish ? startMs : [startMs, endMs]));
    const beaconsMs = uniq(crossingsMs.filter(isInside).map((atMs) => Math.round(atMs - span.fromMs)));
    yield { ld: ld(), ldx: [utf8(ldxText(beaconsMs))] };
  }
}
