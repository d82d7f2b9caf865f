import { describeAlarm } from '@rtd/core/alarms/wording';
import { formatTimeOf } from '@rtd/core/timing/laps/lap';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { compact } from 'es-toolkit';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLive } from '../../state/live';
import { useUnits } from '../../state/preferences';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChoiceSheet } from '../../ui/Select';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { CarPlate } from '../team/CarPlate';
import { WhereChip } from './CarBadges';
import { stateOf } from './wallState';

interface CarStripProps {
  cars: readonly WatchedCar[];
  chosen: WatchedCar;
  beside?: WatchedCar;
  onChoose(carId: string): void;
  /** Absent where the window has no room for two. */
  onBeside?(carId: string | undefined): void;
}

/** Every car of the team at a glance, so that trouble in one shows while another is being watched. */
export function CarStrip({ cars, chosen, beside, onChoose, onBeside }: CarStripProps) {
  const [isChoosing, setChoosing] = useState(false);
  const others = cars.filter((car) => car !== chosen);
  function togglePair() {
    if (beside || others.length === 1) onBeside?.(beside ? undefined : others[0].id);
    else setChoosing(true);
  }
  return (
    <Row align="flex-start" gap={0}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Car"
        style={styles.strip}
        contentContainerStyle={styles.cars}
      >
        {cars.map((car) => (
          <CarSummary key={car.id} car={car} isChosen={car === chosen} onPress={() => onChoose(car.id)} />
        ))}
      </ScrollView>
      {onBeside && (
        <Button
          label={beside ? 'One car' : 'Side by side'}
          icon={beside ? Square : Columns2}
          onPress={togglePair}
          style={styles.pair}
        />
      )}
      {isChoosing && onBeside && (
        <ChoiceSheet
          label={`Beside car ${chosen.number}`}
          options={others.map(({ id, number }) => ({ value: id, label: `Car ${number}` }))}
          value=""
          onChange={onBeside}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}

function CarSummary({ car, isChosen, onPress }: { car: WatchedCar; isChosen: boolean; onPress(): void }) {
  const theme = useTheme();
  const units = useUnits();
  const { status, record } = useLive(stateOf(car));
  const [last, alarm] = [record.laps.at(-1), status?.alarms[0]];
  const look = { backgroundColor: theme.surface, borderColor: isChosen ? theme.accent : theme.surface };
  return (
    <Touch role="radio" aria-checked={isChosen} onPress={onPress} style={[styles.car, look]}>
      <CarPlate number={car.number} isLit={isChosen} />
      <Stack gap={0}>
        <Text kind="strong">
          {compact([
            status?.driver,
            last ? `Lap ${last.number} · ${formatTimeOf(last, last.timeMs, 2)}` : 'No laps yet',
          ]).join(' · ')}
        </Text>
        <Row gap="xs">
          <WhereChip car={car} />
          {alarm && (
            <Chip solid tone={alarm.level === 'alarm' ? 'bad' : 'warn'} label={describeAlarm(alarm, units).title} />
          )}
        </Row>
      </Stack>
    </Touch>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1 },
  pair: { marginTop: space.s, marginRight: space.m },
  cars: { gap: space.s, paddingHorizontal: space.m, paddingBottom: space.s },
  car: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
    paddingRight: space.l,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
