import * as battery from 'expo-battery';
import * as network from 'expo-network';
import { deviceServices } from './deviceServices';

/** A browser has no TCP for Podium, and is not told of heat. */
export const liveServices = () => deviceServices({ battery, network });
