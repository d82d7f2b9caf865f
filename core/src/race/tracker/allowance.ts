import { median } from 'es-toolkit';
import { trailOf, type Fix } from '../../timing/fixes/fix.ts';
import type { Evidence } from './evidence.ts';
import type { PitLane } from './pitLane.ts';
import type { Visit } from './visit.ts';

/** Covers GPS error at both lines. Getting up to speed adds a second or two more. */
const LATE_BY_MS = 400;

/** Each halt in the pits may be the box, so the allowance is worked out from the latest. */
export function withAllowance(visit: Visit, box: Fix, { rules, circuit, drive }: Evidence): Visit {
  if (!circuit?.lane) return visit;
  const wayIn = [...drive.between(visit.startMs, box.tMs), box];
  return { ...visit, allowanceMs: allowanceMs(visit.startMs, wayIn, circuit.lane, rules.laneLimitKmh / 3.6) };
}

/** How long before the target a car may leave the end of this drive from pit entry, and not reach pit exit early. */
function allowanceMs(startMs: number, drive: readonly Fix[], lane: PitLane, limitMps: number): number | null {
  const path = trailOf(drive);
  const toExitM = lane.toExitM(path);
  if (toExitM === undefined) return null;
  // A car that came in faster than the limit that was set will leave as fast.
  const laneMps = Math.max(limitMps, median(path.map(({ speedMps }) => speedMps)));
  // A mapped entry may lie on the slip road, ahead of the line at which the officials start their clock.
  const wasTooFast = drive[0].speedMps > 1.1 * laneMps;
  const atLimitMs = wasTooFast ? (drive.find(({ speedMps }) => speedMps <= 1.03 * laneMps)?.tMs ?? startMs) : startMs;
  return Math.round((1000 * toExitM) / laneMps - (atLimitMs - startMs) - LATE_BY_MS);
}
