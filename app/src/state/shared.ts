import type { UnknownAction } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { changed, type LiveState } from './live';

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

export function useTrueWhileMounted(shared: Shared<boolean>) {
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(shared.set(true));
    return () => void dispatch(shared.set(false));
  }, [dispatch, shared]);
}
