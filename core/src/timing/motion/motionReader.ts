import type { Steps } from '../../base/steps.ts';
import type { Channel } from '../../channels/channel.ts';
import type { Fix } from '../fixes/fix.ts';
import { learnCar, type Car } from './car.ts';
import { Estimate } from './estimate.ts';
import { estimateAgain, type SensedFix } from './hindsight.ts';
import { createSensedFixReader } from './sensedFixes.ts';
import { LONGEST_STEP_MS, type SensorLog } from './sensorLog.ts';
import { sensorsOf } from './sensors.ts';

/** A car is learned after each of these times at speed, and then again and again. */
const LESSON_MS = { early: [20_000, 40_000, 80_000, 240_000, 720_000], thenEvery: 900_000 };
/** Seven minutes at 10 Hz. */
const ROWS = { kept: 4096, forgottenAtOnce: 1024 };
/** The start of a drive comes before the car is known. So it is gone over again after each of the first lessons. */
const OPENING = { drivenMs: 30_000, mostFixes: 3000, untilLessonMs: 80_000 };

interface Listener {
  /** Hands over the same object each time: copy whatever you keep. */
  onFix(fix: Fix): void;
  onSpeed?(tMs: number, speedMps: number): void;
  /** These take the place of fixes that have been handed over, in which the receiver turns out to have strayed. */
  onRevised?(fixes: Fix[]): void;
}

/** Learns the car from one log as it grows. A lesson takes a step at each fix, so that it holds up nothing. */
class Study {
  readonly log: SensorLog;
  private car?: Car;
  private drivenMs = 0;
  private dueMs = LESSON_MS.early[0];
  private lesson?: Steps;
  private opening: SensedFix[] = [];
  private readonly estimate: Estimate;
  private readonly listener: Listener;

  constructor(log: SensorLog, estimate: Estimate, listener: Listener) {
    [this.log, this.estimate, this.listener] = [log, estimate, listener];
    estimate.learn(log, undefined);
  }

  take(fix: Fix, row: number) {
    const { log, opening } = this;
    const isOpening = this.drivenMs < OPENING.drivenMs && log.length > 0 && opening.length < OPENING.mostFixes;
    if (isOpening) opening.push({ fix, row });
    if (row <= 0) return;
    this.drivenMs += Math.min(fix.tMs - log.fixMs[row - 1], LONGEST_STEP_MS);
    if (this.drivenMs >= this.dueMs) this.lesson ??= this.learn();
    if (this.lesson?.next().done) this.lesson = undefined;
    if (!this.lesson && row >= ROWS.kept) log.forgetFirst(ROWS.forgottenAtOnce);
  }

  private *learn(): Steps {
    const { log, listener } = this;
    const car = yield* learnCar(log, this.car);
    this.car = car?.gearings.length ? car : undefined;
    this.estimate.learn(log, this.car);
    if (this.car && listener.onRevised) {
      const revised = yield* estimateAgain(new Estimate(), log, this.car, [...this.opening]);
      if (revised.some(({ strayM }) => strayM > 0)) listener.onRevised(revised);
    }
    if (this.dueMs >= OPENING.untilLessonMs) this.opening = [];
    this.dueMs = LESSON_MS.early.find((ms) => ms > this.dueMs) ?? this.dueMs + LESSON_MS.thenEvery;
  }
}

/** An accelerometer alone only casts doubt, which would mend neither a lap nor the delta. */
function decidingSensorsOf(channels: readonly Channel[]) {
  const sensors = sensorsOf(channels);
  return sensors.shafts.length > 0 ? sensors : sensorsOf([]);
}

/** Finds how the car moved from samples, which come one by one or in blocks, with the same result. */
export function createMotionReader(listener: Listener) {
  const estimate = new Estimate();
  let study: Study | undefined;

  return createSensedFixReader(
    (fix, log, row) => {
      if (study?.log !== log) study = new Study(log, estimate, listener);
      listener.onFix(estimate.take(fix, row));
      study.take(fix, row);
    },
    listener.onSpeed,
    decidingSensorsOf,
  );
}
