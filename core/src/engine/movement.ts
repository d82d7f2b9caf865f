import { FIXES_PER_STEP, type Fix } from '../timing/fixes/fix.ts';
import { GAP_AFTER_MS } from '../timing/fixes/fixChecks.ts';
import { FixLog } from '../timing/fixes/fixLog.ts';
import { createMotionReader } from '../timing/motion/motionReader.ts';
import type { LapFinder } from '../timing/survey/lapFinder.ts';

interface StopTaker {
  takeFix(fix: Fix): void;
  takeSpeed(tMs: number, speedMps: number): void;
}

/** All that the engine keeps of the samples: fixes, and speed where there are none. Laps read it, and then stops. */
export function createMovement() {
  const fixes = new FixLog();
  /** How many of the latest fixes each has yet to be given. */
  const unread = { byLaps: 0, byStops: 0 };
  /** Moments and speeds in turn. Those from `sinceFix` on are dropped if the next fix is on time. */
  const speeds = { cells: [] as number[], count: 0, read: 0, sinceFix: 0 };
  let fixMs = -Infinity;
  let isRevised = false;

  function onFix(fix: Fix) {
    if (fix.tMs - fixMs <= GAP_AFTER_MS) speeds.count = speeds.sinceFix;
    speeds.sinceFix = speeds.count;
    fixMs = fix.tMs;
    fixes.push(fix);
    unread.byLaps++;
    unread.byStops++;
  }

  function onSpeed(tMs: number, speedMps: number) {
    speeds.cells[speeds.count++] = tMs;
    speeds.cells[speeds.count++] = speedMps;
  }

  function onRevised(revised: Fix[]) {
    fixes.revise(revised);
    isRevised = true;
  }

  /** Tells whether that was all. Without GPS, there may be a day of them. */
  function giveSpeeds(stops: StopTaker, beforeMs: number) {
    const { cells } = speeds;
    for (let left = FIXES_PER_STEP; speeds.read < speeds.count && cells[speeds.read] < beforeMs; speeds.read += 2) {
      if (left-- === 0) return false;
      stops.takeSpeed(cells[speeds.read], cells[speeds.read + 1]);
    }
    return true;
  }

  return {
    ...createMotionReader({ onFix, onSpeed, onRevised }),
    fixes,
    hasNews: () => isRevised || unread.byStops > 0 || speeds.count > 0,
    fractionRead: () => 1 - (unread.byLaps + unread.byStops) / (2 * fixes.length || 1),

    /** Each hands over a step's worth, and tells whether that was all. */
    giveLaps(laps: Pick<LapFinder, 'take' | 'timeAgain'>) {
      if (isRevised) {
        laps.timeAgain();
        return (isRevised = false);
      }
      for (let left = FIXES_PER_STEP; left > 0 && unread.byLaps > 0; left--) {
        if (!laps.take(fixes.at(fixes.length - unread.byLaps--))) return false;
      }
      return unread.byLaps === 0;
    },
    giveStops(stops: StopTaker) {
      for (let left = FIXES_PER_STEP; left > 0 && unread.byStops > 0; left--, unread.byStops--) {
        const fix = fixes.at(fixes.length - unread.byStops);
        if (!giveSpeeds(stops, fix.tMs)) return false;
        stops.takeFix(fix);
      }
      if (unread.byStops > 0 || !giveSpeeds(stops, Infinity)) return false;
      speeds.count = speeds.read = speeds.sinceFix = 0;
      return true;
    },
  };
}
