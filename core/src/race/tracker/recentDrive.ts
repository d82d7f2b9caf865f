import { isStanding, type Fix } from '../../timing/fixes/fix.ts';
import { ON_CIRCUIT_M, type RacingLine } from './racingLine.ts';

/** No pit lane allows more. */
export const FASTEST_LANE_MPS = 100 / 3.6;

const MOST_FIXES = 20_000;
const LOOK_EVERY_M = 5;
/** A car that has driven less was crossing the circuit on its way out, not lapping it. */
const LAPPING_FOR_M = 150;
/** The longer tells a speed limit from a bend in the slip road. A box near the exit allows only the shorter. */
const STEADY_OVER_MS = [3000, 1000];
const STEADY_WITHIN_MPS = 1;
/** A car that is braking passes through the limit in less. */
const HELD_FOR_MS = 600;
/** The speed rule's times take in up to this much braking before a pit lane, and pulling away after it. */
const SPEED_RULE_SLACK_MS = 2000;

/** The fixes since the car was last racing. A halt leaves only its first. */
export class RecentDrive {
  private fixes: Fix[] = [];

  add(fix: Fix) {
    if (this.fixes.push(fix) > MOST_FIXES) this.fixes.splice(0, MOST_FIXES / 2);
  }

  restartAt(fix: Fix) {
    this.fixes = [fix];
  }

  between(fromMs: number, toMs: number) {
    return this.fixes.filter(({ tMs }) => fromMs <= tMs && tMs <= toMs);
  }

  /** From this halt back to the circuit. Empty if the car did not come from there. */
  wayIn(halt: Fix, line: RacingLine) {
    const drive = this.between(-Infinity, halt.tMs);
    const way = wayToCircuit([...drive].reverse(), line);
    const turnOffM = (way.at(-1) ?? halt).odometerM;
    const lappedM = turnOffM - (drive[0].speedMps > FASTEST_LANE_MPS ? 0 : drive[0].odometerM);
    return lappedM >= LAPPING_FOR_M ? way : [];
  }

  /** From the last halt since this moment on to the circuit. */
  wayOut(sinceMs: number, line: RacingLine) {
    const drive = this.between(sinceMs, Infinity);
    return wayToCircuit(drive.slice(Math.max(0, drive.findLastIndex(isStanding))), line);
  }
}

function wayToCircuit(fixes: readonly Fix[], line: RacingLine): Fix[] {
  let lookedM: number | undefined;
  const rejoin = fixes.findIndex((fix) => {
    if (lookedM !== undefined && Math.abs(fix.odometerM - lookedM) < LOOK_EVERY_M) return false;
    lookedM = fix.odometerM;
    return line(fix).awayM < ON_CIRCUIT_M;
  });
  return fixes.slice(0, rejoin < 0 ? undefined : rejoin);
}

/**
 * When a stop began or ended, where there is no pit line to say: at the edge of the speed limit if the way in or out
 * shows one, else by the speed rule, but never far along the circuit.
 */
export function edgeMs(way: readonly Fix[], bySpeedRuleMs: number): number {
  if (way.length < 2) return bySpeedRuleMs;
  const circuitMs = way[way.length - 1].tMs;
  const outward = Math.sign(circuitMs - way[0].tMs);
  const roughMs = circuitMs + outward * Math.min(outward * (bySpeedRuleMs - circuitMs), SPEED_RULE_SLACK_MS);
  const limits = STEADY_OVER_MS.map((overMs) => firstSteady([...way].reverse(), overMs));
  return limits.find((limit) => limit && outward * (roughMs - limit.tMs) < SPEED_RULE_SLACK_MS)?.tMs ?? roughMs;
}

/** Seen from the circuit, the speed falls until the limit is reached. */
function firstSteady(inward: readonly Fix[], overMs: number): Fix | undefined {
  let ahead = 0;
  for (const [index, fix] of inward.entries()) {
    while (ahead < inward.length && Math.abs(inward[ahead].tMs - fix.tMs) < overMs) ahead++;
    if (ahead === inward.length || isStanding(fix)) return undefined;
    const changeMps = ({ speedMps }: Fix) => Math.abs(speedMps - inward[ahead].speedMps);
    const stretch = inward.slice(index, ahead + 1);
    if (fix.speedMps <= FASTEST_LANE_MPS && stretch.every((each) => changeMps(each) < STEADY_WITHIN_MPS)) {
      const isAtLimit = (each: Fix) => changeMps(each) < STEADY_WITHIN_MPS / 4;
      return firstHeld(inward.slice(0, index), isAtLimit) ?? stretch.find(isAtLimit);
    }
  }
  return undefined;
}

/** A bend in the lane may slow the car below the limit just after it has reached it. */
function firstHeld(inward: readonly Fix[], isAtLimit: (fix: Fix) => boolean): Fix | undefined {
  let since: Fix | undefined;
  for (const fix of inward) {
    since = isAtLimit(fix) ? (since ?? fix) : undefined;
    if (since && Math.abs(fix.tMs - since.tMs) >= HELD_FOR_MS) return since;
  }
  return undefined;
}
