import { useCockpit } from '../../state/contexts';
import { toast } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { closeReview } from './reviewing';

export function RevertButton({ label }: { label: string }) {
  const { setup } = useCockpit();
  function revert() {
    closeReview();
    toast('Edits discarded.', { action: { label: 'Undo', onPress: setup.revert() } });
  }
  return <Button label={label} onPress={revert} />;
}
