import { isEqual, pick, uniqBy } from 'es-toolkit';
import { UserError, type Job } from '../../base/errors.ts';
import { entering } from '../../database/entry.ts';
import { driverNamed, knowDriver, type Driver } from '../../garage/drivers.ts';
import { racePreference, type RaceSettings } from '../../race/rules.ts';
import { ruleChanges } from '../../race/sessionRules.ts';
import type { Details } from '../../sessions/details.ts';
import type { Storage } from '../../storage/storage.ts';
import { lapEdits } from '../../timing/laps/edits.ts';
import type { Results } from '../results.ts';
import { namingDriverAt, type Correction } from './corrections.ts';
import type { Editor } from './editor.ts';
import { timeAgain } from './timedWith.ts';

/** In the order in which they first drove. Null is one whose name is not known. */
export function driversIn({ laps, changes }: Pick<Results, 'laps' | 'changes'>): (Driver | null)[] {
  const ofLaps = laps.map(({ driverId: id, driver: name }) => (id && name ? { id, name } : null));
  return ofLaps.length > 0 ? uniqBy(ofLaps, (driver) => driver?.id) : [changes.at(0)?.driver ?? null];
}

/** Puts `name` wherever the driver with that id drove. Null is one whose name is not known, and so is a blank. */
export interface Renaming {
  driverId: string | null;
  name: string;
}

/** All at once, so that two can change places. */
const renamingDrivers =
  (renamed: Map<string | null, Driver | null>, startMs: number): Correction =>
  (record, nowMs) => {
    const { changes } = record.results;
    const unnamedStart = changes.some(({ atMs }) => atMs <= startMs) ? [] : [{ atMs: startMs, driver: null }];
    const replacing = (driver: Driver | null) => renamed.get(driver?.id ?? null);
    return [
      ...[...unnamedStart, ...changes].flatMap(({ atMs, driver }) => {
        const now = replacing(driver);
        return now === undefined ? [] : namingDriverAt(atMs, now)(record, nowMs);
      }),
      ...record.entries.lapEdits.flatMap(({ atMs, driver }) => {
        const now = driver === undefined ? undefined : replacing(driver);
        return now === undefined ? [] : entering(lapEdits, { atMs, driver: now });
      }),
    ];
  };

const tankOf = (race: RaceSettings) => pick(race, ['tankL', 'plannedPerLapL', 'usesFuelSensors']);

/** A tank that was only copied from the car that it leaves gives way to that of the car that it joins. */
const changingTank =
  (left: RaceSettings, joined: RaceSettings): Correction =>
  ({ entries }) =>
    entries.rules.flatMap(({ atMs, race }) =>
      race && isEqual(tankOf(race), tankOf(left))
        ? entering(ruleChanges, { atMs, race: { ...race, ...tankOf(joined) } })
        : [],
    );

export interface Relabelling extends Partial<Pick<Details, 'whose' | 'carId' | 'theirCar' | 'conditions'>> {
  drivers?: readonly Renaming[];
}

/** Says whose a session is, with its car, drivers and conditions. Where its new car reads it otherwise, it is timed again. */
export async function relabelSession(
  needs: Storage & { editor: Editor },
  sessionId: string,
  { drivers = [], ...details }: Relabelling,
  job: Job = {},
) {
  const { editor, preferences, sessions } = needs;
  const before = await sessions.get(sessionId);
  if (!before) throw new UserError('That session has been deleted.');
  const after = { ...before, ...details };
  const [wasTheirs, isTheirs] = [before, after].map(({ whose }) => whose === 'someoneElses');
  const changesCar = after.carId !== before.carId || isTheirs !== wasTheirs;
  if (changesCar && before.status === 'recording') throw new UserError('End the session before changing its car.');

  const raceSettings = async (isUnknown: boolean) =>
    isUnknown ? racePreference.initial : (await sessions.settingsOf(sessionId)).get(racePreference);
  const left = await raceSettings(wasTheirs);
  await sessions.update(sessionId, details);

  if (drivers.length > 0) {
    const renamed = new Map(
      drivers.map(({ driverId, name }) => [driverId, name.trim() ? driverNamed(preferences, name) : null]),
    );
    await editor.correct(sessionId, renamingDrivers(renamed, before.startMs));
    if (!isTheirs) for (const driver of renamed.values()) await knowDriver(preferences, driver);
  }
  if (!changesCar) return;
  await editor.correct(sessionId, changingTank(left, await raceSettings(isTheirs)));
  await timeAgain(needs, job, [sessionId]);
}
