import { memoizeLast } from '../base/memoizeLast.ts';
import { referenceLapOf } from '../timing/delta/referenceLap.ts';
import type { Fix } from '../timing/fixes/fix.ts';
import type { FixLog } from '../timing/fixes/fixLog.ts';
import type { History } from '../timing/reference/history.ts';

interface LapSpan {
  /** By default, the session in hand. */
  sessionId?: string;
  startMs: number;
  endMs: number;
}

/** The fixes of the few laps that the engine steers by: from memory, or else from the history once it has read them. */
export function createLapPaths(ownId: string, fixes: FixLog, history?: History) {
  function fixesOf({ sessionId = ownId, ...lap }: LapSpan) {
    const isAtHand = sessionId === ownId && (!history || fixes.reachesBackTo(lap.startMs));
    return isAtHand ? fixes.ofLap(lap) : history?.fixesOf(sessionId, lap);
  }

  /** Keeps a lap's fixes for as long as it is asked for every time. */
  function createKeeper() {
    let kept = new Map<string, Fix[] | undefined>();
    return (laps: readonly LapSpan[]) => {
      const keyOf = ({ sessionId, startMs, endMs }: LapSpan) => `${sessionId} ${startMs} ${endMs}`;
      kept = new Map(laps.map((lap) => [keyOf(lap), kept.get(keyOf(lap)) ?? fixesOf(lap)]));
      return [...kept.values()].map((found) => found ?? []);
    };
  }

  const keepReference = createKeeper();
  const layOut = memoizeLast((lap: Fix[]) => (lap.length > 1 ? referenceLapOf(lap) : undefined));
  const referenceOf = memoizeLast((lap: LapSpan, _historyVersion?: number) => layOut(keepReference([lap])[0]));

  return {
    racingLine: createKeeper(),
    reference: (lap: LapSpan | null) => (lap ? referenceOf(lap, history?.version.get()) : undefined),
  };
}
