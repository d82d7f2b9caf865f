import { clamp, sumBy } from 'es-toolkit';
import { overlapMs, type PitStop } from '../stops/stop.ts';
import { usualLapMs, type FuelFacts, type Tank } from './facts.ts';
import { stockOf } from './ledger.ts';
import { burnt, levelOver } from './sensors.ts';

/** How long a level is averaged over in the pits, and out on the circuit before there is a lap time. */
const SETTLED_MS = 6000;
const SLOSHING_MS = 60_000;
/** So soon after a known level it still stands, even with no figure for a lap's use. */
const HARDLY_DRIVEN_LAPS = 0.5;

export interface FuelLeft {
  by: 'sensor' | 'count';
  amount: number;
}

/** What is in the tank: as the level sensor has it, or else counted down from the last level known. */
export function fuelLeft(facts: FuelFacts, tank: Tank, perLap: number | undefined): FuelLeft | undefined {
  const sensed = bySensor(facts, tank, perLap);
  const wantsCount = tank.unit === 'litres' && (!sensed || isSensorOverruled(facts));
  const left = wantsCount ? (byCount(facts, perLap) ?? sensed) : sensed;
  return left && { by: left.by, amount: clamp(left.amount, 0, tank.size ?? Infinity) };
}

/** The stop that the crew must be asked about, unless a level sensor has seen what went in. */
export const unaccountedStop = (facts: FuelFacts, left: FuelLeft | undefined): PitStop | undefined =>
  left?.by === 'sensor' ? undefined : stockOf(facts)?.unaccounted;

const lastStop = ({ events }: FuelFacts) => events.stops.findLast(({ confirmed }) => confirmed);

/** The crew's word overrules the sensor until the next stop. */
function isSensorOverruled(facts: FuelFacts) {
  const dip = facts.events.dips.at(-1);
  const stop = lastStop(facts);
  return dip !== undefined && (!stop || dip.atMs > stop.startMs);
}

/** The average over a lap evens out the slosh, but is the level of half a lap ago. */
function bySensor(facts: FuelFacts, tank: Tank, perLap: number | undefined): FuelLeft | undefined {
  const { log, sessionStartMs, nowMs } = facts;
  const stop = lastStop(facts);
  const lapMs = usualLapMs(facts);
  const fuelledMs = stop ? (stop.endMs ?? nowMs) - SETTLED_MS : sessionStartMs;
  const fromMs = Math.max(fuelledMs, nowMs - (lapMs ?? SLOSHING_MS));
  const level = levelOver(log, fromMs, nowMs, tank.size);
  const usedSinceMiddle = perLap && lapMs ? (perLap * (nowMs - fromMs)) / 2 / lapMs : 0;
  return level && { by: 'sensor', amount: level.amount - usedSinceMiddle };
}

function byCount(facts: FuelFacts, perLapL: number | undefined): FuelLeft | undefined {
  const stock = stockOf(facts);
  if (!stock) return undefined;
  const usedL = usedByFlow(stock.sinceMs, facts, perLapL) ?? usedByLaps(stock.sinceMs, facts, perLapL);
  return usedL === undefined ? undefined : { by: 'count', amount: stock.litres - usedL };
}

/** Where the flow sensor fell silent out on the circuit, the car used what it usually does. */
function usedByFlow(sinceMs: number, { log, laps, events, nowMs }: FuelFacts, perLapL = 0): number | undefined {
  const burntL = burnt(log, sinceMs, nowMs).amount;
  if (burntL === 0) return undefined;
  const racing = laps.filter((lap) => lap.startMs >= sinceMs && !events.stops.some((stop) => overlapMs(stop, lap)));
  const unheardLaps = sumBy(racing, ({ startMs, endMs }) => 1 - burnt(log, startMs, endMs).heardShare);
  return burntL + perLapL * unheardLaps;
}

function usedByLaps(sinceMs: number, { pace, nowMs }: FuelFacts, perLapL: number | undefined): number | undefined {
  const laps = pace.lapsAt(nowMs) - pace.lapsAt(sinceMs);
  if (perLapL !== undefined) return laps * perLapL;
  return laps < HARDLY_DRIVEN_LAPS ? 0 : undefined;
}
