import type { Part } from '@rtd/core/dash/pace';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../ui/useSize';
import { useMoving } from './useMoving';

export interface LitStripProps extends Size {
  /** The strip when it is fully lit. */
  shapes: { path: string; colour: string }[];
  /** How far short of its full width it is lit now. Must be stable. */
  shortBy(): number;
  part: Part;
  /** The shapes slide in from the left, keeping their slanted end. Otherwise they stand still and are uncovered. */
  slidesIn?: boolean;
}

/** The lit part of a bar, drawn once. A window slides over it, with no render or layout. */
export function LitStrip({ width, height, shapes, shortBy, part, slidesIn }: LitStripProps) {
  const short = useMoving(shortBy, part);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: -short.get() }] }));
  const within = useAnimatedStyle(() => ({ transform: [{ translateX: slidesIn ? -short.get() : short.get() }] }));
  return (
    <Animated.View style={[styles.window, !slidesIn && slide]}>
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
