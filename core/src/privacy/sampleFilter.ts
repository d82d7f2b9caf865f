import { perChannelList, sourceOf } from '../channels/channel.ts';
import { createChooser } from '../channels/choice/chooser.ts';
import { createGpsWatch } from '../channels/gps.ts';
import { STALE_AFTER_MS } from '../channels/readings.ts';
import type { Sample } from '../channels/sample.ts';
import { isPlace, type LatLon } from '../tracks/geo.ts';
import type { Whereabouts } from './grounds.ts';
import { positionColumnsOf } from './positionChannels.ts';

export interface Ruling {
  car: Whereabouts;
  /** The columns whose values must stay on the phone. */
  heldBack: number[];
}

/**
 * Rules on a drive's samples in order, as corrected but before one position is chosen. Each receiver is judged by its
 * own, since one may have frozen at the track while another is driven home. Where the place is unknown, position stays.
 */
export function createSampleFilter(whereIs: (place: LatLon) => Whereabouts) {
  const [chooser, watchGps] = [createChooser(), createGpsWatch()];
  const columnsIn = perChannelList((channels) => {
    const { receivers, others } = positionColumnsOf(channels);
    const ownReceiversOf = (column: number) =>
      [...receivers.keys()].filter((at) => sourceOf(channels[receivers[at].lat]) === sourceOf(channels[column]));
    return {
      others: others.map((column) => ({ column, own: ownReceiversOf(column) })),
      receivers: receivers.map((columns) => ({ columns, follow: followReceiver(whereIs) })),
    };
  });

  return function rule(sample: Sample): Ruling {
    const { tMs, channels, values } = sample;
    const { receivers, others } = columnsIn(channels);
    const heldBack: number[] = [];
    const found = receivers.map(({ columns, follow }) => {
      const where = follow(tMs, values[columns.lat], values[columns.lon]);
      if (where !== 'atTrack') heldBack.push(columns.lat, columns.lon);
      return where;
    });
    const [isAtTrack, isAway] = [found.includes('atTrack'), found.includes('away')];
    const mayGo = watchGps(chooser.sample(sample)).quality !== 'none' && isAtTrack && !isAway;
    for (const { column, own } of others) {
      if (!mayGo || (own.length > 0 && !own.some((at) => found[at] === 'atTrack'))) heldBack.push(column);
    }
    return {
      car: isAtTrack ? 'atTrack' : isAway ? 'away' : 'unknown',
      // A zero, as from a receiver with no fix, tells nothing.
      heldBack: heldBack.filter((column) => values[column]),
    };
  };
}

/** Latitude and longitude may come in different samples, and either is NaN in a sample that lacks it. */
function followReceiver(whereIs: (place: LatLon) => Whereabouts) {
  const last = { lat: 0, lon: 0, latMs: -Infinity, lonMs: -Infinity };
  let where: Whereabouts = 'unknown';

  return function follow(tMs: number, lat: number, lon: number): Whereabouts {
    if (!Number.isNaN(lat)) Object.assign(last, { lat, latMs: tMs });
    if (!Number.isNaN(lon)) Object.assign(last, { lon, lonMs: tMs });
    if (tMs - Math.min(last.latMs, last.lonMs) > STALE_AFTER_MS || !isPlace(last.lat, last.lon)) return 'unknown';
    if (tMs === last.latMs || tMs === last.lonMs) where = whereIs({ lat: last.lat, lon: last.lon });
    return where;
  };
}
