import { StyleSheet, type ViewStyle } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { slantedBox } from '../../charts/marks';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import type { Colouring } from './colouring';

const SWATCH = { width: 5, height: 9 };

/** What a run of colours means. */
export function Ramp({ colours, low, high, style }: Omit<Colouring, 'colourAt'> & { style?: ViewStyle }) {
  const { width, height } = SWATCH;
  const length = colours.length * width + 2;
  return (
    <Row gap="xs" style={style}>
      <Text kind="small" allowFontScaling={false} style={styles.end}>
        {low}
      </Text>
      <Svg
        aria-hidden
        width={length}
        height={height}
        viewBox={`0 0 ${length} ${height}`}
        preserveAspectRatio="none"
        style={styles.scale}
      >
        {colours.map((colour, index) => (
          <Polygon
            key={index}
            points={slantedBox(index * width + 1.5, (index + 1) * width + 0.5, 0, height)}
            fill={colour}
          />
        ))}
      </Svg>
      <Text kind="small" allowFontScaling={false} style={styles.end}>
        {high}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  end: { flexShrink: 0 },
  scale: { flexShrink: 1 },
});
