import type { PitStop } from '@rtd/core/race/stops/stop';
import { useCockpit } from '../../state/contexts';
import { useToasts } from '../../state/toasts';

export function useStopActions(sessionId: string) {
  const { toast } = useToasts();
  const { editor } = useCockpit();
  return {
    confirm: (stop: PitStop) => editor.correctStop(sessionId, stop, { confirmed: true }),
    async remove(stop: PitStop) {
      const undo = await editor.removeStop(sessionId, stop);
      toast('Stop removed.', { action: { label: 'Undo', onPress: undo } });
    },
  };
}
