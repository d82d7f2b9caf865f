import { LONGEST_DRIVER_NAME } from '@rtd/core/garage/drivers';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useLive } from '../../state/live';
import { useToasts } from '../../state/toasts';
import { AskingSheet } from '../../ui/AskingSheet';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Row, Stack } from '../../ui/stacks';
import { TextField } from '../../ui/TextField';

interface DriverSheetProps {
  title: string;
  driver: string | null;
  /** That of the current car, unless given. */
  order?: readonly string[];
  onChange(driver: string | null): Promise<unknown>;
  onClose(): void;
}

export function DriverSheet({ title, driver, order, onChange, onClose }: DriverSheetProps) {
  const { toastFailure } = useToasts();
  const names = useLive(({ race }) => order ?? race.drivers);
  const [typed, setTyped] = useState('');
  function choose(name: string | null) {
    onClose();
    onChange(name).catch(toastFailure);
  }
  const newName = names.find((name) => name.toLowerCase() === typed.trim().toLowerCase()) ?? typed.trim();
  const add = () => newName && choose(newName);
  return (
    <AskingSheet
      title={title}
      subtitle="Each driver has their own best and reference."
      isChanged={newName !== ''}
      onClose={onClose}
    >
      <Row align="flex-end">
        <TextField
          label="New driver"
          maxLength={LONGEST_DRIVER_NAME}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={add}
          fill
        />
        <Button label="Add" disabled={!newName} onPress={add} />
      </Row>
      <Stack role="radiogroup" aria-label="Driver" gap={0}>
        {[...names, null].map((name) => (
          <ListRow
            key={name ?? ''}
            role="radio"
            aria-checked={name === driver}
            title={name ?? 'Not named'}
            trailing={name === driver && <Icon glyph={Check} tone="accent" />}
            onPress={() => choose(name)}
          />
        ))}
      </Stack>
    </AskingSheet>
  );
}
