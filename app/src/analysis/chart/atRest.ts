import type { Watched } from '@rtd/core/base/watched';
import { debounce } from 'es-toolkit';

const REST = { ms: 150, frames: 3 };

/**
 * Calls back each time that it has stopped changing, until the function returned is called. Frames are counted as well as
 * time, or one slow frame would pass for a rest, and the work done at rest would make the next one slower still.
 */
export function onceAtRest(moving: Pick<Watched<unknown>, 'subscribe'>, onRest: () => void) {
  let frame: number | undefined;
  const countDown = (frames: number) =>
    frames > 0 ? void (frame = requestAnimationFrame(() => countDown(frames - 1))) : onRest();
  const wait = debounce(() => countDown(REST.frames), REST.ms);
  function stopWaiting() {
    wait.cancel();
    if (frame !== undefined) cancelAnimationFrame(frame);
    frame = undefined;
  }
  const unsubscribe = moving.subscribe(() => {
    stopWaiting();
    wait();
  });
  wait();
  return () => {
    unsubscribe();
    stopWaiting();
  };
}
