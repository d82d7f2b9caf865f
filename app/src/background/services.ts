import * as battery from 'expo-battery';
import * as location from 'expo-location';
import * as tasks from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import service from 'react-native-background-actions';
import { androidBackground } from './androidBackground';
import type { BackgroundServices } from './background';
import { iosBackground } from './iosBackground';

export const backgroundServices = (): BackgroundServices => ({
  background:
    Platform.OS === 'android'
      ? androidBackground({ service, battery, permissions: PermissionsAndroid, apiLevel: Platform.Version })
      : iosBackground({ location, tasks }),
});
