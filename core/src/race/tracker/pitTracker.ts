import { trailOf, type Fix } from '../../timing/fixes/fix.ts';
import { drivenOver } from '../../timing/laps/gate.ts';
import type { PitRules } from '../rules.ts';
import type { Sighting } from '../stops/stop.ts';
import { corrected, resumed, startedByHand } from './byHand.ts';
import { Departure } from './departure.ts';
import { placed } from './detour.ts';
import { Approach } from './drift.ts';
import { endedAtPitExit, endedByDrivingOn, endedByParking, haltedAgain, isOnItsWayOut, isOver } from './ending.ts';
import type { Evidence } from './evidence.ts';
import { Lookout } from './lookout.ts';
import { isMove, isSilence, Speedometer, type Moment } from './moment.ts';
import { moved } from './motion.ts';
import { measured, stepPassage, type Passage } from './passage.ts';
import { laneDriven, PIT_LINE_REACH_M, type LearnedLane } from './pitLane.ts';
import {
  confirmedByHalt,
  confirmedByLane,
  haltedUnheard,
  hasStoodLongEnough,
  isBeyondDoubt,
  isDisproved,
  wasEscapeRoad,
} from './proof.ts';
import { FASTEST_LANE_MPS, RecentDrive } from './recentDrive.ts';
import { hasBecomeStop, isSlow, mayBeCorner, outlastsSilence, slowSpellBetween, wasTooShort } from './slowSpell.ts';
import { StopList, type StopListener } from './stopList.ts';
import { unseenEnd, wasUnseen } from './unseen.ts';
import { circuitOf, hasPits, type Circuit, type Venue } from './venue.ts';
import { accuracyOf, isListed, type EndedVisit, type Visit } from './visit.ts';

interface PitListener extends StopListener {
  onLearned?(lane: LearnedLane): void;
}

/**
 * Finds pit stops in a drive, live or stored. It never looks ahead, and time is an input.
 *
 * It holds the visit under way and puts the questions in order. The answers are pure functions: slowSpell.ts says what
 * makes a slow spell a stop, proof.ts what confirms it, and ending.ts what ends it.
 */
export class PitTracker {
  rules: PitRules;
  private readonly listener: PitListener;
  private readonly list: StopList;
  private readonly speedometer = new Speedometer();
  private readonly lookout = new Lookout();
  private readonly drive = new RecentDrive();
  private readonly approach = new Approach();
  private venue: Venue = { laps: [] };
  private circuit?: Circuit;
  private hasGoneOut = false;
  private passage?: Passage;
  private visit?: Visit;
  private departure?: Departure;

  constructor(rules: PitRules, listener: PitListener) {
    this.rules = rules;
    this.listener = listener;
    this.list = new StopList(listener);
  }

  setVenue(venue: Venue) {
    this.venue = venue;
    this.circuit = circuitOf(venue);
    if (!hasPits(venue) && this.visit && !this.visit.proof) {
      this.list.withdraw(this.visit);
      this.visit = undefined;
    }
    if (this.circuit && venue.laps.length > 0) this.list.withdrawCorners(this.circuit.line);
  }

  takeFix(fix: Fix) {
    const before = this.speedometer.latest;
    const now = this.recall(fix);
    this.departure?.add(fix);
    if (this.departure?.isLongEnough) this.settleLastStop();
    this.step(before ?? now, now);
  }

  /** Notes a fix without searching it, as for one that was searched before a restart. */
  recall(fix: Fix): Moment {
    const from = this.speedometer.latest?.fix;
    const isRacing = !this.visit && fix.speedMps > FASTEST_LANE_MPS;
    if (isRacing) this.drive.restartAt(fix);
    else if (!from || isMove(from, fix)) this.drive.add(fix);
    this.approach.add(fix);
    return this.speedometer.takeFix(fix);
  }

  recallSpeed(tMs: number, speedMps: number) {
    this.speedometer.takeSpeed(tMs, speedMps);
  }

  /** The speed channel, which counts only while there are no fixes. */
  takeSpeed(tMs: number, speedMps: number) {
    const before = this.speedometer.latest;
    const now = this.speedometer.takeSpeed(tMs, speedMps);
    if (now) this.step(before ?? now, now);
  }

  /** Time passes, with or without samples. A car whose logger dies while it stands is still standing. */
  tick(nowMs: number) {
    if (!this.visit || this.visit.halt.phase === 'none') return;
    this.visit = this.reviewed(this.visit, nowMs);
    this.list.show(this.visit);
  }

  /** Starts a stop by hand. */
  start(nowMs: number) {
    this.visit = startedByHand(nowMs, this.speedometer.latest);
    this.list.show(this.visit);
  }

  /** Carries on with a running stop that the crew has corrected, or that the app was killed in. */
  resume(stop: Sighting) {
    this.visit = this.visit?.id === stop.id ? corrected(this.visit, stop) : resumed(stop);
  }

  /** Says no more of this stop, unless it is unconfirmed and the car goes on into the pits. */
  dismiss(id: string) {
    if (this.visit?.id === id) this.visit = { ...this.visit, isDismissed: true };
    if (this.departure?.stop.id === id) this.departure = undefined;
  }

  /** The drive is over. */
  finish(nowMs: number) {
    if (this.visit && isOnItsWayOut(this.visit)) this.driveOn(this.visit, nowMs);
    else if (this.visit) this.close(endedByParking(this.visit, nowMs));
    this.settleLastStop();
  }

  /** Waiting to go out is no stop. */
  private get isArmed() {
    return this.rules.enabled && this.hasGoneOut && hasPits(this.venue);
  }

