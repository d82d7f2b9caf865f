import { z } from 'zod';
import type { Clock } from '../base/clock.ts';
import type { Faults } from '../base/faults.ts';
import { perChannelList } from '../channels/channel.ts';
import { gpsColumnsOf } from '../channels/gps.ts';
import { defineCarSetting, type Preferences } from '../database/preferences.ts';
import { isPlace, planeAt, type Plane } from '../tracks/geo.ts';
import { createDriftMeter } from './drift.ts';
import { createLagMeter, createTrail, type Reading } from './lagMeter.ts';
import type { Frame } from './source.ts';
import { createTimeline } from './timeline.ts';

/** Of each source that has no clock, so that it is taken out from the first moment of the next drive. */
const knownLagsPreference = defineCarSetting('sourceLags', z.record(z.string(), z.number().min(-3000).max(3000)), {});

const WORTH_SAVING_MS = 20;
const SLOWEST_COMPARED_MPS = 5;
const SILENT_AFTER_MS = 3000;

interface Needs {
  clock: Clock;
  faults: Faults;
  preferences: Preferences;
}

const follow = (id: string) => ({
  id,
  columnsOf: perChannelList(gpsColumnsOf),
  trails: { place: createTrail(), speed: createTrail() },
  meters: { place: createLagMeter({ byWheels: false }), speed: createLagMeter({ byWheels: true }) },
  drift: createDriftMeter(),
  isSlow: false,
  last: { lat: NaN, lon: NaN },
  isBySatellite: false,
  lagMs: 0,
});

type Followed = ReturnType<typeof follow>;

/**
 * Finds the delay that all of a source's frames have, which no clock can show. It is held against the best
 * receiver that has a fix, by how its position or speed trails that receiver's.
 */
export function createLags({ clock, faults, preferences }: Needs, sourceIds: readonly string[]) {
  const sources = sourceIds.map(follow);
  const onTimeline = createTimeline(sourceIds.length);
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
      source.lagMs = source.meters.place.lagMs() ?? source.lagMs;
    }
    const tMs = place.tMs - source.lagMs;
    const isInLine = isSpare && !reference.isSlow && source.meters.place.lagMs() !== undefined;
    if (source.isSlow) source.drift.take({ ...place, tMs }, isInLine ? reference.trails.place : undefined);
    source.trails.place.add({ ...place, tMs });
    if (speedMps >= 0) source.trails.speed.add({ tMs, x: speedMps, y: 0 });
  }

  function measure(source: Followed, { channels, values }: Frame, tMs: number) {
    const at = source.columnsOf(channels);
    const [lat, lon, speedMps] = [values[at.latitude], values[at.longitude], at.toMps(values[at.speed])];
    const reference = sources.find(({ trails }) => Math.abs(tMs - trails.place.lastMs()) <= SILENT_AFTER_MS);
    if (at.latitude < 0) return takeSpeed(source, { tMs, x: speedMps, y: 0 }, reference);
    if (!isPlace(lat, lon) || values[at.quality] === 0 || (lat === source.last.lat && lon === source.last.lon)) return;

    source.last = { lat, lon };
    source.isSlow = at.slowSources.length > 0;
    const { x, y } = (plane ??= planeAt(source.last)).toPoint(source.last);
    takeFix(source, { tMs, x, y }, speedMps, reference);
  }

  return {
    /** Takes each frame as it arrives, and gives it with all the lag that it is known to have. */
    take(rank: number, frame: Frame): Frame {
      if (heard.add(rank).size === 1) return frame;
      const { tMs, isBySatellite } = onTimeline(rank, frame, clock.monotonicMs());
      // What was measured from the one kind of time does not hold for the other.
      if (frame.clockMs !== undefined && isBySatellite !== sources[rank].isBySatellite) {
        sources[rank] = { ...follow(sourceIds[rank]), isBySatellite };
      }
      const source = sources[rank];
      measure(source, frame, tMs);
      return {
        ...(plane ? source.drift.noteIn(frame, plane) : frame),
        lagMs: (frame.lagMs ?? 0) + source.lagMs,
        satelliteMs: isBySatellite ? tMs - source.lagMs : undefined,
      };
    },
    /** Beyond what its frames state. Undefined until the car has been driven enough to measure it. */
    measuredMs(id: string) {
      const meters = sources.find((source) => source.id === id)?.meters;
      return meters?.place.lagMs() ?? meters?.speed.lagMs();
    },
  };
}
