import { formatTimeOf, lapWord, scoredMs, type Lap } from '@rtd/core/timing/laps/lap';
import { xor } from 'es-toolkit';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Segmented } from '../../ui/Segmented';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { lapNotes } from './lapNotes';

export const NO_LAP_CHOSEN = 'Choose at least one lap.';

export const bestLapNumbers = (laps: readonly Lap[]) => laps.filter(({ isBest }) => isBest).map(({ number }) => number);

const EXTENTS = [
  { value: false, label: 'Whole session' },
  { value: true, label: 'Chosen laps' },
];

export function ExtentChoice({
  chosen,
  ...choice
}: {
  chosen: readonly number[];
  value: boolean;
  onChange(isByLap: boolean): void;
}) {
  return (
    <Segmented
      label="Include"
      options={EXTENTS}
      error={choice.value && chosen.length === 0 ? NO_LAP_CHOSEN : undefined}
      {...choice}
    />
  );
}

interface LapChoicesProps {
  laps: readonly Lap[];
  /** Their numbers. */
  chosen: readonly number[];
  onChange(chosen: number[]): void;
  /** Scrolls with the laps, above them. */
  children: ReactElement;
}

export function LapChoices({ laps, chosen, onChange, children }: LapChoicesProps) {
  return (
    <FlatList
      ListHeaderComponent={children}
      data={laps}
      extraData={chosen}
      keyExtractor={({ number }) => `${number}`}
      renderItem={({ item }) => (
        <LapChoice
          lap={item}
          isChosen={chosen.includes(item.number)}
          onPress={() => onChange(xor(chosen, [item.number]))}
        />
      )}
    />
  );
}

function LapChoice({ lap, isChosen, onPress }: { lap: Lap; isChosen: boolean; onPress(): void }) {
  return (
    <Touch role="checkbox" aria-checked={isChosen} onPress={onPress}>
      <Row gap="m" style={{ minHeight: touch.finger }}>
        <Icon glyph={isChosen ? SquareCheck : Square} tone={isChosen ? 'accent' : 'outline'} size={22} />
        <Text kind="strong">
          {lapWord(lap)} {lap.number}
        </Text>
        <Text kind="small" numberOfLines={1} fill>
          {[lap.isBest && 'Best', lapNotes(lap)].filter(Boolean).join(' · ')}
        </Text>
        <Text kind="heading" tone={lap.isBest ? 'best' : 'text'}>
          {lap.didNotFinish ? 'DNF' : formatTimeOf(lap, scoredMs(lap))}
        </Text>
      </Row>
    </Touch>
  );
}
