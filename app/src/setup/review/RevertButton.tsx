import { useCockpit } from '../../shell/contexts';
import { Button } from '../../ui/Button';
import { toast } from '../../ui/toast';
import { closeReview } from './reviewing';

export function RevertButton({ label }: { label: string }) {
  const { setup } = useCockpit();
  function revert() {
    closeReview();
    toast('Edits discarded.', { action: { label: 'Undo', onPress: setup.revert() } });
  }
  return <Button label={label} onPress={revert} />;
}
