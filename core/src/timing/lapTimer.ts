import type { Track } from '../tracks/track.ts';
import { createCircuitTimer } from './circuitTimer.ts';
import type { LapTimer, TimerOptions } from './openLap.ts';
import { createRunTimer } from './runTimer.ts';

export function createLapTimer(
  { track, otherCourses = [] }: { track: Track; otherCourses?: readonly Track[] },
  options: TimerOptions,
): LapTimer {
  return track.finish ? createRunTimer([track, ...otherCourses], options) : createCircuitTimer(track, options);
}
