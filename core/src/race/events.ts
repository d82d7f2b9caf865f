import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { defineOpenEntries } from '../database/entry.ts';
import type { DriverChange } from '../timing/laps/edits.ts';
import type { Lap } from '../timing/laps/lap.ts';
import { flagSpellsOf, type FlagChange, type FlagSpell } from './flags.ts';
import { raceClockSchema, type RaceClock } from './raceStatus.ts';
import type { RuleChange } from './sessionRules.ts';
import { litresSchema, type PitStop } from './stops/stop.ts';

const dipSchema = z.object({ atMs: z.number(), litres: litresSchema });

/** The crew's word on what the tank holds. */
export type Dip = z.infer<typeof dipSchema>;

/** Per session. */
export const fuelDips = defineOpenEntries('fuelDips', dipSchema, ({ atMs }) => String(atMs));
export const raceClock = defineOpenEntries('raceClock', raceClockSchema, () => 'race');

/** What stints and fuel are worked out from. Lists are in time order. */
export interface RaceEvents {
  stops: readonly PitStop[];
  /** The laps get their drivers from the same list, so laps and stints cannot disagree on who drove. */
  changes: readonly DriverChange[];
  dips: readonly Dip[];
  flags: readonly FlagSpell[];
  race: RaceClock | null;
}

/** The race's share of a session's record. */
export interface RaceRecord {
  entries: {
    rules: readonly RuleChange[];
    fuelDips: readonly Dip[];
    raceClock: readonly RaceClock[];
    flagChanges: readonly FlagChange[];
  };
  results: Pick<RaceEvents, 'stops' | 'changes'> & { laps: readonly Lap[] };
}

export function raceEventsOf({ entries, results }: RaceRecord): RaceEvents {
  const [race = null] = entries.raceClock;
  const [dips, flags] = [sortBy(entries.fuelDips, ['atMs']), flagSpellsOf(entries.flagChanges)];
  return { stops: results.stops, changes: results.changes, dips, flags, race };
}
