import type { PitWall, WallState } from '@rtd/core/wall/viewer/pitWall';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { createContext, use } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const WallContext = createContext<PitWall | null>(null);
export const useWall = () => use(WallContext)!;

export type Team = NonNullable<WallState['team']>;

/** `style` gives a panel its place. */
export interface CarPanelProps {
  car: WatchedCar;
  style?: StyleProp<ViewStyle>;
}
