import { round } from 'es-toolkit';

/** WGS 84 degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** Metres east and north of a plane's origin. */
export interface Point {
  x: number;
  y: number;
}

/**
 * Millions are made and dropped, but some are kept. V8 may see only those of a literal survive, and then put all the
 * rest with long-lived objects, where they pile up. It draws no such conclusion about a class.
 */
class PlanePoint implements Point {
  x: number;
  y: number;

  constructor(x: number, y: number) {
    this.x = x;
    this.y = y;
  }
}

export const RAD_PER_DEG = Math.PI / 180;
export const M_PER_DEG = 6_371_000 * RAD_PER_DEG;

/** Into −180 to 180. */
export const wrapDeg = (degrees: number) => degrees - 360 * Math.round(degrees / 360);

/** The ground around one place, taken as flat: true to a few centimetres in a hundred metres, across a circuit. */
export function planeAt(origin: LatLon) {
  const mPerDegLon = M_PER_DEG * Math.cos(origin.lat * RAD_PER_DEG);
  return {
    toPoint: ({ lat, lon }: LatLon): Point =>
      new PlanePoint(wrapDeg(lon - origin.lon) * mPerDegLon, (lat - origin.lat) * M_PER_DEG),
    toLatLon: ({ x, y }: Point): LatLon => ({
      lat: origin.lat + y / M_PER_DEG,
      lon: wrapDeg(origin.lon + x / mPerDegLon),
    }),
  };
}

export type Plane = ReturnType<typeof planeAt>;

/** Along the great circle, so right at any range. */
export function distanceM(from: LatLon, to: LatLon): number {
  const north = Math.sin(((to.lat - from.lat) * RAD_PER_DEG) / 2);
  const east = Math.sin(((to.lon - from.lon) * RAD_PER_DEG) / 2);
  const squared = north * north + east * east * Math.cos(from.lat * RAD_PER_DEG) * Math.cos(to.lat * RAD_PER_DEG);
  return (2 * Math.asin(Math.min(1, Math.sqrt(squared))) * M_PER_DEG) / RAD_PER_DEG;
}

/** The same between places a few kilometres apart at most, for a fraction of the work. */
export function stepM(from: LatLon, to: LatLon): number {
  const north = to.lat - from.lat;
  const east = wrapDeg(to.lon - from.lon) * Math.cos(from.lat * RAD_PER_DEG);
  return Math.sqrt(north * north + east * east) * M_PER_DEG;
}

/** Clockwise from north, 0 to 360, between places on one circuit. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const { x, y } = planeAt(from).toPoint(to);
  return (Math.atan2(x, y) / RAD_PER_DEG + 360) % 360;
}

export const isSameWay = (oneDeg: number, otherDeg: number) => Math.abs(wrapDeg(oneDeg - otherDeg)) < 90;

export function moved(from: LatLon, headingDeg: number, metres: number): LatLon {
  const heading = headingDeg * RAD_PER_DEG;
  return planeAt(from).toLatLon({ x: metres * Math.sin(heading), y: metres * Math.cos(heading) });
}

/** To a tenth of a metre. */
export const roundedPlace = ({ lat, lon }: LatLon): LatLon => ({ lat: round(lat, 6), lon: round(lon, 6) });

/** A receiver with no fix says 0,0. */
export const isPlace = (lat: number, lon: number) =>
  Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
