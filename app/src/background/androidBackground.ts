import type * as Battery from 'expo-battery';
import type { PermissionsAndroid } from 'react-native';
import type BackgroundActions from 'react-native-background-actions';
import type { Background } from '../platform/ports/background';
import { THEMES } from '../ui/tokens';

const ANDROID_13 = 33;

interface Libraries {
  service: Pick<typeof BackgroundActions, 'start' | 'stop' | 'isRunning' | 'updateNotification'>;
  battery: Pick<typeof Battery, 'isBatteryOptimizationEnabledAsync'>;
  permissions: Pick<typeof PermissionsAndroid, 'request'>;
  apiLevel: number;
}

/** Timers go on for as long as any task is unfinished, so ours need do nothing. */
const untilStopped = () => new Promise<void>(() => {});

/** A foreground service, with its notification. */
export function androidBackground({ service, battery, permissions, apiLevel }: Libraries): Background {
  const askToNotify = async () => (await permissions.request('android.permission.POST_NOTIFICATIONS')) === 'granted';
  return {
    carries: async () => true,
    async keepRunning(activity) {
      if (!activity) return service.stop();
      if (service.isRunning()) return service.updateNotification({ taskDesc: activity.words });
      await service.start(untilStopped, {
        taskName: 'cockpit',
        taskTitle: 'Race Telemetry Dashboard',
        taskDesc: activity.words,
        taskIcon: { name: 'ic_launcher_foreground', type: 'mipmap' },
        color: THEMES.dark.accent,
        foregroundServiceType: ['connectedDevice'],
      });
    },
    askToNotify: apiLevel >= ANDROID_13 ? askToNotify : undefined,
    isBatteryLimited: () => battery.isBatteryOptimizationEnabledAsync(),
  };
}
