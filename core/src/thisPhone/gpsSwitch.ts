import type { Faults } from '../base/faults.ts';
import { createTurns } from '../base/turns.ts';
import { watched, type Watched } from '../base/watched.ts';
import type { LocationObstacle, PhoneFix, PhoneSensors } from './sensors.ts';

export type Obstacle = LocationObstacle | 'wouldNotStart';
export type Power = 'off' | 'on' | Obstacle;

/** Turns the system's GPS on and off, one request at a time, and tells what stands in the way. */
export function createGpsSwitch(sensors: PhoneSensors, faults: Faults, onFix: (fix: PhoneFix) => void) {
  const power = watched<Power>('off');
  const inTurn = createTurns();

  async function turnOn() {
    const obstacle = await sensors.obstacle();
    if (obstacle) await sensors.stopGps();
    else if (power.get() !== 'on') await sensors.startGps(onFix);
    power.set(obstacle ?? 'on');
  }

  function onRefusal(error: unknown) {
    if (sensors.isInView.get() && power.get() !== 'wouldNotStart') faults.in('starting the phone’s GPS')(error);
    power.set('wouldNotStart');
  }

  async function turnOff() {
    power.set('off');
    await sensors.stopGps();
  }

  return {
    power: power as Watched<Power>,
    /** Also looks again at what is allowed. */
    turnOn: () => inTurn(() => turnOn().catch(onRefusal)),
    turnOff: () => inTurn(turnOff).catch(faults.in('stopping the phone’s GPS')),
  };
}
