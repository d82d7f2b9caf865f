import type { PitWall, WallState } from '@rtd/core/wall/viewer/pitWall';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { use } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { carriedContext } from '../../state/carried';

export const WallContext = carriedContext<PitWall | null>(null);
export const useWall = () => use(WallContext)!;

export type Team = NonNullable<WallState['team']>;

/** `style` gives a panel its place. */
export interface CarPanelProps {
  car: WatchedCar;
  style?: StyleProp<ViewStyle>;
}
