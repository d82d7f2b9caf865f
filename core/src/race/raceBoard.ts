import { isEqual, pickBy } from 'es-toolkit';
import type { Faults } from '../base/faults.ts';
import { memoizeLast } from '../base/memoizeLast.ts';
import type { Speech } from '../base/ports.ts';
import { watched, type Watched } from '../base/watched.ts';
import { perChannelList } from '../channels/channel.ts';
import { basisOf } from '../channels/meanings.ts';
import type { Readings } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import type { SampleReader } from '../sessions/session.ts';
import type { Feed } from '../sources/feed.ts';
import { assessRace, type RaceFacts } from './assess.ts';
import { callsOf } from './calls.ts';
import { createFuelLog } from './fuel/fuelLog.ts';
import { publishClocks, publishOutlook } from './raceReadings.ts';
import { NO_RACE, type RaceState } from './raceStatus.ts';

interface Needs {
  faults: Faults;
  sessions: SampleReader;
  readings: Readings;
  speech?: Speech;
  feed: Pick<Feed, 'nowMs' | 'mayStepBack' | 'guessed'>;
  facts: Watched<RaceFacts>;
}

const CLOCKS_EVERY_MS = 100;
const OUTLOOK_EVERY_MS = 10_000;

/** Shows and speaks the pit timer, stints, race clock and fuel of the session being recorded. */
export function createRaceBoard({ faults, sessions, readings, speech, feed, facts }: Needs) {
  const state = watched(NO_RACE);
  const newFuelLogs = () =>
    memoizeLast((session: { startMs: number } | undefined) => createFuelLog(session?.startMs ?? 0));
  let fuelLogOf = newFuelLogs();
  let fuelSensors: string | undefined;
  const fuelLog = () => fuelLogOf(facts.get().drive?.session);
  let shownMs = feed.nowMs();
  let [assessedMs, calledMs] = [shownMs, shownMs];

  function assess() {
    assessedMs = feed.nowMs();
    const next = assessRace(facts.get(), fuelLog(), { nowMs: assessedMs, guessed: feed.guessed.get() });
    publishOutlook(readings, next);
    publishClocks(readings, next, assessedMs);
    state.patch(pickBy(next, (value, key) => !isEqual(value, state.get()[key])));
  }

  function tick(nowMs: number) {
    if (nowMs - shownMs < CLOCKS_EVERY_MS) return;
    if (nowMs - assessedMs >= OUTLOOK_EVERY_MS) assess();
    publishClocks(readings, state.get(), nowMs);
    shownMs = nowMs;
    // A clock that the date has put ahead is soon put right, but a call cannot be taken back.
    if (feed.mayStepBack()) return;
    const due = callsOf(state.get()).findLast(({ atMs }) => calledMs < atMs && atMs <= nowMs);
    if (due) speech?.say(due.words);
    calledMs = nowMs;
  }

  /** The present steps back where a source shows the date to have been ahead. */
  function followClock() {
    shownMs = Math.min(shownMs, feed.nowMs());
    calledMs = Math.min(calledMs, shownMs);
    assess();
  }

  function readFuelSoFar() {
    const session = facts.get().drive?.session;
    if (session) fuelLog().read(sessions, session.id).then(assess, faults.in('reading the fuel used'));
  }

  // A correction also changes what the sensors have said so far.
  const followSensors = perChannelList((channels) => {
    const before = fuelSensors;
    fuelSensors = basisOf(channels, ['fuelLevel', 'fuelFlow']);
    if (before === undefined || before === fuelSensors) return;
    fuelLogOf = newFuelLogs();
    readFuelSoFar();
  });

  function take(sample: Sample) {
    followSensors(sample.channels);
    if (!facts.get().drive) return;
    fuelLog().take(sample);
    // Samples drive the clocks as well as ticks, since a phone may stop timers in the background.
    tick(sample.tMs);
  }

  readFuelSoFar();
  assess();
  const subscriptions = [facts.subscribe(assess), feed.guessed.subscribe(followClock)];
  const stop = () => subscriptions.forEach((unsubscribe) => unsubscribe());
  return { state: state as Watched<RaceState>, take, tick, stop };
}
