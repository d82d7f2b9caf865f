import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useToasts } from '../state/toasts';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** If it throws or rejects, the user is told. */
  onPress?(): unknown;
}

/** The base of everything that can be tapped. */
export function Touch({ style, onPress, disabled, ...props }: TouchProps) {
  const { toastFailure } = useToasts();
  const press = async () => onPress?.();
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => press().catch(toastFailure)}
      style={({ pressed }) => [style, { opacity: disabled ? 0.45 : pressed ? 0.65 : 1 }]}
    />
  );
}
