import type { Part } from '@rtd/core/dash/pace';
import { use, useCallback } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useDrawn } from './drawing';
import { SourcesContext, type Moves } from './Instruments';

function setAll(places: SharedValue<number>[], values: number[]) {
  'worklet';
  for (let index = 0; index < places.length; index++) places[index].set(values[index]);
}

/** Setting a shared value from here copies a new function to the UI thread each time, so a frame's moves go as one. */
function send(moves: Moves) {
  scheduleOnUI(setAll, [...moves.keys()], [...moves.values()]);
  moves.clear();
}

/** For needles, bars and lights: follows `read` at that part's turns, without rendering. `read` must be stable. */
export function useMoving(read: () => number, part: Part) {
  const { moves } = use(SourcesContext)!;
  const place = useSharedValue(read());
  const move = useCallback(
    (value: number) => {
      if (moves.size === 0) queueMicrotask(() => send(moves));
      moves.set(place, value);
    },
    [moves, place],
  );
  useDrawn(read, move, part);
  return place;
}
