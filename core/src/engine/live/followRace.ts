import type { Faults } from '../../base/faults.ts';
import type { Watched } from '../../base/watched.ts';
import type { RaceState } from '../../race/raceStatus.ts';
import type { Recorder } from '../../recording/recorder.ts';
import type { LiveEngine } from './liveEngine.ts';
import { proposingAsPlanned } from './seating.ts';

interface Needs {
  faults: Faults;
  recorder: Pick<Recorder, 'keepUntil'>;
  engine: Pick<LiveEngine, 'running'>;
}

/**
 * While a race clock is set, here or on the pit wall, the session lasts until the flag however long the car rests. And
 * the driver who is proposed at a stop is the plan's.
 */
export function followRace({ faults, recorder, engine }: Needs, state: Watched<RaceState>) {
  let before = state.get();
  state.subscribe((now) => {
    const { race, stop, nextDriver } = before;
    before = now;
    if (now.race?.endMs !== race?.endMs)
      recorder.keepUntil(now.race?.endMs ?? null).catch(faults.in('keeping the session open'));
    if (!stop?.confirmed || now.stop?.id === stop.id) return;
    // The engine is in the middle of telling of the stop's end.
    Promise.resolve()
      .then(() => engine.running()?.correct(proposingAsPlanned(stop.id, nextDriver)))
      .catch(faults.in('proposing a driver'));
  });
}
