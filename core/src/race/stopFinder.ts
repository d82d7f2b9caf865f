import { isEqual, sortBy } from 'es-toolkit';
import type { Fix } from '../timing/fixes/fix.ts';
import type { Track } from '../tracks/track.ts';
import { rulesAt, type RuleChange } from './sessionRules.ts';
import { editedStops, type EditedStop, type StopEdit } from './stops/edits.ts';
import type { Sighting } from './stops/stop.ts';
import { learnedAt, type LearnedLane } from './tracker/pitLane.ts';
import { PitTracker } from './tracker/pitTracker.ts';

interface StopEntries {
  rules: readonly RuleChange[];
  handStarts: readonly { atMs: number }[];
  stopEdits: readonly StopEdit[];
}

/** What was seen of a session before the app restarted, up to `untilMs`. */
export interface SeenSoFar {
  sightings: readonly Sighting[];
  untilMs: number;
}

/** Runs the pit tracker over a drive, under the rules of each moment, and tells it what the crew has said. */
export class StopFinder {
  /** Each is a new array whenever it changes. */
  sightings: readonly Sighting[];
  lanes: readonly LearnedLane[] = [];

  private readonly tracker: PitTracker;
  private entries: StopEntries;
  /** Samples up to here have been searched already. */
  private readonly fromMs: number;
  private startedUntilMs: number;
  /** When the rules next change, or a stop is next started by hand. */
  private nextEntryMs = -Infinity;

  constructor(entries: StopEntries, seen?: SeenSoFar) {
    this.sightings = sortBy(seen?.sightings ?? [], ['startMs']);
    const last = this.sightings.at(-1);
    this.fromMs = seen && last ? (last.endMs ?? seen.untilMs) : -Infinity;
    this.startedUntilMs = Math.max(this.fromMs, last?.startMs ?? -Infinity);
    this.tracker = new PitTracker(rulesAt(entries.rules, 0).pit, {
      onStop: (stop) => (this.sightings = [...this.sightings.filter(({ id }) => id !== stop.id), stop]),
      onWithdrawn: (id) => (this.sightings = this.sightings.filter((other) => other.id !== id)),
      onLearned: (lane) => (this.lanes = [...this.lanes.filter(({ trackId }) => trackId !== lane.trackId), lane]),
    });
    // Until the stored samples have been read again, this is all that tells how long the car went unheard.
    if (last?.endMs === null) this.tracker.recallSpeed(this.fromMs, 0);
    this.entries = entries;
    for (const edited of editedStops(this.sightings, entries.stopEdits)) this.overrule(edited);
  }

  /** `laps` are the fixes of `typicalLaps`. */
  setVenue(track: Track | undefined, laps: Fix[][], isReversed: boolean) {
    this.tracker.setVenue({ track, laps, isReversed, learned: track && learnedAt(track, this.lanes) });
  }

  follow(entries: StopEntries) {
    const before = editedStops(this.sightings, this.entries.stopEdits);
    this.entries = entries;
    this.nextEntryMs = -Infinity;
    for (const edited of editedStops(this.sightings, entries.stopEdits)) {
      if (!isEqual(edited.said, before.find(({ seen }) => seen === edited.seen)?.said)) this.overrule(edited);
    }
  }

  takeFix(fix: Fix) {
    if (this.reach(fix.tMs)) this.tracker.takeFix(fix);
    else this.tracker.recall(fix);
  }

  takeSpeed(tMs: number, speedMps: number) {
    if (this.reach(tMs)) this.tracker.takeSpeed(tMs, speedMps);
    else this.tracker.recallSpeed(tMs, speedMps);
  }

  /** Time passes, with or without samples. */
  tick(nowMs: number) {
    if (this.reach(nowMs)) this.tracker.tick(nowMs);
  }

  finish(endMs: number) {
    this.reach(endMs);
    this.tracker.finish(endMs);
    // One that the crew ended or removed is still as it was last seen.
    this.sightings = this.sightings.map((seen) => ({ ...seen, endMs: seen.endMs ?? Math.max(seen.startMs, endMs) }));
  }

  /** The stop under way goes on as the crew corrected it, and is let go once they have ended or removed it. */
  private overrule({ stop, said, seen }: EditedStop) {
    if (!seen || (seen.endMs !== null && !said.isRemoved)) return;
    if (said.isRemoved || stop.endMs !== null) this.tracker.dismiss(seen.id);
    else this.tracker.resume({ ...stop, id: seen.id });
  }

  /** A crew that cannot hear the car may start a stop that it has already found. */
  private startByHand(atMs: number) {
    const under = editedStops(this.sightings, this.entries.stopEdits).find(
      ({ stop, said, seen }) =>
        seen?.endMs === null && !said.isRemoved && stop.startMs < atMs && atMs < (stop.endMs ?? Infinity),
    );
    if (under?.stop.confirmed) return;
    if (under) this.sightings = this.sightings.map((seen) => (seen === under.seen ? { ...seen, endMs: atMs } : seen));
    this.tracker.start(atMs);
  }

  /** Applies the entries up to this moment, and tells whether it is yet to be searched. */
  private reach(nowMs: number) {
    if (nowMs >= this.nextEntryMs) {
      const { rules, handStarts } = this.entries;
      this.tracker.rules = rulesAt(rules, nowMs).pit;
      for (const { atMs } of sortBy(handStarts, ['atMs'])) {
        if (this.startedUntilMs < atMs && atMs <= nowMs) this.startByHand((this.startedUntilMs = atMs));
      }
      this.nextEntryMs = Math.min(...[...rules, ...handStarts].flatMap(({ atMs }) => (atMs > nowMs ? atMs : [])));
    }
    return nowMs > this.fromMs;
  }
}
