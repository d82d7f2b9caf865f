import { groupBy, mapValues, sortBy } from 'es-toolkit';
import { entering, type EntryChange, type EntryKind } from '../database/entry.ts';
import { itemsOf } from '../database/shelf.ts';
import { raceChoice } from '../outings/outing.ts';
import { fuelDips, raceClock } from '../race/events.ts';
import { flagChanges } from '../race/flags.ts';
import { officialLaps } from '../race/officialLaps.ts';
import { ruleChanges } from '../race/sessionRules.ts';
import { handStarts, stopEdits } from '../race/stops/edits.ts';
import { chosenTrack, driverChanges, lapEdits } from '../timing/laps/edits.ts';

/** The entries that the engine reads, each under its stored name. */
export const ENGINE_ENTRIES = {
  chosenTrack,
  rules: ruleChanges,
  lapEdits,
  driverChanges,
  stopEdits,
  handStarts,
  raceClock,
  fuelDips,
  raceChoice,
  flagChanges,
  officialLaps,
};

type Name = keyof typeof ENGINE_ENTRIES;

export type SessionEntries = {
  [Each in Name]: (typeof ENGINE_ENTRIES)[Each] extends EntryKind<infer Item> ? readonly Item[] : never;
};

const KINDS = ENGINE_ENTRIES as Record<Name, EntryKind<unknown>>;

const NO_ENTRIES: SessionEntries = mapValues(ENGINE_ENTRIES, () => []);

/** Each list is in the order of its ids, so that it does not matter in which order the entries came. */
export function withChanges(entries: SessionEntries, changes: readonly EntryChange[]): SessionEntries {
  const changesTo = groupBy(changes, ({ kind }) => kind);
  return mapValues(KINDS, (kind, name) => {
    if (!changesTo[name]) return entries[name];
    const byId = new Map<string, unknown[]>(entries[name].map((item) => [kind.idOf(item), [item]]));
    for (const change of changesTo[name]) byId.set(change.id, itemsOf(kind, [change]));
    return sortBy([...byId], [([id]) => id]).flatMap(([, items]) => items);
  }) as SessionEntries;
}

export const sessionEntriesOf = (changes: readonly EntryChange[]) => withChanges(NO_ENTRIES, changes);

/** What puts these entries back as they are now, after the changes have been made. */
export const undoing = (entries: SessionEntries, changes: readonly EntryChange[]) =>
  changes.map((change): EntryChange => {
    const kind = KINDS[change.kind as Name];
    const item = entries[change.kind as Name].find((each) => kind.idOf(each) === change.id);
    return item ? entering(kind, item) : { ...change, json: null };
  });
