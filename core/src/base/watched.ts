import { createListeners, type Subscribe } from './listeners.ts';

/** An immutable value that is replaced over time. */
export interface Watched<T> {
  get(): T;
  subscribe: Subscribe<T>;
}

export interface Settable<T> extends Watched<T> {
  set(value: T): void;
  /** Replaces the given fields, and tells nobody if they are unchanged. */
  patch(fields: Partial<T>): void;
}

export function watched<T>(initial: T): Settable<T> {
  const { subscribe, emit } = createListeners<T>();
  let current = initial;
  function set(value: T) {
    if (Object.is(value, current)) return;
    current = value;
    emit(value);
  }
  function patch(fields: Partial<T>) {
    const keys = Object.keys(fields) as (keyof T)[];
    if (keys.some((key) => !Object.is(fields[key], current[key]))) set({ ...current, ...fields });
  }
  return { get: () => current, subscribe, set, patch };
}
