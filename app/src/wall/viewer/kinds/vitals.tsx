import { channelThatMeans, type Meaning } from '@rtd/core/channels/meanings';
import { chunk } from 'es-toolkit';
import { useLive } from '../../../state/live';
import { Row, Stack } from '../../../ui/stacks';
import { Touch } from '../../../ui/Touch';
import { TraceTile } from '../TraceTile';
import { useHistory } from '../useHistory';
import { stateOf } from '../wallState';
import type { OnShow, WallPanel } from './kind';

export const vitals: WallPanel = {
  title: 'Vitals',
  detail: 'Temperatures and pressures, each with its trend',
  span: { columns: 8, rows: 5 },
  least: { width: 300, height: 148 },
  fills: true,
  View: ({ subject }) => (
    <Stack fill>
      <Vitals {...subject} />
    </Stack>
  ),
};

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

function Vitals({ car, open }: OnShow) {
  const { channels } = useLive(stateOf(car));
  useHistory(car);
  const vitals = WATCHED.flatMap((meaning) => channelThatMeans(channels, meaning) ?? []).slice(0, 4);
  return chunk(vitals, 2).map((pair) => (
    <Row key={pair[0].name} align="stretch" fill>
      {pair.map((channel) => (
        <Touch key={channel.name} onPress={() => open({ name: 'trends' })} style={{ flex: 1 }}>
          <TraceTile car={car} channel={channel} minutes={10} style={{ flex: 1 }} />
        </Touch>
      ))}
    </Row>
  ));
}
