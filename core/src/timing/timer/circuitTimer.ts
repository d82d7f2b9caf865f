import type { Track } from '../../tracks/track.ts';
import type { Fix } from '../fixes/fix.ts';
import type { MeasuredLap } from '../laps/lap.ts';
import { hiddenPass, wasSeenWhole } from './hiddenPass.ts';
import { courseFor, OpenLap, type DrivenLap, type LapTimer, type TimerOptions } from './openLap.ts';
import { beginsFirstLap, likelierLap, rulingOn, startAt, type Lapping } from './ruling.ts';
import { watchStartFinish, type LinePass } from './startFinish.ts';

/** How things stand after a pass, and the lap that it ended. */
interface Outcome {
  lapping?: Lapping;
  driven?: DrivenLap;
}

/** Laps of a circuit: from one crossing of the line to the next in the same direction. */
export function createCircuitTimer(track: Track, { onLap, after }: TimerOptions): LapTimer {
  const courses = { forward: courseFor(track, 'forward'), reverse: courseFor(track, 'reverse') };
  const seenPass = watchStartFinish(track);
  const lapFrom = ({ direction, at, crossing }: LinePass) => new OpenLap(courses[direction], at, crossing);

  const beginning = (number: number, pass: LinePass): Outcome => ({
    lapping: { lap: lapFrom(pass), number, start: startAt(pass) },
  });

  const ending = (lap: OpenLap, number: number, pass: LinePass): Outcome => ({
    lapping: { lap: lapFrom(pass), number: number + 1, start: startAt(pass, lap) },
    driven: lap.close(number, pass.at, pass.crossing),
  });

  function outcomeOf(pass: LinePass, before: Lapping | undefined): Outcome {
    if (!before) return beginsFirstLap(pass, track) ? beginning(1, pass) : {};
    const ruling = rulingOn(pass, before, track);
    switch (ruling.kind) {
      case 'nothing':
        return { lapping: before };
      case 'endsLap':
        return ending(ruling.lap, before.number, pass);
      case 'endsLapBefore':
        ruling.lap.runOn(before.lap);
        return ending(ruling.lap, before.number - 1, pass);
      case 'restartsLap':
        return beginning(before.number, pass);
      case 'turnsRound':
        return { lapping: { ...before, turned: lapFrom(pass) } };
      case 'turnsBack':
        return { lapping: { ...before, turned: undefined } };
    }
  }

  /** The lap under way began where the last one ended, though its fixes are known only from this one on. */
  function takenUp({ number, direction, endMs, exit }: MeasuredLap, first: Fix): Lapping {
    const start = { ...first, tMs: endMs, trueMs: first.trueMs - (first.tMs - endMs) };
    return { lap: new OpenLap(courses[direction], start, exit), number: number + 1, start: { trust: 'sure' } };
  }

  let previous: Fix | undefined;
  let lapping: Lapping | undefined;
  let lastWholeLap: DrivenLap | undefined;

  function takePass(pass: LinePass) {
    const outcome = outcomeOf(pass, lapping);
    lapping = outcome.lapping;
    if (!outcome.driven) return;
    if (wasSeenWhole(outcome.driven.lap)) lastWholeLap = outcome.driven;
    onLap(outcome.driven);
  }

  return {
    take(fix) {
      if (previous) {
        const hidden = fix.follows === 'gap' && lapping && hiddenPass(previous, fix, lapping.lap, track, lastWholeLap);
        const pass = hidden || seenPass(previous, fix);
        lapping?.lap.advance(previous, fix);
        lapping?.turned?.advance(previous, fix);
        if (pass) takePass(pass);
      } else if (after) lapping = takenUp(after, fix);
      previous = fix;
    },
    underWay: () => lapping && likelierLap(lapping),
    isArmed: () => false,
  };
}
