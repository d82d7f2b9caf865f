import { identity, once } from 'es-toolkit';
import { textCell } from '../../base/spreadsheetText.ts';
import type { Channel } from '../../channels/channel.ts';
import { indexOfMeaning } from '../../channels/meanings.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import type { Lap } from '../../timing/laps/lap.ts';
import { linesInWords } from '../chosenLines.ts';
import { columnNamed } from '../reading/sheet.ts';
import { TextBytes, utf8 } from './textBytes.ts';
import type { ExportFormat, ExportSource } from './writer.ts';

const LINE_END = 10;
const COMMA = 44;

/** A column that the session does not hold, worked out from each row's time. Times come in order. */
interface Added {
  channel: Channel;
  valueAt(tMs: number): number;
}

const added = (name: string, units: string, precision: number, valueAt: Added['valueAt']): Added => ({
  channel: { name, units, precision, min: 0, max: 0, rateHz: 1 },
  valueAt,
});

function lapColumns(laps: readonly Lap[]): Added[] {
  /** Each column goes through the times by itself, so each keeps its own count. */
  function byLapsFinished(valueOf: (count: number, tMs: number) => number) {
    let count = 0;
    return (tMs: number) => {
      while (count < laps.length && laps[count].endMs <= tMs) count++;
      return valueOf(count, tMs);
    };
  }
  const lapMinutes = (count: number) => (laps[count - 1]?.timeMs ?? 0) / 60_000;
  const elapsedMinutes = (count: number, tMs: number) =>
    Math.max(0, tMs - (laps[count - 1]?.endMs ?? laps[0].startMs)) / 60_000;
  return [
    added('LapCount', '', 0, byLapsFinished(identity)),
    added('LapTime', 'Min', 5, byLapsFinished(lapMinutes)),
    added('ElapsedTime', 'Min', 5, byLapsFinished(elapsedMinutes)),
  ];
}

/** Other makers keep the date and the laps outside their rows. They go into the columns that the logger would write. */
function dateAndLaps({ channels, laps, zeroUtcMs }: ExportSource): Added[] {
  if (indexOfMeaning(channels, 'interval') >= 0) return [];
  const columns = [
    added('Utc', 'ms', 0, (tMs) => (zeroUtcMs === null ? 0 : zeroUtcMs + tMs)),
    ...(laps.length > 0 ? lapColumns(laps) : []),
  ];
  return columns.filter(({ channel }) => !isTaken(channels, channel.name));
}

/** A line that came from the drive itself is found again in the whole of it. */
const linesToCarry = ({ timedTrack, isWhole }: ExportSource) =>
  isWhole && (timedTrack?.source === 'file' || timedTrack?.source === 'learned') ? [] : linesInWords(timedTrack);

const addedTo = (source: ExportSource) => [
  ...dateAndLaps(source),
  ...linesToCarry(source).map((name) => added(name, '', 0, () => NaN)),
];

const isTaken = (channels: readonly Channel[], wanted: string) =>
  channels.some(({ name }) => name.toLowerCase() === wanted.toLowerCase());

/** Each column is one of the block's own, by its index, or an added one. */
function rowsOf({ channels, tMs, columns: own }: SampleBlock, columns: readonly (number | Added)[], out: TextBytes) {
  const values = columns.map((column) => (typeof column === 'number' ? own[column] : tMs.map(column.valueAt)));
  const decimals = columns.map((column) => (typeof column === 'number' ? channels[column] : column.channel).precision);
  for (let row = 0; row < tMs.length; row++) {
    for (let index = 0; index < values.length; index++) {
      out.number(values[index][row], decimals[index]);
      out.letter(index === values.length - 1 ? LINE_END : COMMA);
    }
  }
  return out.take();
}

async function* rowsIn(
  { blocks }: ExportSource,
  columns: readonly (number | Added)[],
  onFirst: (block: SampleBlock) => void,
) {
  const [out, begin] = [new TextBytes(), once(onFirst)];
  for await (const block of blocks) {
    begin(block);
    yield rowsOf(block, columns, out);
  }
}

function headerOf(
  { channels }: ExportSource,
  columns: readonly (number | Added)[],
  cellOf: (channel: Channel) => string,
) {
  return utf8(`${columns.map((column) => cellOf(typeof column === 'number' ? channels[column] : column.channel))}\n`);
}

export const raceCaptureWriter: ExportFormat = {
  ending: '.log',
  mimeType: 'text/plain',
  write(source) {
    // Interval keeps its first value and then follows the session clock, so it runs on across restarts and joins.
    const ownInterval = indexOfMeaning(source.channels, 'interval');
    let leadMs = 0;
    const interval = added('Interval', 'ms', 0, (tMs) => tMs + leadMs);
    if (source.channels[ownInterval]?.units === 'ms') interval.channel = source.channels[ownInterval];
    const columns = [
      interval,
      ...[...source.channels.keys()].filter((index) => index !== ownInterval),
      ...addedTo(source),
    ];

    const cellOf = ({ name, units, min, max, rateHz }: Channel) =>
      [textCell(name), textCell(units), min, max, rateHz].join('|');
    return {
      opening: () => headerOf(source, columns, cellOf),
      rows: rowsIn(
        source,
        columns,
        (first) => (leadMs = Math.round(first.columns[ownInterval]?.[0] || 0) - first.tMs[0]),
      ),
    };
  },
};

export const csvWriter: ExportFormat = {
  ending: '.csv',
  mimeType: 'text/csv',
  write(source) {
    let startMs = 0;
    const timeName = ['Time', 'Timestamp', 'Elapsed'].find((name) => !isTaken(source.channels, name)) ?? 'Time';
    const time = added(timeName, 's', 3, (tMs) => (tMs - startMs) / 1000);
    const columns = [time, ...source.channels.keys(), ...addedTo(source)];

    const cellOf = ({ name, units }: Channel) =>
      textCell(units || columnNamed(name).name !== name ? `${name} (${units})` : name);
    return {
      opening: () => headerOf(source, columns, cellOf),
      rows: rowsIn(source, columns, (first) => (startMs = first.tMs[0])),
    };
  },
};
