import type { Strip } from '@rtd/core/analysis/chart/strips';
import { sizeOf } from '@rtd/core/channels/scale';
import { sumBy } from 'es-toolkit';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { GUTTER } from '../../charts/marks';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { DoubtKey, DoubtShades } from './Doubts';
import { KEYS_HELP, useChartGestures, useMouseAndKeys } from './input';
import { AxisRuler, CornerRibbon, CornerShades, CursorLine, SecondCursor } from './rulers';
import { useScene } from './scene';
import { StripView } from './StripView';

const LOWEST_STRIP = 68;
/** The usual focus ring would cut through the strips' names. */
const THIN_RING = Platform.select({ web: { outlineWidth: 1, boxShadow: 'none' } });

interface StripsProps {
  strips: Strip[];
  atCursor: Strip[];
  hasBand: boolean;
}

/** Channels that share a strip need more room to be told apart. */
const weightOf = ({ plotted }: Strip) => Math.max(plotted[0].weight, Math.sqrt(plotted.length));

/** Channels stacked on one axis under one cursor. They share the height, and scroll once there are too many. */
export function Strips({ strips, atCursor, hasBand }: StripsProps) {
  const { corners } = useScene().comparison;
  const [size, onLayout] = useSize();
  const width = size ? Math.floor(size.width - GUTTER - space.l) : 1;
  const spare = Math.max(0, (size?.height ?? 0) - strips.length * LOWEST_STRIP);
  const heightOf = (strip: Strip) => LOWEST_STRIP + Math.floor((spare * weightOf(strip)) / sumBy(strips, weightOf));
  return (
    <>
      {corners.length > 0 && <CornerRibbon width={width} />}
      <ScrollView nestedScrollEnabled style={styles.fill} onLayout={onLayout}>
        {size && (
          <View>
            <CornerShades width={width} />
            <DoubtShades width={width} height={sumBy(strips, heightOf)} />
            <SecondCursor width={width} />
            <CursorLine width={width} />
            {strips.map((strip, index) => (
              <StripView
                key={index}
                {...{ strip, width, hasBand }}
                atCursor={atCursor[index]}
                order={index}
                height={heightOf(strip)}
              />
            ))}
            <Surface width={width} />
          </View>
        )}
      </ScrollView>
      <AxisRuler width={width} />
      <DoubtKey />
    </>
  );
}

function Surface({ width }: { width: number }) {
  const gesture = useChartGestures(width);
  const [onView, selected] = useMouseAndKeys();
  const { accent } = useTheme();
  return (
    <View
      ref={onView}
      role="application"
      aria-label={`Traces. ${KEYS_HELP}`}
      tabIndex={0}
      style={[styles.surface, { width }, THIN_RING]}
    >
      {selected && (
        <View
          style={[
            styles.selected,
            { left: selected.from * width, width: sizeOf(selected) * width, backgroundColor: accent },
          ]}
        />
      )}
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  surface: { position: 'absolute', left: GUTTER, top: 0, bottom: 0 },
  selected: { position: 'absolute', top: 0, bottom: 0, opacity: 0.2, pointerEvents: 'none' },
});
