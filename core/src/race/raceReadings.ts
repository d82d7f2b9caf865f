import type { Readings } from '../channels/readings.ts';
import { PIT_CHANNELS as CHANNELS } from './channels.ts';
import { raceStops } from './greenToFlag.ts';
import type { RaceState } from './raceStatus.ts';
import { drivenMs, stintUnderWay } from './stints.ts';
import { countdownMs, lengthMs, runningStop, stationaryMs, stopsMade } from './stops/stop.ts';

/** The values that change only with the state. */
export function publishOutlook({ publish }: Readings, state: RaceState) {
  const { fuel, nextStop, stopsToGo } = state;
  const made = stopsMade(raceStops(state.stops, state));
  const last = made.at(-1);
  // A gauge has no way to show doubt.
  publish(CHANNELS.lastStop, last?.accuracy === 'exact' ? lengthMs(last) : NaN);
  publish(CHANNELS.stops, made.length);
  publish(CHANNELS.fuel, fuel.litres ?? NaN);
  publish(CHANNELS.fuelPerLap, fuel.perLapL ?? NaN);
  publish(CHANNELS.lapsLeft, fuel.lapsLeft?.low ?? NaN);
  publish(CHANNELS.minutesLeft, fuel.minutesLeft?.low ?? NaN);
  publish(CHANNELS.windowOpens, nextStop?.opens?.lap ?? NaN);
  publish(CHANNELS.windowCloses, nextStop?.closes.lap ?? NaN);
  publish(CHANNELS.stopsToGo, stopsToGo ?? NaN);
}

export function publishClocks({ publish }: Readings, state: RaceState, nowMs: number) {
  const { race, stints, stintLimitMs } = state;
  const [stop, stint] = [state.stop && runningStop(state.stops), stintUnderWay(stints)];
  publish(CHANNELS.pitTime, stop ? lengthMs(stop, nowMs) : NaN);
  publish(CHANNELS.stationary, stop ? stationaryMs(stop, nowMs) : NaN);
  publish(CHANNELS.leaveIn, countdownMs(state.stop?.leaveAtMs ?? NaN, nowMs));
  publish(CHANNELS.stint, stint ? lengthMs(stint, nowMs) : NaN);
  publish(CHANNELS.stintLeft, stint && stintLimitMs ? stintLimitMs - lengthMs(stint, nowMs) : NaN);
  publish(CHANNELS.driverTotal, stint ? drivenMs(stints, stint.driver, nowMs) : NaN);
  publish(CHANNELS.race, race ? Math.min(nowMs, race.endMs) - race.startMs : NaN);
  publish(CHANNELS.raceLeft, countdownMs(race?.endMs ?? NaN, nowMs));
}
