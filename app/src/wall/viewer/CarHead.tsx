import type { WatchedCar } from '@rtd/core/wall/viewer/watchedCar';
import { useLive } from '../../state/live';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { CarPlate } from '../team/CarPlate';
import { AgeBadge } from './CarBadges';
import { ofCar } from './wallState';

/** Says whose half of the board this is. */
export function CarHead({ car, other, onOverlay }: { car: WatchedCar; other: WatchedCar; onOverlay(): void }) {
  const driver = useLive(ofCar(car, ({ state }) => state.status?.driver));
  const haveLaps = useLive(({ watchedCars }) =>
    [car, other].every(({ id }) => watchedCars[id].state.record.laps.length > 0),
  );
  return (
    <Row gap="m">
      <CarPlate number={car.number} />
      <Text kind="heading" role="heading" aria-level={2} numberOfLines={1} fill>
        {driver ?? `Car ${car.number}`}
      </Text>
      <AgeBadge car={car} />
      <Button label={`Overlay on ${other.number}`} kind="plain" disabled={!haveLaps} onPress={onOverlay} />
    </Row>
  );
}
