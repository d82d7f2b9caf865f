import { mapValues, round } from 'es-toolkit';
import type { FuelOutlook } from '../raceStatus.ts';
import type { RaceSettings } from '../rules.ts';
import { byFlow, byLevel, byPlan, type Consumption } from './consumption.ts';
import { tankOf, usualLapMs, type FuelFacts, type Tank } from './facts.ts';
import { fuelLeft, unaccountedStop } from './fuelLeft.ts';
import { byLedger } from './ledger.ts';

/** Of the tank, or of the amount where its size is unknown. */
const LEVEL_DOUBT = 0.02;

interface Outlook {
  fuel: FuelOutlook;
  /** Cautious driving times, on what is left and on a full tank. Null when unknown. */
  rangeMs: number | null;
  fullTankMs: number | null;
}

interface Range {
  low: number;
  high: number;
}

/** What is in the tank and how far it goes. */
export function fuelOutlook(facts: FuelFacts): Outlook {
  const tank = tankOf(facts);
  const sensedUse = bySensors(facts, tank) ?? facts.reportedUse;
  const use = sensedUse ?? (tank.unit === 'litres' ? byCrew(facts) : undefined);
  const counted = fuelLeft(facts, tank, use?.perLap);
  const stop = unaccountedStop(facts, counted);
  const left = stop ? undefined : counted;
  const leastLaps = use && counted ? Math.floor(lapsOn(counted.amount, tank, use).low) : null;
  const lapMs = usualLapMs(facts);
  const lapsLeft = use && left && lapsOn(left.amount, tank, use);
  const lapsOnFullTank = use && tank.size !== null ? lapsOn(tank.size, tank, use) : undefined;
  return {
    fuel: {
      litres: left && tank.unit === 'litres' ? round(left.amount, 1) : null,
      isMeasured: left?.by === 'sensor',
      sensedUse: sensedUse && tank.unit === 'litres' ? mapValues(sensedUse, (litres) => round(litres, 4)) : null,
      tankL: facts.settings.tankL,
      perLapL: use && tank.unit === 'litres' ? round(use.perLap, 2) : null,
      lapsLeft: lapsLeft ? roundedDown(lapsLeft) : null,
      minutesLeft: lapsLeft && lapMs ? roundedDown(lapsLeft, lapMs / 60_000) : null,
      question: stop ? { stopId: stop.id, lapNumber: stop.lapNumber, leastLaps } : null,
    },
    rangeMs: lapsLeft && lapMs ? lapsLeft.low * lapMs : null,
    fullTankMs: lapsOnFullTank && lapMs ? Math.floor(lapsOnFullTank.low) * lapMs : null,
  };
}

/** Only the level sensor can say in percent. */
const bySensors = ({ log, laps }: FuelFacts, tank: Tank) =>
  (tank.unit === 'litres' ? byFlow(log, laps) : undefined) ?? byLevel(log, laps, tank.size);

const byCrew = (facts: FuelFacts) => byLedger(facts) ?? byPlan(facts.settings.plannedPerLapL);

/** The cautious driving time on a full tank, by the crew's own figures alone. */
export function plannedTankMs({ tankL, plannedPerLapL }: RaceSettings, lapMs: number | null) {
  const use = byPlan(plannedPerLapL);
  return use && tankL && lapMs ? Math.floor(lapsOn(tankL, { unit: 'litres', size: tankL }, use).low) * lapMs : null;
}

/** With every doubt against the car, and with every doubt in its favour. */
function lapsOn(amount: number, tank: Tank, { perLap, doubt }: Consumption): Range {
  const margin = LEVEL_DOUBT * (tank.size ?? amount);
  return { low: Math.max(0, amount - margin) / (perLap + doubt), high: (amount + margin) / (perLap - doubt) };
}

function roundedDown({ low, high }: Range, times = 1): Range {
  return { low: Math.floor(low * times), high: Math.floor(high * times) };
}
