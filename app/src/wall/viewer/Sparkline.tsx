import type { RecentTrace } from '@rtd/core/wall/viewer/history';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { useSize } from '../../ui/useSize';

const MARGIN = 4;

/** `leastRange` keeps a steady value's last digit from being drawn as a cliff. */
export function Sparkline({ trace: { steps, min, max }, leastRange }: { trace: RecentTrace; leastRange: number }) {
  const { accent } = useTheme();
  const [size, onLayout] = useSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const xOf = (step: number) => ((step * (width - 1)) / steps.length).toFixed(1);
  const yOf = (value: number) =>
    (height / 2 - ((value - (min + max) / 2) * (height - 2 * MARGIN)) / Math.max(leastRange, max - min)).toFixed(1);

  // The line is the middle of each step, and the band around it reaches every peak and dip.
  let [line, band, ground] = ['', '', ''];
  for (const [index, step] of steps.entries()) {
    if (!step) continue;
    const [left, right, before] = [xOf(index), xOf(index + 1), steps[index - 1] ?? step];
    const stroke = `M${left} ${yOf((before.min + before.max) / 2)}L${right} ${yOf((step.min + step.max) / 2)}`;
    line += stroke;
    ground += `${stroke}V${height}H${left}Z`;
    band += `M${left} ${yOf(before.max)}L${right} ${yOf(step.max)}V${yOf(step.min)}L${left} ${yOf(before.min)}Z`;
  }
  return (
    <View aria-hidden style={{ flex: 1, marginTop: MARGIN }} onLayout={onLayout}>
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        <Path d={ground} fill={accent} fillOpacity={0.1} />
        <Path d={band} fill={accent} fillOpacity={0.3} />
        <Path d={line} fill="none" stroke={accent} strokeWidth={1.5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
