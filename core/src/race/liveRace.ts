import type { RunningSession } from '../recording/recorder.ts';
import { createFuelLog } from './fuel/fuelLog.ts';
import { createLiveStops, type LiveStopsNeeds } from './liveStops.ts';
import { createRaceBook, type BookNeeds } from './raceBook.ts';
import type { RaceRecords } from './records.ts';

const NOTHING_YET: RaceRecords = { stops: [], changes: [], dips: [], race: null };

/** What is kept for the session being recorded, and dropped when it ends. */
export function openLiveRace(needs: BookNeeds & LiveStopsNeeds, session: RunningSession, stored = NOTHING_YET) {
  const book = createRaceBook(needs, session.id, stored);
  return { session, book, stops: createLiveStops(needs, session.id, book), log: createFuelLog(session.startMs) };
}

export type LiveRace = ReturnType<typeof openLiveRace>;
