import { sum } from 'es-toolkit';
import { z } from 'zod';
import { planeAt, type LatLon } from './geo.ts';
import { trackTitle, type Track } from './track.ts';

export const directionSchema = z.enum(['forward', 'reverse']);
/** With or against the heading of the start/finish. */
export type Direction = z.infer<typeof directionSchema>;

/** A figure of eight goes both ways round, and so encloses less than this. */
const LEAST_ENCLOSED = 0.1;

/** The share of the box around an outline that it goes round clockwise, less that which it goes round the other way. */
function enclosedShare(outline: readonly LatLon[]) {
  const points = outline.map(planeAt(outline[0]).toPoint);
  const spanM = (metres: number[]) => Math.max(...metres) - Math.min(...metres);
  const doubled = sum(points.map((to, index) => points.at(index - 1)!.y * to.x - points.at(index - 1)!.x * to.y));
  return doubled / (2 * spanM(points.map(({ x }) => x)) * spanM(points.map(({ y }) => y)));
}

/** What tells this from a session's other courses: a circuit's direction, or a point-to-point course's own name. */
export function courseName(track: Track, direction: Direction): string {
  if (track.finish) return trackTitle(track);
  const share = track.outline.length > 2 ? enclosedShare(track.outline) : 0;
  const isForward = direction === 'forward';
  if (Math.abs(share) >= LEAST_ENCLOSED) return share > 0 === isForward ? 'Clockwise' : 'Anticlockwise';
  return isForward ? 'Forward' : 'Reverse';
}
