import { withLap } from '@rtd/core/analysis/picks';
import { isSameStretch } from '@rtd/core/analysis/stretch';
import { range } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { useToasts } from '../../state/toasts';
import { useHasOpenSheet } from '../../ui/layers';
import { actionFor, CHART_KEYS, type Shortcut } from '../chart/keys';
import type { Scene } from '../chart/scene';
import type { OpenSession } from './kind';
import type { Sheets } from './useSheets';

export interface Keyed {
  scene: Scene;
  subject: OpenSession;
  sheets: Sheets;
  swapAxis(): unknown;
  isArranging: boolean;
  setArranging(isArranging: boolean): void;
  listKeys(): void;
}

function stepLap({ subject: { laps, picks, coming = picks, onPick } }: Keyed, by: 1 | -1) {
  const next = laps[laps.findIndex((lap) => isSameStretch(lap, coming.laps[0])) + by];
  return next && onPick(withLap(coming, 0, next, laps));
}

function toggleMaximised({ sheets: { sheet, isMaximised, showPanel } }: Keyed) {
  const main = sheet.layout.find(({ kind }) => kind === 'traces') ?? sheet.layout.at(0);
  showPanel(isMaximised ? undefined : main?.id);
}

const openSheetAt = (index: number) => [
  index + 1,
  ({ sheets: { all, open } }: Keyed) => all[index] && open(all[index].id),
];

export const WORKBOOK_KEYS: Shortcut<Keyed>[] = [
  { shown: 'X', does: 'Plot against distance, or time', keys: { x: ({ swapAxis }) => swapAxis() } },
  {
    shown: 'P, N',
    does: 'The previous lap, or the next',
    keys: { p: (keyed) => stepLap(keyed, -1), n: (keyed) => stepLap(keyed, 1) },
  },
  { shown: '1 to 9', does: 'Open that sheet', keys: Object.fromEntries(range(9).map(openSheetAt)) },
  { shown: 'M', does: 'Maximise the traces, or restore', keys: { m: toggleMaximised } },
  {
    shown: 'A',
    does: 'Arrange the panels',
    keys: { a: ({ isArranging, setArranging }) => setArranging(!isArranging) },
  },
  {
    shown: 'Esc',
    does: 'Restore, or stop arranging',
    keys: {
      Escape: ({ sheets, setArranging }) => (sheets.isMaximised ? sheets.showPanel(undefined) : setArranging(false)),
    },
  },
  { shown: '?', does: 'List the keys', keys: { '?': ({ listKeys }) => listKeys() } },
];

/** A field or a dialog has every key, a control its Space, and whatever scrolls sideways its arrows. */
function isTaken({ key, target }: KeyboardEvent) {
  if (!(target instanceof Element)) return false;
  if (target.closest('input, textarea, video, [role=dialog]')) return true;
  if (key === ' ') return target.closest('button, [role=radio], [role=switch], [role=tab]') !== null;
  const scrolls = getComputedStyle(target).overflowX === 'auto' && target.scrollWidth > target.clientWidth;
  return scrolls && key.startsWith('Arrow');
}

/** A ref for the workbook's view. In a browser the keys work wherever the focus is, while that is what is on show. */
export function useWorkbookKeys(keyed: Keyed) {
  const [view, setView] = useState<unknown>(null);
  const hasOpenSheet = useHasOpenSheet();
  const { toastFailure } = useToasts();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    if (hasOpenSheet || isTaken(event) || (view as HTMLElement).offsetParent === null) return;
    const [onChart, onWorkbook] = [actionFor(CHART_KEYS, event), actionFor(WORKBOOK_KEYS, event)];
    if (!onChart && !onWorkbook) return;
    event.preventDefault();
    onChart?.(keyed.scene);
    Promise.resolve(onWorkbook?.(keyed)).catch(toastFailure);
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !view) return;
    const listener = (event: KeyboardEvent) => onKey(event);
    window.addEventListener('keydown', listener);
    return () => window.removeEventListener('keydown', listener);
  }, [view]);
  return setView;
}
