import { FuelTile } from '../../../race/board/FuelTile';
import { NextStopTile } from '../../../race/board/NextStopTile';
import { StintTile } from '../../../race/board/StintTile';
import { useLive } from '../../../state/live';
import { Panel } from '../../../ui/Panel';
import { Row } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { RacePart, Stints } from '../Race';
import { ofCar } from '../wallState';
import { GROWS, type WallPanel } from './kind';

const HALF = { flex: 1 };

export const stintAndFuel: WallPanel = {
  title: 'Stint and fuel',
  detail: 'The driver’s time in the car, and the laps left in the tank',
  span: { columns: 9, rows: 4 },
  least: { width: 300, height: 128 },
  View: ({ subject: { car } }) => (
    <Row align="stretch" style={GROWS}>
      <RacePart as={StintTile} car={car} style={HALF} />
      <RacePart as={FuelTile} car={car} style={HALF} />
    </Row>
  ),
};

export const nextStop: WallPanel = {
  title: 'Next stop',
  detail: 'When it is due, and its clock once the car is in',
  span: { columns: 7, rows: 4 },
  least: { width: 280, height: 128 },
  View: ({ subject: { car } }) => <RacePart as={NextStopTile} car={car} style={GROWS} />,
};

export const stints: WallPanel = {
  title: 'Stints',
  detail: 'The stints and stops along the race, made and planned',
  span: { columns: 24, rows: 4 },
  least: { width: 300, height: 128 },
  View: function StintsPanel({ subject: { car } }) {
    return useLive(ofCar(car, ({ state }) => state.status?.stints.length)) ? (
      <Stints car={car} style={GROWS} />
    ) : (
      <Panel title="Stints and stops" style={GROWS}>
        <Text tone="muted">The first stint begins when the car goes out.</Text>
      </Panel>
    );
  },
};
