import type { Comparison } from '@rtd/core/analysis/comparison';
import { costliestOf, type CornerLoss, type Debrief } from '@rtd/core/analysis/debrief/debrief';
import { describeGap } from '@rtd/core/analysis/debrief/reasons';
import { sessionNameOf } from '@rtd/core/analysis/sessionName';
import { nameOf } from '@rtd/core/analysis/stretch';
import { lowerFirst, upperFirst } from 'es-toolkit';
import { useState } from 'react';
import { useStored, writesToSession } from '../../state/stored';
import type { useStoredJob } from '../../state/storedJob';
import { Waiting } from '../../ui/Loaded';
import { Panel } from '../../ui/Panel';
import { Remark } from '../../ui/Remark';
import { Row, Stack } from '../../ui/stacks';
import { useWindowClass } from '../../ui/useWindowClass';
import { CornerCard } from './CornerCard';
import { CornersSheet } from './CornersSheet';
import { SectionHeading } from './SectionHeading';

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
  const otherSession = useOtherSessionName(comparison);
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
  const { gapMs } = query.data;
  const against = `${nameOf(reference.lap)}${otherSession ? ` (${otherSession})` : ''}`;
  // Best passes from many laps add up to no lap that anyone drove, so their sum is not given.
  const note = (listed: CornerLoss[]) =>
    usesBestPasses ? 'Against your best corners' : describeGap(gapMs, listed, against);
  return (
    <Stack role="region" aria-label="Debrief" gap="xs">
      <SectionHeading
        title={`Where ${nameOf(lap)} lost time`}
        note={note(costliest)}
        action="All corners"
        onPress={() => setShowsAll(true)}
      />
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
          subtitle={`${upperFirst(nameOf(lap))}: ${lowerFirst(note([]))}`}
          namesLaps={usesBestPasses}
          onClose={() => setShowsAll(false)}
        />
      )}
    </Stack>
  );
}

/** The reference lap's, where that is not the chosen lap's too. */
function useOtherSessionName({ stretches: [own, other = own] }: Comparison) {
  const { data } = useStored({
    queryKey: ['sessionName', other.sessionId],
    follows: writesToSession(other.sessionId),
    read: ({ sessions }) => sessions.get(other.sessionId).then((session) => (session ? sessionNameOf(session) : '')),
    enabled: own.sessionId !== other.sessionId,
  });
  return own.sessionId === other.sessionId ? undefined : data;
}
