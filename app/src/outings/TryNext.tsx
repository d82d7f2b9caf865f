import type { OutingCard } from '@rtd/core/analysis/outingCard/card';
import { whatToTry } from '@rtd/core/analysis/outingCard/whatToTry';
import { formatNumber } from '@rtd/core/channels/numbers';
import { useSessionRoutes } from '../sessions/useSession';
import { useCockpit } from '../state/contexts';
import { useUnits } from '../state/preferences';
import { useStoredJob } from '../state/storedJob';
import { Waiting } from '../ui/Loaded';
import { Panel } from '../ui/Panel';
import { Row } from '../ui/stacks';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export function TryNext({ card }: { card: OutingCard }) {
  const cockpit = useCockpit();
  const { openLap } = useSessionRoutes();
  const { data, error, isPending, progress } = useStoredJob({
    queryKey: ['whatToTry', card.laps, useUnits()],
    read: (pacing) => whatToTry(cockpit, card, pacing),
  });
  return (
    <Panel role="group" aria-label="Try next" title="Try next" gap="xs" style={{ flexGrow: 1 }}>
      {isPending && <Waiting label="Comparing corners" progress={progress} />}
      {error && <Text tone="muted">{error.message}</Text>}
      {data?.length === 0 && <Text tone="muted">These laps show no one thing to change.</Text>}
      {data?.map(({ corner, lostMs, advice, evidence }) => (
        <Touch key={corner} onPress={() => openLap(card.session.id, evidence.lap, evidence)}>
          <Row align="baseline">
            <Text kind="title" fill>
              {corner}
            </Text>
            <Text kind="title" tone="accent">
              {formatNumber(lostMs / 1000, 2)} s
            </Text>
          </Row>
          <Text kind="strong">{advice}</Text>
        </Touch>
      ))}
    </Panel>
  );
}
