import type { Preference } from '../../database/preferences.ts';
import { ENGINE_ENTRIES } from '../../engine/sessionEntries.ts';
import { driverOrderPreference, driversPreference } from '../../garage/drivers.ts';
import { pitRulesPreference, racePreference } from '../../race/rules.ts';

// What a car and its pit wall both hold, and either may change. Nothing else of the entries passes between them.

/** Of a session: those that decide laps and stops. Its name, notes and video are not among them. */
export const WALL_ENTRY_KINDS = Object.values(ENGINE_ENTRIES).map(({ name }) => name);

/** Of the car: what its races are run by. */
export const WALL_SETTINGS: Preference<unknown>[] = [
  racePreference,
  pitRulesPreference,
  driversPreference,
  driverOrderPreference,
];
