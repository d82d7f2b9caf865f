import { digitsToType, readTyped, spellOut, takesTimes, type Expected } from '@rtd/core/channels/typed';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { Button } from './Button';
import { Field, type FieldProps } from './Field';
import { Icon, type Glyph } from './Icon';
import { Row } from './stacks';
import { Text } from './Text';
import { themedStyles, useTheme } from './theme';
import { fonts, RADIUS, space, touch } from './tokens';
import { useTyping, type TypingProps } from './typing';

interface TextFieldProps extends FieldProps, TypingProps<string>, Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  value: string;
  icon?: Glyph;
  unit?: string;
  disabled?: boolean;
  /** Buttons that answer the error. */
  answers?: ReactNode;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, help, error, fill, onChange, onType, icon, unit, disabled, answers, style, ...input } =
    props;
  const { type, end } = useTyping({ label, error, onChange, onType });
  const styles = useControlStyles();
  const theme = useTheme();
  const [hasFocus, setFocus] = useState(false);
  // A sheet gets its new value one render late, and the old one would be written over the text, moving the caret.
  const [justTyped, setJustTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useLayoutEffect(() => setJustTyped(undefined), [justTyped]);
  const borderColor = error ? theme.bad : hasFocus ? theme.accent : disabled ? theme.line : theme.outline;
  return (
    <Field {...{ label, hideLabel, help, error, fill, answers }}>
      <Row style={[styles.box, { borderColor }]}>
        {icon && <Icon glyph={icon} tone="muted" />}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          placeholderTextColor={theme.muted}
          {...input}
          readOnly={disabled}
          value={justTyped ?? input.value}
          onChangeText={(text) => {
            setJustTyped(text);
            type(text);
          }}
          onSubmitEditing={(event) => {
            end();
            input.onSubmitEditing?.(event);
          }}
          onFocus={(event) => {
            setFocus(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocus(false);
            end();
            input.onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {unit ? <Text tone="muted">{unit}</Text> : null}
      </Row>
    </Field>
  );
}

/** The value is null when blank, and NaN while the text is no number, or could be either of two. */
export interface NumberProps extends TypingProps<number | null> {
  value: number | null;
}

type NumberFieldProps = Omit<TextFieldProps, keyof NumberProps> & NumberProps & Expected;

const textOf = (value: number | null) => (value === null || Number.isNaN(value) ? '' : digitsToType(value));

/** Takes a number as any country writes it, or a time. It asks about text that could mean two things. */
export function NumberField({ value, onChange, onType, largest, isWhole, ...props }: NumberFieldProps) {
  const { unit } = props;
  const [typed, setTyped] = useState<{ text: string; value: number | null }>({ text: '', value: null });
  const isAsTyped = Number.isNaN(value) || (!Number.isNaN(typed.value) && textOf(typed.value) === textOf(value));
  const text = isAsTyped ? typed.text : '';
  const readingsOf = (some: string) => readTyped(some, { unit, largest, isWhole });

  const passTo = (listener: NumberProps['onChange']) => (next: string) => {
    const readings = readingsOf(next);
    const meant = readings.length === 1 ? readings[0] : next.trim() ? NaN : null;
    setTyped({ text: next, value: meant });
    listener(meant);
  };

  function choose(meant: number) {
    setTyped({ text, value: meant });
    onChange(meant);
  }

  const choices = Number.isNaN(typed.value) ? readingsOf(text) : [];
  const wasSettled = Number.isFinite(typed.value) && readTyped(text, { unit }).length > 1;
  return (
    <TextField
      // An iPhone's number pads have no minus sign, and Android's has no colon.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : takesTimes(unit) ? 'default' : 'numeric'}
      {...props}
      {...(wasSettled && { help: `Read as ${spellOut(typed.value!, unit)}.` })}
      {...(choices.length > 0 && {
        error: `“${text.trim()}” can be read in two ways.`,
        answers: choices.map((meant) => (
          <Button key={meant} fill label={spellOut(meant, unit)} onPress={() => choose(meant)} />
        )),
      })}
      unit={/[:a-z]/i.test(text) && !Number.isNaN(typed.value) ? undefined : unit}
      value={isAsTyped ? text : textOf(value)}
      onChange={passTo(onChange)}
      onType={onType && passTo(onType)}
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
