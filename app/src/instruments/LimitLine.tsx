import { LEVELS, SIDES } from '@rtd/core/alarms/rule';
import type { Box } from '@rtd/core/base/boxes';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../ui/theme';
import { LEVEL_TONES } from './limits';
import { LitStrip } from './LitStrip';
import type { Meter } from './meter';

/** A thin line that fills with the value, notched at its limits. */
export function LimitLine({ meter: { read, fractionOf, rule }, box }: { meter: Meter; box: Box }) {
  const theme = useTheme();
  const { width, height } = box;
  const shortBy = useCallback(() => width - Math.round((fractionOf(read()) || 0) * width), [fractionOf, read, width]);
  const notch = { top: -height, height: 3 * height, width: height + 2, borderColor: theme.surface };
  return (
    <View style={[styles.placed, box, { backgroundColor: theme.line }]}>
      <LitStrip
        {...{ width, height, shortBy }}
        part="bars"
        shapes={[{ path: `M0,0H${width}V${height}H0Z`, colour: theme.accent }]}
      />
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
  notch: { borderLeftWidth: 2, borderRightWidth: 2 },
});
