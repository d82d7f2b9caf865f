/** What a car is told of official timing: a few hundred bytes a second, in place of the whole field. */
import { isEqual } from 'es-toolkit';
import type { Flag } from '../race/flags.ts';
import type { OfficialLap } from '../race/officialLaps.ts';
import { entrantOf, runOnShow, type Meeting, type TeamCar } from './meeting.ts';
import { isPractice, type Entrant, type Run } from './run.ts';
import { marginBetween, rankingOf } from './standings.ts';
import { onTimeline } from './timeline.ts';

// Every moment here is on the feed's timeline.

export interface Neighbour {
  number: string;
  gapMs: number;
  /** When that was measured. */
  atMs: number;
}

export interface OurPlace {
  position: number;
  classPosition: number;
  laps: number | null;
  /** In class. */
  ahead: Neighbour | null;
  behind: Neighbour | null;
}

export interface History {
  flags: Run['flags'];
  laps: Omit<OfficialLap, 'key'>[];
}

/** The first so many of the list as it was last told, and then these. */
interface Sequel<Item> {
  kept: number;
  added: Item[];
}

export interface Word {
  /** Of the last heartbeat. Null with no feed. */
  ageMs: number | null;
  atMs: number;
  flag: Flag;
  /** That the car is looked for under. */
  number: string;
  place: OurPlace | null;
  flags: Sequel<History['flags'][number]>;
  laps: Sequel<History['laps'][number]>;
}

export const NO_HISTORY: History = { flags: [], laps: [] };

function placeOf(meeting: Meeting, car: TeamCar): OurPlace | null {
  const run = runOnShow(meeting);
  const ours = run && entrantOf(meeting, run, car);
  const ofClass = ours ? rankingOf(run).filter(({ entrant }) => entrant.classId === ours.classId) : [];
  const index = ofClass.findIndex(({ entrant }) => entrant === ours);
  if (!ours || index < 0) return null;

  function neighbour(other: Entrant | undefined, side: 'ahead' | 'behind'): Neighbour | null {
    const margin = other && (side === 'ahead' ? marginBetween(run!, other, ours!) : marginBetween(run!, ours!, other));
    if (!margin) return null;
    const atMs = margin.atMs === undefined ? undefined : onTimeline(run!, margin.atMs);
    return { number: other.number, gapMs: margin.ms, atMs: atMs ?? meeting.timeline.nowMs };
  }
  return {
    position: ofClass[index].position,
    classPosition: index + 1,
    laps: ours.standing?.laps ?? null,
    ahead: neighbour(ofClass[index - 1]?.entrant, 'ahead'),
    behind: neighbour(ofClass[index + 1]?.entrant, 'behind'),
  };
}

export function officialLapsOf(run: Run, { number, passings }: Entrant): History['laps'] {
  const isRace = !isPractice(run);
  return passings.flatMap(({ atMs: raceMs, laps = null, lapMs = null, position = null, classPosition = null }) => {
    const atMs = onTimeline(run, raceMs);
    const places = isRace ? { position, classPosition } : { position: null, classPosition: null };
    return atMs === undefined ? [] : { number, run: run.firstHeardMs!, atMs, laps, timeMs: lapMs, ...places };
  });
}

function sequelOf<Item>(told: readonly Item[], now: Item[]): Sequel<Item> {
  const changed = told.findIndex((item, index) => !isEqual(item, now[index]));
  const kept = changed < 0 ? told.length : changed;
  return { kept, added: now.slice(kept) };
}

const followedBy = <Item>(told: Item[], { kept, added }: Sequel<Item>) =>
  kept === told.length && added.length === 0 ? told : [...told.slice(0, kept), ...added];

/** A list that has not changed stays the same object. */
export const historyAfter = (told: History, word: Word): History => ({
  flags: followedBy(told.flags, word.flags),
  laps: followedBy(told.laps, word.laps),
});

/** For one link. Its first word holds the whole history. */
export function createTeller(car: TeamCar) {
  let told = NO_HISTORY;
  return function wordOf(meeting: Meeting, ageMs: number | null): Word {
    const { timeline, scores, choices } = meeting;
    const before = told;
    told = {
      flags: timeline.flags.map((change) => ({ ...change })),
      laps: scores.runs.flatMap((run) => {
        const ours = entrantOf(meeting, run, car);
        return ours ? officialLapsOf(run, ours) : [];
      }),
    };
    return {
      ageMs,
      atMs: timeline.nowMs,
      flag: timeline.flags.at(-1)?.flag ?? 'none',
      number: choices[car.id]?.ours?.number ?? car.number,
      place: placeOf(meeting, car),
      flags: sequelOf(before.flags, told.flags),
      laps: sequelOf(before.laps, told.laps),
    };
  };
}
