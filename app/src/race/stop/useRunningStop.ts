import { watched } from '@rtd/core/base/watched';
import { PIT_CHANNELS } from '@rtd/core/race/channels';
import { countdownMs, leaveAtMs, lengthMs, runningStop, stationaryMs, type PitStop } from '@rtd/core/race/stops/stop';
import type { RunningSession } from '@rtd/core/recording/recorder';
import { useEffect } from 'react';
import { useServices } from '../../state/contexts';
import { useLive } from '../../state/live';
import { useWatched } from '../../state/useWatched';
import { usePolled } from '../../ui/usePolled';
import { useNowMs } from '../crew/useNowMs';

/** With no target and no race clock, a car that stands this long has parked. */
const PARKED_AFTER_MS = 90_000;
const FLASH_MS = 400;

const choice = watched({ stopId: '', isOpen: false });
const isHeldOff = watched(false);

export const setStopScreenOpen = ({ id }: PitStop, isOpen: boolean) => choice.set({ stopId: id, isOpen });

/** Keeps the stop screen away while the caller is mounted. */
export function useNoStopScreen() {
  useEffect(() => {
    isHeldOff.set(true);
    return () => isHeldOff.set(false);
  }, []);
}

export interface RunningStopProps {
  stop: PitStop;
  session: RunningSession;
}

export function useRunningStop(): (RunningStopProps & { takesOver: boolean }) | undefined {
  const stop = useLive(({ endurance }) => runningStop(endurance.stops));
  const session = useLive(({ recorder }) => recorder.session);
  const hasParked = useLive(
    ({ endurance, latest }) =>
      !endurance.race && !endurance.stop?.targetMs && (latest[PIT_CHANNELS.stationary.name] ?? 0) > PARKED_AFTER_MS,
  );
  const [{ stopId, isOpen }, isBusy] = [useWatched(choice), useWatched(isHeldOff)];
  if (!stop || !session) return undefined;
  return { stop, session, takesOver: stop.confirmed && !isBusy && (stopId === stop.id ? isOpen : !hasParked) };
}

/** `leaveInMs` is NaN without a target. `isLit` flashes once the target is reached. */
export function useStopClock(stop: PitStop) {
  const { clock } = useServices();
  const nowMs = Math.max(useNowMs(100), stop.startMs);
  const laneMs = lengthMs(stop, nowMs);
  const isBeat = usePolled(() => clock.monotonicMs() % (2 * FLASH_MS) < FLASH_MS, 100);
  return {
    laneMs,
    stoodMs: stationaryMs(stop, nowMs),
    leaveInMs: countdownMs(leaveAtMs(stop) ?? NaN, nowMs),
    isLit: isBeat && laneMs >= (stop.targetMs ?? Infinity),
  };
}
