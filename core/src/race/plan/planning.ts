import type { Preference, Settings } from '../../database/preferences.ts';
import { plannedTankMs } from '../fuel/outlook.ts';
import type { RaceClock, RaceStatus } from '../raceStatus.ts';
import { pitRulesPreference, racePreference } from '../rules.ts';
import { awaitsFuel, hasLimits, situationOf, type Basis } from './basis.ts';
import type { Brief } from './brief.ts';
import { planOf, type Plan } from './plan.ts';
import { PLAN_SETTINGS, planSettingsOf } from './wishes.ts';

export interface Planned {
  /** A draft is of a race that has yet to start, at 0. */
  phase: 'draft' | 'racing';
  race: RaceClock;
  basis: Basis;
  brief: Brief;
  plan: Plan;
}

export type Planning = Planned | { phase: 'noLength' | 'noLimits' | 'awaitsFuel' | 'impossible' | 'over' };

/** All that `planningOf` reads. */
export const PLANNING_SETTINGS: Preference<unknown>[] = [...PLAN_SETTINGS, racePreference, pitRulesPreference];

export type PlanFacts = Pick<RaceStatus, 'race' | 'basis' | 'stints' | 'stintLimitMs'>;

/** A full tank at the green flag, and whatever the session so far has measured. */
function basisAtStart(known: Basis | null, settings: Settings, driver: string | null): Basis {
  const lapMs = known?.lapMs ?? planSettingsOf(settings).lapMs;
  const tankMs = known?.tankMs ?? plannedTankMs(settings.get(racePreference), lapMs);
  return {
    ...{ fromMs: 0, drivenToMs: 0, laps: 0, lapMs, tankMs, fuelMs: tankMs },
    seat: { number: 1, driver, goneMs: 0, isOpen: false },
    stopMs: 1000 * (settings.get(pitRulesPreference).targetStopS ?? 0),
  };
}

/** The plan as a screen shows it, or why there is none. `driver` is who is in the car. */
export function planningOf(facts: PlanFacts, settings: Settings, driver: string | null): Planning {
  const { lengthMin, tankL } = settings.get(racePreference);
  const racing = facts.race && facts.basis && { race: facts.race, basis: facts.basis, stints: facts.stints };
  if (!racing && lengthMin === null) return { phase: 'noLength' };
  const { race, basis, stints } = racing ?? {
    race: { startMs: 0, endMs: 60_000 * lengthMin! },
    basis: basisAtStart(facts.basis, settings, driver),
    stints: [],
  };
  if (basis.fromMs >= race.endMs) return { phase: 'over' };
  if (awaitsFuel(basis, tankL)) return { phase: 'awaitsFuel' };
  const brief = { ...situationOf(basis, { ...facts, stints }, planSettingsOf(settings)), flagMs: race.endMs };
  if (!hasLimits(brief)) return { phase: 'noLimits' };
  const plan = planOf(brief);
  return plan ? { phase: racing ? 'racing' : 'draft', race, basis, brief, plan } : { phase: 'impossible' };
}

/** The lap at whose end the car comes in for a stop that is planned at this moment. */
export function lapAt({ basis, plan }: Planned, atMs: number) {
  const stopsMs = plan.stints.flatMap(({ fuelStopsMs, endMs }) => [...fuelStopsMs, endMs]);
  const drivingMs = atMs - basis.fromMs - basis.stopMs * stopsMs.filter((stopMs) => stopMs < atMs).length;
  return basis.lapMs && Math.max(Math.floor(basis.laps) + 1, Math.floor(basis.laps + drivingMs / basis.lapMs));
}
