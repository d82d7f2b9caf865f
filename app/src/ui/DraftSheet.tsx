import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Confirm } from './Confirm';
import { Sheet } from './Sheet';

interface DraftSheetProps {
  title: string;
  wide?: boolean;
  pinned?: ReactNode;
  isChanged: boolean;
  canSave: boolean;
  /** Buttons before Save. */
  actions?: ReactNode;
  onSave(): unknown;
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet, which asks before it drops changes. */
export function DraftSheet({ isChanged, canSave, actions, onSave, onClose, children, ...sheet }: DraftSheetProps) {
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
          <Button kind="filled" label="Save" disabled={!canSave} onPress={save} />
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
