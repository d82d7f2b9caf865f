import { watched, type Watched } from '../base/watched.ts';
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

/**
 * Once the car has parked, offers the best lap since it last did, or else the last. Moving off withdraws the offer.
 * Tells whether the car is parked.
 */
export function offerDebriefs({ feed, timing }: Needs, offer: (lap: SessionLap | null) => void): Watched<boolean> {
  const isParked = watched(false);
  let haltedMs: number | undefined;
  let offeredUpToMs = -Infinity;

  feed.state.subscribe(({ isMoving, gps }) => {
    if (isMoving) {
      haltedMs = undefined;
      isParked.set(false);
      offer(null);
    } else if (gps !== 'none') {
      // A link or a fix that is lost at speed also reads as not moving.
      haltedMs ??= feed.nowMs();
    }
  });

  feed.onTick((nowMs) => {
    const { sessionId, laps } = timing.state.get();
    if (haltedMs === undefined || nowMs - haltedMs < PARKED_FOR_MS || !sessionId || laps.length === 0) return;
    isParked.set(true);
    const since = laps.filter(({ endMs }) => endMs > offeredUpToMs);
    const best = bestLap(since.filter(isClean)) ?? since.at(-1);
    offeredUpToMs = laps[laps.length - 1].endMs;
    if (best) offer({ ...best, sessionId });
  });
  return isParked;
}
