import { pagePreference, screensPreference, type DashScreen } from '@rtd/core/dash/screens';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { usePreference } from '../../state/preferences';
import { Slant } from '../../ui/Chip';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';

/** The screens by name, with buttons after them. */
export function PageTabs({ current, children }: { current: DashScreen; children: ReactNode }) {
  const theme = useTheme();
  const [screens] = usePreference(screensPreference);
  const [, setPage] = usePreference(pagePreference);
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  const [widths, setWidths] = useState<Record<string, number>>({});
  const left = screens.slice(0, screens.indexOf(current)).reduce((sum, { id }) => sum + (widths[id] ?? 0), 0);
  useEffect(() => void strip.current?.scrollTo({ x: Math.max(0, left - touch.finger) }), [left]);
  return (
    <Row gap={0} style={styles.row}>
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false} role="tablist" aria-label="Screens">
        {screens.map(({ id, title }) => (
          <Touch
            key={id}
            role="tab"
            aria-selected={id === current.id}
            onPress={() => setPage(id)}
            onLayout={({ nativeEvent: { layout } }) => setWidths((known) => ({ ...known, [id]: layout.width }))}
            style={styles.target}
          >
            <Row justify="center" style={styles.tab}>
              {id === current.id && <Slant colour={theme.accent} />}
              <Text kind="strong" tone={id === current.id ? 'bg' : 'muted'} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
            </Row>
          </Touch>
        ))}
      </ScrollView>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.m, paddingRight: space.xs },
  target: { minHeight: touch.finger, justifyContent: 'center' },
  tab: { minHeight: space.xxl, minWidth: touch.glove, paddingHorizontal: space.l },
});
