import type { Box } from '@rtd/core/base/boxes';
import { fitLayout, type Needs } from '@rtd/core/panels/fitting';
import type { Layout, PlacedPanel } from '@rtd/core/panels/layout';
import { keyBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { Offset } from '../ui/DragArea';
import { themedStyles } from '../ui/theme';
import { RADIUS, space, touch } from '../ui/tokens';
import type { Size } from '../ui/useSize';
import { Handles, type Change } from './Handles';
import { PanelView, type ShownPanel } from './PanelView';

/** Room for the handles. */
const LEAST: Size = { width: 4 * touch.least, height: 2 * touch.least + 2 };

interface PanelGridProps<Subject> {
  panels: ShownPanel<Subject>[];
  size: Size;
  isArranging?: boolean;
  onChange(layout: Layout): unknown;
}

export function PanelGrid<Subject>({ panels, size, isArranging, onChange }: PanelGridProps<Subject>) {
  const styles = useStyles();
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  const [drag, setDrag] = useState<Offset & { index: number; change: Change }>();
  const [contentHeights, setContentHeights] = useState<Record<string, number>>({});
  // A browser's scroll bar takes some of the room.
  const [width, setWidth] = useState(size.width);
  // Made once, so that a drag does not draw what is in the panels again.
  const views = useMemo(() => panels.map((panel) => <PanelView key={panel.placed.id} panel={panel} />), [panels]);

  const byId = keyBy(panels, ({ placed }) => placed.id);
  function needsOf({ id }: PlacedPanel): Needs {
    const { least, fills = false } = byId[id].kind ?? {};
    return { ...LEAST, ...least, contentHeight: fills ? undefined : (contentHeights[id] ?? LEAST.height) };
  }
  const room = { width: Math.min(width, size.width), height: size.height, gap: space.s };
  const layout = panels.map(({ placed }) => placed);
  const fitted = fitLayout(layout, room, needsOf);
  const shown = drag ? fitLayout(fitted[drag.change](drag.index, drag.dx, drag.dy), room, needsOf) : fitted;

  const showLast = useEffectEvent(() => scroll.current?.scrollTo({ y: fitted.boxes.at(-1)?.top }));
  const count = useRef(panels.length);
  useEffect(() => {
    if (panels.length === count.current + 1) showLast();
    count.current = panels.length;
  }, [panels.length]);

  function boxOf(index: number): Box {
    if (drag?.index !== index || drag.change === 'resize') return shown.boxes[index];
    const box = fitted.boxes[index];
    return { ...box, left: box.left + drag.dx, top: box.top + drag.dy };
  }

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      scrollEnabled={!drag}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      <View
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
        style={{ height: Math.max(fitted.height, shown.height) }}
      >
        {panels.map((panel, index) => {
          const { id } = panel.placed;
          const fills = panel.kind?.fills;
          return (
            <View key={id} style={[styles.cell, boxOf(index), drag?.index === index && styles.lifted]}>
              <View {...(isArranging && COVERED)} style={styles.fill}>
                {fills ? (
                  views[index]
                ) : (
                  <ScrollView
                    nestedScrollEnabled
                    alwaysBounceVertical={false}
                    keyboardShouldPersistTaps="handled"
                    tabIndex={contentHeights[id] > shown.boxes[index].height + 1 ? 0 : undefined}
                    contentContainerStyle={fitted.shape === 'grid' && styles.grows}
                  >
                    <View
                      onLayout={({ nativeEvent }) => {
                        const height = Math.ceil(nativeEvent.layout.height);
                        if (height > 0)
                          setContentHeights((was) => (was[id] === height ? was : { ...was, [id]: height }));
                      }}
                      style={[styles.grows, { minHeight: needsOf(panel.placed).height }]}
                    >
                      {views[index]}
                    </View>
                  </ScrollView>
                )}
              </View>
              {isArranging && (
                <Handles
                  panel={panel}
                  canResize={fills || fitted.shape === 'grid'}
                  onDrag={(change, offset) => setDrag({ index, change, ...offset })}
                  onDrop={(change, { dx, dy }) => {
                    setDrag(undefined);
                    onChange(fitted[change](index, dx, dy));
                  }}
                  onStep={(change, { across, down }) =>
                    onChange(fitted[change === 'move' ? 'stepPlace' : 'stepSize'](index, across, down))
                  }
                />
              )}
            </View>
          );
        })}
        {drag && <View style={[styles.target, shown.boxes[drag.index]]} />}
      </View>
    </ScrollView>
  );
}

/** `inert` keeps a browser's Tab key out. */
const COVERED = { 'aria-hidden': true, inert: true };

const useStyles = themedStyles((theme) => ({
  cell: { position: 'absolute' },
  fill: { flex: 1 },
  grows: { flexGrow: 1 },
  lifted: { zIndex: 1, opacity: 0.85 },
  target: {
    position: 'absolute',
    zIndex: 2,
    borderWidth: 3,
    borderRadius: RADIUS,
    borderColor: theme.accent,
    pointerEvents: 'none',
  },
}));
