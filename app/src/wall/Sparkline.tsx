import type { RecentTrace } from '@rtd/core/live/viewer/history';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../ui/theme';
import { useSize } from '../ui/useSize';

const MARGIN = 4;

/** `leastRange` keeps a steady value's last digit from being drawn as a cliff. */
export function Sparkline({ trace: { steps, min, max }, leastRange }: { trace: RecentTrace; leastRange: number }) {
  const { accent } = useTheme();
  const [size, onLayout] = useSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const xOf = (step: number) => ((step * (width - 1)) / (steps.length - 1)).toFixed(1);
  const yOf = (value: number) =>
    (height / 2 - ((value - (min + max) / 2) * (height - 2 * MARGIN)) / Math.max(leastRange, max - min)).toFixed(1);

  let [line, area] = ['', ''];
  for (const [index, step] of steps.entries()) {
    if (!step) continue;
    const [x, before] = [xOf(index), steps[index - 1]];
    const ends = before && before.max > step.max ? [step.max, step.min] : [step.min, step.max];
    const stroke = ends.map((value) => `${x} ${yOf(value)}`).join('L');
    line += (before ? 'L' : 'M') + stroke;
    area += `${before ? '' : `M${x} ${height}`}L${stroke}${steps[index + 1] ? '' : `V${height}Z`}`;
  }
  return (
    <View aria-hidden style={{ flex: 1, marginTop: MARGIN }} onLayout={onLayout}>
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        <Path d={area} fill={accent} fillOpacity={0.14} />
        <Path d={line} fill="none" stroke={accent} strokeWidth={1.25} strokeLinejoin="round" strokeLinecap="round" />
      </Svg>
    </View>
  );
}
