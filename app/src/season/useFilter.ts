import type { Filter, Known } from '@rtd/core/season/filters';
import { tyresRun } from '@rtd/core/season/tyreSets';
import { carNameOf } from '@rtd/core/sessions/cars';
import type { Session } from '@rtd/core/sessions/session';
import { sheetEntries } from '@rtd/core/setupSheet/sheet';
import { readField } from '@rtd/core/setupSheet/store';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { useRouter } from '../navigation/routes';
import { useLive } from '../state/live';
import { defineShared } from '../state/shared';
import { useStored, type Stored } from '../state/stored';

const listFilter = defineShared<Filter>('sessionFilter', {});

/** What the list of sessions is narrowed to. */
export function useFilter() {
  const dispatch = useDispatch();
  const { openTab } = useRouter();
  const setFilter = (filter: Filter) => void dispatch(listFilter.set(filter));
  function listSessions(filter: Filter) {
    setFilter(filter);
    openTab('Analysis');
  }
  return { filter: useLive(listFilter.get), setFilter, listSessions };
}

/** What a sheet says also depends on the sessions before it. */
export const writesToSheets: Stored<unknown>['follows'] = (write) =>
  write.to === 'session' || write.kind === sheetEntries.name;

export function useTyresRun(sessions: readonly Session[]) {
  const { data: said } = useStored({
    queryKey: ['tyreSetsSaid'],
    read: (storage) => readField(storage, 'tyreSet'),
    follows: writesToSheets,
    staleTime: Infinity,
  });
  return useMemo(() => (said ? tyresRun(sessions, said) : undefined), [sessions, said]);
}

export function useKnown(sessions: readonly Session[]): Known {
  const tyres = useTyresRun(sessions);
  const all = useLive(({ carChoice }) => carChoice.all);
  return useMemo(
    () => ({
      tyres: tyres ?? new Map(),
      carNameOf: (session) => carNameOf(session, all),
    }),
    [tyres, all],
  );
}
