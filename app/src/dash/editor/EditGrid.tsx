import { nearestBox } from '@rtd/core/base/boxes';
import type { Gauge } from '@rtd/core/dash/screens';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DragArea, type Offset } from '../../ui/DragArea';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { themedStyles } from '../../ui/theme';
import { RADIUS, space, touch } from '../../ui/tokens';
import { Touch } from '../../ui/Touch';
import { useWindowClass } from '../../ui/useWindowClass';
import { GaugeView, gaugeName } from '../gauges/GaugeView';
import { useArrowKeys } from '../screens/useArrowKeys';
import { useBoxes } from '../screens/useBoxes';

/** A screen reader's way to drag. */
const MOVES = [
  { name: '-1', label: 'Move earlier' },
  { name: '1', label: 'Move later' },
];

interface EditGridProps {
  gauges: readonly Gauge[];
  onEdit(gauge: Gauge): void;
  onRemove(gauge: Gauge): unknown;
  onMove(from: number, to: number): unknown;
}

export function EditGrid({ gauges, onEdit, onRemove, onMove }: EditGridProps) {
  const styles = useStyles();
  const { boxes, height: gridHeight, scrolls, onLayout } = useBoxes(gauges);
  const [drag, setDrag] = useState<Offset & { index: number }>();
  const [focusedId, setFocusedId] = useState<string>();
  const hasKeys = useWindowClass().size === 'wide';

  function targetOf(index: number, { dx, dy }: Offset) {
    const { left, top, width, height } = boxes[index];
    return nearestBox(boxes, left + width / 2 + dx, top + height / 2 + dy);
  }

  function move(from: number, to: number) {
    setDrag(undefined);
    if (gauges[from] && gauges[to] && from !== to) onMove(from, to);
  }

  const lifted = drag && [styles.lifted, { transform: [{ translateX: drag.dx }, { translateY: drag.dy }] }];
  const focused = gauges.findIndex(({ id }) => id === focusedId);
  useArrowKeys((by) => move(focused, focused + by));

  return (
    <View style={styles.page}>
      <View role="group" aria-label="Gauges" onLayout={onLayout} style={styles.grid}>
        <ScrollView alwaysBounceVertical={false} scrollEnabled={!drag} contentContainerStyle={{ height: gridHeight }}>
          {boxes.map((box, index) => {
            const gauge = gauges[index];
            return (
              <View key={gauge.id} style={[styles.cell, box, drag?.index === index && lifted]}>
                <DragArea
                  isInScroll={scrolls}
                  onMove={(offset) => setDrag({ index, ...offset })}
                  onDrop={(offset) => move(index, targetOf(index, offset))}
                  // In a browser the gauge would otherwise look pressed all the way.
                  onMoveShouldSetResponderCapture={() => drag?.index === index}
                >
                  <Touch
                    aria-label={`Edit ${gaugeName(gauge)}`}
                    onPress={() => onEdit(gauge)}
                    onFocus={() => setFocusedId(gauge.id)}
                    onBlur={() => setFocusedId(undefined)}
                    accessibilityActions={MOVES}
                    onAccessibilityAction={({ nativeEvent }) => move(index, index + Number(nativeEvent.actionName))}
                  >
                    <GaugeView gauge={gauge} width={box.width} height={box.height} hidesAside />
                    <View style={[StyleSheet.absoluteFill, styles.outline]} />
                  </Touch>
                  <Touch
                    aria-label={`Remove ${gaugeName(gauge)}`}
                    onPress={() => onRemove(gauge)}
                    style={styles.remove}
                  >
                    <View style={styles.cross}>
                      <Icon glyph={X} size={space.l} />
                    </View>
                  </Touch>
                </DragArea>
              </View>
            );
          })}
          {drag && <View style={[styles.target, boxes[targetOf(drag.index, drag)]]} />}
        </ScrollView>
      </View>
      <Text kind="small" align="center" numberOfLines={1}>
        {gauges.length === 0
          ? 'No gauges yet. Add one with +.'
          : `Tap a gauge to change it. ${scrolls ? 'Hold' : 'Drag'} it${hasKeys ? ', or use the arrow keys,' : ''} to move it.`}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { flex: 1, gap: 2, paddingHorizontal: space.m, paddingBottom: 2, overflow: 'hidden', userSelect: 'none' },
  grid: { flex: 1 },
  cell: { position: 'absolute' },
  lifted: { zIndex: 1, opacity: 0.85 },
  outline: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS, borderColor: theme.outline },
  target: {
    position: 'absolute',
    borderWidth: 3,
    borderRadius: RADIUS,
    borderColor: theme.accent,
    pointerEvents: 'none',
  },
  remove: {
    position: 'absolute',
    right: 0,
    width: touch.finger,
    height: touch.finger,
    maxHeight: '100%',
    alignItems: 'flex-end',
  },
  cross: {
    padding: space.xs,
    borderTopRightRadius: RADIUS,
    borderBottomLeftRadius: RADIUS,
    backgroundColor: theme.line,
  },
}));
