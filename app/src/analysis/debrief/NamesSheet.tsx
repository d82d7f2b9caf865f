import type { DrivenLap } from '@rtd/core/analysis/alignment';
import { cornerMapsPreference, withCornerMap, type Corner, type CornerMap } from '@rtd/core/analysis/debrief/corners';
import { countedOn, namingOf, numberFaults, tidyNumber } from '@rtd/core/analysis/debrief/names';
import { isEqual, omit } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { usePreference } from '../../state/preferences';
import { TrackOutline } from '../../tracks/outline/TrackOutline';
import { DraftSheet } from '../../ui/DraftSheet';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';
import { useWindowClass } from '../../ui/useWindowClass';
import { trackAlong } from '../map/trackAlong';

const LONGEST = { name: 24, number: 9 };

interface NamesSheetProps {
  corners: Corner[];
  cornerMap: CornerMap;
  /** Its path is the map. */
  driven: DrivenLap;
  onClose(): void;
}

/** Numbers and names every corner of a layout in one pass. */
export function NamesSheet({ corners, cornerMap, driven, onClose }: NamesSheetProps) {
  const [cornerMaps, setCornerMaps] = usePreference(cornerMapsPreference);
  const { size, isShort } = useWindowClass();
  const [typed, setTyped] = useState(corners.map(({ bend: { name, number = '' } }) => ({ name, number })));
  const [countsOn, setCountsOn] = useState(false);
  const [focused, setFocused] = useState<number>();
  const track = useMemo(() => trackAlong(driven.fixes, driven.lap), [driven]);

  const given = corners.map(({ circuitName }, at) => tidyNumber(typed[at].number) || circuitName.number);
  const numbers = countsOn ? countedOn(given) : given;
  const faults = numberFaults(numbers);
  const named = corners.map(({ bend, circuitName }, at) => ({
    ...omit(bend, ['number']),
    name: typed[at].name.trim(),
    ...(numbers[at] !== circuitName.number && { number: numbers[at] }),
  }));
  const bends = cornerMap.bends.map((bend) => named[corners.findIndex((corner) => isEqual(corner.bend, bend))]);
  const type = (at: number, change: Partial<(typeof typed)[number]>) =>
    setTyped(typed.map((each, index) => (index === at ? { ...each, ...change } : each)));

  const labels = corners.map(({ bend, circuitName, letter }, at) => ({
    place: bend,
    text: namingOf(named[at], circuitName, letter).mark,
    strong: at === focused,
  }));
  const map = (
    <View style={{ height: 220 }}>
      <TrackOutline track={track} labels={labels} />
    </View>
  );
  const hasRoom = size !== 'compact' && !isShort;
  return (
    <DraftSheet
      title="Name the corners"
      pinned={hasRoom && map}
      isChanged={!isEqual(bends, cornerMap.bends)}
      canSave={!faults.some((fault, at) => fault && named[at].number)}
      onSave={() => setCornerMaps(withCornerMap(cornerMaps, { ...cornerMap, bends }))}
      onClose={onClose}
    >
      {!hasRoom && map}
      <Toggle
        label="Number them in order"
        help="Then type a number only where the circuit’s differs, and the rest count on from it."
        value={countsOn}
        onChange={setCountsOn}
      />
      {corners.map(({ letter, circuitName }, at) => (
        <Stack key={letter} gap="xs">
          <Row>
            <View style={{ width: 88 }}>
              <TextField
                label={`Number of turn ${letter}`}
                hideLabel
                autoCapitalize="characters"
                placeholder={numbers[at] || letter}
                maxLength={LONGEST.number}
                value={typed[at].number}
                onFocus={() => setFocused(at)}
                onChange={(number) => type(at, { number })}
              />
            </View>
            <TextField
              label={`Name of turn ${letter}`}
              hideLabel
              fill
              placeholder={circuitName.name || 'Name'}
              maxLength={LONGEST.name}
              value={typed[at].name}
              onFocus={() => setFocused(at)}
              onChange={(name) => type(at, { name })}
            />
          </Row>
          {faults[at] && named[at].number ? (
            <Text kind="small" tone="bad" role="alert">
              {faults[at]}
            </Text>
          ) : null}
        </Stack>
      ))}
      <Text kind="small">These hold for every session on this layout.</Text>
    </DraftSheet>
  );
}
