type Axes = Record<'x' | 'y' | 'z' | 'timestamp', number>;
type Coordinate = 'latitude' | 'longitude' | 'speed' | 'heading' | 'accuracy' | 'altitude' | 'altitudeAccuracy';

/** What the simulated phone sends in one line of JSON, shaped as Expo's modules give it on Android. */
export interface Sensed {
  fix?: { timestamp: number; coords: Record<Coordinate, number> };
  accelerometer?: Axes;
  gyroscope?: Axes;
}
