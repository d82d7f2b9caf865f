import { newId } from '../../base/ids.ts';
import type { Accuracy, Sighting } from '../stops/stop.ts';

/** A slow spell, from its first moment until the car is racing again. It may turn out to be a stop. */
export type Visit = Readonly<{
  id: string;
  kind: 'slowSpell' | 'stop';
  /** Null while it is unconfirmed. */
  proof: Proof | null;
  /** The crew ended or removed it. */
  isDismissed: boolean;
  startMs: number;
  /** The car was being heard as it came in. */
  isStartSeen: boolean;
  /** One at pit exit is taken back if the car then turns out to be staying. */
  end: End | null;
  /** The car seems to have left while nothing was heard. That stands once it is racing again. */
  unseenEnd: UnseenEnd | null;

  halt: Halt;
  progress: Progress;
  detour: Detour;

  /** Without the halt under way. */
  stationaryMs: number;
  /** How long the car has been far slower than laps are in the same place. */
  oddlySlowMs: number;
  allowanceMs: number | null;
}>;

/** What confirmed a stop: a drive down the pit lane, a halt in the pits, or the crew. */
export type Proof = 'lane' | 'halt' | 'hand';

export type End = { by: 'pitExit'; atMs: number; odometerM: number } | { by: 'drivingOn' | 'parking'; atMs: number };

export interface UnseenEnd {
  atMs: number;
  stationaryMs: number;
  accuracy: 'about' | 'atMost';
}

export type EndedVisit = Visit & { end: End };

/** A halt is `fresh` until it has lasted long enough to ask what it proves, which is asked once. */
export type Halt = { phase: 'none' } | { phase: 'fresh' | 'judged'; sinceMs: number };

/** The speed against the exit speed. A stop started by hand, or in a fast pit lane, begins above it. */
export type Progress =
  | { phase: 'unheard' }
  | { phase: 'comingIn'; fastSinceMs: number }
  | { phase: 'slow' }
  | { phase: 'pullingAway'; fastSinceMs: number };

/** The way off the circuit and back. It stays `unknown` without position or a racing line. */
export type Detour =
  | { phase: 'unknown' }
  | { phase: 'none' }
  | { phase: 'aside' }
  | { phase: 'leftTheVenue' }
  | { phase: 'rejoining'; onCircuitM: number };

export const visitFrom = (startMs: number): Visit => ({
  id: newId(),
  kind: 'slowSpell',
  proof: null,
  isDismissed: false,
  startMs,
  isStartSeen: true,
  end: null,
  unseenEnd: null,
  halt: { phase: 'none' },
  progress: { phase: 'unheard' },
  detour: { phase: 'unknown' },
  stationaryMs: 0,
  oddlySlowMs: 0,
  allowanceMs: null,
});

export const isListed = ({ kind, isDismissed }: Visit) => kind === 'stop' && !isDismissed;

export function accuracyOf({ isStartSeen, end, unseenEnd }: Visit): Accuracy {
  if (!end || !unseenEnd) return isStartSeen ? 'exact' : 'atLeast';
  if (isStartSeen) return unseenEnd.accuracy;
  return unseenEnd.accuracy === 'about' ? 'atLeast' : 'about';
}

export function sightingOf(visit: Visit): Sighting {
  const { id, proof, startMs, end, halt, stationaryMs, allowanceMs } = visit;
  const isFinal = end?.by === 'parking';
  return {
    id,
    startMs: Math.round(startMs),
    endMs: end && Math.round(end.atMs),
    stationaryMs: Math.round(stationaryMs),
    haltedAtMs: end || halt.phase === 'none' ? null : Math.round(halt.sinceMs),
    allowanceMs,
    confirmed: proof !== null && !isFinal,
    isFinal,
    accuracy: accuracyOf(visit),
  };
}
