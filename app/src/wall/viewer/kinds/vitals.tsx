import { vitalsOf } from '@rtd/core/wall/viewer/vitalsFirst';
import { chunk, clamp } from 'es-toolkit';
import { useLive } from '../../../state/live';
import { Panel } from '../../../ui/Panel';
import { Row, Stack } from '../../../ui/stacks';
import { Text } from '../../../ui/Text';
import { Touch } from '../../../ui/Touch';
import { useSize } from '../../../ui/useSize';
import { TraceTile } from '../TraceTile';
import { stateOf } from '../wallState';
import { GROWS, type OnShow, type WallPanel } from './kind';

export const vitals: WallPanel = {
  title: 'Vitals',
  detail: 'Temperatures and pressures through the whole race. A larger panel has more',
  span: { columns: 8, rows: 5 },
  least: { width: 300, height: 148 },
  fills: true,
  View: ({ subject }) => <Vitals {...subject} />,
};

const ROW_HEIGHT = 78;
const DETAILED_FROM_WIDTH = 640;
const FILL = { flex: 1 };

function Vitals({ car, open }: OnShow) {
  const { channels } = useLive(stateOf(car));
  const [size, onLayout] = useSize();
  const shown = vitalsOf(channels).slice(0, 2 * clamp(Math.floor((size?.height ?? 0) / ROW_HEIGHT), 2, 12));
  const isDetailed = (size?.width ?? 0) >= DETAILED_FROM_WIDTH;
  return (
    <Stack fill onLayout={onLayout}>
      {chunk(shown, 2).map((pair) => (
        <Row key={pair[0].name} align="stretch" fill>
          {pair.map((channel) => (
            <Touch key={channel.name} onPress={() => open({ name: 'trends' })} style={FILL}>
              <TraceTile car={car} channel={channel} minutes={null} isDetailed={isDetailed} style={FILL} />
            </Touch>
          ))}
        </Row>
      ))}
      {shown.length === 0 && (
        <Panel title="Vitals" style={GROWS}>
          <Text tone="muted">They appear when the car sends a temperature or a pressure.</Text>
        </Panel>
      )}
    </Stack>
  );
}
