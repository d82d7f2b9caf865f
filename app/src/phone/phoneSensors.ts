import { MOTION_HZ } from '@rtd/core/thisPhone/frames';
import type { LocationObstacle, PhoneFix, PhoneMotion, PhoneSensors } from '@rtd/core/thisPhone/sensors';
import { RAD_PER_DEG } from '@rtd/core/tracks/geo';
import { noop } from 'es-toolkit';
import type * as Location from 'expo-location';
import type { Accelerometer, Gyroscope } from 'expo-sensors';
import type * as TaskManager from 'expo-task-manager';
import { fixOf, watchView, type AppStates } from './sensing';

const TASK = 'phone-gps';
/** Any lesser accuracy makes Android skip fixes until the car has moved 25 m. */
const BEST_FOR_NAVIGATION: Location.Accuracy.BestForNavigation = 6;
/** For a vehicle that is off the public road, so that iOS does not move fixes onto one. */
const OTHER_NAVIGATION: Location.ActivityType.OtherNavigation = 4;

const OPTIONS: Location.LocationTaskOptions = {
  accuracy: BEST_FOR_NAVIGATION,
  activityType: OTHER_NAVIGATION,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With this, Android needs location to be allowed only "while using the app".
  foregroundService: {
    notificationTitle: 'Race Telemetry Dashboard',
    notificationBody: 'GPS is on, to time your laps',
  },
};

const ADVICE: Record<'ios' | 'android', PhoneSensors['advice']> = {
  ios: {
    refused: 'Location is not allowed. In the app’s settings, set Location to While Using the App.',
    approximate: 'Location is only approximate. In the app’s settings, open Location and turn on Precise Location.',
    switchedOff: 'Location is off. In Settings, open Privacy & Security and turn on Location Services.',
  },
  android: {
    refused: 'Location is not allowed. In the app’s settings, open Permissions and allow Location while using the app.',
    approximate:
      'Location is only approximate. In the app’s permissions, open Location and turn on Use precise location.',
    switchedOff: 'Location is off. Turn it on in the phone’s settings.',
  },
};

type Sensor<Whole extends typeof Gyroscope | typeof Accelerometer> = Pick<Whole, 'setUpdateInterval'> & {
  addListener(...listener: Parameters<Whole['addListener']>): { remove(): void };
};

export interface SensorLibraries {
  system: 'ios' | 'android';
  app: AppStates;
  location: Pick<
    typeof Location,
    | 'getForegroundPermissionsAsync'
    | 'requestForegroundPermissionsAsync'
    | 'hasServicesEnabledAsync'
    | 'hasStartedLocationUpdatesAsync'
    | 'startLocationUpdatesAsync'
    | 'stopLocationUpdatesAsync'
  >;
  tasks: Pick<typeof TaskManager, 'defineTask'>;
  accelerometer: Sensor<typeof Accelerometer>;
  gyroscope: Sensor<typeof Gyroscope>;
}

/** Fixes come through a task, since `watchPositionAsync` ends out of view and passes on only the last of a batch. */
export function phoneSensors({
  system,
  app,
  location,
  tasks,
  accelerometer,
  gyroscope,
}: SensorLibraries): PhoneSensors {
  let onFix: (fix: PhoneFix) => void = noop;
  tasks.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
    for (const each of data?.locations ?? []) onFix(fixOf(each));
  });

  async function obstacle(): Promise<LocationObstacle | null> {
    if (!(await location.hasServicesEnabledAsync())) return 'switchedOff';
    const { granted, status, ios, android } = await location.getForegroundPermissionsAsync();
    if (!granted) return status === 'undetermined' ? 'unasked' : 'refused';
    return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : null;
  }

  function watchMotion(onMotion: (motion: PhoneMotion) => void) {
    // Android gives the force on the phone, and iOS its opposite.
    const sign = system === 'ios' ? -1 : 1;
    let turnDegPerS: PhoneMotion['turnDegPerS'] = null;
    for (const sensor of [accelerometer, gyroscope]) sensor.setUpdateInterval(1000 / MOTION_HZ);
    const subscriptions = [
      gyroscope.addListener(({ x, y, z }) => (turnDegPerS = [x / RAD_PER_DEG, y / RAD_PER_DEG, z / RAD_PER_DEG])),
      accelerometer.addListener(({ x, y, z, timestamp }) =>
        onMotion({ clockMs: 1000 * timestamp, accelG: [sign * x, sign * y, sign * z], turnDegPerS }),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  return {
    obstacle,
    advice: ADVICE[system],
    askForLocation: () => location.requestForegroundPermissionsAsync(),
    async startGps(listener) {
      onFix = listener;
      // The task outlives the app, and Android would refuse to start it again out of view.
      if (!(await location.hasStartedLocationUpdatesAsync(TASK)))
        await location.startLocationUpdatesAsync(TASK, OPTIONS);
    },
    async stopGps() {
      onFix = noop;
      if (await location.hasStartedLocationUpdatesAsync(TASK)) await location.stopLocationUpdatesAsync(TASK);
    },
    watchMotion,
    isInView: watchView(app),
  };
}
