import { isEqual } from 'es-toolkit';
import { isStanding, STANDING_BELOW_MPS, type Fix } from '../../timing/fixes/fix.ts';
import { GAP_AFTER_MS } from '../../timing/fixes/fixChecks.ts';
import type { Track } from '../../tracks/track.ts';
import type { PitRules } from '../rules.ts';
import type { Sighting } from '../stops/stop.ts';
import { allowanceMs, isHaltInPits, type Circuit } from './halt.ts';
import { Passage } from './passage.ts';
import { crossingOf, laneDriven, pitLaneOf, type LearnedLane } from './pitLane.ts';
import { racingLineOf, thinned } from './racingLine.ts';
import { edgeMs, FASTEST_LANE_MPS, RecentDrive } from './recentDrive.ts';
import { isOddlySlow, passedMs, SILENT_AFTER_MS, Visit, type Moment } from './visit.ts';

interface Venue {
  track?: Track | null;
  /** The fixes of `typicalLaps`. */
  laps: Fix[][];
  isReversed?: boolean;
  learned?: LearnedLane;
}

interface PitListener {
  /** A stop has appeared or changed. */
  onStop(stop: Sighting): void;
  /** What had appeared was no stop after all. */
  onWithdrawn(id: string): void;
  onLearned?(lane: LearnedLane): void;
}

const LOOK_EVERY_MS = 500;
const HALT_MS = 1000;
const PADDOCK_M = 30;

/** Finds pit stops in a drive, live or stored. It never looks ahead, and time is an input. */
export class PitTracker {
  rules: PitRules;
  private readonly listener: PitListener;
  private venue: Venue = { laps: [] };
  private circuit?: Circuit;
  private last?: Moment;
  private looked?: Fix;
  private readonly recent = new RecentDrive();
  /** Slow spells that were listed before there was a lap to compare them with. */
  private unchecked: { id: string; fixes: Fix[] }[] = [];
  private statedMps = NaN;
  private hasHadPosition = false;
  private hasDriven = false;
  private passage?: Passage;
  private visit?: Visit;
  private told?: Sighting;

  constructor(rules: PitRules, listener: PitListener) {
    this.rules = rules;
    this.listener = listener;
  }

  setVenue(venue: Venue) {
    const { track, laps, learned, isReversed = false } = (this.venue = venue);
    const line = track && racingLineOf(laps, track.outline);
    this.circuit = track && line ? { track, line, lane: pitLaneOf(track, learned, isReversed) } : undefined;
    if (track?.finish && this.visit && !this.visit.proof) {
      this.withdraw(this.visit);
      this.visit = undefined;
    }
    if (!line || laps.length === 0) return;
    for (const { id, fixes } of this.unchecked.splice(0)) {
      const odd = fixes.filter((fix) => isOddlySlow(fix.speedMps, line(fix)));
      if (odd.length < fixes.length / 3) this.listener.onWithdrawn(id);
    }
  }

  takeFix(fix: Fix) {
    const from = this.last?.fix;
    if (!isStanding(fix) || !from || !isStanding(from)) {
      this.hasHadPosition ||= from !== undefined;
      if (fix.speedMps > FASTEST_LANE_MPS && !this.visit) this.recent.forget();
      this.recent.add(fix);
      if (from) this.watchLines(from, fix);
    }
    this.step({ tMs: fix.tMs, speedMps: fix.speedMps, fix });
  }

  /** The speed channel, which counts only while there are no fixes. A lost receiver repeats itself or says zero. */
  takeSpeed(tMs: number, speedMps: number) {
    if (!(speedMps >= 0)) return;
    const isAlive = !this.hasHadPosition || (speedMps > 0 && Math.abs(speedMps - this.statedMps) > 0);
    this.statedMps = speedMps;
    if (isAlive && (!this.last?.fix || tMs - this.last.tMs > GAP_AFTER_MS)) this.step({ tMs, speedMps });
  }

  /** Time passes, with or without samples. A car whose logger dies while it stands is still standing. */
  tick(nowMs: number) {
    if (this.visit && this.visit.haltedAtMs !== null) this.review(this.visit, nowMs);
  }

