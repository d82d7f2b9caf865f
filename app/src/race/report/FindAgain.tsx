import type { Session } from '@rtd/core/sessions/session';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCockpit } from '../../state/contexts';
import { useToasts } from '../../state/toasts';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Progress } from '../../ui/Progress';
import { useJob } from '../../ui/useJob';

export function FindAgain({ session }: { session: Session }) {
  const { toast } = useToasts();
  const { findStopsAgain } = useCockpit().editor;
  const { progress, run } = useJob();
  return (
    <Panel>
      {progress ? (
        <Progress label="Finding the stops" {...progress} />
      ) : (
        <ListRow
          icon={RefreshCw}
          title="Find the stops again"
          detail="After moving a pit line or changing the rules. Your corrections are kept."
          onPress={() => run((job) => findStopsAgain(session.id, job)).then(() => toast('The stops are up to date.'))}
        />
      )}
    </Panel>
  );
}
