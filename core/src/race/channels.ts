import type { Channel } from '../channels/channel.ts';

const amount = (name: string, units = '', precision = 0): Channel => ({
  name,
  units,
  precision,
  min: 0,
  max: 0,
  rateHz: 5,
});
const clock = (name: string): Channel => ({ ...amount(name, 'ms'), shownAs: 'clock' });

/** What the pit timer publishes to `readings`, NaN while unknown. */
export const PIT_CHANNELS = {
  pitTime: clock('Pit time'),
  stationary: clock('Stationary time'),
  leaveIn: clock('Leave in'),
  lastStop: clock('Last stop'),
  stops: amount('Stops made'),
  stint: clock('Stint time'),
  stintLeft: clock('Stint left'),
  driverTotal: clock('Driver total'),
  race: clock('Race time'),
  raceLeft: clock('Race left'),
  fuel: amount('Fuel left', 'L', 1),
  fuelPerLap: amount('Fuel per lap', 'L', 2),
  /** These two give the cautious end of the range. */
  lapsLeft: amount('Fuel laps', 'laps'),
  minutesLeft: amount('Fuel minutes', 'min'),
  windowOpens: amount('Pit from lap'),
  windowCloses: amount('Pit by lap'),
  stopsToGo: amount('Stops to go'),
} satisfies Record<string, Channel>;
