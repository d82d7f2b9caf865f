import { litresSchema } from '@rtd/core/race/stops/stop';
import { useState } from 'react';
import { MeasureField } from '../../channels/MeasureField';
import { Button } from '../../ui/Button';
import { DraftSheet } from '../../ui/DraftSheet';
import { useDesk, useRace } from '../terms/desk';
import { LITRES } from '../terms/measures';

export function FuelSheet({ onClose }: { onClose(): void }) {
  const { setFuel } = useDesk().crew;
  const tankL = useRace((race) => race.fuel.tankL);
  const [litres, setLitres] = useState<number | null>(null);
  const { data, error } = litresSchema.max(tankL ?? Infinity, 'That is more than the tank holds.').safeParse(litres);
  return (
    <DraftSheet
      title="Set the fuel level"
      isChanged={litres !== null}
      canSave={!error}
      actions={tankL !== null && <Button label="Full tank" onPress={() => setLitres(tankL)} />}
      onSave={() => data !== undefined && setFuel(data)}
      onClose={onClose}
    >
      <MeasureField
        label="In the tank now"
        channel={LITRES}
        fill={false}
        value={litres}
        onChange={setLitres}
        error={litres === null ? undefined : error?.issues[0].message}
        help="This overrules a level sensor until the next stop. To enter what went in at a stop, open that stop."
      />
    </DraftSheet>
  );
}
