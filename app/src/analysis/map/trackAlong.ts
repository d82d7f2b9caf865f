import { isRun, type Lap } from '@rtd/core/timing/laps/lap';
import type { LatLon } from '@rtd/core/tracks/geo';
import { routeOf } from '@rtd/core/tracks/route';
import { bareTrack } from '@rtd/core/tracks/track';

export const OUTLINE_POINTS = 600;

/** A driven path as a track to draw. Only a lap's has a road. */
export function trackAlong(places: readonly LatLon[], lap?: Lap) {
  const route = routeOf(places);
  const finish = lap && isRun(lap) ? route.lineAt(route.lengthM) : undefined;
  const bare = bareTrack('line', { startFinish: route.lineAt(0), finish });
  return { ...bare, name: 'the driven line', outline: lap ? route.spread(OUTLINE_POINTS) : [] };
}
