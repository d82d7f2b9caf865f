import type { Channel } from '../channels/channel.ts';
import { CORNERS, sensorsAt, type Corner } from '../channels/wheels.ts';
import { MOST_ZONES, type Gauge } from './screens.ts';

export function findCorners(channels: readonly Pick<Channel, 'name'>[], of: 'tyres' | 'brakes'): Gauge['corners'] {
  const corners: Gauge['corners'] = {};
  for (const corner of CORNERS) {
    const find = sensorsAt(channels, corner);
    const surface = find(of);
    const zones = (surface.length === 0 && of === 'tyres' ? find('tyreAir') : surface).slice(0, MOST_ZONES);
    const pressure = (of === 'tyres' && find('pressures')[0]) || null;
    if (zones.length || pressure) corners[corner] = { zones, pressure };
  }
  return corners;
}

export const zonesOf = (corners: Gauge['corners']) => CORNERS.flatMap((corner) => corners[corner]?.zones ?? []);
export const pressuresOf = (corners: Gauge['corners']) => CORNERS.flatMap((corner) => corners[corner]?.pressure ?? []);

/** From left to right, as seen from above the car. */
export function zonesAcross({ corners, isFlipped }: Pick<Gauge, 'corners' | 'isFlipped'>, corner: Corner): string[] {
  const zones = [...(corners[corner]?.zones ?? [])];
  return corner.endsWith('L') === isFlipped ? zones : zones.reverse();
}
