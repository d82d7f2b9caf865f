import { segmentRow } from '@rtd/core/dash/shapes';
import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';
import type { Tone } from './tokens';
import { useSize } from './useSize';

interface SegmentBarProps {
  /** From 0 to 1. NaN lights nothing. */
  fraction: number;
  tone?: Tone;
  height?: number;
}

/** Slanted segments as wide as their parent, for a value that changes a few times a second at most. */
export function SegmentBar({ fraction, tone = 'accent', height = 12 }: SegmentBarProps) {
  const theme = useTheme();
  const [size, onLayout] = useSize();
  const width = size?.width ?? 0;
  const count = Math.max(1, Math.round(width / clamp(height * 0.6, 8, 14)));
  const { path } = segmentRow(width, height, count);
  const lit = Math.round(clamp(fraction || 0, 0, 1) * count);
  return (
    <View aria-hidden style={{ height, alignSelf: 'stretch' }} onLayout={onLayout}>
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        <Path d={path(0, lit)} fill={theme[tone]} />
        <Path d={path(lit, count)} fill={theme.line} />
      </Svg>
    </View>
  );
}
