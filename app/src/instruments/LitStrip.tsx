import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../ui/useSize';
import { useEveryFrame } from './drawing';

export interface LitStripProps extends Size {
  /** The strip when it is fully lit. */
  shapes: { path: string; colour: string }[];
  /** How far short of its full width it is lit now. Must be stable. */
  shortBy(): number;
  /** The shapes slide in from the left, keeping their slanted end. Otherwise they stand still and are uncovered. */
  slidesIn?: boolean;
}

/** The lit part of a bar, drawn once. A window slides over it on every screen frame, with no render or layout. */
export function LitStrip({ width, height, shapes, shortBy, slidesIn }: LitStripProps) {
  const short = useEveryFrame(shortBy);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: slidesIn ? 0 : -short.get() }] }));
  const within = useAnimatedStyle(() => ({ transform: [{ translateX: slidesIn ? -short.get() : short.get() }] }));
  return (
    <Animated.View style={[styles.window, slide]}>
      <Animated.View style={within}>
        <Svg width={width} height={height}>
          {shapes.map(({ path, colour }, index) => (
            <Path key={index} d={path} fill={colour} />
          ))}
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ window: { position: 'absolute', overflow: 'hidden' } });
