import { StyleSheet, View } from 'react-native';
import { Slant } from './Chip';
import { ListRow } from './ListRow';
import { Text } from './Text';
import { useTheme } from './theme';

interface ToggleProps {
  label: string;
  help?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

export function Toggle({ label, help, value, onChange, disabled }: ToggleProps) {
  const theme = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      title={label}
      detail={help}
      disabled={disabled}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={[styles.slot, { alignItems: value ? 'flex-end' : 'flex-start' }]}>
          <Slant colour={theme.line} />
          <View style={styles.knob}>
            <Slant colour={value ? theme.accent : theme.muted} />
            <Text kind="label" tone="bg" align="center" allowFontScaling={false}>
              {value ? 'On' : 'Off'}
            </Text>
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  slot: { width: 68 },
  knob: { width: 44, height: 28, justifyContent: 'center' },
});
