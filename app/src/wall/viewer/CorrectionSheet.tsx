import { noop } from 'es-toolkit';
import { DriverButtons } from '../../race/crew/DriverButtons';
import { RaceActions } from '../../race/crew/RaceActions';
import { useLive } from '../../state/live';
import { Sheet } from '../../ui/Sheet';
import type { CarPanelProps } from './context';
import { CarsRace } from './race/CarsRace';
import { Delivery } from './race/Delivery';
import { stateOf } from './wallState';

export function CorrectionSheet({ car, onClose }: CarPanelProps & { onClose(): void }) {
  return (
    <Sheet title="Correct driver or fuel" onClose={onClose}>
      <CarsRace car={car} open={noop}>
        <DriverButtons chosen={useLive(stateOf(car)).race.driver} role="Driving" />
        <RaceActions />
        <Delivery car={car} />
      </CarsRace>
    </Sheet>
  );
}
