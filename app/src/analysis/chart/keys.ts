import { cornerOnAxis } from '@rtd/core/analysis/chart/strips';
import { padded } from '@rtd/core/channels/scale';
import { clamp } from 'es-toolkit';
import type { Scene } from './scene';

const ZOOM_STEP = 1.6;
/** In widths of the chart. */
const KEY_STEP = { cursor: 1 / 200, pan: 1 / 5 };

/** One line of the list of keys, and what each of its keys does. */
export interface Shortcut<Target> {
  shown: string;
  does: string;
  /** By `nameOfKey`. */
  keys: Record<string, (target: Target) => unknown>;
}

/** A letter's case and the Shift that types a sign do not count. */
const nameOfKey = ({ key, shiftKey }: KeyboardEvent) =>
  key.length === 1 ? key.toLowerCase() : shiftKey ? `Shift+${key}` : key;

/** What the key does, if it is one of these and no one else has taken it. */
export function actionFor<Target>(shortcuts: readonly Shortcut<Target>[], event: KeyboardEvent) {
  if (event.defaultPrevented || event.metaKey) return undefined;
  // Many keyboards type brackets with AltGr, which arrives as Ctrl and Alt.
  if ((event.ctrlKey || event.altKey) && !event.getModifierState('AltGraph')) return undefined;
  const name = nameOfKey(event);
  return shortcuts.find(({ keys }) => Object.hasOwn(keys, name))?.keys[name];
}

const fractionAt = ({ axis }: Scene, elapsedMs: number) => axis.placeOf(elapsedMs) / axis.length;
const cursorAcross = (scene: Scene) => scene.viewport.acrossOf(fractionAt(scene, scene.playhead.elapsedMs.get()));

/** `across` runs from 0 at the chart's left edge to 1 at its right. */
export function pointAt({ viewport, axis, playhead }: Scene, across: number) {
  playhead.seek(axis.elapsedOf(viewport.fractionAt(across) * axis.length));
}

function moveTo(scene: Scene, across: number) {
  pointAt(scene, across);
  scene.viewport.reveal(scene.viewport.fractionAt(across));
}

export const zoomAtCursor = (scene: Scene, direction: 1 | -1) =>
  scene.viewport.zoom(ZOOM_STEP ** direction, clamp(cursorAcross(scene), 0, 1));

export function toggleSecondCursor({ playhead: { secondMs, elapsedMs } }: Scene) {
  secondMs.set(secondMs.get() === undefined ? elapsedMs.get() : undefined);
}

function zoomToCursors(scene: Scene) {
  const { elapsedMs, secondMs } = scene.playhead;
  const ends = [elapsedMs.get(), secondMs.get() ?? elapsedMs.get()].map((ms) => fractionAt(scene, ms));
  if (ends[0] !== ends[1]) scene.viewport.show(padded({ from: Math.min(...ends), to: Math.max(...ends) }));
}

function stepCorner({ comparison, axis, playhead, opened, openCorner }: Scene, by: 1 | -1) {
  const { corners } = comparison;
  const place = axis.placeOf(playhead.elapsedMs.get());
  const here = corners.find((corner) => cornerOnAxis(corner, comparison, axis).to > place) ?? corners.at(-1);
  const next = opened ? corners.at((opened.corner.ordinal - 1 + by) % corners.length) : here;
  if (next) openCorner(next);
}

export const CHART_KEYS: Shortcut<Scene>[] = [
  {
    shown: 'Left, Right',
    does: 'Move the cursor',
    keys: {
      ArrowLeft: (scene) => moveTo(scene, cursorAcross(scene) - KEY_STEP.cursor),
      ArrowRight: (scene) => moveTo(scene, cursorAcross(scene) + KEY_STEP.cursor),
    },
  },
  {
    shown: 'Home, End',
    does: 'To the start, or the end',
    keys: {
      Home: (scene) => moveTo(scene, scene.viewport.acrossOf(0)),
      End: (scene) => moveTo(scene, scene.viewport.acrossOf(1)),
    },
  },
  {
    shown: 'Shift with Left, Right',
    does: 'Pan',
    keys: {
      'Shift+ArrowLeft': ({ viewport }) => viewport.pan(-KEY_STEP.pan),
      'Shift+ArrowRight': ({ viewport }) => viewport.pan(KEY_STEP.pan),
    },
  },
  {
    shown: '+, −',
    does: 'Zoom in, or out',
    keys: {
      '+': (scene) => zoomAtCursor(scene, 1),
      '=': (scene) => zoomAtCursor(scene, 1),
      '-': (scene) => zoomAtCursor(scene, -1),
    },
  },
  { shown: '0', does: 'Show all', keys: { 0: ({ viewport }) => viewport.showAll() } },
  {
    shown: '[, ]',
    does: 'The corner before, or the next',
    keys: { '[': (scene) => stepCorner(scene, -1), ']': (scene) => stepCorner(scene, 1) },
  },
  { shown: 'D', does: 'Put the second cursor down, or take it up', keys: { d: toggleSecondCursor } },
  { shown: 'Z', does: 'Zoom to between the cursors', keys: { z: zoomToCursors } },
  {
    shown: 'Space',
    does: 'Play, or pause',
    keys: { ' ': ({ playhead: { isPlaying } }) => isPlaying.set(!isPlaying.get()) },
  },
];
