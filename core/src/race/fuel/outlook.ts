import { clamp, round, sumBy } from 'es-toolkit';
import type { Lap } from '../../timing/laps/lap.ts';
import type { Pace } from '../pace.ts';
import type { FuelOutlook } from '../raceStatus.ts';
import type { RaceRecords } from '../records.ts';
import type { RaceSettings } from '../rules.ts';
import { overlapMs } from '../stops/stop.ts';
import { burnt, byFlow, byLevel, levelOver, type Consumption } from './consumption.ts';
import type { FuelLog } from './fuelLog.ts';
import { ledgerOf } from './ledger.ts';

interface FuelFacts {
  log: FuelLog;
  laps: readonly Lap[];
  pace: Pace;
  records: RaceRecords;
  settings: RaceSettings;
  sessionStartMs: number;
  nowMs: number;
}

const UNKNOWN: Consumption = { perLap: NaN, doubt: NaN };
const PLANNED_DOUBT = 0.1;
const LEVEL_DOUBT = 0.02;
/** How long a level is averaged over in the pits, and out on the circuit before there is a lap time. */
const SETTLED_MS = 6000;
const SLOSHING_MS = 60_000;

const orNull = (value: number) => (Number.isFinite(value) ? value : null);

/** NaN without a level sensor. */
function measuredLevel({ log, pace, records, sessionStartMs, nowMs }: FuelFacts, perLap: number, tank: number) {
  const stop = records.stops.findLast(({ confirmed }) => confirmed);
  const outSinceMs = stop ? (stop.endMs ?? nowMs) - SETTLED_MS : sessionStartMs;
  const fromMs = Math.max(outSinceMs, nowMs - (pace.lapMs || SLOSHING_MS));
  const usedSinceMiddle = (perLap * (nowMs - fromMs)) / 2 / pace.lapMs || 0;
  return levelOver(log, fromMs, nowMs, tank).litres - usedSinceMiddle;
}

function usedSince(sinceMs: number, { log, laps, pace, records, nowMs }: FuelFacts, perLap: number) {
  const { litres } = burnt(log, sinceMs, nowMs);
  const lapsDriven = pace.lapsAt(nowMs) - pace.lapsAt(sinceMs);
  if (litres === 0) return lapsDriven < 0.5 ? lapsDriven * perLap || 0 : lapsDriven * perLap;
  const racing = laps.filter((lap) => lap.startMs >= sinceMs && !records.stops.some((stop) => overlapMs(stop, lap)));
  return litres + (perLap || 0) * sumBy(racing, ({ startMs, endMs }) => 1 - burnt(log, startMs, endMs).heardShare);
}

/**
 * What is in the tank and how far it goes. `rangeMs` and `fullTankMs` are cautious driving times, null when unknown.
 * A sensor that reads in percent gives laps and minutes even without the tank's size.
 */
export function fuelOutlook(facts: FuelFacts): {
  fuel: FuelOutlook;
  rangeMs: number | null;
  fullTankMs: number | null;
} {
  const { log, laps, pace, records, settings, sessionStartMs } = facts;
  const isInPercent = log.isPercent && settings.tankL === null;
  const tank = settings.tankL ?? (isInPercent ? 100 : NaN);
  const ledger = ledgerOf(records, sessionStartMs, settings.tankL ?? NaN);

  const fromLevel = byLevel(log, laps, tank);
  const planned = settings.plannedPerLapL ?? NaN;
  const { perLap, doubt } = isInPercent
    ? (fromLevel ?? UNKNOWN)
    : (byFlow(log, laps) ??
      fromLevel ??
      ledger.consumption(pace) ?? { perLap: planned, doubt: PLANNED_DOUBT * planned });

  // The crew's word overrules the sensor until the next stop.
  const lastDipMs = records.dips.at(-1)?.atMs ?? -Infinity;
  const isOverruled = lastDipMs > (records.stops.findLast(({ confirmed }) => confirmed)?.startMs ?? -Infinity);
  const level = measuredLevel(facts, perLap, tank);
  const isCounted = !isInPercent && (isOverruled || Number.isNaN(level));
  const counted = isCounted ? ledger.stock.litres - usedSince(ledger.stock.sinceMs, facts, perLap) : NaN;
  const isMeasured = Number.isNaN(counted) && !Number.isNaN(level);
  const left = clamp(isMeasured ? level : counted, 0, tank || Infinity);

  const margin = LEVEL_DOUBT * (tank || left);
  const lapsOn = (amount: number) => Math.max(0, amount - margin) / (perLap + doubt);
  const [low, high] = [lapsOn(left), (left + margin) / (perLap - doubt)];
  const rangeIn = (perLapUnit: number) =>
    low * perLapUnit >= 0 ? { low: Math.floor(low * perLapUnit), high: Math.floor(high * perLapUnit) } : null;
  return {
    fuel: {
      litres: isInPercent ? null : orNull(round(left, 1)),
      isMeasured,
      tankL: settings.tankL,
      perLapL: isInPercent ? null : orNull(round(perLap, 2)),
      lapsLeft: rangeIn(1),
      minutesLeft: rangeIn(pace.lapMs / 60_000),
    },
    rangeMs: orNull(low * pace.lapMs),
    fullTankMs: orNull(Math.floor(lapsOn(tank)) * pace.lapMs),
  };
}
