import type { Job } from '../../base/errors.ts';
import { createListeners } from '../../base/listeners.ts';
import { createTurns } from '../../base/turns.ts';
import { sessionsHolding } from '../../database/documents.ts';
import { entering } from '../../database/entry.ts';
import { rememberDriver, type Driver } from '../../garage/drivers.ts';
import { raceChoice } from '../../outings/outing.ts';
import { todaysRules } from '../../race/sessionRules.ts';
import type { PitStop } from '../../race/stops/stop.ts';
import { learnedLanes } from '../../race/tracker/pitLane.ts';
import type { Storage } from '../../storage/storage.ts';
import type { LapEdit } from '../../timing/laps/edits.ts';
import type { Lap } from '../../timing/laps/lap.ts';
import type { Track } from '../../tracks/track.ts';
import { outdatedResults, type RecordNews, type SessionCopy } from '../copies/sessionCopy.ts';
import { takeInCopies, type Intake } from '../copies/takeIn.ts';
import { choosingTrack, editingLap, takingPitRules, type Correction } from './corrections.ts';
import { measureAgain } from './measureAgain.ts';
import { mergeIntoStored, mergeOnDash } from './mergeRecord.ts';
import { driverCalled, stopEditor } from './stopEditor.ts';
import { storedSession, type EditableSession, type Search } from './storedSession.ts';

/** Drivers are given by name, and null is one whose name is not known. */
export type LapCorrection = Omit<LapEdit, 'atMs' | 'driver'> & { driver?: string | null };

/** Corrects any session, and needs only the storage. A session that is on the dash is corrected there. */
export function createEditor(storage: Storage, onDash?: (sessionId: string) => EditableSession | undefined) {
  const { documents, preferences, sessions, tracks } = storage;
  const [inTurn, oneIntakeAtATime] = [createTurns(), createTurns()];
  const intakes = createListeners();
  const driverOf = (name?: string | null) => driverCalled(preferences, name);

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

  const stops = stopEditor({
    preferences,
    correct,
    remember,
    startOf: async (id) => (await sessions.get(id))?.startMs ?? 0,
  });

  return {
    correct,

    /** The one way in for sessions from elsewhere. It gives what each has gained. */
    takeInCopies: (copies: AsyncIterable<SessionCopy>, onRead?: Intake['onRead']) =>
      oneIntakeAtATime(() => takeInCopies({ storage, mergeRecord, onRead }, copies)).finally(intakes.emit),
    onCopiesTakenIn: intakes.subscribe,

    /** Takes in what others have entered for a session, whether it is running or has ended. Its results follow. */
    mergeEntries: (sessionId: string, entries: RecordNews['entries'], isPrompt = false) =>
      mergeRecord(sessionId, { entries, isPrompt }),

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

    correctStop: stops.correctStop,

    /** Gives the way to undo it. A pit lane that was learned from the stop goes with it. */
    async removeStop(sessionId: string, stop: PitStop) {
      const undo = await stops.removeStop(sessionId, stop);
      const lanes = documents.of(learnedLanes);
      const lane = (await lanes.all()).find(({ stopId }) => stopId === stop.id);
      if (lane) await lanes.remove(lane.trackId);
      return () => Promise.all([undo(), lane && lanes.put(lane)]);
    },

    nameStint: stops.nameStint,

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
