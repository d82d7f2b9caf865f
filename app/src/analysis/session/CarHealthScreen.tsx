import { sessionNameOf } from '@rtd/core/analysis/sessionName';
import { useParams } from '../../navigation/routes';
import { WithSession } from '../../sessions/WithSession';
import { Screen } from '../../ui/Screen';
import { Findings } from './Findings';
import { HealthPanel } from './HealthPanel';

/** A car's season, as it stood at this session. */
export function CarHealthScreen() {
  const { sessionId } = useParams<'CarHealth'>();
  return (
    <WithSession key={sessionId} id={sessionId}>
      {(session, laps) => (
        <Screen title="Car health" subtitle={`As of ${sessionNameOf(session)}`}>
          <Findings session={session} />
          <HealthPanel session={session} laps={laps} firstBy="season" />
        </Screen>
      )}
    </WithSession>
  );
}
