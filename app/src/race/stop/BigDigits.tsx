import { View, type ViewProps } from 'react-native';
import { Digits, type DigitsProps } from '../../instruments/Digits';
import { useSize } from '../../ui/useSize';

/** Digits as large as the room that is left. */
export function BigDigits({
  label,
  role,
  ...digits
}: Omit<DigitsProps, 'box'> & { label: string; role: ViewProps['role'] }) {
  const [size, onLayout] = useSize();
  return (
    <View role={role} aria-label={label} onLayout={onLayout} style={{ flex: 1, alignSelf: 'stretch' }}>
      {size && <Digits {...digits} box={{ left: 0, top: 0, ...size }} />}
    </View>
  );
}
