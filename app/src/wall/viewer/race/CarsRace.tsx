import type { Preference, Settings } from '@rtd/core/database/preferences';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { WALL_SETTINGS } from '@rtd/core/wall/wire/wallEntries';
import { useMemo, type ReactNode } from 'react';
import { DeskContext, type RaceDesk, type RacePage } from '../../../race/terms/desk';
import { useLive } from '../../../state/live';
import { SettingsContext, useSettings } from '../../../state/preferences';
import { Loading } from '../../../ui/EmptyState';
import { ofCar } from '../wallState';
import { useFollowRace } from './useFollowRace';

interface CarsRaceProps {
  car: WatchedCar;
  open(page: RacePage): void;
  children: ReactNode;
}

/** Within it, the phone's race screens and forms are of this car. Units and looks stay the viewer's own. */
export function CarsRace({ car, open, children }: CarsRaceProps) {
  const own = useSettings();
  const role = useLive(({ pitWall }) => pitWall.team?.role ?? 'viewer');
  const isKnown = useLive(ofCar(car, ({ state }) => state.race.version > 0));
  useFollowRace(car);

  const settings = useMemo((): Settings => {
    const holderOf = (preference: Preference<unknown>) =>
      WALL_SETTINGS.includes(preference) ? car.race.settings : own;
    return {
      get: (preference) => holderOf(preference).get(preference),
      set: (preference, value) => holderOf(preference).set(preference, value),
      suggest: (preference, value) => holderOf(preference).suggest(preference, value),
    };
  }, [car, own]);

  const desk: RaceDesk = {
    ...{ role, open, crew: car.race.crew, editor: car.race.editor, nowMs: car.race.nowMs },
    race: ofCar(car, ({ state }) => state.race.state),
    driver: ofCar(car, ({ state }) => state.race.driver),
    laps: ofCar(car, ({ state }) => state.record.laps),
    sessionId: ofCar(car, ({ state }) => state.sessionId),
    clock: (state) => ofCar(car, ({ nowMs }) => nowMs)(state) || state.monotonicMs,
    recordOf: async () => car.race.record(),
  };
  return (
    <SettingsContext value={settings}>
      <DeskContext value={desk}>{isKnown ? children : <Loading label="Loading the race" />}</DeskContext>
    </SettingsContext>
  );
}
