import type { LatLon } from '@rtd/core/tracks/geo';
import { useMemo } from 'react';
import { useTheme } from '../../ui/theme';

/** Where the car went, as a map's `lines`. */
export function useDrivenLine(places: readonly LatLon[] | undefined) {
  const colour = useTheme().accent;
  return useMemo(() => places && [{ places, colour, width: 1.5 }], [places, colour]);
}
