import { messageOf } from '@rtd/core/base/errors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { Button } from './Button';
import { Slant } from './Chip';
import { Icon, type Glyph } from './Icon';
import { Row, Stack } from './stacks';
import { Text } from './Text';
import { useTheme } from './theme';
import { space, type Tone } from './tokens';

interface EmptyStateProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  detail?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone = 'accent', title, detail, children }: EmptyStateProps) {
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.centre, { gap: space.s }]}
    >
      <Stack style={styles.badge}>
        <Slant colour={useTheme().raised} />
        <Icon glyph={icon} tone={tone} size={32} />
      </Stack>
      <Text kind="title" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {detail ? (
        <Text tone="muted" align="center" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      <Row wrap justify="center" style={styles.actions}>
        {children}
      </Row>
    </ScrollView>
  );
}

export function Failure({ title, error, onRetry }: { title: string; error: unknown; onRetry?(): unknown }) {
  return (
    <EmptyState icon={TriangleAlert} tone="warn" title={title} detail={messageOf(error)}>
      {onRetry && <Button label="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <Stack gap="m" style={styles.centre}>
      <ActivityIndicator aria-label={label} color={useTheme().accent} />
      <Text kind="label">{label}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.l },
  badge: { paddingHorizontal: space.xxl, paddingVertical: space.m },
  detail: { maxWidth: 440 },
  actions: { marginTop: space.s, maxWidth: '100%' },
});
