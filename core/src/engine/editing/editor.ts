import type { Job } from '../../base/errors.ts';
import { createListeners } from '../../base/listeners.ts';
import { createTurns } from '../../base/turns.ts';
import { sessionsHolding } from '../../database/documents.ts';
import { entering } from '../../database/entry.ts';
import { driverNamed, rememberDriver, type Driver } from '../../garage/drivers.ts';
import { raceChoice } from '../../outings/outing.ts';
import type { Stint } from '../../race/raceStatus.ts';
import { todaysRules } from '../../race/sessionRules.ts';
import type { CrewsWord } from '../../race/stops/edits.ts';
import type { PitStop } from '../../race/stops/stop.ts';
import { learnedLanes } from '../../race/tracker/pitLane.ts';
import type { Storage } from '../../storage/storage.ts';
import type { LapEdit } from '../../timing/laps/edits.ts';
import type { Lap } from '../../timing/laps/lap.ts';
import type { Track } from '../../tracks/track.ts';
import { outdatedResults, type RecordNews, type SessionCopy } from '../copies/sessionCopy.ts';
import { takeInCopies, type Intake } from '../copies/takeIn.ts';
import {
  choosingTrack,
  correctingStop,
  editingLap,
  namingDriverAt,
  takingPitRules,
  type Correction,
} from './corrections.ts';
import { measureAgain } from './measureAgain.ts';
import { mergeIntoStored, mergeOnDash } from './mergeRecord.ts';
import { storedSession, type EditableSession, type Search } from './storedSession.ts';

/** Drivers are given by name, and null is one whose name is not known. */
export type LapCorrection = Omit<LapEdit, 'atMs' | 'driver'> & { driver?: string | null };
export type StopCorrection = Omit<CrewsWord, 'goesOut' | 'isRemoved'>;

/** Corrects any session, and needs only the storage. A session that is on the dash is corrected there. */
export function createEditor(storage: Storage, onDash?: (sessionId: string) => EditableSession | undefined) {
  const { documents, preferences, sessions, tracks } = storage;
  const [inTurn, oneIntakeAtATime] = [createTurns(), createTurns()];
  const intakes = createListeners();
  const driverOf = (name?: string | null) =>
    name ? driverNamed(preferences, name) : name === undefined ? undefined : null;

  const correct = (sessionId: string, correction: Correction, search?: Search) =>
    onDash?.(sessionId)?.correct(correction, search) ??
    inTurn(() => storedSession(storage, sessionId).correct(correction, search));

  function mergeRecord(sessionId: string, news: RecordNews) {
    const live = onDash?.(sessionId);
    return live ? mergeOnDash(storage, sessionId, news, live) : inTurn(() => mergeIntoStored(storage, sessionId, news));
  }

  /** A newcomer joins the driving order of the session's own car, and somebody else's driver joins none. */
  async function remember(sessionId: string, driver: Driver | null | undefined) {
    if (driver && (await sessions.get(sessionId))?.whose !== 'someoneElses')
      await rememberDriver(await sessions.settingsOf(sessionId), driver);
  }

  return {
    correct,

    /** The one way in for sessions from elsewhere. It gives what each has gained. */
    takeInCopies: (copies: AsyncIterable<SessionCopy>, onRead?: Intake['onRead']) =>
      oneIntakeAtATime(() => takeInCopies({ storage, mergeRecord, onRead }, copies)).finally(intakes.emit),
    onCopiesTakenIn: intakes.subscribe,

    /** Takes in what others have entered for a session, whether it is running or has ended. Its results follow. */
    mergeEntries: (sessionId: string, entries: RecordNews['entries']) => mergeRecord(sessionId, { entries }),

    /** Those that a kill cut short. */
    async finishMerges() {
      for (const sessionId of await sessionsHolding(storage.database, outdatedResults))
        await mergeRecord(sessionId, { entries: [], isOutdated: true });
    },

    async editLap(sessionId: string, lap: Lap, fields: LapCorrection) {
      const driver = driverOf(fields.driver);
      await correct(sessionId, editingLap(lap, { ...fields, driver }));
      await remember(sessionId, driver);
    },

    /** `name` is who drove on from it. */
    async correctStop(sessionId: string, stop: PitStop, fields: StopCorrection, name?: string | null) {
      const goesOut = driverOf(name);
      await correct(sessionId, correctingStop(stop, { ...fields, goesOut }));
      await remember(sessionId, goesOut);
    },

    /** Gives the way to undo it. A pit lane that was learned from the stop goes with it. */
    async removeStop(sessionId: string, stop: PitStop) {
      const undo = await correct(sessionId, correctingStop(stop, { isRemoved: true }));
      const lanes = documents.of(learnedLanes);
      const lane = (await lanes.all()).find(({ stopId }) => stopId === stop.id);
      if (lane) await lanes.remove(lane.trackId);
      return () => Promise.all([correct(sessionId, () => undo), lane && lanes.put(lane)]);
    },

    async nameStint(sessionId: string, stint: Stint, name: string | null) {
      const [driver, session] = [driverOf(name) ?? null, await sessions.get(sessionId)];
      await correct(sessionId, namingDriverAt(Math.max(stint.startMs, session?.startMs ?? 0), driver));
      await remember(sessionId, driver);
    },

    /** A race is one outing, however long its stops. */
    async callRace(sessionId: string, isRace: boolean) {
      await correct(sessionId, () => [entering(raceChoice, { isRace })]);
    },

    /** Finds its laps and stops again on this track, or with null on the one detected. */
    async retime(sessionId: string, track: Track | null, job?: Job) {
      const chosen = track ? await tracks.withOutline(track) : undefined;
      await correct(sessionId, choosingTrack(chosen), { ...job, of: 'everything' });
    },

    /** For a session that has ended, and that an earlier version timed. */
    measureAgain: (sessionId: string, job?: Job) => inTurn(() => measureAgain(storage, sessionId, job)),

    /** Goes through its samples again, with nothing new entered. */
    searchAgain: (sessionId: string, search: Search) => correct(sessionId, () => [], search),

    /** Searches it with today's pit rules. What the crew entered stays. */
    async findStopsAgain(sessionId: string, job?: Job) {
      await correct(sessionId, takingPitRules(todaysRules(await sessions.settingsOf(sessionId))), {
        ...job,
        of: 'stops',
      });
    },
  };
}

export type Editor = ReturnType<typeof createEditor>;
