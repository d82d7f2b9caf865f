import type { TimingPorts } from '@rtd/core/timing/liveTiming';
import * as Location from 'expo-location';
import { phoneLocator } from './phoneLocator';

export const trackServices = (): TimingPorts => ({ locate: phoneLocator(Location) });
