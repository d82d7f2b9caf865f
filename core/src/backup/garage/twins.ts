import { differenceBy, intersection, isEqual, omit, sortBy, union } from 'es-toolkit';
import { rulesLacking } from '../../alarms/fitting.ts';
import { rulesPreference } from '../../alarms/rule.ts';
import { isSameName, type Channel } from '../../channels/channel.ts';
import { correctChannels, correctionsPreference } from '../../channels/corrections.ts';
import { UNIT_SYSTEMS, unitsPreference } from '../../channels/display.ts';
import { heardChannelsPreference } from '../../channels/liveCorrections.ts';
import { isAsReadyMade, isSameScreen } from '../../dash/readyMade.ts';
import { screensPreference, type DashScreen } from '../../dash/screens.ts';
import { entryKey, isUntouched, RANKS, type Entry } from '../../database/entry.ts';
import type { Preference } from '../../database/preferences.ts';
import { carWithId } from '../../garage/cars.ts';
import { mathChannelsPreference } from '../../math/mathChannel.ts';
import type { Storage } from '../../storage/storage.ts';

// Two devices may each make the same thing under another id: a Race screen, a rule for the coolant, a math channel.

/** Ranks just above the entry, and so still below any later edit of it. Null deletes it. */
export const amended = (entry: Entry, value: unknown): Entry => ({
  ...entry,
  json: value === null ? null : JSON.stringify(value),
  revision: entry.revision + 1,
});

/** How many items of a list people have made, changed or deleted. */
export const workIn = (entries: readonly Entry[], list: string) =>
  entries.filter((entry) => entry.kind === list && !isUntouched(entry)).length;

/** The entries that leave one of each such pair, or tell the two apart. Either device comes to the same ones. */
export async function settleTwins(storage: Storage, owner: string, ours: Entry[], theirs: Entry[]): Promise<Entry[]> {
  const channels = await lastChannels(storage, owner);
  const choices = [storage.preferences.get(unitsPreference), ...Object.values(UNIT_SYSTEMS)];

  /** Each item that only we know with each that only they know, the older first. */
  function pairsIn<T>(list: Preference<T[]>) {
    const their = itemsOnlyIn(theirs, ours, list);
    return itemsOnlyIn(ours, theirs, list).flatMap((one) =>
      their.map((other) => sortBy([one, other], [({ entry }) => entry.revision, ({ entry }) => entry.id])),
    );
  }

  // Version 1 did not note who made a screen, so it is held against those that the app would make.
  const isReadyMade = ({ entry, item }: { entry: Entry; item: DashScreen }) =>
    isUntouched(entry) ||
    (entry.revision < RANKS.dated && choices.some((units) => isAsReadyMade(item, channels, units)));

  const screens = pairsIn(screensPreference)
    .filter(([one, other]) => areAlike(one.item, other.item))
    .flatMap(
      (pair) =>
        sortBy(pair, ['work']).find((screen) => isReadyMade(screen) || isSameScreen(pair[0].item, pair[1].item)) ?? [],
    );

  const rules = pairsIn(rulesPreference).flatMap(([older, newer]) => {
    const isOutranked = isUntouched(older.entry) && !isUntouched(newer.entry);
    return isOutranked && rulesLacking([newer.item], [older.item], channels).length === 0 ? older : [];
  });

  const formulas = pairsIn(mathChannelsPreference)
    .filter(([one, other]) => isSameName(one.item.name, other.item.name))
    .map(([{ entry, item }, newer]) => {
      const isRepeat = isEqual(omit(item, ['id']), omit(newer.item, ['id']));
      return amended(entry, isRepeat ? null : { ...item, name: `${item.name.slice(0, 32)} (older)` });
    });

  return [...[...screens, ...rules].map(({ entry }) => amended(entry, null)), ...formulas];
}

function itemsOnlyIn<T>(entries: Entry[], others: Entry[], list: Preference<T[]>) {
  const work = workIn(entries, list.key);
  return differenceBy(entries, others, entryKey).flatMap((entry) =>
    list.read([entry]).map((item) => ({ entry, item, work })),
  );
}

/** By name, or by most of their gauges. */
function areAlike(one: DashScreen, other: DashScreen) {
  const [some, others] = [one, other].map(({ gauges }) => gauges.map(({ type, channel }) => `${type} ${channel}`));
  return one.title === other.title || 2 * intersection(some, others).length > union(some, others).length;
}

/** What the car last sent to this device. Version 1 kept that only with a session. */
async function lastChannels({ garage, sessions }: Storage, carId: string): Promise<readonly Channel[]> {
  const car = carWithId(garage.state.get().all, carId);
  if (!car) return [];
  const preferences = garage.settingsOf(car);
  const heard = preferences.get(heardChannelsPreference).map((channel) => ({ ...channel, precision: 0, rateHz: 0 }));
  if (heard.length > 0) return correctChannels(heard, preferences.get(correctionsPreference));
  const driven = (await sessions.list()).find((session) => session.source === 'live' && session.carId === car.id);
  return driven ? sessions.channels(driven.id) : [];
}
