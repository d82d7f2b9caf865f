import type { LatLon } from '@rtd/core/tracks/geo';
import type * as Location from 'expo-location';

type Library = Pick<typeof Location, 'getForegroundPermissionsAsync' | 'getCurrentPositionAsync'>;

/** Never asks for anything. With location denied or switched off, the logger's GPS finds the track. */
export function phoneLocator(library: Library) {
  async function locate(): Promise<LatLon | null> {
    if (!(await library.getForegroundPermissionsAsync()).granted) return null;
    const { coords } = await library.getCurrentPositionAsync({ mayShowUserSettingsDialog: false });
    return { lat: coords.latitude, lon: coords.longitude };
  }
  return () => locate().catch(() => null);
}
