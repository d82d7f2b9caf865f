import { watched } from '@rtd/core/base/watched';
import { afterEach, expect, test, vi } from 'vitest';
import { onceAtRest } from './atRest';

afterEach(() => vi.useRealTimers().unstubAllGlobals());

test('a pan on a device that takes 200 ms over each frame is not at rest until it ends', () => {
  vi.useFakeTimers();
  vi.stubGlobal('requestAnimationFrame', (draw) => setTimeout(draw, 200));
  vi.stubGlobal('cancelAnimationFrame', clearTimeout);
  const [place, onRest] = [watched(0), vi.fn()];
  onceAtRest(place, onRest);
  for (let frame = 1; frame <= 10; frame++) {
    place.set(frame);
    vi.advanceTimersByTime(200);
  }
  expect(onRest).not.toHaveBeenCalled();
  vi.advanceTimersByTime(2000);
  expect(onRest).toHaveBeenCalledOnce();
});
