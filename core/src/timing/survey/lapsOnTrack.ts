import { omit } from 'es-toolkit';
import { coursesOf, type TimedTrack } from '../../tracks/timedTrack.ts';
import { trailOf, type Fix } from '../fixes/fix.ts';
import type { MeasuredLap } from '../laps/lap.ts';
import { createShortCutWatch } from '../laps/shortCuts.ts';
import { createLapTimer } from '../timer/lapTimer.ts';
import type { DrivenLap, LapTimer } from '../timer/openLap.ts';

/** The laps that a timer finds on one track, with their short cuts marked. */
export class LapsOnTrack {
  readonly timedTrack: TimedTrack | null;
  readonly timer?: LapTimer;
  /** A new array whenever it changes. */
  laps: readonly MeasuredLap[];

  private readonly findShortCuts: ReturnType<typeof createShortCutWatch>;
  /** How many laps were timed before a restart, and those of them whose paths have been recalled. */
  private readonly past: { count: number; recalled: Set<number> };

  constructor(timedTrack: TimedTrack | null, past: readonly MeasuredLap[] = []) {
    this.timedTrack = timedTrack;
    this.laps = [...past];
    this.past = { count: past.length, recalled: new Set() };
    this.findShortCuts = createShortCutWatch(coursesOf(timedTrack));
    const onLap = (driven: DrivenLap) => {
      this.laps = [...this.laps.slice(0, driven.lap.number - 1), driven.lap];
      this.markShortCuts(driven);
    };
    this.timer = timedTrack ? createLapTimer(timedTrack, { onLap, after: past.at(-1) }) : undefined;
  }

  /** Takes the path of a lap that was timed before a restart, to hold later laps against. */
  recall(lap: MeasuredLap, fixes: readonly Fix[]) {
    const { count, recalled } = this.past;
    const trail = lap.number <= count && !recalled.has(lap.number) ? trailOf(fixes) : [];
    if (trail.length < 2) return;
    recalled.add(lap.number);
    this.markShortCuts({ lap, trail });
  }

  private markShortCuts({ lap, trail }: DrivenLap) {
    for (const [number, hasShortCut] of this.findShortCuts(lap, trail)) {
      const before = this.laps[number - 1];
      if (number <= this.past.count || hasShortCut === Boolean(before.hasShortCut)) continue;
      const marked = hasShortCut ? { ...before, hasShortCut } : omit(before, ['hasShortCut']);
      this.laps = this.laps.map((each) => (each === before ? marked : each));
    }
  }
}
