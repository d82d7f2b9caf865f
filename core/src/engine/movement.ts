import type { Fix } from '../timing/fixes/fix.ts';
import { GAP_AFTER_MS } from '../timing/fixes/fixChecks.ts';
import { FixLog } from '../timing/fixes/fixLog.ts';
import { createFixReader } from '../timing/fixes/fixReader.ts';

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

  function giveSpeeds(stops: StopTaker, beforeMs: number) {
    for (const { cells } = speeds; speeds.read < speeds.count && cells[speeds.read] < beforeMs; speeds.read += 2) {
      stops.takeSpeed(cells[speeds.read], cells[speeds.read + 1]);
    }
  }

  return {
    ...createFixReader(onFix, onSpeed),
    fixes,

    /** Each hands over up to this many fixes, and tells whether that was all. */
    giveLaps(laps: { take(fix: Fix): void }, mostFixes: number) {
      for (let left = mostFixes; left > 0 && unread.byLaps > 0; left--)
        laps.take(fixes.at(fixes.length - unread.byLaps--));
      return unread.byLaps === 0;
    },
    giveStops(stops: StopTaker, mostFixes: number) {
      for (let left = mostFixes; left > 0 && unread.byStops > 0; left--) {
        const fix = fixes.at(fixes.length - unread.byStops--);
        giveSpeeds(stops, fix.tMs);
        stops.takeFix(fix);
      }
      if (unread.byStops > 0) return false;
      giveSpeeds(stops, Infinity);
      speeds.count = speeds.read = speeds.sinceFix = 0;
      return true;
    },
  };
}
