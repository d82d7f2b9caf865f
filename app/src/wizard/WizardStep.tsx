import { range } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Image, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../ui/Button';
import { Slant } from '../ui/Chip';
import { useHasOpenSheet } from '../ui/layers';
import { Row, Stack } from '../ui/stacks';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { Toasts } from '../ui/Toasts';
import { fonts, RADIUS, space } from '../ui/tokens';
import { useWindowClass } from '../ui/useWindowClass';

const STEPS = 4;
const LIGHTS_PER_STEP = 3;
const LIGHT_TONES = ['good', 'good', 'warn', 'bad'] as const;

export interface StepProps {
  /** From 1. */
  step: number;
  onBack?(): void;
  onNext(): unknown;
}

interface WizardStepProps extends Omit<StepProps, 'onNext'> {
  /** The way that was picked needs no more steps. */
  isLast?: boolean;
  title: string;
  detail: string;
  actions: ReactNode;
  children: ReactNode;
}

export function WizardStep({ step, isLast, onBack, title, detail, actions, children }: WizardStepProps) {
  const { size, isShort } = useWindowClass();
  const isSplit = isShort || size === 'wide';
  const hasOpenSheet = useHasOpenSheet();

  useEffect(() => {
    if (!onBack || hasOpenSheet || Platform.OS !== 'android') return;
    const watch = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => watch.remove();
  }, [onBack, hasOpenSheet]);

  const heading = (
    <Stack gap="l" fill={isSplit}>
      <Row gap="m">
        <Image source={require('../../assets/icon.png')} alt="" aria-hidden style={styles.mark} />
        <Text kind="label" tone="text" fill>
          Race Telemetry Dashboard
        </Text>
        <Text kind="label">
          {step} / {isLast ? step : STEPS}
        </Text>
      </Row>
      <Lights step={isLast ? STEPS : step} />
      <Stack>
        <Text role="heading" style={[styles.title, size === 'wide' && !isShort && styles.hero]}>
          {title}
        </Text>
        <Text tone="muted">{detail}</Text>
      </Stack>
    </Stack>
  );

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <View style={[styles.page, isSplit && styles.split]}>
        {isSplit && heading}
        <Stack gap="m" style={styles.body}>
          <ScrollView
            tabIndex={0}
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            style={isSplit && styles.hugs}
            contentContainerStyle={styles.content}
          >
            {!isSplit && heading}
            <Stack>{children}</Stack>
          </ScrollView>
          <Row wrap>
            {onBack && <Button label="Back" onPress={onBack} />}
            {actions}
          </Row>
        </Stack>
        <Toasts edge="top" />
      </View>
    </SafeAreaView>
  );
}

/** Progress, as a row of shift lights. */
function Lights({ step }: { step: number }) {
  const theme = useTheme();
  return (
    <Row aria-hidden gap={0}>
      {range(STEPS * LIGHTS_PER_STEP).map((light) => {
        const ofStep = Math.floor(light / LIGHTS_PER_STEP);
        return (
          <View key={light} style={styles.light}>
            <Slant colour={ofStep < step ? theme[LIGHT_TONES[ofStep]] : theme.raised} />
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  page: { flex: 1, width: '100%', maxWidth: 560, padding: space.l },
  split: { flexDirection: 'row', alignItems: 'center', gap: 2 * space.xl, maxWidth: 1000 },
  body: { flex: 1, maxHeight: '100%' },
  hugs: { flexGrow: 0 },
  content: { gap: space.xl },
  mark: { width: 40, height: 40, borderRadius: RADIUS },
  light: { flex: 1, height: 18 },
  title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  hero: { fontSize: 48, lineHeight: 58 },
});
