import type { PhoneSensors } from '@rtd/core/thisPhone/sensors';
import { fixOf, watchView, type AppStates } from './sensing';

const ADVICE: PhoneSensors['advice'] = {
  refused:
    'Location is not allowed. Allow it for this site, from the icon beside the address. That must start with https.',
};

const OBSTACLES = { granted: null, prompt: 'unasked', denied: 'refused' } as const;

/**
 * expo-location's own watch in a browser cannot ask for high accuracy, and expo-sensors' accelerometer there gives
 * angles. So this is the browser's geolocation, and no motion.
 */
export function browserSensors(browser: Pick<Navigator, 'geolocation' | 'permissions'>, app: AppStates): PhoneSensors {
  let watchId: number | undefined;
  /** Safari goes on saying `prompt` after the question has been answered. */
  let answer: PermissionState = 'prompt';

  return {
    async obstacle() {
      const { state } = await browser.permissions.query({ name: 'geolocation' });
      return OBSTACLES[state === 'prompt' ? answer : state];
    },
    advice: ADVICE,
    async askForLocation() {
      answer = await new Promise((resolve) =>
        browser.geolocation.getCurrentPosition(
          () => resolve('granted'),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
          { maximumAge: Infinity, timeout: 1000 },
        ),
      );
    },
    async startGps(onFix) {
      watchId = browser.geolocation.watchPosition((position) => onFix(fixOf(position)), null, {
        enableHighAccuracy: true,
      });
    },
    async stopGps() {
      if (watchId !== undefined) browser.geolocation.clearWatch(watchId);
      watchId = undefined;
    },
    isInView: watchView(app),
  };
}
