/** What belongs to the race. With no race clock, that is the whole session. */
import { holdsMoment, type Lap } from '../timing/laps/lap.ts';
import type { RaceEvents } from './events.ts';
import { paceOf } from './pace.ts';
import type { RaceStatus } from './raceStatus.ts';
import { isDuring, type PitStop } from './stops/stop.ts';

/** In usual laps. A car that takes longer to reach the line once time is up did not take the flag. */
const SLOWEST_LAST_LAP = 3;

export type RaceSpan = Pick<RaceStatus, 'race' | 'finishMs'>;

/** When the car's race ended: as it next crossed the line once time was up. Null until that is known. */
export function finishOf({ race, stops }: RaceEvents, laps: readonly Lap[], nowMs: number): number | null {
  if (!race || nowMs < race.endMs) return null;
  const dueMs = race.endMs + SLOWEST_LAST_LAP * (paceOf(laps, stops).lapMs || 0);
  const lastLap = laps.find((lap) => holdsMoment(lap, race.endMs));
  if (lastLap && lastLap.endMs <= dueMs) return lastLap.endMs;
  if (nowMs < dueMs) return null;
  return stops.find((stop) => stop.confirmed && isDuring(stop, race.endMs))?.startMs ?? race.endMs;
}

export const isRaceStop = ({ startMs, endMs, isRest }: PitStop, { race, finishMs }: RaceSpan) =>
  !isRest && startMs >= (race?.startMs ?? -Infinity) && (endMs ?? Infinity) <= (finishMs ?? Infinity);

export const raceStops = (stops: readonly PitStop[], span: RaceSpan) => stops.filter((stop) => isRaceStop(stop, span));

/** The lap in which the race began counts if most of it was still to be driven. */
export const raceLaps = (laps: readonly Lap[], { race, finishMs }: RaceSpan) =>
  laps.filter(({ halfwayMs, endMs }) => halfwayMs >= (race?.startMs ?? -Infinity) && endMs <= (finishMs ?? Infinity));
