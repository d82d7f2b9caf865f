import { arcPath } from '@rtd/core/dash/shapes';
import { clamp, round } from 'es-toolkit';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useTheme } from '../ui/theme';
import { degreesAt, HALF_SWEEP_DEG, INNER, reachOf, ringOf, tipOf, type DialProps } from './ring';
import { RingDrawing } from './RingDrawing';
import { useMoving } from './useMoving';

export type SweepProps = Omit<DialProps, 'centre'>;

/** A dial's lit segments and needle. Android redraws an SVG slowly, so all is drawn once and only views turn. */
export function DialSweep({ meter, radius }: SweepProps) {
  return (
    <>
      <LitHalf meter={meter} radius={radius} half={0} />
      <LitHalf meter={meter} radius={radius} half={1} />
      <RingDrawing radius={radius}>
        {/* Hides the lit segments that wait below the start of the scale. */}
        <Path d={arcPath(radius * INNER - 2, radius + 2, -181, -HALF_SWEEP_DEG)} fill={useTheme().surface} />
      </RingDrawing>
      <Needle meter={meter} radius={radius} />
    </>
  );
}

/** The lit segments of one half turn into its window, a whole segment at a time. */
function LitHalf({ meter: { read, fractionOf }, radius, half }: SweepProps & { half: 0 | 1 }) {
  const reach = reachOf(radius);
  const { perHalf, pitchDeg, path } = ringOf(radius);
  const lit = useMoving(
    useCallback(
      () => Math.round(clamp((fractionOf(read()) || 0) * 2 - half, 0, 1) * perHalf),
      [fractionOf, read, half, perHalf],
    ),
    'needles',
  );
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${(lit.get() - perHalf) * pitchDeg}deg` }] }));
  return (
    <View style={[styles.window, { left: half * reach, width: reach, height: 2 * reach }]}>
      <Animated.View style={[styles.layer, { left: -half * reach, width: 2 * reach, height: 2 * reach }, turn]}>
        <RingDrawing radius={radius}>
          <Path d={path(half * perHalf, (half + 1) * perHalf)} fill={useTheme().accent} />
        </RingDrawing>
      </Animated.View>
    </View>
  );
}

function Needle({ meter: { read, fractionOf }, radius }: SweepProps) {
  const reach = reachOf(radius);
  const { width, height, fromCentre } = tipOf(radius);
  const deg = useMoving(
    useCallback(() => round(degreesAt(fractionOf(read())), 1), [fractionOf, read]),
    'needles',
  );
  const turn = useAnimatedStyle(() => ({
    opacity: Number.isNaN(deg.get()) ? 0 : 1,
    transform: [{ rotate: `${deg.get() || 0}deg` }, { translateY: -fromCentre }],
  }));
  const tip = { left: reach - width / 2, top: reach - height / 2, width, height, backgroundColor: useTheme().text };
  return <Animated.View testID="needle" style={[styles.layer, tip, turn]} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  window: { position: 'absolute', overflow: 'hidden' },
});
