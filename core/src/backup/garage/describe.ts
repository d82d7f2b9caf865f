import { attempt, compact, differenceBy, sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { countOf } from '../../channels/numbers.ts';
import { GARAGE } from '../../database/entries.ts';
import { entryKey, isUntouched, newerEntries, type Entry } from '../../database/entry.ts';
import { carsIn, carWithId, type Car } from '../../garage/cars.ts';
import { snapshotCollection } from '../../setup/steps/archive.ts';
import type { Change, Fate } from '../changes.ts';
import type { GaragePlan, Meeting } from './merge.ts';

const SETTINGS = 'Settings';
const OTHER_SETTINGS = 'Other choices';

const SUBJECTS = new Map([
  ['cars', 'Cars'],
  ['dashScreens', 'Screens'],
  ['alarmRules', 'Alarm rules'],
  ['mathChannels', 'Math channels'],
  ['channelCorrections', 'Channel corrections'],
  ['ownTracks', 'Your tracks'],
  ['drivers', 'Drivers'],
  ['pitRuleSets', 'Saved pit rules'],
  ['setupPresets', 'Presets'],
]);

const SETTING_NAMES = new Map([
  ['units', 'Units'],
  ['look', 'Colours'],
  ['pitRules', 'Pit timer'],
  ['race', 'Stints and fuel'],
  ['driverOrder', 'Driving order'],
  ['seatedDriver', 'Who is in the car'],
  ['speakAlarms', 'Spoken alarms'],
  ['lapCalls', 'Spoken lap times'],
  ['hideTimes', 'Hidden times'],
  ['loggerCars', 'Each logger’s car'],
  ['cornerLayouts', 'Corner names'],
  ['coachCues', 'Spoken tips'],
]);

const nameSchema = z.union(['title', 'name', 'channel'].map((field) => z.object({ [field]: z.string() })));

function nameOf({ kind, id, json }: Entry) {
  if (!SUBJECTS.has(kind)) return SETTING_NAMES.get(kind === 'preferences' ? id.split(' ')[0] : kind) ?? OTHER_SETTINGS;
  return Object.values(nameSchema.safeParse(attempt(() => JSON.parse(json ?? ''))[1]).data ?? { id })[0];
}

const MEASURED = ['heardChannels', 'mounting'];

/** The app's own bookkeeping means nothing to a racer. */
const isWorthTelling = (entry: Entry) =>
  SUBJECTS.has(entry.kind) || !(isUntouched(entry) || entry.kind === 'listOrders' || MEASURED.includes(entry.id));

const removesCar = (entry: Entry) => carsIn([entry]).some(({ isRemoved }) => isRemoved);

function changesIn({ ours, theirs, taken }: Meeting, car?: Car): Change[] {
  const held = new Map(ours.map((entry) => [entryKey(entry), entry]));
  const differs = (entry: Entry) => entry.json !== (held.get(entryKey(entry))?.json ?? null);
  const telling = (entry: Entry, fate: Fate) => ({
    subject: SUBJECTS.get(entry.kind) ?? SETTINGS,
    name: car ? `${nameOf(entry)} (${car.name})` : nameOf(entry),
    fate,
  });

  const changed = taken
    .filter(differs)
    .filter(isWorthTelling)
    .map((entry) => {
      const before = held.get(entryKey(entry));
      if (removesCar(entry) && before?.json) return telling(entry, 'removed');
      if (!SUBJECTS.has(entry.kind) || (entry.json && before?.json)) return telling(entry, 'updated');
      return before?.json ? telling(before, 'removed') : telling(entry, 'added');
    });
  const kept = differenceBy(theirs, taken, entryKey).filter(
    (entry) => entry.json && differs(entry) && !isUntouched(entry),
  );
  return [...changed, ...kept.filter(isWorthTelling).map((entry) => telling(entry, 'kept'))];
}

/** One screen called Race in place of another is, to the user, an update. */
function withReplacements(changes: Change[]) {
  const all = new Set(changes.map((change) => JSON.stringify(change)));
  const has = (change: Change, fate: Fate) => all.has(JSON.stringify({ ...change, fate }));
  const isReplaced = (change: Change) => change.fate !== 'kept' && has(change, 'removed') && has(change, 'added');
  return changes.map((change): Change => (isReplaced(change) ? { ...change, fate: 'updated' } : change));
}

export function garageChanges({ meetings, documents }: GaragePlan): Change[] {
  const subjects = [...SUBJECTS.values(), SETTINGS];
  const garage = meetings.filter(({ owner }) => owner === GARAGE).flatMap(({ ours, taken }) => [...ours, ...taken]);
  const all = carsIn(newerEntries([], garage));
  const told = meetings.flatMap((each) => changesIn(each, all.length > 1 ? carWithId(all, each.owner) : undefined));
  const changes = uniqBy(withReplacements(told), (change) => JSON.stringify(change));
  const snapshots = documents.filter(({ collection }) => collection === snapshotCollection.name).length;
  return compact([
    ...sortBy(changes, [({ subject }) => subjects.indexOf(subject), ({ name }) => name === OTHER_SETTINGS, 'name']),
    snapshots > 0 && { subject: 'Logger setups', name: countOf(snapshots, 'snapshot'), fate: 'added' },
  ]);
}
