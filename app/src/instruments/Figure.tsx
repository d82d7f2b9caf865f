import { NO_VALUE } from '@rtd/core/channels/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Panel } from '../ui/Panel';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { fonts, type Tone } from '../ui/tokens';
import { useSize } from '../ui/useSize';
import { emsOf } from './Digits';

/** Of the small words beside a figure. */
const LETTER_DP = 9;

interface FigureProps {
  text: string;
  before?: string;
  after?: string;
  tone?: Tone;
  /** It is drawn smaller where it would not fit. */
  size?: number;
}

export function Figure({ text, before = '', after = '', tone, size = 50 }: FigureProps) {
  const [room, onLayout] = useSize();
  const fontSize = Math.min(
    size,
    ((room?.width ?? Infinity) - LETTER_DP * (before + after).length) / (emsOf(text) + 0.2),
  );
  const type = { fontFamily: fonts.bold, fontSize, lineHeight: size * 1.15 };
  return (
    <Row align="baseline" gap="xs" onLayout={onLayout} style={styles.figure}>
      {before ? (
        <Text kind="strong" tone="muted" allowFontScaling={false}>
          {before}
        </Text>
      ) : null}
      <Text tone={text === NO_VALUE ? 'muted' : tone} allowFontScaling={false} style={type}>
        {text}
      </Text>
      {after ? (
        <Text kind="strong" tone="muted" numberOfLines={1} allowFontScaling={false}>
          {after}
        </Text>
      ) : null}
    </Row>
  );
}

interface FigurePanelProps {
  title: string;
  note?: string;
  /** A bar, or a line of text. */
  footer: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A titled panel around a figure. */
export function FigurePanel({ title, note, footer, style, children }: FigurePanelProps) {
  return (
    <Panel role="group" aria-label={title} gap={0} justify="space-between" style={[styles.panel, style]}>
      <Row justify="space-between" gap={0} wrap>
        <Text kind="label" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text kind="small" numberOfLines={1}>
          {note}
        </Text>
      </Row>
      {children}
      <Stack justify="center" style={styles.footer}>
        {footer}
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'stretch' },
  panel: { minHeight: 128 },
  title: { paddingRight: 8 },
  footer: { minHeight: 18 },
});
