import type { Watched } from '../base/watched.ts';
import type { Feed } from '../sources/feed.ts';
import { bestLap } from '../timing/laps/bests.ts';
import { isClean } from '../timing/laps/lap.ts';
import type { TimingState } from '../timing/timingState.ts';
import type { SessionLap } from './stretch.ts';

/** Longer than a spin or a wait at the pit exit usually is. */
const PARKED_FOR_MS = 10_000;

interface Needs {
  feed: Feed;
  timing: { state: Watched<Pick<TimingState, 'sessionId' | 'laps'>> };
}

/** Once the car has parked, offers the best lap since it last did. Moving off withdraws the offer. */
export function offerDebriefs({ feed, timing }: Needs, offer: (lap: SessionLap | null) => void) {
  let haltedMs: number | undefined;
  let offeredUpToMs = -Infinity;

  feed.state.subscribe(({ isMoving, gps }) => {
    if (isMoving) {
      haltedMs = undefined;
      offer(null);
    } else if (gps !== 'none') {
      // A link or a fix that is lost at speed also reads as not moving.
      haltedMs ??= feed.nowMs();
    }
  });

  feed.onTick((nowMs) => {
    const { sessionId, laps } = timing.state.get();
    if (haltedMs === undefined || nowMs - haltedMs < PARKED_FOR_MS || !sessionId || laps.length < 2) return;
    const best = bestLap(laps.filter((lap) => lap.endMs > offeredUpToMs && isClean(lap)));
    offeredUpToMs = laps[laps.length - 1].endMs;
    if (best) offer({ ...best, sessionId });
  });
}
