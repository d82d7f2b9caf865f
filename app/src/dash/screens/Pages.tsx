import type { Box } from '@rtd/core/base/boxes';
import type { DashScreen } from '@rtd/core/dash/screens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { Platform, Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useBoxInTurn } from '../../instruments/drawing';
import { useRouter } from '../../navigation/routes';
import { useCockpit } from '../../state/contexts';
import { Button, IconButton } from '../../ui/Button';
import { DragArea, type Offset } from '../../ui/DragArea';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/stacks';
import { useTakeTap } from '../../ui/taps';
import { useTheme } from '../../ui/theme';
import { space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { GaugeView, gaugeName } from '../gauges/GaugeView';
import { PageTabs } from './PageTabs';
import { useArrowKeys } from './useArrowKeys';
import { useLegibleBoxes } from './useBoxes';

const SWIPE_FROM = 48;

interface PagesProps {
  screens: readonly DashScreen[];
  screen: DashScreen;
  hasUnsavedEdit?: boolean;
  /** Absent while the dash is locked. */
  onEdit?(): void;
}

/** A browser can take the end of a long press for a tap on whatever has appeared under the finger. */
const holding = (action: () => void) => (event: GestureResponderEvent) => {
  if (Platform.OS === 'web') {
    const pressed = event.target as unknown as EventTarget;
    pressed.addEventListener('touchend', (lift) => lift.preventDefault(), { once: true });
  }
  action();
};

export function Pages({ screens, screen, hasUnsavedEdit, onEdit }: PagesProps) {
  const { openScreen } = useRouter();
  const { turnPage } = useCockpit().dash;
  const onHold = onEdit && holding(onEdit);
  useArrowKeys(turnPage);
  const swipe = ({ dx, dy }: Offset) => Math.abs(dx) > Math.max(SWIPE_FROM, Math.abs(dy)) && turnPage(dx < 0 ? 1 : -1);
  return (
    <>
      {onEdit && (
        <PageTabs current={screen}>
          <IconButton label="Race and pit stops" icon={Flag} onPress={() => openScreen('Race')} />
          {hasUnsavedEdit ? (
            <Button kind="plain" label="Finish your edit" icon={Pencil} onPress={onEdit} />
          ) : (
            <IconButton label="Edit the dash" icon={Pencil} onPress={onEdit} />
          )}
        </PageTabs>
      )}
      <DragArea onDrop={swipe} style={styles.page}>
        <Grid screen={screen} onEdit={onEdit} />
        {screens.length > 1 && (
          <>
            <Touch
              aria-label="Previous page"
              repeats
              onPress={() => turnPage(-1)}
              onLongPress={onHold}
              style={styles.previous}
            >
              <Icon glyph={ChevronLeft} tone="muted" size={space.l} />
            </Touch>
            <Touch aria-label="Next page" repeats onPress={() => turnPage(1)} onLongPress={onHold} style={styles.next}>
              <Icon glyph={ChevronRight} tone="muted" size={space.l} />
            </Touch>
            {!onEdit && <PageMarks screens={screens} screen={screen} />}
          </>
        )}
      </DragArea>
    </>
  );
}

function Grid({ screen, onEdit }: Pick<PagesProps, 'screen' | 'onEdit'>) {
  const [boxes, onLayout] = useLegibleBoxes(screen.gauges);
  return (
    <View role="region" aria-label={`${screen.title} screen`} onLayout={onLayout} style={styles.grid}>
      {boxes.map((box, index) => {
        const gauge = screen.gauges[index];
        return <Cell key={`${screen.id} ${gauge.id}`} {...{ gauge, box, onEdit }} />;
      })}
      {screen.gauges.length === 0 && (
        <EmptyState icon={Gauge} title="No gauges here yet">
          {onEdit && <Button kind="filled" label="Add gauges" onPress={onEdit} />}
        </EmptyState>
      )}
    </View>
  );
}

interface CellProps extends Pick<PagesProps, 'onEdit'> {
  gauge: DashScreen['gauges'][number];
  box?: Box;
}

function Cell(props: CellProps) {
  const box = useBoxInTurn(props.box);
  return box && <PlacedGauge {...props} box={box} />;
}

const PlacedGauge = memo(function PlacedGauge({ gauge, box, onEdit }: CellProps & { box: Box }) {
  const { peaks } = useCockpit().dash;
  const takeTap = useTakeTap();
  return (
    <Pressable
      role="group"
      aria-label={gaugeName(gauge)}
      accessibilityHint="Press to reset its peak. Hold to edit the dash."
      onPress={onEdit && ((event) => takeTap(event) && peaks.reset(gauge.channel))}
      onLongPress={onEdit && holding(onEdit)}
      style={[styles.cell, box]}
    >
      <GaugeView gauge={gauge} width={box.width} height={box.height} />
    </Pressable>
  );
});

function PageMarks({ screens, screen }: PagesProps) {
  const theme = useTheme();
  return (
    <Row aria-hidden gap="xs" justify="center" style={styles.marks}>
      {screens.map(({ id }) => (
        <View key={id} style={[styles.mark, { backgroundColor: id === screen.id ? theme.accent : theme.line }]} />
      ))}
    </Row>
  );
}

const edge = { position: 'absolute', top: 0, bottom: 0, width: touch.glove + 2, justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  grid: { flex: 1, marginHorizontal: space.m, marginBottom: space.s },
  cell: { position: 'absolute' },
  previous: { ...edge, left: -2 },
  next: { ...edge, right: -2, alignItems: 'flex-end' },
  marks: { position: 'absolute', left: space.m, right: space.m, bottom: 2, pointerEvents: 'none' },
  mark: { width: space.xl, height: 3, flexShrink: 1 },
});
