import { unitsPreference } from '@rtd/core/channels/display';
import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { compact } from 'es-toolkit';
import CarFront from 'lucide-react-native/icons/car-front';
import { lazy, Suspense, useEffect, useRef, useState } from 'react';
import { useLive } from '../../state/live';
import { usePreference } from '../../state/preferences';
import { EmptyState, Loading } from '../../ui/EmptyState';
import { Fenced } from '../../ui/Fenced';
import { BackContext } from '../../ui/Screen';
import { Stack } from '../../ui/stacks';
import { useWindowClass } from '../../ui/useWindowClass';
import { AlarmStrip } from './Alarms';
import { Board } from './Board';
import { CarStrip } from './CarStrip';
import { useWall, type Team } from './context';
import { Header } from './Header';
import { Sounding } from './Sounding';
import { Traces } from './Traces';
import { usePlace } from './usePlace';
import { stateOf } from './wallState';

const RacePages = lazy(async () => ({ default: (await import('./race/RacePages')).RacePages }));
const Review = lazy(async () => ({ default: (await import('./Review')).Review }));

export function Wall({ team }: { team: Team }) {
  const { page, pageCarId, carId, besideId, showCars, open } = usePlace();
  const [isArranging, setArranging] = useState(false);
  const { size, isShort } = useWindowClass();
  const isWide = size === 'wide';
  const carWith = (wanted?: string) => team.cars.find(({ id }) => id === wanted);
  const chosen = carWith(carId) ?? team.cars[0];
  const beside = isWide && besideId !== chosen?.id ? carWith(besideId) : undefined;
  const car = (page.name !== 'board' && carWith(pageCarId)) || chosen;
  const isOnBoard = page.name === 'board' || page.name === 'panel';
  const { trace } = useWall();
  useEffect(() => trace(...compact([chosen, beside])), [trace, chosen, beside]);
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
      <Stack role="main" gap={0} fill>
        <Sounding team={team} />
        {team.cars.length > 1 && (isOnBoard || !isShort) && (
          <CarStrip
            cars={team.cars}
            chosen={car}
            beside={beside}
            onChoose={(carId) => showCars({ carId, besideId: carId === beside?.id ? chosen.id : besideId })}
            onBeside={
              isWide && page.name === 'board' ? (besideId) => showCars({ carId: chosen.id, besideId }) : undefined
            }
          />
        )}
        <Stack key={car.id} gap={0} fill>
          {!isOnBoard && <AlarmStrip car={car} />}
          <BackContext value={() => open({ name: 'board' })}>
            <Fenced key={page.name}>
              <Suspense fallback={<Loading label="Opening" />}>
                {isOnBoard && (
                  <Board
                    team={team}
                    cars={compact([chosen, beside])}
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
                {page.name === 'review' && (
                  <Review cars={team.cars} car={car} lap={page.lap} against={carWith(page.againstCarId)} />
                )}
              </Suspense>
            </Fenced>
          </BackContext>
        </Stack>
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
