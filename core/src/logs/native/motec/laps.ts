import { Parser } from 'htmlparser2';
import { readText, type InputFile } from '../../../base/files.ts';
import { MOST_MARKERS } from '../../limits.ts';
import type { Run } from '../reader.ts';

const LARGEST_LDX_MB = 5;
/** Other codes mark splits. */
const LAP_CODES = [2, 100, 6100];
const MILLISECONDS_FROM = 16_384;

/** The beacons in an .ldx, in order. Undefined if it is no such file. */
export async function readMarkers(ldx: InputFile) {
  const crossingsMs = new Set<number>();
  let isLdx = false;
  const onopentag = (tag: string, { ClassName, Time }: Record<string, string>) => {
    isLdx ||= tag === 'LDXFile';
    const atMs = Math.round(Number(Time) / 1000);
    if (tag === 'Marker' && ClassName === 'BCN' && atMs >= 0 && atMs < Infinity && crossingsMs.size < MOST_MARKERS)
      crossingsMs.add(atMs);
  };
  new Parser({ onopentag }, { xmlMode: true }).end(await readText(ldx, LARGEST_LDX_MB));
  return isLdx ? [...crossingsMs].sort((a, b) => a - b) : undefined;
}

export const isBeaconChannel = ({ name, rateHz }: Run['stream']) =>
  /^Beacon( \(Internal\))?$/.test(name) && rateHz === 1;

/** The channel spells each crossing out over several seconds: a negative value, the milliseconds, and then a code. */
export function createBeaconReader() {
  const crossingsMs: number[] = [];
  let [openedMs, intoMs, last] = [NaN, NaN, 0];
  function add({ tMs, values }: Run) {
    values.forEach((value, index) => {
      if (value < 0 && !(last < 0 && Number.isNaN(intoMs))) [openedMs, intoMs] = [tMs[index], NaN];
      else if (value >= MILLISECONDS_FROM && Number.isNaN(intoMs)) intoMs = value - MILLISECONDS_FROM;
      else if (value >= 0 && value < MILLISECONDS_FROM) {
        const atMs = openedMs - 1000 + intoMs;
        if (LAP_CODES.includes(value) && atMs >= 0 && crossingsMs.length < MOST_MARKERS) crossingsMs.push(atMs);
        [openedMs, intoMs] = [NaN, NaN];
      }
      last = value;
    });
  }
  return { add, crossingsMs };
}
