import type { Playhead } from '@rtd/core/analysis/chart/viewport';
import { clamp } from 'es-toolkit';
import type { VideoPlayer } from 'expo-video';

/** While playing, the picture sets the pace: the cursor is put right once it is this far off. */
const DRIFT_MS = 60;

export function seekVideo(player: VideoPlayer, seconds: number) {
  player.currentTime = clamp(seconds, 0, player.duration);
}

/** Ties a loaded video to the cursor, until the function returned is called. `startMs` is where the lap begins in it. */
export function follow(player: VideoPlayer, { elapsedMs, isPlaying, onSeek }: Playhead, startMs: number) {
  const cursorS = () => (startMs + elapsedMs.get()) / 1000;
  const seek = () => seekVideo(player, cursorS());
  let isRolling = false;
  function playOrPause() {
    // The cursor plays on through any part of the lap that was not filmed.
    if (isRolling === (isPlaying.get() && cursorS() >= 0 && cursorS() < player.duration)) return;
    isRolling = !isRolling;
    seek();
    if (isRolling) player.play();
    else player.pause();
  }
  const updates = player.addListener('timeUpdate', () => {
    const shownMs = player.currentTime * 1000 - startMs;
    if (isRolling && Math.abs(shownMs - elapsedMs.get()) > DRIFT_MS) elapsedMs.set(shownMs);
  });
  const stops = [onSeek(seek), isPlaying.subscribe(playOrPause), elapsedMs.subscribe(playOrPause)];
  player.pause();
  seek();
  playOrPause();
  return () => {
    updates.remove();
    for (const stop of stops) stop();
  };
}
