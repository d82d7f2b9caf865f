import { LinkError } from '@rtd/core/links/problems';
import type { Permission, PermissionsAndroid } from 'react-native';

export interface LinkPermission {
  isGranted(): Promise<boolean>;
  ask(): Promise<boolean>;
}

const ANDROID_12 = 31;

/** Since Android 12 both kinds need "Nearby devices". Before it, a BLE scan counted as locating the phone. */
function neededFor(link: 'ble' | 'classic', apiLevel: number): Permission[] {
  if (apiLevel >= ANDROID_12) return ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
  return link === 'ble' ? ['android.permission.ACCESS_FINE_LOCATION'] : [];
}

export function androidBluetoothPermission(
  permissions: Pick<typeof PermissionsAndroid, 'check' | 'requestMultiple'>,
  link: 'ble' | 'classic',
  apiLevel: number,
): LinkPermission {
  const needed = neededFor(link, apiLevel);
  const isGranted = async () => (await Promise.all(needed.map((name) => permissions.check(name)))).every(Boolean);
  return {
    isGranted,
    async ask() {
      if (!(await isGranted())) await permissions.requestMultiple(needed);
      return isGranted();
    },
  };
}

export async function requirePermission(permission?: LinkPermission) {
  if (permission && !(await permission.isGranted())) throw new LinkError('denied');
}
