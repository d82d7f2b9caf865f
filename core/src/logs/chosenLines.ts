import type { Channel } from '../channels/channel.ts';
import type { TimedTrack } from '../tracks/timedTrack.ts';
import { isOwnTrack, lineSchema, MOST_SPLITS, type Line, type Lines, type Track } from '../tracks/track.ts';

// A table has no place for timing lines but a column, which any other reader takes for an unused channel.
const LINE_NAME = /^(Start|Split|Finish) line at (-?[\d.]+) (-?[\d.]+)(?: heading ([\d.]+))?$/;

export type ChosenLines = Lines & Pick<Track, 'sectors'>;

export const isLineColumn = ({ name }: Channel) => LINE_NAME.test(name);

/** The names of empty columns, one for each line. None where an import would find the same lines by itself. */
export function lineColumnsOf(timed?: TimedTrack | null): string[] {
  if (!timed || timed.otherCourses.length > 0 || (timed.source !== 'chosen' && !isOwnTrack(timed.track))) return [];
  const { startFinish, sectors, hasAutoSectors, finish } = timed.track;
  const nameOf = (kind: string, { lat, lon, headingDeg }: Line) =>
    `${kind} line at ${lat.toFixed(8)} ${lon.toFixed(8)}${headingDeg === undefined ? '' : ` heading ${headingDeg.toFixed(2)}`}`;
  return [
    nameOf('Start', startFinish),
    ...(hasAutoSectors ? [] : sectors.map((split) => nameOf('Split', split))),
    ...(finish ? [nameOf('Finish', finish)] : []),
  ];
}

export function chosenLinesIn(channels: readonly Channel[]): ChosenLines | undefined {
  const linesOf = (wanted: string) =>
    channels.flatMap(({ name }) => {
      const [, kind, ...numbers] = LINE_NAME.exec(name) ?? [];
      const [lat, lon, headingDeg] = numbers.filter(Boolean).map(Number);
      return (kind === wanted && lineSchema.safeParse({ lat, lon, headingDeg }).data) || [];
    });
  const [[startFinish], [finish]] = [linesOf('Start'), linesOf('Finish')];
  return startFinish && { startFinish, ...(finish && { finish }), sectors: linesOf('Split').slice(0, MOST_SPLITS) };
}
