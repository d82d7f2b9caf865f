import { noop } from 'es-toolkit';
import { UserError } from '../../base/errors.ts';
import { memoizeLast } from '../../base/memoizeLast.ts';
import { entryKey, type EntryChange } from '../../database/entry.ts';
import { LIST_ORDERS, type Preference, type Settings } from '../../database/preferences.ts';
import { keepingDrivers, type Correction } from '../../engine/editing/corrections.ts';
import { stopEditor } from '../../engine/editing/stopEditor.ts';
import { createCrew } from '../../engine/live/crew.ts';
import type { SessionRecord } from '../../engine/results.ts';
import { undoing } from '../../engine/sessionEntries.ts';
import { driverNamed, rememberDriver } from '../../garage/drivers.ts';
import type { RaceClock, RaceStatus } from '../../race/raceStatus.ts';
import { followingRules, ruleChanges } from '../../race/sessionRules.ts';
import { earlyWordPreference, type EarlyWord } from '../wire/earlyWord.ts';
import type { LoggedChange, LoggedEdit } from '../wire/raceEdits.ts';
import type { TeamEntries } from './teamEntries.ts';

export interface CarOnWall {
  /** The one that is running, as last heard. */
  session(): RaceStatus['session'];
  /** That, or else the last. */
  sessionId(): string | null;
  record(): SessionRecord;
  nowMs(): number;
  isHeard(): boolean;
  motion(): { isFresh: boolean; isMoving: boolean };
}

const firstMoments = ({ results: { changes, laps } }: SessionRecord) => [
  changes.at(0)?.atMs ?? 0,
  laps.at(0)?.startMs ?? Infinity,
];

/** The crew's acts on a pit wall. They make the same entries as on the car's phone, by the same code. */
export function createWallCrew(team: TeamEntries, car: CarOnWall) {
  const valuesOf = memoizeLast((_entries: unknown) => new Map<string, unknown>());

  const settings: Settings = {
    get<T>(preference: Preference<T>) {
      const entries = team.state.get().settings;
      const values = valuesOf(entries);
      if (!values.has(preference.key)) values.set(preference.key, preference.read(entries));
      return values.get(preference.key) as T;
    },
    async set(preference, value) {
      // No list of the race's goes by its order, and the wall sees only part of the garage's drivers.
      const changes = preference.changesFor(value, settings.get(preference)).filter(({ kind }) => kind !== LIST_ORDERS);
      await Promise.all([team.enter({ settings: changes }), followRules()]);
    },
    suggest: (preference, value) => settings.set(preference, value),
  };

  /** So that a rule holds from when it was changed, and not from when the car hears of it. */
  const followRules = () =>
    car.session() && team.enter({ entries: followingRules(car.record().entries.rules, settings, car.nowMs) });

  async function correct(correction: Correction) {
    const before = car.record();
    const changes = correction(before, car.nowMs());
    await Promise.all([
      team.enter({ entries: changes }),
      team.enter({ entries: keepingDrivers(before.results, car.record()) }),
    ]);
    return undoing(before.entries, changes);
  }

  const crew = createCrew({
    preferences: settings,
    motion: car.motion,
    begin: noop,
    running() {
      const session = car.session();
      return session ? { session, correct } : undefined;
    },
  });

  /** Only a race clock keeps a session open, so a car that is out of reach without one may have begun another. */
  const isSessionSure = () =>
    car.session() !== null && (car.isHeard() || (car.record().entries.raceClock[0]?.endMs ?? -Infinity) > car.nowMs());
  const sayEarly = (word: Partial<EarlyWord>) =>
    settings.set(earlyWordPreference, { ...settings.get(earlyWordPreference), ...word });

  /** Each entry is still as the edit left it. The rules that a session runs under only follow the settings. */
  function canUndo({ sessionId, isUndone, ...edit }: LoggedEdit) {
    const stand = (changes: LoggedChange[], held: readonly EntryChange[]) =>
      changes.every(
        (change) =>
          change.kind === ruleChanges.name ||
          held.some((each) => entryKey(each) === entryKey(change) && each.json === change.json),
      );
    const held = team.state.get();
    const isInReach = sessionId === null || sessionId === car.sessionId();
    return !isUndone && isInReach && stand(edit.settings, held.settings) && stand(edit.entries, held.entries);
  }

  return {
    settings,
    correct,
    canUndo,

    crew: {
      ...crew,
      async startStop() {
        if (!car.session())
          throw new UserError('The car has no session yet. One begins when it moves, or with the race clock.');
        await crew.startStop();
      },
      async setDriver(name: string | null) {
        if (isSessionSure()) return crew.setDriver(name);
        const driver = name ? driverNamed(settings, name) : null;
        await Promise.all([
          rememberDriver(settings, driver),
          sayEarly({ seat: { utcMs: team.serverUtcMs(), driver } }),
        ]);
      },
      setFuel: (litres: number) =>
        isSessionSure() ? crew.setFuel(litres) : sayEarly({ fuel: { utcMs: team.serverUtcMs(), litres } }),
      async setRaceClock(race: RaceClock | null) {
        if (race && !isSessionSure()) {
          const utcMs = team.serverUtcMs() + race.startMs - car.nowMs();
          return sayEarly({ clock: { utcMs, lengthMs: race.endMs - race.startMs } });
        }
        await Promise.all([sayEarly({ clock: null }), car.session() && crew.setRaceClock(race)]);
      },
    },

    editor: stopEditor({
      preferences: settings,
      correct: (sessionId, correction) =>
        sessionId === car.sessionId()
          ? correct(correction)
          : Promise.reject(new UserError('The car has begun another session since.')),
      remember: (_sessionId, driver) => rememberDriver(settings, driver),
      // A session's first driver is entered at its start.
      startOf: async () => car.session()?.startMs ?? Math.min(...firstMoments(car.record())),
    }),

    async undo(edit: LoggedEdit) {
      if (!canUndo(edit)) throw new UserError('That has been changed again since.');
      const back = (changes: LoggedChange[]) => changes.map(({ kind, id, before }) => ({ kind, id, json: before }));
      await Promise.all([
        team.enter({ settings: back(edit.settings), entries: back(edit.entries), undoes: edit.id }),
        followRules(),
      ]);
    },
  };
}
