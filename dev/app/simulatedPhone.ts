import { phoneLocator } from '@rtd/app/src/phone/phoneLocator';
import { phoneSensors, type SensorLibraries } from '@rtd/app/src/phone/phoneSensors';
import type { Clock } from '@rtd/core/base/clock';
import { createListeners } from '@rtd/core/base/listeners';
import { createLineSplitter } from '@rtd/core/base/textLines';
import { noop, once } from 'es-toolkit';
import type { LocationObject, LocationPermissionResponse } from 'expo-location';
import type { TaskManagerTaskExecutor } from 'expo-task-manager';
import type { Sensed } from '../src/standIns/phoneWire';
import type { Paddock } from './radios/paddock';

const LONGEST_LINE = 1000;
const RETRY_MS = 1000;
const PRECISE = { granted: true, status: 'granted', android: { accuracy: 'fine' } } as LocationPermissionResponse;

/** Stands in for expo-location, expo-task-manager and expo-sensors on Android, with what the simulated car's phone senses. */
export function simulatedSensorLibraries(paddock: Paddock, clock: Clock, app: SensorLibraries['app']) {
  const heard = createListeners<Sensed>();
  const tasks = new Map<string, TaskManagerTaskExecutor>();
  const started = new Set<string>();
  const listen = once(function open() {
    const lines = createLineSplitter(LONGEST_LINE, (line) => heard.emit(JSON.parse(line)));
    const tryAgain = once(() => void clock.after(RETRY_MS, open));
    paddock.open('phone', lines.take, tryAgain).catch(tryAgain);
  });
  let latest: LocationObject | undefined;

  heard.subscribe(({ fix }) => {
    latest = fix ?? latest;
    for (const taskName of fix ? started : []) {
      void tasks.get(taskName)?.({ data: { locations: [fix] }, error: null, executionInfo: { eventId: '', taskName } });
    }
  });

  const sensor = (name: 'accelerometer' | 'gyroscope'): SensorLibraries[typeof name] => ({
    setUpdateInterval: noop,
    addListener: (listener) => ({ remove: heard.subscribe((sensed) => sensed[name] && listener(sensed[name])) }),
  });

  const location = {
    getForegroundPermissionsAsync: async () => PRECISE,
    requestForegroundPermissionsAsync: async () => PRECISE,
    hasServicesEnabledAsync: async () => true,
    hasStartedLocationUpdatesAsync: async (name: string) => started.has(name),
    async startLocationUpdatesAsync(name: string) {
      if (app.currentState !== 'active') throw new Error('A foreground service cannot start in the background.');
      started.add(name);
      listen();
    },
    stopLocationUpdatesAsync: async (name: string) => void started.delete(name),
    getCurrentPositionAsync: async () => latest ?? Promise.reject(new Error('The location is unknown.')),
  };

  return {
    system: 'android' as const,
    app,
    location,
    tasks: { defineTask: (name: string, task: TaskManagerTaskExecutor) => void tasks.set(name, task) },
    accelerometer: sensor('accelerometer'),
    gyroscope: sensor('gyroscope'),
  };
}

/** The real adapters, on those. */
export const simulatedPhone = (libraries: ReturnType<typeof simulatedSensorLibraries>) => ({
  phoneSensors: phoneSensors(libraries),
  locate: phoneLocator(libraries.location),
});
