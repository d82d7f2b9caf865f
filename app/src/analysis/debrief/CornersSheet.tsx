import { cornerMapsPreference, withCornerMap, type CornerMap } from '@rtd/core/analysis/debrief/corners';
import type { CornerLoss, Debrief } from '@rtd/core/analysis/debrief/debrief';
import { describeFinding } from '@rtd/core/analysis/debrief/reasons';
import { nameOf } from '@rtd/core/analysis/stretch';
import { formatDelta } from '@rtd/core/channels/numbers';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { usePreference, useUnits } from '../../state/preferences';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Row, Stack } from '../../ui/stacks';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

const LONGEST_NAME = 24;

interface CornersSheetProps {
  debrief: Debrief;
  cornerMap: CornerMap;
  subtitle: string;
  namesLaps: boolean;
  onClose(): void;
}

/** Every corner's share of the gap, and the place to rename them. Names are kept however the sheet is closed. */
export function CornersSheet({ debrief: { losses }, cornerMap, subtitle, namesLaps, onClose }: CornersSheetProps) {
  const [cornerMaps, setCornerMaps] = usePreference(cornerMapsPreference);
  const [names, setNames] = useState(cornerMap.bends.map(({ name }) => name));

  function close() {
    const bends = cornerMap.bends.map((bend, index) => ({ ...bend, name: names[index].trim() }));
    if (!isEqual(bends, cornerMap.bends)) void setCornerMaps(withCornerMap(cornerMaps, { ...cornerMap, bends }));
    onClose();
  }

  return (
    <Sheet
      title="All corners"
      subtitle={subtitle}
      onClose={close}
      footer={<Button kind="filled" label="Done" onPress={close} />}
    >
      <Text kind="small">Type over a name to change it for every session on this layout.</Text>
      {losses.map((loss) => {
        const { number, bend } = loss.corner;
        const at = cornerMap.bends.findIndex((each) => isEqual(each, bend));
        return (
          <Row key={number} gap="m">
            <View style={{ width: 124 }}>
              <TextField
                label={`Name of turn ${number}`}
                hideLabel
                placeholder={`Turn ${number}`}
                maxLength={LONGEST_NAME}
                value={names[at]}
                onChange={(typed) => setNames(names.map((name, index) => (index === at ? typed : name)))}
              />
            </View>
            <Verdict loss={loss} namesLap={namesLaps} />
          </Row>
        );
      })}
    </Sheet>
  );
}

function Verdict({ loss: { lostMs, finding, against }, namesLap }: { loss: CornerLoss; namesLap: boolean }) {
  const units = useUnits();
  if (namesLap && lostMs === 0)
    return (
      <Text kind="strong" tone="best" fill>
        Your best through here
      </Text>
    );
  return (
    <Stack gap={0} fill>
      <Text kind="heading" tone={finding.kind === 'level' ? 'muted' : lostMs > 0 ? 'bad' : 'good'}>
        {formatDelta(lostMs)} <Text kind="small">s{namesLap && `, best on ${nameOf(against)}`}</Text>
      </Text>
      <Text kind="small">{describeFinding(finding, units)}</Text>
    </Stack>
  );
}
