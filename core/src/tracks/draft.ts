import { isEqual, range, round } from 'es-toolkit';
import { DateTime } from 'luxon';
import { newId } from '../base/ids.ts';
import { isSameWay, moved, roundedPlace, stepM, type LatLon } from './geo.ts';
import { routeOf, type Route } from './route.ts';
import { isOwnTrack, MOST_SPLITS, OWN_ID_PREFIX, trackSchema, type Line, type Track } from './track.ts';

/** A track being edited, which may not have its start yet. */
export type TrackDraft = Omit<Track, 'startFinish'> & { startFinish?: Line };

/** One of a track's lines. A number is the index of a split. */
export type LineKey = 'startFinish' | 'finish' | 'pitEntry' | 'pitExit' | number;

/** A course runs from a start to a separate finish. */
export type TrackKind = 'circuit' | 'course';

export const BLANK_DRAFT: TrackDraft = { id: '', name: '', lengthM: null, sectors: [], outline: [] };

const SNAP_WITHIN_M = 80;

/** For a track that the user does not name. */
export const datedName = (kind: TrackKind, utcMs: number | null) =>
  (kind === 'course' ? 'Course' : 'My track') + (utcMs === null ? '' : DateTime.fromMillis(utcMs).toFormat(', d LLL'));

/** The lines that the draft has or can be given next. */
export function lineKeysOf({ sectors }: TrackDraft, kind: TrackKind): LineKey[] {
  const splits = range(Math.min(sectors.length + 1, MOST_SPLITS));
  return kind === 'course' ? ['startFinish', 'finish', ...splits] : ['startFinish', ...splits, 'pitEntry', 'pitExit'];
}

export function lineName(key: LineKey, kind: TrackKind): string {
  const names = {
    startFinish: kind === 'course' ? 'Start' : 'Start/finish',
    finish: 'Finish',
    pitEntry: 'Pit entry',
    pitExit: 'Pit exit',
  };
  return typeof key === 'number' ? `Split ${key + 1}` : names[key];
}

export const lineIn = (draft: TrackDraft, key: LineKey): Line | undefined =>
  typeof key === 'number' ? draft.sectors[key] : draft[key];

/** Undefined removes the line. */
export function withLine(draft: TrackDraft, key: LineKey, line: Line | undefined): TrackDraft {
  if (typeof key !== 'number') return { ...draft, [key]: line };
  return {
    ...draft,
    sectors: [...draft.sectors.slice(0, key), ...(line ? [line] : []), ...draft.sectors.slice(key + 1)],
  };
}

/** Square across the nearest part of the road, or just the place where no road is near. */
export function lineNear(place: LatLon, road: readonly LatLon[]): Line {
  const route = road.length > 1 ? routeOf(road) : undefined;
  const nearest = route?.nearest(place);
  if (!route || !nearest || nearest.awayM > SNAP_WITHIN_M) return roundedPlace(place);
  return lineAcross(route, nearest.alongM);
}

export function lineAcross(route: Route, alongM: number): Line {
  const line = route.lineAt(alongM);
  return { ...roundedPlace(line), headingDeg: round(line.headingDeg) };
}

export const turnedRound = (line: Line): Line => ({ ...line, headingDeg: ((line.headingDeg ?? 0) + 180) % 360 });

/** Further along the road, facing the same way. */
export function nudged(line: Line, metres: number, road: readonly LatLon[]): Line {
  const { headingDeg = 0 } = line;
  const next = { headingDeg, ...lineNear(moved(line, headingDeg, metres), road) };
  return isSameWay(next.headingDeg, headingDeg) ? next : turnedRound(next);
}

/** An outline runs from the line, so it is cut afresh where that has moved. If it cannot be, the next lap supplies one. */
function shapeFor({ startFinish, finish, outline, lengthM }: Track, before: TrackDraft) {
  if (isEqual([startFinish, finish], [before.startFinish, before.finish])) return { outline, lengthM };
  const cut = outline.length > 1 && !finish && !before.finish ? routeOf(outline).nearest(startFinish) : undefined;
  if (!cut || cut.awayM > SNAP_WITHIN_M / 4) return { outline: [], lengthM: null };
  const start = roundedPlace(startFinish);
  return { lengthM, outline: [start, ...outline.slice(cut.index + 1), ...outline.slice(1, cut.index + 1), start] };
}

/** What stops the draft from being saved, if anything. */
export function faultInDraft({ startFinish, finish }: TrackDraft, kind: TrackKind): string | undefined {
  if (!startFinish) return `Place the ${lineName('startFinish', kind).toLowerCase()} first.`;
  if (kind === 'course' && !finish) return 'Now place the finish.';
  if (finish && stepM(startFinish, finish) < 1) return 'Move the finish off the start.';
}

/** Editing a library track makes a copy, which no update will touch. */
export function ownTrackOf(draft: TrackDraft, before = draft): Track {
  const id = isOwnTrack(draft) ? draft.id : OWN_ID_PREFIX + newId();
  const { primary: _primary, unconfirmed: _unconfirmed, ...track } = trackSchema.parse({ ...draft, id });
  return { ...track, ...shapeFor(track, before) };
}
