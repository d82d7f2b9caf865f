import { dropRightWhile, isEqual, omit, round } from 'es-toolkit';
import { z } from 'zod';
import { countOf } from '../../channels/numbers.ts';
import type { Capabilities } from '../../logger/identity.ts';
import { isFloat, number, sameFloat, toggle, type Field } from '../fields.ts';
import { leavesOf, objectIn, objectsIn, valueAt, type Json, type JsonObject, type Path } from '../json.ts';
import type { EntryIds } from '../lists.ts';
import { defineSection } from '../section.ts';
import { PAGE_MODE } from './script.ts';

const METRES_PER_DEGREE = 110_574;
const POINT_DECIMALS = 6;
/** For a logger that does not tell its limits. */
const USUAL_POINTS = 20;
const USUAL_TRACKS = 50;

const degrees = (limit: number, error: string) => z.number(error).min(-limit, error).max(limit, error);
const point = z.tuple(
  [degrees(90, 'must have latitudes from -90 to 90'), degrees(180, 'must have longitudes from -180 to 180')],
  'must give each point as a latitude and a longitude',
);
const id = z.int32('must have a whole number of at most 32 bits as its ID');
const sec = z.array(point, 'must list its sector points');

const trackSchema = z.discriminatedUnion(
  'type',
  [
    z.looseObject({ id, type: z.literal(0), sf: point, sec }),
    z.looseObject({ id, type: z.literal(1), st: point, fin: point, sec }),
  ],
  'must be of type 0 (circuit) or 1 (point to point)',
);

export const NO_POINT = [0, 0];
export const isNoPoint = (place: Json) => isEqual(place, NO_POINT);
export const NO_TRACK = { id: 0, type: 0, sf: NO_POINT, sec: [] };

const anyPoint = z.array(z.number().refine(isFloat)).length(2);
const anyTrack = { id, sec: z.array(anyPoint) };

/** The logger checks nothing, and takes any type but 0 as point to point. */
const heldTrackSchema = z.union([
  z.object({ ...anyTrack, type: z.literal(0), sf: anyPoint }),
  z.object({ ...anyTrack, type: z.int32().refine(Boolean), st: anyPoint, fin: anyPoint }),
]);

/** Without the zeros that the logger pads with, or the points of the other kind of course. */
function settleTrack(value: Json): Json {
  const track = heldTrackSchema.safeParse(value).data;
  if (!track) return value;
  const rounded = (place: number[]) => place.map((angle) => round(angle, POINT_DECIMALS) + 0);
  const ends = 'sf' in track ? { sf: rounded(track.sf) } : { st: rounded(track.st), fin: rounded(track.fin) };
  const sectors = dropRightWhile(track.sec.map(rounded), isNoPoint);
  const unknown = omit(objectIn(value), ['sf', 'st', 'fin', 'sec']);
  return Object.assign({ id: track.id, type: track.type }, ends, { sec: sectors }, unknown);
}

const mostSectorPoints = ({ type }: { type: number }, { db }: Capabilities) =>
  (db.sectors || USUAL_POINTS) - (type ? 2 : 1);

export const isNoTrack = (track: Json) => isEqual(settleTrack(track), NO_TRACK);

const trackField = (path: Path, label: string, capabilities: Capabilities): Field => ({
  kind: 'track',
  path,
  label,
  group: label,
  problem(value) {
    const { data: track, error } = trackSchema.safeParse(settleTrack(value));
    if (!track) return error.issues[0].message;
    const most = mostSectorPoints(track, capabilities);
    if (track.sec.length > most) return `must have at most ${most} sector points`;
    if (track.sec.some(isNoPoint)) return 'must have no blank sector point before its last';
  },
  isHoldable(value) {
    const track = heldTrackSchema.safeParse(value).data;
    return track !== undefined && track.sec.length <= mostSectorPoints(track, capabilities);
  },
  show(value) {
    const track = trackSchema.safeParse(settleTrack(value)).data;
    if (!track) return heldTrackSchema.safeParse(value).success ? 'No real place' : 'Unfinished';
    if (isNoTrack(value)) return 'None';
    const ends = track.type === 0 ? track.sf.join(', ') : `${track.st.join(', ')} to ${track.fin.join(', ')}`;
    return `${ends}; ${countOf(track.sec.length + 1, 'sector')}`;
  },
  same: (one, other) =>
    valueAt(one, ['id']) === valueAt(other, ['id']) &&
    leavesOf(one).length === leavesOf(other).length &&
    leavesOf(one).every((leaf) => sameFloat(leaf.value, valueAt(other, leaf.path) ?? null, POINT_DECIMALS)),
});

const CLEARS_TIMING = {
  title: "The logger's own lap times and best lap are cleared.",
  detail: 'Laps timed and recorded by this app are kept.',
};

export const trackSection = defineSection({
  key: 'trackCfg',
  title: "Logger's track",
  effects: [CLEARS_TIMING],
  settle: (value) => ('track' in value ? { ...value, track: settleTrack(value.track) } : value),
  parts: (value, capabilities) => [
    {
      path: [],
      value,
      fields: [
        toggle({
          path: ['autoDetect'],
          label: 'Find the track automatically',
          help: 'At its first fix the logger takes the nearest track in its list, within 5 km. A connected app sends it the track in use.',
        }),
        number({
          path: ['rad'],
          label: 'Trigger radius',
          help: "The logger's own lap ends on entering this circle.",
          unit: 'm',
          shownTimes: METRES_PER_DEGREE,
          min: 0.00001,
          max: 0.001,
          decimals: 5,
          isHoldable: undefined,
        }),
        trackField(['track'], 'Fixed track', capabilities),
      ],
    },
  ],
});

const trackIds = (track: JsonObject): EntryIds => [
  JSON.stringify(track.id ?? null),
  JSON.stringify(track.type ? track.st : track.sf),
];

export const trackListSection = defineSection({
  key: 'trackDb',
  title: 'Track list',
  flag: 'tracks',
  wire: { set: 'addTrackDb' },
  list: { key: 'tracks', noun: 'track', capacity: ({ db }) => db.tracks || USUAL_TRACKS, idsOf: trackIds },
  savesItself: true,
  effects: [CLEARS_TIMING],
  settle: ({ tracks }) => ({
    tracks: objectsIn(tracks)
      .map(settleTrack)
      .filter((track) => !isNoTrack(track)),
  }),
  parts: ({ tracks }, capabilities) =>
    objectsIn(tracks).map((track, index) => ({
      path: ['tracks', index],
      value: track,
      origin: `Track ${index + 1}`,
      ids: trackIds(track),
      fields: [trackField([], 'Course', capabilities)],
    })),
  // The list cannot be emptied, so one track of zeros stands for none.
  messages({ tracks }) {
    const list = objectsIn(tracks).length ? objectsIn(tracks) : [NO_TRACK];
    return list.map((track, index) => ({
      index,
      mode: index < list.length - 1 ? PAGE_MODE.more : PAGE_MODE.last,
      track,
    }));
  },
});
