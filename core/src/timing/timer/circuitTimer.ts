import type { Track } from '../../tracks/track.ts';
import type { Fix } from '../fixes/fix.ts';
import { FASTEST_MPS } from '../fixes/fixChecks.ts';
import type { Crossing } from '../laps/lap.ts';
import { courseFor, OpenLap, type DrivenLap, type LapTimer, type TimerOptions } from './openLap.ts';
import { passInGap, watchStartFinish, type LinePass } from './startFinish.ts';

const MOST_OF_A_LAP = 0.75;
/** A position that slips back just after the line crosses it again within this. */
const LONGEST_SLIP_MS = 10_000;
/** The opposite straight can pass within the line's width too, but further from its middle. */
const OTHER_ROAD_M = 5;

const asideM = (crossing?: Crossing) => Math.abs(crossing?.offsetM ?? 0);

/** Laps of a circuit: from one crossing of the line to the next in the same direction. */
export function createCircuitTimer(track: Track, { onLap, after }: TimerOptions): LapTimer {
  const courses = { forward: courseFor(track, 'forward'), reverse: courseFor(track, 'reverse') };
  const outlines = { forward: track.outline, reverse: [...track.outline].reverse() };
  const passBetween = watchStartFinish(track);
  const lengthM = track.lengthM ?? Infinity;
  const soonestMs = (1000 * (track.lengthM ?? 0)) / FASTEST_MPS;
  let count = after?.number ?? 0;
  let previous: Fix | undefined;
  let open: OpenLap | undefined;
  /** Begun by a crossing the other way. It takes over if the next crossing goes that way too. */
  let turned: OpenLap | undefined;
  /** Set while `open` rests on a doubtful pass, which a sure one soon after overrules. */
  let doubtful: { closed?: OpenLap } | undefined;
  let model: DrivenLap | undefined;

  const begin = ({ direction, at, crossing }: LinePass) => new OpenLap(courses[direction], at, crossing);

  function turnOver(ending: OpenLap | undefined, pass: LinePass) {
    open = begin(pass);
    turned = undefined;
    doubtful = pass.trust === 'sure' && !ending?.hasGap ? undefined : { closed: ending };
    if (!ending) return;
    const driven = ending.close(++count, pass.at, pass.crossing);
    const { hasGap, entry, exit } = driven.lap;
    if (!hasGap && !entry?.doubtMs && !exit?.doubtMs) model = driven;
    onLap(driven);
  }

  function takeSameWay(lap: OpenLap, pass: LinePass) {
    const share = lap.drivenM(pass.at) / lengthM;
    if (pass.trust !== 'sure') {
      if (share >= MOST_OF_A_LAP) turnOver(lap, pass);
    } else if (doubtful && share < 0.5) {
      if (doubtful.closed) count--;
      doubtful.closed?.trail.push(...lap.trail);
      turnOver(doubtful.closed, pass);
    } else if (lap.hasBeenAway && pass.at.tMs - lap.start.tMs >= Math.min(soonestMs, LONGEST_SLIP_MS))
      turnOver(lap, pass);
    else turned = undefined;
  }

  function takeOtherWay(lap: OpenLap, pass: LinePass) {
    if (turned && turned.hasBeenAway) turnOver(turned, pass);
    else if (count === 0 && asideM(lap.entry) - asideM(pass.crossing) > OTHER_ROAD_M) turnOver(undefined, pass);
    else turned = begin(pass);
  }

  function takePass(pass: LinePass) {
    if (!open) {
      const leavesPits = pass.trust === 'wide' && pass.direction === 'forward' && track.lengthM !== null;
      if (pass.trust === 'sure' || leavesPits) turnOver(undefined, pass);
    } else if (pass.direction === open.course.direction) takeSameWay(open, pass);
    else if (pass.trust === 'sure') takeOtherWay(open, pass);
  }

  function hiddenPass(from: Fix, to: Fix) {
    if (to.follows !== 'gap' || !open || !open.hasBeenAway) return undefined;
    const { direction } = open.course;
    const pass = passInGap(from, to, model?.lap.direction === direction ? model.trail : outlines[direction], direction);
    if (!pass || pass.at.tMs - open.start.tMs < soonestMs) return undefined;
    const isFromDoubtfulFix = open.hasGap || open.entry?.doubtMs || from.follows !== 'fix';
    return isFromDoubtfulFix ? { ...pass, crossing: { ...pass.crossing, doubtMs: to.tMs - from.tMs } } : pass;
  }

  return {
    take(fix) {
      if (previous) {
        const pass = hiddenPass(previous, fix) ?? passBetween(previous, fix);
        open?.advance(previous, fix);
        turned?.advance(previous, fix);
        if (pass) takePass(pass);
      } else if (after) {
        const start = { ...fix, tMs: after.endMs, trueMs: fix.trueMs - (fix.tMs - after.endMs) };
        open = new OpenLap(courses[after.direction], start, after.exit);
      }
      previous = fix;
    },
    underWay: () => (turned && Math.abs(asideM(turned.entry) - asideM(open?.entry)) < OTHER_ROAD_M ? turned : open),
    isArmed: () => false,
  };
}
