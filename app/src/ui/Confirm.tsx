import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmProps {
  title: string;
  detail: string;
  /** Names the deed: "Delete screen". */
  action: string;
  danger?: boolean;
  onConfirm(): unknown;
  /** Called for either answer. */
  onClose(): void;
}

export function Confirm({ title, detail, action, danger, onConfirm, onClose }: ConfirmProps) {
  function confirm() {
    onClose();
    return onConfirm();
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button kind={danger ? 'danger' : 'filled'} label={action} onPress={confirm} />
        </>
      }
    >
      <Text>{detail}</Text>
    </Sheet>
  );
}
