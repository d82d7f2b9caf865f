/** Stops that the tracker is told of: started or corrected by the crew, or left running when the app was killed. */
import { STANDING_BELOW_MPS } from '../../timing/fixes/fix.ts';
import type { Sighting } from '../stops/stop.ts';
import type { Moment } from './moment.ts';
import { visitFrom, type Visit } from './visit.ts';

/** A car that has never been heard from is taken to be standing. */
export function startedByHand(atMs: number, latest: Moment | undefined): Visit {
  const isRolling = latest !== undefined && latest.speedMps >= STANDING_BELOW_MPS;
  return {
    ...visitFrom(atMs),
    kind: 'stop',
    proof: 'hand',
    halt: isRolling ? { phase: 'none' } : { phase: 'fresh', sinceMs: atMs },
  };
}

/** Once the crew confirms a stop, the halt under way is judged again, as one in the pits. */
export const corrected = (visit: Visit, stop: Sighting): Visit =>
  asTold(visit, stop, stop.confirmed && !visit.proof ? 'fresh' : 'judged');

/** The stop that the app was killed in. */
export const resumed = (stop: Sighting): Visit =>
  asTold({ ...visitFrom(stop.startMs), progress: { phase: 'slow' } }, stop, 'judged');

function asTold(visit: Visit, stop: Sighting, haltPhase: 'fresh' | 'judged'): Visit {
  const { id, startMs, stationaryMs, haltedAtMs, allowanceMs, confirmed } = stop;
  return {
    ...visit,
    ...{ id, startMs, stationaryMs, allowanceMs },
    kind: 'stop',
    isStartSeen: stop.accuracy !== 'atLeast',
    isDismissed: false,
    // A halt stays the proof, since only such a stop teaches the pit lane.
    proof: confirmed && visit.proof !== 'halt' ? 'hand' : visit.proof,
    halt: haltedAtMs === null ? { phase: 'none' } : { phase: haltPhase, sinceMs: haltedAtMs },
  };
}
