import { round } from 'es-toolkit';
import { bearingDeg, isSameWay } from '../../tracks/geo.ts';
import { routeOf } from '../../tracks/route.ts';
import type { Track } from '../../tracks/track.ts';
import { fixBetween, isStanding, type Fix } from '../fixes/fix.ts';
import type { Crossing, Direction } from '../laps/lap.ts';
import { gateOf, SURE_WITHIN_M, WIDEST_M } from './gate.ts';

/** A receiver that has just leapt may leap back. */
const SHAKY_AFTER_JUMP_MS = 10_000;
/** The error of a crossing placed inside a gap, as a share of the gap. */
const DOUBT_SHARE = 0.05;

/** The car went over the start/finish line, or past its end. */
export interface LinePass {
  at: Fix;
  crossing: Crossing;
  direction: Direction;
  /** `wide` and `shaky` passes end a lap only when one is due. A `shaky` one never begins the first. */
  trust: 'sure' | 'wide' | 'shaky';
}

function passAt(at: Fix, offsetM: number, doubtMs: number) {
  const crossing = { offsetM: round(offsetM, 1), speedMps: round(at.speedMps, 1), doubtMs: round(doubtMs) };
  return { at, crossing };
}

export function watchStartFinish({ startFinish, outline }: Track) {
  const gate = gateOf(startFinish);
  const route = outline.length > 1 ? routeOf(outline) : undefined;
  let jumpedMs = -Infinity;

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
    const hasLeapt = to.tMs - jumpedMs < SHAKY_AFTER_JUMP_MS;
    const isShaky = to.follows !== 'fix' || isStanding(at) || hasLeapt;
    // The straight line across a gap says only that the line was crossed at some time in it.
    const pass = passAt(at, offsetM, hasLeapt ? SHAKY_AFTER_JUMP_MS : to.follows === 'gap' ? to.tMs - from.tMs : 0);
    return { ...pass, direction, trust: isShaky ? 'shaky' : isWide ? 'wide' : 'sure' };
  };
}

/**
 * The crossing hidden in a gap, found by placing both its ends on a whole lap, since the straight line between them may
 * miss the gate. A lap that was driven also tells how the time divides; an outline only how the distance does.
 */
export function passInGap(
  from: Fix,
  to: Fix,
  lap: Track['outline'] | Fix[],
  direction: Direction,
): LinePass | undefined {
  if (lap.length < 2) return undefined;
  const route = routeOf(lap);
  const [lost, found] = [route.nearest(from), route.nearest(to)];
  const [beforeM, afterM] = [route.lengthM - lost.alongM, found.alongM];
  const gapMs = to.tMs - from.tMs;
  const fastestMps = Math.max(from.speedMps, to.speedMps, 30) * 1.5;
  const wentRound = found.alongM < lost.alongM - WIDEST_M && beforeM + afterM <= (fastestMps * gapMs) / 1000;
  if (!wentRound || Math.max(lost.awayM, found.awayM) > WIDEST_M) return undefined;

  let share: number | undefined;
  if (isDriven(lap)) {
    const [lostMs, foundMs] = [lost, found].map((at) => fixBetween(lap[at.index], lap[at.index + 1], at.share).trueMs);
    const beforeMs = lap[lap.length - 1].trueMs - lostMs;
    share = beforeMs / (beforeMs + foundMs - lap[0].trueMs || 1);
  }
  const at = { ...fixBetween(from, to, beforeM / (beforeM + afterM || 1), share), lat: lap[0].lat, lon: lap[0].lon };
  const doubtMs = DOUBT_SHARE * gapMs + (1000 * (lost.awayM + found.awayM)) / Math.max(at.speedMps, 10);
  return { ...passAt(at, 0, doubtMs), direction, trust: 'sure' };
}

const isDriven = (lap: Track['outline'] | Fix[]): lap is Fix[] => 'trueMs' in lap[0];
