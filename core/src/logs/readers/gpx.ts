import { Parser } from 'htmlparser2';
import { UserError } from '../../base/errors.ts';
import { isPlace } from '../../tracks/geo.ts';
import { noteSkipped, type LogFormat, type LogNotes } from '../format.ts';
import { DEEPEST_XML, MOST_LINE_BYTES } from '../limits.ts';
import { parseNumber } from '../reading/cells.ts';
import { RowBuffer, type Column } from '../reading/rowBuffer.ts';

const SATELLITES = { name: 'Satellites' };
const HEADING = { name: 'Heading', units: 'deg' };

/** By element. Any other that holds a number, in whatever extension, becomes a channel under its own name. */
const KNOWN = new Map<string, Column>([
  ['lat', { name: 'Latitude', units: 'deg' }],
  ['lon', { name: 'Longitude', units: 'deg' }],
  ['ele', { name: 'Altitude', units: 'm' }],
  ['speed', { name: 'Speed', units: 'm/s' }],
  ['course', HEADING],
  ['bearing', HEADING],
  ['sat', SATELLITES],
  ['siv', SATELLITES],
  ['hr', { name: 'Heart rate', units: 'bpm' }],
  ['atemp', { name: 'Air temperature', units: '°C' }],
]);

const POINTS = ['trkpt', 'wpt'];
const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(?:\.\d+)?(Z|[+-]\d\d:?\d\d)?$/;

interface GpxPoint {
  kind: string;
  line: number;
  /** The text of each innermost element, by its name without a prefix, with `lat` and `lon`. */
  fields: Map<string, string>;
}

/** Gives a function that takes the file's text, piece by piece, and tells whether a point is still open. */
function createPointParser(onPoint: (point: GpxPoint) => void) {
  const localName = (tag: string) => tag.slice(tag.indexOf(':') + 1).toLowerCase();
  let point: GpxPoint | undefined;
  let [text, depth, line, lettersGiven] = ['', 0, 1, 0];
  const parser = new Parser(
    {
      onopentag(tag, { lat = '', lon = '' }) {
        if (++depth > DEEPEST_XML) throw new UserError(`Its elements nest more than ${DEEPEST_XML} deep.`);
        const kind = localName(tag);
        if (POINTS.includes(kind))
          point = { kind, line, fields: new Map().set('lat', lat.trim()).set('lon', lon.trim()) };
        text = '';
      },
      ontext(more) {
        for (let at = more.indexOf('\n'); at >= 0; at = more.indexOf('\n', at + 1)) line++;
        if (text.length < MOST_LINE_BYTES) text += more;
      },
      onclosetag(tag) {
        depth--;
        const name = localName(tag);
        if (name === point?.kind) {
          onPoint(point);
          point = undefined;
        } else if (point && !point.fields.has(name)) {
          point.fields.set(name, text.trim());
        }
        text = '';
      },
    },
    { xmlMode: true },
  );
  return (piece: string) => {
    parser.write(piece);
    lettersGiven += piece.length;
    if (lettersGiven - parser.endIndex > MOST_LINE_BYTES) throw new UserError(`A tag after line ${line} never ends.`);
    return point;
  };
}

/** GPX times are UTC whether or not they say so. */
function utcOf(time = '') {
  const parts = ISO_TIME.exec(time);
  return parts ? Date.parse((parts[1] ? time : `${time}Z`).replace(' ', 'T')) : NaN;
}

function noteWaypoint({ fields }: GpxPoint, notes: LogNotes) {
  const place = { lat: Number(fields.get('lat')), lon: Number(fields.get('lon')) };
  const name = fields.get('name') ?? '';
  if (!isPlace(place.lat, place.lon)) return;
  if (/^start(\W*finish)?( line)?$/i.test(name)) notes.startFinish = place;
  if (/^finish( line)?$/i.test(name)) notes.finish = place;
}

export const gpx: LogFormat = {
  id: 'gpx',
  name: 'GPX',
  open(head) {
    if (!/^\s*</.test(head.text) || !/<(\w+:)?gpx[\s>]/i.test(head.text)) return undefined;
    const found = new Set(['lat', 'lon']);
    createPointParser(({ kind, fields }) => {
      if (kind === 'trkpt')
        for (const [name, text] of fields) if (name !== 'name' && parseNumber(text)) found.add(name);
    })(head.text);
    const elements = [...found];

    return async function* (pieces, notes) {
      const rows = new RowBuffer(elements.map((name) => KNOWN.get(name) ?? { name }));
      notes.zeroUtcMs = 0;
      const write = createPointParser((point) => {
        if (point.kind === 'wpt') return noteWaypoint(point, notes);
        const utcMs = utcOf(point.fields.get('time'));
        const readings = elements.map((name) => parseNumber(point.fields.get(name) ?? ''));
        if (Number.isNaN(utcMs)) return noteSkipped(notes, point.line, 'a point with no time');
        if (!readings[0] || !readings[1]) return noteSkipped(notes, point.line, 'a point with no position');
        rows.write(readings);
        rows.keep(utcMs, point.line);
      });

      const decoder = new TextDecoder();
      let unfinished: GpxPoint | undefined;
      for await (const piece of head.narrowed(pieces)) {
        unfinished = write(decoder.decode(piece, { stream: true }));
        yield* rows.takeFull();
      }
      if (unfinished) noteSkipped(notes, unfinished.line, 'the file ends inside a point');
      yield* rows.takeRest();
    };
  },
};
