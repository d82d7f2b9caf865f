import { deleteAll } from '@rtd/core/storage/deleteAll';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useCockpit, useServices } from '../state/contexts';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { DeleteAllSheet } from './DeleteAllSheet';

export function DeleteAllPanel() {
  const { keeper, garage, secrets, stop } = useCockpit();
  const { files, restart } = useServices();
  const [step, setStep] = useState<'idle' | 'asking' | 'deleting'>('idle');

  async function deleteEverything() {
    setStep('deleting');
    try {
      await deleteAll({ keeper, garage, secrets, stop, clearCopies: files.clearCopies });
    } catch (error) {
      setStep('idle');
      throw error;
    }
    restart();
  }

  return (
    <Panel title="Start afresh" gap="m">
      <Text>Removes everything that the app holds on this device. Nothing in the car is touched.</Text>
      <Row>
        <Button
          kind="danger"
          icon={Trash}
          label="Delete all"
          busy={step === 'deleting'}
          onPress={() => setStep('asking')}
        />
      </Row>
      {step === 'asking' && <DeleteAllSheet onConfirm={deleteEverything} onClose={() => setStep('idle')} />}
    </Panel>
  );
}
