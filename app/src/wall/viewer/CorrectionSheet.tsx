import { litresSchema } from '@rtd/core/race/stops/stop';
import { useState } from 'react';
import { MeasureField } from '../../channels/MeasureField';
import { LITRES } from '../../race/terms/measures';
import { useLive } from '../../state/live';
import { DraftSheet } from '../../ui/DraftSheet';
import { Segmented } from '../../ui/Segmented';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useWall, type CarPanelProps } from './context';
import { stateOf } from './wallState';

export function CorrectionSheet({ car, onClose }: CarPanelProps & { onClose(): void }) {
  const wall = useWall();
  const { drivers = [], fuel } = useLive(stateOf(car)).status ?? {};
  const [name, setName] = useState('');
  const [litres, setLitres] = useState<number | null>(null);
  const { error } = litresSchema
    .max(fuel?.tankL ?? Infinity, 'The tank holds less.')
    .nullable()
    .safeParse(litres);
  const isChanged = name.trim() !== '' || litres !== null;

  async function send() {
    if (name.trim()) await wall.send(car.id, { kind: 'driver', name });
    if (litres !== null) await wall.send(car.id, { kind: 'fuel', litres });
  }

  const known = drivers.map((driver) => ({ value: driver, label: driver }));
  return (
    <DraftSheet
      title="Correct driver or fuel"
      isChanged={isChanged}
      canSave={isChanged && !error}
      onSave={send}
      onClose={onClose}
    >
      <Text tone="muted">The car takes it with no tap from the driver. Leave blank what is right.</Text>
      <TextField label="Who is driving" maxLength={60} value={name} onChange={setName} />
      {known.length > 0 && <Segmented label="Drivers" hideLabel options={known} value={name} onChange={setName} />}
      <MeasureField
        label="Fuel in the tank now"
        channel={LITRES}
        fill={false}
        value={litres}
        error={error?.issues[0].message}
        onChange={setLitres}
      />
    </DraftSheet>
  );
}
