import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { mix } from './colour';
import { Text } from './Text';
import { useTheme } from './theme';
import { fonts, SLANT_DEG, space, type Tone } from './tokens';
import { useSize } from './useSize';

/** A slanted ground that fills its parent. It is drawn, since Android does not skew views. */
export function Slant({ colour }: { colour: string }) {
  const [size, onLayout] = useSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const lean = height * Math.tan((SLANT_DEG * Math.PI) / 180);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <Svg width={width} height={height}>
        <Polygon points={`${lean},0 ${width},0 ${width - lean},${height} 0,${height}`} fill={colour} />
      </Svg>
    </View>
  );
}

export function Chip({ label, tone = 'muted', solid }: { label: string; tone?: Tone; solid?: boolean }) {
  const theme = useTheme();
  return (
    <View style={{ paddingHorizontal: space.m, paddingVertical: 2 }}>
      <Slant colour={solid ? theme[tone] : mix(theme.bg, theme[tone], 0.14)} />
      <Text kind="label" tone={solid ? 'bg' : tone} numberOfLines={1} style={{ fontFamily: fonts.bold }}>
        {label}
      </Text>
    </View>
  );
}
