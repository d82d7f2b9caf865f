import type { ReactNode } from 'react';
import { AskingSheet } from './AskingSheet';
import { Button } from './Button';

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
  const { canSave, saveLabel = 'Save', actions, onSave, onClose, children, ...sheet } = props;
  async function save() {
    await onSave();
    onClose();
  }
  return (
    <AskingSheet
      {...sheet}
      onClose={onClose}
      footer={
        <>
          {actions}
          <Button kind="filled" label={saveLabel} disabled={!canSave} onPress={save} />
        </>
      }
    >
      {children}
    </AskingSheet>
  );
}
