import { displayOf } from '@rtd/core/channels/display';
import { orderSchema, type Order } from '@rtd/core/live/wire/orders';
import { useState } from 'react';
import { useUnits } from '../shell/contexts';
import { Button } from '../ui/Button';
import { Divider, Row } from '../ui/layout';
import { Sheet } from '../ui/Sheet';
import { NumberField, TextField } from '../ui/TextField';
import { useWatched } from '../ui/useWatched';
import { useWall, type CarPanelProps } from './context';

export function CorrectionSheet({ car, onClose }: CarPanelProps & { onClose(): void }) {
  const wall = useWall();
  const { driver, drivers = [] } = useWatched(car.state).status ?? {};
  const volume = displayOf({ units: 'L', precision: 1 }, useUnits());
  const [name, setName] = useState('');
  const [amount, setAmount] = useState<number | null>(null);
  const [problems, setProblems] = useState<Partial<Record<Order['kind'], string>>>({});

  async function send(order: Order) {
    const problem = orderSchema.safeParse(order).error?.issues[0].message;
    setProblems({ [order.kind]: problem });
    if (problem) return;
    await wall.send(car.id, order);
    const isOtherTyped = order.kind === 'driver' ? amount !== null : name !== '';
    if (!isOtherTyped) onClose();
    else if (order.kind === 'driver') setName('');
    else setAmount(null);
  }

  return (
    <Sheet
      title="Correct driver or fuel"
      subtitle="The car’s phone takes it, with no tap from the driver"
      onClose={onClose}
    >
      <TextField
        label="Who is driving"
        placeholder={driver ?? undefined}
        value={name}
        error={problems.driver}
        onChange={setName}
      />
      <Row wrap>
        <Button label="Set driver" onPress={() => send({ kind: 'driver', name })} />
        {drivers.map(
          (other) =>
            other !== driver && <Button key={other} kind="plain" label={other} onPress={() => setName(other)} />,
        )}
      </Row>
      <Divider />
      <NumberField
        label="Fuel in the tank now"
        unit={volume.units}
        value={amount}
        error={problems.fuel}
        onChange={setAmount}
      />
      <Row>
        <Button label="Set fuel" onPress={() => send({ kind: 'fuel', litres: volume.fromShown(amount ?? NaN) })} />
      </Row>
    </Sheet>
  );
}
