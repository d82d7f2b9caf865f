import * as battery from 'expo-battery';
import * as location from 'expo-location';
import * as tasks from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import service from 'react-native-background-actions';
import type { BackgroundServices } from '../platform/ports/background';
import { androidBackground } from './androidBackground';
import { iosBackground } from './iosBackground';

export const backgroundServices = (): BackgroundServices => ({
  background:
    Platform.OS === 'android'
      ? androidBackground({ service, battery, permissions: PermissionsAndroid, apiLevel: Platform.Version })
      : iosBackground({ location, tasks }),
});
