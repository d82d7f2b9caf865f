import { memoizeLast } from '../base/memoizeLast.ts';
import { CORNERS } from '../channels/wheels.ts';
import { PITS_WITHIN_M } from '../race/tracker/pitLane.ts';
import { STANDING_BELOW_MPS } from '../timing/fixes/fix.ts';
import { FASTEST_MPS } from '../timing/fixes/fixChecks.ts';
import { stepM, type LatLon } from '../tracks/geo.ts';
import { routeOf } from '../tracks/route.ts';
import type { Track } from '../tracks/track.ts';
import { createGlances, type Glance, type Sensors } from './glances.ts';
import type { Leg } from './leg.ts';
import { createVitalCounter, joinVitals, VITAL_NAMES } from './vitals.ts';

/** A receiver in a garage wanders more slowly than this. */
const MOVING_OFF_MPS = 15 / 3.6;
const AT_SPEED_MPS = 30 / 3.6;
const SHORTEST_STANDSTILL_MS = 20_000;
/** Nothing is counted across a longer silence. */
const LONGEST_STEP_MS = 5500;
/** A starter motor turns it more slowly. */
const RUNNING_RPM = 400;
/** Grass and run-off. */
const BESIDE_CIRCUIT_M = 30;
/** A tyre sensor wakes within this long of moving off, and until then says nothing, zero or what it said last. */
const WAKING_MS = 120_000;
const LEAST_TYRE_KPA = 20;
/** No sensor reads as much, in any stored unit. */
const ABSURD = 1e6;
const NEWS = { everyMs: 60_000, afterHaltMs: 3000 };

const legFrom = (startMs: number): Leg => ({
  ...{ startMs, endMs: startMs, untilMs: startMs },
  ...{ distanceM: 0, topMps: 0, engineMs: 0, endsOnCircuit: false },
  ...{ vitals: {}, coldKpa: {}, hotKpa: {} },
});

const copyOf = (leg: Leg): Leg => ({
  ...leg,
  distanceM: Math.round(leg.distanceM),
  topMps: Math.round(leg.topMps),
  vitals: joinVitals([leg.vitals]),
  coldKpa: { ...leg.coldKpa },
  hotKpa: { ...leg.hotKpa },
});

function circuitTestFor(track: Track | undefined) {
  if (!track || track.finish || track.outline.length < 2) return () => false;
  const route = routeOf(track.outline);
  return (halt: LatLon) =>
    stepM(halt, track.startFinish) > PITS_WITHIN_M && route.nearest(halt).awayM < BESIDE_CIRCUIT_M;
}

