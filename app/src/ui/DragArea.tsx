import { useEffect, useRef, type ComponentRef } from 'react';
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
/** The library gives up a hold after a move of 15 at most, so a move of this much never starts a drag by itself. */
const BEYOND_A_HOLD = 30;

/** Takes over a press on anything inside it, by finger or mouse, once that turns into a drag. */
export function DragArea({ isInScroll, onMove, onDrop, ...view }: DragAreaProps) {
  // A pan's own translation leaves out the move that began it, which is most of a quick flick.
  const pressed = useRef({ absoluteX: 0, absoluteY: 0 });
  const offsetOf = ({ absoluteX, absoluteY }: typeof pressed.current) => ({
    dx: absoluteX - pressed.current.absoluteX,
    dy: absoluteY - pressed.current.absoluteY,
  });
  const area = useRef<ComponentRef<typeof View>>(null);
  const isDragging = useRef(false);
  useEffect(() => {
    if (Platform.OS === 'web' && isInScroll) return keepFromScrolling(area.current, () => isDragging.current);
  }, [isInScroll]);
  const pan = usePanGesture({
    disableReanimated: true,
    minDistance: isInScroll ? BEYOND_A_HOLD : DRAG_FROM,
    // To an iPhone, a hold of 0 ms is not the same as none: the drag would begin on touching, and cancel every tap.
    activateAfterLongPress: isInScroll ? HOLD_MS : undefined,
    // @ts-expect-error The types offer this only on the detector, which loses it each time the gesture is set up again.
    touchAction: isInScroll ? 'pan-y' : 'pinch-zoom',
    onBegin: (event) => (pressed.current = event),
    onActivate: () => (isDragging.current = true),
    onUpdate: (event) => onMove?.(offsetOf(event)),
    onDeactivate(event) {
      isDragging.current = false;
      if (Platform.OS === 'web') swallowClick();
      onDrop(event.canceled ? { dx: 0, dy: 0 } : offsetOf(event));
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <View ref={area} collapsable={false} {...view} />
    </GestureDetector>
  );
}

/** A browser reads `touch-action` only as the finger lands, and would still take a held drag for a scroll. */
function keepFromScrolling(view: unknown, isDragging: () => boolean) {
  const element = view as HTMLElement;
  const refuse = (move: Event) => isDragging() && move.preventDefault();
  element.addEventListener('touchmove', refuse, { passive: false });
  return () => element.removeEventListener('touchmove', refuse);
}

/** A browser ends a mouse's drag with a click on the button where it began. */
function swallowClick() {
  window.addEventListener('click', (click) => click.stopPropagation(), {
    capture: true,
    once: true,
    signal: AbortSignal.timeout(0),
  });
}
