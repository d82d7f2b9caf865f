import { median } from 'es-toolkit';
import type { Lap } from '../../timing/laps/lap.ts';
import type { FlagFacts } from '../flags.ts';
import { lengthMs, overlapMs } from '../stops/stop.ts';
import type { Planned } from './planning.ts';
import { stoppingEarly } from './questions.ts';

/** What this race's yellows have been like. */
export interface Yellows {
  /** Of those that are over. */
  lengthsMs: number[];
  /** How many times as long a lap takes. Unknown until one has been driven wholly under yellow. */
  slowdown?: number;
}

/** By our own laps, for a race with no official timing. */
export function ownYellows(laps: readonly Lap[], { flags, stops }: FlagFacts, lapMs: number): Yellows {
  const yellows = flags.filter(({ flag }) => flag === 'yellow');
  const under = laps.filter(
    (lap) =>
      yellows.some((yellow) => overlapMs(yellow, lap) >= lengthMs(lap)) &&
      !stops.some((stop) => stop.confirmed && overlapMs(stop, lap)),
  );
  return {
    lengthsMs: yellows.map((yellow) => lengthMs(yellow)).filter(Number.isFinite),
    slowdown: median(under.map((lap) => lengthMs(lap) / lapMs)) || undefined,
  };
}

/** A slow field covers less ground while the car stands. This is that ground at racing pace, if the yellow lasts. */
export const savedUnderYellowMs = (lossMs: number, slowdown: number) => lossMs * Math.max(0, 1 - 1 / slowdown);

export type YellowAdvice =
  | { verdict: 'stop'; goesOut: string | null }
  | { verdict: 'stayOut'; because: 'noStopNeeded' | 'breaksRule' | 'addsStop'; opensMs?: number };

/** A yellow makes a stop cheaper but never free, so it is worth one that must be made anyway, and no other. */
export function adviseOnYellow({ brief, plan, basis }: Planned): YellowAdvice {
  if (plan.stops === 0) return { verdict: 'stayOut', because: 'noStopNeeded' };
  const toPitsMs = (Math.floor(basis.laps) + 1 - basis.laps) * (basis.lapMs ?? 0);
  const early = stoppingEarly(brief, toPitsMs);
  if (!early || early.addsStop) return { verdict: 'stayOut', because: 'addsStop', opensMs: early?.opensMs };
  return early.breaksRule ? { verdict: 'stayOut', because: 'breaksRule' } : { verdict: 'stop', goesOut: early.goesOut };
}
