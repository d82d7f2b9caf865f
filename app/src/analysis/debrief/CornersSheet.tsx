import type { DrivenLap } from '@rtd/core/analysis/alignment';
import type { CornerMap } from '@rtd/core/analysis/debrief/corners';
import type { CornerLoss, Debrief } from '@rtd/core/analysis/debrief/debrief';
import { describeFinding } from '@rtd/core/analysis/debrief/reasons';
import { nameOf } from '@rtd/core/analysis/stretch';
import { formatDelta } from '@rtd/core/channels/numbers';
import { useState } from 'react';
import { useUnits } from '../../state/preferences';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { NamesSheet } from './NamesSheet';

interface CornersSheetProps {
  debrief: Debrief;
  cornerMap: CornerMap;
  driven: DrivenLap;
  subtitle: string;
  namesLaps: boolean;
  onClose(): void;
}

/** Every corner's share of the gap. */
export function CornersSheet({ debrief: { losses }, subtitle, namesLaps, onClose, ...layout }: CornersSheetProps) {
  const [isNaming, setNaming] = useState(false);
  if (isNaming) return <NamesSheet {...layout} corners={losses.map(({ corner }) => corner)} onClose={onClose} />;
  return (
    <Sheet
      title="All corners"
      subtitle={subtitle}
      onClose={onClose}
      footer={<Button label="Name the corners" onPress={() => setNaming(true)} />}
    >
      {losses.map((loss) => (
        <Row key={loss.corner.ordinal} gap="m">
          <Text kind="strong" style={{ width: '38%' }}>
            {loss.corner.name}
          </Text>
          <Verdict loss={loss} namesLap={namesLaps} />
        </Row>
      ))}
    </Sheet>
  );
}

function Verdict({ loss: { lostMs, finding, against }, namesLap }: { loss: CornerLoss; namesLap: boolean }) {
  const units = useUnits();
  if (namesLap && lostMs === 0)
    return (
      <Text kind="strong" tone="best" fill>
        Nothing better to copy
      </Text>
    );
  return (
    <Stack gap={0} fill>
      <Text kind="heading" tone={['level', 'passing'].includes(finding.kind) ? 'muted' : lostMs > 0 ? 'bad' : 'good'}>
        {formatDelta(lostMs)} <Text kind="small">s{namesLap && `, best on ${nameOf(against)}`}</Text>
      </Text>
      <Text kind="small">{describeFinding(finding, units)}</Text>
    </Stack>
  );
}
