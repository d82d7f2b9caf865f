import { rulesPreference } from '@rtd/core/alarms/rule';
import { screensPreference } from '@rtd/core/dash/screens';
import type { ScreenSet } from '@rtd/core/dash/screensFile';
import { useState } from 'react';
import { useCockpit } from '../../state/contexts';
import { usePreference } from '../../state/preferences';

/** Every edit is stored at once, and can be undone until edit mode ends. */
export function useEdits() {
  const { store } = useCockpit().dash;
  const [screens] = usePreference(screensPreference);
  const [rules] = usePreference(rulesPreference);
  const [history, setHistory] = useState<ScreenSet[]>([]);
  const remember = () => setHistory([...history, { screens, rules }]);

  return {
    screens,
    rules,
    remember,
    change(next: Partial<ScreenSet>) {
      remember();
      return store({ screens, rules, ...next });
    },
    canUndo: history.length > 0,
    undo() {
      setHistory(history.slice(0, -1));
      return store(history.at(-1)!);
    },
  };
}

export type Edits = ReturnType<typeof useEdits>;
