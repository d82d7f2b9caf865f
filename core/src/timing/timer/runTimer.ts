import { minBy } from 'es-toolkit';
import type { Track } from '../../tracks/track.ts';
import type { Fix } from '../fixes/fix.ts';
import { CourseWatch, type Ending, type Running } from './courseWatch.ts';
import type { LapTimer, TimerOptions } from './openLap.ts';

const fitsBetter = (one: Ending, other: Ending) =>
  one.by === 'finish' && (other.by === 'givingUp' || one.misfitM < other.misfitM);

/** A split passed outweighs any miss at the start. */
const misfitSoFarM = ({ run, startMissM }: Running) => startMissM - 100 * run.splitsMs.length;

/** Runs from a start to a separate finish. Where courses lie side by side, each run goes to the one it fits best. */
export function createRunTimer(tracks: readonly Track[], { onLap, after }: TimerOptions): LapTimer {
  const watches = tracks.map((track) => new CourseWatch(track));
  let count = after?.number ?? 0;
  let previous: Fix | undefined;
  let filed: Ending | undefined;

  /** A run that began before the last one ended is the same drive, seen on another course. */
  const rivalOf = ({ run }: Ending | Running) => (filed && run.start.tMs < filed.at.tMs ? filed : undefined);

  function file(ending: Ending) {
    const rival = rivalOf(ending);
    if (rival && !fitsBetter(ending, rival)) return;
    if (!rival) count++;
    filed = ending;
    const { lap, trail } = ending.run.close(count, ending.at);
    onLap({ lap: { ...lap, didNotFinish: ending.by === 'givingUp' }, trail });
  }

  return {
    take(fix) {
      for (const watch of watches) {
        const ending = previous && watch.take(previous, fix);
        if (ending) file(ending);
      }
      previous = fix;
    },
    underWay() {
      const running = watches.flatMap(({ state }) => (state.phase === 'running' && !rivalOf(state) ? state : []));
      return minBy(running, misfitSoFarM)?.run;
    },
    isArmed: () => watches.some(({ state }) => state.phase === 'armed'),
  };
}
