import type { PitStop } from '@rtd/core/race/stops/stop';
import { useCockpit } from '../../state/contexts';
import { useToasts } from '../../state/toasts';

export function useStopActions(sessionId: string) {
  const { toast } = useToasts();
  const { endurance } = useCockpit();
  return {
    confirm: (stop: PitStop) => endurance.correctStop(sessionId, stop, { confirmed: true }),
    async remove(stop: PitStop) {
      const undo = await endurance.removeStop(sessionId, stop);
      toast('Stop removed.', { action: { label: 'Undo', onPress: undo } });
    },
  };
}
