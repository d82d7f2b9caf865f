import { parseTyped } from '@rtd/core/channels/numbers';
import { useState } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon, type Glyph } from './Icon';
import { Row } from './stacks';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { fonts, RADIUS, space, touch } from './tokens';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  onChange(text: string): void;
  icon?: Glyph;
  unit?: string;
  disabled?: boolean;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, help, error, fill, onChange, icon, unit, disabled, style, ...input } = props;
  const styles = useControlStyles();
  const theme = useTheme();
  const [hasFocus, setFocus] = useState(false);
  const borderColor = error ? theme.bad : hasFocus ? theme.accent : disabled ? theme.line : theme.outline;
  return (
    <Field {...{ label, hideLabel, help, error, fill }}>
      <Row style={[styles.box, { borderColor }]}>
        {icon && <Icon glyph={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          placeholderTextColor={theme.muted}
          {...input}
          readOnly={disabled}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocus(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocus(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {unit ? <Text tone="muted">{unit}</Text> : null}
      </Row>
    </Field>
  );
}

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Null when blank, NaN when the text is not a number. */
  value: number | null;
  onChange(value: number | null): void;
}

const numberIn = (text: string) => (text.trim() ? parseTyped(text) : null);
/** Without the dust that a unit conversion leaves. */
const spell = (value: number | null) => (value === null ? '' : String(Number(value.toPrecision(12))));

export function NumberField({ value, onChange, ...props }: NumberFieldProps) {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      // An iPhone's number pads have no minus sign.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'}
      {...props}
      value={spell(numberIn(typed)) === spell(value) || Number.isNaN(value) ? typed : spell(value)}
      onChange={(text) => {
        setTyped(text);
        onChange(numberIn(text));
      }}
    />
  );
}

export const useControlStyles = themedStyles((theme) => ({
  box: {
    minHeight: touch.finger,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: theme.outline,
    backgroundColor: theme.bg,
  },
  input: {
    flex: 1,
    width: 0,
    alignSelf: 'stretch',
    paddingVertical: space.s,
    fontFamily: fonts.semiBold,
    fontSize: 16,
    color: theme.text,
  },
}));
