import { UserError } from '../../base/errors.ts';
import { deleting, entering } from '../../database/entry.ts';
import type { Preferences } from '../../database/preferences.ts';
import { driverNamed, rememberDriver, seatedDriverPreference, setDriverOrder } from '../../garage/drivers.ts';
import { fuelDips, raceClock } from '../../race/events.ts';
import type { RaceClock } from '../../race/raceStatus.ts';
import { handStarts } from '../../race/stops/edits.ts';
import { litresSchema, runningStop } from '../../race/stops/stop.ts';
import type { Recorder } from '../../recording/recorder.ts';
import type { Feed } from '../../sources/feed.ts';
import { correctingStop, type Correction } from '../editing/corrections.ts';
import type { LiveEngine } from './liveEngine.ts';
import { seating, takingTheStart, unseatingDeleted } from './seating.ts';

interface Needs {
  preferences: Preferences;
  feed: Pick<Feed, 'state'>;
  recorder: Pick<Recorder, 'begin' | 'keepUntil'>;
  engine: Pick<LiveEngine, 'running'>;
}

const settingClock =
  (race: RaceClock | null): Correction =>
  (record, nowMs) => {
    const before = record.entries.raceClock;
    if (!race) return before.map((set) => deleting(raceClock, set));
    return [entering(raceClock, race), ...(before.length === 0 ? takingTheStart(race)(record, nowMs) : [])];
  };

/** What the crew says of the present. The past is corrected with the editor. */
export function createCrew({ preferences, feed, recorder, engine }: Needs) {
  /** A race, a stop or a fuel level needs a session to belong to. */
  async function enter(correction: Correction) {
    recorder.begin();
    await engine.running()!.correct(correction);
  }

  return {
    startStop: () => enter((_record, atMs) => [entering(handStarts, { atMs })]),

    /** Gives the way to undo it. */
    async endStop() {
      const live = engine.running();
      const undo = await live?.correct((record, nowMs) => {
        const stop = runningStop(record.results.stops);
        return stop ? correctingStop(stop, { endMs: nowMs })(record, nowMs) : [];
      });
      return async () => void (await live?.correct(() => undo ?? []));
    },

    /** Who is in the car. */
    async setDriver(name: string | null) {
      const [driver, live] = [name ? driverNamed(preferences, name) : null, engine.running()];
      const { isFresh, isMoving } = feed.state.get();
      await Promise.all([
        rememberDriver(preferences, driver),
        live?.correct(seating(driver, live.session.startMs, isFresh && !isMoving)) ??
          preferences.set(seatedDriverPreference, driver?.id ?? null),
      ]);
    },

    async setDriverOrder(names: readonly string[]) {
      await Promise.all([
        setDriverOrder(preferences, names),
        engine.running()?.correct(unseatingDeleted(feed.state.get().isMoving)),
      ]);
    },

    /** What the tank holds now. */
    async setFuel(litres: number) {
      const { error } = litresSchema.safeParse(litres);
      if (error) throw new UserError(error.issues[0].message);
      await enter((_record, atMs) => [entering(fuelDips, { atMs, litres })]);
    },

    /** While it is set, the session lasts until the flag, however long the car rests. */
    async setRaceClock(race: RaceClock | null) {
      await Promise.all([enter(settingClock(race)), recorder.keepUntil(race?.endMs ?? null)]);
    },
  };
}
