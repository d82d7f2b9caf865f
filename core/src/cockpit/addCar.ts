import { tyrePressuresPreference } from '../alarms/liveTyres.ts';
import { rulesPreference } from '../alarms/rule.ts';
import { correctionsPreference } from '../channels/corrections.ts';
import { usualAlarmsPreference } from '../dash/liveDash.ts';
import { screensPreference } from '../dash/screens.ts';
import type { Preference } from '../database/preferences.ts';
import { driverOrderPreference, seatedDriverPreference } from '../garage/drivers.ts';
import { mathChannelsPreference } from '../math/mathChannel.ts';
import { racePreference } from '../race/rules.ts';
import type { Storage } from '../storage/storage.ts';

/** Devices, the team, parts and whatever was measured are true of one car alone. */
const COPIED: Preference<unknown>[] = [
  screensPreference,
  rulesPreference,
  usualAlarmsPreference,
  tyrePressuresPreference,
  mathChannelsPreference,
  correctionsPreference,
  racePreference,
  driverOrderPreference,
  seatedDriverPreference,
];

/** Gives its id. A copy goes its own way from then on. */
export async function addCar({ garage, preferences }: Storage, name: string, copiedId?: string) {
  const id = await garage.add(name);
  if (copiedId) {
    const [from, to] = [await preferences.ofCar(copiedId), await preferences.ofCar(id)];
    await Promise.all(COPIED.map((preference) => to.set(preference, from.get(preference))));
  }
  return id;
}
