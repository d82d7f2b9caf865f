import { FLAG_NAMES } from '@rtd/core/race/flags';
import { upperFirst } from 'es-toolkit';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ageText } from '../../../official/wording';
import { useLive } from '../../../state/live';
import { Chip } from '../../../ui/Chip';
import { Loading } from '../../../ui/EmptyState';
import { FLAG_TONES } from '../../../ui/flagTones';
import { ListRow } from '../../../ui/ListRow';
import { useWall, type CarPanelProps } from '../context';
import { useFlag, useSilenceS } from './useOfficial';

/** Any flag but the green, so that it is seen whichever panels are on show. */
export function FlagChip({ car, otherwise }: CarPanelProps & { otherwise: ReactNode }) {
  const { flag = 'green' } = useFlag(car) ?? {};
  return flag === 'green' ? (
    otherwise
  ) : (
    <View role="img" aria-label={FLAG_NAMES[flag]}>
      <Chip solid tone={FLAG_TONES[flag]} label={upperFirst(flag)} />
    </View>
  );
}

export function AgeChip() {
  const silenceS = useSilenceS();
  return silenceS === null ? null : <Chip tone="warn" label={ageText(silenceS)} />;
}

export function NoFeed() {
  const { official } = useWall();
  if (useLive(official.isBehind)) return <Loading label="Fetching official timing" />;
  return (
    <ListRow
      icon={RadioTower}
      tone="muted"
      title="No official timing"
      detail="Start a relay on the track’s network, with a crew link: Settings, Timing relay on a phone, or the relay command on a laptop."
    />
  );
}
