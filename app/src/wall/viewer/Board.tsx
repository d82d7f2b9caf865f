import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { ScrollView, StyleSheet } from 'react-native';
import { FuelTile } from '../../race/board/FuelTile';
import { NextStopTile } from '../../race/board/NextStopTile';
import { RaceClocks } from '../../race/board/RaceClocks';
import { StintTile } from '../../race/board/StintTile';
import { Row, Stack } from '../../ui/stacks';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import type { Team } from './context';
import { LapsPanel } from './LapsPanel';
import { LapUnderWay } from './LapUnderWay';
import { MapPanel } from './MapPanel';
import { MessagesPanel } from './MessagesPanel';
import { RacePart, Stints } from './Race';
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
  const stop = <RacePart as={NextStopTile} car={car} />;
  const stintAndFuel = (
    <Row align="stretch">
      <RacePart as={StintTile} car={car} style={styles.half} />
      <RacePart as={FuelTile} car={car} style={styles.half} />
    </Row>
  );
  const map = <MapPanel car={car} cars={team.cars} style={styles.map} />;
  const vitals = <Vitals car={car} onPress={onTraces} />;
  const laps = <LapsPanel car={car} onLap={onLap} style={styles.laps} />;
  const messages = <MessagesPanel car={car} canSend={team.role === 'crew'} fills={size !== 'compact'} />;

  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.board}>
      {size === 'compact' && <RacePart as={RaceClocks} car={car} style={styles.clocks} />}
      {size === 'wide' && (
        <Row align="stretch" style={styles.grows}>
          <Stack style={{ flex: 10 }}>
            {lap}
            {map}
            {vitals}
          </Stack>
          <Stack style={{ flex: 12 }}>
            {stintAndFuel}
            {laps}
          </Stack>
          <Stack style={{ flex: 8, minWidth: 300 }}>
            {stop}
            {messages}
          </Stack>
        </Row>
      )}
      {size === 'medium' && (
        <Row align="stretch" style={styles.grows}>
          <Stack fill>
            {lap}
            {stintAndFuel}
            {vitals}
            {map}
          </Stack>
          <Stack fill>
            {stop}
            {messages}
          </Stack>
        </Row>
      )}
      {size === 'compact' && (
        <>
          {lap}
          {stintAndFuel}
          {stop}
          {vitals}
          {messages}
          {map}
        </>
      )}
      {size !== 'wide' && laps}
      <Stints car={car} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  board: { flexGrow: 1, gap: space.s, paddingHorizontal: space.m, paddingBottom: space.m },
  half: { flex: 1 },
  clocks: { justifyContent: 'center' },
  grows: { flexGrow: 1 },
  map: { flexGrow: 1, height: 240 },
  laps: { flexGrow: 1, height: 380 },
});
