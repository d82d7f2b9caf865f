import { sortBy } from 'es-toolkit';
import type { Channel } from '../channels/channel.ts';
import { CORNERS, MOST_ZONES, type Corner, type Gauge } from './screens.ts';

const SUBJECTS = {
  tyres: 't[iy]re(?:te?mp|temperature|t)?',
  tyreAir: 'tpms(?:te?mp|t)|t[iy]reitmp',
  brakes: '(?:brake|brk|rotor|disc)(?:te?mp|temperature|t)',
  pressures: 't[iy]re(?:p|psi|prs|press?|pressure)|tpms(?:p|prs|press?|pressure)?|tpress?',
};

const NAMED_ZONES = ['i|in|inner|inside', 'm|mid|middle|c|centre|center', 'o|out|outer|outside'];

/** Both `TireTmpFL1` and `TireTmp_LF1`, and also `FL Tyre Temp Inner`. From the inner edge, or zone 1, outwards. */
function namesAt(channels: readonly Pick<Channel, 'name'>[], subject: string, corner: Corner): string[] {
  const place = `(?:${corner}|${corner[1]}${corner[0]})`;
  const zone = `(?:(\\d+)|${NAMED_ZONES.map((names) => `(${names})`).join('|')})?`;
  const pattern = new RegExp(`^(?:(?:${subject})${place}|${place}(?:${subject}))${zone}$`, 'i');
  const found = channels.flatMap(({ name }) => {
    const match = pattern.exec(name.replace(/[^a-z0-9]/gi, ''));
    return match ? { name, order: Number(match[1] ?? match.slice(2).findIndex(Boolean)) } : [];
  });
  return sortBy(found, ['order']).map(({ name }) => name);
}

export function findCorners(channels: readonly Pick<Channel, 'name'>[], of: 'tyres' | 'brakes'): Gauge['corners'] {
  const corners: Gauge['corners'] = {};
  for (const corner of CORNERS) {
    const find = (subject: keyof typeof SUBJECTS) => namesAt(channels, SUBJECTS[subject], corner);
    const surface = find(of);
    const zones = (surface.length === 0 && of === 'tyres' ? find('tyreAir') : surface).slice(0, MOST_ZONES);
    const pressure = (of === 'tyres' && find('pressures')[0]) || null;
    if (zones.length || pressure) corners[corner] = { zones, pressure };
  }
  return corners;
}

export const cornerNamedBy = (name: string) =>
  CORNERS.find((corner) => namesAt([{ name }], Object.values(SUBJECTS).join('|'), corner).length > 0);

export const zonesOf = (corners: Gauge['corners']) => CORNERS.flatMap((corner) => corners[corner]?.zones ?? []);
export const pressuresOf = (corners: Gauge['corners']) => CORNERS.flatMap((corner) => corners[corner]?.pressure ?? []);

/** From left to right, as seen from above the car. */
export function zonesAcross({ corners, isFlipped }: Pick<Gauge, 'corners' | 'isFlipped'>, corner: Corner): string[] {
  const zones = [...(corners[corner]?.zones ?? [])];
  return corner.endsWith('L') === isFlipped ? zones : zones.reverse();
}
