import { minBy } from 'es-toolkit';
import { distanceM, type LatLon } from './geo.ts';
import type { Route } from './route.ts';
import { isBareTrack, isOwnTrack } from './track.ts';

/** A mapped centre line, half a road and a receiver's error. */
export const ON_LAYOUT_M = 25;
const SAME_LENGTH = 0.04;

/** Either may be blank. A number may be "10A", or "9–10" for several that are driven as one. */
export interface CornerName {
  number: string;
  name: string;
}

/** As the circuit calls it. Its lists have gaps, so no number follows from counting. */
export type CircuitCorner = CornerName & LatLon;

export const isSameLength = (oneM: number, otherM: number) => Math.abs(oneM / otherM - 1) < SAME_LENGTH;

/** Those that a lap passes. A lap timed on the user's own track or line is of whichever layout it follows. */
export async function circuitCornersOn(trackId: string, lap: Route): Promise<CircuitCorner[]> {
  const { layouts } = await import('./bundled/corners.ts');
  const isPassed = (corner: LatLon) =>
    distanceM(corner, lap.placeAt(0)) < lap.lengthM && lap.nearest(corner).awayM < ON_LAYOUT_M;
  const isUnlisted = isBareTrack({ id: trackId }) || isOwnTrack({ id: trackId });
  const fitting = layouts.filter((layout) =>
    isUnlisted
      ? isSameLength(layout.lengthM, lap.lengthM) && layout.corners.every(isPassed)
      : layout.trackId === trackId,
  );
  return minBy(fitting, ({ lengthM }) => Math.abs(lengthM - lap.lengthM))?.corners.filter(isPassed) ?? [];
}
