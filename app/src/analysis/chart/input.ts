import type { Range } from '@rtd/core/channels/scale';
import { clamp } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import {
  PointerType,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { actionFor, CHART_KEYS, pointAt } from './keys';
import { useScene, type Scene } from './scene';

const WHEEL_PX_PER_DOUBLING = 240;
/** A mouse that moves less is clicking. */
const LEAST_DRAG_PX = 6;

export const KEYS_HELP =
  'Arrow keys move the cursor, and with Shift they pan. Plus and minus zoom, 0 shows all, Space plays.';

/** A swipe up or down is left to the page. The detector takes `touchAction` too, but loses it with each new setup. */
const inScroll = <Config>(config: Config): Config => ({ ...config, disableReanimated: true, touchAction: 'pan-y' });

/** One finger moves the cursor, and two pinch and pan. */
export function useChartGestures(width: number) {
  const scene = useScene();
  const tap = useTapGesture(
    inScroll({
      maxDistance: 8,
      onActivate: ({ x }) => pointAt(scene, x / width),
    }),
  );
  const pan = usePanGesture(
    inScroll({
      averageTouches: true,
      activeOffsetX: [-4, 4],
      onUpdate({ x, changeX, numberOfPointers, pointerType }) {
        if (pointerType === PointerType.MOUSE && Platform.OS === 'web') return;
        if (numberOfPointers > 1) scene.viewport.pan(-changeX / width);
        else pointAt(scene, clamp(x / width, 0, 1));
      },
    }),
  );
  const pinch = usePinchGesture(
    inScroll({
      onUpdate: ({ scaleChange, focalX }) => scene.viewport.zoom(scaleChange, focalX / width),
    }),
  );
  return useSimultaneousGestures(tap, pan, pinch);
}

/** Hovering moves the cursor. A drag zooms to what it covers, or with Shift pans, and a click moves a second cursor. */
function listenTo(element: HTMLElement, sceneNow: () => Scene, onSelect: (across?: Range) => void) {
  const { viewport, playhead } = sceneNow();
  let drag: { startX: number; lastX: number; pans: boolean } | undefined;

  function acrossAt(clientX: number) {
    const { left, width } = element.getBoundingClientRect();
    return clamp((clientX - left) / width, 0, 1);
  }
  function selectionTo({ clientX }: PointerEvent) {
    if (!drag || drag.pans || Math.abs(clientX - drag.startX) < LEAST_DRAG_PX) return undefined;
    return { from: acrossAt(Math.min(drag.startX, clientX)), to: acrossAt(Math.max(drag.startX, clientX)) };
  }
  function onDown({ pointerType, button, clientX, shiftKey }: PointerEvent) {
    if (pointerType === 'mouse' && button === 0) drag = { startX: clientX, lastX: clientX, pans: shiftKey };
  }
  function onHover({ pointerType, buttons, clientX }: PointerEvent) {
    if (pointerType === 'mouse' && !buttons && !playhead.isPlaying.get()) pointAt(sceneNow(), acrossAt(clientX));
  }
  function onDrag(event: PointerEvent) {
    if (!drag) return;
    if (drag.pans) viewport.pan((drag.lastX - event.clientX) / element.clientWidth);
    drag.lastX = event.clientX;
    onSelect(selectionTo(event));
  }
  function onUp(event: PointerEvent) {
    const selected = selectionTo(event);
    if (selected) viewport.show({ from: viewport.fractionAt(selected.from), to: viewport.fractionAt(selected.to) });
    else if (drag && !drag.pans && playhead.secondMs.get() !== undefined)
      playhead.secondMs.set(playhead.elapsedMs.get());
    endDrag();
  }
  function endDrag() {
    drag = undefined;
    onSelect(undefined);
  }
  function onWheel(event: WheelEvent) {
    event.preventDefault();
    const { deltaX, deltaY, shiftKey, ctrlKey, clientX } = event;
    if (shiftKey || Math.abs(deltaX) > Math.abs(deltaY)) return viewport.pan((deltaX || deltaY) / element.clientWidth);
    // A pinch on a trackpad arrives as small turns of the wheel with Ctrl held.
    viewport.zoom(2 ** ((-deltaY * (ctrlKey ? 4 : 1)) / WHEEL_PX_PER_DOUBLING), acrossAt(clientX));
  }
  function onKey(event: KeyboardEvent) {
    const action = actionFor(CHART_KEYS, event);
    if (!action) return;
    event.preventDefault();
    action(sceneNow());
  }
  const listening = new AbortController();
  const options = { signal: listening.signal, passive: false };
  element.addEventListener('pointerdown', onDown, options);
  element.addEventListener('pointermove', onHover, options);
  element.addEventListener('dblclick', viewport.showAll, options);
  element.addEventListener('wheel', onWheel, options);
  element.addEventListener('keydown', onKey, options);
  window.addEventListener('pointermove', onDrag, options);
  window.addEventListener('pointerup', onUp, options);
  window.addEventListener('pointercancel', endDrag, options);
  return () => listening.abort();
}

/** A ref for the chart's view, which in a browser hears the mouse and keys, and the part of it being dragged over. */
export function useMouseAndKeys() {
  const scene = useScene();
  // A drag outlasts the scene that it began in.
  const latest = useRef(scene);
  useEffect(() => void (latest.current = scene));
  const [view, setView] = useState<unknown>(null);
  const [selected, setSelected] = useState<Range>();
  useEffect(
    () =>
      Platform.OS === 'web' && view ? listenTo(view as HTMLElement, () => latest.current, setSelected) : undefined,
    [view, scene.viewport],
  );
  return [setView, selected] as const;
}
