import type { SourceState } from '@rtd/core/sources/source';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../ui/stacks';
import { Text, type TextProps } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { fonts, space, type Tone } from '../ui/tokens';

const PHASE_TONES: Record<SourceState['phase'], Tone> = {
  connected: 'good',
  connecting: 'accent',
  searching: 'warn',
  disconnected: 'muted',
};

export const lookOf = (phase: SourceState['phase']) => ({ label: capitalize<string>(phase), tone: PHASE_TONES[phase] });

interface StatusLineProps {
  label: string;
  tone: Tone;
  isOneLine?: boolean;
  /** A `StatusDetail`, or a row of them. */
  children: ReactNode;
}

export function StatusLine({ label, tone, isOneLine, children }: StatusLineProps) {
  return (
    <View style={[styles.shrinks, isOneLine && styles.oneLine]}>
      <Row aria-live="polite">
        <View style={[styles.lamp, { backgroundColor: useTheme()[tone] }]} />
        <Text tone={tone === 'good' ? 'text' : tone} allowFontScaling={false} style={styles.phase}>
          {label}
        </Text>
      </Row>
      {children}
    </View>
  );
}

export function StatusDetail({ style, ...props }: TextProps) {
  return <Text kind="small" numberOfLines={1} allowFontScaling={false} {...props} style={[styles.detail, style]} />;
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  lamp: { width: 9, height: 9, borderRadius: 5 },
  phase: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  detail: { flexShrink: 1, fontFamily: fonts.semiBold, fontSize: 12 },
});
