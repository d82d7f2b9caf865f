import { leftOf } from '@rtd/core/analysis/chart/thinning';
import { axesOf } from '@rtd/core/analysis/mounting';
import { extentOf } from '@rtd/core/analysis/series';
import { ticksOf } from '@rtd/core/channels/scale';
import { commonOptions } from '@rtd/core/workbook/panelOptions';
import { compact } from 'es-toolkit';
import { Circle } from 'react-native-svg';
import { XyChart } from '../../../charts/XyChart';
import { PanelFrame } from '../../../panels/PanelFrame';
import { Loaded } from '../../../ui/Loaded';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useGrip } from '../../chart/queries';
import { useScene } from '../../chart/scene';
import { Dots, type Pairs } from '../Dots';
import { defineWorkbookPanel } from '../kind';

export const gripPanel = defineWorkbookPanel({
  title: 'g-g',
  detail: 'Cornering against braking and accelerating',
  span: { columns: 8, rows: 12 },
  least: { width: 240, height: 220 },
  options: commonOptions,
  View: function Grip({ title, controls }) {
    const query = useGrip();
    const sources = compact(query.data ?? []).map(({ source }) => source);
    const from = sources.includes('gps') ? (sources.includes('sensor') ? 'Partly from GPS. ' : 'From GPS. ') : '';
    return (
      <PanelFrame title={title} controls={controls}>
        {sources.length > 0 && <Text kind="small">{`${from}Braking is down`}</Text>}
        <Loaded query={query} what="the g-g diagram">
          {(laps) => <GripCircle pairs={laps.map((lap) => lap?.grip ?? null)} />}
        </Loaded>
      </PanelFrame>
    );
  },
});

const UNKNOWN_AXES =
  'GPS does not show which way the accelerometer points. Say which channel is lateral and which longitudinal, in Channels.';

function GripCircle({ pairs }: { pairs: Pairs }) {
  const { line } = useTheme();
  const { from, to } = extentOf(...compact(pairs).flatMap((pair) => pair.map(({ y }) => y)));
  const hasSensor = axesOf(useScene().channels).length > 0;
  if (from > to)
    return <Text tone="muted">{hasSensor ? UNKNOWN_AXES : 'This needs an accelerometer, or laps with GPS.'}</Text>;
  const reach = 1.05 * Math.max(-from, to, 1);
  const scale = { from: -reach, to: reach };
  const rings = ticksOf({ from: 0, to: reach }, 4).values;
  return (
    <XyChart label="g-g diagram" across={scale} up={scale} isSquare>
      {(frame) => (
        <>
          {rings.map((g) => (
            <Circle
              key={g}
              cx={frame.width / 2}
              cy={frame.height / 2}
              r={leftOf(g, frame) - frame.width / 2}
              stroke={line}
              fill="none"
            />
          ))}
          <Dots pairs={pairs} frame={frame} />
        </>
      )}
    </XyChart>
  );
}
