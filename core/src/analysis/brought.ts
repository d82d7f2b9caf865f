import { difference, differenceBy, intersectionBy, uniqBy } from 'es-toolkit';
import { memoizeLast } from '../base/memoizeLast.ts';
import type { Entry } from '../database/entry.ts';
import type { Preference, Settings } from '../database/preferences.ts';
import { mathChannelsPreference } from '../math/mathChannel.ts';
import { cornerMapsPreference } from './debrief/corners.ts';

/** Puts what a session has brought at the head of one of our lists. An item is stored only once it has been edited. */
const bringing =
  <Item>(list: Preference<Item[]>, idOf: (item: Item) => unknown) =>
  (settings: Settings, carried: readonly Entry[]): Settings => {
    const brought = list.read(carried);
    if (brought.length === 0) return settings;
    const joined = memoizeLast((ours: Item[]) =>
      uniqBy([...intersectionBy(ours, brought, idOf), ...brought, ...differenceBy(ours, brought, idOf)], idOf),
    );
    const toStore = <T>({ key }: Preference<T>, value: T) =>
      key === list.key ? (difference(value as Item[], brought) as T) : value;
    return {
      get: <T>(preference: Preference<T>) =>
        preference.key === list.key ? (joined(settings.get(list)) as T) : settings.get(preference),
      set: (preference, value) => settings.set(preference, toStore(preference, value)),
      suggest: (preference, value) => settings.suggest(preference, toStore(preference, value)),
    };
  };

export const withItsCorners = bringing(cornerMapsPreference, ({ lengthM }) => lengthM);
export const withItsMath = bringing(mathChannelsPreference, ({ name }) => name);
