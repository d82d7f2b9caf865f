import type * as Location from 'expo-location';
import type * as TaskManager from 'expo-task-manager';
import type { Background } from '../platform/ports/background';

const TASK = 'cockpit';
/** Coarser than this, iOS suspends an app between updates. */
const HUNDRED_METRES: Location.Accuracy.Balanced = 3;

interface Libraries {
  location: Pick<
    typeof Location,
    | 'getForegroundPermissionsAsync'
    | 'hasStartedLocationUpdatesAsync'
    | 'startLocationUpdatesAsync'
    | 'stopLocationUpdatesAsync'
  >;
  tasks: Pick<typeof TaskManager, 'defineTask'>;
}

/** BLE data wakes the app by itself. Wi-Fi has no such mode, so it rides on location updates. */
export function iosBackground({ location, tasks }: Libraries): Background {
  // The positions are too rough to be of use.
  tasks.defineTask(TASK, async () => {});
  const mayLocate = async () => (await location.getForegroundPermissionsAsync()).granted;
  return {
    carries: async (link) => link === 'ble' || mayLocate(),
    async keepRunning(activity) {
      if (activity?.link === 'wifi' && (await mayLocate())) {
        await location.startLocationUpdatesAsync(TASK, {
          accuracy: HUNDRED_METRES,
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: true,
        });
      } else if (await location.hasStartedLocationUpdatesAsync(TASK)) {
        await location.stopLocationUpdatesAsync(TASK);
      }
    },
  };
}
