import { parseMoment, utcOf } from '../../base/dates.ts';
import type { ReadRows } from '../format.ts';
import { parseNumber } from './cells.ts';
import { entrantIn } from './entrant.ts';
import { columnsOf, sheetReader, type Sheet } from './sheet.ts';

/** Seconds in the preamble, in one cell or one to a cell, as milliseconds. */
export function statedMs(sheet: Sheet, key: string): number[] {
  const text = sheet.stated(key).join(' ');
  const numbers = text.includes('.') ? text.split(/[\s,]+/) : text.split(/,?\s+/);
  return numbers.flatMap((number) => parseNumber(number.replace(',', '.')) ?? []).map(({ value }) => value * 1000);
}

/** What AiM and MoTeC exports share: a preamble with a local date, one sample rate and the times of lap beacons. */
export function beaconSheetReader(
  sheet: Sheet,
  keys: { date: string; time: string },
  beaconsMs: number[],
  restartsEachLap = false,
): ReadRows {
  const rateHz = Math.max(0, (statedMs(sheet, 'Sample Rate')[0] ?? 0) / 1000);
  const columns = columnsOf(sheet).map((column) => ({ ...column, rateHz }));
  const read = sheetReader(sheet, columns, { restartsEachLap });
  const started = parseMoment(`${sheet.stated(keys.date)[0]} ${sheet.stated(keys.time)[0]}`);
  return (pieces, notes) => {
    notes.zeroUtcMs = started && utcOf(started);
    notes.crossingsMs = beaconsMs;
    notes.entrant = entrantIn((key) => sheet.stated(key)[0]);
    return read(pieces, notes);
  };
}
