import { addCar } from '@rtd/core/cockpit/addCar';
import { LONGEST_CAR_NAME } from '@rtd/core/garage/cars';
import { carNameProblem } from '@rtd/core/garage/garage';
import { useState } from 'react';
import { useCockpit } from '../state/contexts';
import { DraftSheet } from '../ui/DraftSheet';
import { Select } from '../ui/Select';
import { TextField } from '../ui/TextField';
import { useGarage } from './useGarage';

export function AddCarSheet({ onClose }: { onClose(): void }) {
  const cockpit = useCockpit();
  // The new car is listed a moment before the sheet closes.
  const [cars] = useState(useGarage().cars);
  const [name, setName] = useState('');
  const [copiedId, setCopiedId] = useState<string>();
  const problem = carNameProblem(name, cars);
  return (
    <DraftSheet
      title="Add a car"
      saveLabel="Add"
      isChanged={name !== ''}
      canSave={!problem}
      onSave={() => addCar(cockpit, name, copiedId)}
      onClose={onClose}
    >
      <TextField
        label="Name"
        placeholder="Miata 42"
        maxLength={LONGEST_CAR_NAME}
        error={name ? problem : undefined}
        value={name}
        onChange={setName}
      />
      <Select
        label="Start from"
        help="A copy takes the screens, alarms, math channels, channel meanings, tank and drivers, but not the devices or the team."
        options={[
          { value: undefined, label: 'Nothing' },
          ...cars.map((car) => ({ value: car.id, label: `A copy of ${car.name}` })),
        ]}
        value={copiedId}
        onChange={setCopiedId}
      />
    </DraftSheet>
  );
}