  private get evidence(): Evidence {
    const { rules, circuit, passage, drive, approach } = this;
    return { rules, circuit, passage, drive, approach, hasHadPosition: this.speedometer.hasHadPosition };
  }

  private watchPitLines({ fix: from }: Moment, { fix: to }: Moment) {
    const lane = this.circuit?.lane;
    if (!lane || !from || !to || !isMove(from, to)) return;
    if (!this.visit?.proof) {
      this.passage = stepPassage(this.passage, lane, from, to);
      return;
    }
    const exit = drivenOver(lane.exit, from, to, PIT_LINE_REACH_M);
    if (!exit) return;
    const visit = this.withdrawIfDisproved(this.visit, exit);
    this.visit = visit.proof ? endedAtPitExit(visit, exit) : visit;
    this.passage = undefined;
  }

  /** First the pit lines, then what the speed says, then the place, then the time that has passed. */
  private step(before: Moment, now: Moment) {
    const { rules, visit } = this;
    const unseen = visit && wasUnseen(before, now) && unseenEnd(visit, before, now, this.evidence);
    if (unseen) this.visit = { ...visit, unseenEnd: unseen };
    if (unseen && visit.proof) this.passage = undefined;
    else this.watchPitLines(before, now);

    this.visit &&= moved(this.visit, before, now, rules);
    if (this.visit && isSilence(before, now)) this.visit = this.afterSilence(this.visit, before);
    if (!isSlow(now, rules)) this.hasGoneOut = true;
    else if (!this.visit && this.isArmed) this.visit = slowSpellBetween(before, now, rules);

    if (now.fix) this.lookAround(now.fix);
    if (!this.visit) return;

    this.visit = this.reviewed(this.visit, now.tMs);
    this.list.show(this.visit);
    if (isOver(this.visit, now, rules, this.passage)) this.driveOn(this.visit, now.tMs);
  }

  private lookAround(fix: Fix) {
    const mayBePitting = this.visit || (this.passage && fix.speedMps <= FASTEST_LANE_MPS);
    if (!mayBePitting || !this.circuit) return this.lookout.rest();
    const look = this.lookout.look(fix, this.circuit.line);
    if (!look) return;
    this.passage &&= measured(this.passage, look, this.approach, this.circuit.line);
    if (this.passage && this.isArmed) this.visit = confirmedByLane(this.visit, this.passage);
    this.visit &&= placed(this.visit, look);
  }

  private afterSilence(visit: Visit, lastHeard: Moment): Visit | undefined {
    if (haltedUnheard(visit)) return this.afterHalt(visit, lastHeard);
    return outlastsSilence(visit) ? visit : undefined;
  }

  private afterHalt(visit: Visit, { fix }: Moment): Visit {
    return isBeyondDoubt(visit) ? haltedAgain(visit, fix, this.evidence) : confirmedByHalt(visit, fix, this.evidence);
  }

  /** With time, a halt comes to count, and a slow spell to be a stop. */
  private reviewed(before: Visit, nowMs: number): Visit {
    const { halt } = before;
    const { latest } = this.speedometer;
    const isHaltDue = latest && halt.phase === 'fresh' && hasStoodLongEnough(halt.sinceMs, nowMs);
    const visit = isHaltDue ? this.afterHalt({ ...before, halt: { ...halt, phase: 'judged' } }, latest) : before;
    return visit.kind === 'slowSpell' && hasBecomeStop(visit, nowMs, this.circuit) ? { ...visit, kind: 'stop' } : visit;
  }

  /** Gives what is left of the visit, which may still become an unconfirmed stop. */
  private withdrawIfDisproved(visit: Visit, at: Fix | undefined): Visit {
    if (at && wasEscapeRoad(visit, at, this.evidence)) return { ...visit, proof: null };
    if (!at || !isDisproved(visit, this.passage, at)) return visit;
    this.list.withdraw(visit);
    return { ...visit, kind: 'slowSpell', proof: null };
  }

  private driveOn(visit: Visit, nowMs: number) {
    this.close(endedByDrivingOn(this.withdrawIfDisproved(visit, this.speedometer.latest?.fix), nowMs, this.evidence));
  }

  private close(visit: EndedVisit) {
    this.visit = undefined;
    if (visit.proof) this.passage = undefined;
    if (wasTooShort(visit, this.rules)) return this.list.withdraw(visit);
    this.list.show(visit);
    if (!isListed(visit) || visit.end.by === 'parking') return;

    const path = trailOf(this.drive.between(visit.startMs, visit.end.atMs));
    if (mayBeCorner(visit) && this.venue.laps.length === 0) this.list.notePossibleCorner(visit.id, path);
    if (!visit.proof || visit.proof === 'hand') return;
    this.settleLastStop();
    this.departure = new Departure(visit, path);
  }

  /** A stop teaches the pit lane only once the drive away from it has borne it out. */
  private settleLastStop() {
    const { departure, circuit } = this;
    this.departure = undefined;
    if (!departure || !circuit) return;
    const { stop, path } = departure;
    if (departure.showsDrift(circuit.line)) this.list.show({ ...stop, proof: null });
    else if (stop.proof === 'halt') this.learnLane(stop, path, circuit);
  }

  /** A lane that has been learned is learned again only from a stop that did not end at its exit. */
  private learnLane(stop: EndedVisit, path: readonly Fix[], circuit: Circuit) {
    const { venue } = this;
    if (accuracyOf(stop) !== 'exact' || (venue.learned && stop.end.by === 'pitExit')) return;
    const lane = laneDriven(path);
    if (!lane) return;
    const learned = { ...lane, trackId: circuit.track.id, stopId: stop.id };
    this.setVenue({ ...venue, learned });
    this.listener.onLearned?.(learned);
  }
}
