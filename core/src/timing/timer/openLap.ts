import type { Direction } from '../../tracks/direction.ts';
import { stepM } from '../../tracks/geo.ts';
import { routeOf } from '../../tracks/route.ts';
import type { Track } from '../../tracks/track.ts';
import { extendTrail, fixBetween, isStanding, type Fix } from '../fixes/fix.ts';
import { gateOf, SURE_WITHIN_M, type Gate } from '../laps/gate.ts';
import type { Crossing, MeasuredLap } from '../laps/lap.ts';
import { isPhones, isRoughStep, timedByIn } from '../laps/timedBy.ts';
import { lagMadeUpBy } from './catchUp.ts';

/** No short cut worth taking fits in a gap shorter than this. */
export const HARMLESS_GAP_MS = 5000;
const LEAST_SEEN_MS = 10_000;

/** What lies between two laps is a hole, and no third lap, where only its first and last moments were seen. */
export const isHole = (lastedMs: number, seenMs: number) =>
  lastedMs - seenMs > HARMLESS_GAP_MS && seenMs < LEAST_SEEN_MS;

/** A car that has not been this far from the line is wandering, spinning or being pushed about. */
const AWAY_M = 35;

interface Split {
  gate: Gate;
  /** Into the lap, where a wide crossing counts too. Undefined if none does. */
  dueM?: number;
}

/** One way round one track. */
export interface Course {
  trackId: string;
  direction: Direction;
  splits: Split[];
  /** The splits are gates that a run must pass through. */
  isGated: boolean;
}

export function courseFor({ id, sectors, outline, finish, hasAutoSectors }: Track, direction: Direction): Course {
  const isGated = Boolean(finish) && !hasAutoSectors;
  const route = outline.length > 0 && !isGated ? routeOf(outline) : undefined;
  const splits = sectors.map((line): Split => {
    if (!route) return { gate: gateOf(line) };
    const { alongM } = route.nearest(line);
    return { gate: gateOf(line), dueM: direction === 'forward' ? alongM : route.lengthM - alongM };
  });
  return { trackId: id, direction, isGated, splits: direction === 'forward' ? splits : splits.reverse() };
}

export interface DrivenLap {
  lap: MeasuredLap;
  trail: Fix[];
}

/** What circuits and point-to-point courses both give. */
export interface LapTimer {
  take(fix: Fix): void;
  underWay(): OpenLap | undefined;
  isArmed(): boolean;
}

export interface TimerOptions {
  /** A number that was given before replaces that lap. */
  onLap(driven: DrivenLap): void;
  /** Takes up a session where this lap ended. */
  after?: MeasuredLap;
}

/** A lap or run under way. It takes its splits in order. */
export class OpenLap {
  readonly course: Course;
  readonly start: Fix;
  readonly entry?: Crossing;
  readonly trail: Fix[];
  /** Since the start. */
  readonly splitsMs: number[] = [];
  hasGap = false;
  isStartInDoubt = false;
  private hasGuessedSplit = false;
  private unseenMs = 0;
  private isFirstStepRough?: boolean;
  private isLastStepRough = false;

  constructor(course: Course, start: Fix, entry?: Crossing) {
    this.course = course;
    this.start = start;
    this.entry = entry;
    this.trail = [start];
  }

  drivenM(fix: Fix) {
    return fix.odometerM - this.start.odometerM;
  }

  get hasBeenAway() {
    return this.trail.some((fix) => stepM(this.start, fix) > AWAY_M);
  }

  isHoleUpTo(end: Fix) {
    const lastedMs = end.tMs - this.start.tMs;
    return isHole(lastedMs, lastedMs - this.unseenMs);
  }

  get hasAllSplits() {
    return this.splitsMs.length === this.course.splits.length;
  }

