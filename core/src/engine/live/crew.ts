import { UserError } from '../../base/errors.ts';
import { deleting, entering } from '../../database/entry.ts';
import type { Preferences } from '../../database/preferences.ts';
import {
  driverNamed,
  rememberDriver,
  seatedDriverPreference,
  setDriverOrder,
  type Driver,
} from '../../garage/drivers.ts';
import { fuelDips, raceClock } from '../../race/events.ts';
import type { RaceClock } from '../../race/raceStatus.ts';
import { handStarts } from '../../race/stops/edits.ts';
import { isDuring, litresSchema, runningStop } from '../../race/stops/stop.ts';
import type { Recorder } from '../../recording/recorder.ts';
import type { Feed } from '../../sources/feed.ts';
import { driverChanges } from '../../timing/laps/edits.ts';
import { correctingStop, namingDriverAt, type Correction } from '../editing/corrections.ts';
import type { LiveEngine } from './liveEngine.ts';

interface Needs {
  preferences: Preferences;
  feed: Pick<Feed, 'state'>;
  recorder: Pick<Recorder, 'begin' | 'keepUntil'>;
  engine: Pick<LiveEngine, 'running'>;
}

/** Nobody changes seats in less. */
const QUICKEST_CHANGE_MS = 10_000;

/** Nobody gets in at speed, so unless the car is standing this corrects who left the last stop. */
const seating =
  (driver: Driver | null, sessionStartMs: number, isStanding: boolean): Correction =>
  (record, nowMs) => {
    const { laps, stops, changes } = record.results;
    const seatedMs = changes.at(-1)?.atMs ?? sessionStartMs;
    const stop = stops.findLast(
      (each) =>
        each.confirmed &&
        (each.endMs ?? Infinity) >= seatedMs &&
        (each.endMs === null || isDuring(each, seatedMs) || each.stationaryMs >= QUICKEST_CHANGE_MS),
    );
    if (stop && (stop.endMs === null || !isStanding)) return correctingStop(stop, { goesOut: driver })(record, nowMs);
    const isSwap = changes.at(-1)?.driver && laps.some(({ halfwayMs }) => halfwayMs > seatedMs);
    return isSwap
      ? [entering(driverChanges, { atMs: nowMs, driver })]
      : namingDriverAt(seatedMs, driver)(record, nowMs);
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

    setDriverOrder: (names: readonly string[]) => setDriverOrder(preferences, names),

    /** What the tank holds now. */
    async setFuel(litres: number) {
      const { error } = litresSchema.safeParse(litres);
      if (error) throw new UserError(error.issues[0].message);
      await enter((_record, atMs) => [entering(fuelDips, { atMs, litres })]);
    },

    /** While it is set, the session lasts until the flag, however long the car rests. */
    async setRaceClock(race: RaceClock | null) {
      await Promise.all([
        enter(({ entries }) =>
          race ? [entering(raceClock, race)] : entries.raceClock.map((set) => deleting(raceClock, set)),
        ),
        recorder.keepUntil(race?.endMs ?? null),
      ]);
    },
  };
}
