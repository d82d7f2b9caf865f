import { isEqual, pickBy } from 'es-toolkit';
import type { Stop } from '../base/listeners.ts';
import type { Speech } from '../base/ports.ts';
import { watched } from '../base/watched.ts';
import type { Readings } from '../channels/readings.ts';
import type { Connection } from '../logger/connection.ts';
import { sessionMarks, sessionTrack } from '../timing/stored.ts';
import { assessRace } from './assess.ts';
import { callsOf } from './calls.ts';
import { createCrew, type CrewNeeds } from './crew.ts';
import { openLiveRace, type LiveRace } from './liveRace.ts';
import type { LiveStopsNeeds } from './liveStops.ts';
import { publishClocks, publishOutlook } from './raceReadings.ts';
import { NO_RACE } from './raceStatus.ts';
import { loadChanges, loadRecords } from './records.ts';
import { pitRulesPreference, racePreference } from './rules.ts';
import { learnedLanes } from './tracker/pitLane.ts';

type Needs = CrewNeeds &
  LiveStopsNeeds & { readings: Readings; speech?: Speech; connection: Pick<Connection, 'holdQuickRetries'> };

const CLOCKS_EVERY_MS = 100;
const OUTLOOK_EVERY_MS = 10_000;

/** The pit timer, stints, race clock and fuel of the session being recorded. */
export async function createEndurance(needs: Needs) {
  const { faults, documents, preferences, sessions, readings, speech, connection, feed, recorder, timing } = needs;
  const state = watched(NO_RACE);
  let live: LiveRace | undefined;
  let shownMs = feed.nowMs();
  let assessedMs = shownMs;
  let releaseRetries: Stop | undefined;
  const { dropHaltsOnCourse, ...crew } = createCrew(needs, () => live);

  function assess() {
    const { laps, driver } = timing.state.get();
    const nowMs = (assessedMs = feed.nowMs());
    const drive = live && { sessionStartMs: live.session.startMs, records: live.book.records.get(), log: live.log };
    const next = assessRace(preferences, driver, drive && { ...drive, laps, nowMs });
    publishOutlook(readings, next);
    publishClocks(readings, next, nowMs);
    state.patch(pickBy(next, (value, key) => !isEqual(value, state.get()[key])));

    // The kill switch is off through a stop, and the dash must be back as soon as the car is.
    if (!next.stop) releaseRetries?.();
    releaseRetries = next.stop ? (releaseRetries ?? connection.holdQuickRetries()) : undefined;
  }

  // Samples drive this as well as ticks, since a phone may stop timers in the background.
  function keepUp(nowMs: number) {
    if (!live || nowMs - shownMs < CLOCKS_EVERY_MS) return;
    live.stops.tracker.tick(nowMs);
    if (nowMs - assessedMs >= OUTLOOK_EVERY_MS) assess();
    publishClocks(readings, state.get(), nowMs);
    const calls = callsOf(state.get(), preferences.get(racePreference));
    const due = calls.findLast(({ atMs }) => shownMs < atMs && atMs <= nowMs);
    if (due) speech?.say(due.words);
    shownMs = nowMs;
  }

  function follow(race: LiveRace | undefined) {
    [live, shownMs] = [race, feed.nowMs()];
    race?.book.records.subscribe(assess);
    assess();
  }

  async function followDrivers({ session, book }: LiveRace) {
    book.records.patch({ changes: await loadChanges(documents, session.id) });
  }

  const interrupted = recorder.state.get().session ?? undefined;
  const resumed = interrupted && openLiveRace(needs, interrupted, await loadRecords(documents, interrupted.id));
  resumed?.log.read(sessions, resumed.session.id).then(assess, faults.in('reading the fuel used'));
  follow(resumed);

  recorder.onSession(({ type, session }) => {
    live?.stops.tracker.finish(feed.nowMs());
    follow(type === 'started' ? openLiveRace(needs, session) : undefined);
  });
  timing.onFix((fix) => live?.stops.takeFix(fix));
  feed.onSample((sample) => {
    live?.stops.take(sample);
    live?.log.take(sample);
    keepUp(sample.tMs);
  });
  feed.onTick(keepUp);
  timing.state.subscribe(assess);
  preferences.onChange((key) => {
    if (key === pitRulesPreference.key) live?.stops.followRules();
    assess();
  });
  documents.onChange(({ collection, sessionId }) => {
    if (collection === learnedLanes.name) live?.stops.followLanes();
    if (collection === sessionTrack.name && sessionId) dropHaltsOnCourse(sessionId).catch(faults.in('clearing stops'));
    if (collection !== sessionMarks.name || live?.session.id !== sessionId) return;
    followDrivers(live).catch(faults.in('reading the drivers'));
  });

  return { ...crew, state };
}
