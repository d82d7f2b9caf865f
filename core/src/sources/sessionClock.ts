import { STALE_AFTER_MS } from '../channels/readings.ts';
import { createClockOffset } from './clockOffset.ts';
import { createFollower } from './follower.ts';
import { createOwnClock, type Step } from './ownClock.ts';
import type { Frame } from './source.ts';
import { LONGEST_WAIT_MS } from './waiting.ts';

interface Placement {
  tMs: number;
  /** The source's clock began again at this frame. */
  restarted: boolean;
  /** `tMs` is a guess until `settle`. */
  isProvisional: boolean;
}

/**
 * One clock for a whole session. One source leads: the session clock runs as that source's own does, so frames that
 * arrive in a burst keep their true spacing, and the phone's monotonic clock bridges wherever it restarted or is silent.
 * The others follow. A source is known by its rank, 0 being the best, and `nowMs` is on the monotonic clock.
 */
export function createSessionClock(sourceCount: number, originMs: number, startedMs: number) {
  const sources = Array.from({ length: sourceCount }, (_, rank) => ({
    rank,
    own: createOwnClock(),
    follower: createFollower(),
    /** When its last frame was measured, on the monotonic clock. */
    measuredMs: startedMs,
    /** It is linked, and has a clock. */
    keepsTime: false,
  }));
  type Clocked = (typeof sources)[number];

  let leader: Clocked | undefined;
  /** The leader's last frame. */
  const led = { tMs: originMs, measuredMs: startedMs };
  /** Its last that had satellite time. */
  const bySatellite = { tMs: NaN, satelliteMs: NaN };
  const offset = createClockOffset(originMs - startedMs);

  function lead(step: Step, measuredMs: number) {
    if (step === 'lacking') return led.tMs;
    if (typeof step === 'number') {
      led.tMs += step;
      offset.take(led.tMs - measuredMs, step, measuredMs);
    } else {
      led.tMs += measuredMs - led.measuredMs;
      offset.set(led.tMs - measuredMs);
    }
    led.measuredMs = measuredMs;
    return led.tMs;
  }

  function follow({ follower, keepsTime, measuredMs }: Clocked, step: Step, satelliteMs?: number) {
    const isExact = satelliteMs !== undefined && led.tMs - bySatellite.tMs <= STALE_AFTER_MS;
    const presentMs = isExact ? bySatellite.tMs + (satelliteMs - bySatellite.satelliteMs) : measuredMs + offset.ms();
    if (!keepsTime) return follower.startFrom(presentMs);
    if (step === 'lacking') return follower.follow(0, presentMs);
    return typeof step === 'number' ? follower.follow(step, presentMs, isExact) : follower.guess(presentMs);
  }

  function shouldTakeOver({ rank, follower, measuredMs }: Clocked, from: Clocked, tMs: number) {
    if (follower.phase() === 'provisional') return false;
    if (follower.phase() === 'steady' && rank < from.rank) return true;
    const isHeir = (other: Clocked) =>
      other !== from && other.keepsTime && measuredMs - other.measuredMs <= STALE_AFTER_MS;
    if (sources.slice(0, rank).some(isHeir)) return false;
    const isSilent = measuredMs - led.measuredMs > STALE_AFTER_MS;
    const isBehind = led.measuredMs + offset.ms() - led.tMs > LONGEST_WAIT_MS;
    return (!from.keepsTime || isSilent || isBehind) && tMs >= led.tMs;
  }

  function place(rank: number, { clockMs, satelliteMs, lagMs = 0 }: Frame, nowMs: number): Placement {
    const source = sources[rank];
    const measuredMs = (source.measuredMs = Math.max(source.measuredMs, nowMs - lagMs));
    const step = source.own.stepTo(clockMs, measuredMs);
    source.keepsTime = clockMs !== undefined || step === 'lacking';
    const restarted = step === 'restarted';

    leader ??= source;
    const tMs = source === leader ? lead(step, measuredMs) : follow(source, step, satelliteMs);
    if (source !== leader && shouldTakeOver(source, leader, tMs)) {
      leader.follower.startFrom(led.tMs);
      leader = source;
      Object.assign(led, { tMs, measuredMs });
    }
    if (source === leader && satelliteMs !== undefined) Object.assign(bySatellite, { tMs, satelliteMs });
    const isProvisional = source !== leader && source.follower.phase() === 'provisional';
    return { tMs: Math.round(tMs), restarted, isProvisional };
  }

  return {
    place,
    /** Gives what to add to the times of the source's provisional frames. */
    settle: (rank: number) => Math.round(sources[rank].follower.settle()),
    linkDropped(rank: number) {
      sources[rank].keepsTime = false;
      sources[rank].own.linkDropped();
    },
    /** Where a frame measured at this instant belongs. */
    presentMs: (nowMs: number) => Math.round(nowMs + offset.ms()),
    /** The present as the samples tell it, which keeps in step with them while the leader's link is slow. */
    reachedMs: (nowMs: number) => Math.round(led.tMs + nowMs - led.measuredMs),
  };
}
