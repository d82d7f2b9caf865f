import type { EntryChange, EntryKind } from '../../database/entry.ts';
import { isEntryOf, isReadable, type Preference } from '../../database/preferences.ts';
import { itemsOf } from '../../database/shelf.ts';
import { ENGINE_ENTRIES } from '../../engine/sessionEntries.ts';
import { PLAN_SETTINGS } from '../../race/plan/wishes.ts';
import { pitRulesPreference, racePreference } from '../../race/rules.ts';
import { earlyWordPreference } from './earlyWord.ts';
import { cannedPreference } from './orders.ts';

// What a car and its pit wall both hold, and either may change. Nothing else of the entries passes between them.

/** Of a session: those that decide laps and stops. Its name, notes and video are not among them. */
export const WALL_ENTRY_KINDS = Object.values(ENGINE_ENTRIES).map(({ name }) => name);

/** Of the car: what its races are run by. */
export const WALL_SETTINGS: Preference<unknown>[] = [
  racePreference,
  pitRulesPreference,
  ...PLAN_SETTINGS,
  earlyWordPreference,
  cannedPreference,
];

const { rules, driverChanges, stopEdits, handStarts, raceClock, fuelDips, flagChanges } = ENGINE_ENTRIES;
const crewsFlags = { ...flagChanges, schema: flagChanges.schema.refine(({ by }) => by === 'crew') };
const RACE_KINDS: EntryKind<unknown>[] = [rules, driverChanges, stopEdits, handStarts, raceClock, fuelDips, crewsFlags];

// A crew link may write these, and no others.

export function isRaceEntry(change: EntryChange) {
  const kind = RACE_KINDS.find(({ name }) => name === change.kind);
  if (!kind) return false;
  if (change.json === null) return kind !== crewsFlags || change.id.startsWith('crew ');
  return itemsOf(kind, [change]).some((item) => kind.idOf(item) === change.id);
}

export const isRaceSetting = (change: EntryChange) =>
  WALL_SETTINGS.some((setting) => isEntryOf(setting, change) && isReadable(setting, change));
