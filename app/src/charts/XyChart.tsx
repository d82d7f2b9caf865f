import { leftOf, type Frame } from '@rtd/core/analysis/chart/thinning';
import { formatNumber } from '@rtd/core/channels/numbers';
import { ticksOf, type Range } from '@rtd/core/channels/scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { space } from '../ui/tokens';
import { useSize } from '../ui/useSize';
import { ChartText, GUTTER, Levels, type TickFormat } from './marks';

const TICK_EVERY_PX = 44;
const BELOW = 22;

interface XyChartProps {
  /** What it shows, for screen readers. */
  label: string;
  across: Range;
  up: Range;
  formatAcross?: TickFormat;
  formatUp?: TickFormat;
  stepAcross?(atLeast: number): number;
  isSquare?: boolean;
  children(frame: Frame): ReactNode;
}

/** Two scales around whatever is drawn within them. It fills its parent. */
export function XyChart({ label, ...chart }: XyChartProps) {
  const [size, onLayout] = useSize();
  return (
    <View role="img" accessible aria-label={label} style={{ flex: 1 }} onLayout={onLayout}>
      {size && <Drawing {...chart} {...size} />}
    </View>
  );
}

function Drawing(props: Omit<XyChartProps, 'label'> & { width: number; height: number }) {
  const { across, up, formatAcross = formatNumber, formatUp, stepAcross, isSquare, children } = props;
  const room = { width: props.width - GUTTER - space.l, height: props.height - BELOW - space.s };
  const side = Math.min(room.width, room.height);
  const frame = { across, up, ...(isSquare ? { width: side, height: side } : room) };
  const { values, decimals } = ticksOf(across, frame.width / TICK_EVERY_PX, stepAcross);
  return (
    <Svg width={props.width} height={props.height} style={StyleSheet.absoluteFill}>
      <G transform={`translate(${GUTTER + (room.width - frame.width) / 2} ${space.s})`}>
        <Levels frame={frame} format={formatUp} />
        {values.map((value) => (
          <ChartText key={value} x={leftOf(value, frame)} y={frame.height + BELOW / 2 + 2}>
            {formatAcross(value, decimals)}
          </ChartText>
        ))}
        {children(frame)}
      </G>
    </Svg>
  );
}
