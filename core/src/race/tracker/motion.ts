import { STANDING_BELOW_MPS } from '../../timing/fixes/fix.ts';
import { stepM } from '../../tracks/geo.ts';
import type { PitRules } from '../rules.ts';
import { isSilence, passedMs, type Moment } from './moment.ts';
import type { Progress, Visit } from './visit.ts';

/** Follows the car's speed from one moment to the next. */
export function moved(visit: Visit, before: Moment, now: Moment, { exitSpeedKmh }: PitRules): Visit {
  let next = stoodThroughSilence(before, now) ? halted(visit, before.tMs) : visit;
  const isStanding = now.speedMps < STANDING_BELOW_MPS;
  const wasStanding = next.halt.phase !== 'none';
  if (isStanding !== wasStanding) {
    const atMs = passedMs(before, now, STANDING_BELOW_MPS);
    next = isStanding ? halted(next, atMs) : movedOff(next, atMs);
  }
  const progress = stepProgress(next.progress, before, now, exitSpeedKmh / 3.6);
  return progress === next.progress ? next : { ...next, progress };
}

function stoodThroughSilence(before: Moment, now: Moment) {
  if (!before.fix || !now.fix || !isSilence(before, now)) return false;
  return (1000 * stepM(before.fix, now.fix)) / (now.tMs - before.tMs) < STANDING_BELOW_MPS;
}

const halted = (visit: Visit, atMs: number): Visit =>
  visit.halt.phase === 'none' ? { ...visit, halt: { phase: 'fresh', sinceMs: atMs }, unseenEnd: null } : visit;

/** A halt after pit exit adds nothing to the stop. */
export function movedOff(visit: Visit, atMs: number): Visit {
  if (visit.halt.phase === 'none') return visit;
  const stoodMs = visit.end ? 0 : Math.max(0, atMs - visit.halt.sinceMs);
  return { ...visit, halt: { phase: 'none' }, stationaryMs: visit.stationaryMs + stoodMs };
}

function stepProgress(progress: Progress, before: Moment, now: Moment, exitMps: number): Progress {
  if (now.speedMps <= exitMps) return progress.phase === 'slow' ? progress : { phase: 'slow' };
  if (isFast(progress)) return progress;
  return { phase: progress.phase === 'slow' ? 'pullingAway' : 'comingIn', fastSinceMs: passedMs(before, now, exitMps) };
}

export const isFast = (progress: Progress) => progress.phase === 'comingIn' || progress.phase === 'pullingAway';

export const hasSlowed = ({ phase }: Progress) => phase === 'slow' || phase === 'pullingAway';

export const slowUntilMs = (progress: Progress, nowMs: number) => (isFast(progress) ? progress.fastSinceMs : nowMs);
