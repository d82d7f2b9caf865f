import { differenceWith, isEqual, pick, pickBy, uniqBy } from 'es-toolkit';
import { UserError, type Job } from '../../base/errors.ts';
import { entering } from '../../database/entry.ts';
import { driverNamed, knowDriver, type Driver } from '../../garage/drivers.ts';
import { racePreference, type RaceSettings } from '../../race/rules.ts';
import { ruleChanges } from '../../race/sessionRules.ts';
import type { Details } from '../../sessions/details.ts';
import type { Storage } from '../../storage/storage.ts';
import { lapEdits } from '../../timing/laps/edits.ts';
import { loadRecord } from '../storedRecord.ts';
import { namingDriverAt, type Correction } from './corrections.ts';
import type { Editor } from './editor.ts';
import { timeAgain } from './timedWith.ts';

/** Whose a session is, with its car, drivers and conditions. */
export interface Labels extends Pick<Details, 'whose' | 'carId' | 'theirCar' | 'conditions'> {
  /** `name` goes wherever the driver with that id drove. Null is one whose name is not known, and so is a blank. */
  drivers: { driverId: string | null; name: string }[];
}

async function existing({ sessions }: Storage, sessionId: string) {
  const session = await sessions.get(sessionId);
  if (!session) throw new UserError('That session has been deleted.');
  return session;
}

/** Its drivers are in the order in which they first drove. */
export async function labelsOf(storage: Storage, sessionId: string): Promise<Labels> {
  const session = await existing(storage, sessionId);
  const { laps, changes } = (await loadRecord(storage, sessionId)).results;
  const seated = changes.at(0)?.driver;
  const driven = laps.length > 0 ? laps : [{ driverId: seated?.id ?? null, driver: seated?.name }];
  const drivers = driven.map(({ driverId, driver }) => ({ driverId, name: driver ?? '' }));
  return {
    ...pick(session, ['whose', 'carId', 'theirCar', 'conditions']),
    drivers: uniqBy(drivers, ({ driverId }) => driverId),
  };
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

/** Enters only what differs. Where its new car reads its speed or position otherwise, the session is timed again. */
export async function relabelSession(
  needs: Storage & { editor: Editor },
  sessionId: string,
  labels: Partial<Labels>,
  job: Job = {},
) {
  const { editor, preferences, sessions } = needs;
  const [{ status, startMs }, before] = [await existing(needs, sessionId), await labelsOf(needs, sessionId)];
  const { drivers, ...after } = { ...before, ...labels };
  const [wasTheirs, isTheirs] = [before, after].map(({ whose }) => whose === 'someoneElses');
  const changesCar = after.carId !== before.carId || isTheirs !== wasTheirs;
  if (changesCar && status === 'recording') throw new UserError('End the session before changing its car.');

  const raceSettings = async (isUnknown: boolean) =>
    isUnknown ? racePreference.initial : (await sessions.settingsOf(sessionId)).get(racePreference);
  const left = await raceSettings(wasTheirs);
  await sessions.update(
    sessionId,
    pickBy({ ...after, theirCar: after.theirCar.trim() }, (value, field) => value !== before[field]),
  );

  const driverOf = ({ name }: { name: string }) => (name.trim() ? driverNamed(preferences, name) : null);
  const renamed = new Map(
    differenceWith(drivers, before.drivers, isEqual).map((each) => [each.driverId, driverOf(each)]),
  );
  if (renamed.size > 0) await editor.correct(sessionId, renamingDrivers(renamed, startMs));
  if (after.whose === 'own') for (const each of drivers) await knowDriver(preferences, driverOf(each));

  if (!changesCar) return;
  await editor.correct(sessionId, changingTank(left, await raceSettings(isTheirs)));
  await timeAgain(needs, job, [sessionId]);
}
