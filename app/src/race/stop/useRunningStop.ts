import { PIT_CHANNELS } from '@rtd/core/race/channels';
import { countdownMs, leaveAtMs, lengthMs, runningStop, stationaryMs, type PitStop } from '@rtd/core/race/stops/stop';
import type { SessionStart } from '@rtd/core/sessions/session';
import { useCallback } from 'react';
import { useHeld } from '../../instruments/drawing';
import { useCockpit } from '../../state/contexts';
import { useLive, type LiveState } from '../../state/live';
import { defineShared, useTrueWhileMounted } from '../../state/shared';

/** With no target and no race clock, a car that stands this long has parked. */
const PARKED_AFTER_MS = 90_000;
const FLASH_MS = 400;

const choice = defineShared('stopScreenChoice', { stopId: '', isOpen: false });
const isHeldOff = defineShared('isStopScreenHeldOff', false);

export const chooseStopScreen = ({ id }: PitStop, isOpen: boolean) => choice.set({ stopId: id, isOpen });

/** Keeps the stop screen away while the caller is mounted. */
export const useNoStopScreen = () => useTrueWhileMounted(isHeldOff);

export const hasParked = ({ race, latest }: LiveState) =>
  !race.race && !race.stop?.targetMs && (latest[PIT_CHANNELS.stationary.name] ?? 0) > PARKED_AFTER_MS;

export interface RunningStopProps {
  stop: PitStop;
  session: SessionStart;
}

export function useRunningStop(): (RunningStopProps & { takesOver: boolean }) | undefined {
  const stop = useLive(({ race }) => runningStop(race.stops));
  const session = useLive(({ recorder }) => recorder.session);
  const isParked = useLive(hasParked);
  const [{ stopId, isOpen }, isBusy] = [useLive(choice.get), useLive(isHeldOff.get)];
  if (!stop || !session) return undefined;
  return { stop, session, takesOver: stop.confirmed && !isBusy && (stopId === stop.id ? isOpen : !isParked) };
}

/** For use inside `Instruments`. `leaveInMs` is NaN without a target. `isLit` flashes once the target is reached. */
export function useStopClock(stop: PitStop) {
  const { clock, feed } = useCockpit();
  const nowMs = Math.max(useHeld(feed.nowMs), stop.startMs);
  const laneMs = lengthMs(stop, nowMs);
  const isBeat = useHeld(useCallback(() => clock.monotonicMs() % (2 * FLASH_MS) < FLASH_MS, [clock]));
  return {
    laneMs,
    stoodMs: stationaryMs(stop, nowMs),
    leaveInMs: countdownMs(leaveAtMs(stop) ?? NaN, nowMs),
    isLit: isBeat && laneMs >= (stop.targetMs ?? Infinity),
  };
}
