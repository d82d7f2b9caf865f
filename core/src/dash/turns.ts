import { noop } from 'es-toolkit';
import { createListeners, type Stop } from '../base/listeners.ts';
import { fullPace, isDue, PARTS, resizesInTurn, stepPace, type Part } from './pace.ts';

/** They share the digits' turn, in which the page is laid out anyway. */
const RESIZES_TO_A_TURN = 2;

/** Shares the screen's frames among the parts of a dash, at the pace that the device can keep. */
export function createTurns() {
  const turns = PARTS.map((part) => ({ part, drawnMs: -Infinity, ...createListeners() }));
  const resizes = new Set<() => void>();
  let pace = fullPace(0);
  let drawnMs = -Infinity;

  const onTurn = (part: Part, draw: () => void) => turns[PARTS.indexOf(part)].subscribe(draw);
  onTurn('digits', () => {
    for (const resize of [...resizes].slice(0, RESIZES_TO_A_TURN)) {
      resizes.delete(resize);
      resize();
    }
  });

  return {
    onTurn,
    /** Calls it at once, or in its turn while frames run late. */
    askToResize(resize: () => void): Stop {
      if (!resizesInTurn(pace)) {
        resize();
        return noop;
      }
      resizes.add(resize);
      return () => void resizes.delete(resize);
    },
    /** For every screen frame. Nothing is drawn within `restMs` of the last drawing. */
    take(nowMs: number, restMs = 0) {
      pace = stepPace(pace, nowMs);
      if (nowMs - drawnMs < restMs) return;
      drawnMs = nowMs;
      for (const turn of turns) {
        if (!isDue(pace, turn.part, turn.drawnMs)) continue;
        turn.drawnMs = nowMs;
        turn.emit();
      }
    },
  };
}

export type Turns = ReturnType<typeof createTurns>;
