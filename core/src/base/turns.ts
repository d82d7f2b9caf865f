import { Mutex } from 'es-toolkit';

/** Gives a function that runs each piece of work after the last has finished or failed. */
export function createTurns() {
  const mutex = new Mutex();
  return async function inTurn<T>(work: () => T | Promise<T>): Promise<T> {
    await mutex.acquire();
    try {
      return await work();
    } finally {
      mutex.release();
    }
  };
}
