import type { Pace } from './pace.ts';
import { hasLimits } from './plan/basis.ts';
import { limitLeftMs, type Situation } from './plan/brief.ts';
import { isBrokenRule, planOf } from './plan/plan.ts';
import type { NextStop, RaceStatus } from './raceStatus.ts';

const ALIKE_MS = 1000;

interface Strategy extends Pick<RaceStatus, 'nextStop' | 'stopsToGo' | 'plan' | 'breaksRule'> {
  /** Who drives on from the stop that is running, or else from the next. Undefined without a plan. */
  goesOut?: string | null;
}

const NO_STRATEGY: Strategy = { nextStop: null, stopsToGo: null, plan: [], breaksRule: false };

function reasonFor(situation: Situation, closesMs: number): NextStop['reason'] {
  const closesIn = (ms: number) => situation.fromMs + ms < closesMs + ALIKE_MS;
  if (closesIn(limitLeftMs(situation, 0))) return 'stint';
  return closesIn(situation.fuelMs) ? 'fuel' : 'plan';
}

/** The plan as the dash and the board show it. Without `flagMs`, there is only the last lap on which to come in. */
export function strategyOf(situation: Situation, flagMs: number | null, pace: Pace): Strategy {
  const { fromMs, fuelMs, tankMs, seat } = situation;
  if (!hasLimits(situation)) return NO_STRATEGY;
  if (flagMs !== null && flagMs <= fromMs) return { ...NO_STRATEGY, stopsToGo: 0 };

  const found = flagMs === null ? undefined : planOf({ ...situation, flagMs });
  const isTankUnknown = fuelMs < Infinity && tankMs === Infinity;
  const plan = found && (found.stops === 0 || !isTankUnknown) ? found : undefined;

  const lapsNow = pace.lapsAt(fromMs);
  const edgeAt = (atMs: number, toWhole: (laps: number) => number) => ({
    atMs: Math.round(atMs),
    lap: Math.max(Math.floor(lapsNow) + 1, toWhole(lapsNow + (atMs - fromMs) / pace.lapMs)),
  });
  const closesMs = plan?.window.closesMs ?? fromMs + Math.min(fuelMs, limitLeftMs(situation, 0));
  const closes = edgeAt(closesMs, Math.floor);
  const earliest = plan ? edgeAt(plan.window.opensMs, Math.ceil) : null;
  const opens = earliest && { ...earliest, lap: Math.min(earliest.lap, closes.lap) };
  const hasStop = pace.lapMs > 0 && closesMs < Infinity && plan?.stops !== 0;
  const nextStop = hasStop ? { opens, closes, reason: reasonFor(situation, closesMs) } : null;
  if (!plan) return { ...NO_STRATEGY, nextStop };

  const [first, ...toCome] = plan.stints;
  return {
    nextStop,
    stopsToGo: plan.stops,
    plan: toCome.map(({ number, driver, startMs, endMs }) => ({
      number,
      driver,
      startMs: Math.round(startMs),
      endMs: Math.round(endMs),
    })),
    breaksRule: plan.problems.some(isBrokenRule),
    goesOut: seat.isOpen || first.fuelStopsMs.length > 0 ? first.driver : toCome.at(0)?.driver,
  };
}
