import type { ConnectionState } from '@rtd/core/logger/connection';
import { isFirmwareBefore } from '@rtd/core/logger/identity';
import { capitalize } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useLive, type LiveState } from '../state/live';
import { Row } from '../ui/stacks';
import { Text, type TextProps } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { fonts, space, type Tone } from '../ui/tokens';
import { ADVICE, needsTheUser } from './advice';

export const PHASE_TONES: Record<ConnectionState['phase'], Tone> = {
  connected: 'good',
  connecting: 'accent',
  searching: 'warn',
  disconnected: 'muted',
};

export function LinkStatus({ isOneLine, isCramped }: { isOneLine?: boolean; isCramped?: boolean }) {
  const phase = useLive((state) => state.connection.phase);
  const tone = PHASE_TONES[phase];
  return (
    <View style={[styles.shrinks, isOneLine && styles.oneLine]}>
      <Row aria-live="polite">
        <View style={[styles.lamp, { backgroundColor: useTheme()[tone] }]} />
        <Text tone={phase === 'connected' ? 'text' : tone} allowFontScaling={false} style={styles.phase}>
          {capitalize(phase)}
        </Text>
      </Row>
      <Detail isCramped={isCramped} />
    </View>
  );
}

function Detail({ isCramped }: { isCramped?: boolean }) {
  const { phase, device, logger, problem } = useLive((state) => state.connection);
  const age = useLive(dataAge);
  if (needsTheUser(problem)) return <Small tone="warn">{ADVICE[problem].title}</Small>;
  if (logger) {
    return (
      <Row gap={0} style={styles.shrinks}>
        <Small>{isCramped ? logger.model.split('/').at(-1) : logger.model}</Small>
        <Small tone={isFirmwareBefore(logger.firmware) ? 'warn' : 'muted'} style={styles.whole}>
          {`\u00A0· ${logger.firmware}`}
        </Small>
      </Row>
    );
  }
  if (phase === 'disconnected') return <Small>Tap to connect</Small>;
  return <Small>{age ? `Last data ${age} ago` : (device?.name ?? 'Looking for a logger')}</Small>;
}

function dataAge({ connection: { lastDataMs }, monotonicMs }: LiveState) {
  if (lastDataMs === null) return null;
  const seconds = Math.floor(Math.max(0, monotonicMs - lastDataMs) / 1000);
  return seconds < 100 ? `${seconds} s` : `${Math.round(seconds / 60)} min`;
}

function Small({ style, ...props }: TextProps) {
  return <Text kind="small" numberOfLines={1} allowFontScaling={false} {...props} style={[styles.detail, style]} />;
}

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  lamp: { width: 9, height: 9, borderRadius: 5 },
  phase: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  detail: { flexShrink: 1, fontFamily: fonts.semiBold, fontSize: 12 },
});
