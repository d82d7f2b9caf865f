import type { Look } from './lookout.ts';
import { ASIDE_M, ON_CIRCUIT_M } from './racingLine.ts';
import { isOddlySlow } from './slowSpell.ts';
import type { Detour, Visit } from './visit.ts';

const LEFT_THE_VENUE_M = 500;

/** Follows the car against the racing line from one look to the next. */
export const placed = (visit: Visit, look: Look): Visit => ({
  ...visit,
  detour: stepDetour(visit.detour, look),
  oddlySlowMs: visit.oddlySlowMs + (isOddlySlow(look.fix, look) ? look.drivenMs : 0),
});

function stepDetour(detour: Detour, { awayM, drivenM }: Look): Detour {
  if (awayM > LEFT_THE_VENUE_M) return { phase: 'leftTheVenue' };
  if (awayM >= ASIDE_M) return { phase: 'aside' };
  if (detour.phase === 'unknown' || detour.phase === 'none') return { phase: 'none' };
  const soFarM = detour.phase === 'rejoining' ? detour.onCircuitM : 0;
  return { phase: 'rejoining', onCircuitM: awayM < ON_CIRCUIT_M ? soFarM + drivenM : soFarM };
}
