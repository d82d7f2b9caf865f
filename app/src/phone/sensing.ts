import type { Watched } from '@rtd/core/base/watched';
import type { PhoneFix } from '@rtd/core/thisPhone/sensors';
import type { LocationObject } from 'expo-location';
import type { AppState } from 'react-native';

export type AppStates = Pick<typeof AppState, 'currentState' | 'addEventListener'>;

/** iOS gives −1 for what it does not know. */
const known = (value: number | null) => (value !== null && value >= 0 ? value : null);

export const fixOf = ({ coords, timestamp }: LocationObject): PhoneFix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  stampMs: timestamp,
  accuracyM: coords.accuracy && (known(coords.accuracy) ?? Infinity),
  speedMps: known(coords.speed),
  headingDeg: known(coords.heading),
  altitudeM: coords.altitude,
});

export const watchView = (app: AppStates): Watched<boolean> => ({
  get: () => app.currentState === 'active',
  subscribe(listener) {
    const subscription = app.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
});
