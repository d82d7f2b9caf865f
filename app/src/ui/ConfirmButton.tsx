import { useState, type ComponentProps } from 'react';
import { Button } from './Button';
import { Confirm } from './Confirm';

/** A button for a deed that cannot be undone, which asks first. */
export function ConfirmButton({
  label,
  ...question
}: { label: string } & Omit<ComponentProps<typeof Confirm>, 'onClose'>) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button kind="danger" label={label} onPress={() => setAsking(true)} />
      {isAsking && <Confirm danger {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
