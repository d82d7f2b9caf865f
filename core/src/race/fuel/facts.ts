import type { Lap } from '../../timing/laps/lap.ts';
import type { RaceEvents } from '../events.ts';
import type { Pace } from '../pace.ts';
import type { RaceSettings } from '../rules.ts';
import type { Consumption } from './consumption.ts';
import type { FuelLog } from './fuelLog.ts';

/** What fuel is worked out from. */
export interface FuelFacts {
  log: FuelLog;
  laps: readonly Lap[];
  pace: Pace;
  events: RaceEvents;
  settings: RaceSettings;
  sessionStartMs: number;
  nowMs: number;
  /** On a pit wall: what the car last made of its sensors. */
  reportedUse?: Consumption;
}

/** Every amount is in its unit. A sensor that reads in percent gives laps and minutes even without the tank's size. */
export type Tank = { unit: 'litres'; size: number | null } | { unit: 'percent'; size: 100 };

export const tankOf = ({ log, settings }: FuelFacts): Tank =>
  log.isPercent && settings.tankL === null ? { unit: 'percent', size: 100 } : { unit: 'litres', size: settings.tankL };

/** Undefined until there is a clean lap. */
export const usualLapMs = ({ pace }: FuelFacts) => (pace.lapMs > 0 ? pace.lapMs : undefined);
