import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import {
  PointerType,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useScene, type Scene } from './scene';

const ZOOM_STEP = 1.6;
const WHEEL_PX_PER_DOUBLING = 240;
/** In widths of the chart. */
const KEY_STEP = { cursor: 1 / 200, pan: 1 / 5 };

export const KEYS_HELP =
  'Arrow keys move the cursor, and with Shift they pan. Plus and minus zoom, 0 shows all, Space plays.';

const cursorAcross = ({ viewport, axis, playhead }: Scene) =>
  viewport.acrossOf(axis.placeOf(playhead.elapsedMs.get()) / axis.length);

function pointAt({ viewport, axis, playhead }: Scene, across: number) {
  playhead.seek(axis.elapsedOf(viewport.fractionAt(across) * axis.length));
}

export const zoomAtCursor = (scene: Scene, direction: 1 | -1) =>
  scene.viewport.zoom(ZOOM_STEP ** direction, clamp(cursorAcross(scene), 0, 1));

/** One finger moves the cursor, and two pinch and pan. A mouse pans by dragging, since hovering moves the cursor. */
export function useChartGestures(width: number) {
  const scene = useScene();
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 8,
    onActivate: ({ x }) => pointAt(scene, x / width),
  });
  const pan = usePanGesture({
    disableReanimated: true,
    averageTouches: true,
    activeOffsetX: [-4, 4],
    onUpdate({ x, changeX, numberOfPointers, pointerType }) {
      if (numberOfPointers > 1 || pointerType === PointerType.MOUSE) scene.viewport.pan(-changeX / width);
      else pointAt(scene, clamp(x / width, 0, 1));
    },
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange, focalX }) => scene.viewport.zoom(scaleChange, focalX / width),
  });
  return useSimultaneousGestures(tap, pan, pinch);
}

function actionFor(scene: Scene, { key, shiftKey }: KeyboardEvent): (() => void) | undefined {
  const { viewport, playhead } = scene;
  function step(direction: number) {
    if (shiftKey) return viewport.pan(direction * KEY_STEP.pan);
    const across = cursorAcross(scene) + direction * KEY_STEP.cursor;
    pointAt(scene, across);
    viewport.reveal(viewport.fractionAt(across));
  }
  const zoomIn = () => zoomAtCursor(scene, 1);
  return {
    ArrowLeft: () => step(-1),
    ArrowRight: () => step(1),
    '+': zoomIn,
    '=': zoomIn,
    '-': () => zoomAtCursor(scene, -1),
    '0': viewport.showAll,
    ' ': () => playhead.isPlaying.set(!playhead.isPlaying.get()),
  }[key];
}

function listenTo(element: HTMLElement, scene: Scene) {
  const { viewport, playhead } = scene;
  function acrossOf({ clientX }: MouseEvent) {
    const { left, width } = element.getBoundingClientRect();
    return (clientX - left) / width;
  }
  function onHover(event: PointerEvent) {
    if (event.pointerType === 'mouse' && !event.buttons && !playhead.isPlaying.get()) pointAt(scene, acrossOf(event));
  }
  function onWheel(event: WheelEvent) {
    event.preventDefault();
    const { deltaX, deltaY, shiftKey, ctrlKey } = event;
    if (shiftKey || Math.abs(deltaX) > Math.abs(deltaY)) return viewport.pan((deltaX || deltaY) / element.clientWidth);
    // A pinch on a trackpad arrives as small turns of the wheel with Ctrl held.
    viewport.zoom(2 ** ((-deltaY * (ctrlKey ? 4 : 1)) / WHEEL_PX_PER_DOUBLING), acrossOf(event));
  }
  function onKey(event: KeyboardEvent) {
    const action = actionFor(scene, event);
    if (!action || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    action();
  }
  const listening = new AbortController();
  const options = { signal: listening.signal, passive: false };
  element.addEventListener('pointermove', onHover, options);
  element.addEventListener('wheel', onWheel, options);
  element.addEventListener('keydown', onKey, options);
  return () => listening.abort();
}

/** A ref for the chart's view, which in a browser is an element that hears the wheel, hovering and keys. */
export function useMouseAndKeys() {
  const scene = useScene();
  const [view, setView] = useState<unknown>(null);
  useEffect(() => (Platform.OS === 'web' && view ? listenTo(view as HTMLElement, scene) : undefined), [view, scene]);
  return setView;
}
