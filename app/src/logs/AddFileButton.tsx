import type { Session } from '@rtd/core/sessions/session';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useServices } from '../state/contexts';
import { Button } from '../ui/Button';
import { useImport } from './importFlow';

/** `onPicked` comes before the work, whose progress shows on the screen behind. */
export function AddFileButton({ session, onPicked }: { session: Session; onPicked(): Promise<unknown> }) {
  const { offerToSession } = useImport();
  const { files } = useServices();
  async function add() {
    const picked = await files.pick({ multiple: true });
    if (picked.length === 0) return;
    await onPicked();
    await offerToSession(session, picked);
  }
  return session.status === 'complete' && <Button label="Add a file of this drive" icon={FilePlus} onPress={add} />;
}
