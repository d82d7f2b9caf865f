import X from 'lucide-react-native/icons/x';
import { use, useId, useLayoutEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCarried } from '../state/carried';
import { IconButton } from './Button';
import { Fenced } from './Fenced';
import { BannersContext, IsTopSheetContext, SheetsContext } from './layers';
import { SheetLayer } from './SheetLayer';
import { Row, Stack } from './stacks';
import { DOUBLE_TAP, useTakeTap } from './taps';
import { Text } from './Text';
import { themedStyles } from './theme';
import { Toasts } from './Toasts';
import { RADIUS, space } from './tokens';
import { useWindowClass } from './useWindowClass';

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  /** Stays in view above the content. */
  pinned?: ReactNode;
  /** Buttons, which stay in view. */
  footer?: ReactNode;
  /** False where the content is a list that scrolls by itself. The sheet is then as tall as it can be. */
  scroll?: boolean;
  wide?: boolean;
  children?: ReactNode;
}

/** A sheet on a phone and a dialog on anything larger. It is open while it is mounted. */
export function Sheet(props: SheetProps) {
  const id = useId();
  const { show, close } = use(SheetsContext)!;
  const sheet = useCarried(<OpenSheet {...props} />);
  useLayoutEffect(() => show(id, sheet), [show, id, sheet]);
  useLayoutEffect(() => () => close(id), [close, id]);
  return null;
}

function OpenSheet({ title, subtitle, onClose, pinned, footer, scroll = true, wide, children }: SheetProps) {
  const styles = useStyles();
  const takeTap = useTakeTap();
  const isTop = use(IsTopSheetContext);
  const headingRef = useRef(null);
  const banners = use(BannersContext);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { size, isShort } = useWindowClass();
  const isDocked = size === 'compact' || isShort;
  const shape = isDocked ? [styles.docked, { paddingBottom: bottom }] : styles.floating;
  return (
    <SheetLayer title={title} headingRef={headingRef} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {isTop && banners}
        <View style={[styles.stage, isDocked ? styles.dockedStage : styles.floatingStage]}>
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={(event) => takeTap(event, DOUBLE_TAP.finger) && onClose()}
          />
          <View style={[styles.sheet, shape, { maxWidth: wide || isShort ? 880 : 560 }, !scroll && styles.tall]}>
            <Row style={[styles.header, isShort && styles.tight]}>
              <Stack gap={0} fill>
                <Text ref={headingRef} kind="title" role="heading" aria-level={2}>
                  {title}
                </Text>
                {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
              </Stack>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </Row>
            <Fenced>
              {pinned && <View style={styles.content}>{pinned}</View>}
              {scroll ? (
                <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              ) : (
                <View style={[styles.content, styles.tall]}>{children}</View>
              )}
              {footer && (
                <Row wrap justify="flex-end" style={[styles.footer, isShort && styles.tight]}>
                  {footer}
                </Row>
              )}
            </Fenced>
          </View>
          {isTop && <Toasts edge="top" />}
        </View>
      </KeyboardAvoidingView>
    </SheetLayer>
  );
}

const useStyles = themedStyles((theme) => ({
  scrim: { flex: 1, backgroundColor: '#000000B0' },
  stage: { flex: 1, alignItems: 'center' },
  dockedStage: { justifyContent: 'flex-end', paddingTop: space.s },
  floatingStage: { justifyContent: 'center', padding: space.xxl },
  sheet: { width: '100%', flexShrink: 1, borderWidth: 1, borderColor: theme.line, backgroundColor: theme.surface },
  docked: { borderTopLeftRadius: 2 * RADIUS, borderTopRightRadius: 2 * RADIUS, borderBottomWidth: 0 },
  floating: { borderRadius: 2 * RADIUS },
  tall: { flex: 1 },
  header: { paddingVertical: space.m, paddingLeft: space.l, paddingRight: space.xs },
  content: { paddingHorizontal: space.l, paddingBottom: space.l, gap: space.m },
  footer: { paddingVertical: space.m, paddingHorizontal: space.l, borderTopWidth: 1, borderColor: theme.line },
  tight: { paddingVertical: space.xs },
}));
