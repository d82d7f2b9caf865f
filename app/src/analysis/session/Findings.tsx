import { freshStarts, readFindings } from '@rtd/core/report/findings';
import { describeFinding } from '@rtd/core/report/wording';
import type { Session } from '@rtd/core/sessions/session';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCockpit } from '../../state/contexts';
import { usePreference, useUnits } from '../../state/preferences';
import { useStoredJob } from '../../state/storedJob';
import { useToasts } from '../../state/toasts';
import { Button } from '../../ui/Button';
import { Failure } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { useGoToMoment } from '../report/useGoToMoment';

/** What has changed against the car's own history. It is not there at all while nothing has. */
export function Findings({ session }: { session: Session }) {
  const [cockpit, units, open, { toast }] = [useCockpit(), useUnits(), useGoToMoment(), useToasts()];
  const [starts, setStarts] = usePreference(freshStarts);
  const { id, whose, carId, endMs, startedUtcMs } = session;
  const query = useStoredJob({
    queryKey: ['findings', id, whose, carId, endMs, starts],
    read: (pacing) => readFindings(cockpit, id, pacing),
  });

  async function startAfresh() {
    await setStarts([...starts, startedUtcMs]);
    toast('The car’s history now begins with this session.', {
      action: { label: 'Undo', onPress: () => setStarts(starts) },
    });
  }

  if (query.isError)
    return <Failure title="Could not check the car’s health" error={query.error} onRetry={query.refetch} />;
  if (!query.data?.length) return null;
  return (
    <Panel title="Car health: what has changed" gap={0}>
      {query.data.map((finding) => (
        <ListRow
          key={finding.kind}
          icon={TriangleAlert}
          tone="warn"
          {...describeFinding(finding, units)}
          onPress={() => open(id, finding.atMs, 'engine')}
        />
      ))}
      <Row wrap style={{ rowGap: 0 }}>
        <Text kind="small" style={{ flexShrink: 1 }}>
          After a rebuild, or a change of oil or sensor:
        </Text>
        <Button kind="plain" label="This is normal now" onPress={startAfresh} />
      </Row>
    </Panel>
  );
}
