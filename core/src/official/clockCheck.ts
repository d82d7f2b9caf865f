import type { RaceClock } from '../race/raceStatus.ts';
import { isPractice, type Run } from './run.ts';
import { SAME_MOMENT_MS } from './timeline.ts';

/** The official clock on the session's. `beatMs` is the moment of the last heartbeat there. */
export function checkClock(run: Run, beatMs: number, ours: RaceClock | null, usualLengthMs: number | null) {
  const { flag = 'none', raceMs = 0, timeToGoMs } = run.heartbeat ?? {};
  if (flag === 'none' || flag === 'finish' || raceMs <= 0 || isPractice(run) || Number.isNaN(beatMs)) return undefined;
  const startMs = Math.round(beatMs - raceMs);
  // Some feeds give no time to go.
  const lengthMs = timeToGoMs ? raceMs + timeToGoMs : ours ? ours.endMs - ours.startMs : usualLengthMs;
  const official = lengthMs === null ? null : { startMs, endMs: startMs + lengthMs };
  const endsLateByMs = ours && official && ours.endMs - official.endMs;
  return { official, endsLateByMs, agrees: endsLateByMs !== null && Math.abs(endsLateByMs) <= SAME_MOMENT_MS };
}
