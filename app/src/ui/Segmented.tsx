import { StyleSheet } from 'react-native';
import { Slant } from './Chip';
import { Field } from './Field';
import { Row } from './stacks';
import { Text } from './Text';
import { useTheme } from './theme';
import { space, touch } from './tokens';
import { Touch } from './Touch';

export interface Option<T> {
  value: T;
  label: string;
  detail?: string;
}

export interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): unknown;
  /** The label is then for screen readers only. */
  hideLabel?: boolean;
  help?: string;
  error?: string;
  disabled?: boolean;
}

/** A few choices, all in view. */
export function Segmented<T>({ options, value, onChange, disabled, ...field }: ChoiceProps<T>) {
  const theme = useTheme();
  return (
    <Field {...field}>
      <Row role="radiogroup" aria-label={field.label} gap={0} wrap style={styles.group}>
        {options.map((option) => (
          <Touch
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Row justify="center" style={styles.segment}>
              <Slant colour={option.value === value ? theme.accent : theme.raised} />
              <Text kind="strong" tone={option.value === value ? 'bg' : 'muted'}>
                {option.label}
              </Text>
            </Row>
          </Touch>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { paddingRight: space.xs },
  target: { minHeight: touch.finger, minWidth: touch.finger, justifyContent: 'center', marginRight: -space.xs },
  segment: { minHeight: 38, paddingHorizontal: space.l + 2 },
});
