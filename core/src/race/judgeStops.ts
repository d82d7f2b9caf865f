import { sortBy } from 'es-toolkit';
import type { Driver } from '../garage/drivers.ts';
import type { DriverChange } from '../timing/laps/edits.ts';
import type { MeasuredLaps } from '../timing/survey/lapFinder.ts';
import { rulesAt, type RuleChange } from './sessionRules.ts';
import { allowsChange, driverAfter, driverBefore } from './stints.ts';
import type { EditedStop } from './stops/edits.ts';
import { isDuring, lapNumberAt, type PitStop } from './stops/stop.ts';

/** A stop keeps the target that held as it ended. */
export function listStops(
  edited: readonly EditedStop[],
  { timedTrack, laps }: MeasuredLaps,
  rules: readonly RuleChange[],
) {
  const stops = edited
    .filter(({ said, seen }) => !said.isRemoved && (seen || Object.keys(said).some((field) => field !== 'goesOut')))
    .map(({ stop, said }): PitStop => ({
      ...stop,
      lapNumber: lapNumberAt(laps, stop.startMs),
      isByHand: (said.startMs ?? said.endMs ?? said.confirmed) !== undefined,
      targetMs: 1000 * (rulesAt(rules, stop.endMs ?? Infinity).pit.targetStopS ?? 0) || null,
      isDriverChosen: said.goesOut !== undefined,
      fuel: said.fuel ?? null,
    }));
  // A course has no pits, so halts from before it was recognised were only the queue for the start.
  return timedTrack?.track.finish ? stops.filter(({ confirmed, isByHand }) => confirmed || isByHand) : stops;
}

/** Every change of driver, in time order: those entered, and those chosen or proposed at stops. */
export function listDriverChanges(
  edited: readonly EditedStop[],
  entered: readonly DriverChange[],
  rules: readonly RuleChange[],
) {
  let changes = sortBy(entered, ['atMs']);
  for (const each of edited) {
    const driver = whoGoesOut(each, changes, rules);
    if (driver !== 'sameDriver') changes = sortBy([...changes, { atMs: each.stop.startMs, driver }], ['atMs']);
  }
  return changes;
}

function whoGoesOut(
  { stop, said }: EditedStop,
  changes: DriverChange[],
  rules: readonly RuleChange[],
): Driver | null | 'sameDriver' {
  if (said.isRemoved) return 'sameDriver';
  if (said.goesOut !== undefined) return said.goesOut;
  // Nobody is proposed until the car goes out again, so that parking changes nobody.
  if (!stop.confirmed || stop.endMs === null || changes.some(({ atMs }) => isDuring(stop, atMs))) return 'sameDriver';
  const { pit, driverOrder } = rulesAt(rules, stop.endMs);
  if (!allowsChange(stop.stationaryMs, pit)) return 'sameDriver';
  return driverAfter(driverOrder, driverBefore(changes, stop.startMs));
}
