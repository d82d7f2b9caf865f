import type { UnknownAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { changed, useLive, type LiveState } from './live';

/** State that several screens share, kept in the store: `useLive(it.get)` and `dispatch(it.set(value))`. */
export interface Shared<T> {
  get(state: LiveState): T;
  set(value: T): UnknownAction;
}

export function defineShared<T>(name: string, initial: T): Shared<T> {
  const key = `shared/${name}` as const;
  return {
    get: (state) => (key in state ? (state[key] as T) : initial),
    set: (value) => changed({ [key]: value }),
  };
}

/** `useState` for what has been typed into a page and not yet sent. It is still there on coming back. */
export function useUnsent<T>(name: string, initial: T) {
  const dispatch = useDispatch();
  const unsent = defineShared(`unsent/${name}`, initial);
  return [useLive(unsent.get), (value: T) => void dispatch(unsent.set(value))] as const;
}

export function useTrueWhileMounted(shared: Shared<boolean>) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(shared.set(true));
    return () => void dispatch(shared.set(false));
  }, [dispatch, shared]);
}
