import { unitsPreference } from '@rtd/core/channels/display';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import CarFront from 'lucide-react-native/icons/car-front';
import { useEffect, useRef, useState } from 'react';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { EmptyState } from '../../ui/EmptyState';
import { Fenced } from '../../ui/Fenced';
import { BackContext } from '../../ui/Screen';
import { Stack } from '../../ui/stacks';
import { useWindowClass } from '../../ui/useWindowClass';
import { AlarmStrip } from './Alarms';
import { Board } from './Board';
import { CarStrip } from './CarStrip';
import type { Team } from './context';
import { Header } from './Header';
import { RacePages } from './race/RacePages';
import { Review } from './Review';
import { Traces } from './Traces';
import { usePlace } from './usePlace';
import { stateOf } from './wallState';

export function Wall({ team }: { team: Team }) {
  const { page, carId, showCars, open } = usePlace();
  const [isArranging, setArranging] = useState(false);
  const isWide = useWindowClass().size === 'wide';
  const car = team.cars.find(({ id }) => id === carId) ?? team.cars[0];
  if (!car) {
    return (
      <EmptyState
        icon={CarFront}
        title={`${team.name} has no car`}
        detail="On the car’s phone, open Settings, Pit wall, and join with the crew link."
      />
    );
  }
  return (
    <>
      <UnitsOf car={team.cars[0]} />
      <Header
        team={team}
        car={car}
        onArrange={() => {
          setArranging(page.name !== 'board' || !isArranging);
          open({ name: 'board' });
        }}
        onRace={() => open({ name: 'race', part: 'Race' })}
        onTrends={() => open({ name: 'trends' })}
        onReview={() => open({ name: 'review' })}
      />
      {team.cars.length > 1 && <CarStrip cars={team.cars} chosen={car} onChoose={(carId) => showCars({ carId })} />}
      <Stack key={car.id} role="main" gap={0} fill>
        {!(isWide && page.name === 'board') && <AlarmStrip car={car} />}
        <BackContext value={() => open({ name: 'board' })}>
          <Fenced key={page.name}>
            {(page.name === 'board' || page.name === 'panel') && (
              <Board
                team={team}
                cars={[car]}
                maximised={page.name === 'panel' ? { car, id: page.id } : undefined}
                isArranging={isArranging}
                onArranged={() => setArranging(false)}
                open={open}
              />
            )}
            {page.name === 'race' && (
              <RacePages car={car} page={page.part} open={(part) => open({ name: 'race', part }, car.id)} />
            )}
            {page.name === 'trends' && <Traces car={car} />}
            {page.name === 'review' && <Review car={car} lap={page.lap} />}
          </Fenced>
        </BackContext>
      </Stack>
    </>
  );
}

/** A wall starts in the units that the driver sees, so that both mean the same by a number. */
function UnitsOf({ car }: { car: WatchedCar }) {
  const units = useLive(stateOf(car)).status?.units;
  const [, setUnits] = usePreference(unitsPreference, 'suggest');
  const isSet = useRef(false);
  useEffect(() => {
    if (!units || isSet.current) return;
    isSet.current = true;
    void setUnits(units);
  }, [units, setUnits]);
  return null;
}
