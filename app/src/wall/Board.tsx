import type { WatchedCar } from '@rtd/core/live/viewer/watchedCar';
import { ScrollView, StyleSheet } from 'react-native';
import { Row, Stack } from '../ui/layout';
import { space } from '../ui/tokens';
import { useWindowClass } from '../ui/useWindowClass';
import type { Team } from './context';
import { LapsPanel } from './LapsPanel';
import { LapUnderWay } from './LapUnderWay';
import { MapPanel } from './MapPanel';
import { MessagesPanel } from './MessagesPanel';
import { Vitals } from './Vitals';

interface BoardProps {
  team: Team;
  car: WatchedCar;
  onLap(lap: number): void;
  onTraces(): void;
}

/** The live page: everything at once on a laptop, two columns on a tablet, one on a phone. */
export function Board({ team, car, onLap, onTraces }: BoardProps) {
  const { size } = useWindowClass();
  const lap = <LapUnderWay car={car} />;
  const map = <MapPanel car={car} cars={team.cars} style={styles.map} />;
  const vitals = <Vitals car={car} onPress={onTraces} />;
  const laps = <LapsPanel car={car} onLap={onLap} style={styles.laps} />;
  const messages = <MessagesPanel car={car} canSend={team.role === 'crew'} fills={size !== 'compact'} />;

  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.board}>
      {size === 'wide' && (
        <Row align="stretch" style={styles.grows}>
          <Stack style={{ flex: 10 }}>
            {lap}
            {map}
            {vitals}
          </Stack>
          <Stack style={{ flex: 12 }}>{laps}</Stack>
          <Stack style={{ flex: 8 }}>{messages}</Stack>
        </Row>
      )}
      {size === 'medium' && (
        <>
          <Row align="stretch">
            <Stack fill>
              {lap}
              {map}
              {vitals}
            </Stack>
            <Stack fill>{messages}</Stack>
          </Row>
          {laps}
        </>
      )}
      {size === 'compact' && (
        <>
          {lap}
          {vitals}
          {map}
          {messages}
          {laps}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: space.s, paddingHorizontal: space.m, paddingBottom: space.m },
  grows: { flexGrow: 1 },
  map: { flexGrow: 1, height: 260 },
  laps: { flexGrow: 1, height: 380 },
});
