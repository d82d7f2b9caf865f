import { useEffect } from 'react';
import { useIsPlaying, type Scene } from '../chart/scene';

/** While playing, moves the cursor at the pace that the lap was driven and keeps it in view. */
export function usePlayback({ playhead, viewport, axis, comparison }: Scene) {
  const isPlaying = useIsPlaying(playhead);
  const { timeMs } = comparison.stretches[0];
  useEffect(() => {
    if (!isPlaying) return;
    if (playhead.elapsedMs.get() >= timeMs) playhead.seek(0);
    let lastMs: number | undefined;
    let frame = requestAnimationFrame(function advance(nowMs) {
      const elapsedMs = Math.min(timeMs, playhead.elapsedMs.get() + nowMs - (lastMs ?? nowMs));
      lastMs = nowMs;
      playhead.elapsedMs.set(elapsedMs);
      viewport.reveal(axis.placeOf(elapsedMs) / axis.length);
      if (elapsedMs < timeMs) frame = requestAnimationFrame(advance);
      else playhead.isPlaying.set(false);
    });
    return () => cancelAnimationFrame(frame);
  }, [isPlaying, playhead, viewport, axis, timeMs]);
}
