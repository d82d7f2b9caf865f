import { sumBy } from 'es-toolkit';
import type { Driver } from '../garage/drivers.ts';
import type { DriverChange } from '../timing/laps/edits.ts';
import type { Lap } from '../timing/laps/lap.ts';
import type { RaceEvents } from './events.ts';
import type { Stint } from './raceStatus.ts';
import type { PitRules } from './rules.ts';
import { isDuring, lengthMs } from './stops/stop.ts';

/** The next in the order. With no list it is the same driver, and nobody follows one who has no name. */
export const driverAfter = (order: readonly Driver[], driver: Driver | null) =>
  driver && (order.at((order.findIndex(({ id }) => id === driver.id) + 1) % order.length) ?? driver);

export const driverBefore = (changes: readonly DriverChange[], atMs: number) =>
  changes.findLast((change) => change.atMs < atMs)?.driver ?? null;

export const allowsChange = (stoodMs: number, { driverChangeS }: PitRules) =>
  driverChangeS !== null && stoodMs >= 1000 * driverChangeS;

/** From the start of the race to its finish, or else of the session. A stop with a change of driver belongs to neither stint. */
export function stintsOf(
  session: Pick<Stint, 'startMs' | 'endMs'>,
  { stops, changes, race }: RaceEvents,
  finishMs: number | null = null,
): Stint[] {
  const fromMs = race?.startMs ?? session.startMs;
  const parkedMs = stops.find(({ isFinal }) => isFinal)?.startMs ?? session.endMs;
  const toMs = finishMs === null ? parkedMs : Math.min(finishMs, parkedMs ?? Infinity);
  const seatedMs = Math.max(fromMs, session.startMs) + 1;
  const stints: Stint[] = [];
  let seat: { driver: Driver | null; startMs: number | null } = {
    driver: driverBefore(changes, seatedMs),
    startMs: fromMs,
  };

  function leaveSeat(endMs: number | null) {
    const { driver, startMs } = seat;
    if (startMs !== null && startMs < (endMs ?? Infinity))
      stints.push({ number: stints.length + 1, driver: driver?.name ?? null, startMs, endMs });
  }

  for (const { atMs, driver } of changes) {
    if (atMs < seatedMs || atMs >= (toMs ?? Infinity)) continue;
    const stop = stops.find((each) => each.confirmed && isDuring(each, atMs));
    leaveSeat(stop?.startMs ?? atMs);
    seat = { driver, startMs: stop ? stop.endMs : atMs };
  }
  leaveSeat(toMs);
  return stints;
}

export const stintUnderWay = (stints: readonly Stint[]) => stints.findLast(({ endMs }) => endMs === null);

export const lapsIn = (stint: Stint, laps: readonly Lap[]) =>
  laps.filter(({ halfwayMs }) => isDuring(stint, halfwayMs));

export const drivenMs = (stints: readonly Stint[], driver: string | null, nowMs?: number) =>
  sumBy(stints, (stint) => (stint.driver === driver ? lengthMs(stint, nowMs) : 0));
