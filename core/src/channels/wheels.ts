import { sortBy } from 'es-toolkit';
import type { Channel } from './channel.ts';

export const CORNERS = ['FL', 'FR', 'RL', 'RR'] as const;
export type Corner = (typeof CORNERS)[number];

export const CORNER_NAMES = { FL: 'Front left', FR: 'Front right', RL: 'Rear left', RR: 'Rear right' };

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

export const sensorsAt =
  (channels: readonly Pick<Channel, 'name'>[], corner: Corner) => (subject: keyof typeof SUBJECTS) =>
    namesAt(channels, SUBJECTS[subject], corner);

export const cornerNamedBy = (name: string) =>
  CORNERS.find((corner) => namesAt([{ name }], Object.values(SUBJECTS).join('|'), corner).length > 0);
