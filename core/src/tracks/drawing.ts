import { compact, maxBy, sortBy } from 'es-toolkit';
import { lineIn, type LineKey, type TrackDraft } from './draft.ts';
import { moved, planeAt, type LatLon, type Point } from './geo.ts';
import { routeOf } from './route.ts';
import type { Line } from './track.ts';

export interface TrackMark {
  lineKey: LineKey;
  line: Line;
}

/** Every line of a track, the start last. One without a heading is laid square to the outline. */
export function marksOf(track: TrackDraft): TrackMark[] {
  const route = track.outline.length > 1 ? routeOf(track.outline) : undefined;
  const keys: LineKey[] = ['pitEntry', 'pitExit', ...track.sectors.keys(), 'finish', 'startFinish'];
  return keys.flatMap((lineKey) => {
    const line = lineIn(track, lineKey);
    const headingDeg = line && (line.headingDeg ?? route?.lineAt(route.nearest(line).alongM).headingDeg);
    return line ? [{ lineKey, line: { ...line, headingDeg } }] : [];
  });
}

/** Everything that a map of the track must show. */
export const placesOn = (track: TrackDraft, lines: readonly { places: readonly LatLon[] }[] = []): LatLon[] => [
  ...marksOf(track).map(({ line }) => line),
  ...track.outline,
  ...lines.flatMap(({ places }) => places),
];

/** The outline cut at its splits. */
export function sectorShapesOf({ outline, sectors }: TrackDraft): LatLon[][] {
  if (outline.length < 2) return [];
  const route = routeOf(outline);
  const cuts = sortBy(sectors.map(route.nearest), ['alongM']).map((at) => ({ ...at, place: route.placeAt(at.alongM) }));
  return [undefined, ...cuts].map((from, sector) => {
    const to = cuts.at(sector);
    return compact([from?.place, ...outline.slice(from ? from.index + 1 : 0, to && to.index + 1), to?.place]);
  });
}

/** This far to the side of one of these places on the outline: wherever there is most room. */
export function besideOutline(outline: readonly LatLon[], places: readonly LatLon[], metres: number): LatLon {
  if (outline.length < 2) return moved(places[0], 0, metres);
  const route = routeOf(outline);
  const sides = places.flatMap((place) => {
    const { headingDeg } = route.lineAt(route.nearest(place).alongM);
    return [-90, 90].map((turnDeg) => moved(place, headingDeg + turnDeg, metres));
  });
  return maxBy(sides, (side) => Math.min(route.nearest(side).awayM, 0.9 * metres))!;
}

const MARGIN_M = 20;

/** The south-west and north-east corners of a box around at least one place. */
export function boundsOf(places: readonly LatLon[]): [LatLon, LatLon] {
  const plane = planeAt(places[0]);
  const points = places.map(plane.toPoint);
  const corner = (pick: typeof Math.min) =>
    plane.toLatLon(points.reduce((found, { x, y }) => ({ x: pick(found.x, x), y: pick(found.y, y) })));
  return [moved(corner(Math.min), 225, MARGIN_M), moved(corner(Math.max), 45, MARGIN_M)];
}

/** Screen points count from the top left. */
export interface Projection {
  width: number;
  height: number;
  perM: number;
  toScreen(place: LatLon): Point;
}

/** Fits places into a box with north up, keeping their proportions. */
export function fitToBox(
  places: readonly LatLon[],
  { width, height }: { width: number; height: number },
  margin: number,
) {
  const [southWest, northEast] = boundsOf(places);
  const plane = planeAt(southWest);
  const span = plane.toPoint(northEast);
  const perM = Math.max(1e-6, Math.min((width - 2 * margin) / span.x, (height - 2 * margin) / span.y));
  const [left, bottom] = [(width - span.x * perM) / 2, (height + span.y * perM) / 2];
  return {
    width,
    height,
    perM,
    toScreen(place: LatLon): Point {
      const { x, y } = plane.toPoint(place);
      return { x: left + x * perM, y: bottom - y * perM };
    },
    toPlace: ({ x, y }: Point) => plane.toLatLon({ x: (x - left) / perM, y: (bottom - y) / perM }),
  };
}

const CORNER_M = 20;
const FINEST_PX = 3;

/** Leaves out points that are too close to tell apart. Out of sight, that is half as far as the box is. */
function thinned(points: readonly Point[], { width, height }: Projection): Point[] {
  let kept = points[0];
  return points.filter((point, index) => {
    const { x, y } = point;
    const outside = Math.max(-x, x - width, -y, y - height);
    const isNear = (x - kept.x) ** 2 + (y - kept.y) ** 2 < Math.max(FINEST_PX, outside / 2) ** 2;
    if (isNear && index > 0 && index < points.length - 1) return false;
    kept = point;
    return true;
  });
}

/** With its corners rounded, since an outline is simplified to few points. */
export function svgPathOf(places: readonly LatLon[], projection: Projection): string {
  const { toScreen, perM } = projection;
  const points = thinned(places.map(toScreen), projection);
  const spelled = ({ x, y }: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  function towards(from: Point, to: Point) {
    const share = Math.min(0.5, (CORNER_M * perM) / Math.hypot(to.x - from.x, to.y - from.y));
    return spelled({ x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) });
  }
  const steps = points.map((point, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    if (!before || !after) return (before ? 'L' : 'M') + spelled(point);
    return `L${towards(point, before)}Q${spelled(point)} ${towards(point, after)}`;
  });
  return steps.join('');
}
