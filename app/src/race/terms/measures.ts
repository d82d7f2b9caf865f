import type { Channel } from '@rtd/core/channels/channel';
import { PIT_CHANNELS } from '@rtd/core/race/channels';

/** What the pit timer's numbers are kept in. Fields show them in the user's own units. */
export const SPEED: Channel = { name: '', units: 'km/h', min: 0, max: 0, precision: 0, rateHz: 0 };
export const { fuel: LITRES, pitTime: MILLISECONDS } = PIT_CHANNELS;
