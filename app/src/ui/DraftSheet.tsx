import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Confirm } from './Confirm';
import { Sheet } from './Sheet';

interface DraftSheetProps {
  title: string;
  subtitle?: string;
  wide?: boolean;
  pinned?: ReactNode;
  isChanged: boolean;
  canSave: boolean;
  saveLabel?: string;
  /** Buttons before Save. */
  actions?: ReactNode;
  onSave(): unknown;
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet, which asks before it drops changes. */
export function DraftSheet(props: DraftSheetProps) {
  const { isChanged, canSave, saveLabel = 'Save', actions, onSave, onClose, children, ...sheet } = props;
  const [isAsking, setAsking] = useState(false);
  async function save() {
    await onSave();
    onClose();
  }
  return (
    <Sheet
      {...sheet}
      onClose={isChanged ? () => setAsking(true) : onClose}
      footer={
        <>
          {actions}
          <Button kind="filled" label={saveLabel} disabled={!canSave} onPress={save} />
        </>
      }
    >
      {children}
      {isAsking && (
        <Confirm
          title="Discard your changes?"
          detail="They have not been saved."
          action="Discard"
          danger
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </Sheet>
  );
}
