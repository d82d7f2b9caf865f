import { planningOf, PLANNING_SETTINGS } from '@rtd/core/race/plan/planning';
import { isEqual, pick } from 'es-toolkit';
import { useMemo } from 'react';
import { useLive } from '../../state/live';
import { useSettings } from '../../state/preferences';
import { useDesk } from '../terms/desk';

/** The plan, made again whenever something that it rests on has changed. */
export function usePlanning() {
  const [desk, settings] = [useDesk(), useSettings()];
  const given = useLive(
    (state) => ({
      facts: pick(desk.race(state), ['race', 'basis', 'stints', 'stintLimitMs']),
      driver: desk.driver(state),
      values: PLANNING_SETTINGS.map((setting) => settings.get(setting)),
    }),
    isEqual,
  );
  return useMemo(() => planningOf(given.facts, settings, given.driver), [given, settings]);
}
