import { createTurns } from '@rtd/core/base/turns';
import { nextSheetPreference, type Said, type SetupSheet } from '@rtd/core/setupSheet/sheet';
import { enterOnSheet, readLatestSheets, readSheets } from '@rtd/core/setupSheet/store';
import { difference, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { writesToSheets } from '../season/useFilter';
import { useCockpit } from '../state/contexts';
import { useSettings } from '../state/preferences';
import { useStored } from '../state/stored';

export const useSheets = (sessionId: string) =>
  useStored({
    queryKey: ['setupSheets', sessionId],
    read: (storage) => readSheets(storage, sessionId),
    follows: writesToSheets,
  });

export const useLatestSheets = (carId: string) =>
  useStored({
    queryKey: ['latestSetupSheets', carId],
    read: async (storage) => ({ latest: await readLatestSheets(storage, carId), utcMs: storage.clock.utcMs() }),
    follows: writesToSheets,
  });

/** What is entered shows at once, so that quick taps on a stepper all count. */
export function useOutingSheet(sessionId: string, atMs: number, stored: SetupSheet) {
  const cockpit = useCockpit();
  const { refetch } = useSheets(sessionId);
  const [inTurn] = useState(createTurns);
  const [unsaved, setUnsaved] = useState<Said[]>([]);

  async function onEnter(said: Said[]) {
    if (said.length === 0) return;
    setUnsaved((before) => [...before, ...said]);
    try {
      await inTurn(() => enterOnSheet(cockpit, sessionId, atMs, said).then(() => refetch()));
    } finally {
      setUnsaved((before) => difference(before, said));
    }
  }

  const lines = unsaved.map(({ field, value }) => [field, { value, source: 'entered' }]);
  return { sheet: { ...stored, ...Object.fromEntries(lines) } as SetupSheet, onEnter };
}

export function useEnterOnNextSheet() {
  const { get, set } = useSettings();
  return (said: Said[]) =>
    set(
      nextSheetPreference,
      uniqBy([...said, ...get(nextSheetPreference)], ({ field }) => field),
    );
}
