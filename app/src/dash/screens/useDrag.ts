import { useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

export interface Offset {
  dx: number;
  dy: number;
}

/** Less than this is a shaky press. */
const DRAG_FROM = 12;

/** Handlers for a view that takes over a press, by finger or mouse, once it turns into a drag. */
export function useDrag(drag: {
  onMove?(offset: Offset): void;
  onDrop(offset: Offset): void;
}): GestureResponderHandlers {
  const start = useRef({ x: 0, y: 0 });
  const offsetOf = ({ nativeEvent }: GestureResponderEvent) => ({
    dx: nativeEvent.pageX - start.current.x,
    dy: nativeEvent.pageY - start.current.y,
  });
  return {
    onStartShouldSetResponderCapture({ nativeEvent }) {
      start.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      return false;
    },
    onMoveShouldSetResponderCapture: (event) => Math.hypot(...Object.values(offsetOf(event))) > DRAG_FROM,
    onResponderTerminationRequest: () => false,
    onResponderMove: (event) => drag.onMove?.(offsetOf(event)),
    onResponderRelease: (event) => drag.onDrop(offsetOf(event)),
    onResponderTerminate: () => drag.onDrop({ dx: 0, dy: 0 }),
  };
}