  /** Starts a stop by hand. */
  start(nowMs: number) {
    const isRolling = this.last && this.last.speedMps >= STANDING_BELOW_MPS;
    this.visit = Object.assign(new Visit(nowMs), {
      proof: 'hand',
      isListed: true,
      haltedAtMs: isRolling ? null : nowMs,
    });
    this.tell(this.visit);
  }

  /** Carries on with a running stop that the user has corrected, or that the app was killed in. */
  resume(stop: Sighting) {
    if (this.visit?.id !== stop.id) this.visit = Object.assign(new Visit(stop.startMs), { hasSlowed: true });
    this.visit.adopt(stop);
  }

  /** Says no more of this stop, unless it is unconfirmed and the car goes on into the pits. */
  dismiss(id: string) {
    if (this.visit?.id === id) this.visit.isDismissed = true;
  }

  /** The drive is over. */
  finish(nowMs: number) {
    if (this.visit) this.close(this.visit, nowMs, this.visit.endMs === null && this.visit.fastSinceMs === undefined);
  }

  /** Waiting to go out is no stop, and a point-to-point course has no pits. */
  private get isArmed() {
    return this.rules.enabled && this.hasDriven && !this.venue.track?.finish;
  }

  private step(now: Moment) {
    const [before = now, entryMps] = [this.last, this.rules.entrySpeedKmh / 3.6];
    this.last = now;
    this.visit?.move(before, now, this.rules);
    if (this.visit && now.tMs - before.tMs > SILENT_AFTER_MS) this.bridgeSilence(this.visit, before);

    if (now.speedMps >= entryMps) this.hasDriven = true;
    else if (!this.visit && this.isArmed) {
      this.visit = new Visit(passedMs(before, now, entryMps));
      this.visit.move(now, now, this.rules);
    }
    if (now.fix) this.look(now.fix);
    if (!this.visit) return;
    this.review(this.visit, now.tMs);
    if (this.visit.isOver(now, this.rules, this.passage !== undefined)) this.close(this.visit, now.tMs);
  }

  /** A silence makes no slow corner into a stop. One that the car stood through is a stop with the logger off. */
  private bridgeSilence(visit: Visit, before: Moment) {
    if (visit.stationaryMs > SILENT_AFTER_MS && visit.haltedAtMs === null) this.judgeHalt(visit, before);
    else if (!visit.isListed && !visit.proof && visit.haltedAtMs === null) this.visit = undefined;
  }

  private watchLines(from: Fix, to: Fix) {
    const { visit, circuit: { lane } = {} } = this;
    if (!lane) return;
    const isInPits = visit?.proof !== undefined;
    const entry = !isInPits && crossingOf(lane.entry, from, to);
    if (entry) this.passage = new Passage(lane, entry);
    if (this.passage && !isInPits && to.speedMps > FASTEST_LANE_MPS) this.passage.entry = to;

    const exit = (this.passage || isInPits) && crossingOf(lane.exit, from, to);
    if (exit && visit) {
      this.doubtDriveThrough(visit, exit);
      if (visit.proof && exit.tMs > visit.startMs) {
        visit.moveOff(exit.tMs);
        visit.endMs = exit.tMs;
      }
    }
    if (exit || (!isInPits && this.passage?.hasMissedExit(to))) this.passage = undefined;
  }

  private doubtDriveThrough(visit: Visit, at: Fix) {
    if (visit.proof === 'lane' && this.passage && !this.passage.wasMostlyInLane(at)) this.withdraw(visit);
  }

  /** Finding the racing line is the costly part, so it is done only now and then, and only when it matters. */
  private look(fix: Fix) {
    const { circuit, passage, looked = fix } = this;
    const matters = this.visit || (passage && fix.speedMps <= FASTEST_LANE_MPS);
    if (!circuit || !matters) return void (this.looked = undefined);
    if (looked !== fix && (fix.tMs - looked.tMs < LOOK_EVERY_MS || (isStanding(fix) && isStanding(looked)))) return;
    this.looked = fix;
    const driven = { drivenM: fix.odometerM - looked.odometerM, drivenMs: fix.tMs - looked.tMs };
    const look = { ...circuit.line(fix), ...driven, speedMps: fix.speedMps };
    passage?.see(fix, look);
    if (passage?.isInLane && this.isArmed && !this.visit?.proof) {
      this.visit ??= new Visit(passage.entry.tMs);
      this.visit.prove('lane', passage.entry.tMs);
    }
    this.visit?.see(look);
  }

