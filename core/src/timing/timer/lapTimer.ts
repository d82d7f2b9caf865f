import type { TimedTrack } from '../../tracks/timedTrack.ts';
import { createCircuitTimer } from './circuitTimer.ts';
import type { LapTimer, TimerOptions } from './openLap.ts';
import { createRunTimer } from './runTimer.ts';

export function createLapTimer({ track, otherCourses }: Omit<TimedTrack, 'source'>, options: TimerOptions): LapTimer {
  return track.finish ? createRunTimer([track, ...otherCourses], options) : createCircuitTimer(track, options);
}
