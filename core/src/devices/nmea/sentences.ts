import { hhmmssToMs, parseDate } from '../../base/dates.ts';

const MOST_DECIMALS = 12;

export interface Figure {
  value: number;
  decimals: number;
}

export interface FixSentence {
  type: 'RMC' | 'GGA';
  /** Since midnight, UTC. */
  clockMs: number;
  lat: Figure;
  lon: Figure;
  /** The receiver has carried it on from its last true fix, or been told it. */
  isReckoned: boolean;
  /** Only RMC has these three. The date is ddmmyy. */
  knots?: Figure;
  courseDeg?: Figure;
  date?: string;
  /** Only GGA has these three. */
  satellites?: Figure;
  hdop?: Figure;
  altitudeM?: Figure;
}

export type Sentence =
  | FixSentence
  | { type: 'noFix'; of: FixSentence['type']; clockMs?: number; satellites?: Figure }
  /** It claims a fix, and has no time or no position. */
  | { type: 'incomplete' }
  /** It is not exactly one sentence with a true checksum. */
  | { type: 'broken' }
  | { type: 'other' };

function isSound(sentence: string) {
  const star = sentence.length - 3;
  if (sentence[0] !== '$' || sentence.includes('$', 1) || sentence[star] !== '*') return false;
  let checksum = 0;
  for (let at = 1; at < star; at++) checksum ^= sentence.charCodeAt(at);
  return checksum === 16 * parseInt(sentence[star + 1], 16) + parseInt(sentence[star + 2], 16);
}

function figureOf(field = ''): Figure | undefined {
  if (!/^[+-]?(\d{1,20}\.?|\d{0,20}\.\d+)$/.test(field)) return undefined;
  const point = field.indexOf('.');
  return { value: Number(field) + 0, decimals: point < 0 ? 0 : Math.min(field.length - point - 1, MOST_DECIMALS) };
}

/** From ddmm.mmmm and a hemisphere. Two more decimals keep all that the minutes held. */
function degreesOf(field = '', side = ''): Figure | undefined {
  const minutes = figureOf(field);
  if (!minutes || !/^[NSEW]$/.test(side)) return undefined;
  const degrees = Math.floor(minutes.value / 100) + (minutes.value % 100) / 60;
  const decimals = Math.min(minutes.decimals + 2, MOST_DECIMALS);
  return { value: side === 'S' || side === 'W' ? -degrees : degrees, decimals };
}

/** One sentence of NMEA 0183 from any talker, whether it came in a file or over a link. */
export function parseSentence(text: string): Sentence {
  if (!isSound(text)) return { type: 'broken' };
  const isRmc = text.startsWith('RMC,', 3);
  // A maker's own sentences begin with P, and Garmin has a PGRMC.
  if (text[1] === 'P' || (!isRmc && !text.startsWith('GGA,', 3))) return { type: 'other' };
  const type = isRmc ? 'RMC' : 'GGA';
  const fields = text.slice(0, -3).split(',', 13);
  const clockMs = /^\d{6}(\.\d*)?$/.test(fields[1]) ? hhmmssToMs(Number(fields[1])) : undefined;
  const [seventh, eighth] = [figureOf(fields[7]), figureOf(fields[8])];
  if (!(isRmc ? fields[2] === 'A' : Number(fields[6]) > 0)) {
    return { type: 'noFix', of: type, clockMs, satellites: isRmc ? undefined : seventh };
  }

  const at = isRmc ? 3 : 2;
  const [lat, lon] = [degreesOf(fields[at], fields[at + 1]), degreesOf(fields[at + 2], fields[at + 3])];
  if (!lat || !lon || clockMs === undefined) return { type: 'incomplete' };
  const isReckoned = isRmc ? /^[EMN]$/.test(fields[12] ?? '') : /^[67]$/.test(fields[6]);
  return isRmc
    ? { type, clockMs, lat, lon, isReckoned, knots: seventh, courseDeg: eighth, date: fields[9] }
    : { type, clockMs, lat, lon, isReckoned, satellites: seventh, hdop: eighth, altitudeM: figureOf(fields[9]) };
}

/** Of an RMC's date, or NaN. */
export const midnightOf = (date = '') => parseDate(date.replace(/\d\d/g, '$& '));
