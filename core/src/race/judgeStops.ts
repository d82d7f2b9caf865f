import { sortBy, without } from 'es-toolkit';
import type { Driver } from '../garage/drivers.ts';
import type { DriverChange } from '../timing/laps/edits.ts';
import type { MeasuredLaps } from '../timing/survey/lapFinder.ts';
import { rulesAt, type RuleChange } from './sessionRules.ts';
import { allowsChange, driverAfter, driverBefore } from './stints.ts';
import type { EditedStop } from './stops/edits.ts';
import { isDuring, lapNumberAt, type PitStop } from './stops/stop.ts';

/** A driver alone makes no stop where the samples show none. */
const isListed = ({ said, seen }: EditedStop) =>
  !said.isRemoved && (seen || without(Object.keys(said), 'goesOut', 'proposed', 'countdown').length > 0);

/** A stop keeps the target that held as it ended. */
function countdownOf({ stop, said }: EditedStop, rules: readonly RuleChange[]) {
  const ruledMs = 1000 * (rulesAt(rules, stop.endMs ?? Infinity).pit.targetStopS ?? 0);
  const held = stop.endMs === null && said.countdown;
  if (!held) return { targetMs: ruledMs || null };
  return {
    targetMs: Math.max(ruledMs, held.dueMs - stop.startMs),
    allowanceMs: stop.allowanceMs && Math.min(stop.allowanceMs, held.allowanceMs ?? Infinity),
  };
}

export function listStops(
  edited: readonly EditedStop[],
  { timedTrack, laps }: MeasuredLaps,
  rules: readonly RuleChange[],
) {
  const stops = edited.filter(isListed).map(({ stop, said }): PitStop => ({
    ...stop,
    lapNumber: lapNumberAt(laps, stop.startMs),
    isByHand: (said.startMs ?? said.endMs ?? said.confirmed) !== undefined,
    ...countdownOf({ stop, said }, rules),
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
  edited: EditedStop,
  changes: DriverChange[],
  rules: readonly RuleChange[],
): Driver | null | 'sameDriver' {
  const { stop, said } = edited;
  if (said.isRemoved) return 'sameDriver';
  if (said.goesOut !== undefined) return said.goesOut;
  if (!isListed(edited)) return 'sameDriver';
  // Nobody is proposed until the car goes out again, so that parking changes nobody.
  if (!stop.confirmed || stop.endMs === null || changes.some(({ atMs }) => isDuring(stop, atMs))) return 'sameDriver';
  if (said.proposed !== undefined) return said.proposed;
  const { pit, driverOrder } = rulesAt(rules, stop.endMs);
  if (!allowsChange(stop.stationaryMs, pit)) return 'sameDriver';
  return driverAfter(driverOrder, driverBefore(changes, stop.startMs));
}
