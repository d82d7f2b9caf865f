import { isEqual, uniqWith } from 'es-toolkit';
import type { Channel } from '../channels/channel.ts';
import type { TimedTrack } from '../tracks/timedTrack.ts';
import {
  clockStartSchema,
  isOwnTrack,
  lineSchema,
  MOST_SPLITS,
  type Line,
  type Lines,
  type Track,
} from '../tracks/track.ts';

// Our exports spell out their timing lines: in a comment, or in a table as the names of empty columns, which any other
// reader takes for unused channels.
const LINE_IN_WORDS =
  /(Start|Split|Finish) line at (-?[\d.]+) (-?[\d.]+)(?: heading ([\d.]+))?(?: from (beam|launch))?/g;

export type ChosenLines = Lines & Pick<Track, 'sectors'>;

export const isLineColumn = ({ name }: Channel) => name.match(LINE_IN_WORDS)?.[0] === name;

/** None for the library's lines, which any import finds. */
export function linesInWords(timed?: TimedTrack | null): string[] {
  if (!timed || timed.otherCourses.length > 0 || (timed.source === 'detected' && !isOwnTrack(timed.track))) return [];
  const { startFinish, sectors, hasAutoSectors, finish, clockStart } = timed.track;
  const inWords = (kind: string, { lat, lon, headingDeg }: Line) =>
    `${kind} line at ${lat.toFixed(8)} ${lon.toFixed(8)}${headingDeg === undefined ? '' : ` heading ${headingDeg.toFixed(2)}`}`;
  return [
    inWords('Start', startFinish) + (clockStart ? ` from ${clockStart}` : ''),
    ...(hasAutoSectors ? [] : sectors.map((split) => inWords('Split', split))),
    ...(finish ? [inWords('Finish', finish)] : []),
  ];
}

export function chosenLinesIn(text: string): ChosenLines | undefined {
  const spelled = [...text.matchAll(LINE_IN_WORDS)].map(([, kind, lat, lon, heading, from]) => {
    const line = { lat: Number(lat), lon: Number(lon), ...(heading && { headingDeg: Number(heading) }) };
    return { kind, line: lineSchema.safeParse(line).data, clockStart: clockStartSchema.safeParse(from).data };
  });
  const linesOf = (wanted: string) => spelled.flatMap(({ kind, line }) => (kind === wanted && line) || []);
  const [[startFinish], [finish]] = [linesOf('Start'), linesOf('Finish')];
  if (!startFinish) return undefined;
  const sectors = uniqWith(linesOf('Split').slice(0, MOST_SPLITS), isEqual);
  return { startFinish, sectors, ...(finish && { finish, clockStart: spelled[0].clockStart }) };
}
