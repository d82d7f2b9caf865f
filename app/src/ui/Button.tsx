import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { fonts, RADIUS, space, touch, type Tone } from './tokens';
import { Touch, type TouchProps } from './Touch';

const KINDS = {
  /** One to a view. */
  filled: { ink: 'bg', ground: 'accent', edge: 'accent' },
  outlined: { ink: 'text', ground: 'raised', edge: 'outline' },
  danger: { ink: 'bad', edge: 'bad' },
  plain: { ink: 'accent' },
} satisfies Record<string, Look>;

interface Look {
  ink: Tone;
  ground?: Tone;
  edge?: Tone;
}

interface ButtonProps extends TouchProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  busy?: boolean;
  fill?: boolean;
}

export function Button({ label, kind = 'outlined', icon, glove, busy, fill, disabled, style, ...props }: ButtonProps) {
  const theme = useTheme();
  const { ink, ground, edge }: Look = KINDS[kind];
  const size = glove ? touch.glove : touch.finger;
  const look = {
    minHeight: size,
    minWidth: size,
    backgroundColor: ground && theme[ground],
    borderColor: edge ? theme[edge] : 'transparent',
    paddingHorizontal: edge ? space.l : space.s,
    flexGrow: fill ? 1 : 0,
  };
  return (
    <Touch {...props} glove={glove} disabled={disabled || busy} style={[styles.button, look, style]}>
      {busy ? <ActivityIndicator aria-hidden color={theme[ink]} /> : icon && <Icon glyph={icon} tone={ink} />}
      <Text
        kind={glove ? 'heading' : 'strong'}
        tone={ink}
        align="center"
        allowFontScaling={!glove}
        style={styles.label}
      >
        {label}
      </Text>
    </Touch>
  );
}

interface IconButtonProps extends TouchProps {
  /** For screen readers. */
  label: string;
  icon: Glyph;
  tone?: Tone;
}

export function IconButton({ label, icon, tone = 'muted', glove, style, ...props }: IconButtonProps) {
  const size = glove ? touch.glove : touch.finger;
  return (
    <Touch
      aria-label={label}
      {...props}
      glove={glove}
      style={[styles.iconButton, { width: size, height: size }, style]}
    >
      <Icon glyph={icon} tone={tone} size={glove ? 28 : 22} />
    </Touch>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS } as const;

const styles = StyleSheet.create({
  button: { ...centred, flexDirection: 'row', gap: space.s, borderWidth: 1, maxWidth: '100%' },
  iconButton: centred,
  label: { fontFamily: fonts.bold, flexShrink: 1 },
});
