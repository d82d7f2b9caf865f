import { memoizeLast } from '../base/memoizeLast.ts';
import { createGpsWatch } from '../channels/gps.ts';
import type { Sample, SampleBlock } from '../channels/sample.ts';
import { withRestingLaps, holdsRest } from '../outings/divide.ts';
import type { Leg } from '../outings/leg.ts';
import { createLegMeter } from '../outings/legMeter.ts';
import { StopFinder, type SeenSoFar } from '../race/stopFinder.ts';
import type { LearnedLane } from '../race/tracker/pitLane.ts';
import { typicalLaps } from '../race/tracker/racingLine.ts';
import type { GuessedSpell } from '../sessions/gaps.ts';
import type { SessionStart } from '../sessions/session.ts';
import { createPredictor, NO_PREDICTION } from '../timing/delta/predictor.ts';
import type { Lap } from '../timing/laps/lap.ts';
import type { History } from '../timing/reference/history.ts';
import { LapFinder, type MeasuredLaps } from '../timing/survey/lapFinder.ts';
import type { TrackOptions } from '../timing/survey/survey.ts';
import { timingStateOf } from '../timing/timingState.ts';
import type { Track } from '../tracks/track.ts';
import { doubtingGuesses } from './guessedTimes.ts';
import { createLapPaths } from './lapPaths.ts';
import { createMovement } from './movement.ts';
import { judgeSession, type SessionRecord } from './results.ts';
import type { SessionEntries } from './sessionEntries.ts';

export interface EngineStart {
  session: SessionStart;
  entries: SessionEntries;
  /** The tracks that it may be at. Which one was chosen is an entry. */
  around?: TrackOptions;
  lanes?: readonly LearnedLane[];
  /** With it, the reference may come from another session, and old fixes are let go. */
  history?: History;
  /** Gives the same array until they change. */
  guessed?(): readonly GuessedSpell[];
  /** After a restart, it carries on from these. */
  settled?: MeasuredLaps;
  seen?: SeenSoFar & { legs: readonly Leg[] };
  /** Asked between the steps of its work. What is left then waits for the next `work` or `take`. */
  mustPause?(): boolean;
}

/**
 * Makes a session's track, laps, stops and delta from its samples and entries. Time is an input, and it never waits.
 * It works through all that it has been given, laps first: one sample in the car, or a whole drive from the disk.
 */
export function createEngine({ session, entries, around = { candidates: [] }, history, ...start }: EngineStart) {
  const movement = createMovement();
  const { fixes } = movement;
  const trackOptions = () => ({ ...around, chosen: entries.chosenTrack[0] });
  let laps = new LapFinder(fixes, start.settled ? withRestingLaps(start.settled) : trackOptions());
  const legs = createLegMeter(start.seen?.legs);
  const stops = new StopFinder(entries, start.seen);
  stops.lanes = start.lanes ?? [];
  const paths = createLapPaths(session.id, fixes, history);
  const predict = createPredictor(start.mustPause);
  const watchGps = createGpsWatch();
  let has3dFix = false;
  let judged: SessionRecord | undefined;

  // Most samples change nothing, so each of these is worked out again only when something that it is given has changed.
  const judge = memoizeLast((..._changing: unknown[]) => {
    const { timedTrack } = laps.found;
    const found = { timedTrack, laps: laps.found.laps, sightings: stops.sightings, legs: legs.legs(timedTrack?.track) };
    const measured = doubtingGuesses({ ...found, restingLaps: [] }, start.guessed?.() ?? []);
    return (judged = { entries, results: judgeSession(measured, entries, judged?.results) });
  });
  const showVenue = memoizeLast((track: Track | undefined, driven: readonly Lap[], ..._changing: unknown[]) => {
    const typical = typicalLaps(driven);
    const lines = paths.racingLine(typical);
    typical.forEach(({ endMs }, index) => {
      laps.found.recall(
        laps.found.laps.findLast((lap) => lap.endMs === endMs)!,
        lines[index],
      );
    });
    stops.setVenue(track, lines, typical.at(-1)?.direction === 'reverse');
  });
  const describe = memoizeLast(({ results }: SessionRecord, isArmed?: boolean, ..._changing: unknown[]) => {
    const driver = results.changes.at(-1)?.driver ?? null;
    const underWay = laps.found.timer?.underWay();
    const openLap = underWay && holdsRest({ startMs: underWay.start.tMs }, results.outings) ? undefined : underWay;
    return timingStateOf({ ...results, session, driver, isArmed, openLap }, history);
  });

  const record = (): SessionRecord =>
    judge(laps.found.laps, stops.sightings, entries, start.guessed?.(), legs.version());

  function timing() {
    const openLap = laps.found.timer?.underWay();
    return describe(record(), laps.found.timer?.isArmed(), openLap, openLap?.splitsMs.length, history?.version.get());
  }

  /** Tells whether it has got through everything. */
  function step() {
    laps.stepSurvey();
    if (laps.isSurveying || !movement.giveLaps(laps)) return false;
    showVenue(laps.found.timedTrack?.track, record().results.laps, stops.lanes, history?.version.get());
    if (!movement.giveStops(stops)) return false;
    if (history) fixes.forgetBefore(laps.needsFixesFromMs);
    return true;
  }

  function work() {
    while (!step()) if (start.mustPause?.()) return;
  }

  function surveyAgain() {
    laps.consider(trackOptions());
    while (laps.isSurveying && !start.mustPause?.()) laps.stepSurvey();
  }

  return {
    add(block: SampleBlock) {
      movement.add(block);
      legs.add(block);
    },
    step,
    work,
    fractionDone: movement.fractionRead,
    /** Adds one sample, and works through it. */
    take(sample: Sample) {
      movement.take(sample);
      legs.take(sample);
      has3dFix = watchGps(sample).quality === '3d';
      // Most samples have only faster channels.
      if (laps.isSurveying || movement.hasNews()) work();
    },
    tick(nowMs: number) {
      stops.tick(nowMs);
      legs.tick(nowMs);
    },
    finish(endMs: number) {
      while (!step());
      stops.finish(endMs);
      legs.finish(endMs);
    },

    setEntries(next: SessionEntries) {
      const isTrackChanged = next.chosenTrack !== entries.chosenTrack;
      entries = next;
      stops.follow(entries);
      if (isTrackChanged) surveyAgain();
    },
    setTracksAround(next: TrackOptions) {
      around = next;
      surveyAgain();
    },
    setLanes: (lanes: readonly LearnedLane[]) => void (stops.lanes = lanes),
    /** Before any work, takes the track that a look at the whole drive has found. */
    settle: (settled: MeasuredLaps) => void (laps = new LapFinder(fixes, settled)),

    record,
    timing,
    /** As of the last sample taken. */
    /** Since the lap under way began. */
    drivenM: () => laps.found.timer?.underWay()?.drivenM(fixes.at(fixes.length - 1)),
    prediction() {
      const prediction = predict(fixes, laps.found.timer?.underWay(), paths.reference(timing().reference));
      return has3dFix ? prediction : NO_PREDICTION;
    },
    fixes,
    latestFix: () => laps.latestFix,
    lanes: () => stops.lanes,
  };
}

export type Engine = ReturnType<typeof createEngine>;
