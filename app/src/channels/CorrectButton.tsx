import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useLive } from '../state/live';
import { Button } from '../ui/Button';
import { Row } from '../ui/stacks';
import { CorrectionSheet } from './CorrectionSheet';

/** Absent unless the name is one of the logger's channels. */
export function CorrectButton({ name }: { name: string }) {
  const [isOpen, setOpen] = useState(false);
  if (!useLive((state) => state.measuredChannels.some((channel) => channel.name === name))) return null;
  return (
    <Row justify="flex-end">
      <Button kind="plain" icon={Pencil} label="Correct this channel" onPress={() => setOpen(true)} />
      {isOpen && <CorrectionSheet name={name} onClose={() => setOpen(false)} />}
    </Row>
  );
}