/** Cuts a drive into legs, and counts what the car did in each. After a restart it carries on from `past`. */
export function createLegMeter(past: readonly Leg[] = []) {
  const ended = past.slice(0, -1);
  let leg = past.map(copyOf).at(-1);
  /** Where each leg ended. No position is stored with it. */
  const halts: (LatLon | undefined)[] = [];
  const last = { speedMps: 0, speedMs: -Infinity, place: undefined as LatLon | undefined, placeMs: -Infinity };
  const news = { count: 0, atMs: -Infinity };
  let countVital = createVitalCounter();
  const circuitTest = memoizeLast(circuitTestFor);

  /** A logger that has lost its fix repeats the last one, with its speed. */
  function speedIn(tMs: number, { speed, lat, lon }: Glance, sensors: Sensors) {
    if (lat === undefined || lon === undefined || (lat === 0 && lon === 0)) return speed;
    const overGroundMps = last.place && (1000 * stepM(last.place, { lat, lon })) / (tMs - last.placeMs);
    [last.place, last.placeMs] = [{ lat, lon }, tMs];
    if (!sensors.speed) return overGroundMps;
    return overGroundMps === 0 && speed !== undefined && speed > MOVING_OFF_MPS ? undefined : speed;
  }

  /** Gives the leg under way. */
  function move(before: Leg, tMs: number, speedMps: number) {
    const wasDriving = before.topMps > 0 && tMs - before.endMs < SHORTEST_STANDSTILL_MS;
    const [stepMs, meanMps] = [tMs - last.speedMs, (speedMps + last.speedMps) / 2];
    [last.speedMps, last.speedMs] = [speedMps, tMs];
    if (speedMps < (wasDriving ? STANDING_BELOW_MPS : MOVING_OFF_MPS)) {
      if (last.placeMs === tMs) halts[ended.length] ??= last.place;
      return before;
    }
    const driving = wasDriving ? before : movingOff(before, tMs);
    halts[ended.length] = undefined;
    driving.endsOnCircuit = false;
    driving.endMs = tMs;
    driving.topMps = Math.max(driving.topMps, speedMps);
    if (stepMs <= LONGEST_STEP_MS) driving.distanceM += (meanMps * stepMs) / 1000;
    return driving;
  }

  /** The first leg takes in the warming up. */
  function movingOff(before: Leg, tMs: number): Leg {
    announce(tMs);
    countVital = createVitalCounter();
    if (before.topMps === 0) return { ...legFrom(tMs), engineMs: before.engineMs };
    ended.push(copyOf(before));
    return legFrom(tMs);
  }

  function readSensors(driving: Leg, tMs: number, glance: Glance, sensors: Sensors) {
    for (const name of VITAL_NAMES) {
      const value = glance[name];
      if (value !== undefined && Math.abs(value) < ABSURD) countVital(driving.vitals, name, sensors[name]!, value);
    }
    for (const wheel of CORNERS) {
      const kPa = Math.round(10 * (glance[wheel] ?? 0)) / 10;
      if (kPa < LEAST_TYRE_KPA || kPa > ABSURD) continue;
      if (tMs - driving.startMs <= WAKING_MS) driving.coldKpa[wheel] = Math.min(kPa, driving.coldKpa[wheel] ?? kPa);
      else driving.hotKpa[wheel] = Math.max(kPa, driving.hotKpa[wheel] ?? kPa);
    }
  }

  function onGlance(tMs: number, glance: Glance, sensors: Sensors) {
    if (leg && tMs <= leg.untilMs) return;
    leg ??= legFrom(tMs);
    const [stepMs, speedMps] = [tMs - leg.untilMs, speedIn(tMs, glance, sensors)];
    if (speedMps !== undefined && speedMps >= 0 && speedMps <= FASTEST_MPS) leg = move(leg, tMs, speedMps);
    const isMoving = leg.topMps > 0 && leg.endMs === last.speedMs && tMs - leg.endMs <= LONGEST_STEP_MS;
    if ((isMoving || (glance.rpm ?? 0) >= RUNNING_RPM) && stepMs <= LONGEST_STEP_MS) leg.engineMs += stepMs;
    if (isMoving && last.speedMps >= AT_SPEED_MPS) readSensors(leg, tMs, glance, sensors);
    leg.untilMs = tMs;
    tick(tMs);
  }

  function announce(nowMs: number) {
    news.count++;
    news.atMs = nowMs;
  }

  function tick(nowMs: number) {
    if (!leg) return;
    const haltedMs = leg.endMs + NEWS.afterHaltMs;
    if (leg.untilMs - news.atMs >= NEWS.everyMs || (news.atMs < haltedMs && haltedMs <= nowMs)) announce(nowMs);
  }

  const legsOn = memoizeLast((track: Track | undefined, _untilMs?: number): readonly Leg[] => {
    const placed = [...ended, ...(leg ? [copyOf(leg)] : [])].map((each, index) => {
      const endsOnCircuit = halts[index] ? circuitTest(track)(halts[index]) : each.endsOnCircuit;
      return endsOnCircuit === each.endsOnCircuit ? each : { ...each, endsOnCircuit };
    });
    Object.assign(ended, placed.slice(0, -1));
    return placed;
  });

  return {
    ...createGlances(onGlance),
    /** Time passes, with or without samples. */
    tick,
    finish: announce,
    /** Changes when the legs are worth another look: as the car moves off or halts, and once a minute. */
    version: () => news.count,
    /** Up to the latest glance. */
    legs: (track: Track | undefined) => legsOn(track, leg?.untilMs),
  };
}
