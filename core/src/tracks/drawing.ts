import { compact, maxBy, sortBy } from 'es-toolkit';
import { moved, planeAt, type LatLon, type Point } from './geo.ts';
import { routeOf } from './route.ts';
import type { Line, Track } from './track.ts';

export interface TrackMark {
  kind: 'start' | 'finish' | 'split' | 'pit';
  name: string;
  line: Line;
}

/** Every line of a track. One without a heading is laid square to the outline. */
export function marksOf(track: Track): TrackMark[] {
  const route = track.outline.length > 1 ? routeOf(track.outline) : undefined;
  const mark = (kind: TrackMark['kind'], name: string, line?: Line) =>
    line && {
      kind,
      name,
      line: { ...line, headingDeg: line.headingDeg ?? route?.lineAt(route.nearest(line).alongM).headingDeg },
    };
  return compact([
    mark('pit', 'Pit in', track.pitEntry),
    mark('pit', 'Pit out', track.pitExit),
    ...track.sectors.map((line, index) => mark('split', `Split ${index + 1}`, line)),
    mark('finish', 'Finish', track.finish),
    mark('start', track.finish ? 'Start' : 'Start/finish', track.startFinish),
  ]);
}

/** The outline cut at its splits. */
export function sectorShapesOf({ outline, sectors }: Track): LatLon[][] {
  if (outline.length < 2) return [];
  const route = routeOf(outline);
  const cuts = sortBy(sectors.map(route.nearest), ['alongM']).map((at) => ({ ...at, place: route.placeAt(at.alongM) }));
  return [undefined, ...cuts].map((from, sector) => {
    const to = cuts.at(sector);
    return compact([from?.place, ...outline.slice(from ? from.index + 1 : 0, to && to.index + 1), to?.place]);
  });
}

/** This far to the side of a place on the outline: whichever side has more room. */
export function besideOutline(outline: readonly LatLon[], place: LatLon, metres: number): LatLon {
  if (outline.length < 2) return moved(place, 0, metres);
  const route = routeOf(outline);
  const { headingDeg } = route.lineAt(route.nearest(place).alongM);
  const sides = [-90, 90].map((turnDeg) => moved(place, headingDeg + turnDeg, metres));
  return maxBy(sides, (side) => route.nearest(side).awayM)!;
}

const SMALLEST_VIEW_M = 120;

/** Fits places into a box with north up, keeping their proportions. Screen points count from the top left. */
export function fitToBox(
  places: readonly LatLon[],
  { width, height }: { width: number; height: number },
  margin: number,
) {
  const plane = planeAt(places[0]);
  const points = places.map(plane.toPoint);
  const [across, up] = (['x', 'y'] as const).map((axis) => {
    const least = points.reduce((found, point) => Math.min(found, point[axis]), Infinity);
    const most = points.reduce((found, point) => Math.max(found, point[axis]), -Infinity);
    return { middle: (least + most) / 2, spanM: Math.max(most - least, SMALLEST_VIEW_M) };
  });
  const perM = Math.max(1e-6, Math.min((width - 2 * margin) / across.spanM, (height - 2 * margin) / up.spanM));
  return {
    perM,
    toScreen(place: LatLon): Point {
      const { x, y } = plane.toPoint(place);
      return { x: width / 2 + (x - across.middle) * perM, y: height / 2 - (y - up.middle) * perM };
    },
    toPlace: ({ x, y }: Point) =>
      plane.toLatLon({ x: across.middle + (x - width / 2) / perM, y: up.middle - (y - height / 2) / perM }),
  };
}

export type Projection = ReturnType<typeof fitToBox>;

export function svgPathOf(places: readonly LatLon[], { toScreen }: Projection): string {
  return places
    .map(toScreen)
    .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
