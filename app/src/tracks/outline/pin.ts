import type { LatLon } from '@rtd/core/tracks/geo';
import { type ReactNode } from 'react';
import { carriedContext } from '../../state/carried';

/** Centres a view on a place, in whichever kind of map it is inside. */
export type Pin = (place: LatLon, child: ReactNode) => ReactNode;

export const PinContext = carriedContext<Pin>(() => null);
