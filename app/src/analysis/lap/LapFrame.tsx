import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/stacks';
import { space } from '../../ui/tokens';
import { useSize } from '../../ui/useSize';
import { useWindowClass } from '../../ui/useWindowClass';
import { LapPickers } from './LapPickers';

/** On its side in less room, the laps have no place beside the title, and scroll away to leave the panels the screen. */
const ONE_ROW_FROM = 760;

interface LapFrameProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  picking: Omit<ComponentProps<typeof LapPickers>, 'isCompact'>;
  remark?: ReactNode;
  /** The panels have it all. */
  isBare: boolean;
  children: ReactNode;
}

/** The title and the chosen laps, around the panels. */
export function LapFrame({ title, subtitle, actions, picking, remark, isBare, children }: LapFrameProps) {
  const { size, isShort } = useWindowClass();
  const { fontScale } = useWindowDimensions();
  const [room, onLayout] = useSize();
  const isCramped = isShort && (picking.picks.laps.length > 2 || (room?.width ?? Infinity) < ONE_ROW_FROM * fontScale);
  const hasRoom = (size === 'wide' || isShort) && !isCramped && picking.picks.laps.length <= 2;
  const pickers = picking.laps.length > 0 && <LapPickers {...picking} isCompact={size === 'compact' || isCramped} />;
  return (
    <Stack fill onLayout={onLayout}>
      <Screen
        {...{ title, isBare, subtitle: isShort ? undefined : subtitle }}
        chip={size !== 'compact' && !isShort && <Chip label="Beta" />}
        scroll={false}
        actions={
          <>
            {hasRoom && pickers}
            {actions}
          </>
        }
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.body, !isCramped && styles.fitted]}>
          {!hasRoom && !isBare && pickers}
          {!isBare && remark}
          <Stack fill={!isCramped} style={isCramped && styles.scrolledTo}>
            {children}
          </Stack>
        </ScrollView>
      </Screen>
    </Stack>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.s },
  fitted: { height: '100%', overflow: 'hidden' },
  scrolledTo: { height: 280 },
});
