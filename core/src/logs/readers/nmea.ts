import { DAY_MS, hhmmssToMs, parseDate, unwrapping } from '../../base/dates.ts';
import { POWERS_OF_TEN } from '../../sessions/packing/seriesCodec.ts';
import { noteSkipped, type LogFormat, type LogNotes } from '../format.ts';
import { parseNumber, type Reading } from '../reading/cells.ts';
import { wholeLines } from '../reading/lines.ts';
import { RowBuffer, type Column } from '../reading/rowBuffer.ts';

const COLUMNS: Column[] = [
  { name: 'Latitude', units: 'deg' },
  { name: 'Longitude', units: 'deg' },
  { name: 'Satellites' },
  { name: 'HDOP' },
  { name: 'Altitude', units: 'm' },
];
const RMC_COLUMNS: Column[] = [
  { name: 'Speed', units: 'knots' },
  { name: 'Heading', units: 'deg' },
];

const NO_QUALITY = [undefined, undefined, undefined];
const FIX_SENTENCE = /\$[A-Z]{2}(RMC|GGA),/;
const BARE_SENTENCE = /^\s*\$[^$*]*(\*\w\w)?\s*$/;

interface Fix {
  clockMs: number;
  line: number;
  lat: Reading;
  lon: Reading;
  /** From GGA: satellites, HDOP and altitude. From RMC: speed and heading. */
  more: (Reading | undefined)[];
}

/** Whether the text is exactly one sentence, with a true checksum. */
function isSound(sentence: string) {
  const star = sentence.length - 3;
  if (sentence[0] !== '$' || sentence.includes('$', 1) || sentence[star] !== '*') return false;
  let checksum = 0;
  for (let at = 1; at < star; at++) checksum ^= sentence.charCodeAt(at);
  return checksum === 16 * parseInt(sentence[star + 1], 16) + parseInt(sentence[star + 2], 16);
}

/** From ddmm.mmmm and a hemisphere. Two more decimals keep all that the minutes held. */
function degreesOf(cell = '', side = ''): Reading | undefined {
  const minutes = parseNumber(cell);
  if (!minutes || !/^[NSEW]$/.test(side)) return undefined;
  const decimals = Math.min(minutes.decimals + 2, 12);
  const degrees = Math.floor(minutes.value / 100) + (minutes.value % 100) / 60;
  const value = Math.round(degrees * POWERS_OF_TEN[decimals]) / POWERS_OF_TEN[decimals];
  return { value: side === 'S' || side === 'W' ? -value : value, decimals };
}

/** A row for each fix of the leading kind. A GGA of the same moment, before or after an RMC, joins its row. */
function createSentenceReader(hasRmc: boolean, notes: LogNotes) {
  const rows = new RowBuffer(hasRmc ? [...COLUMNS, ...RMC_COLUMNS] : COLUMNS);
  const unwrap = unwrapping(DAY_MS);
  let gga: Fix | undefined;
  let waiting: Fix | undefined;

  function endRow() {
    if (!waiting) return;
    const quality = gga?.clockMs === waiting.clockMs ? gga.more : NO_QUALITY;
    const { lat, lon, more } = waiting;
    rows.write([lat, lon, quality[0], quality[1], quality[2], more[0], more[1]]);
    rows.keep(unwrap(waiting.clockMs), waiting.line);
    waiting = undefined;
  }

  function take(text: string, line: number) {
    if (!text || text.startsWith('#')) return;
    if (!isSound(text)) return noteSkipped(notes, line, 'a broken sentence, or a wrong checksum');
    const isRmc = text.startsWith('RMC,', 3);
    if (!isRmc && !text.startsWith('GGA,', 3)) return;
    const fields = text.slice(0, -3).split(',', 10);
    if (!(isRmc ? fields[2] === 'A' : Number(fields[6]) > 0)) return;

    const at = isRmc ? 3 : 2;
    const [lat, lon] = [degreesOf(fields[at], fields[at + 1]), degreesOf(fields[at + 2], fields[at + 3])];
    if (!lat || !lon || !/^\d{6}(\.\d*)?$/.test(fields[1])) return noteSkipped(notes, line, 'no time or no position');
    const more = fields.slice(7, isRmc ? 9 : 10).map((field) => (field ? parseNumber(field) : undefined));
    const fix = { clockMs: hhmmssToMs(Number(fields[1])), line, lat, lon, more };

    const leads = isRmc === hasRmc;
    if (leads || waiting?.clockMs !== fix.clockMs) endRow();
    if (leads) waiting = fix;
    if (isRmc) notes.zeroUtcMs ??= parseDate((fields[9] ?? '').replace(/\d\d/g, '$& '));
    else gga = fix;
  }

  return { rows, take, endRow };
}

export const nmea: LogFormat = {
  id: 'nmea',
  name: 'NMEA',
  open(head) {
    if (!FIX_SENTENCE.test(head.text)) return undefined;
    // Apps put their own time before or after each sentence, and spreadsheets their quotes and spare commas.
    const wrapped = head.lines.filter((line) => line.includes('$') && !BARE_SENTENCE.test(line));
    const isWrapped = 4 * wrapped.length > head.lines.length;
    if (!isWrapped && !/^\$[A-Z]{5},/m.test(head.text)) return undefined;
    const sentenceIn = (line: string) => (isWrapped && /\$[^$*]*\*\w\w/.exec(line)?.[0]) || line.trim();

    return async function* (pieces, notes) {
      const { rows, take, endRow } = createSentenceReader(/\$[A-Z]{2}RMC,/.test(head.text), notes);
      const decoder = new TextDecoder();
      let lineNumber = 0;
      for await (const { bytes } of wholeLines(pieces, head)) {
        for (const line of decoder.decode(bytes).split('\n').slice(0, -1)) take(sentenceIn(line), ++lineNumber);
        yield* rows.takeFull();
      }
      endRow();
      yield* rows.takeRest();
    };
  },
};
