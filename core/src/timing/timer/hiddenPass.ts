import { routeOf, type Nearest } from '../../tracks/route.ts';
import type { Track } from '../../tracks/track.ts';
import { fixBetween, type Fix } from '../fixes/fix.ts';
import { WIDEST_M } from '../laps/gate.ts';
import type { MeasuredLap } from '../laps/lap.ts';
import type { DrivenLap, OpenLap } from './openLap.ts';
import { quickestLapMs } from './ruling.ts';
import { crossingAt, type LinePass } from './startFinish.ts';

/** The error of a crossing placed inside a gap, as a share of the gap. */
const DOUBT_SHARE = 0.05;

/** A whole lap, from line to line. One that was driven tells how the time divides; an outline only how the distance does. */
type WayRound = { kind: 'driven'; places: readonly Fix[] } | { kind: 'outline'; places: Track['outline'] };

export const wasSeenWhole = ({ hasGap, entry, exit }: MeasuredLap) => !hasGap && !entry?.doubtMs && !exit?.doubtMs;

/** The pass that fell in the gap between these fixes, if the car went over the line in it. */
export function hiddenPass(from: Fix, to: Fix, lap: OpenLap, track: Track, whole?: DrivenLap): LinePass | undefined {
  if (!lap.hasBeenAway) return undefined;
  const { direction } = lap.course;
  const way: WayRound =
    whole?.lap.direction === direction
      ? { kind: 'driven', places: whole.trail }
      : { kind: 'outline', places: direction === 'forward' ? track.outline : [...track.outline].reverse() };
  const line = lineInGap(from, to, way);
  if (!line || line.at.tMs - lap.start.tMs < quickestLapMs(track)) return undefined;

  const isFromDoubtfulFix = lap.hasGap || lap.entry?.doubtMs || from.follows !== 'fix';
  const crossing = crossingAt(line.at, 0, line.doubtMs);
  const doubtMs = isFromDoubtfulFix ? to.tMs - from.tMs : crossing.doubtMs;
  return { at: line.at, crossing: { ...crossing, doubtMs }, direction, trust: 'sure' };
}

/** Both ends of the gap are placed on a whole lap, since the straight line between them may miss the gate. */
function lineInGap(from: Fix, to: Fix, way: WayRound): { at: Fix; doubtMs: number } | undefined {
  if (way.places.length < 2) return undefined;
  const route = routeOf(way.places);
  const [lost, found] = [route.nearest(from), route.nearest(to)];
  const [beforeM, afterM] = [route.lengthM - lost.alongM, found.alongM];
  const gapMs = to.tMs - from.tMs;
  const fastestMps = Math.max(from.speedMps, to.speedMps, 30) * 1.5;
  const wentRound = found.alongM < lost.alongM - WIDEST_M && beforeM + afterM <= (fastestMps * gapMs) / 1000;
  if (!wentRound || Math.max(lost.awayM, found.awayM) > WIDEST_M) return undefined;

  const timeShare = way.kind === 'driven' ? timeShareOn(way.places, lost, found) : undefined;
  const { lat, lon } = way.places[0];
  const at = { ...fixBetween(from, to, beforeM / (beforeM + afterM || 1), timeShare), lat, lon };
  return { at, doubtMs: DOUBT_SHARE * gapMs + (1000 * (lost.awayM + found.awayM)) / Math.max(at.speedMps, 10) };
}

/** Of the time that this lap took from one place round to the other, the share before the line. */
function timeShareOn(trail: readonly Fix[], lost: Nearest, found: Nearest) {
  const trueMsAt = ({ index, share }: Nearest) => fixBetween(trail[index], trail[index + 1], share).trueMs;
  const beforeMs = trail[trail.length - 1].trueMs - trueMsAt(lost);
  return beforeMs / (beforeMs + trueMsAt(found) - trail[0].trueMs || 1);
}
