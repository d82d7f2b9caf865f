import { pick } from 'es-toolkit';
import type { FeedRecord } from './records.ts';
import { emptyRun, type Run } from './run.ts';
import { takeRecord, type RunRecord } from './takeRecord.ts';

/** The oldest is dropped. A three-day meeting has about 60. */
const MOST_RUNS = 200;
const LONGEST_RELISTING = 10_000;
/** A heartbeat may step back by a few seconds. A clock that goes back by more has been started again. */
const RESTART_MS = 60_000;

/** Plain data: a scoreboard that is given it goes on as the one that made it would have. */
export interface Scores {
  /** The last is under way. */
  runs: Run[];
  /** The list that has followed a reset so far. It is held until it is whole, and it is known which run it is of. */
  relisting?: RunRecord[];
}

const hasBegun = ({ entrants }: Run) => entrants.some(({ passings }) => passings.length > 0);

/** Follows a timing feed, record by record. It never looks ahead, and keeps each car's laps through a reset. */
export function createScoreboard(scores: Scores = { runs: [emptyRun()] }) {
  const { runs } = scores;
  const current = () => runs[runs.length - 1];

  function startRun() {
    const { trackName, classes, entrants } = current();
    const names = entrants.map((each) => ({ ...pick(each, ['reg', 'number', 'name', 'classId']), passings: [] }));
    const carried = scores.relisting ? {} : { classes: classes.map((each) => ({ ...each })), entrants: names };
    if (runs.push({ ...emptyRun(), trackName, ...carried }) > MOST_RUNS) runs.shift();
  }

  function endRelisting() {
    const { relisting = [] } = scores;
    delete scores.relisting;
    const standings = new Map(relisting.flatMap((each) => (each.kind === 'standing' ? [[each.reg, each]] : [])));
    if (standings.size > 0 && relisting.some(({ kind }) => kind === 'entrant')) {
      const removed = current().entrants.filter(({ reg }) => !standings.has(reg));
      for (const entrant of removed) entrant.standing = entrant.best = undefined;
    }
    // Some relays list the starting grid first.
    const isStale = (record: RunRecord) => record.kind === 'standing' && standings.get(record.reg) !== record;
    for (const record of relisting) if (!isStale(record)) takeRecord(current(), record);
  }

  /** A list with no times may be the next run's, or the first half of this one's, so it waits. */
  function settle() {
    const standings = scores.relisting?.filter((record) => record.kind === 'standing') ?? [];
    if (standings.some(({ totalMs }) => totalMs !== undefined || !hasBegun(current()))) endRelisting();
  }

  function isRestart(passedMs: number) {
    const { heartbeat, entrants } = current();
    if (heartbeat?.flag === 'none' || Math.abs((heartbeat?.raceMs ?? Infinity) - passedMs) > RESTART_MS) return false;
    const passed = entrants.flatMap(({ passings }) => passings.at(-1) ?? []);
    return 2 * passed.filter(({ atMs }) => atMs > passedMs + RESTART_MS).length > passed.length;
  }

  function restartRun() {
    const { id, name, heartbeat } = current();
    startRun();
    takeRecord(Object.assign(current(), { id, name }), { kind: 'heartbeat', dayMs: 0, ...heartbeat! });
  }

  /** Tells whether the record was news. Those that are not can be left out, with the same result. */
  function take(record: FeedRecord): boolean {
    switch (record.kind) {
      case 'other':
        return false;
      case 'reset':
        settle();
        scores.relisting = [];
        return true;
      case 'run': {
        const { id, name } = current();
        if (id !== undefined && id !== record.id) startRun();
        Object.assign(current(), pick(record, ['id', 'name']));
        return id !== record.id || name !== record.name;
      }
      case 'heartbeat':
        settle();
        return takeRecord(current(), record);
      case 'passing': {
        if (record.totalMs === undefined) return false;
        const wasRelisting = scores.relisting !== undefined;
        if (isRestart(record.totalMs)) restartRun();
        endRelisting();
        return takeRecord(current(), record) || wasRelisting;
      }
      default:
        if (!scores.relisting) return takeRecord(current(), record);
        if (scores.relisting.push(record) >= LONGEST_RELISTING) endRelisting();
        return true;
    }
  }

  return { scores, current, take, /** At the end of a recording. */ settle };
}

export type Scoreboard = ReturnType<typeof createScoreboard>;
