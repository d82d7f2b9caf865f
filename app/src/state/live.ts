import { configureStore, createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Watched } from '@rtd/core/base/watched';
import type { Readings } from '@rtd/core/channels/readings';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import { isEqual, mapValues } from 'es-toolkit';
import { useSelector } from 'react-redux';

type Parts = Cockpit['parts'];

export type LiveState = { [Name in keyof Parts]: ReturnType<Parts[Name]['state']['get']> } & {
  /** Each fresh channel's value by name, five times a second: for lists. Gauges read `readings` themselves. */
  latest: Record<string, number | undefined>;
};

const changed = createAction<Partial<LiveState>>('cockpit/changed');

/** Redux holds the state of each part of the cockpit, under the part's name. */
export function createStore({ parts, readings, feed }: Cockpit) {
  const initial = { ...mapValues(parts, ({ state }) => state.get()), latest: {} } as LiveState;
  const store = configureStore({
    reducer: (state: LiveState = initial, action: UnknownAction) =>
      changed.match(action) ? { ...state, ...action.payload } : state,
    // The checks would walk a day's laps and a whole configuration on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
  for (const [name, { state }] of Object.entries<{ state: Watched<unknown> }>(parts)) {
    state.subscribe(() => store.dispatch(changed({ [name]: state.get() })));
  }
  feed.onTick(() => {
    const latest = latestOf(readings);
    if (!isEqual(latest, store.getState().latest)) store.dispatch(changed({ latest }));
  });
  return store;
}

function latestOf({ measured, computed, value }: Readings) {
  const entries = [...measured.get(), ...computed.get()].map(({ name }) => [name, value(name)] as const);
  return Object.fromEntries(entries.filter(([, reading]) => !Number.isNaN(reading)));
}

export const useLive = useSelector.withTypes<LiveState>();
