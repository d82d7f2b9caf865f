import type { Clock } from '../../base/clock.ts';
import { memoizeLast } from '../../base/memoizeLast.ts';
import type { Api } from '../../ourServer/api.ts';
import { raceEventsOf } from '../../race/events.ts';
import { NO_RACE, type RaceState } from '../../race/raceStatus.ts';
import type { Report } from '../wire/downlink.ts';
import { earlyWordPreference } from '../wire/earlyWord.ts';
import type { LoggedEdit } from '../wire/raceEdits.ts';
import type { PagedRecord } from '../wire/record.ts';
import { foresee, recordOnWall, UNHEARD_AFTER_MS } from './foresee.ts';
import { createTeamEntries, type TeamEntriesState } from './teamEntries.ts';
import { createWallCrew } from './wallCrew.ts';

/** A car reports what it has made of an edit within this long of taking it in. */
const REPORTED_WITHIN_MS = 1000;
const RECKON_EVERY_MS = 5000;
const NO_PAGES: PagedRecord = { laps: [], track: [], stops: [], sightings: [], gaps: [] };

export interface RaceOnWall extends Omit<TeamEntriesState, 'entries'> {
  /** As the car last reported it or, while it lacks some of the team's edits or is not heard, as the wall reckons it. */
  state: RaceState;
  driver: string | null;
}

export const NO_RACE_ON_WALL: RaceOnWall = {
  state: NO_RACE,
  driver: null,
  settings: [],
  isLoaded: false,
  sending: 0,
  waiting: 0,
  version: 0,
};

export interface RacePorts {
  clock: Clock;
  call: Api;
  crewName(): string;
  /** There may be something to ask the server for. */
  catchUp(): void;
}

interface Car {
  id: string;
  report(): Report | null;
  held(): { sessionId: string | null; record: PagedRecord };
  /** NaN until it has been heard. */
  nowMs(): number;
  isHeard(): boolean;
  onChange(): void;
}

/** One car's race, as a pit wall reads and changes it. */
export function createWallRace({ clock, call, crewName, catchUp }: RacePorts, car: Car) {
  const team = createTeamEntries(clock, call, car.id, crewName);
  let isFollowed = false;
  let lead: 'none' | 'ahead' | 'settling' = 'none';
  let reckonedMs = -Infinity;

  const recordOf = memoizeLast(recordOnWall);
  const record = () => recordOf(car.held().record, team.state.get().entries, lead !== 'none');
  const session = () => car.report()?.status.session ?? null;
  const nowMs = () => Math.round(car.report() ? car.nowMs() : clock.monotonicMs());
  const acts = createWallCrew(team, {
    ...{ session, record, nowMs, isHeard: car.isHeard },
    sessionId: () => car.held().sessionId,
    motion() {
      const { isLoggerHeard = false, isMoving = false } = car.report()?.status ?? {};
      return { isFresh: isLoggerHeard && car.isHeard(), isMoving };
    },
  });

  function settle() {
    if (lead !== 'settling') return;
    lead = 'none';
    car.onChange();
  }

  team.state.subscribe(({ sending, waiting }) => {
    if (sending + waiting > 0) lead = 'ahead';
    else if (lead === 'ahead') {
      lead = 'settling';
      clock.after(REPORTED_WITHIN_MS, settle);
    }
    car.onChange();
    if (isFollowed) catchUp();
  });

  /** For a car that fell silent while racing: the moment up to which it is taken to have lapped on. */
  function lappedOnUntilMs() {
    const report = car.report();
    const untilMs = Math.min(nowMs(), report?.status.race?.endMs ?? -Infinity);
    return report && untilMs - report.nowMs > UNHEARD_AFTER_MS ? untilMs : undefined;
  }

  function view(): RaceOnWall {
    const [{ entries: _entries, ...edits }, report, { settings }] = [team.state.get(), car.report(), acts];
    if (!edits.isLoaded)
      return { ...edits, state: { ...NO_RACE, ...report?.status }, driver: report?.status.driver ?? null };
    const hasEarlyWord = Object.values(settings.get(earlyWordPreference)).some(Boolean);
    const running = session() ? record() : recordOnWall(NO_PAGES, [], false);
    const [isAhead, untilMs] = [lead !== 'none' || hasEarlyWord, lappedOnUntilMs()];
    if (report && !isAhead && untilMs === undefined) {
      const { stops, flags } = raceEventsOf(running);
      // On a poor link the record arrives long after the status has said that a stop is over.
      const known = stops.filter(({ endMs }) => endMs !== null || report.status.stop);
      return { ...edits, state: { ...report.status, stops: known, flags }, driver: report.status.driver };
    }
    const { driver, ...state } = foresee({
      report,
      record: running,
      settings,
      nowMs: isAhead ? nowMs() : (untilMs ?? nowMs()),
      serverUtcMs: team.serverUtcMs(),
    });
    return { ...edits, state, driver };
  }

  return {
    ...acts,
    view,
    record,
    nowMs,
    log: () => call<LoggedEdit[]>('GET', `cars/${car.id}/edits`),
    /** A wall reads the entries only of cars that it has shown. */
    follow() {
      isFollowed = true;
      catchUp();
    },
    /** With no reports coming, fuel and the plan are moved on by the wall's own clock. */
    step() {
      if (!isFollowed || lappedOnUntilMs() === undefined || clock.monotonicMs() - reckonedMs < RECKON_EVERY_MS) return;
      reckonedMs = clock.monotonicMs();
      car.onChange();
    },
    sync: { ...team, toCatchUp: () => (isFollowed ? team.toCatchUp() : []) },
  };
}

export type WallRace = ReturnType<typeof createWallRace>;
