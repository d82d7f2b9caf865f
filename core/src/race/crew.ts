import type { Job } from '../base/errors.ts';
import type { Recorder } from '../recording/recorder.ts';
import type { Session, SessionStore } from '../sessions/session.ts';
import type { Feed } from '../sources/feed.ts';
import { readFixes } from '../timing/fixes/fixReader.ts';
import type { LiveTiming } from '../timing/liveTiming.ts';
import { loadTiming } from '../timing/saveTiming.ts';
import { sessionTrack } from '../timing/stored.ts';
import { findStops } from './findStops.ts';
import type { LiveRace } from './liveRace.ts';
import { createRaceBook, type BookNeeds } from './raceBook.ts';
import type { RaceClock, Stint } from './raceStatus.ts';
import { loadRecords } from './records.ts';
import { pitRulesPreference } from './rules.ts';
import { driverBefore } from './stints.ts';
import { isDuring, lengthMs, removedStops, runningStop, stationaryMs, type PitStop } from './stops/stop.ts';
import { learnedLanes } from './tracker/pitLane.ts';

export type CrewNeeds = BookNeeds & { feed: Feed; recorder: Recorder; sessions: SessionStore; timing: LiveTiming };

/** Nobody changes seats in less. */
const QUICKEST_CHANGE_MS = 10_000;

/** Everything that the crew does by hand. Stops and stints can be corrected in any session, running or stored. */
export function createCrew(needs: CrewNeeds, liveRace: () => LiveRace | undefined) {
  const { documents, preferences, feed, recorder, sessions, timing } = needs;
  const liveWith = (sessionId: string) => (liveRace()?.session.id === sessionId ? liveRace() : undefined);
  const bookOf = async (sessionId: string) =>
    liveWith(sessionId)?.book ?? createRaceBook(needs, sessionId, await loadRecords(documents, sessionId));

  /** A race, a stop or a fuel level needs a session to belong to. */
  function recording() {
    recorder.begin();
    return liveRace()!;
  }

  /** `driver` is who drove on from it. A stop that is not there, having been removed or missed, is added. */
  async function correctStop(sessionId: string, original: PitStop, changes: Partial<PitStop>, driver?: string | null) {
    const book = await bookOf(sessionId);
    const stop = { ...(book.stopWith(original.id) ?? original), ...changes };
    stop.isByHand ||= ['startMs', 'endMs', 'confirmed'].some((field) => field in changes);
    if (stop.endMs !== null) {
      Object.assign(stop, { stationaryMs: Math.min(stationaryMs(stop, stop.endMs), lengthMs(stop)), haltedAtMs: null });
    }
    liveWith(sessionId)?.stops.overrule(stop.id, stop);
    await Promise.all([book.setStop(stop.id, stop), driver !== undefined && book.setDriverAt(stop, driver)]);
  }

  return {
    correctStop,

    startStop: () => recording().stops.tracker.start(feed.nowMs()),

    async endStop() {
      const live = liveRace();
      const stop = live && runningStop(live.book.records.get().stops);
      if (stop) await correctStop(live.session.id, stop, { endMs: feed.nowMs() });
    },

    /** Gives the way to undo it. A pit lane that was learned from the stop goes with it. */
    async removeStop(sessionId: string, stop: PitStop) {
      const book = await bookOf(sessionId);
      const change = book.records.get().changes.findLast(({ atMs }) => isDuring(stop, atMs));
      liveWith(sessionId)?.stops.overrule(stop.id);
      await book.setStop(stop.id);
      await documents.of(removedStops, sessionId).put({ startMs: stop.startMs, endMs: stop.endMs ?? feed.nowMs() });
      const lanes = documents.of(learnedLanes);
      const lane = (await lanes.all()).find(({ stopId }) => stopId === stop.id);
      if (lane) await lanes.remove(lane.trackId);
      return () => Promise.all([correctStop(sessionId, stop, {}, change?.driver), lane && lanes.put(lane)]);
    },

    /** Searches a stored session with today's rules and pit lines. What the crew entered stays. */
    async findStopsAgain(session: Session, job: Job) {
      const fixes = await readFixes(sessions, session.id, { fromMs: session.startMs, toMs: session.endMs }, job);
      const drive = { ...(await loadTiming(documents, session.id)), session, fixes };
      const found = await findStops(sessions, drive, preferences.get(pitRulesPreference));
      await (await bookOf(session.id)).takeFound(found);
    },

    /** A course has no pits, so halts from before it was chosen were only the queue for the start. */
    async dropHaltsOnCourse(sessionId: string) {
      const [timed] = await documents.of(sessionTrack, sessionId).all();
      if (!timed?.track.finish) return;
      const book = await bookOf(sessionId);
      for (const { id } of book.records.get().stops.filter((stop) => !stop.confirmed && !stop.isByHand)) {
        liveWith(sessionId)?.stops.overrule(id);
        await book.setStop(id);
      }
    },

    /** Who is in the car. Nobody gets in at speed, so out on the circuit this corrects who left the last stop. */
    async setDriver(driver: string | null) {
      const live = liveRace();
      if (!live) return timing.setDriver(driver);
      const { stops, changes } = live.book.records.get();
      const seatedMs = changes.at(-1)?.atMs ?? live.session.startMs;
      const { isFresh, isMoving } = feed.state.get();
      const stop = stops.findLast(
        (each) =>
          each.confirmed &&
          (each.endMs ?? Infinity) >= seatedMs &&
          (each.endMs === null || isDuring(each, seatedMs) || each.stationaryMs >= QUICKEST_CHANGE_MS),
      );
      if (stop && (stop.endMs === null || isMoving || !isFresh)) return live.book.setDriverAt(stop, driver);
      const hasDriven = timing.state.get().laps.some(({ halfwayMs }) => halfwayMs > seatedMs);
      const isSwap = hasDriven && driverBefore(changes, Infinity) !== null;
      return live.book.setDriverFrom(isSwap ? feed.nowMs() : seatedMs, driver);
    },

    async nameStint(sessionId: string, stint: Stint, driver: string | null) {
      const [book, session] = [await bookOf(sessionId), await sessions.get(sessionId)];
      const seatedMs = Math.max(stint.startMs, session?.startMs ?? 0);
      const change = book.records.get().changes.findLast(({ atMs }) => atMs <= seatedMs);
      await book.setDriverFrom(change?.atMs ?? seatedMs, driver);
    },

    /** What the tank holds now. */
    setFuel: (litres: number) => recording().book.addDip({ atMs: feed.nowMs(), litres }),

    /** While it is set, the session lasts until the flag, however long the car rests. */
    setRaceClock: (race: RaceClock | null) =>
      Promise.all([recording().book.setRace(race), recorder.keepUntil(race?.endMs ?? null)]),
  };
}
