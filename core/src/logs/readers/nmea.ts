import { DAY_MS, unwrapping } from '../../base/dates.ts';
import { midnightOf, parseSentence, type Figure, type FixSentence } from '../../devices/nmea/sentences.ts';
import { POWERS_OF_TEN } from '../../sessions/packing/seriesCodec.ts';
import { noteSkipped, type LogFormat, type LogNotes } from '../format.ts';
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

const FIX_SENTENCE = /\$[A-Z]{2}(RMC|GGA),/;
const BARE_SENTENCE = /^\s*\$[^$*]*(\*\w\w)?\s*$/;

function rounded({ value, decimals }: Figure): Figure {
  const size = Math.round(Math.abs(value) * POWERS_OF_TEN[decimals]) / POWERS_OF_TEN[decimals];
  return { value: value < 0 ? -size : size, decimals };
}

/** A row for each fix of the leading kind. A GGA of the same moment, before or after an RMC, joins its row. */
function createSentenceReader(hasRmc: boolean, notes: LogNotes) {
  const rows = new RowBuffer(hasRmc ? [...COLUMNS, ...RMC_COLUMNS] : COLUMNS);
  const unwrap = unwrapping(DAY_MS);
  let gga: FixSentence | undefined;
  let waiting: { fix: FixSentence; line: number } | undefined;

  function endRow() {
    if (!waiting) return;
    const { clockMs, lat, lon, knots, courseDeg } = waiting.fix;
    const quality = gga?.clockMs === clockMs ? gga : undefined;
    const row = [rounded(lat), rounded(lon), quality?.satellites, quality?.hdop, quality?.altitudeM];
    rows.write(hasRmc ? [...row, knots, courseDeg] : row);
    rows.keep(unwrap(clockMs), waiting.line);
    waiting = undefined;
  }

  function take(text: string, line: number) {
    if (!text || text.startsWith('#')) return;
    const fix = parseSentence(text);
    if (fix.type === 'broken') return noteSkipped(notes, line, 'a broken sentence, or a wrong checksum');
    if (fix.type === 'incomplete') return noteSkipped(notes, line, 'no time or no position');
    if (fix.type !== 'RMC' && fix.type !== 'GGA') return;

    const isRmc = fix.type === 'RMC';
    const leads = isRmc === hasRmc;
    if (leads || waiting?.fix.clockMs !== fix.clockMs) endRow();
    if (leads) waiting = { fix, line };
    if (isRmc) notes.zeroUtcMs ??= midnightOf(fix.date);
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
