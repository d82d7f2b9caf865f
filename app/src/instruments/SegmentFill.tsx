import type { Box } from '@rtd/core/base/boxes';
import type { Part } from '@rtd/core/dash/pace';
import { segmentRow } from '@rtd/core/dash/shapes';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../ui/theme';
import type { Tone } from '../ui/tokens';
import { LitStrip } from './LitStrip';

interface SegmentFillProps {
  box: Box;
  count: number;
  gap: number;
  /** From 0 to 1, or NaN. Must be stable. */
  read(): number;
  part: Part;
  tone: Tone;
  unlit: Tone;
  growsLeft?: boolean;
}

/** Slanted segments that light up, a whole one at a time. */
export function SegmentFill({ box, count, gap, read, part, tone, unlit, growsLeft }: SegmentFillProps) {
  const theme = useTheme();
  const { width, height } = box;
  const { path, pitch, lean } = segmentRow(width, height, count, gap);
  const segments = path(0, count);
  const shortBy = useCallback(() => (count - Math.round((read() || 0) * count)) * pitch, [read, count, pitch]);
  const layer = (d: string, colour: Tone) => (
    <Svg width={width} height={height} style={styles.layer}>
      <Path d={d} fill={theme[colour]} />
    </Svg>
  );
  return (
    <View style={[styles.window, box, growsLeft && styles.turned]}>
      {layer(segments, unlit)}
      <LitStrip {...{ width, height, shortBy, part }} shapes={[{ path: segments, colour: theme[tone] }]} slidesIn />
      {layer(`M-1,-1H${lean - gap / 3}L-1,${height}Z`, 'surface')}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', overflow: 'hidden' },
  turned: { transform: [{ rotate: '180deg' }] },
  layer: { position: 'absolute' },
});
