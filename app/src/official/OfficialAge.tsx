import { OFFICIAL_CHANNELS } from '@rtd/core/race/officialChannels';
import { compact } from 'es-toolkit';
import { Caption } from '../instruments/Tile';
import { useLive } from '../state/live';
import { ageText } from './wording';

/** Word comes every second, so less is no news. */
const SHOWN_FROM_S = 3;
const { age, classPosition, position } = OFFICIAL_CHANNELS;

export const isOfficial = (name: string) => Object.values(OFFICIAL_CHANNELS).some((channel) => channel.name === name);

/** On a gauge: how old its figure is and, for a gap, to which car. */
export function OfficialAge({ name }: { name: string }) {
  const side = (['ahead', 'behind'] as const).find((each) => OFFICIAL_CHANNELS[each].name === name);
  const text = useLive(({ latest, official }) => {
    const ageS = latest[(side ? OFFICIAL_CHANNELS[`${side}Age`] : age).name];
    if (ageS === undefined || latest[name] === undefined) return '';
    if (side) return compact([official[side] && `#${official[side].slice(0, 4)}`, ageText(ageS)]).join(' · ');
    return [classPosition.name, position.name].includes(name) && ageS >= SHOWN_FROM_S ? ageText(ageS) : '';
  });
  return text ? <Caption size={13}>{text}</Caption> : null;
}
