import { clamp } from 'es-toolkit';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { carriedContext } from '../state/carried';
import { IconButton } from './Button';
import { Row, Stack } from './stacks';
import { Text } from './Text';
import { space, touch } from './tokens';
import { useSize } from './useSize';
import { useWindowClass } from './useWindowClass';

/** Set where a screen lies on top of another. */
export const BackContext = carriedContext<(() => void) | null>(null);

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A Chip beside the title. */
  chip?: ReactNode;
  actions?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** False where the content fills the screen or scrolls by itself. */
  scroll?: boolean;
  /** Keeps forms and prose to a readable width. */
  narrow?: boolean;
  /** The content has the title's room too, and shows its own way back to it. */
  isBare?: boolean;
  children?: ReactNode;
}

const TITLE = { largest: 24, smallest: 16, letterEm: 0.52 };

/** A long title is set smaller, and then on two lines, before any of it is cut. */
function fitted(title: string, width: number) {
  const fontSize = clamp(Math.floor(width / title.length / TITLE.letterEm), TITLE.smallest, TITLE.largest);
  return {
    numberOfLines: fontSize > TITLE.smallest ? 1 : 2,
    style: { flexShrink: 1, fontSize, lineHeight: (fontSize * 4) / 3 },
  };
}

export function Screen({
  title,
  subtitle,
  chip,
  actions,
  footer,
  scroll = true,
  narrow,
  isBare,
  children,
}: ScreenProps) {
  const goBack = use(BackContext);
  const { isShort } = useWindowClass();
  const { fontScale } = useWindowDimensions();
  const [room, onLayout] = useSize();
  const column = [styles.column, narrow && styles.narrow];
  const note = subtitle ? (
    <Text kind="small" numberOfLines={isShort ? 1 : 2} style={isShort && styles.beside}>
      {subtitle}
    </Text>
  ) : null;
  return (
    <Stack gap={0} fill>
      <Row style={[column, styles.header, !isShort && styles.roomy, isBare && styles.gone]}>
        {goBack && (
          <IconButton label="Back" icon={ArrowLeft} tone="text" repeats onPress={goBack} style={styles.back} />
        )}
        <Stack gap={0} fill onLayout={onLayout}>
          <Row wrap style={styles.titles}>
            <Text kind="title" role="heading" {...fitted(title, (room?.width ?? Infinity) / fontScale)}>
              {title}
            </Text>
            {chip}
            {isShort && note}
          </Row>
          {!isShort && note}
        </Stack>
        {actions}
      </Row>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.content, styles.fills]}>{children}</View>
      )}
      {footer && (
        <Row wrap justify="flex-end" style={[column, styles.footer]}>
          {footer}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: space.m },
  narrow: { maxWidth: 720 },
  header: { minHeight: touch.finger, marginBottom: space.xs },
  gone: { display: 'none' },
  roomy: { marginBottom: space.s },
  back: { marginHorizontal: -space.s },
  titles: { rowGap: 0 },
  beside: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  content: { flexGrow: 1, gap: space.s, paddingBottom: space.m },
  fills: { flex: 1 },
  footer: { paddingVertical: space.s },
});
