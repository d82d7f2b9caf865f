import { LEVELS, SIDES } from '@rtd/core/alarms/rule';
import type { Box } from '@rtd/core/dash/layout';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../ui/theme';
import { useEveryFrame } from './drawing';
import { LEVEL_TONES } from './limits';
import type { Meter } from './meter';

/** A thin line that fills with the value, notched at its limits. */
export function LimitLine({ meter: { read, fractionOf, rule }, box }: { meter: Meter; box: Box }) {
  const theme = useTheme();
  const { width, height } = box;
  const filled = useEveryFrame(
    useCallback(() => Math.round((fractionOf(read()) || 0) * width), [fractionOf, read, width]),
  );
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: filled.get() - width }] }));
  const notch = { top: -height, height: 3 * height, width: height + 2, borderColor: theme.surface };
  return (
    <View style={[styles.placed, box]}>
      <View style={[styles.track, { backgroundColor: theme.line, borderRadius: height / 2 }]}>
        <Animated.View style={[{ width, height, backgroundColor: theme.accent }, slide]} />
      </View>
      {SIDES.flatMap((side) =>
        LEVELS.map((level) => {
          const limit = rule[side][level];
          if (limit === null) return null;
          const place = {
            left: fractionOf(limit) * width - notch.width / 2,
            backgroundColor: theme[LEVEL_TONES[level]],
          };
          return <View key={side + level} style={[styles.placed, styles.notch, notch, place]} />;
        }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  track: { flex: 1, overflow: 'hidden' },
  notch: { borderLeftWidth: 2, borderRightWidth: 2 },
});
