import { channelThatMeans, type Meaning } from '@rtd/core/channels/meanings';
import { chunk } from 'es-toolkit';
import { useLive } from '../../state/live';
import { Row } from '../../ui/stacks';
import { Touch } from '../../ui/Touch';
import type { CarPanelProps } from './context';
import { TraceTile } from './TraceTile';
import { useHistory } from './useHistory';
import { stateOf } from './wallState';

/** The first four that the car has. */
const WATCHED: Meaning[] = [
  'coolant',
  'oilTemp',
  'oilPressure',
  'battery',
  'fuelPressure',
  'fuelLevel',
  'speed',
  'rpm',
  'lateralG',
  'longitudinalG',
];

export function Vitals({ car, onPress }: CarPanelProps & { onPress(): void }) {
  const { channels } = useLive(stateOf(car));
  useHistory(car);
  const vitals = WATCHED.flatMap((meaning) => channelThatMeans(channels, meaning) ?? []).slice(0, 4);
  return chunk(vitals, 2).map((pair) => (
    <Row key={pair[0].name}>
      {pair.map((channel) => (
        <Touch key={channel.name} onPress={onPress} style={{ flex: 1 }}>
          <TraceTile car={car} channel={channel} minutes={10} style={{ height: 70 }} />
        </Touch>
      ))}
    </Row>
  ));
}
