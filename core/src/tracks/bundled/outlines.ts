import { chunk } from 'es-toolkit';
import outlines from '../../../data/outlines.json' with { type: 'json' };
import type { LatLon } from '../geo.ts';

const stepsById = new Map<string, string>(Object.entries(outlines));

export function outlineOf(trackId: string): LatLon[] {
  let [lat, lon] = [0, 0];
  const steps = stepsById.get(trackId)?.split(' ').map(Number) ?? [];
  return chunk(steps, 2).map(([north, east]) => ({ lat: (lat += north) / 1e6, lon: (lon += east) / 1e6 }));
}
