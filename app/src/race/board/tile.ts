import type { RaceStatus } from '@rtd/core/race/raceStatus';
import type { StyleProp, ViewStyle } from 'react-native';

/** The car's Race screen and the pit wall share these parts, so they take all that they show as props. */
export interface RaceTileProps {
  status: RaceStatus;
  nowMs: number;
  style?: StyleProp<ViewStyle>;
}
