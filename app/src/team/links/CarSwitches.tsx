import { countOf } from '@rtd/core/channels/numbers';
import type { ListedCar } from '@rtd/core/garage/cars';
import { ownCarOf } from '@rtd/core/sessions/cars';
import { difference, intersection } from 'es-toolkit';
import { allSessions, useStored } from '../../state/stored';
import { Toggle } from '../../ui/Toggle';

interface CarSwitchesProps {
  cars: readonly ListedCar[];
  sharedIds: readonly string[];
  onChange(sharedIds: string[]): unknown;
}

export function useSessionCounts() {
  const { data: sessions = [] } = useStored(allSessions);
  return (car: ListedCar) => sessions.filter((session) => ownCarOf(session, [car])).length;
}

/** Which cars' sessions go to a team. */
export function CarSwitches({ cars, sharedIds, onChange }: CarSwitchesProps) {
  const countFor = useSessionCounts();
  return cars.map((car) => (
    <Toggle
      key={car.id}
      label={`Share ${car.name}`}
      help={`${countOf(countFor(car), 'session')} on this device, and all to come`}
      value={intersection(car.ids, sharedIds).length > 0}
      onChange={(isShared) => onChange(isShared ? [...sharedIds, car.id] : difference(sharedIds, car.ids))}
    />
  ));
}
