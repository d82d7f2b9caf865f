import { compact, sortBy } from 'es-toolkit';
import { isDriversBest } from '../timing/laps/bests.ts';
import { courseOf, isClean, scoredMs } from '../timing/laps/lap.ts';
import { MOST_COMPARED, usualReference } from './comparison.ts';
import { isSameStretch, type SessionLap } from './stretch.ts';

/** What the user has asked to compare. */
export interface Picks {
  /** The chosen lap, its reference, any others. None for the whole session. */
  laps: SessionLap[];
  /** The debrief is against the best pass through each corner, and the reference is only drawn. */
  usesBestPasses: boolean;
  /** The reference was picked by hand, and so stays when another lap is chosen. */
  keepsReference: boolean;
}

export const WHOLE_SESSION: Picks = { laps: [], usesBestPasses: false, keepsReference: false };

/** A lap against its driver's best, or that best against their best passes. */
export function usualPicks(lap: SessionLap | undefined, laps: readonly SessionLap[]): Picks {
  if (!lap) return WHOLE_SESSION;
  return {
    laps: compact([lap, usualReference(lap, laps)]),
    usesBestPasses: isDriversBest(lap, laps),
    keepsReference: false,
  };
}

/** Puts a lap in a slot. One that already has another changes places. */
export function withLap(picks: Picks, slot: number, lap: SessionLap, laps: readonly SessionLap[]): Picks {
  const [chosen] = picks.laps;
  if (!chosen) return usualPicks(lap, laps);
  if (slot === 0 && lap.sessionId === laps[0]?.sessionId) {
    const usual = usualPicks(lap, laps);
    if (chosen.sessionId === lap.sessionId && courseOf(chosen) !== courseOf(lap)) return usual;
    const others = picks.laps.slice(2).filter((other) => !usual.laps.some((each) => isSameStretch(each, other)));
    if (!picks.keepsReference) return { ...usual, laps: [...usual.laps, ...others] };
  }
  const next = picks.laps.map((other) => (isSameStretch(other, lap) ? picks.laps[slot] : other));
  if (next.some((other) => !other)) return picks;
  next[slot] = lap;
  return slot > 1 ? { ...picks, laps: next } : { laps: next, usesBestPasses: false, keepsReference: true };
}

/** A slower lap held a stop or a spin, and would be all that a band showed. */
const AT_PACE_WITHIN = 1.2;

/** Fills the slots that are left with the fastest of these laps that are clean, at pace, and on the chosen lap's course. */
export function withFastest(picks: Picks, laps: readonly SessionLap[]): Picks {
  const [chosen] = picks.laps;
  const fitting = laps.filter((lap) => lap.sessionId !== chosen.sessionId || courseOf(lap) === courseOf(chosen));
  const clean = fitting.filter(isClean);
  const slowestMs = AT_PACE_WITHIN * Math.min(...clean.map(scoredMs));
  const fresh = clean.filter(
    (lap) => scoredMs(lap) <= slowestMs && !picks.laps.some((each) => isSameStretch(each, lap)),
  );
  return { ...picks, laps: [...picks.laps, ...sortBy(fresh, [scoredMs])].slice(0, MOST_COMPARED) };
}

export const withoutSlot = (picks: Picks, slot: number): Picks => ({
  ...picks,
  laps: picks.laps.filter((_, other) => other !== slot),
});

/** The lap to open when none is named: the best of the course driven last. */
export const firstChoice = (laps: readonly SessionLap[]) => laps.filter(({ isBest }) => isBest).at(-1) ?? laps.at(0);
