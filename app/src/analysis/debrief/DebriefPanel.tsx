import type { Comparison } from '@rtd/core/analysis/comparison';
import { costliestOf, type CornerLoss, type Debrief } from '@rtd/core/analysis/debrief/debrief';
import { describeGap } from '@rtd/core/analysis/debrief/reasons';
import { nameOf } from '@rtd/core/analysis/stretch';
import { upperFirst } from 'es-toolkit';
import { useState } from 'react';
import type { useStoredJob } from '../../state/storedJob';
import { Button } from '../../ui/Button';
import { Waiting } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useWindowClass } from '../../ui/useWindowClass';
import { CornerCard } from './CornerCard';
import { CornersSheet } from './CornersSheet';

/** Keeps what is beside it still while the next debrief is worked out. */
const USUAL_HEIGHT = 164;

interface DebriefPanelProps {
  query: ReturnType<typeof useStoredJob<Debrief>>;
  comparison: Comparison;
  usesBestPasses: boolean;
  openOrdinal?: number;
  onOpen(loss: CornerLoss): unknown;
}

/** The corners that cost the chosen lap most. */
export function DebriefPanel({ query, comparison, usesBestPasses, openOrdinal, onOpen }: DebriefPanelProps) {
  const isCompact = useWindowClass().size === 'compact';
  const [showsAll, setShowsAll] = useState(false);
  if (!query.isEnabled) return <Remark>Add a second lap to see where the time went.</Remark>;
  if (query.isError) return <Remark>{query.error.message}</Remark>;
  if (!query.data || !comparison.cornerMap) {
    return (
      <Panel style={{ minHeight: USUAL_HEIGHT }}>
        <Waiting label="Comparing corners" progress={query.progress} />
      </Panel>
    );
  }

  const costliest = costliestOf(query.data);
  const [{ lap }, reference] = comparison.aligned;
  const against = usesBestPasses ? 'your best corners' : nameOf(reference.lap);
  return (
    <Stack role="region" aria-label="Debrief" gap="xs">
      <Row>
        <Row wrap fill justify="space-between" style={{ rowGap: 0 }}>
          <Text kind="label" tone="text" role="heading" aria-level={2}>
            Where {nameOf(lap)} lost time
          </Text>
          <Text kind="small">{describeGap(query.data.gapMs, costliest, against)}</Text>
        </Row>
        <Button
          kind="plain"
          label="All corners"
          onPress={() => setShowsAll(true)}
          style={{ marginVertical: -space.m }}
        />
      </Row>
      <Row wrap={isCompact} align="stretch">
        {costliest.map((loss) => (
          <CornerCard
            key={loss.corner.ordinal}
            loss={loss}
            namesLap={usesBestPasses}
            isOpen={loss.corner.ordinal === openOrdinal}
            onPress={() => onOpen(loss)}
          />
        ))}
      </Row>
      {costliest.length === 0 && <Remark>No corner lost time for a reason that the data is sure of.</Remark>}
      {showsAll && (
        <CornersSheet
          debrief={query.data}
          cornerMap={comparison.cornerMap}
          driven={comparison.aligned[0]}
          subtitle={`${upperFirst(nameOf(lap))}: ${describeGap(query.data.gapMs, [], against)}`}
          namesLaps={usesBestPasses}
          onClose={() => setShowsAll(false)}
        />
      )}
    </Stack>
  );
}

function Remark({ children }: { children: string }) {
  return (
    <Panel>
      <Text tone="muted">{children}</Text>
    </Panel>
  );
}
