import { useRef } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

export interface Offset {
  dx: number;
  dy: number;
}

interface DragAreaProps extends ViewProps {
  /** A drag then begins with a hold, and any other scrolls. */
  isInScroll?: boolean;
  onMove?(offset: Offset): void;
  onDrop(offset: Offset): void;
}

/** Less than this is a shaky press. */
const DRAG_FROM = 12;
const HOLD_MS = 300;

/** Takes over a press on anything inside it, by finger or mouse, once that turns into a drag. */
export function DragArea({ isInScroll, onMove, onDrop, ...view }: DragAreaProps) {
  // A pan's own translation leaves out the move that began it, which is most of a quick flick.
  const pressed = useRef({ absoluteX: 0, absoluteY: 0 });
  const offsetOf = ({ absoluteX, absoluteY }: typeof pressed.current) => ({
    dx: absoluteX - pressed.current.absoluteX,
    dy: absoluteY - pressed.current.absoluteY,
  });
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: DRAG_FROM,
    activateAfterLongPress: isInScroll ? HOLD_MS : 0,
    onBegin: (event) => (pressed.current = event),
    onUpdate: (event) => onMove?.(offsetOf(event)),
    onDeactivate(event) {
      if (Platform.OS === 'web') swallowClick();
      onDrop(event.canceled ? { dx: 0, dy: 0 } : offsetOf(event));
    },
  });
  return (
    <GestureDetector gesture={pan} touchAction={isInScroll ? 'pan-y' : 'pinch-zoom'}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}

/** A browser ends a mouse's drag with a click on the button where it began. */
function swallowClick() {
  window.addEventListener('click', (click) => click.stopPropagation(), {
    capture: true,
    once: true,
    signal: AbortSignal.timeout(0),
  });
}
