/** Ends a subscription or a timer. */
export type Stop = () => void;
export type Subscribe<T> = (listener: (event: T) => void) => Stop;

/** Listeners are called in the order they subscribed. With `onFault`, one that throws does not stop the rest. */
export function createListeners<T = void>(onFault?: (error: unknown) => void) {
  let listeners: readonly ((event: T) => void)[] = [];
  const subscribe: Subscribe<T> = (listener) => {
    listeners = [...listeners, listener];
    return () => {
      listeners = listeners.filter((other) => other !== listener);
    };
  };
  function emit(event: T) {
    for (const listener of listeners) {
      try {
        listener(event);
      } catch (error) {
        if (!onFault) throw error;
        onFault(error);
      }
    }
  }
  return { subscribe, emit };
}
