import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { crewNamePreference } from '@rtd/core/wall/wire/raceEdits';
import { useEffect } from 'react';
import { usePreference } from '../../../state/preferences';
import { useWall } from '../context';

/** From here on, the wall keeps this car's entries up to date, and signs changes to them with the viewer's name. */
export function useFollowRace(car: WatchedCar) {
  const [{ crewName }, [name]] = [useWall(), usePreference(crewNamePreference)];
  useEffect(() => crewName.set(name), [crewName, name]);
  useEffect(() => car.race.follow(), [car]);
}
