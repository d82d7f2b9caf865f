import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, space } from '../../ui/tokens';

/** The body of a `PanelFrame`, without its margins. */
export const EdgeToEdge = ({ children }: { children: ReactNode }) => <View style={styles.body}>{children}</View>;

const styles = StyleSheet.create({
  body: {
    flex: 1,
    marginHorizontal: -space.m,
    marginBottom: -space.m,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
    overflow: 'hidden',
  },
});
