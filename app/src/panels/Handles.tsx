import GripVertical from 'lucide-react-native/icons/grip-vertical';
import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '../ui/Button';
import { DragArea, type Offset } from '../ui/DragArea';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { themedStyles } from '../ui/theme';
import { RADIUS, space, touch } from '../ui/tokens';
import { Touch } from '../ui/Touch';
import { CONTROL, Controls, type ShownPanel } from './PanelView';

export type Change = 'move' | 'resize';

/** By key, with the words in which a screen reader offers each. */
const STEPS = [
  { key: 'ArrowLeft', across: -1, down: 0, move: 'Move left', resize: 'Narrower' },
  { key: 'ArrowRight', across: 1, down: 0, move: 'Move right', resize: 'Wider' },
  { key: 'ArrowUp', across: 0, down: -1, move: 'Move up', resize: 'Shorter' },
  { key: 'ArrowDown', across: 0, down: 1, move: 'Move down', resize: 'Taller' },
] as const;

export interface Gestures {
  onDrag(change: Change, offset: Offset): void;
  onDrop(change: Change, offset: Offset): void;
  onStep(change: Change, step: (typeof STEPS)[number]): void;
}

interface HandlesProps<Subject> extends Gestures {
  panel: ShownPanel<Subject>;
  canResize: boolean;
}

/** Covers a panel while the panels are being arranged. */
export function Handles<Subject>({ panel, canResize, ...gestures }: HandlesProps<Subject>) {
  const styles = useStyles();
  const { title, onRemove } = panel;
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Row gap={0} style={styles.bar}>
        <Handle change="move" label={`Move ${title}`} style={styles.grip} {...gestures}>
          <Icon glyph={GripVertical} tone="accent" />
          <Text kind="strong" numberOfLines={1} fill>
            {title}
          </Text>
        </Handle>
        <Controls panel={panel} />
        <IconButton label={`Remove ${title}`} icon={X} onPress={onRemove} style={CONTROL} />
      </Row>
      {canResize && (
        <Handle change="resize" label={`Resize ${title}`} style={styles.corner} {...gestures}>
          <Icon glyph={MoveDiagonal2} tone="accent" />
        </Handle>
      )}
    </View>
  );
}

interface HandleProps extends Gestures {
  change: Change;
  label: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function Handle({ change, label, style, children, onDrag, onDrop, onStep }: HandleProps) {
  const styles = useStyles();

  function take(key: string) {
    const step = STEPS.find((step) => step.key === key);
    if (step) onStep(change, step);
    return step !== undefined;
  }

  return (
    <DragArea onMove={(offset) => onDrag(change, offset)} onDrop={(offset) => onDrop(change, offset)} style={style}>
      <Touch
        aria-label={label}
        accessibilityActions={STEPS.map((step) => ({ name: step.key, label: step[change] }))}
        onAccessibilityAction={({ nativeEvent }) => take(nativeEvent.actionName)}
        onKeyDown={(event) => {
          const { key, altKey, metaKey } = event.nativeEvent;
          if (altKey || metaKey || !take(key)) return;
          event.preventDefault();
          event.stopPropagation();
        }}
        style={styles.handle}
      >
        {children}
      </Touch>
    </DragArea>
  );
}

const useStyles = themedStyles((theme) => ({
  cover: {
    justifyContent: 'space-between',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS,
    borderColor: theme.outline,
    backgroundColor: `${theme.surface}99`,
    userSelect: 'none',
  },
  bar: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS, backgroundColor: theme.raised },
  grip: { flex: 1 },
  corner: {
    alignSelf: 'flex-end',
    borderTopLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
    backgroundColor: theme.raised,
  },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    height: touch.least,
    paddingHorizontal: space.m,
  },
}));