  private review(visit: Visit, nowMs: number) {
    const hasHalted = visit.haltedAtMs !== null && nowMs - visit.haltedAtMs >= HALT_MS;
    if (hasHalted && !visit.isHaltJudged && this.last) {
      visit.isHaltJudged = true;
      this.judgeHalt(visit, this.last);
    }
    visit.isListed ||= visit.isStopAt(nowMs, this.circuit?.lane !== undefined);
    this.tell(visit);
  }

  private judgeHalt(visit: Visit, { fix }: Moment) {
    const { circuit, passage } = this;
    if (!visit.proof && !(fix && this.hasHadPosition)) return visit.prove('halt', visit.startMs);
    if (!circuit || !fix) return;
    if (visit.proof === undefined || visit.proof === 'lane') {
      const way = this.recent.wayIn(fix, circuit.line);
      if (!isHaltInPits(way, circuit, Boolean(passage ?? visit.proof))) return;
      visit.prove('halt', visit.proof ? visit.startMs : (passage?.entry.tMs ?? edgeMs(way, visit.startMs)));
      // The box may lie beyond a mapped exit, and so may the gate to the paddock.
      visit.endMs = null;
    } else if (circuit.line(fix).awayM > PADDOCK_M) visit.endMs = null;

    if (!circuit.lane || visit.endMs !== null) return;
    const drive = [...this.recent.between(visit.startMs, fix.tMs), fix];
    visit.allowanceMs = allowanceMs(visit.startMs, drive, circuit.lane, this.rules.laneLimitKmh / 3.6);
  }

  private close(visit: Visit, nowMs: number, isFinal = false) {
    const isLaneFamiliar = visit.endMs !== null && this.venue.learned;
    if (this.last?.fix && !isFinal) this.doubtDriveThrough(visit, this.last.fix);
    visit.moveOff(nowMs);
    visit.endMs ??= isFinal ? nowMs : this.leftAtMs(visit, nowMs);
    if (!visit.proof && visit.endMs - visit.startMs < 1000 * this.rules.minStopS) this.withdraw(visit);
    this.tell(visit, isFinal);
    this.visit = undefined;
    if (visit.proof) this.passage = undefined;
    if (!visit.isListed || visit.isDismissed || isFinal) return;

    const fixes = thinned(this.recent.between(visit.startMs, visit.endMs));
    if (visit.proof === 'halt' && !isLaneFamiliar) this.learn(fixes, visit.id);
    const mayBeCorner = !visit.proof && visit.stationaryMs === 0 && fixes.length > 0;
    if (mayBeCorner && this.venue.laps.length === 0) this.unchecked.push({ id: visit.id, fixes });
  }

  private leftAtMs({ proof, startMs, fastSinceMs }: Visit, nowMs: number) {
    const way = proof && this.circuit ? this.recent.wayOut(startMs, this.circuit.line) : [];
    return Math.max(startMs, edgeMs(way, fastSinceMs ?? nowMs));
  }

  private learn(fixes: Fix[], stopId: string) {
    const driven = laneDriven(fixes);
    if (!driven || !this.circuit) return;
    const learned = { ...driven, trackId: this.circuit.track.id, stopId };
    this.setVenue({ ...this.venue, learned });
    this.listener.onLearned?.(learned);
  }

  private withdraw(visit: Visit) {
    if (visit.isListed && !visit.isDismissed) this.listener.onWithdrawn(visit.id);
    [visit.proof, visit.isListed] = [undefined, false];
  }

  private tell(visit: Visit, isFinal = false) {
    if (!visit.isListed || visit.isDismissed) return;
    const sighting = visit.sighting(isFinal);
    if (!isEqual(sighting, this.told)) this.listener.onStop((this.told = sighting));
  }
}
