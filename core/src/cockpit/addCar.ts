import { intersection } from 'es-toolkit';
import { tyrePressuresPreference } from '../alarms/liveTyres.ts';
import { rulesPreference } from '../alarms/rule.ts';
import { correctionsPreference } from '../channels/corrections.ts';
import { usualAlarmsPreference } from '../dash/liveDash.ts';
import { screensPreference } from '../dash/screens.ts';
import type { Preference } from '../database/preferences.ts';
import { driverOrderPreference, seatedDriverPreference } from '../garage/drivers.ts';
import { mathChannelsPreference } from '../math/mathChannel.ts';
import { planRulesPreference } from '../race/plan/wishes.ts';
import { racePreference } from '../race/rules.ts';
import { carSourcesPreference, type SourceKind } from '../sources/kinds.ts';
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
  planRulesPreference,
  driverOrderPreference,
  seatedDriverPreference,
];

/** These name no one device. Someone who times with the phone alone must not be asked for a logger. */
const USUAL_SOURCES: SourceKind[] = ['logger', 'phone'];

/** Gives its id. A copy goes its own way from then on. */
export async function addCar({ garage, preferences }: Storage, name: string, copiedId?: string) {
  const id = await garage.add(name);
  const [from, to] = [await preferences.ofCar(copiedId ?? garage.carId()), await preferences.ofCar(id)];
  await Promise.all([
    to.suggest(carSourcesPreference, intersection(from.get(carSourcesPreference), USUAL_SOURCES)),
    ...(copiedId ? COPIED : []).map((preference) => to.set(preference, from.get(preference))),
  ]);
  return id;
}
