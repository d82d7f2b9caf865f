import { configureStore, createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Watched } from '@rtd/core/base/watched';
import type { Channel } from '@rtd/core/channels/channel';
import type { Cockpit } from '@rtd/core/cockpit/cockpit';
import type { Preferences } from '@rtd/core/database/preferences';
import type { LinkCounts } from '@rtd/core/logger/counts';
import type { LoggerStatus } from '@rtd/core/logger/status';
import type { RescueState } from '@rtd/core/storage/rescue/rescuer';
import type { StorageState } from '@rtd/core/storage/soundDatabase';
import { shallowEqual, useSelector, useStore } from 'react-redux';

type Parts = Cockpit['parts'];
type PartStates = { [Name in keyof Parts]: ReturnType<Parts[Name]['state']['get']> };

/** Each fresh channel's value by name. */
export type Latest = Record<string, number | undefined>;

/** Absent on the pit wall. Each part of the cockpit has its state here, under the part's name. */
interface CockpitState extends PartStates {
  measuredChannels: readonly Channel[];
  /** Those, and then our own. */
  channels: readonly Channel[];
  loggerStatus: LoggerStatus | null;
  storage: StorageState;
  rescue: RescueState | null;
  /** These three are read five times a second. Gauges draw more often, and read `readings` themselves. */
  latest: Latest;
  linkCounts: LinkCounts;
  sessionMs: number;
}

/** Everything in memory that a screen can show. */
export interface LiveState extends CockpitState {
  /** This device's clock, five times a second. */
  monotonicMs: number;
  preferences: Preferences;
  [shared: `shared/${string}`]: unknown;
}

export const changed = createAction<Partial<LiveState>>('live/changed');

function reducer(state = {} as LiveState, action: UnknownAction) {
  const next = changed.match(action) ? { ...state, ...action.payload } : state;
  return shallowEqual(next, state) ? state : next;
}

export const createStore = () =>
  configureStore({
    reducer,
    // The checks would walk a day's laps and a whole setup on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });

export type Store = ReturnType<typeof createStore>;

/** Keeps each of these values of the core in the store, under its name. */
export function mirror(store: Store, values: { [Name in keyof LiveState]?: Watched<LiveState[Name]> }) {
  for (const [name, value] of Object.entries(values) as [string, Watched<unknown>][]) {
    const copy = () => store.dispatch(changed({ [name]: value.get() }));
    value.subscribe(copy);
    copy();
  }
}

/** The one way in which a screen reads live state. It renders again when the selector's result changes. */
export const useLive = useSelector.withTypes<LiveState>();

/** For what changes all the time and is costly to draw: it renders again once in each period at most. */
export function useLiveEvery<T>(periodMs: number, select: (state: LiveState) => T): T {
  return useLive(
    (state) => ({ period: Math.floor(state.monotonicMs / periodMs), value: select(state) }),
    (one, other) => one.period === other.period || Object.is(one.value, other.value),
  ).value;
}

/** For actions that depend on the state at the moment when they are taken. */
export const useLiveStore = useStore.withTypes<Store>();