  advance(from: Fix, to: Fix) {
    extendTrail(this.trail, from, to);
    this.isLastStepRough = isRoughStep(from, to);
    this.isFirstStepRough ??= this.isLastStepRough || isPhones(this.start);
    if (to.follows !== 'fix') {
      this.unseenMs += to.tMs - from.tMs;
      const laggedFromMs = to.follows === 'jump' ? lagMadeUpBy(this.trail, to) : undefined;
      const isExplained = to.follows === 'jump' ? laggedFromMs !== undefined : isHarmless(from, to);
      // The fix that ended one gap may have been a stale one, if another gap follows.
      this.hasGap ||= !isExplained || Boolean(this.entry?.doubtMs);
      this.hasGuessedSplit ||= this.splitsMs.some((ms) => this.start.tMs + ms > (laggedFromMs ?? Infinity));
    }
    const nextSplit = this.course.splits[this.splitsMs.length];
    if (!nextSplit) return;
    const { gate, dueM } = nextSplit;
    const crossing = gate.crossing(from, to);
    if (crossing?.direction !== this.course.direction) return;
    const isDue = dueM !== undefined && Math.abs(this.drivenM(to) - dueM) < 40 + 0.05 * dueM;
    if (Math.abs(crossing.offsetM) > SURE_WITHIN_M && !isDue) return;
    this.splitsMs.push(Math.round(fixBetween(from, to, crossing.share).trueMs - this.start.trueMs));
    this.hasGuessedSplit ||= to.follows !== 'fix';
  }

  /** Takes over the trail of the lap after it, which turned out to be its own last stretch. */
  runOn(next: OpenLap) {
    this.trail.push(...next.trail);
  }

  close(number: number, end: Fix, exit?: Crossing): DrivenLap {
    const { course, start, entry } = this;
    const trail = [...this.trail.filter(({ tMs }) => tMs < end.tMs), end];
    const timeMs = Math.round(end.trueMs - start.trueMs);
    const distanceM = this.drivenM(end);
    const lastSplitMs = this.splitsMs.at(-1);
    const isSplit = lastSplitMs !== undefined && lastSplitMs < timeMs && this.hasAllSplits && !this.hasGuessedSplit;
    const lap: MeasuredLap = {
      number,
      startMs: Math.round(start.tMs),
      endMs: Math.round(end.tMs),
      halfwayMs: Math.round(trail.find((fix) => this.drivenM(fix) >= distanceM / 2)!.tMs),
      timeMs,
      sectorMs: isSplit ? sectorsOf([...this.splitsMs, timeMs]) : [],
      trackId: course.trackId,
      direction: course.direction,
      distanceM: Math.round(Math.max(distanceM, groundCoveredM(trail))),
      hasGap: this.hasGap,
      ...(entry && exit && { entry, exit }),
      didNotFinish: false,
      ...(this.isStartInDoubt && { isStartInDoubt: true }),
      ...timedByIn(trail),
      ...((this.isFirstStepRough || this.isLastStepRough) && { isInTenths: true }),
    };
    return { lap, trail };
  }
}

/** A gap in which the car stood still, or a short one that it came out of where its speed would have taken it. */
function isHarmless(from: Fix, to: Fix) {
  const [gapMs, movedM] = [to.tMs - from.tMs, stepM(from, to)];
  if (isStanding(from) && isStanding(to)) return movedM < AWAY_M;
  return gapMs <= HARMLESS_GAP_MS && Math.abs(movedM - ((from.speedMps + to.speedMps) * gapMs) / 2000) < AWAY_M;
}

/** A second opinion, since a receiver under trees may understate its speed, and a short lap is taken to be cut. */
const groundCoveredM = (trail: readonly Fix[]) =>
  trail.reduce(
    (sum, fix, index) =>
      index === 0 || isStanding(fix) || fix.follows === 'jump' ? sum : sum + stepM(trail[index - 1], fix),
    0,
  );

export const sectorsOf = (splitsMs: readonly number[]) => splitsMs.map((ms, index) => ms - (splitsMs[index - 1] ?? 0));
