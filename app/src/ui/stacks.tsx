import { View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from './theme';
import { space } from './tokens';

export interface BoxProps extends ViewProps {
  gap?: keyof typeof space | 0;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room left in its parent. */
  fill?: boolean;
}

export function Stack({ gap = 's', align, justify, fill, style, ...props }: BoxProps) {
  const box = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[box, fill && { flex: 1 }, style]} />;
}

export function Row({ wrap, style, ...props }: BoxProps & { wrap?: boolean }) {
  return <Stack align="center" {...props} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} />;
}

export function Divider() {
  return <View style={{ height: 1, alignSelf: 'stretch', backgroundColor: useTheme().line }} />;
}
