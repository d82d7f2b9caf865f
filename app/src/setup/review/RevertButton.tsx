import { useCockpit } from '../../state/contexts';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { useReview } from './reviewing';

export function RevertButton({ label }: { label: string }) {
  const { toast } = useToasts();
  const { closeReview } = useReview();
  const { setup } = useCockpit();
  function revert() {
    closeReview();
    toast('Edits discarded.', { action: { label: 'Undo', onPress: setup.revert() } });
  }
  return <Button label={label} onPress={revert} />;
}
