import { blankNotes } from '../format.ts';
import type { Log } from '../openLog.ts';
import { emptySeries, outlineOf, type Outline } from './outline.ts';

/** The others take their date from a clock that somebody set. */
const DATED_BY_SATELLITES = ['racecapture', 'vbo', 'gpx', 'nmea', 'racebox', 'racechrono', 'gopro', 'xrk'];

export async function firstChannelsOf(log: Log) {
  for await (const { channels } of log.blocks()) return channels;
  return [];
}

export async function outlineLog(log: Log, keys: readonly string[]): Promise<Outline & { remarks: string[] }> {
  const notes = blankNotes();
  const outline = await outlineOf(log.blocks(notes), keys, () => (notes.zeroUtcMs ?? NaN) + notes.originMs);
  const satellite = DATED_BY_SATELLITES.includes(log.format.id) ? outline.satellite : emptySeries();
  return { ...outline, satellite, gaps: notes.restarts, remarks: notes.remarks };
}
