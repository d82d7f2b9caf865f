import { clamp } from 'es-toolkit';
import { inSteps, type Pacing } from '../base/giveWay.ts';
import type { LapKey, LapValues } from '../math/lapChannels.ts';
import { rivalLaps } from '../sessions/rivals.ts';
import type { SampleReader } from '../sessions/session.ts';
import { bestLap } from '../timing/laps/bests.ts';
import type { Lap } from '../timing/laps/lap.ts';
import { alignLap, deltaOf, readDrivenLap, type DrivenLap } from './alignment.ts';
import { seriesOf, valueAt, type Series } from './series.ts';
import { elapsedIn, type SessionLap } from './stretch.ts';

/** Enough for every lap compared, and its reference. */
const LAPS_HELD = 24;
const UNKNOWN = seriesOf([], []);

/** Keeps the latest of what was worked out. */
function holding<Value>() {
  const held = new Map<string, Promise<Value>>();
  return function hold(identity: unknown, workOut: () => Promise<Value>) {
    const key = JSON.stringify(identity);
    const value = held.get(key) ?? workOut();
    held.delete(key);
    held.set(key, value);
    value.catch(() => held.delete(key));
    if (held.size > LAPS_HELD) held.delete([...held.keys()][0]);
    return value;
  };
}

function distanceOf({ fixes }: DrivenLap): Series {
  return seriesOf(
    fixes.map(({ trueMs }) => trueMs - fixes[0].trueMs),
    fixes.map(({ odometerM }) => odometerM - fixes[0].odometerM),
  );
}

/** What formulas read of a stored session's laps. The delta is against the driver's best lap of that session. */
export function storedLapValues(
  reader: SampleReader,
  lapsOf: (sessionId: string, untilMs: number) => readonly Lap[] | Promise<readonly Lap[]>,
  pacing?: Pacing,
): LapValues {
  const [holdDriven, holdDelta] = [holding<DrivenLap>(), holding<Series>()];
  const driven = (lap: SessionLap) => holdDriven(lap, () => readDrivenLap(reader, lap, pacing));

  async function readDelta(lap: SessionLap, best: SessionLap) {
    const [own, reference] = [await driven(lap), await driven(best)];
    if (own.fixes.length === 0 || reference.fixes.length === 0) return UNKNOWN;
    const alongBest = (each: DrivenLap) => inSteps(alignLap(each, reference), pacing);
    return deltaOf(await alongBest(own), await alongBest(reference));
  }

  async function readersOf(lap: SessionLap, all: readonly Lap[], keys: readonly LapKey[]) {
    const fastest = keys.includes('deltaS') && bestLap(rivalLaps(lap, all), lap);
    const best = fastest && { ...fastest, sessionId: lap.sessionId };
    const delta = best ? await holdDelta([lap, best], () => readDelta(lap, best)) : UNKNOWN;
    const distance = keys.includes('distanceM') ? distanceOf(await driven(lap)) : UNKNOWN;
    const read: Record<LapKey, (elapsedMs: number) => number> = {
      deltaS: (elapsedMs) => valueAt(delta, elapsedMs) / 1000,
      distanceM: (elapsedMs) => valueAt(distance, clamp(elapsedMs, 0, distance.x.at(-1) ?? 0)),
      timeS: (elapsedMs) => elapsedMs / 1000,
      number: () => lap.number,
    };
    return { lap, read };
  }

  return async (sessionId, { fromMs, toMs }, keys) => {
    const all = await lapsOf(sessionId, toMs);
    const met = all.filter(({ startMs, endMs }) => startMs <= toMs && endMs > fromMs);
    const readers = await Promise.all(met.map((lap) => readersOf({ ...lap, sessionId }, all, keys)));
    return (key, tMs) => {
      const on = readers.find(({ lap }) => lap.startMs <= tMs && tMs < lap.endMs);
      return on ? on.read[key](elapsedIn(on.lap, tMs)) : NaN;
    };
  };
}
