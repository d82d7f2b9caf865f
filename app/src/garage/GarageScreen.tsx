import { countOf } from '@rtd/core/channels/numbers';
import type { ListedCar } from '@rtd/core/garage/cars';
import type { Session } from '@rtd/core/sessions/session';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useCockpit } from '../state/contexts';
import { useLive } from '../state/live';
import { hasLogger } from '../state/sources';
import { allSessions, useStored } from '../state/stored';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Loaded } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { AddCarSheet } from './AddCarSheet';
import { CarPanel } from './CarPanel';
import { LoggersPanel } from './LoggersPanel';
import { UnclaimedPanel } from './UnclaimedPanel';
import { useGarage } from './useGarage';

export function GarageScreen() {
  const [isAdding, setAdding] = useState(false);
  const add = <Button kind="filled" label="Add a car" icon={Plus} onPress={() => setAdding(true)} />;
  return (
    <Screen title="Garage" narrow actions={add}>
      <Loaded query={useStored(allSessions)} what="the garage">
        {(sessions) => <Cars sessions={sessions} />}
      </Loaded>
      {isAdding && <AddCarSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function Cars({ sessions }: { sessions: Session[] }) {
  const { garage } = useCockpit();
  const { cars, all } = useGarage();
  const countFor = ({ id }: ListedCar) => sessions.filter(({ whose, carId }) => whose === 'own' && carId === id).length;
  const removed = all.filter((car) => !cars.includes(car) && sessions.some(({ carId }) => carId === car.id));
  const ownsLogger = useLive(hasLogger);
  return (
    <>
      {cars.map((car) => (
        <CarPanel key={car.id} car={car} sessionCount={countFor(car)} />
      ))}
      <Text kind="small">
        Each car has its own screens, alarms, math channels, channel meanings, tank, devices and team.
        {ownsLogger && ' Connecting a logger picks its car.'}
      </Text>
      {cars.length > 1 && <LoggersPanel />}
      <UnclaimedPanel sessions={sessions.filter(({ whose }) => whose === 'unclaimed')} />
      {removed.length > 0 && (
        <Panel title="Removed" gap={0}>
          {removed.map((car) => (
            <ListRow
              key={car.id}
              title={car.name}
              detail={countOf(countFor(car), 'session')}
              trailing={
                <Button
                  label="Bring back"
                  aria-label={`Bring back ${car.name}`}
                  onPress={() => garage.bringBack(car)}
                />
              }
            />
          ))}
        </Panel>
      )}
    </>
  );
}
