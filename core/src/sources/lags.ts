import { z } from 'zod';
import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import { perChannelList } from '../channels/channel.ts';
import { gpsColumnsOf } from '../channels/gps.ts';
import { defineCarSetting, type Preferences } from '../database/preferences.ts';
import { isPlace, planeAt, type Plane } from '../tracks/geo.ts';
import { createClockOffset } from './clockOffset.ts';
import { createDriftMeter } from './drift.ts';
import { createLagMeter, createTrail, type Reading } from './lagMeter.ts';
import { createOwnClock } from './ownClock.ts';
import type { Frame } from './source.ts';

/** Of each source that has no clock, so that it is taken out from the first moment of the next drive. */
const knownLagsPreference = defineCarSetting('sourceLags', z.record(z.string(), z.number().min(-3000).max(3000)), {});

const WORTH_SAVING_MS = 20;
const SLOWEST_COMPARED_MPS = 5;
const SILENT_AFTER_MS = 3000;
/** Of each frame's satellite time, which a logger stamps unevenly. */
const SATELLITE_WEIGHT = 0.05;
/** A source that is further from another's satellite time has it wrong, as a receiver does before it knows the leap seconds. */
const MOST_SATELLITE_LAG_MS = 900;

interface Needs {
  clock: Clock;
  faults: Faults;
  preferences: Preferences;
}

/** When a source's frames seem to have been measured, on the phone's monotonic clock, if its promptest had no delay. */
function createStamper() {
  const [own, offset] = [createOwnClock(), createClockOffset(0)];
  return function stampOf({ clockMs, lagMs = 0 }: Frame, nowMs: number) {
    const measuredMs = nowMs - lagMs;
    if (clockMs === undefined) return measuredMs;
    const step = own.stepTo(clockMs, measuredMs);
    if (typeof step === 'number') offset.take(clockMs - measuredMs, step, measuredMs);
    else offset.set(clockMs - measuredMs);
    return clockMs - offset.ms();
  };
}

const follow = (id: string) => ({
  id,
  stampOf: createStamper(),
  columnsOf: perChannelList(gpsColumnsOf),
  trails: { place: createTrail(), speed: createTrail() },
  meters: { place: createLagMeter({ byWheels: false }), speed: createLagMeter({ byWheels: true }) },
  drift: createDriftMeter(),
  isSlow: false,
  last: { lat: NaN, lon: NaN },
  /** Its stamps less its satellite time. */
  afterSatellitesMs: NaN,
  lagMs: 0,
});

type Followed = ReturnType<typeof follow>;

/**
 * Finds the delay that all of a source's frames have, which their arrival cannot show. It is held against the best
 * receiver that has a fix: at first by satellite time, and then by how its position or speed trails that receiver's.
 */
export function createLags({ clock, faults, preferences }: Needs, sourceIds: readonly string[]) {
  const sources = sourceIds.map(follow);
  const heard = new Set<number>();
  let plane: Plane | undefined;

  function remember({ id }: Followed, lagMs: number) {
    const known = preferences.get(knownLagsPreference);
    if (Math.abs(lagMs - (known[id] ?? Infinity)) < WORTH_SAVING_MS) return;
    preferences.set(knownLagsPreference, { ...known, [id]: Math.round(lagMs) }).catch(faults.in('remembering a lag'));
  }

  function takeSpeed(source: Followed, speed: Reading, reference: Followed | undefined) {
    if (reference && speed.x >= SLOWEST_COMPARED_MPS) source.meters.speed.take(speed, reference.trails.speed);
    const measuredMs = source.meters.speed.lagMs();
    if (measuredMs !== undefined) remember(source, measuredMs);
    source.lagMs = measuredMs ?? preferences.get(knownLagsPreference)[source.id] ?? 0;
  }

  function takeFix(source: Followed, place: Reading, speedMps: number, reference: Followed | undefined) {
    const isSpare = reference && sources.indexOf(reference) < sources.indexOf(source);
    if (isSpare) {
      if (speedMps >= SLOWEST_COMPARED_MPS) source.meters.place.take(place, reference.trails.place);
      const bySatellitesMs = source.afterSatellitesMs - reference.afterSatellitesMs + reference.lagMs;
      const isLikely = Math.abs(bySatellitesMs) <= MOST_SATELLITE_LAG_MS;
      source.lagMs = source.meters.place.lagMs() ?? (isLikely ? bySatellitesMs : source.lagMs);
    }
    const tMs = place.tMs - source.lagMs;
    const isInLine = isSpare && !reference.isSlow && source.meters.place.lagMs() !== undefined;
    if (source.isSlow) source.drift.take({ ...place, tMs }, isInLine ? reference.trails.place : undefined);
    source.trails.place.add({ ...place, tMs });
    if (speedMps >= 0) source.trails.speed.add({ tMs, x: speedMps, y: 0 });
  }

  function measure(source: Followed, frame: Frame) {
    const [nowMs, at, { values, gpsMs }] = [clock.monotonicMs(), source.columnsOf(frame.channels), frame];
    const tMs = source.stampOf(frame, nowMs);
    const [lat, lon, speedMps] = [values[at.latitude], values[at.longitude], at.toMps(values[at.speed])];
    const reference = sources.find(({ trails }) => nowMs - trails.place.lastMs() <= SILENT_AFTER_MS);
    if (at.latitude < 0) return takeSpeed(source, { tMs, x: speedMps, y: 0 }, reference);
    if (!isPlace(lat, lon) || values[at.quality] === 0 || (lat === source.last.lat && lon === source.last.lon)) return;

    source.last = { lat, lon };
    source.isSlow = at.slowSources.length > 0;
    const surpriseMs = tMs - (gpsMs ?? NaN) - source.afterSatellitesMs;
    if (Math.abs(surpriseMs) <= MOST_SATELLITE_LAG_MS) source.afterSatellitesMs += SATELLITE_WEIGHT * surpriseMs;
    else if (gpsMs !== undefined) source.afterSatellitesMs = tMs - gpsMs;
    const { x, y } = (plane ??= planeAt(source.last)).toPoint(source.last);
    takeFix(source, { tMs, x, y }, speedMps, reference);
  }

  return {
    /** Takes each frame as it arrives, and gives it with all the lag that it is known to have. */
    take(rank: number, frame: Frame): Frame {
      if (heard.add(rank).size === 1) return frame;
      const source = sources[rank];
      measure(source, frame);
      const noted = plane ? source.drift.noteIn(frame, plane) : frame;
      return source.lagMs === 0 ? noted : { ...noted, lagMs: (frame.lagMs ?? 0) + source.lagMs };
    },
    /** Beyond what its frames state. Undefined until the car has been driven enough to measure it. */
    measuredMs(id: string) {
      const meters = sources.find((source) => source.id === id)?.meters;
      return meters?.place.lagMs() ?? meters?.speed.lagMs();
    },
  };
}
