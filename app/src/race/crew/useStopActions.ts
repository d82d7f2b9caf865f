import type { PitStop } from '@rtd/core/race/stops/stop';
import { useToasts } from '../../state/toasts';
import { useDesk } from '../terms/desk';

export function useStopActions(sessionId: string) {
  const { toast } = useToasts();
  const { editor } = useDesk();
  return {
    confirm: (stop: PitStop) => editor.correctStop(sessionId, stop, { confirmed: true }),
    async remove(stop: PitStop) {
      const undo = await editor.removeStop(sessionId, stop);
      toast('Stop removed.', { action: { label: 'Undo', onPress: undo } });
    },
  };
}
