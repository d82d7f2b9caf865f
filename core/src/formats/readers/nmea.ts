import { POWERS_OF_TEN } from '../../recording/store/seriesCodec.ts';
import { noteSkipped, type LogFormat, type LogNotes } from '../format.ts';
import { parseNumber, type Reading } from '../reading/cells.ts';
import { wholeLines } from '../reading/lines.ts';
import { DAY_MS, hhmmssToMs, parseDate, unwrapping } from '../reading/moments.ts';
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

interface Fix {
  clockMs: number;
  line: number;
  position: Reading[];
  /** From GGA: satellites, HDOP and altitude. From RMC: speed and heading. */
  more: (Reading | undefined)[];
}

/** Undefined unless the line is exactly one sentence, with a true checksum. */
function fieldsOf(line: string): string[] | undefined {
  const star = line.length - 3;
  if (line[0] !== '$' || line.includes('$', 1) || line[star] !== '*') return undefined;
  let checksum = 0;
  for (let at = 1; at < star; at++) checksum ^= line.charCodeAt(at);
  return checksum === Number(`0x${line.slice(star + 1)}`) ? line.slice(1, star).split(',') : undefined;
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
    const quality = gga?.clockMs === waiting.clockMs ? gga.more : [undefined, undefined, undefined];
    rows.write([...waiting.position, ...quality, ...waiting.more]);
    rows.keep(unwrap(waiting.clockMs), waiting.line);
    waiting = undefined;
  }

  function take(text: string, line: number) {
    if (!text || text.startsWith('#')) return;
    const fields = fieldsOf(text);
    if (!fields) return noteSkipped(notes, line, 'a broken sentence, or a wrong checksum');
    const isRmc = fields[0].slice(2) === 'RMC' && fields[2] === 'A';
    if (!isRmc && !(fields[0].slice(2) === 'GGA' && Number(fields[6]) > 0)) return;

    const at = isRmc ? 3 : 2;
    const [lat, lon] = [degreesOf(fields[at], fields[at + 1]), degreesOf(fields[at + 2], fields[at + 3])];
    if (!lat || !lon || !/^\d{6}(\.\d*)?$/.test(fields[1])) return noteSkipped(notes, line, 'no time or no position');
    const more = [fields[7], fields[8], isRmc ? '' : fields[9]].map((field = '') => parseNumber(field));
    const fix = { clockMs: hhmmssToMs(Number(fields[1])), line, position: [lat, lon], more };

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
    if (!/^\$[A-Z]{2}(RMC|GGA),/m.test(head.text)) return undefined;
    return async function* (pieces, notes) {
      const { rows, take, endRow } = createSentenceReader(/\$[A-Z]{2}RMC,/.test(head.text), notes);
      const decoder = new TextDecoder();
      let lineNumber = 0;
      for await (const { bytes } of wholeLines(pieces, head)) {
        for (const line of decoder.decode(bytes).split('\n').slice(0, -1)) take(line.trim(), ++lineNumber);
        yield* rows.takeFull();
      }
      endRow();
      yield* rows.takeRest();
    };
  },
};
