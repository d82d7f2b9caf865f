import { isEqual } from 'es-toolkit';
import { correctionsPreference } from '../../channels/corrections.ts';
import type { Preference, Preferences, Settings } from '../../database/preferences.ts';
import type { ListedCar } from '../../garage/cars.ts';
import { ownCarOf } from '../cars.ts';
import type { Session } from '../session.ts';

/**
 * A session of one of our cars is read with that car's settings. Any other keeps its corrections among its own entries,
 * since what is wrong with our sensors says nothing of theirs, and takes what else it has not brought from the current car.
 */
export async function settingsOf(
  session: Session | undefined,
  preferences: Preferences,
  all: readonly ListedCar[],
): Promise<Settings> {
  if (!session) return preferences;
  const car = ownCarOf(session, all);
  if (car) return preferences.ofCar(car.id);
  const own = await preferences.ofCar(session.id);
  const holderOf = (preference: Preference<unknown>) =>
    preference.key === correctionsPreference.key || !isEqual(own.get(preference), preference.initial)
      ? own
      : preferences;
  return {
    get: (preference) => holderOf(preference).get(preference),
    set: (preference, value) => holderOf(preference).set(preference, value),
    suggest: (preference, value) => holderOf(preference).suggest(preference, value),
  };
}
