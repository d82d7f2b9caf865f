import { displayOf } from '@rtd/core/channels/display';
import { formatNumber } from '@rtd/core/channels/numbers';
import { roundStep } from '@rtd/core/channels/scale';
import { StyleSheet, View } from 'react-native';
import { useUnits } from '../../state/preferences';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADIUS, space } from '../../ui/tokens';

const SHORTEST = 28;

/** A round distance, as long as it is on the map. */
export function ScaleBar({ perM }: { perM: number }) {
  const { surface, muted } = useTheme();
  const { toShown, fromShown, units } = displayOf({ units: 'm', precision: 0 }, useUnits());
  const shown = roundStep(Math.max(1, toShown(SHORTEST / perM)));
  return (
    <View style={[styles.corner, { backgroundColor: surface }]}>
      <Text kind="small" allowFontScaling={false} style={styles.words}>
        {formatNumber(shown, 0)} {units}
      </Text>
      <View testID="scale" style={[styles.bar, { width: fromShown(shown) * perM, borderColor: muted }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: space.m,
    paddingBottom: space.s,
    borderTopLeftRadius: RADIUS,
  },
  words: { fontSize: 12, lineHeight: 16 },
  bar: { height: 4, borderWidth: 1, borderTopWidth: 0 },
});
