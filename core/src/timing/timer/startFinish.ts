import { round } from 'es-toolkit';
import type { Direction } from '../../tracks/direction.ts';
import { bearingDeg, isSameWay } from '../../tracks/geo.ts';
import { routeOf } from '../../tracks/route.ts';
import type { Track } from '../../tracks/track.ts';
import { fixBetween, isStanding, type Fix } from '../fixes/fix.ts';
import { gateOf, SURE_WITHIN_M, WIDEST_M } from '../laps/gate.ts';
import type { Crossing } from '../laps/lap.ts';

/** A receiver that has just leapt may leap back. */
const SHAKY_AFTER_JUMP_MS = 10_000;

/** The car went over the start/finish line, or past its end. */
export interface LinePass {
  at: Fix;
  crossing: Crossing;
  direction: Direction;
  /** `wide` and `shaky` passes end a lap only when one is due. A `shaky` one never begins the first. */
  trust: 'sure' | 'wide' | 'shaky';
}

export function crossingAt(at: Fix, offsetM: number, doubtMs: number): Crossing {
  return { offsetM: round(offsetM, 1), speedMps: round(at.speedMps, 1), doubtMs: round(doubtMs) };
}

/** Gives a function that takes each step of the drive in turn, and finds the pass on it. */
export function watchStartFinish({ startFinish, outline }: Track) {
  const gate = gateOf(startFinish);
  const route = outline.length > 1 ? routeOf(outline) : undefined;
  let jumpedMs: number | undefined;

  /** On a tight circuit another stretch may run past the end of the line. A pit lane may lie beside one that runs back. */
  function isOnOtherStretch(at: Fix, travelDeg: number, direction: Direction) {
    if (!route) return false;
    const { alongM, awayM } = route.nearest(at);
    const runsSameWay = isSameWay(route.lineAt(alongM).headingDeg, travelDeg) === (direction === 'forward');
    return Math.min(alongM, route.lengthM - alongM) > WIDEST_M && awayM < (runsSameWay ? 1 : 0.5) * SURE_WITHIN_M;
  }

  return function passBetween(from: Fix, to: Fix): LinePass | undefined {
    if (to.follows === 'jump' && !isStanding(to)) jumpedMs = to.tMs;
    const crossing = gate.crossing(from, to);
    if (!crossing) return undefined;
    const { share, offsetM, direction } = crossing;
    const isWide = Math.abs(offsetM) > SURE_WITHIN_M;
    const at = fixBetween(from, to, share);
    if (isWide && isOnOtherStretch(at, bearingDeg(from, to), direction)) return undefined;
    const hasLeapt = jumpedMs !== undefined && to.tMs - jumpedMs < SHAKY_AFTER_JUMP_MS;
    const isShaky = to.follows !== 'fix' || isStanding(at) || hasLeapt;
    // The straight line across a gap says only that the line was crossed at some time in it.
    const doubtMs = hasLeapt ? SHAKY_AFTER_JUMP_MS : to.follows === 'gap' ? to.tMs - from.tMs : 0;
    const trust = isShaky ? 'shaky' : isWide ? 'wide' : 'sure';
    return { at, crossing: crossingAt(at, offsetM, doubtMs), direction, trust };
  };
}
