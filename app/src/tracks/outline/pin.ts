import type { LatLon } from '@rtd/core/tracks/geo';
import { createContext, type ReactNode } from 'react';

/** Centres a view on a place, in whichever kind of map it is inside. */
export type Pin = (place: LatLon, child: ReactNode) => ReactNode;

export const PinContext = createContext<Pin>(() => null);
