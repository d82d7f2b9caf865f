import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { useMemo } from 'react';
import type { FromWall } from '../../../race/plan/Questions';
import { useLive, useLiveEvery } from '../../../state/live';
import { useWall } from '../context';
import { ofCar } from '../wallState';

/** Each answer goes through every car's laps. */
const FIELD_EVERY_MS = 3000;

/** What the strategy's answers take from the wall. A feed that has fallen silent gives no field. */
export function useFromWall(car: WatchedCar): FromWall {
  const { official } = useWall();
  const run = useLiveEvery(FIELD_EVERY_MS, ({ officialTiming }) => officialTiming.run);
  const flag = useLive(official.flag);
  const reg = useLive(() => official.entrantOf(car)?.reg);
  const field = useMemo(() => (run && reg && flag ? { run, reg } : undefined), [run, reg, flag]);
  return { field, flag, isUnheard: useLive(ofCar(car, ({ isPhoneHeard }) => !isPhoneHeard)) };
}
