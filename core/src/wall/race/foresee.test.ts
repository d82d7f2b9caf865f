import { expect, test } from 'vitest';
import { entering } from '../../database/entry.ts';
import { raceClock } from '../../race/events.ts';
import { planRulesPreference } from '../../race/plan/wishes.ts';
import { racePreference } from '../../race/rules.ts';
import { foresee, recordOnWall } from './foresee.ts';

const LAP_MS = 120_000;

test('the wall counts on with the use that the car sensed, and is no less sure of it', () => {
  const chosen = new Map([
    [racePreference, { tankL: 50, plannedPerLapL: 5 }],
    [planRulesPreference, { lapS: LAP_MS / 1000 }],
  ]);
  const settings = { get: (each) => (chosen.has(each) ? { ...each.initial, ...chosen.get(each) } : each.initial) };
  const fuel = { litres: 40, isMeasured: true, sensedUse: { perLap: 2, doubt: 0.04 } };
  const pages = { laps: [], track: [], stops: [], sightings: [], gaps: [] };
  const state = foresee({
    report: { nowMs: LAP_MS, status: { session: { id: 'race', startMs: 0 }, isMoving: true, fuel } },
    record: recordOnWall(pages, [entering(raceClock, { startMs: 0, endMs: 100 * LAP_MS })], false),
    settings,
    nowMs: 6 * LAP_MS,
    serverUtcMs: 0,
  });
  expect(state.fuel.litres).toBe(40 - 5 * 2);
  // 49 L that are sure, at 2.04 L a lap.
  expect(state.basis.tankMs).toBe(24 * LAP_MS);
});
