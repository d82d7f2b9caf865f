import { unguarded } from '../../base/spreadsheetText.ts';
import { withUniqueNames, type Channel } from '../../channels/channel.ts';
import type { SampleBlock } from '../../channels/sample.ts';
import type { Rows } from '../format.ts';
import { LONGEST_NAME, refuseTooManyChannels } from '../limits.ts';
import type { Reading } from './cells.ts';

const CELLS_PER_BLOCK = 200_000;
const MOST_ROWS_PER_BLOCK = 8000;

/** What a header says of one column. */
export type Column = Pick<Channel, 'name'> & Partial<Channel>;

let spareCells: ArrayBufferLike | undefined;

/** Lets a later block be read into this one's memory, which spares a long import most of its garbage. */
export function discardBlock({ columns }: SampleBlock) {
  spareCells = columns.find(({ buffer }) => buffer.byteLength === 8 * CELLS_PER_BLOCK)?.buffer;
}

/** Gathers rows into blocks, and finds each channel's precision from the digits that it is given. */
export class RowBuffer {
  /** Column after column, `capacity` apart. The row being read is at `count`. */
  cells!: Float64Array;
  count = 0;
  readonly capacity: number;
  readonly precision: number[];
  private channels: readonly Channel[];
  private tMs!: Float64Array;
  private lineNumbers!: Uint32Array;
  private full: Rows[] = [];

  constructor(columns: readonly Column[]) {
    refuseTooManyChannels(columns.length);
    this.channels = withUniqueNames(columns.map(channelOf));
    this.precision = this.channels.map(({ precision }) => precision);
    this.capacity = Math.min(Math.floor(CELLS_PER_BLOCK / columns.length), MOST_ROWS_PER_BLOCK);
    this.startBlock();
  }

  /** Keeps the row that has been written into `cells`. */
  keep(timeMs: number, lineNumber: number) {
    this.tMs[this.count] = timeMs;
    this.lineNumbers[this.count] = lineNumber;
    if (++this.count < this.capacity) return;
    this.endBlock();
    this.startBlock();
  }

  /** Overwrites the row being read, which is then to be kept. Readings that are missing become empty cells. */
  write(readings: readonly (Reading | undefined)[]) {
    for (let column = 0; column < this.precision.length; column++) {
      const reading = readings[column];
      this.cells[column * this.capacity + this.count] = reading ? reading.value : NaN;
      if (reading && reading.decimals > this.precision[column]) this.precision[column] = reading.decimals;
    }
  }

  takeFull(): Rows[] {
    return this.full.splice(0);
  }

  /** No row may follow. */
  takeRest(): Rows[] {
    if (this.count > 0) this.endBlock();
    return this.takeFull();
  }

  private startBlock() {
    const memory = spareCells ?? new ArrayBuffer(8 * CELLS_PER_BLOCK);
    spareCells = undefined;
    this.cells = new Float64Array(memory, 0, this.capacity * this.channels.length).fill(NaN);
    this.tMs = new Float64Array(this.capacity);
    this.lineNumbers = new Uint32Array(this.capacity);
    this.count = 0;
  }

  private endBlock() {
    const { capacity, cells, count, precision } = this;
    if (this.channels.some((channel, index) => channel.precision !== precision[index])) {
      this.channels = this.channels.map((channel, index) => ({ ...channel, precision: precision[index] }));
    }
    this.full.push({
      channels: this.channels,
      tMs: this.tMs.subarray(0, count),
      lineNumbers: this.lineNumbers.subarray(0, count),
      columns: this.channels.map((_, index) => cells.subarray(index * capacity, index * capacity + count)),
    });
  }
}

const tidied = (text: string) =>
  unguarded(text.slice(0, LONGEST_NAME))
    .replace(/[\0-\x1f\xa0]/g, ' ')
    .trim();

function channelOf({ name, units = '', ...stated }: Column, index: number): Channel {
  return {
    name: tidied(name) || `Column ${index + 1}`,
    units: tidied(units),
    min: 0,
    max: 0,
    precision: 0,
    rateHz: 0,
    ...stated,
  };
}
