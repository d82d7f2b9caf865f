import { spellStatus } from '@rtd/core/setup/status/plainStatus';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useCockpit } from '../../state/contexts';
import { useLive } from '../../state/live';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { useIsConnected } from '../opened/useOpenSetup';

const useIsLogging = () => useLive(({ connection }) => connection.isLogging);

export function LoggingButton() {
  const { connection } = useCockpit();
  const isLogging = useIsLogging();

  async function toggle() {
    await connection.request('log', isLogging ? 0 : 1);
    // Only the status says whether it took, and the next regular one is seconds away.
    await connection.request('getStatus');
  }

  return <Button label={isLogging ? 'Stop logging' : 'Start logging'} disabled={!useIsConnected()} onPress={toggle} />;
}

export function LoggingControl() {
  const isLogging = useIsLogging();
  const status = useLive(({ loggerStatus }) => loggerStatus?.logging?.status ?? 0);
  const fault = status > 1 ? `${spellStatus('logging.status', status)}.` : undefined;
  return (
    <Panel>
      <ListRow
        icon={CircleDot}
        detail={fault}
        tone={fault ? 'warn' : isLogging ? 'good' : 'muted'}
        title={isLogging ? (fault ? 'Trying to log' : 'Logging') : 'Not logging'}
        trailing={<LoggingButton />}
      />
    </Panel>
  );
}
