import { G_MPS2 } from '../channels/units.ts';
import { isStanding, type Fix } from '../timing/fixes/fix.ts';
import { bearingDeg, RAD_PER_DEG, stepM, wrapDeg } from '../tracks/geo.ts';

const SLOWEST_AVERAGE_MPS = 30 / 3.6;
const HARD_CORNERING_G = 0.45;
/** Most real laps of karts, bikes and cars have 0.3 to 0.8, out laps included. */
const LEAST_HARD_SHARE = 0.2;
/** Long enough for the wander of a poor receiver not to pass for cornering. */
const STEP_MS = 1400;
/** A run begins from rest. */
const LAUNCH_MS = 5000;

/** Whether a lap was driven as on a track. Going round the block closes a lap too, but gently, and with halts. */
export function wasRaced(fixes: readonly Fix[]): boolean {
  const steps: Fix[] = [];
  for (const fix of fixes) if (steps.length === 0 || fix.tMs - steps[steps.length - 1].tMs >= STEP_MS) steps.push(fix);
  if (steps.length < 3) return false;

  const [first, last] = [fixes[0], fixes[fixes.length - 1]];
  const seconds = (last.tMs - first.tMs) / 1000;
  const hasHalted = fixes.some((fix) => fix.tMs - first.tMs > LAUNCH_MS && isStanding(fix));
  const hardSteps = steps
    .slice(2)
    .filter((to, index) => corneringG(steps[index], steps[index + 1], to) >= HARD_CORNERING_G);
  return (
    !hasHalted &&
    (last.odometerM - first.odometerM) / seconds >= SLOWEST_AVERAGE_MPS &&
    hardSteps.length >= LEAST_HARD_SHARE * steps.length
  );
}

function corneringG(from: Fix, via: Fix, to: Fix) {
  const seconds = (to.tMs - from.tMs) / 1000;
  const speedMps = (stepM(from, via) + stepM(via, to)) / seconds;
  const turnedRad = Math.abs(wrapDeg(bearingDeg(via, to) - bearingDeg(from, via))) * RAD_PER_DEG;
  return (speedMps * turnedRad) / (seconds / 2) / G_MPS2;
}
