import { UserError } from '../../base/errors.ts';
import { deleting, entering, type EntryChange } from '../../database/entry.ts';
import type { Settings } from '../../database/preferences.ts';
import { driverNamed, rememberDriver, seatedDriverPreference, setDriverOrder } from '../../garage/drivers.ts';
import { fuelDips, raceClock } from '../../race/events.ts';
import type { RaceClock } from '../../race/raceStatus.ts';
import { handStarts } from '../../race/stops/edits.ts';
import { litresSchema, runningStop } from '../../race/stops/stop.ts';
import { correctingStop, type Correction } from '../editing/corrections.ts';
import { seating, takingTheStart, unseatingDeleted } from './seating.ts';

interface Needs {
  preferences: Settings;
  motion(): { isFresh: boolean; isMoving: boolean };
  /** Begins a session, unless one is running. */
  begin(): void;
  running(): { session: { startMs: number }; correct(correction: Correction): Promise<EntryChange[]> } | undefined;
}

export const settingClock =
  (race: RaceClock | null): Correction =>
  (record, nowMs) => {
    const before = record.entries.raceClock;
    if (!race) return before.map((set) => deleting(raceClock, set));
    return [entering(raceClock, race), ...(before.length === 0 ? takingTheStart(race)(record, nowMs) : [])];
  };

/** What the crew says of the present. The past is corrected with the editor. */
export function createCrew({ preferences, motion, begin, running }: Needs) {
  /** A race, a stop or a fuel level needs a session to belong to. */
  async function enter(correction: Correction) {
    begin();
    await running()!.correct(correction);
  }

  return {
    startStop: () => enter((_record, atMs) => [entering(handStarts, { atMs })]),

    /** Gives the way to undo it. */
    async endStop() {
      const live = running();
      const undo = await live?.correct((record, nowMs) => {
        const stop = runningStop(record.results.stops);
        return stop ? correctingStop(stop, { endMs: nowMs })(record, nowMs) : [];
      });
      return async () => void (await live?.correct(() => undo ?? []));
    },

    /** Who is in the car. */
    async setDriver(name: string | null) {
      const [driver, live] = [name ? driverNamed(preferences, name) : null, running()];
      const { isFresh, isMoving } = motion();
      await Promise.all([
        rememberDriver(preferences, driver),
        live?.correct(seating(driver, live.session.startMs, isFresh && !isMoving)) ??
          preferences.set(seatedDriverPreference, driver?.id ?? null),
      ]);
    },

    async setDriverOrder(names: readonly string[]) {
      await Promise.all([setDriverOrder(preferences, names), running()?.correct(unseatingDeleted(motion().isMoving))]);
    },

    /** What the tank holds now. */
    async setFuel(litres: number) {
      const { error } = litresSchema.safeParse(litres);
      if (error) throw new UserError(error.issues[0].message);
      await enter((_record, atMs) => [entering(fuelDips, { atMs, litres })]);
    },

    setRaceClock: (race: RaceClock | null) => enter(settingClock(race)),
  };
}

export type Crew = ReturnType<typeof createCrew>;
