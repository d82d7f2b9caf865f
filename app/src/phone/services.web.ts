import * as battery from 'expo-battery';
import * as location from 'expo-location';
import * as network from 'expo-network';
import { AppState } from 'react-native';
import { browserSensors } from './browserSensors';
import { deviceServices } from './deviceServices';
import { phoneLocator } from './phoneLocator';

/** A browser has no TCP for Podium, and is not told of heat. */
export const phoneServices = () => ({
  ...deviceServices({ battery, network }),
  locate: phoneLocator(location),
  phoneSensors: browserSensors(navigator, AppState),
});
