import type { Range } from '../../channels/scale.ts';
import { valueAt, type Series } from '../series.ts';
import type { Corner } from './corners.ts';

/** With less than this between one bend and the approach to the next, how the first is left decides the second. */
const RECOVERS_IN_S = 1.5;

/** How far the effects of one corner reach, in metres along the reference. */
export interface Reach {
  /** The corner, and any bends after it that are taken flat. */
  own: Range;
  /** The same, with the corner before and the corner after where it is linked to them. */
  linked: Range;
}

export function reachesOf(corners: readonly Corner[], speed: Series): Reach[] {
  const lastOf = (at: number): number => (corners[at + 1]?.taken === 'flat' ? lastOf(at + 1) : at);
  const areLinked = (first?: Corner, second?: Corner) =>
    first && second && second.startM - first.exitM < RECOVERS_IN_S * valueAt(speed, first.exitM);
  return corners.map((corner, at) => {
    const [before, last] = [corners[at - 1], lastOf(at)];
    return {
      own: { from: corner.startM, to: corners[last].endM },
      linked: {
        from: (areLinked(before, corner) ? before : corner).startM,
        to: corners[areLinked(corner, corners[last + 1]) ? lastOf(last + 1) : last].endM,
      },
    };
  });
}
