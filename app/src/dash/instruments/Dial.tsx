import { arcPath } from '@rtd/core/dash/shapes';
import { clamp, range, round } from 'es-toolkit';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { mix } from '../../ui/colour';
import { useTheme } from '../../ui/theme';
import { useEveryFrame } from './drawing';
import { limitBands } from './limits';
import type { Meter } from './meter';

export const HALF_SWEEP_DEG = 125;
/** With its limit bands, as a multiple of its radius. */
export const DIAL_REACH = 1.12;
const INNER = 0.85;

export const degreesAt = (fraction: number) => (2 * fraction - 1) * HALF_SWEEP_DEG;

export interface DialProps {
  meter: Meter;
  centre: { x: number; y: number };
  radius: number;
}

function ringOf(radius: number) {
  const perHalf = clamp(Math.round(radius / 5), 10, 22);
  const pitchDeg = HALF_SWEEP_DEG / perHalf;
  const segment = (index: number) => {
    const fromDeg = index * pitchDeg - HALF_SWEEP_DEG;
    return arcPath(radius * INNER, radius, fromDeg + pitchDeg * 0.1, fromDeg + pitchDeg * 0.9);
  };
  return { perHalf, pitchDeg, path: (from: number, to: number) => range(from, to).map(segment).join('') };
}

const reachOf = (radius: number) => Math.ceil(radius * DIAL_REACH);

/** A ring of segments with a needle tip. All of it is drawn once; only views turn. */
export function Dial({ meter, centre, radius }: DialProps) {
  const theme = useTheme();
  const reach = reachOf(radius);
  const { perHalf, path } = ringOf(radius);
  const firstRed = Math.round(meter.fractionOf(meter.redline ?? meter.max) * 2 * perHalf);
  return (
    <View
      style={[styles.layer, { left: centre.x - reach, top: centre.y - reach, width: 2 * reach, height: 2 * reach }]}
    >
      <Drawing radius={radius}>
        <Path d={path(0, firstRed)} fill={theme.line} />
        <Path d={path(firstRed, 2 * perHalf)} fill={mix(theme.surface, theme.bad, 0.55)} />
      </Drawing>
      <LitHalf meter={meter} radius={radius} half={0} />
      <LitHalf meter={meter} radius={radius} half={1} />
      <Drawing radius={radius}>
        {/* Hides the lit segments that wait below the start of the scale. */}
        <Path d={arcPath(radius * INNER - 2, radius + 2, -181, -HALF_SWEEP_DEG)} fill={theme.surface} />
        {limitBands(meter).map(({ key, from, to, tone }) => (
          <Path
            key={key}
            d={arcPath(radius * 1.06, radius * 1.11, degreesAt(from), degreesAt(to))}
            fill={theme[tone]}
          />
        ))}
      </Drawing>
      <Needle meter={meter} radius={radius} />
    </View>
  );
}

function Drawing({ radius, children }: { radius: number; children: ReactNode }) {
  const reach = reachOf(radius);
  const side = 2 * reach;
  return (
    <Svg width={side} height={side} viewBox={`${-reach} ${-reach} ${side} ${side}`} style={styles.layer}>
      {children}
    </Svg>
  );
}

/** The lit segments of one half turn into its window, a whole segment at a time. */
function LitHalf({ meter: { read, fractionOf }, radius, half }: { meter: Meter; radius: number; half: 0 | 1 }) {
  const reach = reachOf(radius);
  const { perHalf, pitchDeg, path } = ringOf(radius);
  const lit = useEveryFrame(
    useCallback(
      () => Math.round(clamp((fractionOf(read()) || 0) * 2 - half, 0, 1) * perHalf),
      [fractionOf, read, half, perHalf],
    ),
  );
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${(lit.get() - perHalf) * pitchDeg}deg` }] }));
  return (
    <View style={[styles.window, { left: half * reach, width: reach, height: 2 * reach }]}>
      <Animated.View style={[styles.layer, { left: -half * reach, width: 2 * reach, height: 2 * reach }, turn]}>
        <Drawing radius={radius}>
          <Path d={path(half * perHalf, (half + 1) * perHalf)} fill={useTheme().accent} />
        </Drawing>
      </Animated.View>
    </View>
  );
}

function Needle({ meter: { read, fractionOf }, radius }: { meter: Meter; radius: number }) {
  const reach = reachOf(radius);
  const deg = useEveryFrame(useCallback(() => round(degreesAt(fractionOf(read())), 1), [fractionOf, read]));
  const turn = useAnimatedStyle(() => ({
    opacity: Number.isNaN(deg.get()) ? 0 : 1,
    transform: [{ rotate: `${deg.get() || 0}deg` }, { translateY: -radius * 0.915 }],
  }));
  const [width, height] = [Math.max(3, radius * 0.04), radius * 0.25];
  const tip = { left: reach - width / 2, top: reach - height / 2, width, height, backgroundColor: useTheme().text };
  return <Animated.View testID="needle" style={[styles.layer, tip, turn]} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
  window: { position: 'absolute', overflow: 'hidden' },
});
