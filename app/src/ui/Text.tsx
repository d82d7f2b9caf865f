import type { ComponentRef, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';
import { useTheme } from './theme';
import { fonts, type Tone } from './tokens';

const kinds = StyleSheet.create({
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  value: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 38 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18, letterSpacing: 0.96, textTransform: 'uppercase' },
});

export interface TextProps extends NativeProps {
  ref?: Ref<ComponentRef<typeof NativeText>>;
  kind?: keyof typeof kinds;
  /** Labels and small print are muted unless told otherwise. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Takes the room left in a Row, and wraps there. */
  fill?: boolean;
}

export function Text({ kind = 'body', tone, align, fill, style, ...props }: TextProps) {
  const color = useTheme()[tone ?? (kind === 'label' || kind === 'small' ? 'muted' : 'text')];
  // A value is larger already than the system's large text.
  return (
    <NativeText
      allowFontScaling={kind === 'value' ? false : undefined}
      {...props}
      style={[kinds[kind], { color, textAlign: align }, fill && { flex: 1 }, style]}
    />
  );
}

/** Keeps each number on one line with its units. */
export const unbroken = (words: string) => words.replace(/(\d) /g, '$1\u00a0');
