import type { Channel } from '@rtd/core/channels/channel';
import { PIT_CHANNELS } from '@rtd/core/race/channels';

/** What the pit timer's numbers are kept in, with their usual ranges. Fields show them in the user's own units. */
export const SPEED: Channel = { name: '', units: 'km/h', min: 0, max: 200, precision: 0, rateHz: 0 };
export const LITRES: Channel = { ...PIT_CHANNELS.fuel, max: 100 };
export const LITRES_A_LAP: Channel = { ...PIT_CHANNELS.fuelPerLap, max: 5 };
export const MILLISECONDS = PIT_CHANNELS.pitTime;
