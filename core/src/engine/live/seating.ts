/** Corrections to who is in the car. */
import { entering } from '../../database/entry.ts';
import { unlessDeleted, type Driver } from '../../garage/drivers.ts';
import type { RaceClock } from '../../race/raceStatus.ts';
import { rulesAt } from '../../race/sessionRules.ts';
import { driverBefore } from '../../race/stints.ts';
import { isDuring } from '../../race/stops/stop.ts';
import { driverChanges } from '../../timing/laps/edits.ts';
import { correctingStop, namingDriverAt, type Correction } from '../editing/corrections.ts';
import type { SessionRecord } from '../results.ts';

/** Nobody changes seats in less. */
const QUICKEST_CHANGE_MS = 10_000;

/** Nobody gets in at speed, so unless the car is standing this corrects who left the last stop. */
export const seating =
  (driver: Driver | null, sessionStartMs: number, isStanding: boolean): Correction =>
  (record, nowMs) => {
    const { laps, stops, changes } = record.results;
    const seatedMs = changes.at(-1)?.atMs ?? sessionStartMs;
    const stop = stops.findLast(
      (each) =>
        each.confirmed &&
        (each.endMs ?? Infinity) >= seatedMs &&
        (each.endMs === null || isDuring(each, seatedMs) || each.stationaryMs >= QUICKEST_CHANGE_MS),
    );
    if (stop && (stop.endMs === null || !isStanding)) return correctingStop(stop, { goesOut: driver })(record, nowMs);
    const isSwap = changes.at(-1)?.driver && laps.some(({ halfwayMs }) => halfwayMs > seatedMs);
    return isSwap
      ? [entering(driverChanges, { atMs: nowMs, driver })]
      : namingDriverAt(seatedMs, driver)(record, nowMs);
  };

/** Where the driver in the car has been taken off the order: when they got in, and who takes their place. */
function reliefFor({ entries, results }: SessionRecord) {
  const seated = results.changes.at(-1);
  if (!seated) return undefined;
  const driver = unlessDeleted(seated.driver, rulesAt(entries.rules).driverOrder);
  return driver === seated.driver ? undefined : { seatedMs: seated.atMs, driver };
}

/** A deleted driver who has done no lap, and is not out racing, was never in the car. */
export const unseatingDeleted =
  (isMoving: boolean): Correction =>
  (record, nowMs) => {
    const relief = reliefFor(record);
    if (!relief) return [];
    const isRacing = isMoving && record.entries.raceClock.length > 0;
    const hasDriven = isRacing || record.results.laps.some(({ halfwayMs }) => halfwayMs > relief.seatedMs);
    return hasDriven ? [] : namingDriverAt(relief.seatedMs, relief.driver)(record, nowMs);
  };

/** Whoever is in the car takes the start, even from a long wait in the pit lane, unless they have been deleted. */
export const takingTheStart =
  ({ startMs }: RaceClock): Correction =>
  (record, nowMs) => {
    const relief = reliefFor(record);
    const wait = record.results.stops.find((stop) => stop.endMs === null && isDuring(stop, startMs));
    if (wait && (relief || !wait.isDriverChosen))
      return correctingStop(wait, { goesOut: relief ? relief.driver : 'sameDriver' })(record, nowMs);
    if (!relief) return [];
    return relief.seatedMs < startMs
      ? [entering(driverChanges, { atMs: startMs, driver: relief.driver })]
      : namingDriverAt(relief.seatedMs, relief.driver)(record, nowMs);
  };

/** Where the driving order has proposed one driver at a stop, and the plan had another going out. */
export const proposingAsPlanned =
  (stopId: string, name: string | null): Correction =>
  (record, nowMs) => {
    const { stops, changes } = record.results;
    const stop = stops.find(({ id }) => id === stopId);
    const planned = rulesAt(record.entries.rules).driverOrder.find((driver) => driver.name === name);
    const proposed = changes.find(({ atMs }) => atMs === stop?.startMs)?.driver;
    if (!stop || stop.isDriverChosen || !planned || !proposed || proposed.id === planned.id) return [];
    const staysIn = driverBefore(changes, stop.startMs)?.id === planned.id;
    return correctingStop(stop, { proposed: staysIn ? 'sameDriver' : planned })(record, nowMs);
  };
